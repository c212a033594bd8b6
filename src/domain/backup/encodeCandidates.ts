import { type CardMetadata, createContentSymbol, type EncodedCard } from "../cards/card";
import type { ImportCandidate } from "./importPlan";

/** Long enough to amortise a timer, and short enough that the screen stays responsive. */
const TIME_SLICE_MS = 80;

type EncodeOptions = { signal: AbortSignal; onProgress(encodedCount: number): void };

/**
 * Computes each candidate's symbol, yielding between time slices. Resolves to null if aborted.
 * A backup holds no symbols, because one could show content other than its card's.
 */
export async function encodeCandidates(
	candidates: ImportCandidate[],
	{ signal, onProgress }: EncodeOptions,
): Promise<(EncodedCard & CardMetadata)[] | null> {
	const encodedCards: (EncodedCard & CardMetadata)[] = [];
	let sliceStartTime = Date.now();
	for (const candidate of candidates) {
		if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
			onProgress(encodedCards.length);
			await new Promise((resolve) => setTimeout(resolve));
			sliceStartTime = Date.now();
		}
		if (signal.aborted) return null;
		const result = createContentSymbol(candidate);
		if (result.isTooLong) throw new Error(`candidate ${encodedCards.length} exceeds QR capacity`);
		encodedCards.push({ ...candidate, symbol: result.symbol });
	}
	return encodedCards;
}
