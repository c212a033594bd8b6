import type { CodeSymbol } from "../symbols/symbol";
import { getMinScanWidth } from "../symbols/symbolLayout";

export const WIDGET_SIZES = ["1x1", "2x2", "3x3"] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** Typical portrait widths in dp. Launchers differ. */
export const NOMINAL_WIDGET_WIDTHS: Record<WidgetSize, number> = {
	"1x1": 57,
	"2x2": 130,
	"3x3": 210,
};

/** The sizes at which a camera reads `symbol` from the home screen, smallest first. */
export function getScannableSizes(symbol: CodeSymbol): WidgetSize[] {
	return WIDGET_SIZES.filter((size) => NOMINAL_WIDGET_WIDTHS[size] >= getMinScanWidth(symbol));
}

export function formatWidgetSize(size: WidgetSize): string {
	return size.replace("x", "×");
}
