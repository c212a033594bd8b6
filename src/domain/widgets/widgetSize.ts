import { type CodeSymbol, isBarcode } from "../symbols/symbol";
import { getMinScanWidth } from "../symbols/symbolLayout";

export const WIDGET_SIZES = ["1x1", "2x2", "3x3"] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** Typical portrait widths in dp. Launchers differ. */
const NOMINAL_WIDGET_WIDTHS: Record<WidgetSize, number> = {
	"1x1": 57,
	"2x2": 130,
	"3x3": 210,
};

/** Below this edge length, in dp, a widget shows no text. */
export const COMPACT_WIDGET_EDGE = 110;
export const WIDGET_NAME_HEIGHT = 24;

/** In dp. */
export type WidgetDimensions = { width: number; height: number };

export function getNominalDimensions(size: WidgetSize): WidgetDimensions {
	const width = NOMINAL_WIDGET_WIDTHS[size];
	return { width, height: width < COMPACT_WIDGET_EDGE ? width : width + WIDGET_NAME_HEIGHT };
}

export function isScannableAt(symbol: CodeSymbol, { width, height }: WidgetDimensions): boolean {
	return (isBarcode(symbol) ? width : Math.min(width, height)) >= getMinScanWidth(symbol);
}

/** The sizes at which a camera reads `symbol` from the home screen, smallest first. */
export function getScannableSizes(symbol: CodeSymbol): WidgetSize[] {
	return WIDGET_SIZES.filter((size) => isScannableAt(symbol, getNominalDimensions(size)));
}

export function formatWidgetSize(size: WidgetSize): string {
	return size.replace("x", "×");
}
