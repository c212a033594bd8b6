import { summarizePayload } from "./payload";
import { maskWifiPassword } from "./secrets";

describe("maskWifiPassword", () => {
	it.each([
		[
			"an escaped semicolon",
			String.raw`WIFI:T:WPA;S:a;P:pa\;H:ss;H:false;;`,
			"WIFI:T:WPA;S:a;P:••••••••;H:false;;",
		],
		["an unescaped semicolon", "WIFI:S:a;P:pa;ss;;", "WIFI:S:a;P:••••••••;;"],
		["the first position", "wifi:p:secret;S:a;;", "wifi:p:••••••••;S:a;;"],
		["line breaks as separators", "WIFI:S:a\nP:secret", "WIFI:S:a\nP:••••••••"],
		["no terminator", "WIFI:S:a;P:secret\\", "WIFI:S:a;P:••••••••"],
		[
			"enterprise fields after it",
			"WIFI:T:WPA2-EAP;S:a;P:secret;E:PEAP;;",
			"WIFI:T:WPA2-EAP;S:a;P:••••••••;E:PEAP;;",
		],
	])("masks a password with %s", (_title, text, expectedText) => {
		expect(maskWifiPassword(text)).toBe(expectedText);
	});

	it.each(["WIFI:T:nopass;S:a;P:;H:false;;", "Note: P:12"])("leaves %s unchanged", (text) => {
		expect(maskWifiPassword(text)).toBe(text);
	});
});

it.each([
	["url", { url: "https://sam:secret@example.com/menu" }, "example.com/menu"],
	["url", { url: "admin:secret@nas.local/files" }, "nas.local/files"],
	["url", { url: "WIFI:S:a;P:secret;;" }, "WIFI:S:a;P:••••••••;;"],
	["text", { text: "HTTPS://sam:secret@example.com" }, "HTTPS://example.com"],
	["text", { text: "mailto:sam@example.com?cc=a" }, "mailto:sam@example.com?cc=a"],
])("summarises the %s payload %j without a password", (type, payload, expectedSummary) => {
	expect(summarizePayload(type, payload)).toBe(expectedSummary);
});
