import fc from "fast-check";
import type { CardContent, CardType } from "../domain/cards/cardSchema";
import { createContent, validatePayload } from "../domain/cards/payload";
import { WIFI_SECURITY_TYPES } from "../domain/cards/wifi";
import { type Code, GS1_SEPARATOR } from "../domain/symbols/code";
import type { SymbolFormat } from "../domain/symbols/formats";

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

/** Fragments that have a meaning in one of the encoded formats. */
const syntaxFragment = fc.constantFrom(
	...';,:"\\ &=?#%+@\n'.split(""),
	"\r\n",
	";P:",
	"\\n",
	"\nTEL:1",
	"&cc=x",
	"%20",
);

const typedText = fc.string({
	unit: fc.oneof(
		fc.string({ unit: "grapheme-ascii", maxLength: 3 }),
		fc.string({ unit: "grapheme", maxLength: 1 }),
		syntaxFragment,
	),
	maxLength: 20,
});

const phoneNumber = fc.stringMatching(/^\+?\d{3}[ -]?\d{4,10}$/);
const url = fc
	.tuple(fc.constantFrom("", "https://", "HTTP://"), fc.domain(), typedText)
	.map(([scheme, host, path]) => `${scheme}${host}/${path}`);

function createBarcodeInput(format: string, pattern: RegExp) {
	return fc.record({ format: fc.constant(format), value: fc.stringMatching(pattern) });
}

const INPUTS: Record<CardType, fc.Arbitrary<unknown>> = {
	wifi: fc.record({
		ssid: typedText,
		password: typedText,
		security: fc.constantFrom(...WIFI_SECURITY_TYPES),
		hidden: fc.boolean(),
	}),
	contact: fc.record(
		{
			fullName: typedText,
			org: typedText,
			title: typedText,
			phone: phoneNumber,
			secondPhone: phoneNumber,
			address: typedText,
			email: fc.emailAddress(),
			url,
		},
		{ requiredKeys: ["fullName"] },
	),
	url: fc.record({ url }),
	text: fc.record({ text: typedText }),
	email: fc.record(
		{ to: fc.emailAddress(), subject: typedText, body: typedText },
		{ requiredKeys: ["to"] },
	),
	phone: fc.record({ number: phoneNumber }),
	payment: fc.record({
		content: fc
			.tuple(fc.constantFrom("", "upi://pay?", "BCD\r\n002\r\n", "000201"), typedText)
			.map((parts) => parts.join("")),
	}),
	barcode: fc.oneof(
		createBarcodeInput("CODE128", /^[ -~]{1,40}$/),
		createBarcodeInput("CODE128", /^[a-zA-Z]?\d{1,12}[a-zA-Z]?\d{0,12}$/),
		createBarcodeInput("EAN13", /^[1-9]\d{11}$/),
		createBarcodeInput("EAN8", /^\d{7}$/),
		createBarcodeInput("UPCA", /^\d{11}$/),
		createBarcodeInput("UPCE", /^[01]\d{6}$/),
		createBarcodeInput("CODE93", /^[!-~]{1,20}$/),
		createBarcodeInput("CODE39", /^[0-9A-Z\-. $/+%]{1,20}$/),
		createBarcodeInput("ITF", /^(\d\d){2,12}$/),
		createBarcodeInput("CODABAR", /^[A-D][\d\-$:/.+]{2,16}[A-D]$/),
		fc.record({
			format: fc.constantFrom("QR", "AZTEC", "DATA_MATRIX", "PDF417"),
			value: typedText,
		}),
	),
};

/** Generates the normalised content of valid cards of `type`. */
export function createContentArbitrary(type: CardType): fc.Arbitrary<CardContent> {
	return INPUTS[type]
		.map((input) => validatePayload(type, input))
		.filter((validation) => validation.isValid)
		.map((validation) => createContent(type, validation.payload));
}

function createCodeArbitrary(
	format: SymbolFormat,
	bytes: fc.Arbitrary<Uint8Array>,
	isGs1 = false,
): fc.Arbitrary<Code> {
	return fc.record(
		{ format: fc.constant(format), bytes, isGs1: fc.constant(isGs1) },
		{ noNullPrototype: true },
	);
}

const matchBytes = (pattern: RegExp) =>
	fc.stringMatching(pattern).map((text) => new Uint8Array(Buffer.from(text, "latin1")));

const createBytes = (maxLength: number, max = 0xff) =>
	fc.uint8Array({ minLength: 1, maxLength, max, size: "max" });

/** A batch number, and after a separator an optional serial number. */
const gs1Bytes = matchBytes(/^10[0-9A-Za-z^!&/]{1,12}( 21[0-9A-Z]{1,12})?$/).map((bytes) =>
	bytes.map((byte) => (byte === " ".charCodeAt(0) ? GS1_SEPARATOR.charCodeAt(0) : byte)),
);

/** Arbitrary bytes for each format that takes them, and GS1 data for each that has the flag. */
export const CODE_ARBITRARIES: Record<string, fc.Arbitrary<Code>> = {
	QR: createCodeArbitrary("QR", createBytes(400)),
	AZTEC: createCodeArbitrary("AZTEC", createBytes(400)),
	DATA_MATRIX: createCodeArbitrary("DATA_MATRIX", createBytes(400)),
	PDF417: createCodeArbitrary("PDF417", createBytes(400)),
	CODE128: createCodeArbitrary("CODE128", createBytes(24)),
	CODE93: createCodeArbitrary("CODE93", createBytes(16, 0x7f)),
	CODE39: createCodeArbitrary("CODE39", matchBytes(/^[0-9A-Z\-. $/+%]{1,20}$/)),
	"GS1 QR": createCodeArbitrary("QR", gs1Bytes, true),
	"GS1 AZTEC": createCodeArbitrary("AZTEC", gs1Bytes, true),
	"GS1 DATA_MATRIX": createCodeArbitrary("DATA_MATRIX", gs1Bytes, true),
	"GS1 CODE128": createCodeArbitrary("CODE128", gs1Bytes, true),
};
