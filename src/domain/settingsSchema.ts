import { z } from "zod/v3";
import { hexColorSchema } from "./cards/cardSchema";
import { APPEARANCES, DEFAULT_SETTINGS, type Settings } from "./settings";

/** An invalid field takes its default, and the others stay. */
export const settingsSchema: z.ZodType<Settings, z.ZodTypeDef, unknown> = z.object({
	defaultFg: hexColorSchema.catch(DEFAULT_SETTINGS.defaultFg),
	defaultBg: hexColorSchema.catch(DEFAULT_SETTINGS.defaultBg),
	appearance: z.enum(APPEARANCES).catch(DEFAULT_SETTINGS.appearance),
	hasHaptics: z.boolean().catch(DEFAULT_SETTINGS.hasHaptics),
	isWidgetHintDismissed: z.boolean().catch(DEFAULT_SETTINGS.isWidgetHintDismissed),
});
