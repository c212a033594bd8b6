import { inspectPayload } from "@/test/inspectPayload";

const inspectWifi = (input) =>
	inspectPayload("wifi", {
		ssid: "Harbour",
		password: "tea-and-toast",
		security: "WPA",
		hidden: false,
		...input,
	});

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
			"keeps the SSID's outer spaces",
			{ ssid: " Harbour ", password: "tea and toast" },
			"WIFI:T:WPA;S: Harbour ;P:tea and toast;H:false;;",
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
		[
			"writes T:WPA for every WPA generation",
			{ ssid: "Harbour 6E" },
			"WIFI:T:WPA;S:Harbour 6E;P:tea-and-toast;H:false;;",
		],
	])("%s", (_title, input, expectedText) => {
		expect(inspectWifi(input).text).toBe(expectedText);
	});

	it("does not store the password of an open network", () => {
		expect(inspectWifi({ security: "nopass" }).payload.password).toBe("");
	});
});

describe("validation", () => {
	it.each([
		["a WPA password under 8 characters", { password: "pa;ss" }, "wpaPasswordTooShort"],
		["outer spaces in the SSID", { ssid: " Harbour " }, "ssidOuterSpace"],
		["outer spaces in the password", { password: "tea-and-toast " }, "passwordOuterSpace"],
		["an SSID of 33 bytes", { ssid: "茶".repeat(11) }, "ssidTooLong"],
	])("gives a notice for %s", (_title, input, expectedCode) => {
		expect(inspectWifi(input).noticeCodes).toEqual([expectedCode]);
	});

	it("requires a password unless the network is open", () => {
		expect(inspectWifi({ password: "" }).errorCodes).toEqual(["passwordRequired"]);
	});

	it("requires an SSID", () => {
		expect(inspectWifi({ ssid: "" }).errorCodes).toEqual(["ssidRequired"]);
	});
});
