import { decodeLatin1 } from "../bytes";
import type { Code } from "./code";
import { FORMATS } from "./formats";

export type CodeProblem = "empty" | "tooLong" | "invalid";

/** The characters besides digits that each format's most compact text mode holds. */
const QR_TEXT = /[A-Z $%*+\-./:]/g;
const OTHER_TEXT = /[\t\n\r\x20-\x2F\x3A-\x7E]/g;

/** Allows for rounding in the sum of three fractions. */
const TOLERANCE = 1e-9;

/**
 * True when no encoding of `code` fits. This is a lower bound that needs no encoder: mixed content
 * just above the capacity passes it, and `createSymbol` refuses that.
 */
export function exceedsCapacity({ format, bytes }: Code): boolean {
	const { capacity } = FORMATS[format];
	if (bytes.length <= capacity.byteCount) return false;
	if (bytes.length > capacity.digitCount) return true;
	const text = decodeLatin1(bytes);
	const digitCount = text.match(/\d/g)?.length ?? 0;
	const textCount = text.match(format === "QR" ? QR_TEXT : OTHER_TEXT)?.length ?? 0;
	const otherCount = bytes.length - digitCount - textCount;
	const usedFraction =
		digitCount / capacity.digitCount +
		textCount / capacity.textCount +
		otherCount / capacity.byteCount;
	return usedFraction > 1 + TOLERANCE;
}

/** Why `code` cannot be drawn, as far as that is known without running an encoder. */
export function findCodeProblem(code: Code): CodeProblem | null {
	if (code.bytes.length === 0) return "empty";
	if (exceedsCapacity(code)) return "tooLong";
	const { isValidContent, supportsGs1 } = FORMATS[code.format];
	if (code.isGs1 && !supportsGs1) return "invalid";
	return isValidContent?.(decodeLatin1(code.bytes), code.isGs1) === false ? "invalid" : null;
}
