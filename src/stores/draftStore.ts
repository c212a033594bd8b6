import { createStore } from "zustand/vanilla";
import type { Card } from "@/domain/cards/cardSchema";
import { type Draft, draftSchema } from "@/domain/cards/draft";
import type { Migration } from "@/domain/migration";
import type { Persistence } from "./storage/persistence";

export type DraftState = {
	drafts: Draft[];
	/** The latest change is only in memory, until `retryWrite` or another change succeeds. */
	hasWriteFailed: boolean;
	/** Without those whose card has been saved or deleted since, which never return. */
	listCurrentDrafts(): Draft[];
	saveDraft(draft: Draft): void;
	deleteDraft(cardId: string): void;
	/** Also removes the drafts that are no longer current from storage. */
	retryWrite(): void;
};

export function createDraftStore(
	persistence: Persistence,
	findCard: (id: string) => Card | undefined,
) {
	const getUpdateTime = (cardId: string) => findCard(cardId)?.updatedAt ?? null;

	/** Format 2 records which state of its card a draft belongs to. */
	const migrateFromVersion1: Migration = (record) => ({
		...record,
		cardUpdatedAt: "cardId" in record ? getUpdateTime(String(record.cardId)) : null,
	});

	const stored = persistence.openList("drafts", {
		migrations: [migrateFromVersion1],
		parse: (record) => draftSchema.safeParse(record).data,
	});

	return createStore<DraftState>((set, get) => {
		function commitDrafts(drafts: Draft[]): void {
			set({ drafts, hasWriteFailed: stored.save(drafts) === "writeFailed" });
		}

		/** Writes nothing if storage already holds exactly `drafts`, a subset of the current ones. */
		function retainDrafts(drafts: Draft[]): void {
			if (get().hasWriteFailed || drafts.length < get().drafts.length) commitDrafts(drafts);
		}

		const listOtherDrafts = (cardId: string) =>
			get()
				.listCurrentDrafts()
				.filter((draft) => draft.cardId !== cardId);

		return {
			drafts: stored.getRecords(),
			hasWriteFailed: false,
			listCurrentDrafts: () =>
				get().drafts.filter(({ cardId, cardUpdatedAt }) => cardUpdatedAt === getUpdateTime(cardId)),
			saveDraft: (draft) => commitDrafts([...listOtherDrafts(draft.cardId), draft]),
			deleteDraft: (cardId) => retainDrafts(listOtherDrafts(cardId)),
			retryWrite: () => retainDrafts(get().listCurrentDrafts()),
		};
	});
}
