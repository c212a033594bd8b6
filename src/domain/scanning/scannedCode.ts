import { decodeCodeBytes, decodeLatin1 } from "../bytes";
import { suggestCardName } from "../cards/cardInput";
import type { CardContent } from "../cards/cardSchema";
import { createContentSymbol, createRawCode, isBinaryText } from "../cards/content";
import { createPayloadInput } from "../cards/payload";
import { type CodeProblem, findCodeProblem } from "../symbols/capacity";
import type { Code } from "../symbols/code";
import { FORMATS, isSymbolFormat, type SymbolFormat } from "../symbols/formats";
import { parseCodeText } from "./parseCodeText";

/** `format` is a `SymbolFormat`, or the scanner's own name for a format that the app lacks. */
export type ScannedCode = Omit<Code, "format"> & { format: string };

export type RefusalReason = CodeProblem | "unsupportedFormat";

export type ScanOutcome =
	| { isAccepted: true; content: CardContent; name: string }
	| { isAccepted: false; reason: RefusalReason };

/** Below this share of a format's byte capacity, any content fits. */
const CERTAIN_FIT_RATIO = 0.75;

const UPC_A_LENGTH = 12;
const CODABAR_WITHOUT_GUARDS = /^[\d\-$:/.+]+$/;

/** A UPC-A is an EAN-13 that starts with 0, and scanners report either name for either length. */
function resolveFormat(format: SymbolFormat, byteCount: number): SymbolFormat {
	if (format !== "UPCA" && format !== "EAN13") return format;
	return byteCount === UPC_A_LENGTH ? "UPCA" : "EAN13";
}

function describeBytes({ format, bytes, isGs1 }: Code): CardContent {
	const text = decodeCodeBytes(bytes);
	const isBinary = isBinaryText(text);
	if (FORMATS[format].kind !== "linear" && !isGs1) {
		const structuredContent = parseCodeText(text);
		if (structuredContent) return structuredContent;
		if (format === "QR" && !isBinary) return { type: "text", payload: { text } };
	}
	return { type: "barcode", payload: { format, value: isBinary ? "" : text } };
}

/** Like `interpretScannedCode`, but it never encodes, so it accepts content just above capacity. */
export function interpretCode({ format, bytes, isGs1 }: ScannedCode): ScanOutcome {
	if (!isSymbolFormat(format)) return { isAccepted: false, reason: "unsupportedFormat" };
	const code = {
		format: resolveFormat(format, bytes.length),
		bytes,
		isGs1: isGs1 && FORMATS[format].supportsGs1 === true,
	};
	const problem = findCodeProblem(code);
	if (problem) return { isAccepted: false, reason: problem };
	const content = { ...describeBytes(code), rawCode: createRawCode(code) };
	const name = suggestCardName(content.type, createPayloadInput(content.type, content.payload));
	return { isAccepted: true, content, name };
}

/** Returns a card that draws exactly `code`, with a name if it has a safe one, or why there is none. */
export function interpretScannedCode(code: ScannedCode): ScanOutcome {
	const { format, bytes } = code;
	// Some scanners omit the start and stop letters. Without a raw code, the editor asks for them.
	if (format === "CODABAR" && CODABAR_WITHOUT_GUARDS.test(decodeLatin1(bytes))) {
		const payload = { format: "CODABAR", value: decodeLatin1(bytes) } as const;
		return { isAccepted: true, content: { type: "barcode", payload }, name: "" };
	}
	const outcome = interpretCode(code);
	if (!outcome.isAccepted || !isSymbolFormat(format)) return outcome;
	const isNearCapacity = bytes.length > FORMATS[format].capacity.byteCount * CERTAIN_FIT_RATIO;
	const isTooLong = isNearCapacity && createContentSymbol(outcome.content).isTooLong;
	return isTooLong ? { isAccepted: false, reason: "tooLong" } : outcome;
}
