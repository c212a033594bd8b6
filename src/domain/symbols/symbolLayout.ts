import { FORMATS, type SymbolKind } from "./formats";
import { type CodeSymbol, getModuleHeight, getModuleWidth } from "./symbol";

/** Physical pixels. `offset` is the distance from the edge to the first column of modules. */
export type SymbolLayout = { moduleSize: number; offset: number };

/** In physical pixels. Between 2 and 2.5, up to 5% of anti-aliased barcodes fail to decode. */
const MIN_FRACTIONAL_MODULE_SIZES: Record<SymbolKind, number> = {
	matrix: 2,
	linear: 2.5,
	stacked: 2.5,
};

/** zxing-wasm misses the start pattern of one Code 93 in three between 2.5 and 2.56. */
const MIN_FRACTIONAL_CODE_93_SIZE = 2.6;

/** Centres `symbol` in `width` physical pixels, with every module edge on a pixel edge. */
export function layOutWholePixels(symbol: CodeSymbol, width: number): SymbolLayout | null {
	const moduleSize = Math.floor(width / getModuleWidth(symbol));
	if (moduleSize < 1) return null;
	return { moduleSize, offset: Math.floor((width - symbol.columnCount * moduleSize) / 2) };
}

/**
 * The drawing rule: fits `symbol` and its quiet zone into `width` physical pixels. Returns null
 * below 1 px per module. SymbolLayout.kt has the same rule.
 */
export function layOutSymbol(symbol: CodeSymbol, width: number): SymbolLayout | null {
	const moduleSize = width / getModuleWidth(symbol);
	const minFractionalSize =
		symbol.format === "CODE93"
			? MIN_FRACTIONAL_CODE_93_SIZE
			: MIN_FRACTIONAL_MODULE_SIZES[symbol.kind];
	return moduleSize >= minFractionalSize
		? { moduleSize, offset: symbol.quietZoneX * moduleSize }
		: layOutWholePixels(symbol, width);
}

/** The greatest width at which `symbol` fits in a box. A linear symbol takes any height. */
export function fitSymbolWidth(symbol: CodeSymbol, maxWidth: number, maxHeight: number): number {
	if (symbol.kind === "linear") return maxWidth;
	return Math.min(maxWidth, (maxHeight * getModuleWidth(symbol)) / getModuleHeight(symbol));
}

/** The margin that keeps a square clear of its container's rounded corners. */
export function getCornerInset(cornerRadius: number): number {
	return Math.ceil(cornerRadius * (1 - Math.SQRT1_2));
}

/** The narrowest width, in dp, at which a camera reads `symbol`. */
export function getMinScanWidth(symbol: CodeSymbol): number {
	return getModuleWidth(symbol) * FORMATS[symbol.format].minModuleSize;
}
