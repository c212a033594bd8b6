const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Zero-width and direction marks, which text copied from other apps often carries. */
const INVISIBLE_MARKS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** These are part of some words and emoji. No other mark has a meaning in a name or a password. */
const JOINERS = ["\u200C", "\u200D"];

export const LINE_BREAKS = /\r\n|\r|\n/g;

export function countCodePoints(text: string): number {
	return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text: string): boolean {
	return removeInvisibleMarks(text).trim() === "";
}

export function removeInvisibleMarks(text: string): string {
	return text.replace(INVISIBLE_MARKS, "");
}

export function removeMarksExceptJoiners(text: string): string {
	return text.replace(INVISIBLE_MARKS, (mark) => (JOINERS.includes(mark) ? mark : ""));
}

/** Removes outer whitespace and invisible marks, and leaves the rest verbatim. */
export function trimInvisibleCharacters(text: string): string {
	const visibleText = removeInvisibleMarks(text).trim();
	const startIndex = text.indexOf(visibleText.charAt(0));
	const endIndex = text.lastIndexOf(visibleText.slice(-1)) + 1;
	return visibleText === "" ? "" : text.slice(startIndex, endIndex);
}

/** Removes final control characters. A pattern anchored at the end would take quadratic time. */
export function trimFinalControlCharacters(text: string): string {
	let endIndex = text.length;
	while (/\p{Cc}/u.test(text.charAt(endIndex - 1))) endIndex--;
	return text.slice(0, endIndex);
}

export function removeDiacritics(text: string): string {
	return text.normalize("NFKD").replace(/[\u0300-\u036F]/g, "");
}

/** True for a lone surrogate, or for U+FFFD, which a decoder substitutes for invalid bytes. */
export function hasInvalidCodePoint(text: string): boolean {
	return /[\uD800-\uDFFF\uFFFD]/.test(text.replace(SURROGATE_PAIR, ""));
}

/** True for a control character other than tab, CR and LF. */
export function hasControlCharacter(text: string): boolean {
	return /\p{Cc}/u.test(text.replace(/[\t\r\n]/g, ""));
}

/** The distance from a full-width form, such as U+FF21, to its ASCII character. */
const FULL_WIDTH_OFFSET = 0xfee0;

/** Japanese and Chinese keyboards type full-width letters, digits and punctuation. */
export function convertFullWidthToAscii(text: string): string {
	return text.replace(/[\uFF01-\uFF5E]/g, (character) =>
		String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
	);
}

/** Maps full-width ASCII variants, and the decimal digits of every script, to ASCII. */
export function convertDigitsToAscii(text: string): string {
	const asciiDigits = new Map<string, string>();
	return convertFullWidthToAscii(text).replace(/(?![0-9])\p{Nd}/gu, (digit) => {
		const asciiDigit = asciiDigits.get(digit) ?? String(getDigitValue(digit));
		asciiDigits.set(digit, asciiDigit);
		return asciiDigit;
	});
}

/** Unicode allocates decimal digits in contiguous ranges that run from 0 to 9. */
function getDigitValue(digit: string): number {
	const codePoint = digit.codePointAt(0) ?? 0;
	let rangeStart = codePoint;
	while (/\p{Nd}/u.test(String.fromCodePoint(rangeStart - 1))) rangeStart--;
	return (codePoint - rangeStart) % 10;
}

/** Removes the whitespace, dashes and invisible marks that group a printed number. */
export function removeDigitGrouping(text: string): string {
	return removeInvisibleMarks(convertDigitsToAscii(text)).replace(/[\s\p{Pd}\u2212\u30FC]/gu, "");
}

export function getFirstLine(text: string): string {
	return text.trim().split(LINE_BREAKS, 1)[0] ?? "";
}

/** Joins the lines of `text` with spaces, and trims it. */
export function joinLines(text: string): string {
	return text.trim().replace(/[\t\r\n]+/g, " ");
}

/** "12345678" becomes "1234 5678". */
export function groupByFour(text: string): string {
	return text.replace(/.{4}(?=.)/g, "$& ");
}

/** Returns text that is not valid percent-encoding unchanged. */
export function decodePercentEncoding(text: string): string {
	try {
		return decodeURIComponent(text);
	} catch {
		return text;
	}
}

/** The decoded query parameters of `uri`, by lower-case name. */
export function parseQuery(uri: string): Map<string, string> {
	const query = /\?([^#]*)/.exec(uri)?.[1] ?? "";
	return new Map(
		query.split("&").map((parameter) => {
			const [name = "", ...valueParts] = parameter.split("=");
			return [name.toLowerCase(), decodePercentEncoding(valueParts.join("="))];
		}),
	);
}
