import { FORMATS, type SymbolFormat } from "../symbols/formats";
import { groupByFour } from "../text";
import { detectFormat } from "./barcodes/formatCandidates";
import { encodeGs1 } from "./barcodes/gs1";
import { VALUE_RULES } from "./barcodes/valueRules";
import type { Payload } from "./cardSchema";
import type { CardTypeDefinition } from "./definition";

/** No linear format fits a longer value in the widest widget at a size that scans. */
const MAX_WIDGET_VALUE_LENGTH = 28;

/** Shorter numbers are easy to read as they are. */
const MIN_GROUPED_DIGIT_COUNT = 8;

/** The digit groups printed under the bars. */
const PRINTED_GROUPS: Partial<Record<SymbolFormat, RegExp>> = {
	EAN13: /^(\d)(\d{6})(\d{6})$/,
	UPCA: /^(\d)(\d{5})(\d{5})(\d)$/,
	UPCE: /^(\d)(\d{6})(\d)$/,
};

function encodeValue({ value, isGs1 }: Payload<"barcode">): string {
	return isGs1 ? encodeGs1(value) : value;
}

export const barcodeDefinition: CardTypeDefinition<"barcode"> = {
	emptyInput: { value: "" },
	// The letters stay out of the field, so that they cannot end up in another format.
	createInput(payload) {
		const [, start, digits, stop] = /^([A-D])(.+)([A-D])$/.exec(payload.value) ?? [];
		const hasGuards = payload.format === "CODABAR" && digits !== undefined;
		return hasGuards ? { ...payload, value: digits, guards: `${start}${stop}` } : payload;
	},
	affectsOtherFields: () => true,
	normalize(input, report) {
		const format = input.format ?? detectFormat(input.value);
		if (!format) {
			report.errors.push({ field: "format", code: "formatRequired" });
			return { format: "CODE128", value: input.value };
		}
		const payload = { format, ...VALUE_RULES[format](input, report) };
		if (
			FORMATS[format].kind === "linear" &&
			encodeValue(payload).length > MAX_WIDGET_VALUE_LENGTH
		) {
			report.notices.push({ field: "value", code: "tooWideForWidget" });
		}
		return payload;
	},
	encode: encodeValue,
	summarize: ({ value }) => value,
	listSearchTerms: ({ value }) => [value],
	listValues: () => [],
};

/** Groups a long number, as `format` prints it if it has groups, for a cashier who types it. */
export function groupDigits(text: string, format?: SymbolFormat): string {
	const printedGroups = format && PRINTED_GROUPS[format]?.exec(text)?.slice(1);
	if (printedGroups) return printedGroups.join(" ");
	return /^\d+$/.test(text) && text.length >= MIN_GROUPED_DIGIT_COUNT ? groupByFour(text) : text;
}
