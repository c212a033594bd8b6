import { z } from "zod/v3";
import { SYMBOL_FORMATS } from "../symbols/formats";
import { attributesSchema, type CardType, contentSchema, PAYLOAD_SCHEMAS } from "./cardSchema";
import { CARD_TYPES } from "./cardTypes";
import { PAYMENT_METHODS } from "./payments/methods";
import { QUESTION_CODES } from "./validation";

const text = z.string().default("");

/** The shape of each type's editor fields. For most types it is that of the payload. */
export const INPUT_SCHEMAS = {
	...PAYLOAD_SCHEMAS,
	payment: z.object({
		method: z.enum(PAYMENT_METHODS).default("other"),
		content: text,
		payee: text,
		iban: text,
		bic: text,
		upiId: text,
		pixKey: text,
		city: text,
		amount: text,
		reference: text,
	}),
	barcode: PAYLOAD_SCHEMAS.barcode.extend({
		/** Absent until the user picks one. */
		format: z.enum(SYMBOL_FORMATS).optional(),
		/** A saved Codabar's start and stop letters, such as "AB", which `value` then omits. */
		guards: z.string().optional(),
	}),
};

export type Input<Type extends CardType> = z.infer<(typeof INPUT_SCHEMAS)[Type]>;

/** A card as it is typed: nothing is validated or normalised. */
export const cardInputSchema = z.object({
	type: z.enum(CARD_TYPES),
	/** Null while the name follows the content. */
	name: z.string().nullable(),
	payload: z.record(z.string(), z.union([z.string(), z.boolean()]).optional()),
	choices: z.array(
		z.object({
			field: z.string(),
			code: z.enum(QUESTION_CODES),
			id: z.string(),
			value: z.string(),
		}),
	),
	/** The saved or scanned content that `payload` started from. */
	originalContent: contentSchema.optional(),
	fgColor: z.string(),
	bgColor: z.string(),
	accentColor: attributesSchema.shape.accentColor,
	note: z.string(),
	pin: z.string(),
	printedNumber: z.string(),
	details: attributesSchema.shape.details,
});

export type CardInput = z.infer<typeof cardInputSchema>;
