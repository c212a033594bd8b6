import JsBarcode from "jsbarcode";
import { create as createQrCode, type QRCode } from "qrcode";
import { encodeUtf8 } from "../text";
import { exceedsQrCapacity, fitsQrByteMode } from "./qrCapacity";
import { type BarcodeFormat, type CodeSymbol, encodeRuns, type SymbolFormat } from "./symbol";

export type SymbolResult = { isTooLong: false; symbol: CodeSymbol } | { isTooLong: true };

const QR_QUIET_ZONE = 4;
const QR_OPTIONS = { errorCorrectionLevel: "M" } as const;

const BARCODE_ENCODERS: Record<BarcodeFormat, { name: string; quietZone: [number, number] }> = {
	CODE128: { name: "CODE128", quietZone: [10, 10] },
	EAN13: { name: "EAN13", quietZone: [11, 7] },
	EAN8: { name: "EAN8", quietZone: [7, 7] },
	UPCA: { name: "UPC", quietZone: [9, 9] },
	CODE39: { name: "CODE39", quietZone: [10, 10] },
	ITF: { name: "ITF", quietZone: [10, 10] },
	CODABAR: { name: "codabar", quietZone: [10, 10] },
};

/** Encodes `text`, which must be the encoded text of a payload that `validatePayload` accepts. */
export function createSymbol(format: SymbolFormat, text: string): SymbolResult {
	const symbol = format === "QR" ? createQrSymbol(text) : createBarcodeSymbol(format, text);
	return symbol ? { isTooLong: false, symbol } : { isTooLong: true };
}

function createQrSymbol(text: string): CodeSymbol | null {
	const modules = encodeQrCode(text)?.modules;
	if (!modules) return null;
	const { size, data } = modules;
	const rows = Array.from({ length: size }, (_, rowIndex) =>
		data.subarray(rowIndex * size, (rowIndex + 1) * size).join(""),
	);
	return {
		rowCount: size,
		columnCount: size,
		quietZoneLeft: QR_QUIET_ZONE,
		quietZoneRight: QR_QUIET_ZONE,
		runs: encodeRuns(rows),
	};
}

function encodeQrCode(text: string): QRCode | null {
	if (exceedsQrCapacity(text)) return null;
	try {
		return createQrCode(text, QR_OPTIONS);
	} catch (error) {
		// qrcode has no error types; its other errors mean invalid input, not excess length.
		if (!(error instanceof Error && error.message.includes("too big"))) throw error;
		// Its segmentation is a heuristic, which can exceed capacity where plain bytes fit.
		if (!fitsQrByteMode(text)) return null;
		return createQrCode([{ mode: "byte", data: encodeUtf8(text) }], QR_OPTIONS);
	}
}

function createBarcodeSymbol(format: BarcodeFormat, text: string): CodeSymbol {
	const { name, quietZone } = BARCODE_ENCODERS[format];
	const target: { encodings: { data: string }[] } = { encodings: [] };
	try {
		JsBarcode(target, text, { format: name, flat: true });
	} catch {
		// jsbarcode's own message quotes the card content.
		throw new Error(`text is not valid for format ${format}`);
	}
	// Code 39 ends with an inter-character gap, which belongs to the quiet zone.
	const bars = target.encodings
		.map(({ data }) => data)
		.join("")
		.replace(/0+$/, "");
	// jsbarcode's 2:1 Codabar fails to decode at many fractional module sizes; 3:1 does not.
	const row = format === "CODABAR" ? bars.replace(/(.)\1/g, "$1$1$1") : bars;
	return {
		rowCount: 1,
		columnCount: row.length,
		quietZoneLeft: quietZone[0],
		quietZoneRight: quietZone[1],
		runs: encodeRuns([row]),
	};
}
