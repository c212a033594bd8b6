import { z } from "zod";
import { WIDGET_SIZES } from "./widgetSize";

export const bindingSchema = z.object({
	/** The launcher's id. */
	widgetId: z.int(),
	/** Null once the card has been deleted. */
	cardId: z.string().nullable(),
	size: z.enum(WIDGET_SIZES),
	transparent: z.boolean(),
	createdAt: z.int(),
});

export type WidgetBinding = z.infer<typeof bindingSchema>;
