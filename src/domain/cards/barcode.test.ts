import { inspectPayload } from "@/test/inspectPayload";
import { formatBarcodeValue } from "./barcode";

const inspectBarcode = (format, value) => inspectPayload("barcode", { format, value });

it.each([
	["EAN13", "400638133393", "4006381333931"],
	["EAN13", "4 006381 333931", "4006381333931"],
	["EAN13", "0412345678903", "0412345678903"],
	["EAN13", "978-3-16-148410-0", "9783161484100"],
	["EAN8", "9638507", "96385074"],
	["UPCA", "41234567890", "412345678903"],
	["CODE128", "0004217", "0004217"],
	["CODE39", "*gym-4471*", "GYM-4471"],
	["ITF", "00 1234 5678", "0012345678"],
	["CODABAR", "a2 1234 000123b", "A21234000123B"],
])("encodes %s input %j as %s without a notice", (format, value, text) => {
	expect(inspectBarcode(format, value)).toMatchObject({ text, noticeCodes: [] });
});

it.each([
	["CODE128", " M 042 17 ", " M 042 17 ", "barcodeOuterSpace"],
	["CODE128", "(01)04123456789010", "(01)04123456789010", "looksLikeGs1"],
	["CODE128", "ab".repeat(12), "ab".repeat(12), "tooWideForWidget"],
	["CODE128", "ab".repeat(40), "ab".repeat(40), "tooWideForScreen"],
	["CODABAR", "21234000123", "A21234000123A", "codabarGuardsAdded"],
])("encodes %s input %j as %j with the notice %s", (format, value, text, noticeCode) => {
	expect(inspectBarcode(format, value)).toMatchObject({ text, noticeCodes: [noticeCode] });
});

it.each([
	["EAN13", "40063813339", "gtinDigitCount"],
	["EAN13", "40063813339311", "gtinDigitCount"],
	["EAN8", "9638507O", "digitsOnly"],
	["CODE128", "", "barcodeRequired"],
	["CODE128", "É1", "asciiOnly"],
	["CODE128", "a".repeat(81), "tooManyCharacters"],
	["CODE39", "A_1", "code39Characters"],
	["CODE39", "A+B", "code39ShiftPair"],
	["ITF", "12345", "itfDigitCount"],
	["CODABAR", "A12X3B", "codabarCharacters"],
	["CODABAR", "1", "codabarTooShort"],
])("rejects %s input %j with %s", (format, value, expectedCode) => {
	expect(inspectBarcode(format, value).errorCodes).toEqual([expectedCode]);
});

it.each([
	["EAN13", "4006381333932", "1"],
	["EAN8", "96385070", "4"],
	["UPCA", "412345678900", "3"],
])("names the check digit that %s input %s should have", (format, value, checkDigit) => {
	expect(inspectBarcode(format, value).errors).toEqual([
		{ field: "value", code: "checkDigit", params: { checkDigit } },
	]);
});

it("suggests UPC-A for twelve EAN-13 digits that form one", () => {
	expect(inspectBarcode("EAN13", "412345678903").notices).toEqual([
		{ field: "value", code: "looksLikeUpcA", suggestion: { format: "UPCA" } },
	]);
});

it("groups EAN-13 digits as they are printed", () => {
	expect(formatBarcodeValue({ format: "EAN13", value: "4006381333931" })).toBe("4 006381 333931");
});
