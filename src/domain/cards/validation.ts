import type { BarcodeFormat } from "../symbols/symbol";
import { countCodePoints, hasBrokenCharacter, hasControlCharacter } from "../text";

export type ErrorCode =
	| "nameRequired"
	| "ssidRequired"
	| "passwordRequired"
	| "fullNameRequired"
	| "textRequired"
	| "paymentRequired"
	| "barcodeRequired"
	| "urlRequired"
	| "urlMalformed"
	| "urlHasLineBreak"
	| "emailInvalid"
	| "phoneDigitCount"
	| "digitsOnly"
	| "gtinDigitCount"
	| "checkDigit"
	| "asciiOnly"
	| "code39Characters"
	| "code39ShiftPair"
	| "itfDigitCount"
	| "codabarCharacters"
	| "codabarTooShort"
	| "colorInvalid"
	| "tooManyCharacters"
	| "tooLongToEncode"
	| "brokenCharacter"
	| "controlCharacter"
	| "wrongShape";

export type NoticeCode =
	| "ssidOuterSpace"
	| "ssidTooLong"
	| "passwordOuterSpace"
	| "wpaPasswordTooShort"
	| "phoneWithoutCountryCode"
	| "phoneAreaCodeZero"
	| "paymentOuterSpace"
	| "paymentChecksum"
	| "paymentBareUpiId"
	| "looksLikeUpcA"
	| "barcodeOuterSpace"
	| "looksLikeGs1"
	| "tooWideForWidget"
	| "tooWideForScreen"
	| "codabarGuardsAdded";

/** Blocks saving. */
export type FieldError = {
	field: string;
	code: ErrorCode;
	params?: Record<string, string | number>;
	/** More typing may resolve the error, so the editor defers it until the field loses focus. */
	isIncomplete?: boolean;
};

/** Allows saving. */
export type FieldNotice = {
	field: string;
	code: NoticeCode;
	/** Field values that resolve the notice. */
	suggestion?: { format: BarcodeFormat };
};

/** Collects what a validator finds. */
export type ValidationReport = { errors: FieldError[]; notices: FieldNotice[] };

export function createReport(): ValidationReport {
	return { errors: [], notices: [] };
}

export function reportIncomplete(report: ValidationReport, field: string, code: ErrorCode): void {
	report.errors.push({ field, code, isIncomplete: true });
}

/** Reports a blank `value`, or one of more than `maxLength` code points. True if it is neither. */
export function checkRequiredText(
	report: ValidationReport,
	value: string,
	rule: { field: string; requiredCode: ErrorCode; maxLength: number },
): boolean {
	const { field, requiredCode, maxLength } = rule;
	if (countCodePoints(value) > maxLength) {
		report.errors.push({ field, code: "tooManyCharacters", params: { maxLength } });
		return false;
	}
	if (value.trim() === "") {
		reportIncomplete(report, field, requiredCode);
		return false;
	}
	return true;
}

/** Reports characters that scanners drop or misread. */
export function checkCharacters(report: ValidationReport, field: string, value: string): void {
	if (hasBrokenCharacter(value)) report.errors.push({ field, code: "brokenCharacter" });
	else if (hasControlCharacter(value)) report.errors.push({ field, code: "controlCharacter" });
}
