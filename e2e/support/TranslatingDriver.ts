import type { Page } from "@playwright/test";
import { type Language, LOCALES } from "../../src/i18n/locales";
import { getKeyStem, listStrings } from "../../src/test/listStrings";
import { AppDriver } from "./AppDriver";

/** Matches `template` with any values in its placeholders. */
function createPattern(template: string): string {
	const parts = template
		.split(/{{\w+}}/)
		.map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"));
	return parts.join(".+");
}

/** Takes English labels, and operates the app in `language`. */
export class TranslatingDriver extends AppDriver {
	constructor(
		page: Page,
		private readonly language: Language,
	) {
		super(page);
	}

	/** Text that is in no locale, such as a card's name, may be isolated but is not translated. */
	protected override matchLabel(label: string): RegExp {
		const stems = listStrings(LOCALES.en())
			.filter(([, template]) => new RegExp(`^${createPattern(template)}$`).test(label))
			.map(([key]) => getKeyStem(key));
		const templates = listStrings(LOCALES[this.language]())
			.filter(([key]) => stems.includes(getKeyStem(key)))
			.map(([, template]) => template);
		return new RegExp(`^\u2066?(${[label, ...templates].map(createPattern).join("|")})\u2069?$`);
	}
}
