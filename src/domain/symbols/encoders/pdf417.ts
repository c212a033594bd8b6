import type { Code } from "../code";
import { encodeWithBwip } from "./bwip";

/** The most that the format allows. bwip-js can pick a larger grid, which nothing decodes. */
const MAX_CODEWORD_COUNT = 928;

/** It divides `MAX_CODEWORD_COUNT` evenly. */
const LARGE_COLUMN_COUNT = 16;

// In modules. The frame is the start and stop patterns and the two row indicators.
const CODEWORD_WIDTH = 17;
const FRAME_WIDTH = 69;

function countCodewords(rows: string[]): number {
	return (rows.length * ((rows[0]?.length ?? 0) - FRAME_WIDTH)) / CODEWORD_WIDTH;
}

function encodeLargeSymbol(code: Code): string[] | null {
	const options = { columns: LARGE_COLUMN_COUNT };
	// To fit one more codeword, bwip-js would go below error-correction level 0.
	const fitsAtLevel0 = encodeWithBwip("pdf417", code, {
		...options,
		eclevel: 0,
		fixedeclevel: true,
	});
	return fitsAtLevel0 && encodeWithBwip("pdf417", code, options);
}

export function encodePdf417(code: Code): string[] | null {
	const rows = encodeWithBwip("pdf417", code);
	return rows && countCodewords(rows) <= MAX_CODEWORD_COUNT ? rows : encodeLargeSymbol(code);
}
