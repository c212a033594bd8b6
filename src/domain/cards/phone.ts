import { z } from "zod";
import { removeDigitGrouping } from "../text";
import type { CardTypeDefinition } from "./definition";
import type { ValidationReport } from "./validation";

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

/** The national trunk prefix in "+44 (0)20 ...", which is not dialled after a country code. */
const TRUNK_PREFIX = /^(\(?(?:\+|00)\(?\d{1,3}\)?)\(0\)/;

/** The 0 in "+44 (020) ..." is a trunk prefix in most countries, but part of the number in Italy. */
const AREA_CODE_WITH_ZERO = /^\(?(?:\+|00)\(?\d{1,3}\)?\(0\d/;

/** Returns the digits and any typed plus. Adding a plus would dial another country. */
export function normalizePhoneNumber(
	input: string,
	field: string,
	report: ValidationReport,
): string {
	const text = removeDigitGrouping(input).replace(/^tel:|[./]/gi, "");
	const number = text.replace(TRUNK_PREFIX, "$1").replace(/[()]/g, "");
	const digits = number.replace(/^\+/, "");
	if (/\D/.test(digits)) {
		report.errors.push({ field, code: "digitsOnly" });
	} else if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
		const isIncomplete = digits.length < MIN_DIGIT_COUNT;
		report.errors.push({ field, code: "phoneDigitCount", isIncomplete });
	} else if (AREA_CODE_WITH_ZERO.test(text)) {
		report.notices.push({ field, code: "phoneAreaCodeZero" });
	} else if (number === digits) {
		report.notices.push({ field, code: "phoneWithoutCountryCode" });
	}
	return number;
}

const schema = z.object({ number: z.string() });

export type PhonePayload = z.infer<typeof schema>;

export const phoneDefinition: CardTypeDefinition<PhonePayload> = {
	schema,
	emptyInput: { number: "" },
	normalize: ({ number }, report) => ({ number: normalizePhoneNumber(number, "number", report) }),
	encode: ({ number }) => `tel:${number}`,
	summarize: ({ number }) => number,
};
