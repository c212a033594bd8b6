import type { CardType } from "../domain/cards/cardSchema";
import { encodePayload, validatePayload } from "../domain/cards/payload";
import type { Choice } from "../domain/cards/validation";

/** Validates and encodes `input`, and flattens the result for assertions. */
export function inspectPayload(type: CardType, input: unknown, choices?: Choice[]) {
	const validation = validatePayload(type, input, choices);
	if (!validation.isValid) {
		const { errors } = validation;
		return { errors, errorCodes: errors.map((error) => error.code) };
	}
	const { payload, notices } = validation;
	const noticeCodes = notices.map((notice) => notice.code);
	return { payload, text: encodePayload(type, payload), notices, noticeCodes };
}

/** Inspects `input` after answering its first question with the choice `choiceId`. */
export function inspectChoice(type: CardType, input: unknown, choiceId: string) {
	const choices = inspectPayload(type, input).errors?.[0]?.choices ?? [];
	return inspectPayload(
		type,
		input,
		choices.filter(({ id }) => id === choiceId),
	);
}
