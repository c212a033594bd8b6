import { createTestCards } from "@/test/fixtures";
import { createBackupFileName, parseBackup, serializeBackup } from "./backupFile";

const cards = createTestCards(2);
const backupText = serializeBackup(cards);
const backup = JSON.parse(backupText);

it("writes a format name, a version and the cards, and nothing else", () => {
	expect(Object.keys(backup)).toEqual(["format", "version", "cards"]);
});

it("leaves derived data out of each card", () => {
	expect(Object.keys(backup.cards[0]).sort()).toEqual([
		"bgColor",
		"createdAt",
		"fgColor",
		"id",
		"name",
		"payload",
		"sortOrder",
		"type",
		"updatedAt",
	]);
});

it("refuses to write a backup that could not be imported", () => {
	expect(serializeBackup(Array(5001).fill(cards[0]))).toBeNull();
});

it("names the file after the local date", () => {
	expect(createBackupFileName(new Date(2027, 0, 9))).toBe("codetile-backup-2027-01-09.json");
});

it.each([
	["a byte-order mark", `\uFEFF${backupText}`],
	["CRLF line endings", backupText.replaceAll("\n", "\r\n")],
	["other indentation", JSON.stringify(backup, null, 4)],
	["no whitespace", JSON.stringify(backup)],
])("reads a file saved with %s", (_title, text) => {
	expect(parseBackup(text)).toEqual({ isReadable: true, records: backup.cards });
});

it.each([
	["an empty file", "", "empty"],
	["a truncated file", backupText.slice(0, -30), "damaged"],
	["a file without its cards", JSON.stringify({ ...backup, cards: undefined }), "damaged"],
	["an invalid version", JSON.stringify({ ...backup, version: "1" }), "damaged"],
	["another app's JSON", '{"cards":[]}', "foreign"],
	["a file that is not JSON", "name,code\n", "foreign"],
	["a newer version", JSON.stringify({ ...backup, version: 2 }), "newerVersion"],
	["5001 cards", JSON.stringify({ ...backup, cards: Array(5001).fill({}) }), "tooManyCards"],
])("refuses %s", (_title, text, failure) => {
	expect(parseBackup(text)).toEqual({ isReadable: false, failure });
});
