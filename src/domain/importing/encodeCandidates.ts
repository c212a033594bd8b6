import type { CardContent } from "../cards/cardSchema";
import { createContentSymbol } from "../cards/content";
import type { CodeSymbol } from "../symbols/symbol";

/** Long enough to amortise a timer, and short enough that the screen stays responsive. */
const TIME_SLICE_MS = 80;

type EncodeResult<Candidate> = {
	encodedCards: (Candidate & { symbol: CodeSymbol })[];
	/** Content just above its format's capacity, which only the encoder can tell. */
	tooLongCards: Candidate[];
};

type EncodeOptions = { signal: AbortSignal; onProgress(processedCount: number): void };

/**
 * Computes each candidate's symbol, yielding between time slices. Resolves to null if aborted.
 * No file supplies a symbol, because one could show content other than its card's.
 */
export async function encodeCandidates<Candidate extends CardContent>(
	candidates: Candidate[],
	{ signal, onProgress }: EncodeOptions,
): Promise<EncodeResult<Candidate> | null> {
	const result: EncodeResult<Candidate> = { encodedCards: [], tooLongCards: [] };
	let sliceStartTime = Date.now();
	for (const [index, candidate] of candidates.entries()) {
		if (signal.aborted) break;
		const encoding = createContentSymbol(candidate);
		if (encoding.isTooLong) result.tooLongCards.push(candidate);
		else result.encodedCards.push({ ...candidate, symbol: encoding.symbol });

		// Yielding after the last card too lets a Cancel that was tapped during it take effect.
		if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
			onProgress(index + 1);
			await new Promise((resolve) => setTimeout(resolve));
			sliceStartTime = Date.now();
		}
	}
	return signal.aborted ? null : result;
}
