import { exceedsQrCapacity } from "../symbols/qrCapacity";
import type { SymbolFormat } from "../symbols/symbol";
import { getFirstLine } from "../text";
import { barcodeDefinition } from "./barcode";
import { contactDefinition } from "./contact";
import type { CardTypeDefinition } from "./definition";
import { emailDefinition } from "./email";
import { paymentDefinition } from "./payment";
import { phoneDefinition } from "./phone";
import { removePasswords } from "./secrets";
import { textDefinition } from "./text";
import { urlDefinition } from "./url";
import { checkCharacters, createReport, type FieldError, type FieldNotice } from "./validation";
import { wifiDefinition } from "./wifi";

/** In the order that the type picker lists them. */
const definitionsByType = {
	wifi: wifiDefinition,
	contact: contactDefinition,
	url: urlDefinition,
	text: textDefinition,
	email: emailDefinition,
	phone: phoneDefinition,
	payment: paymentDefinition,
	barcode: barcodeDefinition,
};

export type CardType = keyof typeof definitionsByType;
export type Payload<Type extends CardType> = (typeof definitionsByType)[Type]["emptyInput"];
export type CardContent<Types extends CardType = CardType> = {
	[Type in Types]: { type: Type; payload: Payload<Type> };
}[Types];

export const CARD_TYPES = Object.keys(definitionsByType) as CardType[];

/** The mapped type lets TypeScript correlate a generic `type` with its payload. */
const DEFINITIONS: { [Type in CardType]: CardTypeDefinition<Payload<Type>> } = definitionsByType;

export type PayloadValidation<Type extends CardType> =
	| { isValid: true; payload: Payload<Type>; notices: FieldNotice[] }
	| { isValid: false; errors: FieldError[] };

/** Pairs `payload` with its `type`, which TypeScript cannot do for a union of types. */
export function createContent<Type extends CardType>(
	type: Type,
	payload: Payload<Type>,
): CardContent {
	return { type, payload } as CardContent;
}

export function getEmptyInput<Type extends CardType>(type: Type): Payload<Type> {
	return DEFINITIONS[type].emptyInput;
}

/** Returns `input` if it has the payload shape of `type`, without applying the type's rules. */
export function parsePayloadShape<Type extends CardType>(
	type: Type,
	input: unknown,
): Payload<Type> | undefined {
	return DEFINITIONS[type].schema.safeParse(input).data;
}

function getTextFields(payload: object): [field: string, value: string][] {
	return Object.entries(payload).filter(([, value]) => typeof value === "string");
}

/** The error for content above QR capacity. It points at the longest field. */
export function createTooLongError(payload: object): FieldError {
	const [longestField] = getTextFields(payload).sort(([, a], [, b]) => b.length - a.length);
	return { field: longestField?.[0] ?? "", code: "tooLongToEncode" };
}

/** Validates and normalises `input`. It never throws and never runs an encoder. */
export function validatePayload<Type extends CardType>(
	type: Type,
	input: unknown,
): PayloadValidation<Type> {
	const shapedInput = parsePayloadShape(type, input);
	if (!shapedInput) return { isValid: false, errors: [{ field: "", code: "wrongShape" }] };
	const report = createReport();
	const payload = DEFINITIONS[type].normalize(shapedInput, report);
	for (const [field, value] of getTextFields(payload)) {
		if (!report.errors.some((error) => error.field === field)) {
			checkCharacters(report, field, value);
		}
	}
	// An incomplete form cannot be encoded, but one oversized field is already conclusive.
	const isTooLong =
		report.errors.length === 0
			? exceedsQrCapacity(encodePayload(type, payload))
			: report.errors.every((error) => error.isIncomplete) &&
				getTextFields(payload).some(([, value]) => exceedsQrCapacity(value));
	if (isTooLong) report.errors.unshift(createTooLongError(payload));
	return report.errors.length > 0
		? { isValid: false, errors: report.errors }
		: { isValid: true, payload, notices: report.notices };
}

/** Returns the text that a scanner reads from a payload that `validatePayload` returned. */
export function encodePayload<Type extends CardType>(type: Type, payload: Payload<Type>): string {
	return DEFINITIONS[type].encode(payload);
}

/** One line without passwords, for tiles, search and suggested names. */
export function summarizePayload<Type extends CardType>(
	type: Type,
	payload: Payload<Type>,
): string {
	return getFirstLine(removePasswords(DEFINITIONS[type].summarize(payload)));
}

export function getSymbolFormat(content: CardContent): SymbolFormat {
	return content.type === "barcode" ? content.payload.format : "QR";
}
