import { COLOR_PRESETS } from "./colors";

export const APPEARANCES = ["system", "light", "dark"] as const;

export const DEFAULT_SETTINGS = {
	defaultFg: COLOR_PRESETS.white.fgColor,
	defaultBg: COLOR_PRESETS.white.bgColor,
	appearance: "system" as (typeof APPEARANCES)[number],
	hasHaptics: true,
	isWidgetHintDismissed: false,
};

export type Settings = typeof DEFAULT_SETTINGS;
