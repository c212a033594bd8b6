/** In dp. */
export const SIZES = {
	screenMargin: 16,
	gap: 12,
	button: 56,
	input: 52,
	touchTarget: 48,
	header: 72,
	maxContentWidth: 600,
	maxGridWidth: 1100,
};

export const CORNER_RADIUS = { iconBox: 12, control: 16, panel: 20, tile: 22, sheet: 28 };

export const BOX_SHADOWS = {
	/** Keeps the edge of a user's colour visible where it matches the screen's. */
	edge: "inset 0 0 0 1px rgba(128, 128, 128, 0.18)",
	raised: "0 1px 3px rgba(18, 19, 20, 0.14)",
	card: "0 4px 14px rgba(18, 19, 20, 0.07)",
	floating: "0 8px 20px rgba(18, 19, 20, 0.22)",
};
