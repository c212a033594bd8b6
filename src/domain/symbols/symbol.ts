import type { z } from "zod/v3";
import { FORMATS, type SymbolFormat, type SymbolKind } from "./formats";
import type { symbolSchema } from "./symbolSchema";

export type CodeSymbol = z.infer<typeof symbolSchema>;

const ROW_HEIGHTS: Record<SymbolKind, number> = { linear: 0, stacked: 3, matrix: 1 };

export const ROW_SEPARATOR = "/";
export const RUN_LENGTH_OFFSET = "0".charCodeAt(0);

/**
 * Run-length encodes rows of "0" (light) and "1" (dark). A row becomes pairs of a light and a
 * dark run length, without its final light run. Each length is one character, whose code is
 * `RUN_LENGTH_OFFSET` plus the length: ["0110", "1001"] becomes "12/0121".
 */
export function encodeRuns(rows: string[]): string {
	const encodeLength = (run: string) => String.fromCharCode(RUN_LENGTH_OFFSET + run.length);
	const encodePair = (_match: string, lightRun: string, darkRun: string) =>
		encodeLength(lightRun) + encodeLength(darkRun);
	return rows
		.map((row) => row.slice(0, row.lastIndexOf("1") + 1).replace(/(0*)(1+)/g, encodePair))
		.join(ROW_SEPARATOR);
}

/** Adds the geometry of `format` to a module matrix. */
export function addGeometry(
	format: SymbolFormat,
	{ rowCount, columnCount, runs }: Pick<CodeSymbol, "rowCount" | "columnCount" | "runs">,
): CodeSymbol {
	const { kind, quietZone } = FORMATS[format];
	return {
		format,
		kind,
		rowCount,
		columnCount,
		rowHeight: ROW_HEIGHTS[kind],
		quietZoneX: quietZone,
		quietZoneY: kind === "linear" ? 0 : quietZone,
		runs,
	};
}

/** The symbol's width in modules, quiet zones included. */
export function getModuleWidth(symbol: CodeSymbol): number {
	return symbol.columnCount + 2 * symbol.quietZoneX;
}

/** The symbol's height in modules, quiet zones included. It is 0 for a linear symbol. */
export function getModuleHeight(symbol: CodeSymbol): number {
	return symbol.rowCount * symbol.rowHeight + 2 * symbol.quietZoneY;
}
