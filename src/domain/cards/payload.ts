import { encodeUtf8 } from "../bytes";
import { exceedsCapacity } from "../symbols/capacity";
import type { CardContent, CardType, Payload } from "./cardSchema";
import { DEFINITIONS } from "./cardTypes";
import { INPUT_SCHEMAS, type Input } from "./inputSchema";
import {
	type Choice,
	checkCharacters,
	createReport,
	type FieldError,
	type FieldNotice,
	type ValidationReport,
} from "./validation";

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

/** The editor's values for a saved `payload`, or for a new card without one. */
export function createPayloadInput<Type extends CardType>(
	type: Type,
	payload?: Payload<Type>,
): Input<Type> {
	const { emptyInput, createInput } = DEFINITIONS[type];
	const values = payload && createInput ? createInput(payload) : payload;
	// An absent value must equal an emptied field, or typing and deleting would count as a change.
	const entries = Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
	return { ...emptyInput, ...Object.fromEntries(entries) };
}

/** Returns `input` if it has the shape of the editor's fields for `type`. */
export function parseInputShape<Type extends CardType>(
	type: Type,
	input: unknown,
): Input<Type> | undefined {
	return INPUT_SCHEMAS[type].safeParse(input).data as Input<Type> | undefined;
}

function getTextFields(values: object): [field: string, value: string][] {
	return Object.entries(values).filter(([, value]) => typeof value === "string");
}

/** The error for content above its format's capacity. It points at the longest field. */
export function createTooLongError(payload: object): FieldError {
	const [longestField] = getTextFields(payload).sort(([, a], [, b]) => b.length - a.length);
	return { field: longestField?.[0] ?? "", code: "tooLongToEncode" };
}

function checkCapacity(content: CardContent, report: ValidationReport): void {
	const format = content.type === "barcode" ? content.payload.format : "QR";
	const isTooLong = (text: string) =>
		exceedsCapacity({ format, bytes: encodeUtf8(text), isGs1: false });
	// An incomplete form cannot be encoded, but one oversized field is already conclusive.
	const hasExcess =
		report.errors.length === 0
			? isTooLong(encodePayload(content.type, content.payload))
			: report.errors.every((error) => error.isIncomplete || error.choices) &&
				getTextFields(content.payload).some(([, value]) => isTooLong(value));
	if (hasExcess) report.errors.unshift(createTooLongError(content.payload));
}

/** Returns the normalised payload, which is meaningful only if nothing is added to `report.errors`. */
export function normalizePayload<Type extends CardType>(
	type: Type,
	input: unknown,
	report: ValidationReport,
): Payload<Type> | undefined {
	const shapedInput = parseInputShape(type, input);
	if (!shapedInput) {
		report.errors.push({ field: "", code: "wrongShape" });
		return undefined;
	}
	const payload = DEFINITIONS[type].normalize(shapedInput, report);
	for (const [field, value] of getTextFields(payload)) {
		if (!report.errors.some((error) => error.field === field)) {
			checkCharacters(report, field, value);
		}
	}
	checkCapacity(createContent(type, payload), report);
	return payload;
}

/**
 * Validates and normalises `input`. `choices` are those that the user picked from earlier errors.
 * It never throws and never runs an encoder.
 */
export function validatePayload<Type extends CardType>(
	type: Type,
	input: unknown,
	choices: Choice[] = [],
): PayloadValidation<Type> {
	const report = createReport(choices);
	const payload = normalizePayload(type, input, report);
	return payload && report.errors.length === 0
		? { isValid: true, payload, notices: report.notices }
		: { isValid: false, errors: report.errors };
}

/** Returns the text that a scanner reads from a typed card. */
export function encodePayload<Type extends CardType>(type: Type, payload: Payload<Type>): string {
	return DEFINITIONS[type].encode(payload);
}
