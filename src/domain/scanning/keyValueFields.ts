import { trimFinalControlCharacters } from "../text";

/** Splits `text` at each `separator` that no backslash escapes. The parts stay escaped. */
export function splitAtSeparator(text: string, separator: string): string[] {
	const parts = [""];
	for (const token of text.match(/\\?[\s\S]/g) ?? []) {
		if (token === separator) parts.push("");
		else parts[parts.length - 1] += token;
	}
	return parts;
}

/** A backslash before any other character is literal: some generators escape nothing. */
export function unescapeValue(value: string): string {
	return value.replace(/\\([\\;,:"])/g, "$1");
}

/**
 * Reads "KEY:value;KEY:value;;", the syntax that WiFi and MECARD codes share, as pairs of an
 * upper-case key and an escaped value. `keyPattern` matches a part that starts a field.
 */
export function parseKeyValueFields(body: string, keyPattern: RegExp): [string, string][] {
	const fields: [string, string][] = [];
	let openField: [string, string] | undefined;
	// Some generators end the text with a line break or a control character.
	for (const part of splitAtSeparator(trimFinalControlCharacters(body), ";")) {
		const [prefix, key] = keyPattern.exec(part) ?? [];
		if (prefix && key) {
			openField = [key.toUpperCase(), part.slice(prefix.length)];
			fields.push(openField);
		} else if (part.trim() === "") {
			// What follows the terminator belongs to no value.
			openField = undefined;
		} else if (openField) {
			// The semicolon was part of the value, and its generator did not escape it.
			openField[1] += `;${part}`;
		}
	}
	return fields;
}

export function listValues(fields: [string, string][], key: string): string[] {
	return fields.filter(([fieldKey]) => fieldKey === key).map(([, value]) => value);
}
