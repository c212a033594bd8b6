import { convertDigitsToAscii, joinLines, removeInvisibleMarks } from "../../text";
import { checkRequiredText, reportIncomplete, type ValidationReport } from "../validation";

/** The limit of EPC069-12, which is below those of the other methods' formats. */
const MAX_WHOLE_DIGIT_COUNT = 9;

const CURRENCY_OR_SPACE = /R\$|Rs\.?|EUR|INR|BRL|[€₹\s'’]/gi;

/** One separator before three digits, which is a thousand in some countries and a fraction in others. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

const AMOUNT_PARTS = /^(.*?)(?:([.,])(\d{0,2}))?$/;

/** Digits alone, or in groups of three (or two, as in India) with one kind of separator. */
const WHOLE_PART = /^\d*$|^[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:\.\d{3})+)$/;

/** Single-line text without the marks that copying adds. */
export function cleanText(input: string): string {
	return joinLines(removeInvisibleMarks(input));
}

export function checkPayee(payee: string, maxLength: number, report: ValidationReport): void {
	checkRequiredText(report, payee, { field: "payee", requiredCode: "payeeRequired", maxLength });
}

/** Returns the amount with a point and two decimals, or "" when none is typed. */
export function normalizeAmount(input: string, report: ValidationReport): string {
	const field = "amount";
	const text = convertDigitsToAscii(cleanText(input)).replace(CURRENCY_OR_SPACE, "");
	if (text === "") return "";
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
	}
	return amount;
}
