import appConfig from "@/../app.json";
import { getKeyStem, listStrings } from "@/test/listStrings";
import { LOCALES } from ".";

const englishTexts = new Map(
	listStrings(LOCALES.en()).map(([key, text]) => [getKeyStem(key), text]),
);

/** A form for one number, such as the dual, may spell that number out. */
function listPlaceholders(text) {
	return [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort();
}

describe.each(Object.keys(LOCALES))("the %s locale", (language) => {
	const strings = listStrings(LOCALES[language]());

	it("has the placeholders of each English string", () => {
		const placeholders = strings.map(([key, text]) => [key, listPlaceholders(text)]);

		expect(placeholders).toEqual(
			strings.map(([key]) => [key, listPlaceholders(englishTexts.get(getKeyStem(key)))]),
		);
	});

	it("has exactly the plural forms of its language", () => {
		const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
		const pluralKeys = strings.map(([key]) => key).filter((key) => getKeyStem(key) !== key);

		const stems = [...new Set(pluralKeys.map(getKeyStem))];
		const expectedKeys = stems.flatMap((stem) => pluralCategories.map((form) => `${stem}_${form}`));
		expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
	});
});

it("offers every locale in Android's per-app language setting", () => {
	const [, { supportedLocales }] = appConfig.expo.plugins.find(
		([name]) => name === "expo-localization",
	);

	const languages = supportedLocales.map((tag) => tag.split("-")[0]);

	expect(languages.sort()).toEqual(Object.keys(LOCALES));
});
