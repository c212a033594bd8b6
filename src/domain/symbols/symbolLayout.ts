import { type CodeSymbol, getTotalColumnCount, isBarcode } from "./symbol";

/** Physical pixels. `offset` is the distance from the edge to the first column of modules. */
export type SymbolLayout = { moduleSize: number; offset: number };

const MIN_ANTI_ALIASED_MODULE_SIZE = 2;

/** The smallest module, in dp, that a phone camera reads from another phone's screen. */
const MIN_QR_MODULE_SIZE = 1.75;
export const MIN_BARCODE_MODULE_SIZE = 1.3;

/**
 * The drawing rule: fits `symbol` and its quiet zone into `width` physical pixels. Returns null
 * below 1 px per module. SymbolLayout.kt has the same rule; symbolLayout.vectors.csv tests both.
 */
export function layOutSymbol(symbol: CodeSymbol, width: number): SymbolLayout | null {
	const totalColumnCount = getTotalColumnCount(symbol);
	const moduleSize = width / totalColumnCount;
	if (moduleSize < 1) return null;
	if (moduleSize >= MIN_ANTI_ALIASED_MODULE_SIZE) {
		return { moduleSize, offset: symbol.quietZoneLeft * moduleSize };
	}
	const margin = Math.floor((width - totalColumnCount) / 2);
	return { moduleSize: 1, offset: margin + symbol.quietZoneLeft };
}

/** The margin that keeps a square clear of its container's rounded corners. */
export function getCornerInset(cornerRadius: number): number {
	return Math.ceil(cornerRadius * (1 - Math.SQRT1_2));
}

/** The narrowest width, in dp, at which a camera reads `symbol`. */
export function getMinScanWidth(symbol: CodeSymbol): number {
	const moduleSize = isBarcode(symbol) ? MIN_BARCODE_MODULE_SIZE : MIN_QR_MODULE_SIZE;
	return getTotalColumnCount(symbol) * moduleSize;
}
