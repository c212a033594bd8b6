import { z } from "zod";
import { COLOR_PRESETS, hexColorSchema } from "./colors";

export const APPEARANCES = ["system", "light", "dark"] as const;

export const settingsSchema = z.object({
	defaultFg: hexColorSchema.default(COLOR_PRESETS.white.fgColor),
	defaultBg: hexColorSchema.default(COLOR_PRESETS.white.bgColor),
	appearance: z.enum(APPEARANCES).default("system"),
	hasHaptics: z.boolean().default(true),
	/** Ids of the storage issues whose notice the user has dismissed. */
	dismissedIssueIds: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;
