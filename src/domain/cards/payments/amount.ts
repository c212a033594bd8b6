import { convertDigitsToAscii } from "../../text";
import { reportIncomplete, type ValidationReport } from "../validation";
import { cleanText } from "./fields";

/** The limit of EPC069-12, which is below those of the other methods' formats. */
const MAX_WHOLE_DIGIT_COUNT = 9;

/** A currency's signs, before or after the number. Between digits, as in "4€50", one is an error. */
const OUTER_CURRENCY_SIGNS = {
	EUR: /^(?:EUR|€)|(?:EUR|€)$/i,
	INR: /^(?:INR|Rs\.?|₹)|(?:INR|Rs\.?|₹)$/i,
	BRL: /^(?:BRL|R\$)|(?:BRL|R\$)$/i,
};

const ARABIC_DECIMAL_SEPARATOR = "\u066B";

/** Spaces, apostrophes and the Arabic thousands separator, none of which can start the decimals. */
const GROUP_SEPARATORS = /[\s'’\u066C]/g;

/** One separator before three digits, which is a thousand in some countries and a fraction in others. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

const AMOUNT_PARTS = /^(.*?)(?:([.,])(\d{0,2}))?$/;

/** Digits alone, or in groups of three (or two, as in India) with one kind of separator. */
const WHOLE_PART = /^\d*$|^[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:\.\d{3})+|(?: \d{3})+)$/;

/** Longer than any amount in range, with its separators. */
const MAX_TEXT_LENGTH = 40;

/** Returns the amount with a point and two decimals, or "" when none is typed or it is an error. */
export function normalizeAmount(
	input: string,
	currency: keyof typeof OUTER_CURRENCY_SIGNS,
	report: ValidationReport,
): string {
	const field = "amount";
	const text = convertDigitsToAscii(cleanText(input))
		.replace(OUTER_CURRENCY_SIGNS[currency], "")
		.trim()
		.replace(GROUP_SEPARATORS, " ")
		.replace(ARABIC_DECIMAL_SEPARATOR, ".");
	if (text === "") return "";
	if (text.length > MAX_TEXT_LENGTH) {
		report.errors.push({ field, code: "amountInvalid" });
		return "";
	}
	const [, wholePart = "", decimalSeparator, decimals = ""] = AMOUNT_PARTS.exec(text) ?? [];
	const wholeDigits = wholePart.replace(/\D/g, "").replace(/^0+/, "");
	const amount = `${wholeDigits || "0"}.${decimals.padEnd(2, "0")}`;
	if (AMBIGUOUS_AMOUNT.test(text)) {
		report.errors.push({ field, code: "amountAmbiguous" });
	} else if (
		!WHOLE_PART.test(wholePart) ||
		(decimalSeparator && wholePart.includes(decimalSeparator))
	) {
		reportIncomplete(report, field, "amountInvalid");
	} else if (amount === "0.00" || wholeDigits.length > MAX_WHOLE_DIGIT_COUNT) {
		report.errors.push({ field, code: "amountOutOfRange", isIncomplete: amount === "0.00" });
	} else {
		return amount;
	}
	return "";
}
