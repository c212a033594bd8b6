import type { Payload } from "../cards/cardSchema";
import { listValues, parseKeyValueFields, unescapeValue } from "./keyValueFields";

const PREFIX = /^\s*WIFI:/i;
const FIELD_KEY = /^\s*([A-Z]|PH2):/i;

/** Returns null unless `text` is a WiFi string with a network name. */
export function parseWifi(text: string): Payload<"wifi"> | null {
	if (!PREFIX.test(text)) return null;
	const fields = parseKeyValueFields(text.replace(PREFIX, ""), FIELD_KEY);
	// Some generators quote a value so that it is not taken for hex.
	const getValue = (key: string) =>
		unescapeValue((listValues(fields, key)[0] ?? "").replace(/^"(.*[^\\])"$/, "$1"));

	const [ssid, password] = [getValue("S"), getValue("P")];
	if (ssid === "") return null;
	const protectedSecurity = getValue("T").toUpperCase() === "WEP" ? "WEP" : "WPA";
	return {
		ssid,
		password,
		security: password === "" ? "nopass" : protectedSecurity,
		hidden: getValue("H").toLowerCase() === "true",
	};
}
