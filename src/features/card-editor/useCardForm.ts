import { useEffect, useMemo, useState } from "react";
import { validateCard } from "@/domain/cards/cardInput";
import type { Card, EncodedCard } from "@/domain/cards/cardSchema";
import type { CardInput } from "@/domain/cards/inputSchema";
import { createTooLongError } from "@/domain/cards/payload";
import type { Choice, FieldValues, Question } from "@/domain/cards/validation";
import { parseHexColor } from "@/domain/colors";
import { createSymbolCache } from "./symbolCache";
import { useDebouncedState } from "./useDebouncedState";
import { usePreviewSymbol } from "./usePreviewSymbol";

const PREVIEW_DEBOUNCE_MS = 150;

/** Longer than the pause between two words, so that a question does not flash for each space. */
const QUESTION_DELAY_MS = 700;

export type CardForm = ReturnType<typeof useCardForm>;

const isSameQuestion = (first: Question | Choice, second: Question | Choice) =>
	first.field === second.field && first.code === second.code;

/** The answered `questions`, and the others once the user has paused. */
function useVisibleQuestions(questions: Question[]): Question[] {
	const [pausedQuestions, setPausedQuestions] = useState(questions);
	useEffect(() => {
		const timer = setTimeout(() => setPausedQuestions(questions), QUESTION_DELAY_MS);
		return () => clearTimeout(timer);
	}, [questions]);
	return questions.filter(
		(question) =>
			question.answer || pausedQuestions.some((other) => isSameQuestion(other, question)),
	);
}

/** `baseline` is the input without changes, and `initialInput` may already have a draft's. */
export function useCardForm(
	baseline: CardInput,
	initialInput: CardInput,
	savedCard: Card | undefined,
) {
	const [cache] = useState(() => createSymbolCache(savedCard));
	const [blurredFields, setBlurredFields] = useState<string[]>([]);
	const {
		value: input,
		debouncedValue: debouncedInput,
		updateValue,
	} = useDebouncedState(initialInput, PREVIEW_DEBOUNCE_MS);

	const validation = useMemo(() => validateCard(input), [input]);
	const debouncedValidation = useMemo(() => validateCard(debouncedInput), [debouncedInput]);
	// The only step that runs the encoder while the user types.
	const symbolResult = usePreviewSymbol(debouncedValidation.content, cache);
	const questions = useVisibleQuestions(validation.questions);

	const isEncoding = symbolResult === "pending";
	const result = isEncoding ? null : symbolResult;
	const isTooLong = result?.isTooLong && debouncedInput.payload === input.payload;
	const errors = isTooLong
		? [createTooLongError(input.payload), ...validation.errors]
		: validation.errors;

	/** Encodes the latest input, even within the debounce interval. Null if it is invalid. */
	function encodeInput(): EncodedCard | null {
		if (!validation.card) return null;
		const encoding = cache.encodeContent(validation.card);
		return encoding.isTooLong ? null : { ...validation.card, symbol: encoding.symbol };
	}

	const updateInput = (changes: Partial<CardInput>) =>
		updateValue((current) => ({ ...current, ...changes }));

	return {
		input,
		debouncedInput,
		content: validation.content,
		errors,
		visibleErrors: errors.filter(
			({ field, choices, isIncomplete }) =>
				!choices && (!isIncomplete || blurredFields.includes(field)),
		),
		questions,
		// From the debounced input, so that a notice does not flash on each keystroke.
		notices: validation.content ? debouncedValidation.notices : [],
		preview: {
			symbol: result?.isTooLong === false ? result.symbol : null,
			isEncoding,
			// An incomplete colour shows the one that it replaces.
			fgColor: parseHexColor(debouncedInput.fgColor) ?? baseline.fgColor,
			bgColor: parseHexColor(debouncedInput.bgColor) ?? baseline.bgColor,
		},
		isDirty: JSON.stringify(input) !== JSON.stringify(baseline),
		updateInput,
		resetInput: () => updateValue(() => baseline),
		updatePayload: (changes: FieldValues) =>
			updateValue((current) => ({
				...current,
				payload: { ...current.payload, ...changes },
				// Emptying a field starts it again, without the answers about its earlier value.
				choices: current.choices.filter(({ field }) => changes[field] !== ""),
			})),
		selectChoice: (choice: Choice) =>
			updateValue((current) => ({
				...current,
				choices: [...current.choices.filter((other) => !isSameQuestion(other, choice)), choice],
			})),
		markBlurred: (field: string) => setBlurredFields((fields) => [...fields, field]),
		encodeInput,
	};
}
