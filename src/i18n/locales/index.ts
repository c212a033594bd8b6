import type { Locale } from "../locale";
import { ar } from "./ar";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { hi } from "./hi";
import { ja } from "./ja";
import { pt } from "./pt";

/** By language code. Metro's inline requires evaluate a locale only when its function is called. */
export const LOCALES = {
	ar: () => ar,
	de: () => de,
	en: () => en,
	es: () => es,
	fr: () => fr,
	hi: () => hi,
	ja: () => ja,
	pt: () => pt,
} satisfies Record<string, () => Locale>;

export type Language = keyof typeof LOCALES;
