import { SYMBOL_FORMATS } from "@/domain/symbols/formats";
import { convertBarcodes } from "./barcodeConversion";

const encodeLatin1 = (text) => new Uint8Array(Buffer.from(text, "latin1"));

/** The shape is that of HybridBarcode.kt in react-native-vision-camera-barcode-scanner. */
function convertContent(format, text) {
	const [code] = convertBarcodes([
		{ format, rawBytes: encodeLatin1(text).buffer, rawValue: undefined },
	]);
	return { ...code, bytes: Buffer.from(code.bytes).toString("latin1") };
}

it.each([
	["code-128", "CODE128"],
	["code-39", "CODE39"],
	["code-93", "CODE93"],
	["codabar", "CODABAR"],
	["data-matrix", "DATA_MATRIX"],
	["ean-13", "EAN13"],
	["ean-8", "EAN8"],
	["itf", "ITF"],
	["qr-code", "QR"],
	["upc-a", "UPCA"],
	["upc-e", "UPCE"],
	["pdf-417", "PDF417"],
	["aztec", "AZTEC"],
])("maps %s to %s", (scannerName, format) => {
	expect(convertContent(scannerName, "1234")).toEqual({ format, bytes: "1234", isGs1: false });
});

it("reports an unknown format as one that the app lacks", () => {
	expect(SYMBOL_FORMATS).not.toContain(convertContent("unknown", "1234").format);
});

it("keeps every byte value", () => {
	const text = String.fromCharCode(...Array(256).keys());

	expect(convertContent("aztec", text).bytes).toBe(text);
});

it("prefers the bytes to the decoded text", () => {
	const rawBytes = encodeLatin1("Müller").buffer;

	const [code] = convertBarcodes([{ format: "qr-code", rawBytes, rawValue: "Unknown encoding" }]);

	expect(code.bytes).toEqual(encodeLatin1("Müller"));
});

it("encodes the text as UTF-8 when there are no bytes", () => {
	const [code] = convertBarcodes([{ format: "qr-code", rawBytes: undefined, rawValue: "é" }]);

	expect([...code.bytes]).toEqual([0xc3, 0xa9]);
});

it("leaves out a code with no content", () => {
	expect(
		convertBarcodes([{ format: "qr-code", rawBytes: undefined, rawValue: undefined }]),
	).toEqual([]);
});

describe("GS1", () => {
	const CONTENT = "010412345678901810LOT42\x1D217";

	it.each([
		["code-128", "]C1"],
		["code-128", "\x1D"],
		["data-matrix", "\x1D"],
		["aztec", "\x1D"],
	])("is flagged in %s by the prefix %j, which is removed", (format, prefix) => {
		expect(convertContent(format, prefix + CONTENT)).toMatchObject({ bytes: CONTENT, isGs1: true });
	});

	it.each([
		["binary content that starts with 0x1D", "aztec", "\x1D12\xFF\x00"],
		["a separator before text", "data-matrix", "\x1Dticket"],
		["a QR code that starts with 0x1D", "qr-code", `\x1D${CONTENT}`],
		["a PDF417 code that starts with 0x1D", "pdf-417", `\x1D${CONTENT}`],
		["a QR code that starts with ]C1", "qr-code", `]C1${CONTENT}`],
	])("is not flagged for %s", (_, format, text) => {
		expect(convertContent(format, text)).toMatchObject({ bytes: text, isGs1: false });
	});
});

describe("Code 93", () => {
	it.each([
		["123bO456", "123_456"],
		["dAdZ", "az"],
		["aAaZ", "\x01\x1A"],
		["cAcLcZ", "!,:"],
		["bAbFbKbPbTbUbVbWbZ", "\x1B;[{\x7F\0@`\x7F"],
	])("has the shifts in %s resolved", (text, expectedText) => {
		expect(convertContent("code-93", text).bytes).toBe(expectedText);
	});

	it.each(["A$B/C+D%E", "cardA_1"])("keeps %s, which has no unresolved shift", (text) => {
		expect(convertContent("code-93", text).bytes).toBe(text);
	});
});
