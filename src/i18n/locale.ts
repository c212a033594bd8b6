import type { Translations } from "./locales/en";

type OptionalPluralForm = "zero" | "one" | "two" | "few" | "many";

/** English's keys. Of a plural, only `_other` is required: each language has its own other forms. */
type Translated<Strings> = {
	[Key in keyof Strings as Key extends `${string}_one` ? never : Key]: Strings[Key] extends string
		? string
		: Translated<Strings[Key]>;
} & {
	[Key in keyof Strings as Key extends `${infer Stem}_other`
		? `${Stem}_${OptionalPluralForm}`
		: never]?: string;
};

export type Locale = Translated<Translations>;
