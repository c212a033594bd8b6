import { useState } from "react";
import { type CardSeed, createCardInput } from "@/domain/cards/cardInput";
import type { CardInput } from "@/domain/cards/inputSchema";
import { listPaymentMethods } from "@/domain/cards/payments/regions";
import { selectAccentColor } from "@/domain/colors";
import { useServices, useStores } from "@/stores/AppContext";

export type EditorTarget =
	/** A saved card, a draft of a new one, or both. */
	| { cardId: string; seed?: undefined; origin?: undefined }
	/** A new card. `origin` says where the values of `seed` came from, if it has any. */
	| { cardId?: undefined; seed: CardSeed; origin?: "scan" | "import" };

/** What the editor starts with. It is read once, so that the screen is stable while it closes. */
export function useEditorSession(target: EditorTarget) {
	const { system } = useServices();
	const stores = useStores();

	const [session] = useState(() => {
		const { cards, findCard } = stores.cards.getState();
		const { defaultFg, defaultBg } = stores.settings.getState().settings;
		const cardId = target.cardId ?? system.createUuid();
		const savedCard = findCard(cardId);
		const draft = stores.drafts
			.getState()
			.listCurrentDrafts()
			.find((candidate) => candidate.cardId === cardId);
		const seed: CardSeed = savedCard ?? target.seed ?? { type: draft?.input.type ?? "text" };

		const defaults = {
			fgColor: defaultFg,
			bgColor: defaultBg,
			accentColor: selectAccentColor(cards.map(({ accentColor }) => accentColor)),
		};
		const isFinal = savedCard !== undefined || "rawCode" in seed;
		const baseline = createCardInput(seed, defaults, isFinal);
		if (seed.type === "payment" && !seed.payload) {
			baseline.payload = {
				...baseline.payload,
				method: listPaymentMethods(system.getRegionCode())[0],
			};
		}
		const initialInput: CardInput = { ...baseline, ...draft?.input };
		return { cardId, savedCard, baseline, initialInput, hasDraft: draft !== undefined };
	});

	return session;
}
