import { exceedsCapacity } from "./capacity";
import type { Code } from "./code";
import { FORMATS } from "./formats";
import { addGeometry, type CodeSymbol, encodeRuns } from "./symbol";

export type SymbolResult = { isTooLong: false; symbol: CodeSymbol } | { isTooLong: true };

/** Throws for a `code` that `findCodeProblem` reports as empty or invalid. */
export function createSymbol(code: Code): SymbolResult {
	const rows = exceedsCapacity(code) ? null : FORMATS[code.format].encode(code);
	if (!rows) return { isTooLong: true };
	// Some linear encoders end with an inter-character gap, which belongs to the quiet zone.
	const columnCount = Math.max(...rows.map((row) => row.lastIndexOf("1") + 1));
	const matrix = { rowCount: rows.length, columnCount, runs: encodeRuns(rows) };
	return { isTooLong: false, symbol: addGeometry(code.format, matrix) };
}
