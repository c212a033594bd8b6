import { removeDiacritics } from "../text";
import type { Card } from "./cardSchema";
import { listCardValues } from "./description";
import { removePasswords } from "./secrets";

/** Fewer cards fit on a screen, where they are found faster by eye. */
export const MIN_SEARCH_CARD_COUNT = 7;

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

/** A digit and the space or dash that separates it from the next one. */
const DIGIT_GROUPING = /(\d)[ -](?=\d)/g;

function normalizeSearchText(text: string): string {
	return removeDiacritics(text)
		.toLowerCase()
		.replace(/[ßæœøłđıς’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** Each value as it is stored, and without the grouping that a typed number may lack. */
function listSearchableValues(card: Card): string[] {
	const values = listCardValues(card).flatMap(({ value, isSecret }) => (isSecret ? [] : [value]));
	if (card.type === "barcode") values.push(card.payload.value);
	if (card.type === "payment" && values.length === 0) values.push(card.payload.content);
	return values
		.map(removePasswords)
		.flatMap((value) => [value, value.replace(DIGIT_GROUPING, "$1")]);
}

type SearchEntry = { name: string; text: string };

/** Cards are immutable, so an entry stays valid for as long as its card exists. */
const searchEntryCache = new WeakMap<Card, SearchEntry>();

function getSearchEntry(card: Card): SearchEntry {
	const entry = searchEntryCache.get(card) ?? {
		name: normalizeSearchText(card.name),
		text: normalizeSearchText([card.name, ...new Set(listSearchableValues(card))].join(" ")),
	};
	searchEntryCache.set(card, entry);
	return entry;
}

/**
 * Returns the cards that contain every word of `query` outside their passwords and PINs. Those
 * whose name starts with it come first, then those whose name contains it.
 */
export function searchCards(cards: Card[], query: string): Card[] {
	const words = [...new Set(normalizeSearchText(query).split(/\s+/))].filter(Boolean);
	const [firstWord] = words;
	if (firstWord === undefined) return cards;
	const containsQuery = (text: string) =>
		words.every((word) => text.includes(word) || text.includes(word.replace(DIGIT_GROUPING, "$1")));

	const prefixMatches: Card[] = [];
	const nameMatches: Card[] = [];
	const otherMatches: Card[] = [];
	for (const card of cards) {
		const { name, text } = getSearchEntry(card);
		if (containsQuery(name)) (name.startsWith(firstWord) ? prefixMatches : nameMatches).push(card);
		else if (containsQuery(text)) otherMatches.push(card);
	}
	return [...prefixMatches, ...nameMatches, ...otherMatches];
}
