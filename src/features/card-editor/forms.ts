import type { TextInputProps } from "react-native";
import { GTIN_LENGTHS } from "@/domain/cards/barcodes/gtin";
import type { CardType } from "@/domain/cards/cardSchema";
import type { Input } from "@/domain/cards/inputSchema";
import { createPayloadInput, parseInputShape } from "@/domain/cards/payload";
import { MAX_PAYMENT_LENGTH } from "@/domain/cards/payment";
import { requiresBic } from "@/domain/cards/payments/bankTransfer";
import { listPaymentMethods } from "@/domain/cards/payments/regions";
import { MAX_TEXT_LENGTH } from "@/domain/cards/text";
import { WIFI_SECURITY_TYPES } from "@/domain/cards/wifi";
import type { Translations } from "@/i18n/locales/en";

export type FieldName = keyof Translations["fields"];
export type OptionName = keyof Translations["options"];

type TextOptions = {
	placeholderKey?: keyof Translations["placeholders"];
	/** Shown before the input, such as a currency. */
	prefix?: string;
	isOptional?: boolean;
	secretKind?: "Password" | "Pin";
	isMonospace?: boolean;
	/** Shares a row with its neighbour where there is space. */
	isNarrow?: boolean;
	/** Adds a length counter and a Paste button. A payment string is only ever valid as a whole. */
	longText?: { maxLength: number; pasteMode: "append" | "replace" };
};

export type TextFieldDescriptor<Name = FieldName> = TextOptions & {
	kind: "text";
	name: Name;
	inputProps: TextInputProps;
};

export type FieldDescriptor<Name = FieldName> =
	| TextFieldDescriptor<Name>
	| { kind: "choice"; name: Name; options: readonly OptionName[] }
	| { kind: "toggle"; name: Name }
	| { kind: "format"; name: Name };

const NO_AUTOFILL = { autoComplete: "off", importantForAutofill: "no" } as const;
export const VERBATIM = { ...NO_AUTOFILL, autoCapitalize: "none", autoCorrect: false } as const;
export const PROSE = { ...NO_AUTOFILL, autoCapitalize: "sentences", autoCorrect: true } as const;
const PROPER_NOUN = { ...NO_AUTOFILL, autoCapitalize: "words", autoCorrect: false } as const;
const CAPITALS = { ...VERBATIM, autoCapitalize: "characters" } as const;
const WEB_ADDRESS = { ...VERBATIM, inputMode: "url" } as const;
const ACCOUNT_ID = { ...VERBATIM, inputMode: "email" } as const;
const EMAIL = { ...ACCOUNT_ID, autoComplete: "email", importantForAutofill: "yes" } as const;
const PHONE = {
	...VERBATIM,
	inputMode: "tel",
	autoComplete: "tel",
	importantForAutofill: "yes",
} as const;
const FULL_NAME = { ...PROPER_NOUN, autoComplete: "name", importantForAutofill: "yes" } as const;

export function defineText<const Name extends FieldName>(
	name: Name,
	inputProps: TextInputProps,
	options: TextOptions = {},
): TextFieldDescriptor<Name> {
	return { kind: "text", name, inputProps, ...options };
}

/** A descriptor can name only a field that the type's input has. */
type FormFields<Type extends CardType> = FieldDescriptor<keyof Input<Type> & FieldName>[];

function defineAmountFields(prefix: string): FormFields<"payment"> {
	const options = { isOptional: true, isNarrow: true };
	return [
		defineText("amount", { ...VERBATIM, inputMode: "decimal" }, { ...options, prefix }),
		defineText("reference", VERBATIM, options),
	];
}

function definePaymentFields({ method, iban }: Input<"payment">): FormFields<"payment"> {
	const payee = defineText("payee", PROPER_NOUN);
	switch (method) {
		case "bank":
			return [
				payee,
				defineText("iban", CAPITALS, { isMonospace: true }),
				...(requiresBic(iban) ? [defineText("bic", CAPITALS, { isMonospace: true })] : []),
				...defineAmountFields("€"),
			];
		case "upi":
			return [
				payee,
				defineText("upiId", ACCOUNT_ID, { placeholderKey: "upiId" }),
				...defineAmountFields("₹"),
			];
		case "pix":
			return [
				payee,
				defineText("pixKey", ACCOUNT_ID, { placeholderKey: "pixKey" }),
				defineText("city", PROPER_NOUN),
				...defineAmountFields("R$"),
			];
		case "other":
			return [
				defineText(
					"content",
					{ ...VERBATIM, multiline: true },
					{
						placeholderKey: "payment",
						isMonospace: true,
						longText: { maxLength: MAX_PAYMENT_LENGTH, pasteMode: "replace" },
					},
				),
			];
	}
}

/** Each type's fields, in order. Some depend on the values typed so far, or on the phone's region. */
const FORMS: {
	[Type in CardType]: (input: Input<Type>, regionCode: string | null) => FormFields<Type>;
} = {
	wifi: ({ security }) => [
		defineText("ssid", VERBATIM),
		...(security === "nopass"
			? []
			: [defineText("password", VERBATIM, { secretKind: "Password" })]),
		{ kind: "choice", name: "security", options: WIFI_SECURITY_TYPES },
		{ kind: "toggle", name: "hidden" },
	],
	contact: () => [
		defineText("fullName", FULL_NAME),
		defineText("phone", PHONE, { isOptional: true, placeholderKey: "phone" }),
		defineText("secondPhone", PHONE, { isOptional: true }),
		defineText("email", EMAIL, { isOptional: true, placeholderKey: "email" }),
		defineText("org", PROPER_NOUN, { isOptional: true, isNarrow: true }),
		defineText("title", PROPER_NOUN, { isOptional: true, isNarrow: true }),
		defineText("address", PROPER_NOUN, { isOptional: true }),
		defineText("url", WEB_ADDRESS, { isOptional: true, placeholderKey: "url" }),
	],
	url: () => [defineText("url", WEB_ADDRESS, { placeholderKey: "url" })],
	text: () => [
		defineText(
			"text",
			{ ...VERBATIM, multiline: true },
			{ longText: { maxLength: MAX_TEXT_LENGTH, pasteMode: "append" } },
		),
	],
	email: () => [
		defineText("to", EMAIL, { placeholderKey: "email" }),
		defineText("subject", PROSE, { isOptional: true }),
		defineText("body", { ...PROSE, multiline: true }, { isOptional: true }),
	],
	phone: () => [defineText("number", PHONE, { placeholderKey: "phone" })],
	payment: (input, regionCode) => [
		{ kind: "choice", name: "method", options: listPaymentMethods(regionCode) },
		...definePaymentFields(input),
	],
	barcode: ({ format = "CODE128" }) => [
		defineText(
			"value",
			format in GTIN_LENGTHS || format === "ITF" ? { ...VERBATIM, inputMode: "numeric" } : VERBATIM,
			{ isMonospace: true, placeholderKey: "barcode" },
		),
		{ kind: "format", name: "format" },
	],
};

export function listFormFields<Type extends CardType>(
	type: Type,
	values: unknown,
	regionCode: string | null,
): FieldDescriptor[] {
	return FORMS[type](parseInputShape(type, values) ?? createPayloadInput(type), regionCode);
}
