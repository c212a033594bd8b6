import { z } from "zod/v3";
import { integerSchema } from "../integerSchema";
import { WIDGET_SIZES } from "./widgetSize";

export const bindingSchema = z.object({
	/** The launcher's id. */
	widgetId: integerSchema,
	/** Null once the card has been deleted. */
	cardId: z.string().nullable(),
	size: z.enum(WIDGET_SIZES),
	transparent: z.boolean(),
	createdAt: integerSchema,
});

export type WidgetBinding = z.infer<typeof bindingSchema>;
