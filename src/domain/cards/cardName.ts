import { removeInvisibleMarks } from "../text";
import { checkCharacters, checkRequiredText, createReport, type FieldError } from "./validation";

export const MAX_NAME_LENGTH = 40;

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
