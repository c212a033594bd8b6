import { createI18n, selectLanguage, setLanguage } from "./createI18n";

it.each([
	[["fr"], "fr"],
	[["nl", "de", "en"], "de"],
	[["nl"], "en"],
	[["constructor"], "en"],
])("selects from %j the language %s", (languageCodes, expectedLanguage) => {
	expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

it.each(["<B&B>", "$t(common.back)", "{{name}}", "$& $1"])(
	"inserts the name %s verbatim",
	(name) => {
		expect(createI18n("en").t("common.codeFor", { name })).toBe(`Code for ${name}`);
	},
);

it("uses the plural rules of a language that it changes to", () => {
	const i18n = createI18n("en");

	setLanguage(i18n, "ar");

	const forms = [0, 1, 2, 3, 11, 100].map(
		(count) => i18n.t("import.newCount", { count, returnDetails: true }).exactUsedKey,
	);
	expect(forms).toEqual(
		["zero", "one", "two", "few", "many", "other"].map((form) => `import.newCount_${form}`),
	);
});
