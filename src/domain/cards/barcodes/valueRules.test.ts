import { inspectChoice, inspectPayload } from "@/test/inspectPayload";

const inspectBarcode = (format, value) => inspectPayload("barcode", { format, value });

it.each([
	["EAN13", "400638133393", "4006381333931"],
	["EAN13", "4 006381 333931", "4006381333931"],
	["EAN13", "0412345678903", "0412345678903"],
	["EAN13", "978-3-16\u2011148410\u20130", "9783161484100"],
	["EAN13", "\u200E4\u00A0006381\u202F333931\r\n", "4006381333931"],
	["EAN8", "9638507", "96385074"],
	["EAN8", "９６３８５０７４", "96385074"],
	["EAN8", "٩٦٣٨٥٠٧٤", "96385074"],
	["EAN8", "९६३८५०७४", "96385074"],
	["UPCA", "41234567890", "412345678903"],
	["UPCE", "0123456", "01234565"],
	["CODE128", "0004217", "0004217"],
	["CODE128", " Lib-204817\n", "Lib-204817"],
	["CODE128", "6006 4912\u00A03456\u30007890", "6006491234567890"],
	["CODE128", "6006-4912", "6006-4912"],
	["CODE128", "ＬＩＢ－２０", "LIB-20"],
	["CODE93", "Pool_93", "Pool_93"],
	["CODE39", "*gym-4471*", "GYM-4471"],
	["CODE39", "* 1234 5678 *", "12345678"],
	["CODE39", "AB/1", "AB/1"],
	["ITF", "00 1234-5678", "0012345678"],
	["ITF", "15400141288763", "15400141288763"],
	["CODABAR", "a2 1234 000123b", "A21234000123B"],
	["QR", "6340 0402 4012", "634004024012"],
	["AZTEC", " Seat 4 Ｂ\n", "Seat 4 Ｂ"],
	["DATA_MATRIX", "(020) Café", "(020) Café"],
	["PDF417", "line 1\nline 2", "line 1\nline 2"],
])("encodes %s input %j as %j without a notice", (format, value, text) => {
	expect(inspectBarcode(format, value)).toMatchObject({ text, noticeCodes: [] });
});

it.each([
	["EAN13", "40063813339", "gtinDigitCount"],
	["EAN13", "40063813339311", "gtinDigitCount"],
	["EAN8", "9638507O", "digitsOnly"],
	["UPCE", "2123456", "upcENumberSystem"],
	["CODE128", " \u200B", "barcodeRequired"],
	["CODE128", "É1", "asciiOnly"],
	["CODE128", "A\tB", "asciiOnly"],
	["CODE93", "É1", "asciiOnly"],
	["CODE39", "A_1", "code39Characters"],
	["CODE39", "straße", "code39Characters"],
	["CODE39", "A+B", "code39ShiftPair"],
	["ITF", "12345", "itfDigitCount"],
	["ITF", "12", "itfDigitCount"],
	["ITF", "12A4", "digitsOnly"],
	["CODABAR", "A12X3B", "codabarCharacters"],
	["CODABAR", "A123", "codabarCharacters"],
	["CODABAR", "1", "codabarTooShort"],
	["AZTEC", "", "barcodeRequired"],
	["AZTEC", "a\u0000", "controlCharacter"],
])("refuses %s input %j with %s", (format, value, expectedCode) => {
	expect(inspectBarcode(format, value).errorCodes).toEqual([expectedCode]);
});

it.each([
	["CODE128", 80],
	["CODE39", 80],
	["CODE93", 80],
	["ITF", 80],
	["CODABAR", 78],
	["QR", 1000],
])("limits %s to %i typed digits", (format, maxLength) => {
	expect(inspectBarcode(format, "1".repeat(maxLength + 1)).errors).toEqual([
		{ field: "value", code: "tooManyCharacters", params: { maxLength } },
	]);
});

it("applies the capacity of the chosen format", () => {
	expect(inspectBarcode("PDF417", "é".repeat(600)).errorCodes).toEqual(["tooLongToEncode"]);
});

it.each([
	["EAN13", "4006381333932", "1"],
	["EAN8", "96385070", "4"],
	["UPCA", "412345678900", "3"],
	["UPCE", "01234560", "5"],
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

describe.each([
	["CODE128", " M 042 17 ", "innerSpaces", "M04217", "M 042 17"],
	["CODE93", "M\u00A0042", "innerSpaces", "M042", "M 042"],
	["CODE39", "gym 44", "innerSpaces", "GYM44", "GYM 44"],
	["ITF", "15400141288764", "itfCheckDigit", "15400141288763", "15400141288764"],
])("%s input %j", (format, value, questionCode, correctedText, keptText) => {
	it(`raises the question ${questionCode}`, () => {
		expect(inspectBarcode(format, value).errorCodes).toEqual([questionCode]);
	});

	it(`can be corrected to ${correctedText}`, () => {
		expect(inspectChoice("barcode", { format, value }, "correct").text).toBe(correctedText);
	});

	it("can be kept", () => {
		expect(inspectChoice("barcode", { format, value }, "keep").text).toBe(keptText);
	});
});

it("applies an answer to the value as it is after further typing", () => {
	const [answer] = inspectBarcode("CODE128", "M 04").errors[0].choices;

	expect(inspectPayload("barcode", { value: "M 042 17" }, [answer]).text).toBe("M04217");
});

it("refuses a Code 39 shift pair that removing the spaces creates", () => {
	const { errorCodes } = inspectChoice("barcode", { format: "CODE39", value: "A+ B" }, "correct");

	expect(errorCodes).toEqual(["code39ShiftPair"]);
});

describe("a Codabar without start and stop letters", () => {
	const input = { format: "CODABAR", value: "2123 4000" };

	it("offers A and A first", () => {
		expect(inspectPayload("barcode", input).errors[0].choices[0].value).toBe("A21234000A");
	});

	it("takes the chosen pair", () => {
		expect(inspectChoice("barcode", input, "DB").text).toBe("D21234000B");
	});
});
