import { parsePhoneNumberFromString } from "libphonenumber-js";
import { convertDigitsToAscii, removeDigitGrouping } from "../text";
import type { CardTypeDefinition } from "./definition";
import type { ValidationReport } from "./validation";

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

/** "0044 (0)20 ..." is an international number with a trunk prefix, like "+44 (0)20 ...". */
const EXIT_CODE_WITH_TRUNK_PREFIX = /^00\d{1,3}\(0\)/;

/** What people write between two numbers. Each can also group the digits of one. */
const NUMBER_SEPARATORS = [/[/,;|\r\n]/, /\s/];

function countDigits(text: string): number {
	return text.replace(/\D/g, "").length;
}

function hasSeveralNumbers(text: string): boolean {
	const hasTwoLongParts = (separator: RegExp) =>
		text.split(separator).filter((part) => countDigits(part) >= MIN_DIGIT_COUNT).length > 1;
	return (
		NUMBER_SEPARATORS.some(hasTwoLongParts) &&
		!parsePhoneNumberFromString(text, { extract: false })?.isValid()
	);
}

/** Removes a trunk prefix where the country has one. An unknown number keeps its digits. */
function formatE164(digits: string): string {
	return parsePhoneNumberFromString(`+${digits}`)?.number.slice(1) ?? digits;
}

/** Returns the digits and any typed plus. Adding a plus would dial another country. */
export function normalizePhoneNumber(
	input: string,
	field: string,
	report: ValidationReport,
): string {
	const text = removeDigitGrouping(input).replace(/^tel:|[./]/gi, "");
	const number = text.replace(/[()]/g, "");
	const digits = number.replace(/^\+/, "");
	const hasPlus = digits !== number;
	if (hasSeveralNumbers(convertDigitsToAscii(input))) {
		report.errors.push({ field, code: "phoneSeveralNumbers" });
	} else if (/\D/.test(digits)) {
		report.errors.push({ field, code: "digitsOnly" });
	} else if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) {
		const isIncomplete = digits.length < MIN_DIGIT_COUNT;
		report.errors.push({ field, code: "phoneDigitCount", isIncomplete });
	} else if (hasPlus) {
		return `+${formatE164(digits)}`;
	} else {
		report.notices.push({ field, code: "phoneWithoutCountryCode" });
		if (EXIT_CODE_WITH_TRUNK_PREFIX.test(text)) return `00${formatE164(digits.slice(2))}`;
	}
	return number;
}

export const phoneDefinition: CardTypeDefinition<"phone"> = {
	emptyInput: { number: "" },
	normalize: ({ number }, report) => ({ number: normalizePhoneNumber(number, "number", report) }),
	encode: ({ number }) => `tel:${number}`,
	summarize: ({ number }) => number,
	suggestName: ({ number }) => number,
	listValues: ({ number }) => [{ label: "phone", value: number }],
};
