import { type Card, createContentSymbol, getSymbolKey } from "@/domain/cards/card";
import type { CardContent } from "@/domain/cards/payload";
import type { SymbolResult } from "@/domain/symbols/createSymbol";

export type SymbolCache = (content: CardContent) => SymbolResult;

/** Remembers the latest result. Content equal to `savedCard`'s keeps its stored pattern. */
export function createSymbolCache(savedCard: Card | undefined): SymbolCache {
	let latest: { key: string; result: SymbolResult } | undefined;
	return (content) => {
		const key = getSymbolKey(content);
		if (savedCard && key === getSymbolKey(savedCard)) {
			return { isTooLong: false, symbol: savedCard.symbol };
		}
		if (latest?.key !== key) latest = { key, result: createContentSymbol(content) };
		return latest.result;
	};
}
