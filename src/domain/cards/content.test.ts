import { createRandomBytes, createScannedContent, SAMPLE_CONTENTS } from "@/test/fixtures";
import { getCodeKey, getEncodedText } from "./content";

describe("getCodeKey", () => {
	it("is equal for a typed and a scanned card with the same code", () => {
		const scannedContent = createScannedContent("QR", SAMPLE_CONTENTS.url.payload.url);

		expect(getCodeKey(scannedContent)).toBe(getCodeKey(SAMPLE_CONTENTS.url));
	});

	it.each([
		["the format", ["QR", "1012"], ["AZTEC", "1012"]],
		["the GS1 flag", ["CODE128", "1012"], ["CODE128", "1012", true]],
		["the character set", ["QR", "é"], ["QR", Uint8Array.of(0xe9)]],
		[
			"UPC-A or EAN-13, whose quiet zones differ",
			["UPCA", "412345678903"],
			["EAN13", "0412345678903"],
		],
	])("depends on %s", (_title, firstCode, secondCode) => {
		expect(getCodeKey(createScannedContent(...firstCode))).not.toBe(
			getCodeKey(createScannedContent(...secondCode)),
		);
	});
});

it.each([
	["the raw code, not its description", "WIFI:S:a;T:SAE;P:b", "WIFI:S:a;T:SAE;P:b"],
	["bytes that are not UTF-8 as ISO-8859-1", Uint8Array.of(0x74, 0x68, 0xe9), "thé"],
	["the separators of postal data as text", "[)>\x1E01\x1D96\x1E\x04", "[)>\x1E01\x1D96\x1E\x04"],
	["nothing from binary content", createRandomBytes(400), null],
])("getEncodedText reads %s", (_title, data, expectedText) => {
	expect(getEncodedText(createScannedContent("QR", data))).toBe(expectedText);
});
