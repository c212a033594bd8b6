import type { Card } from "./card";
import { summarizePayload } from "./payload";

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_EQUIVALENTS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
	ς: "σ",
	"’": "'",
};

function normalizeSearchText(text: string): string {
	return text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/[\u0300-\u036F]/g, "")
		.replace(/[ßæœøłđıς’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** Cards are immutable, so an entry stays valid for as long as its card exists. */
const searchTextCache = new WeakMap<Card, string>();

function getSearchText(card: Card): string {
	const searchText =
		searchTextCache.get(card) ??
		normalizeSearchText(`${card.name} ${summarizePayload(card.type, card.payload)}`);
	searchTextCache.set(card, searchText);
	return searchText;
}

/** Returns the cards whose name or summary contains every word of `query`. */
export function searchCards(cards: Card[], query: string): Card[] {
	const words = [...new Set(normalizeSearchText(query).split(/\s+/))].filter(Boolean);
	if (words.length === 0) return cards;
	return cards.filter((card) => {
		const searchText = getSearchText(card);
		return words.every((word) => searchText.includes(word));
	});
}
