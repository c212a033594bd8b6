import { calculateCheckDigit } from "../../symbols/checkDigit";
import type { SymbolFormat } from "../../symbols/formats";
import { convertDigitsToAscii, removeDigitGrouping, removeInvisibleMarks } from "../../text";
import type { Payload } from "../cardSchema";
import type { Input } from "../inputSchema";
import { MAX_TEXT_LENGTH } from "../text";
import {
	askQuestion,
	checkRequiredText,
	KEEP_CHOICE_ID,
	offerCorrection,
	reportIncomplete,
	type ValidationReport,
} from "../validation";
import { checkGs1Fields, isPrintedGs1 } from "./gs1";
import { type GtinFormat, normalizeGtin } from "./gtin";

const field = "value";
const MAX_LINEAR_LENGTH = 80;

/** Decoders reject shorter values, which are indistinguishable from noise. */
const MIN_ITF_LENGTH = 4;
const MIN_CODABAR_LENGTH = 4;

const GTIN_14_LENGTH = 14;
const CODABAR_GUARDS = ["A", "B", "C", "D"];

type ValueRule = (
	input: Input<"barcode">,
	report: ValidationReport,
) => Omit<Payload<"barcode">, "format">;

function checkRequiredValue(
	value: string,
	report: ValidationReport,
	maxLength = MAX_LINEAR_LENGTH,
) {
	return checkRequiredText(report, value, { field, requiredCode: "barcodeRequired", maxLength });
}

/** Trims the value and unifies its spaces. Cards print digits in groups that their bars omit. */
function cleanPrintedText(input: string): string {
	const text = removeInvisibleMarks(convertDigitsToAscii(input))
		.trim()
		.replace(/\p{Zs}/gu, " ");
	return /^[\d ]+$/.test(text) ? text.replaceAll(" ", "") : text;
}

function resolveInnerSpaces(value: string, report: ValidationReport): string {
	return offerCorrection(report, { field, code: "innerSpaces" }, value, value.replaceAll(" ", ""));
}

const normalizeAscii: ValueRule = (input, report) => {
	const value = cleanPrintedText(input.value);
	if (!checkRequiredValue(value, report)) return { value };
	if (/^[\x20-\x7E]*$/.test(value)) return { value: resolveInnerSpaces(value, report) };
	report.errors.push({ field, code: "asciiOnly" });
	return { value };
};

/** Applies `plainRule` unless the value is printed GS1 data and the user says that it is GS1. */
function allowGs1(plainRule: ValueRule, maxLength: number): ValueRule {
	return (input, report) => {
		const value = cleanPrintedText(input.value);
		if (!isPrintedGs1(value)) return plainRule(input, report);
		if (!checkRequiredValue(value, report, maxLength)) return { value };
		const answer = askQuestion(report, {
			field,
			code: "gs1Parentheses",
			valuesById: { gs1: value, [KEEP_CHOICE_ID]: value },
			defaultId: input.isGs1 ? "gs1" : undefined,
		});
		if (answer?.id === KEEP_CHOICE_ID) return plainRule(input, report);
		if (answer) checkGs1Fields(value, report);
		return { value, isGs1: true };
	};
}

const normalizeCode39: ValueRule = (input, report) => {
	// Labels often print the start and stop characters as asterisks.
	const text = cleanPrintedText(cleanPrintedText(input.value).replace(/^\*([^*]*)\*$/, "$1"));
	const value = text.replace(/[a-z]+/g, (letters) => letters.toUpperCase());
	if (!checkRequiredValue(value, report)) return { value };
	if (/[^0-9A-Z\-. $/+%]/.test(value)) {
		const isIncomplete = /^\*[^*]*$/.test(value);
		report.errors.push({ field, code: "code39Characters", isIncomplete });
		return { value };
	}
	const resolvedValue = resolveInnerSpaces(value, report);
	// A scanner in Full ASCII mode reads such a pair as one other character.
	if (/[$/+%][A-Z]/.test(resolvedValue)) report.errors.push({ field, code: "code39ShiftPair" });
	return { value: resolvedValue };
};

const normalizeItf: ValueRule = (input, report) => {
	const value = removeDigitGrouping(input.value);
	if (!checkRequiredValue(value, report)) return { value };
	if (/\D/.test(value)) {
		report.errors.push({ field, code: "digitsOnly" });
	} else if (value.length < MIN_ITF_LENGTH || value.length % 2 === 1) {
		// Padding with a zero would encode another number.
		reportIncomplete(report, field, "itfDigitCount");
	} else if (value.length === GTIN_14_LENGTH) {
		const gtin = value.slice(0, -1) + calculateCheckDigit(value.slice(0, -1));
		return { value: offerCorrection(report, { field, code: "itfCheckDigit" }, value, gtin) };
	}
	return { value };
};

function askForGuards(digits: string, defaultId: string | undefined, report: ValidationReport) {
	const entries = CODABAR_GUARDS.flatMap((start) =>
		CODABAR_GUARDS.map((stop) => [start + stop, start + digits + stop]),
	);
	const valuesById = Object.fromEntries(entries);
	return askQuestion(report, { field, code: "codabarGuards", valuesById, defaultId })?.value;
}

const normalizeCodabar: ValueRule = (input, report) => {
	const value = cleanPrintedText(input.value).replace(/\s/g, "").toUpperCase();
	const lacksGuards = /^[\d\-$:/.+]+$/.test(value);
	const missingLength = lacksGuards ? 2 : 0;
	if (!checkRequiredValue(value, report, MAX_LINEAR_LENGTH - missingLength)) return { value };
	if (!lacksGuards && !/^[A-D][\d\-$:/.+]+[A-D]$/.test(value)) {
		const isIncomplete = /^[A-D][\d\-$:/.+]*$/.test(value);
		report.errors.push({ field, code: "codabarCharacters", isIncomplete });
	} else if (value.length + missingLength < MIN_CODABAR_LENGTH) {
		reportIncomplete(report, field, "codabarTooShort");
	} else if (lacksGuards) {
		return { value: askForGuards(value, input.guards, report) ?? value };
	}
	return { value };
};

/** A matrix or stacked code holds any text. A card's number is still printed in groups. */
const normalizeAnyText: ValueRule = (input, report) => {
	const printedText = cleanPrintedText(input.value);
	const value = /^\d+$/.test(printedText) ? printedText : input.value.trim();
	checkRequiredValue(value, report, MAX_TEXT_LENGTH);
	return { value };
};

function createGtinRule(format: GtinFormat): ValueRule {
	return ({ value }, report) => ({ value: normalizeGtin(format, value, report) });
}

/** How each format reads a typed value. */
export const VALUE_RULES: Record<SymbolFormat, ValueRule> = {
	CODE128: allowGs1(normalizeAscii, MAX_LINEAR_LENGTH),
	EAN13: createGtinRule("EAN13"),
	EAN8: createGtinRule("EAN8"),
	UPCA: createGtinRule("UPCA"),
	UPCE: createGtinRule("UPCE"),
	CODE39: normalizeCode39,
	CODE93: normalizeAscii,
	ITF: normalizeItf,
	CODABAR: normalizeCodabar,
	QR: normalizeAnyText,
	AZTEC: normalizeAnyText,
	DATA_MATRIX: allowGs1(normalizeAnyText, MAX_TEXT_LENGTH),
	PDF417: normalizeAnyText,
};
