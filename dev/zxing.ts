import { type ReadResult, readBarcodes } from "zxing-wasm/reader";
import type { ScannedCode } from "../src/domain/scanning/scannedCode";
import type { SymbolFormat } from "../src/domain/symbols/formats";

const FORMATS_BY_ZXING_NAME: Record<string, SymbolFormat> = {
	QRCode: "QR",
	Aztec: "AZTEC",
	DataMatrix: "DATA_MATRIX",
	PDF417: "PDF417",
	Code128: "CODE128",
	Code39: "CODE39",
	Code93: "CODE93",
	Codabar: "CODABAR",
	ITF: "ITF",
	EAN13: "EAN13",
	EAN8: "EAN8",
	UPCA: "UPCA",
	UPCE: "UPCE",
};

function convertResult({ format, bytes, contentType, extra }: ReadResult): ScannedCode {
	const code = {
		format: FORMATS_BY_ZXING_NAME[format] ?? format,
		bytes: new Uint8Array(bytes),
		isGs1: contentType === "GS1",
	};
	// zxing-wasm expands a UPC-E and a UPC-A to the 13 digits of an EAN-13.
	if (format === "UPCE")
		return { ...code, bytes: new TextEncoder().encode(JSON.parse(extra).UPCE) };
	const isUpcA = (format === "EAN13" || format === "UPCA") && bytes[0] === "0".charCodeAt(0);
	return isUpcA ? { ...code, format: "UPCA", bytes: code.bytes.slice(1) } : code;
}

/**
 * Reads the codes in an image file as the phone's scanner reports them. The caller has given
 * zxing-wasm its binary. Code 39 is read without Full ASCII.
 */
export async function readCodes(image: Uint8Array, maxCodeCount = 255): Promise<ScannedCode[]> {
	const results = await readBarcodes(new Uint8Array(image), {
		formats: [
			"QRCode",
			"Aztec",
			"DataMatrix",
			"PDF417",
			"MaxiCode",
			"DataBar",
			"Code128",
			"Code39Std",
			"Code93",
			"Codabar",
			"ITF",
			"EANUPC",
		],
		maxNumberOfSymbols: maxCodeCount,
	});
	return results.filter(({ isValid }) => isValid).map(convertResult);
}
