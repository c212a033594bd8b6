import { createStore } from "zustand/vanilla";
import {
	type Card,
	type CardMetadata,
	compareSortOrder,
	createCard,
	type EncodedCard,
	parseStoredCard,
} from "@/domain/cards/card";
import { getRemainingCardCount } from "@/domain/entitlement/limits";
import type { Persistence, StoredValue } from "./persistence";

export type SaveResult = "saved" | "limitReached" | "writeFailed";

/** An imported card brings its own timestamps. */
type NewCard = EncodedCard & Pick<CardMetadata, "id"> & Partial<CardMetadata>;

export type CardState = {
	/** Ordered by `sortOrder`. An unchanged card keeps its object identity. */
	cards: Card[];
	/** Appends all of the cards whose id is new, or none of them. Every card is created here. */
	addCards(newCards: NewCard[]): SaveResult;
	/** Replaces the card with `id`, or adds it if there is none. */
	saveCard(id: string, encodedCard: EncodedCard): SaveResult;
	deleteCard(id: string): boolean;
	moveCard(fromIndex: number, toIndex: number): boolean;
};

type CardStoreOptions = {
	persistence: Persistence;
	isPro(): boolean;
	onCardDeleted(id: string): void;
};

function loadCards(persistence: Persistence): StoredValue<Card[]> {
	const loadedIds = new Set<string>();
	let hasRepairedCard = false;
	const stored = persistence.loadList("cards", (record) => {
		const result = parseStoredCard(record);
		if (!result || loadedIds.has(result.card.id)) return undefined;
		loadedIds.add(result.card.id);
		hasRepairedCard ||= result.isRepaired;
		return result.card;
	});
	stored.initialValue.sort(compareSortOrder);
	// If this write fails, the symbols are recomputed at the next start.
	if (hasRepairedCard) stored.save(stored.initialValue);
	return stored;
}

export function createCardStore({ persistence, isPro, onCardDeleted }: CardStoreOptions) {
	const stored = loadCards(persistence);

	return createStore<CardState>((set, get) => {
		function commitCards(cards: Card[]): boolean {
			const isSaved = stored.save(cards);
			if (isSaved) set({ cards });
			return isSaved;
		}

		return {
			cards: stored.initialValue,
			addCards(newCards) {
				const { cards } = get();
				const existingIds = new Set(cards.map(({ id }) => id));
				const additions = newCards.filter(({ id }) => !existingIds.has(id));
				if (additions.length > getRemainingCardCount(isPro(), cards.length)) return "limitReached";
				const now = Date.now();
				const firstSortOrder = (cards.at(-1)?.sortOrder ?? -1) + 1;
				const addedCards = additions.map((card, index) => {
					const { id, createdAt = now, updatedAt = now } = card;
					return createCard(card, { id, createdAt, updatedAt, sortOrder: firstSortOrder + index });
				});
				return commitCards([...cards, ...addedCards]) ? "saved" : "writeFailed";
			},
			saveCard(id, encodedCard) {
				const { cards, addCards } = get();
				const existingCard = cards.find((card) => card.id === id);
				if (!existingCard) return addCards([{ ...encodedCard, id }]);
				const updatedCard = createCard(encodedCard, { ...existingCard, updatedAt: Date.now() });
				const updatedCards = cards.map((card) => (card === existingCard ? updatedCard : card));
				return commitCards(updatedCards) ? "saved" : "writeFailed";
			},
			deleteCard(id) {
				const isSaved = commitCards(get().cards.filter((card) => card.id !== id));
				if (isSaved) onCardDeleted(id);
				return isSaved;
			},
			moveCard(fromIndex, toIndex) {
				const cards = [...get().cards];
				cards.splice(toIndex, 0, ...cards.splice(fromIndex, 1));
				return commitCards(
					cards.map((card, sortOrder) =>
						card.sortOrder === sortOrder ? card : { ...card, sortOrder },
					),
				);
			},
		};
	});
}
