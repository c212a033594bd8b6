import { useMemo, useState } from "react";
import type { DrawableCard } from "@/components/cards/CodeTile";
import type { Card, EncodedCard } from "@/domain/cards/card";
import { type CardInput, validateCard } from "@/domain/cards/cardInput";
import { type CardType, createTooLongError, getEmptyInput } from "@/domain/cards/payload";
import { type CardColors, parseHexColor } from "@/domain/colors";
import { useSettledPreview } from "./useSettledPreview";

type CardFormOptions = {
	type: CardType;
	savedCard: Card | undefined;
	defaultColors: CardColors;
	/** Unsaved values to start with, from a scan or a draft. */
	initialInput: Partial<CardInput> | undefined;
};

export type CardForm = ReturnType<typeof useCardForm>;

function createBaseline({ type, savedCard, defaultColors }: CardFormOptions): CardInput {
	const { fgColor, bgColor } = savedCard ?? defaultColors;
	const payload = { ...getEmptyInput(type), ...savedCard?.payload };
	return { type, name: savedCard?.name ?? "", payload, fgColor, bgColor };
}

export function useCardForm(options: CardFormOptions) {
	const [baseline] = useState(() => createBaseline(options));
	const [input, setInput] = useState<CardInput>({ ...baseline, ...options.initialInput });
	const [blurredFields, setBlurredFields] = useState<string[]>([]);
	const validation = useMemo(() => validateCard(input), [input]);
	const { settledInput, content, notices, result, getSymbol } = useSettledPreview(
		input,
		options.savedCard,
	);

	const isTooLong = result?.isTooLong && settledInput.payload === input.payload;
	const errors = isTooLong
		? [createTooLongError(input.payload), ...validation.errors]
		: validation.errors;

	const fgColor = parseHexColor(settledInput.fgColor) ?? baseline.fgColor;
	const bgColor = parseHexColor(settledInput.bgColor) ?? baseline.bgColor;
	const preview: DrawableCard | null =
		content && result && !result.isTooLong
			? { ...content, fgColor, bgColor, symbol: result.symbol }
			: null;

	return {
		input,
		errors,
		preview,
		previewColors: { fgColor, bgColor },
		isDirty: JSON.stringify(input) !== JSON.stringify(baseline),
		updateInput: (changes: Partial<CardInput>) =>
			setInput((current) => ({ ...current, ...changes })),
		updatePayload: (changes: CardInput["payload"]) =>
			setInput((current) => ({ ...current, payload: { ...current.payload, ...changes } })),
		markBlurred: (field: string) => setBlurredFields((fields) => [...fields, field]),
		getVisibleError: (field: string) =>
			errors.find(
				(error) => error.field === field && (!error.isIncomplete || blurredFields.includes(field)),
			),
		getNotices: (field: string) =>
			validation.content ? notices.filter((notice) => notice.field === field) : [],
		/** Encodes the latest input, even within the debounce interval. Null if it is invalid. */
		encodeInput(): EncodedCard | null {
			const { card } = validation;
			const latestResult = card && getSymbol(card);
			return card && latestResult && !latestResult.isTooLong
				? { ...card, symbol: latestResult.symbol }
				: null;
		},
	};
}
