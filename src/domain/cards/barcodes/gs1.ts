import { hasValidCheckDigit } from "../../symbols/checkDigit";
import { GS1_SEPARATOR } from "../../symbols/code";
import type { ValidationReport } from "../validation";

/** An application identifier in parentheses, and its value. */
const PRINTED_FIELD = /\((\d{2,4})\)([^(]*)/g;

/**
 * The length of a field with its identifier, by the identifier's first two digits. Every other
 * field ends with a separator (GS1 General Specifications, 7.8.5).
 */
const PREDEFINED_LENGTHS: [prefix: RegExp, length: number][] = [
	[/^00/, 20],
	[/^0[1-3]/, 16],
	[/^04/, 18],
	[/^1[1-9]/, 8],
	[/^20/, 4],
	[/^3[1-6]/, 10],
	[/^41/, 16],
];

/** The identifiers of shipping containers, trade items and locations. */
const HAS_CHECK_DIGIT = /^(?:0[0-3]|41)/;

function parseFields(printedText: string) {
	const fields = printedText.replaceAll(" ", "").matchAll(PRINTED_FIELD);
	return [...fields].map(([, identifier = "", value = ""]) => ({
		identifier,
		value,
		predefinedLength: PREDEFINED_LENGTHS.find(([prefix]) => prefix.test(identifier))?.[1],
	}));
}

export function isPrintedGs1(text: string): boolean {
	return /^\(\d{2,4}\)[\x20-\x7E]*$/.test(text) && text.replace(PRINTED_FIELD, "") === "";
}

/** A field of the wrong length would shift every field after it. */
export function checkGs1Fields(printedText: string, report: ValidationReport): void {
	const invalidField = parseFields(printedText).find(({ identifier, value, predefinedLength }) => {
		if (predefinedLength === undefined) return value === "";
		const isWellFormed = /^\d+$/.test(value) && (identifier + value).length === predefinedLength;
		return !isWellFormed || (HAS_CHECK_DIGIT.test(identifier) && !hasValidCheckDigit(value));
	});
	if (invalidField) {
		const params = { identifier: invalidField.identifier };
		report.errors.push({ field: "value", code: "gs1FieldInvalid", params });
	}
}

/** Turns "(10)A1(17)270131" into what a scanner reads. */
export function encodeGs1(printedText: string): string {
	return parseFields(printedText)
		.map(({ identifier, value, predefinedLength }, index, fields) => {
			const needsSeparator = predefinedLength === undefined && index < fields.length - 1;
			return identifier + value + (needsSeparator ? GS1_SEPARATOR : "");
		})
		.join("");
}
