import type { WindowArea } from "@/components/ui/windowArea";
import { SIZES } from "@/theme/metrics";

// In dp at the default font scale.
const MIN_COLUMN_WIDTH = 180;
const MIN_TWO_COLUMN_WIDTH = 230;
const TILE_HEIGHT = 108;

/** The part of a tile's height that is text, and so grows with the font scale. */
const TILE_TEXT_HEIGHT = 56;

export type GridMetrics = ReturnType<typeof calculateGridMetrics>;

export function calculateGridMetrics({ width, height, fontScale }: WindowArea) {
	const gridWidth = Math.min(width, SIZES.maxGridWidth) - 2 * SIZES.screenMargin;
	const scaledWidth = gridWidth / Math.max(1, fontScale);
	const minColumnCount = scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
	const columnCount = Math.max(minColumnCount, Math.floor(scaledWidth / MIN_COLUMN_WIDTH));
	const tileHeight = Math.ceil(TILE_HEIGHT + TILE_TEXT_HEIGHT * Math.max(0, fontScale - 1));
	const rowHeight = tileHeight + SIZES.gap;
	return {
		columnCount,
		tileWidth: (gridWidth - (columnCount - 1) * SIZES.gap) / columnCount,
		tileHeight,
		rowHeight,
		margin: (width - gridWidth) / 2,
		visibleRowCount: Math.ceil((height - SIZES.header) / rowHeight),
	};
}
