import { latin1toString } from "@exodus/bytes/single-byte.js";
import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

export function encodeUtf8(text: string): Uint8Array {
	return utf8fromStringLoose(text);
}

/** Returns null unless `bytes` is well-formed UTF-8. A byte-order mark is kept. */
export function decodeUtf8(bytes: Uint8Array): string | null {
	try {
		return utf8toString(bytes);
	} catch {
		return null;
	}
}

/** ISO-8859-1: one character per byte, so that patterns and encoders can work on any bytes. */
export function decodeLatin1(bytes: Uint8Array): string {
	return latin1toString(bytes);
}

/** Reads a code's bytes as UTF-8, or else as ISO-8859-1, the default of every format. */
export function decodeCodeBytes(bytes: Uint8Array): string {
	return decodeUtf8(bytes) ?? decodeLatin1(bytes);
}
