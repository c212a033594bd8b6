import { useEffect, useMemo, useState } from "react";
import type { CardContent } from "@/domain/cards/cardSchema";
import { getCode } from "@/domain/cards/content";
import type { SymbolResult } from "@/domain/symbols/createSymbol";
import { FORMATS } from "@/domain/symbols/formats";
import type { SymbolCache } from "./symbolCache";

/** Without a JIT, a longer QR code takes more than about 50 ms. */
const MAX_QUICK_BYTE_COUNT = 250;

function isQuickToEncode(content: CardContent): boolean {
	const { format, bytes } = getCode(content);
	return (
		FORMATS[format].kind === "linear" || (format === "QR" && bytes.length <= MAX_QUICK_BYTE_COUNT)
	);
}

/**
 * Encodes `content`, which must keep its identity while it is unchanged. A slow code is "pending"
 * for one render first, so that the screen shows progress while the encoder holds the thread.
 */
export function usePreviewSymbol(
	content: CardContent | null,
	cache: SymbolCache,
): SymbolResult | "pending" | null {
	const [slow, setSlow] = useState<{ content: CardContent; result: SymbolResult } | null>(null);
	const quickResult = useMemo(() => {
		if (!content) return null;
		return isQuickToEncode(content) ? cache.encodeContent(content) : cache.findResult(content);
	}, [content, cache]);

	useEffect(() => {
		if (!content || quickResult) return;
		const timer = setTimeout(() => setSlow({ content, result: cache.encodeContent(content) }));
		return () => clearTimeout(timer);
	}, [content, quickResult, cache]);

	if (quickResult !== undefined) return quickResult;
	return slow?.content === content ? slow.result : "pending";
}
