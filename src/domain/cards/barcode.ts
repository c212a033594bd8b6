import { z } from "zod";
import { BARCODE_FORMATS, type BarcodeFormat } from "../symbols/symbol";
import { MIN_BARCODE_MODULE_SIZE } from "../symbols/symbolLayout";
import {
	convertDigitsToAscii,
	hasOuterWhitespace,
	removeDigitGrouping,
	removeInvisibleMarks,
} from "../text";
import type { CardTypeDefinition } from "./definition";
import { normalizeGtin } from "./gtin";
import { checkRequiredText, reportIncomplete, type ValidationReport } from "./validation";

export const MAX_BARCODE_LENGTH = 80;

const FIELD = "value";
const LENGTH_RULE = {
	field: FIELD,
	requiredCode: "barcodeRequired",
	maxLength: MAX_BARCODE_LENGTH,
} as const;

/** Decoders reject shorter values, which are indistinguishable from noise. */
const MIN_ITF_LENGTH = 4;
const MIN_CODABAR_LENGTH = 4;

/** The width, in dp, that a typical phone offers along each edge. */
const SHORT_EDGE_WIDTH = 360;
const LONG_EDGE_WIDTH = 730;

/** Takes an estimate, quiet zones included, so that typing never runs the encoder. */
function checkWidth(moduleCount: number, report: ValidationReport): void {
	const scanWidth = moduleCount * MIN_BARCODE_MODULE_SIZE;
	if (scanWidth <= SHORT_EDGE_WIDTH) return;
	const code = scanWidth > LONG_EDGE_WIDTH ? "tooWideForScreen" : "tooWideForWidget";
	report.notices.push({ field: FIELD, code });
}

function checkOuterSpaces(value: string, report: ValidationReport): void {
	if (hasOuterWhitespace(value)) report.notices.push({ field: FIELD, code: "barcodeOuterSpace" });
}

function normalizeCode128(value: string, report: ValidationReport): string {
	if (!checkRequiredText(report, value, LENGTH_RULE)) return value;
	if (/[^\x20-\x7E]/.test(value)) report.errors.push({ field: FIELD, code: "asciiOnly" });
	checkOuterSpaces(value, report);
	if (/^\(\d{2,4}\)/.test(value)) report.notices.push({ field: FIELD, code: "looksLikeGs1" });
	// Code set C holds two digits per character.
	const characterCount = value.replace(/\d{4}/g, "00").length;
	checkWidth(characterCount * 11 + 55, report);
	return value;
}

function normalizeCode39(input: string, report: ValidationReport): string {
	// Labels often print the start and stop characters as asterisks.
	const value = removeInvisibleMarks(convertDigitsToAscii(input))
		.replace(/^\s*\*([^*]*)\*\s*$/, "$1")
		.replace(/[a-z]+/g, (letters) => letters.toUpperCase());
	if (!checkRequiredText(report, value, LENGTH_RULE)) return value;
	if (/[^0-9A-Z\-. $/+%]/.test(value)) {
		const isIncomplete = /^\*[^*]*$/.test(value);
		report.errors.push({ field: FIELD, code: "code39Characters", isIncomplete });
	} else if (/[$/+%][A-Z]/.test(value)) {
		// A scanner in Full ASCII mode reads such a pair as one other character.
		report.errors.push({ field: FIELD, code: "code39ShiftPair" });
	}
	checkOuterSpaces(value, report);
	checkWidth(value.length * 16 + 52, report);
	return value;
}

function normalizeItf(input: string, report: ValidationReport): string {
	const value = removeDigitGrouping(input);
	if (!checkRequiredText(report, value, LENGTH_RULE)) return value;
	if (/\D/.test(value)) {
		report.errors.push({ field: FIELD, code: "digitsOnly" });
	} else if (value.length < MIN_ITF_LENGTH || value.length % 2 === 1) {
		// Padding with a zero would encode another number.
		reportIncomplete(report, FIELD, "itfDigitCount");
	}
	checkWidth(value.length * 9 + 29, report);
	return value;
}

function normalizeCodabar(input: string, report: ValidationReport): string {
	const text = removeInvisibleMarks(convertDigitsToAscii(input)).replace(/\s/g, "").toUpperCase();
	const lacksGuards = /^[\d\-$:/.+]+$/.test(text);
	const value = lacksGuards ? `A${text}A` : text;
	if (!checkRequiredText(report, value, LENGTH_RULE)) return value;
	if (!/^[A-D][\d\-$:/.+]+[A-D]$/.test(value)) {
		const isIncomplete = /^[A-D][\d\-$:/.+]*$/.test(value);
		report.errors.push({ field: FIELD, code: "codabarCharacters", isIncomplete });
	} else if (value.length < MIN_CODABAR_LENGTH) {
		reportIncomplete(report, FIELD, "codabarTooShort");
	} else if (lacksGuards) {
		report.notices.push({ field: FIELD, code: "codabarGuardsAdded" });
	}
	checkWidth(value.length * 12 + 24, report);
	return value;
}

type FormatRules = {
	label: string;
	isNumeric: boolean;
	/** The digit groups printed under the bars. */
	grouping?: RegExp;
	normalize(input: string, report: ValidationReport): string;
};

function createGtinRules(label: string, length: number, grouping: RegExp): FormatRules {
	const normalize = (input: string, report: ValidationReport) =>
		normalizeGtin(input, length, report);
	return { label, isNumeric: true, grouping, normalize };
}

export const BARCODE_RULES: Record<BarcodeFormat, FormatRules> = {
	CODE128: { label: "Code 128", isNumeric: false, normalize: normalizeCode128 },
	EAN13: createGtinRules("EAN-13", 13, /^(\d)(\d{6})(\d{6})$/),
	EAN8: createGtinRules("EAN-8", 8, /^(\d{4})(\d{4})$/),
	UPCA: createGtinRules("UPC-A", 12, /^(\d)(\d{5})(\d{5})(\d)$/),
	CODE39: { label: "Code 39", isNumeric: false, normalize: normalizeCode39 },
	ITF: { label: "ITF", isNumeric: true, normalize: normalizeItf },
	CODABAR: { label: "Codabar", isNumeric: false, normalize: normalizeCodabar },
};

const schema = z.object({ format: z.enum(BARCODE_FORMATS), value: z.string() });

export type BarcodePayload = z.infer<typeof schema>;

export const barcodeDefinition: CardTypeDefinition<BarcodePayload> = {
	schema,
	emptyInput: { format: "CODE128", value: "" },
	normalize: ({ format, value }, report) => ({
		format,
		value: BARCODE_RULES[format].normalize(value, report),
	}),
	encode: ({ value }) => value,
	summarize: ({ format }) => BARCODE_RULES[format].label,
};

/** Groups the digits as they are printed, for a cashier who has to type them. */
export function formatBarcodeValue({ format, value }: BarcodePayload): string {
	return BARCODE_RULES[format].grouping?.exec(value)?.slice(1).join(" ") ?? value;
}
