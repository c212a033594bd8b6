import { decodeLatin1 } from "../bytes";
import type { CardContent } from "../cards/cardSchema";
import { getCode, getCodeKey, getContentFormat } from "../cards/content";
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

/** A UPC-A has the bars of the EAN-13 with a leading 0, and apps store such a code as either. */
function getDuplicateKey(content: CardContent): string {
	if (getContentFormat(content) !== "UPCA") return getCodeKey(content);
	const value = `0${decodeLatin1(getCode(content).bytes)}`;
	return getCodeKey({ type: "barcode", payload: { format: "EAN13", value } });
}

/** Selects the `cards` to add. It changes nothing and never runs an encoder. */
export function planImport(
	cards: ImportedCard[],
	existingCards: (CardContent & { id: string })[],
): ImportPlan {
	const existingIds = new Set(existingCards.map(({ id }) => id));
	const existingIdsByCode = new Map(existingCards.map((card) => [getDuplicateKey(card), card.id]));
	const candidateCodes = new Set<string>();
	const plan: ImportPlan = { candidates: [], existingCount: 0, repeatedCount: 0 };
	let candidatesWithoutBeforeId: ImportCandidate[] = [];

	for (const card of cards) {
		const codeKey = getDuplicateKey(card);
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
