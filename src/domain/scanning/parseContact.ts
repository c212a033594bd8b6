import type { ContactPayload } from "../cards/contact";
import { parseKeyValueFields, splitUnescaped, unescapeValue } from "./keyValueFields";

const VCARD_PROPERTIES = ["VERSION", "N", "FN", "ORG", "TITLE", "TEL", "EMAIL", "URL"];

/** Parameters that restate a default. Any other, such as TYPE=WORK, would be lost. */
const DEFAULT_PARAMETER = /^(?:CHARSET=UTF-8|(?:TYPE=)?(?:INTERNET|VOICE|PREF))$/i;

function unescapeVcardText(value: string): string {
	return value.replace(/\\(.)/g, (_match, character: string) =>
		character.toLowerCase() === "n" ? "\n" : character,
	);
}

function splitWords(text: string): string[] {
	return text.split(/[\s,]+/).filter(Boolean);
}

/** Returns the escaped values by property name, or null if a contact card has no field for one. */
function parseVcardProperties(text: string): Map<string, string> | null {
	// Version 2.1 keeps the whitespace of a folded line, and readers disagree on that.
	if (/^VERSION:2/im.test(text) && /\n[ \t]/.test(text)) return null;
	const lines = text
		.replace(/\r?\n[ \t]/g, "")
		.split(/\r?\n/)
		.filter(Boolean);
	if (lines.shift()?.toUpperCase() !== "BEGIN:VCARD") return null;
	if (lines.pop()?.toUpperCase() !== "END:VCARD") return null;

	const properties = new Map<string, string>();
	for (const line of lines) {
		const colonIndex = line.indexOf(":");
		if (colonIndex < 0) return null;
		const [name = "", ...parameters] = line.slice(0, colonIndex).toUpperCase().split(";");
		const value = line.slice(colonIndex + 1);
		if (/^;*$/.test(value)) continue;
		const hasUnknownEscape = name !== "URL" && value.replace(/\\[\\,;nN]/g, "").includes("\\");
		if (!VCARD_PROPERTIES.includes(name) || properties.has(name) || hasUnknownEscape) return null;
		if (!parameters.every((parameter) => DEFAULT_PARAMETER.test(parameter))) return null;
		properties.set(name, value);
	}
	return properties;
}

/** Returns null unless a contact card keeps every value of the vCard in `text`. */
export function parseVcard(text: string): ContactPayload | null {
	const properties = parseVcardProperties(text);
	if (!properties) return null;
	const getText = (name: string) => unescapeVcardText(properties.get(name) ?? "");
	const getComponents = (name: string) =>
		splitUnescaped(properties.get(name) ?? "", ";").map(unescapeVcardText);

	const [family, given, middle, prefix, suffix, ...extraNameParts] = getComponents("N");
	const nameParts = [prefix, given, middle, family, suffix, ...extraNameParts].filter(Boolean);
	const fullName = getText("FN") || nameParts.join(" ");
	const [org, ...departments] = getComponents("ORG");
	const fullNameWords = splitWords(fullName);
	if (!splitWords(nameParts.join(" ")).every((word) => fullNameWords.includes(word))) return null;
	if (departments.some(Boolean)) return null;

	return {
		fullName,
		org,
		title: getText("TITLE"),
		phone: getText("TEL"),
		email: getText("EMAIL"),
		url: properties.get("URL"),
	};
}

/** Returns null unless a contact card keeps every value of the MECARD in `text`. */
export function parseMecard(text: string): ContactPayload | null {
	const knownKeys = ["N", "ORG", "TEL", "EMAIL", "URL"];
	const fields = parseKeyValueFields(text.slice("MECARD:".length), knownKeys);
	if (!fields) return null;
	const getText = (key: string) => unescapeValue(fields.get(key) ?? "");

	// MECARD writes "Family,Given".
	const nameParts = splitUnescaped(fields.get("N") ?? "", ",");
	if (nameParts.length > 2) return null;
	return {
		fullName: nameParts
			.map((part) => unescapeValue(part).trim())
			.reverse()
			.join(" "),
		org: getText("ORG"),
		phone: getText("TEL"),
		email: getText("EMAIL"),
		url: getText("URL"),
	};
}
