import { z } from "zod/v3";

/** How the user last showed a card. Each choice is absent until it has been made. */
export const viewerEntrySchema = z.object({
	cardId: z.string(),
	isAlongLongEdge: z.boolean().optional(),
	isReduced: z.boolean().optional(),
});

export type ViewerEntry = z.infer<typeof viewerEntrySchema>;
