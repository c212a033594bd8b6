import { z } from "zod";
import { countCodePoints, encodeUtf8, hasOuterWhitespace } from "../text";
import type { CardTypeDefinition } from "./definition";
import { reportIncomplete, type ValidationReport } from "./validation";

export const WIFI_SECURITY_TYPES = ["WPA", "WEP", "nopass"] as const;

const MAX_SSID_BYTE_COUNT = 32;
const MIN_WPA_PASSWORD_LENGTH = 8;

const schema = z.object({
	ssid: z.string(),
	password: z.string(),
	security: z.enum(WIFI_SECURITY_TYPES),
	hidden: z.boolean(),
});

export type WifiPayload = z.infer<typeof schema>;

function checkSsid(ssid: string, report: ValidationReport): void {
	const field = "ssid";
	if (ssid === "") reportIncomplete(report, field, "ssidRequired");
	if (hasOuterWhitespace(ssid)) report.notices.push({ field, code: "ssidOuterSpace" });
	if (encodeUtf8(ssid).length > MAX_SSID_BYTE_COUNT) {
		report.notices.push({ field, code: "ssidTooLong" });
	}
}

function checkPassword({ password, security }: WifiPayload, report: ValidationReport): void {
	const field = "password";
	if (password === "") {
		reportIncomplete(report, field, "passwordRequired");
		return;
	}
	if (hasOuterWhitespace(password)) report.notices.push({ field, code: "passwordOuterSpace" });
	if (security === "WPA" && countCodePoints(password) < MIN_WPA_PASSWORD_LENGTH) {
		report.notices.push({ field, code: "wpaPasswordTooShort" });
	}
}

function escapeValue(value: string): string {
	return value.replace(/[\\;,:"]/g, "\\$&");
}

export const wifiDefinition: CardTypeDefinition<WifiPayload> = {
	schema,
	emptyInput: { ssid: "", password: "", security: "WPA", hidden: false },
	normalize(input, report) {
		checkSsid(input.ssid, report);
		if (input.security === "nopass") return { ...input, password: "" };
		checkPassword(input, report);
		return input;
	},
	encode({ ssid, password, security, hidden }) {
		const encodedPassword = security === "nopass" ? "" : escapeValue(password);
		return `WIFI:T:${security};S:${escapeValue(ssid)};P:${encodedPassword};H:${hidden};;`;
	},
	summarize: ({ ssid }) => ssid,
};
