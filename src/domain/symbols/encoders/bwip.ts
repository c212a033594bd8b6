// The "generic" entry has the same encoders, but Node cannot load it from CommonJS.
import bwip from "bwip-js/browser";
import { decodeLatin1 } from "../../bytes";
import { type Code, GS1_SEPARATOR } from "../code";

/**
 * bwip-js has no error types. Its messages start with the name of the failed check, except when
 * Aztec's bit stuffing overflows the chosen symbol and leaves a negative number of check words.
 */
const CAPACITY_ERROR =
	/NoValidSymbol|TooLong|TooLarge|TooMuchData|insufficientCapacity|invalid array length/i;

/** With `parsefnc`, "^FNC1" is the function character and "^^" is a caret. */
function markFunctionCharacters(text: string, encoderName: string): string {
	// A QR code holds the separator as a byte. Two of its FNC1 in a row would read as "%".
	const separator = encoderName === "qrcode" ? GS1_SEPARATOR : "^FNC1";
	return `^FNC1${text.replaceAll("^", "^^").replaceAll(GS1_SEPARATOR, separator)}`;
}

/** `widths` alternates between bars and spaces, starting with a bar. */
function convertBarWidths(widths: number[]): string {
	return widths.map((width, index) => (index % 2 === 0 ? "1" : "0").repeat(width)).join("");
}

function splitRows(modules: number[], columnCount: number): string[] {
	return Array.from({ length: modules.length / columnCount }, (_, rowIndex) =>
		modules.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).join(""),
	);
}

/** `encoderName` and `options` are those of BWIPP. Returns null if `code` exceeds the capacity. */
export function encodeWithBwip(
	encoderName: string,
	{ bytes, isGs1 }: Code,
	options: Record<string, string | number | boolean> = {},
): string[] | null {
	const content = decodeLatin1(bytes);
	const text = isGs1 ? markFunctionCharacters(content, encoderName) : content;
	let output: ReturnType<typeof runEncoder>;
	try {
		output = runEncoder(encoderName, text, { ...options, binarytext: true, parsefnc: isGs1 });
	} catch (error) {
		if (CAPACITY_ERROR.test(String(error))) return null;
		// The library's own message can quote the card content.
		throw new Error(`bytes are not valid for encoder ${encoderName}`);
	}
	if (!output) throw new Error(`encoder ${encoderName} returned no symbol`);
	return "sbs" in output ? [convertBarWidths(output.sbs)] : splitRows(output.pixs, output.pixx);
}

function runEncoder(encoderName: string, text: string, options: bwip.BwippOptions) {
	return bwip.raw(encoderName, text, options)[0];
}
