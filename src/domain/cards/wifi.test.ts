import { inspectChoice, inspectPayload } from "@/test/inspectPayload";
import { parseWifi } from "../scanning/parseWifi";

const NETWORK = { ssid: "Harbour", password: "tea-and-toast", security: "WPA", hidden: false };

const inspectWifi = (input) => inspectPayload("wifi", { ...NETWORK, ...input });

describe("encoding", () => {
	it.each([
		[
			"escapes a semicolon",
			{ ssid: "Cafe", password: "pa;ss" },
			String.raw`WIFI:T:WPA;S:Cafe;P:pa\;ss;H:false;;`,
		],
		[
			"escapes a final backslash",
			{ password: "teapot99\\" },
			String.raw`WIFI:T:WPA;S:Harbour;P:teapot99\\;H:false;;`,
		],
		[
			"escapes commas, colons and quotes",
			{ ssid: 'a,b:"c"' },
			String.raw`WIFI:T:WPA;S:a\,b\:\"c\";P:tea-and-toast;H:false;;`,
		],
		[
			"leaves other punctuation unchanged",
			{ ssid: "Jo's B&B", password: "a$&b%20/+#c" },
			"WIFI:T:WPA;S:Jo's B&B;P:a$&b%20/+#c;H:false;;",
		],
		[
			"adds no quotes to a numeric password",
			{ password: "00123456" },
			"WIFI:T:WPA;S:Harbour;P:00123456;H:false;;",
		],
		[
			"writes a hidden WEP network with its hex key",
			{ ssid: "Cellar", password: "0A1B2C3D4E", security: "WEP", hidden: true },
			"WIFI:T:WEP;S:Cellar;P:0A1B2C3D4E;H:true;;",
		],
		[
			"omits a leftover password on an open network",
			{ ssid: "Guests", password: "staff-only-1", security: "nopass" },
			"WIFI:T:nopass;S:Guests;P:;H:false;;",
		],
		[
			"accepts an open network without a password",
			{ ssid: "Guests", password: "", security: "nopass" },
			"WIFI:T:nopass;S:Guests;P:;H:false;;",
		],
	])("%s", (_title, input, expectedText) => {
		expect(inspectWifi(input).text).toBe(expectedText);
	});

	it.each(["WPA", "WPA2", "WPA3", "SAE", "wpa2-psk"])(
		"writes T:WPA for a network read as %s",
		(name) => {
			const network = parseWifi(`WIFI:T:${name};S:Harbour;P:tea-and-toast;;`);

			expect(inspectPayload("wifi", network).text).toBe(
				"WIFI:T:WPA;S:Harbour;P:tea-and-toast;H:false;;",
			);
		},
	);

	it("does not store the password of an open network", () => {
		expect(inspectWifi({ security: "nopass" }).payload.password).toBe("");
	});
});

describe("pasted text", () => {
	it.each([
		["direction marks", "\u202Ateapot99\u202C"],
		["a zero-width space", "tea\u200Bpot99"],
		["a byte-order mark", "\uFEFFteapot99"],
		["a final line break", "teapot99\r\n"],
		["the tab before a table cell", "\tteapot99"],
	])("removes %s from a password", (_title, password) => {
		expect(inspectWifi({ password }).payload.password).toBe("teapot99");
	});

	it("keeps the joiners of an emoji in the SSID", () => {
		expect(inspectWifi({ ssid: "👩‍👧" }).payload.ssid).toBe("👩‍👧");
	});

	it("refuses a password of two lines", () => {
		expect(inspectWifi({ password: "teapot99\nHarbour" }).errorCodes).toEqual(["controlCharacter"]);
	});
});

describe.each(["ssid", "password"])("outer spaces in the %s", (field) => {
	const input = { ...NETWORK, [field]: " tea and toast\u00A0" };

	it("block saving until the user chooses", () => {
		expect(inspectWifi(input).errors).toMatchObject([{ field, code: "outerSpaces" }]);
	});

	it.each([
		["correct", "tea and toast"],
		["keep", " tea and toast\u00A0"],
	])("follow the choice %s", (choiceId, expectedValue) => {
		expect(inspectChoice("wifi", input, choiceId).payload[field]).toBe(expectedValue);
	});
});

describe("validation", () => {
	it.each([
		["an SSID of 32 bytes", { ssid: "é".repeat(16) }],
		["a WPA password of 8 characters", { password: "a".repeat(8) }],
		["a WPA password of 63 characters", { password: "z".repeat(63) }],
		["a WPA key of 64 hex digits", { password: "aF".repeat(32) }],
		["a WEP key of 13 characters", { security: "WEP", password: "z".repeat(13) }],
	])("accepts %s without a notice", (_title, input) => {
		expect(inspectWifi(input).noticeCodes).toEqual([]);
	});

	it.each([
		["a WPA password of 7 characters", { password: "a".repeat(7) }, "wpaPasswordTooShort"],
		["a WEP key of 8 characters", { security: "WEP", password: "teapot99" }, "wepKeyLength"],
	])("gives a notice for %s", (_title, input, expectedCode) => {
		expect(inspectWifi(input).noticeCodes).toEqual([expectedCode]);
	});

	it.each([
		["an empty SSID", { ssid: "" }, "ssidRequired"],
		["an SSID of 33 bytes", { ssid: "茶".repeat(11) }, "ssidTooLong"],
		["an empty password", { password: "" }, "passwordRequired"],
		["64 characters that are not hex", { password: "z".repeat(64) }, "passwordTooLong"],
	])("refuses %s", (_title, input, expectedCode) => {
		expect(inspectWifi(input).errorCodes).toEqual([expectedCode]);
	});
});
