import { decodeCode } from "@/test/decodeImage";
import { createRandomBytes, createScannedCode, createTestCard } from "@/test/fixtures";
import { inspectPayload } from "@/test/inspectPayload";
import { renderSymbol } from "@/test/renderSymbol";
import { interpretScannedCode } from "./scannedCode";

const interpretData = (...code) => interpretScannedCode(createScannedCode(...code));

const createVcard = (...lines) =>
	["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].join("\r\n");

const LATIN_1_EPC = Buffer.from(
	"BCD\n002\n2\nSCT\n\nCafé Example\nDE89370400440532013000",
	"latin1",
);

describe.each([
	["WiFi with T:WPA2", ["QR", "WIFI:S:Harbour;T:WPA2;P:kettle9041;;"], "wifi", "Harbour"],
	["WiFi with T:SAE", ["QR", "WIFI:S:Harbour;T:SAE;P:kettle9041;;"], "wifi", "Harbour"],
	[
		"WiFi with extra fields",
		["QR", "WIFI:S:Harbour;R:1;T:WPA;P:kettle9041;K:abc;;"],
		"wifi",
		"Harbour",
	],
	["WiFi without a terminator", ["QR", "WIFI:S:Harbour;T:WPA;P:kettle9041"], "wifi", "Harbour"],
	[
		"WiFi with a final 0x01",
		["QR", "WIFI:T:WPA;S:Harbour;P:kettle9041;H:false;\x01"],
		"wifi",
		"Harbour",
	],
	[
		"a vCard with TEL;TYPE=CELL and ADR",
		[
			"QR",
			createVcard(
				"FN:Sam Example",
				"TEL;TYPE=CELL:+12025550142",
				"ADR:;;1 Example Street;London;;;",
			),
		],
		"contact",
		"Sam Example",
	],
	["a vCard with only N", ["QR", createVcard("N:Example;Ada")], "contact", "Ada Example"],
	["a phone number with (0)", ["QR", "tel:+39(0)612345678"], "phone", "+39(0)612345678"],
	["an EPC code in ISO-8859-1", ["QR", LATIN_1_EPC], "payment", "Café Example"],
	["a URL", ["QR", "HTTPS://www.example.com/tea menu\n"], "url", "example.com"],
	["a URL in a Data Matrix", ["DATA_MATRIX", "https://example.com"], "url", "example.com"],
	["a URL in a Code 128", ["CODE128", "https://example.com"], "barcode", ""],
	["1,200 characters of text", ["QR", "Tea and toast. ".repeat(80)], "text", ""],
	["a router's sticker", ["QR", "SSID:MyRouter Password:topsecret99"], "text", ""],
	["a door code", ["QR", "door code 4711"], "text", ""],
	["a Code 39 with a shift pair", ["CODE39", "AB/C123"], "barcode", ""],
	["a Code 128 with a tab", ["CODE128", "AB\t123"], "barcode", ""],
	["a GS1-128", ["CODE128", "010412345678901010AB\x1D217", true], "barcode", ""],
	["a number in an Aztec code", ["AZTEC", "634004024012345678"], "barcode", ""],
	["a number in a PDF417", ["PDF417", "6061000000000000"], "barcode", ""],
	["400 random bytes in an Aztec code", ["AZTEC", createRandomBytes(400)], "barcode", ""],
	["400 random bytes in a QR code", ["QR", createRandomBytes(400)], "barcode", ""],
])("%s", (_title, code, type, name) => {
	it(`becomes a ${type} card named "${name}"`, () => {
		expect(interpretData(...code)).toMatchObject({ content: { type }, name });
	});

	it("is drawn with the same format, bytes and GS1 flag", async () => {
		const { symbol } = createTestCard(interpretData(...code).content);

		expect(await decodeCode(renderSymbol(symbol))).toEqual(createScannedCode(...code));
	});
});

it.each([
	["random bytes", createRandomBytes(400)],
	["bytes that start like a URL", "https://a\x00\x01\x02b"],
])("keeps %s out of the payload", (_title, data) => {
	expect(interpretData("AZTEC", data).content.payload).toEqual({ format: "AZTEC", value: "" });
});

it.each([
	["an unknown format", ["MaxiCode", "a"], "unsupportedFormat"],
	["empty content", ["QR", ""], "empty"],
	["content above the capacity", ["QR", createRandomBytes(2332)], "tooLong"],
	["content that only the encoder finds too long", ["QR", "a1".repeat(1200)], "tooLong"],
	["an EAN-13 with a wrong check digit", ["EAN13", "4006381333932"], "invalid"],
	["an ITF of odd length", ["ITF", "12345"], "invalid"],
])("refuses %s", (_title, code, reason) => {
	expect(interpretData(...code)).toEqual({ isAccepted: false, reason });
});

it.each([
	["EAN13", "412345678903", "UPCA"],
	["UPCA", "0412345678903", "EAN13"],
])("takes %s data %s for %s, by its length", (format, data, expectedFormat) => {
	expect(interpretData(format, data).content.rawCode.format).toBe(expectedFormat);
});

it("drops a GS1 flag that the format cannot carry", () => {
	expect(interpretData("ITF", "15400141288763", true).content.rawCode.isGs1).toBe(false);
});

describe("a Codabar without start and stop letters", () => {
	const { content } = interpretData("CODABAR", "21234000123");

	it("has no raw code", () => {
		expect(content.rawCode).toBeUndefined();
	});

	it("makes the editor ask for them", () => {
		expect(inspectPayload("barcode", content.payload).errorCodes).toEqual(["codabarGuards"]);
	});
});
