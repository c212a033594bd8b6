import { removeDigitGrouping } from "../text";
import type { ValidationReport } from "./validation";

const UPC_A_LENGTH = 12;
const EAN_13_LENGTH = 13;

/** GS1 modulo 10: the weights alternate 3, 1 from the rightmost digit. */
function calculateCheckDigit(digits: string): string {
	const sum = [...digits]
		.reverse()
		.reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
	return String((10 - (sum % 10)) % 10);
}

function isUpcA(digits: string): boolean {
	return (
		digits.length === UPC_A_LENGTH && digits.endsWith(calculateCheckDigit(digits.slice(0, -1)))
	);
}

/** Returns an EAN or UPC number of `length` digits, adding the check digit if it is missing. */
export function normalizeGtin(input: string, length: number, report: ValidationReport): string {
	const field = "value";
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
	const checkDigit = calculateCheckDigit(dataDigits);
	if (digits.length === length && !digits.endsWith(checkDigit)) {
		report.errors.push({ field, code: "checkDigit", params: { checkDigit } });
	}
	// One in ten EAN-13 prefixes is also a valid UPC-A, so only the user can tell them apart.
	if (length === EAN_13_LENGTH && isUpcA(digits)) {
		report.notices.push({ field, code: "looksLikeUpcA", suggestion: { format: "UPCA" } });
	}
	return dataDigits + checkDigit;
}
