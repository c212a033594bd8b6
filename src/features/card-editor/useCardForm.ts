import { useMemo, useState } from "react";
import type { DrawableCard } from "@/components/cards/CodeTile";
import type { Card, EncodedCard } from "@/domain/cards/card";
import { type CardInput, validateCard } from "@/domain/cards/cardInput";
import { type CardType, createTooLongError, getEmptyInput } from "@/domain/cards/payload";
import { type CardColors, parseHexColor } from "@/domain/colors";
import { createSymbolCache, type SymbolCache } from "./symbolCache";
import { useDebouncedState } from "./useDebouncedState";

const PREVIEW_DEBOUNCE_MS = 150;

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

/** The only step that runs the encoder while the user types. An invalid colour shows the baseline's. */
function createPreview(input: CardInput, baseline: CardColors, getSymbol: SymbolCache) {
	const { content, notices } = validateCard(input);
	const result = content && getSymbol(content);
	const colors = {
		fgColor: parseHexColor(input.fgColor) ?? baseline.fgColor,
		bgColor: parseHexColor(input.bgColor) ?? baseline.bgColor,
	};
	const card: DrawableCard | null =
		content && result?.isTooLong === false
			? { ...content, ...colors, symbol: result.symbol }
			: null;
	return { card, colors, notices, isTooLong: result?.isTooLong === true };
}

export function useCardForm(options: CardFormOptions) {
	const [baseline] = useState(() => createBaseline(options));
	const [getSymbol] = useState(() => createSymbolCache(options.savedCard));
	const [blurredFields, setBlurredFields] = useState<string[]>([]);
	const {
		value: input,
		settledValue: settledInput,
		updateValue,
	} = useDebouncedState<CardInput>({ ...baseline, ...options.initialInput }, PREVIEW_DEBOUNCE_MS);

	const validation = useMemo(() => validateCard(input), [input]);
	const preview = useMemo(
		() => createPreview(settledInput, baseline, getSymbol),
		[settledInput, baseline, getSymbol],
	);

	const isTooLong = preview.isTooLong && settledInput.payload === input.payload;
	const errors = isTooLong
		? [createTooLongError(input.payload), ...validation.errors]
		: validation.errors;

	/** Encodes the latest input, even within the debounce interval. Null if it is invalid. */
	function encodeInput(): EncodedCard | null {
		if (!validation.card) return null;
		const result = getSymbol(validation.card);
		return result.isTooLong ? null : { ...validation.card, symbol: result.symbol };
	}

	return {
		input,
		errors,
		visibleErrors: errors.filter(
			(error) => !error.isIncomplete || blurredFields.includes(error.field),
		),
		// From the settled input, so that a notice does not flash for each space that is typed.
		notices: validation.content ? preview.notices : [],
		preview,
		isDirty: JSON.stringify(input) !== JSON.stringify(baseline),
		updateInput: (changes: Partial<CardInput>) =>
			updateValue((current) => ({ ...current, ...changes })),
		updatePayload: (changes: CardInput["payload"]) =>
			updateValue((current) => ({ ...current, payload: { ...current.payload, ...changes } })),
		markBlurred: (field: string) => setBlurredFields((fields) => [...fields, field]),
		encodeInput,
	};
}
