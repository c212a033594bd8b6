import { decodeCodeBytes } from "../bytes";
import type { Payload } from "../cards/cardSchema";
import { LINE_BREAKS } from "../text";
import { listValues, parseKeyValueFields, splitAtSeparator, unescapeValue } from "./keyValueFields";

const MECARD_PREFIX = /^MECARD:/i;
const MECARD_KEY = /^([A-Z-]+):/i;

/** An optional group, the name, any parameters, and the value: "item1.TEL;TYPE=CELL:+1...". */
const VCARD_LINE = /^(?:[\w-]+\.)?([\w-]+)((?:;[^:]*)?):(.*)$/;

function unescapeVcardText(value: string): string {
	return value.replace(/\\(.)/g, (_match, character: string) =>
		character.toLowerCase() === "n" ? "\n" : character,
	);
}

/** Version 2.1 writes other text than ASCII as "=C3=A9", or in ISO-8859-1 as "=E9". */
function decodeQuotedPrintable(value: string): string {
	return value.replace(/(?:=[\dA-F]{2})+/gi, (escapes) => {
		const hexBytes = escapes.slice(1).split("=");
		return decodeCodeBytes(Uint8Array.from(hexBytes, (hex) => Number.parseInt(hex, 16)));
	});
}

function parseVcardProperties(text: string): [name: string, value: string][] {
	const lines = text.replace(/\r?\n[ \t]/g, "").split(LINE_BREAKS);
	const properties: [string, string][] = [];
	for (let index = 0; index < lines.length; index++) {
		const [, name = "", parameters = "", value = ""] = VCARD_LINE.exec(lines[index] ?? "") ?? [];
		const isQuotedPrintable = /QUOTED-PRINTABLE/i.test(parameters);
		const valueLines = [value];
		// A final "=" continues a quoted-printable value on the next line.
		while (isQuotedPrintable && lines[index]?.endsWith("=")) valueLines.push(lines[++index] ?? "");
		const joinedValue = valueLines.join("\n").replaceAll("=\n", "");
		properties.push([
			name.toUpperCase(),
			isQuotedPrintable ? decodeQuotedPrintable(joinedValue) : value,
		]);
	}
	return properties;
}

function joinParts(parts: (string | undefined)[], separator: string): string {
	return parts
		.map((part) => part?.trim())
		.filter(Boolean)
		.join(separator);
}

export function parseVcard(text: string): Payload<"contact"> | null {
	if (!/^BEGIN:VCARD/i.test(text)) return null;
	const properties = parseVcardProperties(text);
	const listTexts = (name: string) => listValues(properties, name).map(unescapeVcardText);
	const getComponents = (name: string) =>
		splitAtSeparator(listValues(properties, name)[0] ?? "", ";").map(unescapeVcardText);

	const [family, given, middle, prefix, suffix] = getComponents("N");
	const org = joinParts(getComponents("ORG"), ", ");
	const [phone, secondPhone] = listTexts("TEL").map((number) => number.replace(/^tel:/i, ""));
	return {
		fullName: listTexts("FN")[0] || joinParts([prefix, given, middle, family, suffix], " ") || org,
		org,
		title: listTexts("TITLE")[0],
		phone,
		secondPhone,
		email: listTexts("EMAIL")[0],
		address: joinParts(getComponents("ADR"), ", "),
		url: listTexts("URL")[0],
	};
}

export function parseMecard(text: string): Payload<"contact"> | null {
	if (!MECARD_PREFIX.test(text)) return null;
	const fields = parseKeyValueFields(text.replace(MECARD_PREFIX, ""), MECARD_KEY);
	const listTexts = (key: string) => listValues(fields, key).map(unescapeValue);
	const getParts = (key: string) =>
		splitAtSeparator(listValues(fields, key)[0] ?? "", ",").map(unescapeValue);

	const [phone, secondPhone] = listTexts("TEL");
	return {
		// MECARD writes "Family,Given".
		fullName: joinParts(getParts("N").reverse(), " "),
		org: listTexts("ORG")[0],
		phone,
		secondPhone,
		email: listTexts("EMAIL")[0],
		address: joinParts(getParts("ADR"), ", "),
		url: listTexts("URL")[0],
	};
}
