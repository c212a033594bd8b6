import { createRandomBytes, createScannedContent, SAMPLE_CONTENTS } from "@/test/fixtures";
import {
	describeContent,
	getBarcodeNumber,
	getCardIcon,
	listCardValues,
	summarizeCard,
} from "./description";

const { wifi, contact, url, text, payment, code128, ean13, codabar, aztec, dataMatrix } =
	SAMPLE_CONTENTS;
const binaryTicket = createScannedContent("AZTEC", createRandomBytes(400));
const createText = (value) => ({ type: "text", payload: { text: value } });
const listPairs = (card) => listCardValues(card).map(({ label, value }) => [label, value]);

describe("listCardValues", () => {
	const wifiText = String.raw`WIFI:T:WPA;S:Harbour;P:Blue\:Sky\,2024\;x;;`;

	it.each([
		["a scanned code", createScannedContent("QR", wifiText)],
		["a text card", createText(wifiText)],
	])("gives the password of %s as a person types it", (_title, card) => {
		expect(listCardValues(card)).toEqual([
			{ label: "network", value: "Harbour", isSecret: false },
			{ label: "password", value: "Blue:Sky,2024;x", isSecret: true },
		]);
	});

	it("omits empty fields", () => {
		expect(listPairs(contact)).toEqual([
			["contactName", "Sam Example"],
			["phone", "+12025550142"],
		]);
	});

	it("groups an IBAN and adds the currency only for display", () => {
		const content = "BCD\n002\n1\nSCT\n\nSam Example\nDE89370400440532013000\nEUR4.50";

		expect(listCardValues({ type: "payment", payload: { content } })).toMatchObject([
			{ label: "payee", value: "Sam Example" },
			{ value: "DE89370400440532013000", displayValue: "DE89 3704 0044 0532 0130 00" },
			{ value: "4.50", displayValue: "4.50 EUR" },
		]);
	});

	it("groups a printed number only for display", () => {
		expect(listCardValues({ ...code128, printedNumber: "634001036" })).toMatchObject([
			{ value: "634001036", displayValue: "6340 0103 6" },
		]);
	});

	it("lists details, then the printed number, PIN and note", () => {
		const extras = { note: "Hi", pin: "1", printedNumber: "2" };
		const details = [{ label: "Seat", value: "14C" }];

		expect(listPairs({ ...aztec, ...extras, details })).toEqual([
			[{ text: "Seat" }, "14C"],
			["printedNumber", "2"],
			["pin", "1"],
			["note", "Hi"],
		]);
	});

	it.each([
		["a PIN", { pin: "9041" }],
		["an imported PIN", { details: [{ label: "PIN", value: "9041" }] }],
		["a note with a WiFi string", { note: `Guests: ${wifiText}` }],
	])("marks %s as secret", (_title, extras) => {
		expect(listCardValues({ ...code128, ...extras })).toMatchObject([{ isSecret: true }]);
	});

	it("lists nothing of binary content", () => {
		expect(listCardValues(binaryTicket)).toEqual([]);
	});
});

it.each([
	["a network by its name", wifi, "Corner Cafe"],
	[
		"a URL without its scheme and credentials",
		{ type: "url", payload: { url: "https://sam:secret@example.com/" } },
		"example.com",
	],
	["text by its first line", createText("\nLocker 42\nRow 3"), "Locker 42"],
	[
		"text without its password",
		createText("Router Password:topsecret99"),
		"Router Password:••••••••",
	],
	["a payment without a payee by its scheme", payment, "UPI"],
	["a number by its last digits", ean13, "··· 3931"],
	["a short number in full", { ...code128, printedNumber: "42" }, "42"],
	["a Codabar without its stop letter", codabar, "··· 0123"],
	["a barcode by its printed number", { ...ean13, printedNumber: "1234 567" }, "··· 4567"],
	["a ticket by its note", { ...aztec, note: "Coach C\nSeat 14" }, "Coach C"],
	[
		"a pass by its first detail that is no secret",
		{
			...aztec,
			details: [
				{ label: "PIN", value: "9041" },
				{ label: "Seat", value: "14C" },
			],
		},
		"Seat 14C",
	],
	["binary content by its format", binaryTicket, "Aztec"],
])("summarises %s", (_title, card, expectedSummary) => {
	expect(summarizeCard(card)).toBe(expectedSummary);
});

it.each([
	["a whole number in its printed groups", ean13, "4 006381 333931"],
	["a GS1 separator as a space", createScannedContent("CODE128", "10A\x1D21B", true), "10A 21B"],
	["binary content by its format", binaryTicket, "Aztec"],
])("describes %s", (_title, card, expectedText) => {
	expect(describeContent(card)).toBe(expectedText);
});

it.each([
	["a short matrix value", aztec, "634004024012345678"],
	["a long linear value", createScannedContent("CODE128", "1".repeat(41)), "1".repeat(41)],
	["a ticket's data", createScannedContent("AZTEC", "1".repeat(41)), null],
	["another card type", url, null],
])("decides whether to print a number for %s", (_title, card, expectedNumber) => {
	expect(getBarcodeNumber(card)).toBe(expectedNumber);
});

it.each([
	["an Aztec code", aztec, "ticket"],
	["a QR code from a pass", { ...text, details: [{ label: "Seat", value: "14C" }] }, "ticket"],
	[
		"a linear code from a pass",
		{ ...code128, details: [{ label: "Tier", value: "1" }] },
		"barcode",
	],
	["a Data Matrix", dataMatrix, "barcode"],
	["a URL in an Aztec code", createScannedContent("AZTEC", url.payload.url), "url"],
])("selects the icon of %s", (_title, card, icon) => {
	expect(getCardIcon(card)).toBe(icon);
});
