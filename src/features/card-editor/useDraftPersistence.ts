import { useEffect } from "react";
import { useStore } from "zustand";
import type { CardInput } from "@/domain/cards/inputSchema";
import { useStores } from "@/stores/AppContext";

const RETRY_INTERVAL_MS = 2000;

/** Stores `unsavedInput` whenever it changes, and removes the draft while it is null. */
export function useDraftPersistence(
	cardId: string,
	cardUpdatedAt: number | null,
	unsavedInput: CardInput | null,
): void {
	const { drafts } = useStores();
	const hasWriteFailed = useStore(drafts, (state) => state.hasWriteFailed);

	useEffect(() => {
		const { saveDraft, deleteDraft } = drafts.getState();
		if (unsavedInput) saveDraft({ cardId, cardUpdatedAt, input: unsavedInput });
		else deleteDraft(cardId);
	}, [drafts, cardId, cardUpdatedAt, unsavedInput]);

	useEffect(() => {
		if (!hasWriteFailed) return;
		const timer = setInterval(drafts.getState().retryWrite, RETRY_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [drafts, hasWriteFailed]);
}
