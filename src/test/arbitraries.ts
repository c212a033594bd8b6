import fc from "fast-check";
import {
	type CardContent,
	type CardType,
	createContent,
	validatePayload,
} from "../domain/cards/payload";
import { WIFI_SECURITY_TYPES } from "../domain/cards/wifi";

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

export const typedText = fc.string({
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
		createBarcodeInput("EAN13", /^\d{12}$/),
		createBarcodeInput("EAN8", /^\d{7}$/),
		createBarcodeInput("UPCA", /^\d{11}$/),
		createBarcodeInput("CODE39", /^[0-9A-Z\-. $/+%]{1,20}$/),
		createBarcodeInput("ITF", /^(\d\d){2,12}$/),
		createBarcodeInput("CODABAR", /^([A-D][\d\-$:/.+]{2,16}[A-D]|\d{2,16})$/),
	),
};

/** Generates the normalised content of valid cards of `type`. */
export function createContentArbitrary(type: CardType): fc.Arbitrary<CardContent> {
	return INPUTS[type]
		.map((input) => validatePayload(type, input))
		.filter((validation) => validation.isValid)
		.map((validation) => createContent(type, validation.payload));
}
