import { useEffect, useEffectEvent } from "react";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import type { CardInput } from "@/domain/cards/cardInput";
import { useStores } from "@/stores/AppContext";

/** Stores `unsavedInput` for as long as the editor is out of sight, when Android may end the process. */
export function useDraftPersistence(cardId: string, unsavedInput: CardInput | null): void {
	const { drafts } = useStores();
	const isVisible = useIsScreenVisible();
	const saveDraft = useEffectEvent(() => {
		if (unsavedInput) drafts.getState().saveDraft({ cardId, input: unsavedInput });
	});

	useEffect(() => {
		if (isVisible) drafts.getState().deleteDraft(cardId);
		else saveDraft();
	}, [isVisible, drafts, cardId]);
}
