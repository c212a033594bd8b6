import { decodeCode } from "@/test/decodeImage";
import { createPkpass, createPkpasses, SAMPLE_PASS } from "@/test/importSamples";
import { renderSymbol } from "@/test/renderSymbol";
import { createContentSymbol, getCode } from "../../cards/content";
import { MAX_PASS_COUNT, MAX_PASS_TEXT_BYTE_COUNT } from "../limits";
import { parseImportFile } from "../parseImportFile";

const passJson = JSON.stringify(SAMPLE_PASS);

const parsePass = (overrides, files) => parseImportFile(createPkpass(overrides, files));
const createBarcode = (formatName, message = "A1", messageEncoding = "iso-8859-1") => ({
	format: `PKBarcodeFormat${formatName}`,
	message,
	messageEncoding,
});

it("reads the code, name, colour and fields of a pass", () => {
	expect(parsePass()).toMatchObject({
		source: "pass",
		cards: [
			{
				name: "Rail pass",
				payload: { format: "AZTEC", value: "RAIL-7702-0114" },
				accentColor: "#B4234A",
				details: [
					{ label: "Zones", value: "1 to 4" },
					{ label: "Seat", value: "14A" },
				],
			},
		],
		omissions: ["passImages"],
	});
});

it.each([
	["QR", "QR", 256],
	["Aztec", "AZTEC", 256],
	["PDF417", "PDF417", 256],
	["Code128", "CODE128", 40],
])("draws the exact bytes of a binary %s message", async (formatName, format, byteCount) => {
	const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index);
	const barcodes = [createBarcode(formatName, Buffer.from(bytes).toString("latin1"))];

	const { symbol } = createContentSymbol(parsePass({ barcodes }).cards[0]);

	expect(await decodeCode(renderSymbol(symbol))).toEqual({ format, bytes, isGs1: false });
});

it.each([
	[null, "é", "e9"],
	["latin1", "\x80", "80"],
	["windows-1252", "€", "80"],
	["ISO-8859-15", "€", "a4"],
	["UTF-8", "é", "c3a9"],
	["UTF-16LE", "é", "e900"],
])("encodes a message with the charset %s", (charset, message, expectedHex) => {
	const [card] = parsePass({ barcodes: [createBarcode("QR", message, charset)] }).cards;

	expect(Buffer.from(getCode(card).bytes).toString("hex")).toBe(expectedHex);
});

it.each([
	["the list before the older key", [createBarcode("PDF417")], "PDF417"],
	["the older key when there is no list", undefined, "QR"],
	["the first supported format", [createBarcode("Dots"), createBarcode("Aztec")], "AZTEC"],
])("selects %s", (_title, barcodes, format) => {
	const [card] = parsePass({ barcodes, barcode: createBarcode("QR") }).cards;

	expect(card.rawCode.format).toBe(format);
});

it.each([
	["0042 17", "0042 17"],
	["A1", undefined],
])("turns the altText %j into the printed number %j", (altText, printedNumber) => {
	const [card] = parsePass({ barcodes: [{ ...createBarcode("QR"), altText }] }).cards;

	expect(card.printedNumber).toBe(printedNumber);
});

it.each([undefined, " ", null])("takes the issuer's name when logoText is %j", (logoText) => {
	expect(parsePass({ logoText }).cards[0].name).toBe("Example Rail");
});

it.each([
	["#0a6b57", "#0A6B57"],
	["rgba(10,107,87,1)", "#0A6B57"],
	["rgb(300, 0, 0)", undefined],
	["teal", undefined],
])("reads the colour %s", (backgroundColor, accentColor) => {
	expect(parsePass({ backgroundColor }).cards[0].accentColor).toBe(accentColor);
});

it.each([
	["a trailing comma", passJson.replace(/}$/, ",}")],
	["a byte-order mark", `\uFEFF${passJson}`],
	["UTF-16", Buffer.from(`\uFEFF${passJson}`, "utf16le").swap16()],
])("reads a pass.json with %s", (_title, json) => {
	expect(parsePass({}, { "pass.json": json })).toEqual(parsePass());
});

it.each([
	[[], { reason: "noCode" }],
	[[createBarcode("QR", "")], { reason: "noCode" }],
	[[createBarcode("Dots")], { reason: "unsupportedFormat", params: { format: "Dots" } }],
	[[createBarcode("QR", "€")], { reason: "charsetMismatch", params: { charset: "iso-8859-1" } }],
	[
		[createBarcode("QR", "あ", "Shift_JIS")],
		{ reason: "unsupportedCharset", params: { charset: "Shift_JIS" } },
	],
])("rejects a pass with the barcodes %j", (barcodes, rejection) => {
	expect(parsePass({ barcodes }).rejectedRecords).toEqual([
		{ index: 0, name: "Rail pass", ...rejection },
	]);
});

it.each([
	["is cut short", passJson.slice(0, -9), "invalidJson"],
	["exceeds its limit", passJson.padEnd(MAX_PASS_TEXT_BYTE_COUNT + 1), "dataTooLarge"],
])("refuses a pass whose pass.json %s", (_title, json, failure) => {
	expect(parsePass({}, { "pass.json": json })).toEqual({ failure });
});

describe("a bundle", () => {
	it("gives its passes in order, and rejects a damaged one alone", () => {
		const damagedPass = createPkpass({}, { "pass.json": "{" });
		const passes = [createPkpass({ logoText: "Out" }), damagedPass, createPkpass()];

		expect(parseImportFile(createPkpasses(passes))).toMatchObject({
			cards: [{ name: "Out" }, { name: "Rail pass" }],
			rejectedRecords: [{ index: 1, name: null, reason: "damagedRecord" }],
		});
	});

	it("is refused with too many passes", () => {
		const passes = Array(MAX_PASS_COUNT + 1).fill(createPkpass());

		expect(parseImportFile(createPkpasses(passes))).toEqual({ failure: "tooManyPasses" });
	});
});
