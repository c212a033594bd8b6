import type { Card, CardContent } from "@/domain/cards/cardSchema";
import { createContentSymbol, getCodeKey } from "@/domain/cards/content";
import type { SymbolResult } from "@/domain/symbols/createSymbol";

export type SymbolCache = ReturnType<typeof createSymbolCache>;

/** Remembers the latest result. Content equal to `savedCard`'s keeps its stored pattern. */
export function createSymbolCache(savedCard: Card | undefined) {
	const savedKey = savedCard && getCodeKey(savedCard);
	let latest: { key: string; result: SymbolResult } | undefined;

	function findResult(content: CardContent): SymbolResult | undefined {
		const key = getCodeKey(content);
		if (savedCard && key === savedKey) return { isTooLong: false, symbol: savedCard.symbol };
		return latest?.key === key ? latest.result : undefined;
	}

	function encodeContent(content: CardContent): SymbolResult {
		const result = findResult(content) ?? createContentSymbol(content);
		latest = { key: getCodeKey(content), result };
		return result;
	}

	return { findResult, encodeContent };
}
