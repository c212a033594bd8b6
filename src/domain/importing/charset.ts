import { getBOMEncoding, normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
import { utf16fromString } from "@exodus/bytes/utf16.js";
import { truncateName } from "../cards/cardName";
import { ImportError, type Rejection } from "./importResult";

/** The default of Catima and of passes. */
export const LATIN1 = "ISO-8859-1";

/** The web's encoding standard reads these names as windows-1252, which barcodes do not. */
const LATIN1_NAMES = /^(?:iso[-_ ]?8859[-_ ]?1|latin-?1)$/;

/** Reads UTF-8, or UTF-16 with a byte-order mark. Throws rather than replace a character. */
export function decodeFileText(bytes: Uint8Array): string {
	try {
		return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
	} catch {
		throw new ImportError("notUnicode");
	}
}

/** The encoder throws for a character that `charset` lacks. */
function findEncoder(charset: string): ((text: string) => Uint8Array) | null {
	const name = charset.trim().toLowerCase();
	// Java, which Catima and most issuers use, writes plain UTF-16 big-endian with a byte-order mark.
	if (name === "utf-16") return (text) => utf16fromString(`\uFEFF${text}`, "uint8-be");
	const encoding = LATIN1_NAMES.test(name) ? "iso-8859-1" : normalizeEncoding(name);
	if (encoding === "utf-8") return utf8fromString;
	if (encoding === "utf-16be") return (text) => utf16fromString(text, "uint8-be");
	if (encoding === "utf-16le") return (text) => utf16fromString(text, "uint8-le");
	try {
		return createSinglebyteEncoder(encoding ?? name);
	} catch {
		// The tables of Shift JIS and the other multi-byte charsets would add 180 KB to the app.
		return null;
	}
}

/** Returns the bytes of `text` in `charset`. It never substitutes a character. */
export function encodeText(text: string, charset: string): Uint8Array | Rejection {
	const params = { charset: truncateName(charset) };
	const encode = findEncoder(charset);
	if (!encode) return { reason: "unsupportedCharset", params };
	try {
		return encode(text);
	} catch {
		return { reason: "charsetMismatch", params };
	}
}
