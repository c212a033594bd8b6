import type { CardContent } from "../cards/cardSchema";
import { getCodeKey } from "../cards/content";
import type { ImportedCard } from "./importResult";

export type ImportCandidate = ImportedCard & {
	/** The id of the card on the phone that this one goes before. Without it, it goes last. */
	beforeId?: string;
};

export type ImportPlan = {
	/** The cards that are not on this phone, in the order of the file. */
	candidates: ImportCandidate[];
	/** How many cards are already on this phone, by id or by code. */
	existingCount: number;
	/** How many cards repeat the code of an earlier candidate. */
	repeatedCount: number;
};

/** Selects the `cards` to add. It changes nothing and never runs an encoder. */
export function planImport(
	cards: ImportedCard[],
	existingCards: (CardContent & { id: string })[],
): ImportPlan {
	const existingIds = new Set(existingCards.map(({ id }) => id));
	const existingIdsByCode = new Map(existingCards.map((card) => [getCodeKey(card), card.id]));
	const candidateCodes = new Set<string>();
	const plan: ImportPlan = { candidates: [], existingCount: 0, repeatedCount: 0 };
	let candidatesWithoutBeforeId: ImportCandidate[] = [];

	for (const card of cards) {
		const codeKey = getCodeKey(card);
		const existingId =
			card.id && existingIds.has(card.id) ? card.id : existingIdsByCode.get(codeKey);
		if (existingId) {
			plan.existingCount++;
			for (const candidate of candidatesWithoutBeforeId) candidate.beforeId = existingId;
			candidatesWithoutBeforeId = [];
		} else if (!card.id && candidateCodes.has(codeKey)) {
			// Only a backup's cards have ids, and its owner chose to keep two cards with one code.
			plan.repeatedCount++;
		} else {
			const candidate = { ...card };
			candidateCodes.add(codeKey);
			plan.candidates.push(candidate);
			candidatesWithoutBeforeId.push(candidate);
		}
	}
	return plan;
}
