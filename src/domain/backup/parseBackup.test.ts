import { readFileSync } from "node:fs";
import { createTestCards } from "@/test/fixtures";
import { getAccentColorAt } from "../colors";
import { MAX_BACKUP_BYTE_COUNT, MAX_FIELD_LENGTH } from "../importing/limits";
import { parseImportFile } from "../importing/parseImportFile";
import { serializeBackup } from "./backupFile";

const backupText = serializeBackup(createTestCards(2));
const backup = JSON.parse(backupText);
const [firstRecord, secondRecord] = backup.cards;

const parseText = (text, encoding = "utf8") => parseImportFile(Buffer.from(text, encoding));
const createText = (overrides) => JSON.stringify({ ...backup, ...overrides });
const parseSecondRecord = (overrides) =>
	parseText(createText({ cards: [firstRecord, { ...secondRecord, ...overrides }] }));

it("gives the cards of a 1.0.0 backup an accent colour, and changes nothing else", () => {
	const text = readFileSync(`${__dirname}/../../test/releases/1.0.0/backup.json`, "utf8");

	expect(parseText(text).cards).toEqual(
		JSON.parse(text).cards.map((card, index) => ({
			...card,
			accentColor: getAccentColorAt(index),
		})),
	);
});

it("orders the cards by their saved order", () => {
	const { cards } = parseText(createText({ cards: [secondRecord, firstRecord] }));

	expect(cards).toEqual([firstRecord, secondRecord]);
});

it("ignores a symbol in the file", () => {
	expect(parseSecondRecord({ symbol: { runs: "11" } }).cards[1]).toEqual(secondRecord);
});

it.each([
	["a byte-order mark", `\uFEFF${backupText}`, "utf8"],
	["UTF-16", `\uFEFF${backupText}`, "utf16le"],
	["CRLF line endings", backupText.replaceAll("\n", "\r\n"), "utf8"],
	["no whitespace", JSON.stringify(backup), "utf8"],
])("reads a file saved with %s", (_title, text, encoding) => {
	expect(parseText(text, encoding)).toEqual({
		source: "backup",
		cards: backup.cards,
		rejectedRecords: [],
		omissions: [],
	});
});

it.each([
	["a truncated file", backupText.slice(0, -30), "invalidJson"],
	["a file without its cards", createText({ cards: undefined }), "damagedBackup"],
	["an invalid version", createText({ version: "1" }), "damagedBackup"],
	["a backup of no cards", createText({ cards: [] }), "noCards"],
	["another app's JSON", '{"cards":[]}', "unknownFormat"],
	["a newer version", createText({ version: 3 }), "newerVersion"],
	["5,001 cards", createText({ cards: Array(5001).fill({}) }), "tooManyCards"],
	["a million values", createText({ cards: [Array(1e6).fill(0)] }), "dataTooLarge"],
	["a file over 20 MB", backupText.padEnd(MAX_BACKUP_BYTE_COUNT + 1), "dataTooLarge"],
])("refuses %s", (_title, text, failure) => {
	expect(parseText(text)).toEqual({ failure });
});

it("refuses a file saved in a legacy charset", () => {
	const text = backupText.replace("Card 1", "Café");

	expect(parseText(text, "latin1")).toEqual({ failure: "notUnicode" });
});

it.each([
	["outer spaces", { type: "barcode", payload: { format: "CODE128", value: " 12 34 " } }],
	["a host without a dot", { payload: { url: "https://intranet" } }],
	["a trunk prefix", { type: "phone", payload: { number: "+4402079460000" } }],
	["a bare IBAN", { type: "payment", payload: { content: "DE89370400440532013000\n" } }],
	["a long name", { name: "n".repeat(41) }],
])("applies no editor rule to a card with %s", (_title, overrides) => {
	expect(parseSecondRecord(overrides).cards[1]).toEqual({ ...secondRecord, ...overrides });
});

it.each([
	["an invalid colour", { fgColor: "red" }, { reason: "damagedRecord" }],
	["a missing id", { id: undefined }, { reason: "damagedRecord" }],
	[
		"invalid Base64",
		{ rawCode: { format: "QR", base64: "QR==", isGs1: false } },
		{ reason: "damagedRecord" },
	],
	["an unknown type", { type: "ticket" }, { reason: "unknownType" }],
	["a repeated id", { id: firstRecord.id }, { reason: "duplicateId" }],
	["empty content", { payload: { url: "" } }, { reason: "noCode" }],
	[
		"a lone surrogate",
		{ type: "email", payload: { to: "a@example.com", body: "\uD83D" } },
		{ reason: "invalidCodePoint" },
	],
	[
		"a wrong check digit",
		{ type: "barcode", payload: { format: "EAN13", value: "4006381333932" } },
		{ reason: "invalidContent", params: { format: "EAN-13" } },
	],
	[
		"content above capacity",
		{ payload: { url: "a".repeat(2400) } },
		{ reason: "tooLong", params: { format: "QR code" } },
	],
	[
		"a detail over the field limit",
		{ details: [{ label: "", value: "a".repeat(MAX_FIELD_LENGTH + 1) }] },
		{ reason: "fieldTooLong" },
	],
])("rejects a card with %s and keeps the others", (_title, overrides, rejection) => {
	expect(parseSecondRecord(overrides)).toMatchObject({
		cards: [firstRecord],
		rejectedRecords: [{ index: 1, name: "Card 2", ...rejection }],
	});
});

it("rejects a record that is not an object", () => {
	expect(parseText(createText({ cards: [null] })).rejectedRecords).toEqual([
		{ index: 0, name: null, reason: "damagedRecord" },
	]);
});
