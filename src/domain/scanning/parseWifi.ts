import { WIFI_SECURITY_TYPES, type WifiPayload } from "../cards/wifi";
import { parseKeyValueFields, unescapeValue } from "./keyValueFields";

/** Returns null unless a WiFi card keeps every value of `text`, which starts with "WIFI:". */
export function parseWifi(text: string): WifiPayload | null {
	const fields = parseKeyValueFields(text.slice("WIFI:".length), ["T", "S", "P", "H"]);
	if (!fields) return null;

	const ssid = fields.get("S") ?? "";
	const password = fields.get("P") ?? "";
	const securityName = (fields.get("T") || "nopass").toLowerCase();
	const security = WIFI_SECURITY_TYPES.find((type) => type.toLowerCase() === securityName);
	const hiddenValue = (fields.get("H") || "false").toLowerCase();

	// Scanners disagree on whether unescaped outer quotes are part of a value.
	const hasQuotedValue = ssid.startsWith('"') || password.startsWith('"');
	const dropsPassword = security === "nopass" && password !== "";
	if (!security || hasQuotedValue || dropsPassword) return null;
	if (hiddenValue !== "true" && hiddenValue !== "false") return null;
	return {
		ssid: unescapeValue(ssid),
		password: unescapeValue(password),
		security,
		hidden: hiddenValue === "true",
	};
}
