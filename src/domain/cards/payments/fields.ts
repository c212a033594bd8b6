import { joinLines, removeInvisibleMarks } from "../../text";
import { checkCharacters, checkRequiredText, type ValidationReport } from "../validation";

/** Single-line text without the marks that copying adds. */
export function cleanText(input: string): string {
	return joinLines(removeInvisibleMarks(input));
}

/** Cleans a field that holds any text, and reports the characters that no code can carry. */
export function normalizeFreeText(input: string, field: string, report: ValidationReport): string {
	const text = cleanText(input);
	checkCharacters(report, field, text);
	return text;
}

export function checkPayee(payee: string, maxLength: number, report: ValidationReport): void {
	checkRequiredText(report, payee, { field: "payee", requiredCode: "payeeRequired", maxLength });
}
