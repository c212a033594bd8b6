import { z } from "zod/v3";
import { integerSchema } from "../integerSchema";
import { cardInputSchema } from "./inputSchema";

export const draftSchema = z.object({
	cardId: z.string(),
	/** `updatedAt` of the card that was being edited, or null for a new card. */
	cardUpdatedAt: integerSchema.nullable(),
	/** The editor fills in what a draft of an earlier format lacks. */
	input: cardInputSchema.partial().required({ type: true }),
});

/** An editor's unsaved input, kept in case the process ends. */
export type Draft = z.infer<typeof draftSchema>;
