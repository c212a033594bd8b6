import type { Barcode, BarcodeFormat } from "react-native-vision-camera-barcode-scanner";
import { decodeLatin1, encodeUtf8 } from "@/domain/bytes";
import type { ScannedCode } from "@/domain/scanning/scannedCode";
import { GS1_SEPARATOR } from "@/domain/symbols/code";
import type { SymbolFormat } from "@/domain/symbols/formats";

const FORMATS_BY_SCANNER_NAME: Record<BarcodeFormat, SymbolFormat | "unknown"> = {
	"code-128": "CODE128",
	"code-39": "CODE39",
	"code-93": "CODE93",
	codabar: "CODABAR",
	"data-matrix": "DATA_MATRIX",
	"ean-13": "EAN13",
	"ean-8": "EAN8",
	itf: "ITF",
	"qr-code": "QR",
	"upc-a": "UPCA",
	"upc-e": "UPCE",
	"pdf-417": "PDF417",
	aztec: "AZTEC",
	unknown: "unknown",
};

/** How ML Kit reports a leading FNC1 in Code 128: github.com/googlesamples/mlkit/issues/162. */
const GS1_128_PREFIX = "]C1";

/** An application identifier, then printable characters and separators. */
const GS1_CONTENT = new RegExp(`^\\d\\d[!-z${GS1_SEPARATOR}]+$`);

/** Code 93's own characters, and pairs of a shift character and a capital. */
const SHIFTED_CODE_93 = /^(?:[\dA-Z\-. $/+%]|[a-d][A-Z])*$/;

/** What the (%) shift makes of A to Z. */
const PERCENT_SHIFT_CHARACTERS = "\x1B\x1C\x1D\x1E\x1F;<=>?[\\]^_{|}~\x7F\0@`\x7F\x7F\x7F";

/** What the other shifts, ($), (/) and (+), add to a capital's character code. */
const SHIFT_OFFSETS: Record<string, number> = { a: -64, c: -32, d: 32 };

/**
 * ML Kit leaves Code 93's four shift characters unresolved, as "a" to "d", so "123_456" arrives as
 * "123bO456": github.com/googlesamples/mlkit/issues/560.
 */
function resolveCode93Shifts(text: string): string {
	return text.replace(/([a-d])([A-Z])/g, (_, shift: string, capital: string) => {
		const offset = SHIFT_OFFSETS[shift];
		return offset === undefined
			? PERCENT_SHIFT_CHARACTERS.charAt(capital.charCodeAt(0) - "A".charCodeAt(0))
			: String.fromCharCode(capital.charCodeAt(0) + offset);
	});
}

/**
 * Elsewhere ML Kit reports a leading FNC1 as 0x1D, which binary content can also start with. In a
 * QR code FNC1 is a mode, not a character, so a leading 0x1D there is content.
 */
function getGs1PrefixLength(format: string, text: string): number {
	if (format === "CODE128" && text.startsWith(GS1_128_PREFIX)) return GS1_128_PREFIX.length;
	const hasFnc1Character = format === "CODE128" || format === "DATA_MATRIX" || format === "AZTEC";
	const isGs1 =
		hasFnc1Character && text.startsWith(GS1_SEPARATOR) && GS1_CONTENT.test(text.slice(1));
	return isGs1 ? GS1_SEPARATOR.length : 0;
}

function convertBarcode({ format: scannerName, rawBytes, rawValue }: Barcode): ScannedCode {
	const format = FORMATS_BY_SCANNER_NAME[scannerName];
	// Either can be absent, and `rawValue` is only defined for UTF-8 content.
	const bytes = rawBytes ? new Uint8Array(rawBytes) : encodeUtf8(rawValue ?? "");
	const text = decodeLatin1(bytes);
	if (format === "CODE93" && SHIFTED_CODE_93.test(text)) {
		return { format, bytes: encodeUtf8(resolveCode93Shifts(text)), isGs1: false };
	}
	const prefixLength = getGs1PrefixLength(format, text);
	return { format, bytes: bytes.slice(prefixLength), isGs1: prefixLength > 0 };
}

/** Removes what ML Kit adds to each code's content, and leaves out codes that it could not read. */
export function convertBarcodes(barcodes: Barcode[]): ScannedCode[] {
	return barcodes.map(convertBarcode).filter(({ bytes }) => bytes.length > 0);
}
