import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { cardInputSchema } from "@/domain/cards/cardInput";
import type { Persistence } from "./persistence";

const draftSchema = z.object({ cardId: z.string(), input: cardInputSchema });

/** An editor's unsaved input, kept while the app is in the background in case Android ends it. */
export type Draft = z.infer<typeof draftSchema>;

export type DraftState = {
	drafts: Draft[];
	saveDraft(draft: Draft): void;
	deleteDraft(cardId: string): void;
};

export function createDraftStore(persistence: Persistence) {
	const stored = persistence.loadList("drafts", (record) => draftSchema.safeParse(record).data);

	return createStore<DraftState>((set, get) => {
		// The app is not visible when a draft is written, so a failure cannot be reported.
		function commitDrafts(drafts: Draft[]): void {
			stored.save(drafts);
			set({ drafts });
		}

		const getOtherDrafts = (cardId: string) =>
			get().drafts.filter((draft) => draft.cardId !== cardId);

		return {
			drafts: stored.initialValue,
			saveDraft: (draft) => commitDrafts([...getOtherDrafts(draft.cardId), draft]),
			deleteDraft(cardId) {
				const otherDrafts = getOtherDrafts(cardId);
				if (otherDrafts.length < get().drafts.length) commitDrafts(otherDrafts);
			},
		};
	});
}
