import { createScannedContent, createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { inspectPayload } from "@/test/inspectPayload";
import { searchCards } from "./search";

const createBarcode = (value) => ({ type: "barcode", payload: { format: "CODE128", value } });
const createText = (text) => ({ type: "text", payload: { text } });
const { wifi, url, contact, email, phone, payment, code128 } = SAMPLE_CONTENTS;
const pixInput = { method: "pix", pixKey: "till@example.com", payee: "Sam", city: "Recife" };
const pix = { type: "payment", payload: inspectPayload("payment", pixInput).payload };

function isFound(query, content, attributes) {
	return searchCards([createTestCard(content, { name: "X", ...attributes })], query).length === 1;
}

it.each([
	["a name without its case and accents", "CREME BRULEE", url, { name: "Crème brûlée" }],
	["a name despite accents in the query", "guést", url, { name: "Guest" }],
	["a letter without a decomposition", "strasse", url, { name: "Straße" }],
	["words of the name and the content in any order", " cafe  guest ", wifi, { name: "Guest" }],
	["the middle of a number", "1036", createBarcode("634001036")],
	["a number typed in groups", "6340-0103 6", createBarcode("634001036")],
	["a number in another script's digits", "١٠٣٦", createBarcode("634001036")],
	["a pasted number with direction marks", "\u202A1036\u202C", createBarcode("634001036")],
	["a grouped printed number", "56789", code128, { printedNumber: "1234 5678-9" }],
	["a phone number as it is written", "(202) 555-0142", phone],
	[
		"a scanned phone number without its brackets",
		"2025550142",
		createScannedContent("QR", "tel:(202) 555-0142"),
	],
	[
		"a contact's company",
		"harbour",
		{ ...contact, payload: { fullName: "Sam", org: "Harbour Tea" } },
	],
	["an email's subject", "table", email],
	["a UPI id", "tips@", payment],
	["a Pix city", "recife", pix],
	[
		"a raw payment string on a card with a note",
		"bc1q",
		{ type: "payment", payload: { content: "bitcoin:bc1qexample" } },
		{ note: "Tips" },
	],
	["the note", "locker", code128, { note: "Locker 42" }],
	["an imported detail", "14c", code128, { details: [{ label: "Seat", value: "14C" }] }],
])("finds %s", (_title, query, content, attributes = {}) => {
	expect(isFound(query, content, attributes)).toBe(true);
});

it.each([
	["a WiFi password", "flat-white", wifi],
	["a PIN", "9041", code128, { pin: "9041" }],
	["an imported PIN", "9041", code128, { details: [{ label: "Card PIN", value: "9041" }] }],
	["a password in a pasted WiFi string", "hunter22", createText("WIFI:T:SAE;S:Loft;P:hunter22;;")],
	["the last word of a labelled password", "toast", createText("Password: tea and toast")],
	[
		"a password in a URL",
		"secret",
		{ type: "url", payload: { url: "https://a:secret@example.com" } },
	],
	["a format's label", "co", code128],
	["the syntax of a payment string", "bcb", pix],
	["a card that has only one of two words", "corner bakery", wifi],
	["every card for punctuation", "()", wifi],
])("does not match %s", (_title, query, content, attributes = {}) => {
	expect(isFound(query, content, attributes)).toBe(false);
});

it("ranks names that start with the query, then other names, then contents", () => {
	const cards = ["Guests", "Old corner", "Corner shop", "Corner bar"].map((name) =>
		createTestCard(wifi, { name }),
	);

	expect(searchCards(cards, "corner").map(({ name }) => name)).toEqual([
		"Corner shop",
		"Corner bar",
		"Old corner",
		"Guests",
	]);
});

it("returns every card for a blank query", () => {
	const cards = [createTestCard(wifi), createTestCard(url)];

	expect(searchCards(cards, " ")).toEqual(cards);
});
