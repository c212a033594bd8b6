import { type CodeSymbol, isBarcode } from "@/domain/symbols/symbol";
import { getMinScanWidth } from "@/domain/symbols/symbolLayout";
import { SIZES } from "@/theme/metrics";

// In dp.
const FOOTER_HEIGHT = 80;
const MIN_DETAILS_HEIGHT = 124;
const MIN_SIDE_PANEL_WIDTH = 280;
const ROTATED_CAPTION_HEIGHT = 80;
const MIN_BAR_HEIGHT = 64;
const MAX_BAR_HEIGHT = 260;

/** The window without its insets. */
export type ViewerArea = { width: number; height: number; fontScale: number };

export type ViewerLayout = {
	/** "stacked" has the details under the code, and "split" has them beside it. */
	arrangement: "stacked" | "split" | "rotated";
	codeWidth: number;
	barHeight: number;
};

/** True for a barcode that is too dense for the width, when the height offers more. */
export function shouldStartRotated(symbol: CodeSymbol, { width, height }: ViewerArea): boolean {
	return isBarcode(symbol) && height > width && getMinScanWidth(symbol) > width;
}

function limitBarHeight(availableHeight: number): number {
	return Math.floor(Math.max(MIN_BAR_HEIGHT, Math.min(availableHeight, MAX_BAR_HEIGHT)));
}

/** Gives the code all the space that the controls and the first lines of text leave. */
export function layOutViewer(
	symbol: CodeSymbol,
	area: ViewerArea,
	isRotated: boolean,
): ViewerLayout {
	const { width, height, fontScale } = area;
	if (isRotated) {
		const barHeight = limitBarHeight(width - SIZES.header - ROTATED_CAPTION_HEIGHT * fontScale);
		return { arrangement: "rotated", codeWidth: height, barHeight };
	}
	const stackedHeight = height - SIZES.header - FOOTER_HEIGHT - MIN_DETAILS_HEIGHT * fontScale;
	if (isBarcode(symbol)) {
		const barHeight = limitBarHeight(Math.min(width / 2, stackedHeight));
		return { arrangement: "stacked", codeWidth: width, barHeight };
	}
	const stackedSize = Math.min(width, stackedHeight);
	const splitSize = Math.min(height, width - MIN_SIDE_PANEL_WIDTH);
	const codeWidth = Math.max(stackedSize, splitSize);
	return {
		arrangement: splitSize > stackedSize ? "split" : "stacked",
		codeWidth,
		barHeight: codeWidth,
	};
}
