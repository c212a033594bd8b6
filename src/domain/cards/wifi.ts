import { encodeUtf8 } from "../bytes";
import { countCodePoints, removeMarksExceptJoiners } from "../text";
import type { Payload } from "./cardSchema";
import type { CardTypeDefinition } from "./definition";
import { offerCorrection, reportIncomplete, type ValidationReport } from "./validation";

export const WIFI_SECURITY_TYPES = ["WPA", "WEP", "nopass"] as const;

const MAX_SSID_BYTE_COUNT = 32;
const MIN_WPA_PASSWORD_LENGTH = 8;
const MAX_WPA_PASSWORD_LENGTH = 63;
const RAW_WPA_KEY = /^[0-9A-F]{64}$/i;

/** In characters, for 64-, 128-, 152- and 256-bit keys. A hex key has two per byte. */
const WEP_KEY_LENGTHS = [5, 13, 16, 29].flatMap((byteCount) => [byteCount, 2 * byteCount]);

/** Outer spaces are valid in both fields, and also the commonest copying error. */
function normalizeValue(input: string, field: string, report: ValidationReport): string {
	// A copied line or table cell brings its delimiter, which no router's settings can hold.
	const [value = "", ...otherLines] = removeMarksExceptJoiners(input)
		.split(/[\t\r\n]+/)
		.filter((line, _index, lines) => lines.length === 1 || line.trim() !== "");
	if (otherLines.length > 0) report.errors.push({ field, code: "controlCharacter" });
	return offerCorrection(report, { field, code: "outerSpaces" }, value, value.trim());
}

function normalizeSsid(input: string, report: ValidationReport): string {
	const field = "ssid";
	const ssid = normalizeValue(input, field, report);
	if (ssid === "") reportIncomplete(report, field, "ssidRequired");
	if (encodeUtf8(ssid).length > MAX_SSID_BYTE_COUNT) {
		report.errors.push({ field, code: "ssidTooLong" });
	}
	return ssid;
}

function normalizePassword(input: Payload<"wifi">, report: ValidationReport): string {
	const field = "password";
	const password = normalizeValue(input.password, field, report);
	const length = countCodePoints(password);
	if (length === 0) {
		reportIncomplete(report, field, "passwordRequired");
	} else if (length > MAX_WPA_PASSWORD_LENGTH && !RAW_WPA_KEY.test(password)) {
		report.errors.push({ field, code: "passwordTooLong" });
	} else if (input.security === "WPA" && length < MIN_WPA_PASSWORD_LENGTH) {
		report.notices.push({ field, code: "wpaPasswordTooShort" });
	} else if (input.security === "WEP" && !WEP_KEY_LENGTHS.includes(length)) {
		report.notices.push({ field, code: "wepKeyLength" });
	}
	return password;
}

function escapeValue(value: string): string {
	return value.replace(/[\\;,:"]/g, "\\$&");
}

export const wifiDefinition: CardTypeDefinition<"wifi"> = {
	emptyInput: { ssid: "", password: "", security: "WPA", hidden: false },
	affectsOtherFields: (field) => field === "security",
	normalize: (input, report) => ({
		...input,
		ssid: normalizeSsid(input.ssid, report),
		password: input.security === "nopass" ? "" : normalizePassword(input, report),
	}),
	encode({ ssid, password, security, hidden }) {
		const encodedPassword = security === "nopass" ? "" : escapeValue(password);
		return `WIFI:T:${security};S:${escapeValue(ssid)};P:${encodedPassword};H:${hidden};;`;
	},
	summarize: ({ ssid }) => ssid,
	suggestName: ({ ssid }) => ssid,
	listValues: ({ ssid, password }) => [
		{ label: "network", value: ssid },
		{ label: "password", value: password, isSecret: true },
	],
};
