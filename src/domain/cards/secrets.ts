/** Of constant length, so that it does not give away that of the secret. */
export const SECRET_MASK = "••••••••";

const WIFI_PASSWORD_KEY = String.raw`[:;,\s]P:`;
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

/** In the languages of the app. */
const PASSWORD_WORDS =
	"password|passphrase|passcode|passwort|kennwort|mot de passe|contraseña|senha|パスワード|पासवर्ड|كلمة المرور";
const PASSWORD_LABEL = String.raw`(?:${PASSWORD_WORDS}|\bpwd)`;
const PIN_LABEL = String.raw`(?:\bpin(?:[ -]?code)?\b|暗証番号)`;
const LABEL_END = String.raw`\s*[:：=]\s*`;

/** As on a router's sticker. A password can have spaces, so it ends with its line. */
const LABELLED_PASSWORD = new RegExp(`(${PASSWORD_LABEL}${LABEL_END}).+`, "gi");

/** "PIN: 12 34", "PIN=a1b2" and "PIN 1234". */
const LABELLED_PIN = new RegExp(
	String.raw`(${PIN_LABEL}(?:${LABEL_END}| (?=\d)))[^\s,;&]+(?: \d+)*`,
	"gi",
);

const SECRET_LABEL = new RegExp(`${PASSWORD_LABEL}|${PIN_LABEL}`, "i");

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
		.replace(LABELLED_PASSWORD, `$1${SECRET_MASK}`)
		.replace(LABELLED_PIN, `$1${SECRET_MASK}`);
}

/** True if `label`, from an imported file, names a password or a PIN. */
export function isSecretLabel(label: string): boolean {
	return SECRET_LABEL.test(label);
}
