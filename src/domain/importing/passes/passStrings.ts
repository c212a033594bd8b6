import type { ZipEntry } from "../zipArchive";

const STRINGS_PATH = /(?:^|\/)([^/]+)\.lproj\/pass\.strings$/;

/** A quoted string, a comment, "=" or a bare word. None can fail once begun, so time is linear. */
const TOKEN = /"([^"\\]*(?:\\[\s\S][^"\\]*)*)"?|\/\*[\s\S]*?(?:\*\/|$)|\/\/.*|=|[\w.-]+/g;

const ESCAPED_CHARACTERS: Record<string, string> = { n: "\n", r: "\r", t: "\t" };

/** Prefers `language` itself, then the same language elsewhere, then English, then the first. */
export function selectStringsEntry(entries: ZipEntry[], language: string): ZipEntry | undefined {
	const translations = entries.flatMap((entry) => {
		const tag = STRINGS_PATH.exec(entry.path)?.[1]?.toLowerCase().replace("_", "-");
		return tag ? [{ entry, tag }] : [];
	});
	const findTranslation = (expectedTag: string) =>
		translations.find(({ tag }) => tag === expectedTag) ??
		translations.find(({ tag }) => tag.startsWith(`${expectedTag}-`));
	const fullTag = language.toLowerCase();
	const matches = [fullTag, fullTag.replace(/-.*/, ""), "en"].map(findTranslation);
	return (matches.find(Boolean) ?? translations[0])?.entry;
}

function unescapeText(text: string): string {
	return text.replace(/\\u([\da-f]{4})|\\([\s\S])/gi, (_match, hex?: string, character = "") =>
		hex
			? String.fromCharCode(Number.parseInt(hex, 16))
			: (ESCAPED_CHARACTERS[character] ?? character),
	);
}

/** Reads the `"key" = "value";` pairs of a `pass.strings`, and skips anything else. */
export function parsePassStrings(text: string): Map<string, string> {
	const strings = new Map<string, string>();
	let key = "";
	let isValueNext = false;
	for (const [token, quotedText] of text.matchAll(TOKEN)) {
		if (token.startsWith("/")) continue;
		if (token !== "=") {
			const value = unescapeText(quotedText ?? token);
			if (isValueNext) strings.set(key, value);
			else key = value;
		}
		isValueNext = token === "=";
	}
	return strings;
}
