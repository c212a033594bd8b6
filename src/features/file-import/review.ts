import type { Card } from "@/domain/cards/cardSchema";
import { getAccentColorAt } from "@/domain/colors";
import { type ImportCandidate, type ImportPlan, planImport } from "@/domain/importing/importPlan";
import type { FileContents } from "./readImport";

/** A candidate with everything that a card needs, except its symbol. */
export type CompleteCandidate = ImportCandidate &
	Pick<Card, "id" | "fgColor" | "bgColor" | "accentColor">;

export type Review = Omit<FileContents, "cards"> &
	Omit<ImportPlan, "candidates"> & { candidates: CompleteCandidate[] };

export type CardDefaults = {
	fgColor: string;
	bgColor: string;
	createId(): string;
	/** For a code whose content has no safe name. */
	createName(index: number): string;
};

export function createReview(
	{ cards, ...contents }: FileContents,
	existingCards: Card[],
	defaults: CardDefaults,
): Review {
	const plan = planImport(cards, existingCards);
	const candidates = plan.candidates.map((card, index) => ({
		...card,
		id: card.id ?? defaults.createId(),
		name: card.name || defaults.createName(index),
		fgColor: card.fgColor ?? defaults.fgColor,
		bgColor: card.bgColor ?? defaults.bgColor,
		accentColor: card.accentColor ?? getAccentColorAt(existingCards.length + index),
	}));
	return { ...contents, ...plan, candidates };
}

/** One new code, with nothing to explain, needs no review. A backup keeps its ids, so it has one. */
export function isSingleCard({
	source,
	candidates,
	rejectedRecords,
	existingCount,
	omissions,
}: Review): boolean {
	const hasRemark =
		rejectedRecords.length > 0 ||
		existingCount > 0 ||
		candidates.some(({ hasNoBarcode }) => hasNoBarcode) ||
		// Every pass has images, and no user expects them on a card.
		omissions.some((omission) => omission !== "passImages");
	return source !== "backup" && candidates.length === 1 && !hasRemark;
}
