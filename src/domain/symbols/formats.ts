import { calculateUpcECheckDigit, hasValidCheckDigit } from "./checkDigit";
import type { Code } from "./code";
import { encodeAztec } from "./encoders/aztec";
import { encodeWithBwip } from "./encoders/bwip";
import { encodeBars, encodeCodabar, encodeCode39, encodeCode128 } from "./encoders/jsBarcode";
import { encodePdf417 } from "./encoders/pdf417";
import { encodeQrCode } from "./encoders/qrCode";

/** In the order that the editor lists them. */
export const SYMBOL_FORMATS = [
	"CODE128",
	"EAN13",
	"EAN8",
	"UPCA",
	"UPCE",
	"CODE39",
	"CODE93",
	"ITF",
	"CODABAR",
	"QR",
	"AZTEC",
	"DATA_MATRIX",
	"PDF417",
] as const;

export type SymbolFormat = (typeof SYMBOL_FORMATS)[number];

export const SYMBOL_KINDS = ["linear", "stacked", "matrix"] as const;

export type SymbolKind = (typeof SYMBOL_KINDS)[number];

/** The most bytes that the largest symbol holds, by what they are. */
export type Capacity = { digitCount: number; textCount: number; byteCount: number };

export type FormatDefinition = {
	/** The same in every language. */
	label: string;
	kind: SymbolKind;
	/** In modules, on each side. */
	quietZone: number;
	/** The smallest module, in dp, that a phone camera reads from another phone's screen. */
	minModuleSize: number;
	capacity: Capacity;
	supportsGs1?: boolean;
	/** Takes the bytes as Latin-1 text. Absent for a format that holds any bytes. */
	isValidContent?(text: string, isGs1: boolean): boolean;
	/** Returns rows of "0" (light) and "1" (dark), or null if the content exceeds the capacity. */
	encode(code: Code): string[] | null;
};

/** No standard limits most linear formats. No phone screen shows more than this. */
const MAX_LINEAR_LENGTH = 200;

const LINEAR = {
	kind: "linear",
	quietZone: 10,
	minModuleSize: 1.3,
	capacity: {
		digitCount: MAX_LINEAR_LENGTH,
		textCount: MAX_LINEAR_LENGTH,
		byteCount: MAX_LINEAR_LENGTH,
	},
} as const;

const MATRIX = { kind: "matrix", quietZone: 2, minModuleSize: 1.75, supportsGs1: true } as const;

const isAscii = (text: string) => !/[\x80-\xFF]/.test(text);

/** Each `encode` is a function literal, so that Metro evaluates an encoder only when it is called. */
export const FORMATS: Record<SymbolFormat, FormatDefinition> = {
	CODE128: {
		...LINEAR,
		label: "Code 128",
		supportsGs1: true,
		encode: (code) => encodeCode128(code),
	},
	EAN13: {
		...LINEAR,
		label: "EAN-13",
		quietZone: 11,
		isValidContent: (text) => /^\d{13}$/.test(text) && hasValidCheckDigit(text),
		encode: (code) => encodeBars("EAN13", code),
	},
	EAN8: {
		...LINEAR,
		label: "EAN-8",
		quietZone: 7,
		isValidContent: (text) => /^\d{8}$/.test(text) && hasValidCheckDigit(text),
		encode: (code) => encodeBars("EAN8", code),
	},
	UPCA: {
		...LINEAR,
		label: "UPC-A",
		quietZone: 9,
		isValidContent: (text) => /^\d{12}$/.test(text) && hasValidCheckDigit(text),
		encode: (code) => encodeBars("UPC", code),
	},
	UPCE: {
		...LINEAR,
		label: "UPC-E",
		quietZone: 9,
		isValidContent: (text) =>
			/^[01]\d{7}$/.test(text) && hasValidCheckDigit(text, calculateUpcECheckDigit),
		encode: (code) => encodeWithBwip("upce", code),
	},
	CODE39: {
		...LINEAR,
		label: "Code 39",
		isValidContent: isAscii,
		encode: (code) => encodeCode39(code),
	},
	CODE93: {
		...LINEAR,
		label: "Code 93",
		isValidContent: isAscii,
		encode: (code) => encodeWithBwip("code93ext", code, { includecheck: true }),
	},
	ITF: {
		...LINEAR,
		label: "ITF",
		isValidContent: (text) => /^(?:\d\d)+$/.test(text),
		encode: (code) => encodeBars("ITF", code),
	},
	CODABAR: {
		...LINEAR,
		label: "Codabar",
		isValidContent: (text) => /^[A-D][\d\-$:/.+]+[A-D]$/.test(text),
		encode: (code) => encodeCodabar(code),
	},
	QR: {
		...MATRIX,
		label: "QR code",
		quietZone: 4,
		// At error-correction level M. Only capitals count as text.
		capacity: { digitCount: 5596, textCount: 3391, byteCount: 2331 },
		// In GS1 mode bwip-js doubles every "%", which scanners undo only in alphanumeric segments.
		isValidContent: (text, isGs1) => !(isGs1 && text.includes("%")),
		encode: (code) => encodeQrCode(code),
	},
	AZTEC: {
		...MATRIX,
		label: "Aztec",
		// At 5% error correction. The encoder limits the bytes.
		capacity: { digitCount: 4729, textCount: 3784, byteCount: 2078 },
		encode: (code) => encodeAztec(code),
	},
	DATA_MATRIX: {
		...MATRIX,
		label: "Data Matrix",
		capacity: { digitCount: 3116, textCount: 2335, byteCount: 1556 },
		encode: (code) => encodeWithBwip("datamatrix", code),
	},
	PDF417: {
		label: "PDF417",
		kind: "stacked",
		quietZone: 2,
		minModuleSize: 1.3,
		capacity: { digitCount: 2710, textCount: 1850, byteCount: 1108 },
		encode: (code) => encodePdf417(code),
	},
};

export function isSymbolFormat(name: string): name is SymbolFormat {
	return SYMBOL_FORMATS.some((format) => format === name);
}
