/** The strings of a locale, as pairs of a dotted key and its text. */
export function listStrings(strings: object, prefix = ""): [key: string, text: string][] {
	return Object.entries(strings).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
	);
}

/** A key without its plural suffix. */
export function getKeyStem(key: string): string {
	return key.replace(/_(zero|one|two|few|many|other)$/, "");
}
