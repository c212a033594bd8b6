import type { WindowArea } from "@/components/ui/windowArea";
import { type CodeSymbol, getModuleHeight, getModuleWidth } from "@/domain/symbols/symbol";
import { fitSymbolWidth, getMinScanWidth } from "@/domain/symbols/symbolLayout";
import { SIZES } from "@/theme/metrics";

// In dp. The heights of text are at the default font scale.
const FOOTER_HEIGHT = 80;
const NAME_HEIGHT = 44;
const NUMBER_HEIGHT = 50;
const VALUE_HEIGHT = 64;
const MIN_SIDE_PANEL_WIDTH = 280;
const MIN_HEIGHT_WITH_FOOTER = 480;
const MIN_CODE_HEIGHT = 64;
const MAX_BAR_HEIGHT = 260;

/** Text never leaves a matrix code less than this share of the width. */
const MIN_MATRIX_SHARE = 0.7;

/** A network and its password. Further values scroll. */
const RESERVED_VALUE_COUNT = 2;

export type ViewerContent = { symbol: CodeSymbol; hasNumber: boolean; valueCount: number };

export type ViewerLayout = {
	/** "stacked" has the text under the code, and "split" has it beside the code. */
	arrangement: "stacked" | "split" | "rotated";
	/** Otherwise the footer's actions are in the toolbar and its menu. */
	hasFooter: boolean;
	codeWidth: number;
	codeHeight: number;
};

/** In landscape a barcode already lies along the long edge. */
export function canRotate(symbol: CodeSymbol, { width, height }: WindowArea): boolean {
	return symbol.kind !== "matrix" && height > width;
}

/** Until the user chooses, a barcode lies along the long edge only if the short one is too short. */
export function needsLongEdge(symbol: CodeSymbol, { width, height }: WindowArea): boolean {
	return getMinScanWidth(symbol) > Math.min(width, height);
}

function fitCode(symbol: CodeSymbol, maxWidth: number, availableHeight: number) {
	const maxHeight = Math.max(MIN_CODE_HEIGHT, availableHeight);
	const codeWidth = fitSymbolWidth(symbol, maxWidth, maxHeight);
	const codeHeight =
		symbol.kind === "linear"
			? Math.floor(Math.min(maxHeight, maxWidth / 2, MAX_BAR_HEIGHT))
			: (codeWidth * getModuleHeight(symbol)) / getModuleWidth(symbol);
	return { codeWidth, codeHeight };
}

/** Gives the code all the space that the controls, the number and the first values leave. */
export function layOutViewer(
	{ symbol, hasNumber, valueCount }: ViewerContent,
	area: WindowArea,
	isAlongLongEdge: boolean,
): ViewerLayout {
	const { width, height, fontScale } = area;
	const captionHeight = (NAME_HEIGHT + (hasNumber ? NUMBER_HEIGHT : 0)) * fontScale;
	if (isAlongLongEdge && canRotate(symbol, area)) {
		const code = fitCode(symbol, height, width - SIZES.header - captionHeight);
		return { arrangement: "rotated", hasFooter: false, ...code };
	}

	const hasFooter = height / fontScale >= MIN_HEIGHT_WITH_FOOTER;
	const freeHeight = height - SIZES.header - (hasFooter ? FOOTER_HEIGHT : 0) - captionHeight;
	if (symbol.kind !== "matrix") {
		return { arrangement: "stacked", hasFooter, ...fitCode(symbol, width, freeHeight) };
	}

	const valuesHeight = Math.min(valueCount, RESERVED_VALUE_COUNT) * VALUE_HEIGHT * fontScale;
	const minHeight = Math.min(width, height / 2) * MIN_MATRIX_SHARE;
	const stacked = fitCode(symbol, width, Math.max(minHeight, freeHeight - valuesHeight));
	const split = fitCode(symbol, width - MIN_SIDE_PANEL_WIDTH, height);
	return split.codeWidth > stacked.codeWidth
		? { arrangement: "split", hasFooter, ...split }
		: { arrangement: "stacked", hasFooter, ...stacked };
}
