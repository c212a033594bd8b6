import { z } from "zod";
import { SYMBOL_FORMATS, SYMBOL_KINDS } from "./formats";

export const symbolSchema = z.object({
	format: z.enum(SYMBOL_FORMATS),
	kind: z.enum(SYMBOL_KINDS),
	rowCount: z.int().positive(),
	columnCount: z.int().positive(),
	/** In modules. It is 0 for a linear symbol, whose one row takes the height that it is given. */
	rowHeight: z.int().nonnegative(),
	/** In modules, at the left and at the right. */
	quietZoneX: z.int().positive(),
	/** In modules, above and below. */
	quietZoneY: z.int().nonnegative(),
	/** The module matrix, in the format that `encodeRuns` documents. */
	runs: z.string(),
});
