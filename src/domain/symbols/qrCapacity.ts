import { encodeUtf8 } from "../text";

/** Capacity of version 40 at error-correction level M (ISO/IEC 18004, table 7). */
const MAX_DATA_BIT_COUNT = 18_672;
const MAX_DIGIT_COUNT = 5596;
const MAX_BYTE_COUNT = 2331;

/** The mode indicator and the shortest character count field of version 40. */
const MIN_HEADER_BIT_COUNT = 17;

/** True when `text` fits in a QR code as a single byte-mode segment. */
export function fitsQrByteMode(text: string): boolean {
	return encodeUtf8(text).length <= MAX_BYTE_COUNT;
}

/**
 * True when no segmentation of `text` fits in a QR code. This is a lower bound that needs no
 * encoder: mixed content just above capacity passes it, and `createSymbol` refuses that.
 */
export function exceedsQrCapacity(text: string): boolean {
	if (text.length > MAX_DIGIT_COUNT) return true;
	const digitCount = text.match(/\d/g)?.length ?? 0;
	const alphanumericCount = text.match(/[A-Z $%*+\-./:]/g)?.length ?? 0;
	const byteCount = encodeUtf8(text).length - digitCount - alphanumericCount;
	const bitCount = (digitCount * 10) / 3 + alphanumericCount * 5.5 + byteCount * 8;
	return MIN_HEADER_BIT_COUNT + bitCount > MAX_DATA_BIT_COUNT;
}
