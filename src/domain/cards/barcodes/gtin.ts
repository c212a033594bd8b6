import {
	calculateCheckDigit,
	calculateUpcECheckDigit,
	hasValidCheckDigit,
} from "../../symbols/checkDigit";
import { removeDigitGrouping } from "../../text";
import type { ValidationReport } from "../validation";

/** With the check digit. */
export const GTIN_LENGTHS = { EAN13: 13, UPCA: 12, EAN8: 8, UPCE: 8 };

export type GtinFormat = keyof typeof GTIN_LENGTHS;

/** Returns an EAN or UPC number, adding the check digit if it is missing. */
export function normalizeGtin(format: GtinFormat, input: string, report: ValidationReport): string {
	const field = "value";
	const length = GTIN_LENGTHS[format];
	const digits = removeDigitGrouping(input);
	if (/\D/.test(digits)) {
		report.errors.push({ field, code: "digitsOnly" });
		return digits;
	}
	if (digits.length !== length && digits.length !== length - 1) {
		const params = { minLength: length - 1, maxLength: length };
		const isIncomplete = digits.length < length;
		report.errors.push({ field, code: "gtinDigitCount", params, isIncomplete });
		return digits;
	}
	const dataDigits = digits.slice(0, length - 1);
	const checkDigit = (format === "UPCE" ? calculateUpcECheckDigit : calculateCheckDigit)(
		dataDigits,
	);
	if (format === "UPCE" && !/^[01]/.test(digits)) {
		report.errors.push({ field, code: "upcENumberSystem" });
	} else if (digits.length === length && !digits.endsWith(checkDigit)) {
		report.errors.push({ field, code: "checkDigit", params: { checkDigit } });
	}
	// One in ten EAN-13 prefixes is also a valid UPC-A, so only the user can tell them apart.
	if (format === "EAN13" && digits.length === GTIN_LENGTHS.UPCA && hasValidCheckDigit(digits)) {
		report.notices.push({ field, code: "looksLikeUpcA", suggestion: { format: "UPCA" } });
	}
	return dataDigits + checkDigit;
}
