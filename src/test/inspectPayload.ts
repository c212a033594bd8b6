import { type CardType, encodePayload, validatePayload } from "../domain/cards/payload";

/** Validates and encodes `input`, and flattens the result for assertions. */
export function inspectPayload(type: CardType, input: unknown) {
	const validation = validatePayload(type, input);
	if (!validation.isValid) {
		const { errors } = validation;
		return { errors, errorCodes: errors.map((error) => error.code) };
	}
	const { payload, notices } = validation;
	const noticeCodes = notices.map((notice) => notice.code);
	return { payload, text: encodePayload(type, payload), notices, noticeCodes };
}
