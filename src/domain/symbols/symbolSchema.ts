import { z } from "zod/v3";
import { integerSchema } from "../integerSchema";
import { SYMBOL_FORMATS, SYMBOL_KINDS } from "./formats";

export const symbolSchema = z.object({
	format: z.enum(SYMBOL_FORMATS),
	kind: z.enum(SYMBOL_KINDS),
	rowCount: integerSchema.positive(),
	columnCount: integerSchema.positive(),
	/** In modules. It is 0 for a linear symbol, whose one row takes the height that it is given. */
	rowHeight: integerSchema.nonnegative(),
	/** In modules, at the left and at the right. */
	quietZoneX: integerSchema.positive(),
	/** In modules, above and below. */
	quietZoneY: integerSchema.nonnegative(),
	/** The module matrix, in the format that `encodeRuns` documents. */
	runs: z.string(),
});
