import { z } from "zod";

/** In the order that the editor lists them. */
export const BARCODE_FORMATS = [
	"CODE128",
	"EAN13",
	"EAN8",
	"UPCA",
	"CODE39",
	"ITF",
	"CODABAR",
] as const;

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];
export type SymbolFormat = "QR" | BarcodeFormat;

export const symbolSchema = z.object({
	/** 1 for a barcode; equal to `columnCount` for a QR code. */
	rowCount: z.int().positive(),
	columnCount: z.int().positive(),
	/** In modules. A QR code has the same quiet zone above and below. */
	quietZoneLeft: z.int().positive(),
	quietZoneRight: z.int().positive(),
	/** The module matrix, in the format that `encodeRuns` documents. */
	runs: z.string(),
});

export type CodeSymbol = z.infer<typeof symbolSchema>;

export const ROW_SEPARATOR = "/";
export const RUN_LENGTH_OFFSET = "0".charCodeAt(0);

/**
 * Run-length encodes rows of "0" (light) and "1" (dark). A row becomes pairs of a light and a
 * dark run length, without its final light run. Each length is one character, whose code is
 * `RUN_LENGTH_OFFSET` plus the length: ["0110", "1001"] becomes "12/0121".
 */
export function encodeRuns(rows: string[]): string {
	const encodeLength = (run: string) => String.fromCharCode(RUN_LENGTH_OFFSET + run.length);
	const encodePair = (_match: string, lightRun: string, darkRun: string) =>
		encodeLength(lightRun) + encodeLength(darkRun);
	return rows
		.map((row) => row.slice(0, row.lastIndexOf("1") + 1).replace(/(0*)(1+)/g, encodePair))
		.join(ROW_SEPARATOR);
}

export function isBarcode(symbol: CodeSymbol): boolean {
	return symbol.rowCount === 1;
}

/** The symbol's width in modules, quiet zone included. */
export function getTotalColumnCount(symbol: CodeSymbol): number {
	return symbol.quietZoneLeft + symbol.columnCount + symbol.quietZoneRight;
}
