import { convertDigitsToAscii, removeDiacritics, removeInvisibleMarks } from "../text";
import type { Card, CardType, Payload } from "./cardSchema";
import { DEFINITIONS } from "./cardTypes";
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

/** A digit and what separates it from the next one, as in "6340 0103" and "(202) 555-0142". */
const DIGIT_GROUPING = /(\d)[ ()-]{1,2}(?=\d)/g;

const GROUPED_DIGITS = /^[\d()-]+$/;

function normalizeSearchText(text: string): string {
	return removeDiacritics(removeInvisibleMarks(convertDigitsToAscii(text)))
		.toLowerCase()
		.replace(/[ßæœøłđıς’]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

function listSearchTerms<Type extends CardType>(type: Type, payload: Payload<Type>): string[] {
	return DEFINITIONS[type].listSearchTerms?.(payload).flatMap((term) => term ?? []) ?? [];
}

/** Each value as it is stored, and without the grouping that a typed number may lack. */
function listSearchableValues(card: Card): string[] {
	const values = listCardValues(card).flatMap(({ value, isSecret }) => (isSecret ? [] : [value]));
	return [...values, ...listSearchTerms(card.type, card.payload)]
		.map((value) => normalizeSearchText(removePasswords(value)))
		.flatMap((value) => [value, value.replace(DIGIT_GROUPING, "$1")]);
}

/** `word`, and its digits alone if it is part of a grouped number. */
function listSpellings(word: string): string[] {
	return GROUPED_DIGITS.test(word) ? [word, word.replace(/\D/g, "") || word] : [word];
}

type SearchEntry = { name: string; text: string };

/** Cards are immutable, so an entry stays valid for as long as its card exists. */
const searchEntryCache = new WeakMap<Card, SearchEntry>();

function getSearchEntry(card: Card): SearchEntry {
	const entry = searchEntryCache.get(card) ?? {
		name: normalizeSearchText(card.name),
		text: [normalizeSearchText(card.name), ...new Set(listSearchableValues(card))].join(" "),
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
	const wordSpellings = words.map(listSpellings);
	const containsQuery = (text: string) =>
		wordSpellings.every((spellings) => spellings.some((spelling) => text.includes(spelling)));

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
