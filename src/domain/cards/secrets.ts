/** Of constant length, so that it does not give away that of the secret. */
export const SECRET_MASK = "••••••••";

const WIFI_PASSWORD_KEY = String.raw`[:;,\n][ \t]*P:`;
const ESCAPED_OR_PLAIN_CHARACTER = String.raw`(?:\\[\s\S]?|[^\\])`;
const NEXT_WIFI_FIELD = ";(?:[TSHEAIRK]|PH2):";
const WIFI_TERMINATOR = ";{0,2}$";

// The value ends at the next known field, not at the next semicolon, because some generators
// leave a password's semicolons unescaped.
const WIFI_PASSWORD = new RegExp(
	`(${WIFI_PASSWORD_KEY})(${ESCAPED_OR_PLAIN_CHARACTER}*?)(?=${NEXT_WIFI_FIELD}|${WIFI_TERMINATOR})`,
	"gi",
);

const URL_AUTHORITY_START = "^|//";
const URL_USER = String.raw`(?!mailto:)[^\s/?#:@]+`;
const URL_PASSWORD = String.raw`[^\s/?#]*`;
const URL_CREDENTIALS = new RegExp(`(${URL_AUTHORITY_START})${URL_USER}:${URL_PASSWORD}@`, "gi");

/** As on a router's sticker: "Password: secret". */
const LABELLED_SECRET = /(\b(?:password|passphrase|pwd|pin)\s?[:=]\s?)\S+/gi;

/** Replaces the password of any WiFi string in `text` with the mask. */
export function maskWifiPassword(text: string): string {
	if (!/WIFI:/i.test(text)) return text;
	return text.replace(WIFI_PASSWORD, (_match, key: string, password: string) =>
		password === "" ? key : key + SECRET_MASK,
	);
}

/** For text that is shown or searched without the user having opened the card. */
export function removePasswords(text: string): string {
	return maskWifiPassword(text)
		.replace(URL_CREDENTIALS, "$1")
		.replace(LABELLED_SECRET, `$1${SECRET_MASK}`);
}
