// Catima stores text and draws it with ZXing's writers, which complete or reinterpret some values.
import { truncateName } from "../../cards/cardName";
import type { CardContent } from "../../cards/cardSchema";
import { getCode } from "../../cards/content";
import { findCodeProblem } from "../../symbols/capacity";
import { calculateCheckDigit, calculateUpcECheckDigit } from "../../symbols/checkDigit";
import { GS1_SEPARATOR } from "../../symbols/code";
import { FORMATS, type SymbolFormat } from "../../symbols/formats";
import { encodeText, LATIN1 } from "../charset";
import type { Rejection } from "../importResult";
import { createCodeContent, createCodeRejection, isRejection } from "../records";
import type { CatimaFields } from "./catimaTable";

const FORMATS_BY_TYPE = new Map<string, SymbolFormat>([
	["AZTEC", "AZTEC"],
	["CODABAR", "CODABAR"],
	["CODE_39", "CODE39"],
	["CODE_93", "CODE93"],
	["CODE_128", "CODE128"],
	["DATA_MATRIX", "DATA_MATRIX"],
	["EAN_8", "EAN8"],
	["EAN_13", "EAN13"],
	["ITF", "ITF"],
	["PDF_417", "PDF417"],
	["QR_CODE", "QR"],
	["UPC_A", "UPCA"],
	["UPC_E", "UPCE"],
]);

const UNSUPPORTED_TYPE_LABELS = new Map([
	["MAXICODE", "MaxiCode"],
	["RSS_14", "GS1 DataBar"],
	["RSS_EXPANDED", "GS1 DataBar Expanded"],
]);

/** The lengths include the check digit. */
export const GTIN_RULES: Partial<
	Record<SymbolFormat, { length: number; calculate(dataDigits: string): string }>
> = {
	EAN13: { length: 13, calculate: calculateCheckDigit },
	EAN8: { length: 8, calculate: calculateCheckDigit },
	UPCA: { length: 12, calculate: calculateCheckDigit },
	UPCE: { length: 8, calculate: calculateUpcECheckDigit },
};

/** The other writers ignore the card's charset. */
const FORMATS_WITH_CHARSET: SymbolFormat[] = ["QR", "AZTEC", "PDF417"];

/** ZXing's escape for Code 128's function character 1. It draws no other text outside ASCII. */
const FNC1_ESCAPE = "\xF1";

/** Older names for Codabar's start and stop letters. */
const ALTERNATIVE_GUARDS: Record<string, string> = { T: "A", N: "B", "*": "C", E: "D" };

function normalizeType({ barcodetype }: CatimaFields): string {
	return barcodetype.trim().toUpperCase();
}

export function findCatimaFormat(fields: CatimaFields): SymbolFormat | undefined {
	return FORMATS_BY_TYPE.get(normalizeType(fields));
}

export function hasBarcode(fields: CatimaFields): boolean {
	return normalizeType(fields) !== "";
}

/** The text that the card's code holds. */
export function getCodeText(fields: CatimaFields): string {
	const { cardid, barcodeid } = fields;
	return hasBarcode(fields) ? barcodeid || cardid : cardid || barcodeid;
}

function addCodabarGuards(text: string): string {
	const upperCaseText = text.replace(/[a-z]/g, (letter) => letter.toUpperCase());
	if (/^[TN*E].*[TN*E]$/.test(upperCaseText)) {
		return upperCaseText.replace(/^.|.$/g, (guard) => ALTERNATIVE_GUARDS[guard] ?? guard);
	}
	return /^[A-D]/.test(upperCaseText) ? upperCaseText : `A${text}A`;
}

function completeText(text: string, format: SymbolFormat): string {
	if (format === "CODABAR") return addCodabarGuards(text);
	const rule = GTIN_RULES[format];
	const lacksCheckDigit = rule && text.length === rule.length - 1 && /^\d+$/.test(text);
	return lacksCheckDigit ? text + rule.calculate(text) : text;
}

function createBarcodeContent(text: string, format: SymbolFormat, charset: string) {
	const isGs1 = format === "CODE128" && text.startsWith(FNC1_ESCAPE);
	const codeText =
		format === "CODE128"
			? text.slice(isGs1 ? 1 : 0).replaceAll(FNC1_ESCAPE, GS1_SEPARATOR)
			: completeText(text, format);
	if (FORMATS[format].kind === "linear" && /[\x80-\uFFFF]/.test(codeText)) {
		return createCodeRejection("invalid", format);
	}
	const bytes = encodeText(codeText, (FORMATS_WITH_CHARSET.includes(format) && charset) || LATIN1);
	return isRejection(bytes) ? bytes : createCodeContent({ format, bytes, isGs1 });
}

function createNumberContent(text: string): CardContent | Rejection {
	const content = { type: "text", payload: { text } } as const;
	const problem = findCodeProblem(getCode(content));
	return problem ? createCodeRejection(problem, "QR") : content;
}

/** Returns the content that scans as Catima's code does, or a text for a card without a code. */
export function createCatimaContent(fields: CatimaFields): CardContent | Rejection {
	const text = getCodeText(fields);
	if (text === "") return { reason: "noCode" };
	if (!hasBarcode(fields)) return createNumberContent(text);
	const format = findCatimaFormat(fields);
	if (format) return createBarcodeContent(text, format, fields.barcodeencoding.trim());
	const label = UNSUPPORTED_TYPE_LABELS.get(normalizeType(fields));
	const params = { format: label ?? truncateName(fields.barcodetype) };
	return { reason: "unsupportedFormat", params };
}
