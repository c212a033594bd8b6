import type { TextInputProps } from "react-native";
import { BARCODE_RULES } from "@/domain/cards/barcode";
import type { CardInput } from "@/domain/cards/cardInput";
import type { CardType } from "@/domain/cards/payload";
import { MAX_PAYMENT_LENGTH } from "@/domain/cards/payment";
import { MAX_TEXT_LENGTH } from "@/domain/cards/text";
import { WIFI_SECURITY_TYPES } from "@/domain/cards/wifi";
import { BARCODE_FORMATS, type BarcodeFormat } from "@/domain/symbols/symbol";
import type { Translations } from "@/i18n/locales/en";

export type FieldName = keyof Translations["fields"];
export type OptionName = keyof Translations["options"];

export type TextFieldDescriptor = {
	kind: "text";
	name: FieldName;
	inputProps: TextInputProps;
	/** Defaults to `name`. */
	labelKey?: FieldName;
	placeholderKey?: keyof Translations["placeholders"];
	isOptional?: boolean;
	isPassword?: boolean;
	isMonospace?: boolean;
	/** Adds a length counter and a Paste button. A payment string is only ever valid as a whole. */
	longText?: { maxLength: number; pasteMode: "append" | "replace" };
};

export type FieldDescriptor =
	| TextFieldDescriptor
	| { kind: "choice"; name: FieldName; options: readonly OptionName[] }
	| { kind: "toggle"; name: FieldName };

const NO_AUTOFILL = { autoComplete: "off", importantForAutofill: "no" } as const;
const VERBATIM = { ...NO_AUTOFILL, autoCapitalize: "none", autoCorrect: false } as const;
const PROSE = { ...NO_AUTOFILL, autoCapitalize: "sentences", autoCorrect: true } as const;
const PROPER_NOUN = { ...NO_AUTOFILL, autoCapitalize: "words", autoCorrect: false } as const;
const WEB_ADDRESS = { ...VERBATIM, inputMode: "url" } as const;
const EMAIL = {
	...VERBATIM,
	inputMode: "email",
	autoComplete: "email",
	importantForAutofill: "yes",
} as const;
const PHONE = {
	...VERBATIM,
	inputMode: "tel",
	autoComplete: "tel",
	importantForAutofill: "yes",
} as const;
const FULL_NAME = { ...PROPER_NOUN, autoComplete: "name", importantForAutofill: "yes" } as const;

function defineText(
	name: FieldName,
	inputProps: TextInputProps,
	options: Partial<TextFieldDescriptor> = {},
): TextFieldDescriptor {
	return { kind: "text", name, inputProps, ...options };
}

export const NAME_FIELD = defineText("name", PROSE);

function defineBarcodeValue(format: BarcodeFormat): TextFieldDescriptor {
	const autoCapitalize = format === "CODE128" ? "none" : "characters";
	return BARCODE_RULES[format].isNumeric
		? defineText("value", { ...VERBATIM, inputMode: "numeric" }, { isMonospace: true })
		: defineText(
				"value",
				{ ...VERBATIM, autoCapitalize },
				{ isMonospace: true, labelKey: "textValue" },
			);
}

/** Each type's fields, in order. Some depend on the values typed so far. */
export const FORMS: Record<CardType, (payload: CardInput["payload"]) => FieldDescriptor[]> = {
	wifi: ({ security }) => [
		defineText("ssid", VERBATIM),
		...(security === "nopass" ? [] : [defineText("password", VERBATIM, { isPassword: true })]),
		{ kind: "choice", name: "security", options: WIFI_SECURITY_TYPES },
		{ kind: "toggle", name: "hidden" },
	],
	contact: () => [
		defineText("fullName", FULL_NAME),
		defineText("phone", PHONE, { isOptional: true, placeholderKey: "phone" }),
		defineText("email", EMAIL, { isOptional: true, placeholderKey: "email" }),
		defineText("org", PROPER_NOUN, { isOptional: true }),
		defineText("title", PROPER_NOUN, { isOptional: true }),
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
	payment: () => [
		defineText(
			"content",
			{ ...VERBATIM, multiline: true },
			{
				placeholderKey: "payment",
				isMonospace: true,
				longText: { maxLength: MAX_PAYMENT_LENGTH, pasteMode: "replace" },
			},
		),
	],
	barcode: ({ format }) => [
		{ kind: "choice", name: "format", options: BARCODE_FORMATS },
		defineBarcodeValue(format as BarcodeFormat),
	],
};
