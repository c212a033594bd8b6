import { isSecretLabel, maskWifiPassword, removePasswords } from "./secrets";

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
		["spaces as separators", "WIFI:S:a P:secret", "WIFI:S:a P:••••••••"],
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

describe("removePasswords", () => {
	it.each([
		["https://sam:secret@example.com/menu", "https://example.com/menu"],
		["https://sam:se@cret@example.com", "https://example.com"],
		["admin:secret@nas.local/files", "nas.local/files"],
		["Guests: WIFI:S:a;P:secret;;", "Guests: WIFI:S:a;P:••••••••;;"],
		["SSID:MyRouter Password:topsecret99", "SSID:MyRouter Password:••••••••"],
		["Password:   tea and toast\nRoom 4", "Password:   ••••••••\nRoom 4"],
		["WLAN-Passwort = geheim", "WLAN-Passwort = ••••••••"],
		["Mot de passe : secret", "Mot de passe : ••••••••"],
		["パスワード：secret", "パスワード：••••••••"],
		["https://example.com/j/1?pwd=secret", "https://example.com/j/1?pwd=••••••••"],
		["PIN: 12 34, locker 42", "PIN: ••••••••, locker 42"],
		["pin 1234", "pin ••••••••"],
	])("turns %j into %j", (text, expectedText) => {
		expect(removePasswords(text)).toBe(expectedText);
	});

	it.each([
		"mailto:sam@example.com?cc=a",
		"https://example.com:8443/@sam",
		"Spin: 45",
		"pin board",
	])("leaves %j unchanged", (text) => {
		expect(removePasswords(text)).toBe(text);
	});
});

it.each([
	["PIN", true],
	["Card PIN", true],
	["WiFi password", true],
	["Shipping", false],
	["Passenger", false],
])("isSecretLabel(%j) is %s", (label, isSecret) => {
	expect(isSecretLabel(label)).toBe(isSecret);
});
