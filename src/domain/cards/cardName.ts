import { getFirstLine, isBlank, joinLines } from "../text";
import { checkCharacters, checkRequiredText, createReport, type FieldError } from "./validation";

const MAX_NAME_LENGTH = 40;

/** Returns the name as one trimmed line, and its errors. */
export function validateCardName(input: string): { name: string; errors: FieldError[] } {
	const field = "name";
	const name = isBlank(input) ? "" : joinLines(input);
	const report = createReport();
	const rule = { field, requiredCode: "nameRequired", maxLength: MAX_NAME_LENGTH } as const;
	if (checkRequiredText(report, name, rule)) checkCharacters(report, field, name);
	return { name, errors: report.errors };
}

/** Shortens text from a scan or a file to the length of a name, without splitting a code point. */
export function truncateName(text: string): string {
	const characters = [...getFirstLine(text).slice(0, 2 * MAX_NAME_LENGTH)];
	return joinLines(
		characters
			.slice(0, MAX_NAME_LENGTH)
			.join("")
			.replace(/\p{Cc}/gu, " "),
	);
}

/** The first letter or digit of the first two words, or the first character if there is none. */
export function getInitials(name: string): string {
	const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
	return (letters.slice(0, 2).join("") || ([...name.trim()][0] ?? "")).toUpperCase();
}
