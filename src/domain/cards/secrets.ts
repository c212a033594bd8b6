const PASSWORD_MASK = "••••••••";

// The value ends at the next known field, not at the next semicolon, because some generators
// leave a password's semicolons unescaped.
const PASSWORD_FIELD = /([:;,\n][ \t]*P:)((?:\\[\s\S]?|[^\\])*?)(?=;(?:[TSHEAIRK]|PH2):|;{0,2}$)/gi;

/** The "user:password@" of a URL, with or without a scheme. */
const URL_CREDENTIALS = /(^|\/\/)(?!mailto:)[^\s/?#:@]+:[^\s/?#]*@/gi;

/** Replaces the password of any WiFi string in `text` with a mask of constant length. */
export function maskWifiPassword(text: string): string {
	if (!/WIFI:/i.test(text)) return text;
	return text.replace(PASSWORD_FIELD, (_match, key: string, password: string) =>
		password === "" ? key : key + PASSWORD_MASK,
	);
}

export function removePasswords(text: string): string {
	return maskWifiPassword(text).replace(URL_CREDENTIALS, "$1");
}
