import { getFirstLine, removeInvisibleMarks } from "../text";
import { checkCharacters, checkRequiredText, createReport, type FieldError } from "./validation";

const MAX_NAME_LENGTH = 40;

/** Returns the name as one trimmed line, and its errors. */
export function validateCardName(input: string): { name: string; errors: FieldError[] } {
	const field = "name";
	const isBlank = removeInvisibleMarks(input).trim() === "";
	const name = isBlank ? "" : input.trim().replace(/[\t\r\n]+/g, " ");
	const report = createReport();
	const rule = { field, requiredCode: "nameRequired", maxLength: MAX_NAME_LENGTH } as const;
	if (checkRequiredText(report, name, rule)) checkCharacters(report, field, name);
	return { name, errors: report.errors };
}

/** Shortens text from a scan or a file to the length of a name, without splitting a code point. */
export function truncateName(text: string): string {
	return [...getFirstLine(text).slice(0, 2 * MAX_NAME_LENGTH)]
		.slice(0, MAX_NAME_LENGTH)
		.join("")
		.trim();
}
