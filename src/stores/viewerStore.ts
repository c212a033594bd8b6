import { createStore } from "zustand/vanilla";
import { type ViewerEntry, viewerEntrySchema } from "@/domain/viewerHistory";
import type { Persistence } from "./storage/persistence";

export type ViewerState = {
	/** The most recently shown card comes first. */
	entries: ViewerEntry[];
	/** Moves the card to the front, and remembers any `choices`. */
	recordViewing(cardId: string, choices?: Omit<ViewerEntry, "cardId">): void;
	forgetCard(cardId: string): void;
};

/** Apart from the cards, so that showing one does not rewrite them all. */
export function createViewerStore(persistence: Persistence) {
	const stored = persistence.openList("viewer", {
		migrations: [],
		parse: (record) => viewerEntrySchema.safeParse(record).data,
	});

	return createStore<ViewerState>((set, get) => {
		// A full disk must not stop a code from being rotated, so a failed write is not reported.
		function commitEntries(entries: ViewerEntry[]): void {
			stored.save(entries);
			set({ entries });
		}

		const listOtherEntries = (cardId: string) =>
			get().entries.filter((entry) => entry.cardId !== cardId);

		return {
			entries: stored.getRecords(),
			recordViewing(cardId, choices) {
				const { entries } = get();
				if (entries[0]?.cardId === cardId && !choices) return;
				const entry = entries.find((other) => other.cardId === cardId);
				commitEntries([{ ...entry, ...choices, cardId }, ...listOtherEntries(cardId)]);
			},
			forgetCard: (cardId) => commitEntries(listOtherEntries(cardId)),
		};
	});
}
