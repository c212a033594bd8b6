import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui/Toast";
import { encodeCandidates } from "@/domain/importing/encodeCandidates";
import { useHaptics, useStores } from "@/stores/AppContext";
import type { CompleteCandidate } from "./review";

type AdditionOptions = { onImported(): void; onUpgrade(): void };

/** Encodes the chosen cards, with progress, and then stores all of them or none. */
export function useCardAddition({ onImported, onUpgrade }: AdditionOptions) {
	const { t } = useTranslation();
	const { cards } = useStores();
	const playHaptic = useHaptics();
	const showToast = useToast();
	const abortControllerRef = useRef<AbortController>(null);
	/** Null unless cards are being added. */
	const [encodedCount, setEncodedCount] = useState<number | null>(null);
	/** What only the encoder could refuse. The review lists them, and the user confirms again. */
	const [tooLongCards, setTooLongCards] = useState<CompleteCandidate[]>([]);

	useEffect(() => () => abortControllerRef.current?.abort(), []);

	function cancelAddition() {
		abortControllerRef.current?.abort();
		setEncodedCount(null);
	}

	async function addCards(candidates: CompleteCandidate[]) {
		cancelAddition();
		abortControllerRef.current = new AbortController();
		const { signal } = abortControllerRef.current;
		setEncodedCount(0);
		const onProgress = (count: number) => signal.aborted || setEncodedCount(count);
		const encoding = await encodeCandidates(candidates, { signal, onProgress });
		if (!encoding || signal.aborted) return;
		setEncodedCount(null);
		if (encoding.tooLongCards.length > 0) {
			setTooLongCards([...tooLongCards, ...encoding.tooLongCards]);
			return showToast(t("import.someTooLong"));
		}
		const result = cards.getState().addCards(encoding.encodedCards);
		if (result === "limitReached") return onUpgrade();
		if (result !== "saved")
			return showToast(`${t(`failures.${result}`)} ${t("import.nothingAdded")}`);
		playHaptic("confirm");
		showToast(t("import.imported", { count: candidates.length }));
		onImported();
	}

	return { encodedCount, tooLongCards, addCards, cancelAddition };
}
