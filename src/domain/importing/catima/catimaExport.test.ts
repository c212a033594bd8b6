import { createCatimaCsv, createCatimaCsvText, createCatimaZip } from "@/test/importSamples";
import { DEFAULT_DETAIL_LABELS } from "../importOptions";
import { MAX_FIELD_LENGTH } from "../limits";
import { parseImportFile } from "../parseImportFile";

const parseRows = (rows, options) => parseImportFile(createCatimaCsv(rows), options);
const parseCard = (row, options) => parseRows([row], options).cards[0];

it("reads a ZIP's cards, and lists what it leaves behind", () => {
	expect(parseImportFile(createCatimaZip())).toMatchObject({
		source: "catima",
		cards: [
			{ name: "Greenway Market", accentColor: "#4D7C0F" },
			{ name: "Pharmacy", accentColor: "#0E7490" },
			{ name: "City library", accentColor: "#6B35C9" },
			{ name: "Gym pass", accentColor: "#C2410C" },
			{ name: "Hardware store", accentColor: "#7C4A2D" },
		],
		rejectedRecords: [{ index: 5, name: "Courier label", reason: "unsupportedFormat" }],
		omissions: ["photos"],
	});
});

it("says that groups are left behind", () => {
	const bytes = Buffer.from(createCatimaCsvText([{}], ["Food"]));

	expect(parseImportFile(bytes).omissions).toEqual(["groups"]);
});

it("puts starred cards first and archived cards last", () => {
	const { cards } = parseRows([{ archive: 1, starstatus: 1 }, {}, { starstatus: 1 }, {}]);

	expect(cards.map(({ name }) => name)).toEqual(["Store 3", "Store 2", "Store 4", "Store 1"]);
});

it("turns a card without a barcode into a marked text card", () => {
	expect(parseCard({ barcodetype: "", cardid: "00123" })).toEqual({
		type: "text",
		payload: { text: "00123" },
		name: "Store 1",
		hasNoBarcode: true,
	});
});

it("keeps the barcode value of a card without a barcode as a detail", () => {
	expect(parseCard({ barcodetype: "", barcodeid: "77" }).details).toEqual([
		{ label: "Barcode value", value: "77" },
	]);
});

it.each([
	["5678", "1234"],
	["1234", undefined],
	["", undefined],
])("with the barcodeid %j, gives the printed number %j", (barcodeid, printedNumber) => {
	expect(parseCard({ cardid: "1234", barcodeid }).printedNumber).toBe(printedNumber);
});

it("keeps a note that has a blank line", () => {
	expect(parseCard({ note: "First\r\n\r\nSecond" }).note).toBe("First\n\nSecond");
});

it("turns the balance and the dates into details", () => {
	const validfrom = new Date(2027, 0, 10).getTime();
	const expiry = new Date(2028, 5, 30).getTime();

	expect(parseCard({ balance: "12.5", balancetype: "EUR", validfrom, expiry }).details).toEqual([
		{ label: "Balance", value: "€12.50" },
		{ label: "Valid from", value: "Jan 10, 2027" },
		{ label: "Expires", value: "Jun 30, 2028" },
	]);
});

it("writes details in the given language", () => {
	const options = { language: "fr", labels: { ...DEFAULT_DETAIL_LABELS, balance: "Solde" } };

	expect(parseCard({ balance: "12.5", balancetype: "EUR" }, options).details).toEqual([
		{ label: "Solde", value: "12,50\u00A0€" },
	]);
});

it.each([
	["1500", "1,500"],
	["1.5E+3", "1,500"],
	["12,5", "12.5"],
	["1,500", "1,500"],
	["about 20", "about 20"],
])("shows the balance %j without a currency as %j points", (balance, value) => {
	expect(parseCard({ balance }).details).toEqual([{ label: "Points", value }]);
});

it("shortens a long name, and keeps all of it as a detail", () => {
	const store = "n".repeat(41);

	expect(parseCard({ store })).toMatchObject({
		name: "n".repeat(40),
		details: [{ label: "Full name", value: store }],
	});
});

it("keeps a note that is too long for the editor as a detail", () => {
	const { note, details } = parseCard({ note: "n".repeat(2001) });

	expect({ note, details }).toEqual({ details: [{ label: "Note", value: "n".repeat(2001) }] });
});

it("rejects a card with a field over the limit", () => {
	const { rejectedRecords } = parseRows([{ note: "n".repeat(MAX_FIELD_LENGTH + 1) }]);

	expect(rejectedRecords).toMatchObject([{ reason: "fieldTooLong" }]);
});
