import JsBarcode from "jsbarcode";
import { decodeLatin1 } from "../../bytes";
import type { Code } from "../code";
import { encodeWithBwip } from "./bwip";

const PRINTABLE_ASCII = /^[\x20-\x7E]*$/;
const STANDARD_CODE_39 = /^[0-9A-Z\-. $/+%]*$/;

/** `formatName` is jsbarcode's name for the format. */
export function encodeBars(formatName: string, { bytes }: Code): string[] {
	const target: { encodings: { data: string }[] } = { encodings: [] };
	try {
		JsBarcode(target, decodeLatin1(bytes), { format: formatName, flat: true });
	} catch {
		// jsbarcode's own message quotes the card content.
		throw new Error(`bytes are not valid for format ${formatName}`);
	}
	return [target.encodings.map(({ data }) => data).join("")];
}

/** jsbarcode takes some bytes above 127 for function characters, so it gets plain text only. */
export function encodeCode128(code: Code): string[] | null {
	const isPlainText = !code.isGs1 && PRINTABLE_ASCII.test(decodeLatin1(code.bytes));
	return isPlainText ? encodeBars("CODE128", code) : encodeWithBwip("code128", code);
}

/** Other characters can only have come from a scanner in Full ASCII mode. */
export function encodeCode39(code: Code): string[] | null {
	const isStandard = STANDARD_CODE_39.test(decodeLatin1(code.bytes));
	return isStandard ? encodeBars("CODE39", code) : encodeWithBwip("code39ext", code);
}

/** jsbarcode's 2:1 bar ratio fails to decode at many fractional module sizes; 3:1 does not. */
export function encodeCodabar(code: Code): string[] {
	const widenElements = (row: string) => row.replaceAll("11", "111").replaceAll("00", "000");
	return encodeBars("codabar", code).map(widenElements);
}
