// Other modules import only types from here where they can, because zod is slow to evaluate.
import { z } from "zod/v3";
import { integerSchema } from "../integerSchema";
import { SYMBOL_FORMATS } from "../symbols/formats";
import { symbolSchema } from "../symbols/symbolSchema";
import { WIFI_SECURITY_TYPES } from "./wifi";

export const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

const optionalText = z.string().optional();

/** Each type's shape, without the editor's rules. */
export const PAYLOAD_SCHEMAS = {
	wifi: z.object({
		ssid: z.string(),
		password: z.string(),
		security: z.enum(WIFI_SECURITY_TYPES),
		hidden: z.boolean(),
	}),
	contact: z.object({
		fullName: z.string(),
		org: optionalText,
		title: optionalText,
		phone: optionalText,
		secondPhone: optionalText,
		email: optionalText,
		address: optionalText,
		url: optionalText,
	}),
	url: z.object({ url: z.string() }),
	text: z.object({ text: z.string() }),
	email: z.object({ to: z.string(), subject: optionalText, body: optionalText }),
	phone: z.object({ number: z.string() }),
	payment: z.object({ content: z.string() }),
	barcode: z.object({
		format: z.enum(SYMBOL_FORMATS),
		value: z.string(),
		/** `value` is GS1 data as it is printed, with each field's identifier in parentheses. */
		isGs1: z.boolean().optional(),
	}),
};

export type CardType = keyof typeof PAYLOAD_SCHEMAS;
export type Payload<Type extends CardType> = z.infer<(typeof PAYLOAD_SCHEMAS)[Type]>;

/** A scanned or imported code. When a card has one, its payload is only a description. */
const rawCodeSchema = z.object({
	format: z.enum(SYMBOL_FORMATS),
	base64: z.string().base64(),
	isGs1: z.boolean(),
});

function createContentSchema<Type extends CardType>(type: Type) {
	return z.object({
		type: z.literal(type),
		payload: PAYLOAD_SCHEMAS[type],
		rawCode: rawCodeSchema.optional(),
	});
}

/** What a card encodes. */
export const contentSchema = z.discriminatedUnion("type", [
	createContentSchema("wifi"),
	createContentSchema("contact"),
	createContentSchema("url"),
	createContentSchema("text"),
	createContentSchema("email"),
	createContentSchema("phone"),
	createContentSchema("payment"),
	createContentSchema("barcode"),
]);

/** What the user chooses besides the content. None of it is encoded. */
export const attributesSchema = z.object({
	name: z.string(),
	fgColor: hexColorSchema,
	bgColor: hexColorSchema,
	/** Identifies the card on tiles, shortcuts and initials. It never colours the code. */
	accentColor: hexColorSchema,
	note: optionalText,
	/** A secret, like a WiFi password. */
	pin: optionalText,
	/** The number on the plastic card, where it differs from the encoded value. */
	printedNumber: optionalText,
	/** From an imported file. */
	details: z.array(z.object({ label: z.string(), value: z.string() })).optional(),
});

const metadataSchema = z.object({
	id: z.string().min(1),
	sortOrder: integerSchema,
	createdAt: integerSchema,
	updatedAt: integerSchema,
});

/** A card without its symbol, as a backup holds it. */
export const cardRecordSchema = contentSchema.and(attributesSchema.extend(metadataSchema.shape));

export const cardSchema = cardRecordSchema.and(z.object({ symbol: symbolSchema }));

export type CardContent = z.infer<typeof contentSchema>;
export type RawCode = z.infer<typeof rawCodeSchema>;
export type CardAttributes = z.infer<typeof attributesSchema>;
export type CardDetail = NonNullable<CardAttributes["details"]>[number];
export type CardMetadata = z.infer<typeof metadataSchema>;
export type CardRecord = z.infer<typeof cardRecordSchema>;
export type Card = z.infer<typeof cardSchema>;

/** Everything that the editor produces, except the symbol. */
export type ValidCard = CardContent & CardAttributes;
export type EncodedCard = ValidCard & Pick<Card, "symbol">;
