import { createStore } from "zustand/vanilla";
import { CARD_MIGRATIONS } from "@/domain/cards/cardMigrations";
import {
	type Card,
	type CardMetadata,
	cardRecordSchema,
	cardSchema,
	type EncodedCard,
} from "@/domain/cards/cardSchema";
import { createContentSymbol, getCode } from "@/domain/cards/content";
import { getRemainingCardCount } from "@/domain/entitlement/limits";
import { findCodeProblem } from "@/domain/symbols/capacity";
import type { Persistence, WriteResult } from "./storage/persistence";

export type SaveResult = WriteResult | "limitReached";

/** An imported card brings its own timestamps, and goes before the card with `beforeId` if it has one. */
export type NewCard = EncodedCard &
	Pick<CardMetadata, "id"> &
	Partial<CardMetadata> & { beforeId?: string };

export type CardState = {
	/** Ordered by `sortOrder`. An unchanged card keeps its object identity. */
	cards: Card[];
	/** The first card of the latest addition, for the list to scroll to. */
	lastAddition: { cardId: string } | null;
	/** Unlike reading `cards`, this does not load the whole collection. */
	findCard(id: string): Card | undefined;
	/** Adds all of the cards whose id is new, or none of them. Every card is created here. */
	addCards(newCards: NewCard[]): SaveResult;
	/** Replaces the card with `id`, or adds it if there is none. */
	saveCard(id: string, encodedCard: EncodedCard): SaveResult;
	deleteCard(id: string): WriteResult;
	moveCard(fromIndex: number, toIndex: number): WriteResult;
};

type CardStoreOptions = {
	persistence: Persistence;
	isPro(): boolean;
	onCardDeleted(id: string): void;
};

/**
 * A migration can have a card encoded again by leaving its symbol out. An invalid symbol is never
 * replaced, because a newer release's card may draw what its payload does not say.
 */
function parseCard(json: object): Card | undefined {
	if ("symbol" in json) return cardSchema.safeParse(json).data;
	const record = cardRecordSchema.safeParse(json).data;
	try {
		const result = record && !findCodeProblem(getCode(record)) && createContentSymbol(record);
		return result && !result.isTooLong ? { ...record, symbol: result.symbol } : undefined;
	} catch {
		// The payload holds a lone surrogate.
		return undefined;
	}
}

/** Keeps only the schema's fields, because a stored card is trusted without being parsed. */
function createCard(card: EncodedCard, metadata: CardMetadata): Card {
	const { id, sortOrder, createdAt, updatedAt } = metadata;
	return cardSchema.parse({ ...card, id, sortOrder, createdAt, updatedAt });
}

/** Drafts detect a change by this time, so it differs even if the clock does not. */
function getNextUpdateTime({ updatedAt }: Card): number {
	// A backup can hold the largest time that the schema accepts.
	return Math.max(Date.now(), Number.isSafeInteger(updatedAt + 1) ? updatedAt + 1 : 0);
}

function renumberCards(cards: Card[]): Card[] {
	return cards.map((card, sortOrder) =>
		card.sortOrder === sortOrder ? card : { ...card, sortOrder },
	);
}

function insertCards(cards: Card[], newCards: NewCard[]): Card[] {
	const now = Date.now();
	const existingIds = new Set(cards.map(({ id }) => id));
	const additionsByNextId = new Map<string | undefined, Card[]>();
	for (const newCard of newCards) {
		const { id, beforeId, createdAt = now, updatedAt = now } = newCard;
		const nextId = beforeId !== undefined && existingIds.has(beforeId) ? beforeId : undefined;
		const additions = additionsByNextId.get(nextId) ?? [];
		additions.push(createCard(newCard, { id, createdAt, updatedAt, sortOrder: 0 }));
		additionsByNextId.set(nextId, additions);
	}
	return renumberCards([
		...cards.flatMap((card) => [...(additionsByNextId.get(card.id) ?? []), card]),
		...(additionsByNextId.get(undefined) ?? []),
	]);
}

export function createCardStore({ persistence, isPro, onCardDeleted }: CardStoreOptions) {
	const stored = persistence.openList("cards", {
		migrations: CARD_MIGRATIONS,
		parse: parseCard,
		compare: (first, second) => first.sortOrder - second.sortOrder,
	});

	return createStore<CardState>((set, get) => {
		function commitCards(cards: Card[], resolvedIds?: string[]): WriteResult {
			const result = stored.save(cards, resolvedIds);
			if (result === "saved") set({ cards });
			return result;
		}

		return {
			// A getter, so that a widget tap, which needs one card, does not load them all.
			get cards() {
				return stored.getRecords();
			},
			lastAddition: null,
			findCard: stored.findRecord,
			addCards(newCards) {
				const { cards } = get();
				const usedIds = new Set(cards.map(({ id }) => id));
				const additions = newCards.filter(({ id }) => !usedIds.has(id) && usedIds.add(id));
				if (additions.length > getRemainingCardCount(isPro(), cards.length)) return "limitReached";
				// A card from a backup replaces what was left of it after damage.
				const addedIds = additions.map(({ id }) => id);
				const result = commitCards(insertCards(cards, additions), addedIds);
				if (result === "saved" && addedIds[0]) set({ lastAddition: { cardId: addedIds[0] } });
				return result;
			},
			saveCard(id, encodedCard) {
				const { cards, addCards } = get();
				const existingCard = cards.find((card) => card.id === id);
				if (!existingCard) return addCards([{ ...encodedCard, id }]);
				const updatedAt = getNextUpdateTime(existingCard);
				const updatedCard = createCard(encodedCard, { ...existingCard, updatedAt });
				return commitCards(cards.map((card) => (card === existingCard ? updatedCard : card)));
			},
			deleteCard(id) {
				const otherCards = get().cards.filter((card) => card.id !== id);
				const result = commitCards(otherCards, [id]);
				if (result === "saved") onCardDeleted(id);
				return result;
			},
			moveCard(fromIndex, toIndex) {
				const cards = [...get().cards];
				cards.splice(toIndex, 0, ...cards.splice(fromIndex, 1));
				return commitCards(renumberCards(cards));
			},
		};
	});
}
