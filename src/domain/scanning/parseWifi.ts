import type { Payload } from "../cards/cardSchema";
import { listValues, parseKeyValueFields, unescapeValue } from "./keyValueFields";

const PREFIX = /^\s*WIFI:/i;

/** One letter, or a word in capitals such as "PH2" or a generator's own "BSSID". */
const FIELD_KEY = /^\s*([a-z]|[A-Z][A-Z\d]*):/;

/** The password field after another separator than a semicolon. */
const MISPLACED_PASSWORD_KEY = /[,\s]P:/i;

/** Returns null unless `text` is a WiFi string with a network name. */
export function parseWifi(text: string): Payload<"wifi"> | null {
	if (!PREFIX.test(text)) return null;
	const fields = parseKeyValueFields(text.replace(PREFIX, ""), FIELD_KEY);
	// Some generators quote a value so that it is not taken for hex.
	const getValue = (key: string) =>
		unescapeValue((listValues(fields, key)[0] ?? "").replace(/^"(.*[^\\]|)"$/, "$1"));

	const ssid = getValue("S");
	// The network name becomes the card's name, so it must not run on into the password.
	if (ssid === "" || MISPLACED_PASSWORD_KEY.test(listValues(fields, "S")[0] ?? "")) return null;
	const securityName = getValue("T").toUpperCase();
	const password = securityName === "NOPASS" ? "" : getValue("P");
	const protectedSecurity = securityName === "WEP" ? "WEP" : "WPA";
	return {
		ssid,
		password,
		security: password === "" ? "nopass" : protectedSecurity,
		hidden: getValue("H").toLowerCase() === "true",
	};
}
