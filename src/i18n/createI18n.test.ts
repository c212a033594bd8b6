import { createI18n, selectLanguage } from "./createI18n";
import { en } from "./locales/en";
import { fr } from "./locales/fr";

function listPlaceholders(strings) {
	if (typeof strings === "string") return (strings.match(/{{\w+}}/g) ?? []).sort();
	return Object.fromEntries(
		Object.entries(strings).map(([key, value]) => [key, listPlaceholders(value)]),
	);
}

it("has the same keys and placeholders in French as in English", () => {
	expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

it.each([
	[["fr"], "fr"],
	[["de", "fr", "en"], "fr"],
	[["de"], "en"],
])("selects from %j the language %s", (languageCodes, expectedLanguage) => {
	expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

it.each(["<B&B>", "$t(common.back)", "{{name}}", "$& $1"])(
	"inserts the name %s verbatim",
	(name) => {
		expect(createI18n("en").t("common.codeFor", { name })).toBe(`Code for ${name}`);
	},
);
