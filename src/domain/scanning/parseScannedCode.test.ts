import fc from "fast-check";
import { createContentArbitrary, PROPERTY_OPTIONS, typedText } from "@/test/arbitraries";
import { getEncodedText } from "../cards/card";
import { CARD_TYPES, getSymbolFormat } from "../cards/payload";
import { BARCODE_FORMATS } from "../symbols/symbol";
import { parseScannedCode } from "./parseScannedCode";

const createVcard = (...lines) => ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].join("\n");

it.each(CARD_TYPES)("parses any %s card's text to content with the same text", (type) => {
	const property = fc.property(createContentArbitrary(type), (content) => {
		const text = getEncodedText(content);

		expect(getEncodedText(parseScannedCode(getSymbolFormat(content), text))).toBe(text);
	});
	fc.assert(property, PROPERTY_OPTIONS);
});

it("never throws for arbitrary text", () => {
	const format = fc.constantFrom("QR", "QR", "QR", ...BARCODE_FORMATS);
	const prefix = fc.constantFrom(
		"",
		"WIFI:",
		"MECARD:",
		"BEGIN:VCARD\n",
		"mailto:",
		"tel:",
		"\ud83c",
	);
	const text = fc.oneof(typedText, fc.string({ unit: "binary" }));
	const property = fc.property(format, prefix, text, (formatName, prefixText, bodyText) => {
		expect(() => parseScannedCode(formatName, prefixText + bodyText)).not.toThrow();
	});
	fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

it.each([
	[
		"WiFi in any field order, with escapes",
		String.raw`WIFI:P:pa\;ss;H:true;S:Ca\:fe;T:wpa;;`,
		"wifi",
		{ ssid: "Ca:fe", password: "pa;ss", security: "WPA", hidden: true },
	],
	[
		"an open network without T",
		"WIFI:S:Guests;;",
		"wifi",
		{ ssid: "Guests", password: "", security: "nopass", hidden: false },
	],
	[
		"a folded vCard",
		createVcard(
			"N:Example;Ada;;;",
			"FN:Ada Ex",
			" ample",
			"ORG:Salt\\; Pepper",
			"EMAIL;TYPE=INTERNET:ada@example.com",
		),
		"contact",
		{ fullName: "Ada Example", org: "Salt; Pepper", email: "ada@example.com" },
	],
	[
		"a MECARD",
		"MECARD:N:Example,Ada;TEL:+1 202 555 0142;URL:https\\://example.com;;",
		"contact",
		{ fullName: "Ada Example", phone: "+12025550142", url: "https://example.com" },
	],
	[
		"a mailto link",
		"MAILTO:ada@example.com?Body=At%207&subject=Tea",
		"email",
		{ to: "ada@example.com", subject: "Tea", body: "At 7" },
	],
	["a tel link", "tel:+1-202-555-0142", "phone", { number: "+12025550142" }],
	["a URL", "https://example.com/a%20b", "url", { url: "https://example.com/a%20b" }],
])("recognises %s", (_title, text, type, payload) => {
	expect(parseScannedCode("QR", text)).toEqual({ type, payload });
});

it.each([
	"00020126380014br.gov.bcb.pix6304ABCD",
	"BCD\n002\n1\nSCT\n\nExample\nDE89370400440532013000",
	"SPC\r\n0200\r\n1\r\nCH9300762011623852957\r\n",
	"upi://pay?pa=tips@examplebank",
	"BITCOIN:BC1QEXAMPLE?amount=1",
])("keeps the payment string %j verbatim", (content) => {
	expect(parseScannedCode("QR", content)).toEqual({ type: "payment", payload: { content } });
});

it.each([
	["a vCard with an address", createVcard("FN:Ada", "ADR:;;1 Quay;Town;;;")],
	["a vCard with two phone numbers", createVcard("FN:Ada", "TEL:+12025550142", "TEL:+12025550143")],
	["a vCard with a labelled phone number", createVcard("FN:Ada", "TEL;TYPE=FAX:+12025550142")],
	["a vCard with a department", createVcard("FN:Ada", "ORG:Harbour;Sales")],
	["a vCard whose FN omits part of N", createVcard("N:Example;Ada;;;", "FN:Ada")],
	["a vCard whose FN differs from N", createVcard("N:Example;Ad;;;", "FN:Ada Examples")],
	["a folded vCard 2.1", createVcard("FN:Ada", "TITLE:Head of", " Sales").replace("3.0", "2.1")],
	["a vCard whose URL has no scheme", createVcard("FN:Ada", "URL:example.com")],
	["a MECARD with a note", "MECARD:N:Ada;NOTE:Hello;;"],
	["enterprise WiFi", "WIFI:T:WPA2-EAP;S:Office;E:PEAP;I:ada;P:secret;;"],
	["SAE WiFi", "WIFI:T:SAE;S:Loft;P:secret-123;;"],
	["WiFi with a quoted value", 'WIFI:T:WPA;S:"ABCD";P:secret-123;;'],
	["WiFi with a password and no security", "WIFI:S:Loft;P:secret-123;;"],
	["WiFi with an unescaped semicolon", "WIFI:T:WPA;S:Loft;P:pa;ss;;"],
	["mailto with cc", "mailto:a@example.com?cc=b@example.com"],
	["mailto with a plus in the subject", "mailto:a@example.com?subject=Tea+time"],
	["tel with an extension", "tel:+12025550142;ext=12"],
	["a URL with an upper-case scheme", "HTTPS://EXAMPLE.COM"],
	["a URL with a space", "https://example.com/a b"],
	["a host without a scheme", "example.com"],
	["a payment string above 500 characters", `SPC\n0200\n${"a".repeat(600)}`],
])("keeps %s as text", (_title, text) => {
	expect(parseScannedCode("QR", text)).toEqual({ type: "text", payload: { text } });
});

it.each([
	["EAN13", "412345678903", "UPCA"],
	["UPCA", "0412345678903", "EAN13"],
	["CODABAR", "21234000123", "CODABAR"],
	["CODE128", " 0042 ", "CODE128"],
])("keeps the %s value %j, as %s", (scannedFormat, value, format) => {
	expect(parseScannedCode(scannedFormat, value)).toEqual({
		type: "barcode",
		payload: { format, value },
	});
});

it.each([
	["EAN8", "9638507"],
	["CODE39", "gym-1"],
	["CODE128", "]C10104123456789010"],
	["QR", "a".repeat(1001)],
])("refuses %s content that a card would change: %#", (format, text) => {
	expect(parseScannedCode(format, text)).toBeNull();
});
