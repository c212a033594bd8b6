import { hasValidCheckDigit } from "../../symbols/checkDigit";
import type { SymbolFormat } from "../../symbols/formats";
import { removeDigitGrouping } from "../../text";
import { createReport, type FieldError } from "../validation";
import { GTIN_LENGTHS } from "./gtin";
import { VALUE_RULES } from "./valueRules";

/** Offered before anything is typed. */
const INITIAL_FORMATS: SymbolFormat[] = ["CODE128", "EAN13", "EAN8"];

/** Offered beside Code 128 for a value that is not a shop number. */
const MEMBERSHIP_FORMATS: SymbolFormat[] = ["CODE39", "ITF", "CODABAR"];

const SHOP_FORMATS = ["EAN13", "UPCA", "EAN8"] as const;

export type FormatCandidate = {
	format: SymbolFormat;
	/** What the format would encode, under the first reading of any ambiguity. */
	value: string;
	error: FieldError | undefined;
};

/** The shop format whose full length, check digit included, is that of `value`. */
function findShopFormat(value: string): SymbolFormat | undefined {
	const digits = removeDigitGrouping(value);
	if (/\D/.test(digits)) return undefined;
	return SHOP_FORMATS.find((format) => GTIN_LENGTHS[format] === digits.length);
}

/** The format to use until the user picks one. Null when a check digit suggests a typing error. */
export function detectFormat(value: string): SymbolFormat | null {
	const shopFormat = findShopFormat(value);
	if (!shopFormat) return "CODE128";
	return hasValidCheckDigit(removeDigitGrouping(value)) ? shopFormat : null;
}

export function createCandidate(format: SymbolFormat, typedValue: string): FormatCandidate {
	const report = createReport();
	const { value } = VALUE_RULES[format]({ format, value: typedValue }, report);
	return {
		format,
		value: report.questions[0]?.choices[0]?.value ?? value,
		error: report.errors.find((error) => !error.choices),
	};
}

/** The formats that most probably print `value`, the likeliest first. */
export function listLikelyFormats(value: string): SymbolFormat[] {
	if (value.trim() === "") return INITIAL_FORMATS;
	const canHoldValue = (format: SymbolFormat) => !createCandidate(format, value).error;
	const shopFormat = findShopFormat(value);
	const otherShopFormats = ([...SHOP_FORMATS, "UPCE"] as const)
		.filter((format) => format !== shopFormat)
		.filter(canHoldValue);
	if (shopFormat) return [shopFormat, ...otherShopFormats, "CODE128"];
	return ["CODE128", ...otherShopFormats, ...MEMBERSHIP_FORMATS.filter(canHoldValue)];
}
