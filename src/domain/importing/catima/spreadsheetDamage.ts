// A spreadsheet reads a card's digits as a number, and saves that number instead.
import { hasValidCheckDigit } from "../../symbols/checkDigit";
import { findCatimaFormat, GTIN_RULES, getCodeText } from "./catimaCode";
import type { CatimaFields } from "./catimaTable";

/** "6.34E+17", "6,34E+17", "6.34E17" or "6E+17". "6E17" can be a real card's number. */
const SCIENTIFIC_NOTATION = /^-?\d(?:[.,]\d+E\+?|E\+)\d+$/i;

/** "20481712.0" or "20,481,712". Dots and spaces also group the digits of real cards. */
const FORMATTED_NUMBER = /^(?:\d+\.0|[1-9]\d{0,2}(?:,\d{3}){2,})$/;

/** With a typographic minus, in brackets, or with the sign last. */
const FORMATTED_NEGATIVE = /^(?:\u2212(.+)|\((.+)\)|(.+)-)$/;

const GROUP_SEPARATOR = /[,.\s](?=\d{3}(?!\d))/g;

/** A spreadsheet keeps 15 digits and writes zeros for the rest. */
const ROUNDED_NUMBER = /^[1-9]\d{14}0+$/;

const NUMBER_WITHOUT_LEADING_ZERO = /^[1-9]\d*$/;

export function isScientificNotation(text: string): boolean {
	return SCIENTIFIC_NOTATION.test(text.trim());
}

/** Reads a column that holds only integers, in any of a spreadsheet's number formats. */
export function parseInteger(text: string): number | null {
	const plainText = text.trim().replace(FORMATTED_NEGATIVE, "-$1$2$3").replace(GROUP_SEPARATOR, "");
	const digits = /^(-?\d{1,15})(?:[.,]00?)?$/.exec(plainText)?.[1];
	return digits ? Number(digits) : null;
}

/** Without this check, a shortened EAN or UPC would gain a second check digit. */
function lacksLeadingZeros(fields: CatimaFields): boolean {
	const text = getCodeText(fields);
	const format = findCatimaFormat(fields);
	if (!format || !NUMBER_WITHOUT_LEADING_ZERO.test(text)) return false;
	if (format === "ITF") return text.length % 2 === 1;
	const rule = GTIN_RULES[format];
	if (!rule || text.length >= rule.length) return false;
	return hasValidCheckDigit(text.padStart(rule.length, "0"), rule.calculate);
}

/** Rounding and missing zeros also occur by chance, so they count only in a file that `isResaved`. */
export function hasDamagedNumber(fields: CatimaFields, isResaved: boolean): boolean {
	const numbers = [fields.cardid, fields.barcodeid];
	if (numbers.some((number) => isScientificNotation(number) || FORMATTED_NUMBER.test(number))) {
		return true;
	}
	if (!isResaved) return false;
	return numbers.some((number) => ROUNDED_NUMBER.test(number)) || lacksLeadingZeros(fields);
}

/** True for a number of no fixed length, in which removed zeros leave no trace. */
export function canLackLeadingZeros(fields: CatimaFields): boolean {
	const format = findCatimaFormat(fields);
	return !(format && GTIN_RULES[format]) && NUMBER_WITHOUT_LEADING_ZERO.test(getCodeText(fields));
}
