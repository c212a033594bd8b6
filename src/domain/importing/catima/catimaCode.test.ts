import { decodeCode } from "@/test/decodeImage";
import { createCatimaCsv } from "@/test/importSamples";
import { renderSymbol } from "@/test/renderSymbol";
import { createContentSymbol } from "../../cards/content";
import { parseImportFile } from "../parseImportFile";

const parseRow = (row) => parseImportFile(createCatimaCsv([row]));

/** Draws the card of `row`, and returns what a scanner reads, with the bytes as ISO-8859-1. */
async function scanRow(row) {
	const { symbol } = createContentSymbol(parseRow(row).cards[0]);
	const { format, bytes, isGs1 } = await decodeCode(renderSymbol(symbol));
	return { format, text: Buffer.from(bytes).toString("latin1"), isGs1 };
}

it.each([
	["AZTEC", "634004024012345678", "AZTEC", "634004024012345678"],
	["CODABAR", "21234000123", "CODABAR", "A21234000123A"],
	["CODABAR", "b21234d", "CODABAR", "B21234D"],
	["CODABAR", "T21234*", "CODABAR", "A21234C"],
	["CODE_39", "GYM/4471", "CODE39", "GYM/4471"],
	["CODE_39", "Gym/4471", "CODE39", "G+Y+M/O4471"],
	["CODE_93", "Pool-93", "CODE93", "Pool-93"],
	["CODE_128", " 0012 34 ", "CODE128", " 0012 34 "],
	["DATA_MATRIX", "LOCKER-7702", "DATA_MATRIX", "LOCKER-7702"],
	["EAN_8", "9638507", "EAN8", "96385074"],
	["EAN_13", "400638133393", "EAN13", "4006381333931"],
	["EAN_13", "4006381333931", "EAN13", "4006381333931"],
	["ITF", "0012345678", "ITF", "0012345678"],
	["PDF_417", "6061000000000000", "PDF417", "6061000000000000"],
	["QR_CODE", 'a,"b"\r\n\r\nc\nd', "QR", 'a,"b"\r\n\r\nc\nd'],
	["UPC_A", "41234567890", "UPCA", "412345678903"],
	["UPC_E", "0123456", "UPCE", "01234565"],
])("draws %s %j as Catima does", async (barcodetype, cardid, format, text) => {
	expect(await scanRow({ barcodetype, cardid })).toEqual({ format, text, isGs1: false });
});

it.each([
	["QR_CODE", "", "Käse"],
	["AZTEC", "ISO-8859-1", "Käse"],
	["AZTEC", "UTF-8", "K\xC3\xA4se"],
	["DATA_MATRIX", "UTF-8", "Käse"],
])("gives %s with the charset %j Catima's bytes", async (barcodetype, barcodeencoding, text) => {
	expect(await scanRow({ barcodetype, barcodeencoding, cardid: "Käse" })).toMatchObject({ text });
});

it("draws the FNC1 escapes of a Code 128 as GS1 data", async () => {
	expect(await scanRow({ cardid: "ñ10A1ñ21B2" })).toEqual({
		format: "CODE128",
		text: "10A1\x1D21B2",
		isGs1: true,
	});
});

it("draws barcodeid in preference to cardid", async () => {
	expect(await scanRow({ cardid: "1234", barcodeid: "5678" })).toMatchObject({ text: "5678" });
});

it.each([
	[{ barcodetype: "MAXICODE" }, "unsupportedFormat", { format: "MaxiCode" }],
	[{ barcodetype: "RSS_14" }, "unsupportedFormat", { format: "GS1 DataBar" }],
	[{ barcodetype: "EAN_13", cardid: "4006381333932" }, "invalidContent", { format: "EAN-13" }],
	[{ barcodetype: "CODABAR", cardid: "A123" }, "invalidContent", { format: "Codabar" }],
	[{ barcodetype: "CODE_128", cardid: "é1" }, "invalidContent", { format: "Code 128" }],
	[{ barcodetype: "QR_CODE", cardid: "5 €" }, "charsetMismatch", { charset: "ISO-8859-1" }],
	[{ barcodetype: "QR_CODE", barcodeencoding: "GBK" }, "unsupportedCharset", { charset: "GBK" }],
	[{ cardid: "" }, "noCode", undefined],
])("rejects %j", (row, reason, params) => {
	expect(parseRow(row).rejectedRecords).toEqual([{ index: 0, name: "Store 1", reason, params }]);
});

it.each(["QR_CODE", ""])("rejects a value above capacity for the type %j", (barcodetype) => {
	const { rejectedRecords } = parseRow({ barcodetype, cardid: "a".repeat(2400) });

	expect(rejectedRecords).toMatchObject([{ reason: "tooLong" }]);
});
