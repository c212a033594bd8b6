import type { Locale } from "../locale";
import { en } from "./en";

/** By language code. Metro's inline requires evaluate a locale only when its function is called. */
export const LOCALES = {
	en: () => en,
	fr: () => en,
	ar: () => en,
} satisfies Record<string, () => Locale>;

export type Language = keyof typeof LOCALES;
