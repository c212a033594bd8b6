import { z } from "zod";
import { type CardColors, parseHexColor } from "../colors";
import { validateCardName } from "./cardName";
import { CARD_TYPES, type CardContent, createContent, validatePayload } from "./payload";
import type { FieldError, FieldNotice } from "./validation";

/** A card as it is typed: nothing is validated or normalised. */
export const cardInputSchema = z.object({
	type: z.enum(CARD_TYPES),
	name: z.string(),
	payload: z.record(z.string(), z.union([z.string(), z.boolean()]).optional()),
	fgColor: z.string(),
	bgColor: z.string(),
});

export type CardInput = z.infer<typeof cardInputSchema>;

export type ValidCard = CardContent & CardColors & { name: string };

export type CardValidation = {
	/** Null unless `errors` is empty. */
	card: ValidCard | null;
	/** Set whenever the payload is valid, so that the code can be previewed before it has a name. */
	content: CardContent | null;
	errors: FieldError[];
	notices: FieldNotice[];
};

export function validateCard(input: CardInput): CardValidation {
	const { name, errors: nameErrors } = validateCardName(input.name);
	const validation = validatePayload(input.type, input.payload);
	const fgColor = parseHexColor(input.fgColor);
	const bgColor = parseHexColor(input.bgColor);

	const errors = [...nameErrors, ...(validation.isValid ? [] : validation.errors)];
	if (!fgColor) errors.push({ field: "fgColor", code: "colorInvalid", isIncomplete: true });
	if (!bgColor) errors.push({ field: "bgColor", code: "colorInvalid", isIncomplete: true });

	const content = validation.isValid ? createContent(input.type, validation.payload) : null;
	const isValid = content && fgColor && bgColor && errors.length === 0;
	return {
		card: isValid ? { ...content, name, fgColor, bgColor } : null,
		content,
		errors,
		notices: validation.isValid ? validation.notices : [],
	};
}
