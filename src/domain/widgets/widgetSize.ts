import { FORMATS } from "../symbols/formats";
import type { CodeSymbol } from "../symbols/symbol";
import { layOutCode, type ScreenMetrics, type WidgetDimensions } from "./widgetLayout";

export type { ScreenMetrics, WidgetDimensions };

/** Smallest first. */
export const WIDGET_SIZES = ["1x1", "2x2", "4x1", "3x3"] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** The portrait cells of the example grid in Android's widget guide. Launchers differ. */
const NOMINAL_DIMENSIONS: Record<WidgetSize, WidgetDimensions> = {
	"1x1": { width: 57, height: 102 },
	"2x2": { width: 130, height: 220 },
	"4x1": { width: 276, height: 102 },
	"3x3": { width: 203, height: 337 },
};

export function getNominalDimensions(size: WidgetSize): WidgetDimensions {
	return NOMINAL_DIMENSIONS[size];
}

/** The sizes to offer for `symbol`, smallest first. A matrix code gains nothing from a wide one. */
export function listWidgetSizes(symbol: CodeSymbol): WidgetSize[] {
	return WIDGET_SIZES.filter((size) => size !== "4x1" || symbol.kind !== "matrix");
}

/** In pixels, for an opaque or a transparent widget, whichever draws it smaller. 0 if not drawn. */
function getModuleSize(symbol: CodeSymbol, dimensions: WidgetDimensions, screen: ScreenMetrics) {
	// A caption takes a second line only where it fits, so the empty one costs the most height.
	const caption = symbol.kind === "matrix" ? null : "";
	const moduleSizes = [false, true].map(
		(isTransparent) =>
			layOutCode({ symbol, caption, isTransparent }, dimensions, screen)?.grid.moduleSize ?? 0,
	);
	return Math.min(...moduleSizes);
}

/** Whether a camera reads `symbol` from a widget of `dimensions`, opaque or transparent. */
export function isScannableAt(
	symbol: CodeSymbol,
	dimensions: WidgetDimensions,
	screen: ScreenMetrics,
): boolean {
	const moduleSize = getModuleSize(symbol, dimensions, screen) / screen.density;
	return moduleSize >= FORMATS[symbol.format].minModuleSize;
}

/** The offered sizes at which a camera reads `symbol` from the home screen, smallest first. */
export function getScannableSizes(symbol: CodeSymbol, screen: ScreenMetrics): WidgetSize[] {
	return listWidgetSizes(symbol).filter((size) =>
		isScannableAt(symbol, getNominalDimensions(size), screen),
	);
}

export function formatWidgetSize(size: WidgetSize): string {
	return size.replace("x", "×");
}
