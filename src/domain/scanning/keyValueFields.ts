const FIELD = /([A-Z0-9-]+):((?:\\[\\;,:"]|[^\\;])*)(?:;|$)/iy;

/**
 * Splits "KEY:value;KEY:value;;", the syntax that WiFi and MECARD codes share. Values stay
 * escaped. Returns null for a repeated key, an unknown escape, or a key outside `knownKeys`.
 */
export function parseKeyValueFields(body: string, knownKeys: string[]): Map<string, string> | null {
	const fields = new Map<string, string>();
	let index = 0;
	while (!/^;*\s*$/.test(body.slice(index))) {
		FIELD.lastIndex = index;
		const [match, rawKey = "", value = ""] = FIELD.exec(body) ?? [];
		const key = rawKey.toUpperCase();
		if (!match || fields.has(key) || !knownKeys.includes(key)) return null;
		fields.set(key, value);
		index += match.length;
	}
	return fields;
}

export function unescapeValue(value: string): string {
	return value.replace(/\\(.)/g, "$1");
}

/** Splits `value` at each `separator` that no backslash escapes. The parts stay escaped. */
export function splitUnescaped(value: string, separator: string): string[] {
	const parts = [""];
	for (const token of value.match(/\\?[\s\S]/g) ?? []) {
		if (token === separator) parts.push("");
		else parts[parts.length - 1] += token;
	}
	return parts;
}
