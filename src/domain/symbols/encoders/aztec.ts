import { decodeLatin1 } from "../../bytes";
import type { Code } from "../code";
import { encodeWithBwip } from "./bwip";

/** The longest binary shift. bwip-js does not start another, and silently corrupts a longer run. */
const MAX_BINARY_RUN_LENGTH = 2078;

/** So many characters of one text mode always repay the end of a binary shift. */
const TEXT_RUN_LENGTH = 16;
const TEXT_RUN = /\d{16}|[A-Z ]{16}|[a-z ]{16}/;

/** In percent. It is used only when the default of 23 does not fit. */
const MIN_ERROR_CORRECTION = 5;

function canOverflowBinaryRun({ bytes }: Code): boolean {
	if (bytes.length <= MAX_BINARY_RUN_LENGTH) return false;
	const parts = decodeLatin1(bytes).split(TEXT_RUN);
	return parts.some((part) => part.length > MAX_BINARY_RUN_LENGTH - TEXT_RUN_LENGTH);
}

export function encodeAztec(code: Code): string[] | null {
	if (canOverflowBinaryRun(code)) return null;
	return (
		encodeWithBwip("azteccode", code) ??
		encodeWithBwip("azteccode", code, { eclevel: MIN_ERROR_CORRECTION })
	);
}
