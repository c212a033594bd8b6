import type { z } from "zod";
import type { ValidationReport } from "./validation";

/** The rules of one card type. */
export type CardTypeDefinition<Payload> = {
	/** The payload's shape, without its rules. */
	schema: z.ZodType<Payload>;
	/** The editor's initial values. */
	emptyInput: Payload;
	/** Adds errors and notices to `report`. The result is meaningful only when it adds no error. */
	normalize(input: Payload, report: ValidationReport): Payload;
	/** Returns the text that a scanner reads. */
	encode(payload: Payload): string;
	/** Returns the text that best identifies the content. */
	summarize(payload: Payload): string;
};
