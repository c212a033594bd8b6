import { MAX_BARCODE_LENGTH } from "../cards/barcode";
import { truncateName } from "../cards/cardName";
import { type CardContent, summarizePayload } from "../cards/payload";
import { MAX_TEXT_LENGTH } from "../cards/text";
import type { SymbolFormat } from "../symbols/symbol";
import { countCodePoints, hasBrokenCharacter, hasControlCharacter } from "../text";
import { GS1_PREFIX, parseScannedCode } from "./parseScannedCode";

/** Formats that the scanner recognises and no card can draw, with their display names. */
const UNSUPPORTED_FORMAT_LABELS = {
	AZTEC: "Aztec",
	DATA_MATRIX: "Data Matrix",
	PDF417: "PDF417",
	UPCE: "UPC-E",
	CODE93: "Code 93",
};

export type UnsupportedFormat = keyof typeof UNSUPPORTED_FORMAT_LABELS;

export type ScannedCode = { format: SymbolFormat | UnsupportedFormat; text: string };

export type RefusalReason = "unsupportedFormat" | "gs1" | "binary" | "tooLong" | "invalid";

export type ScanOutcome =
	| { isAccepted: true; content: CardContent; name: string }
	| { isAccepted: false; reason: RefusalReason; formatLabel?: string };

const GS1_GROUP_SEPARATOR = "\u001D";

function isUnsupportedFormat(format: ScannedCode["format"]): format is UnsupportedFormat {
	return format in UNSUPPORTED_FORMAT_LABELS;
}

function getRefusalReason({ format, text }: ScannedCode): RefusalReason {
	if (hasBrokenCharacter(text)) return "binary";
	if (text.startsWith(GS1_PREFIX) || text.includes(GS1_GROUP_SEPARATOR)) return "gs1";
	if (hasControlCharacter(text)) return "binary";
	const maxLength = format === "QR" ? MAX_TEXT_LENGTH : MAX_BARCODE_LENGTH;
	return countCodePoints(text) > maxLength ? "tooLong" : "invalid";
}

function suggestCardName(content: CardContent): string {
	const summary =
		content.type === "barcode"
			? content.payload.value
			: summarizePayload(content.type, content.payload);
	const name = content.type === "url" ? summary.replace(/([^/:])[/?#].*/, "$1") : summary;
	return truncateName(name);
}

/** Returns the card for `code` with a suggested name, or the reason why there is none. */
export function interpretScannedCode(code: ScannedCode): ScanOutcome {
	const { format, text } = code;
	if (isUnsupportedFormat(format)) {
		const formatLabel = UNSUPPORTED_FORMAT_LABELS[format];
		return { isAccepted: false, reason: "unsupportedFormat", formatLabel };
	}
	const content = parseScannedCode(format, text);
	return content
		? { isAccepted: true, content, name: suggestCardName(content) }
		: { isAccepted: false, reason: getRefusalReason(code) };
}
