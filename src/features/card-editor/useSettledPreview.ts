import { useEffect, useMemo, useState } from "react";
import { type Card, createContentSymbol, getSymbolKey } from "@/domain/cards/card";
import { type CardInput, validateCard } from "@/domain/cards/cardInput";
import type { CardContent } from "@/domain/cards/payload";
import type { SymbolResult } from "@/domain/symbols/createSymbol";

const PREVIEW_DEBOUNCE_MS = 150;

/** Encodes each distinct content once. Content equal to `savedCard`'s keeps its stored pattern. */
function createSymbolCache(savedCard: Card | undefined): (content: CardContent) => SymbolResult {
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

/** The code for `input` as it was when typing last stopped, so that no keystroke runs the encoder. */
export function useSettledPreview(input: CardInput, savedCard: Card | undefined) {
	const [getSymbol] = useState(() => createSymbolCache(savedCard));
	const [settledInput, setSettledInput] = useState(input);

	useEffect(() => {
		const timer = setTimeout(() => setSettledInput(input), PREVIEW_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [input]);

	return useMemo(() => {
		const { content, notices } = validateCard(settledInput);
		return { settledInput, content, notices, result: content && getSymbol(content), getSymbol };
	}, [settledInput, getSymbol]);
}
