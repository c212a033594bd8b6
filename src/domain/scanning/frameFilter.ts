import { decodeLatin1 } from "../bytes";
import { FORMATS, isSymbolFormat } from "../symbols/formats";
import type { ScannedCode } from "./scannedCode";

/** Single frames misread digits, and Code 39, ITF and Codabar have no check digit. */
const REQUIRED_READ_COUNT = 3;

export function getScanKey({ format, bytes, isGs1 }: ScannedCode): string {
	return `${format} ${isGs1} ${decodeLatin1(bytes)}`;
}

export function removeDuplicateCodes(codes: ScannedCode[]): ScannedCode[] {
	return [...new Map(codes.map((code) => [getScanKey(code), code])).values()];
}

/**
 * Returns a function that takes the codes of each camera frame, and returns those to accept: none
 * until every linear code in the frame has been read identically three times in a row. Matrix and
 * stacked codes have error correction, so one read is enough.
 */
export function createFrameFilter(): (frameCodes: ScannedCode[]) => ScannedCode[] {
	let readCounts = new Map<string, number>();
	const isConfirmed = (code: ScannedCode) =>
		(isSymbolFormat(code.format) && FORMATS[code.format].kind !== "linear") ||
		(readCounts.get(getScanKey(code)) ?? 0) >= REQUIRED_READ_COUNT;

	return (frameCodes) => {
		// A frame without a read, such as a blurred one, contradicts nothing.
		if (frameCodes.length === 0) return [];
		const codes = removeDuplicateCodes(frameCodes);
		readCounts = new Map(codes.map(getScanKey).map((key) => [key, (readCounts.get(key) ?? 0) + 1]));
		return codes.every(isConfirmed) ? codes : [];
	};
}
