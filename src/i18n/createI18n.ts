import { createInstance, type i18n } from "i18next";
import { en, type Translations } from "./locales/en";
import { fr } from "./locales/fr";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Translations };
	}
}

const resources = { en: { translation: en }, fr: { translation: fr } };

/** The first of the user's languages that the app has, or English. */
export function selectLanguage(languageCodes: string[]): string {
	return languageCodes.find((code) => code in resources) ?? "en";
}

export function createI18n(language: string): i18n {
	const instance = createInstance();
	instance.init({
		resources,
		lng: language,
		fallbackLng: "en",
		initAsync: false,
		// React Native does not render HTML, so escaping would corrupt names.
		interpolation: { escapeValue: false },
	});
	return instance;
}
