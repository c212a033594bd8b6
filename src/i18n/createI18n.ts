// Hermes has no Intl.PluralRules. Each locale file adds its own language's rules.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import { createInstance, type i18n } from "i18next";
import { type Language, LOCALES } from "./locales";
import type { Translations } from "./locales/en";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Translations };
	}
}

const NAMESPACE = "translation";

function isLanguage(code: string): code is Language {
	return Object.keys(LOCALES).includes(code);
}

/** The first of the user's languages that the app has, or English. */
export function selectLanguage(languageCodes: string[]): Language {
	return languageCodes.find(isLanguage) ?? "en";
}

export function createI18n(language: Language): i18n {
	const instance = createInstance();
	instance.init({
		resources: { [language]: { [NAMESPACE]: LOCALES[language]() } },
		lng: language,
		// Every locale is complete, so English need not be evaluated.
		fallbackLng: false,
		initAsync: false,
		// React Native does not render HTML, so escaping would corrupt names.
		interpolation: { escapeValue: false },
	});
	return instance;
}

export function setLanguage(instance: i18n, language: Language): void {
	if (language === instance.language) return;
	instance.addResourceBundle(language, NAMESPACE, LOCALES[language]());
	instance.changeLanguage(language);
}
