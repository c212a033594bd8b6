import { z } from "zod/v3";

/** Issuers write null, and values of other types, for keys that they do not use. */
const optionalText = z.string().optional().catch(undefined);
const optionalFlag = z.boolean().optional().catch(undefined);
const optionalValue = z.union([z.string(), z.number().finite()]).optional().catch(undefined);

/** The items are parsed one by one, and only as many as a card can keep. */
const list = z.custom<unknown[]>(Array.isArray).catch([]);

export const barcodeSchema = z.object({
	format: z.string(),
	message: z.string().min(1),
	messageEncoding: optionalText,
	altText: optionalText,
});

export const fieldSchema = z.object({
	label: optionalText,
	value: optionalValue,
	currencyCode: optionalText,
	numberStyle: optionalText,
	dateStyle: optionalText,
	timeStyle: optionalText,
	ignoresTimeZone: optionalFlag,
});

const styleSchema = z
	.object({
		headerFields: list,
		primaryFields: list,
		secondaryFields: list,
		auxiliaryFields: list,
		backFields: list,
	})
	.optional()
	.catch(undefined);

export const passSchema = z.object({
	logoText: optionalText,
	organizationName: optionalText,
	description: optionalText,
	backgroundColor: optionalText,
	relevantDate: optionalText,
	expirationDate: optionalText,
	voided: optionalFlag,
	barcodes: list,
	barcode: z.unknown().optional(),
	boardingPass: styleSchema,
	eventTicket: styleSchema,
	coupon: styleSchema,
	storeCard: styleSchema,
	generic: styleSchema,
});

export type Pass = z.infer<typeof passSchema>;
export type PassBarcode = z.infer<typeof barcodeSchema>;
export type PassField = z.infer<typeof fieldSchema>;
