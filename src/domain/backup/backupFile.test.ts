import fc from "fast-check";
import { createContentArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import {
	createRandomBytes,
	createSampleCards,
	createScannedContent,
	createTestCard,
	createTestCards,
} from "@/test/fixtures";
import { CARD_TYPES } from "../cards/cardTypes";
import { MAX_FIELD_LENGTH } from "../importing/limits";
import { parseImportFile } from "../importing/parseImportFile";
import { createBackupFileName, serializeBackup } from "./backupFile";

const [card] = createTestCards(1);

const removeSymbol = ({ symbol: _symbol, ...record }) => record;
const exportAndImport = (cards) => parseImportFile(Buffer.from(serializeBackup(cards)));
const repeatCard = (cardCount, overrides) =>
	Array.from({ length: cardCount }, (_, index) => ({ ...card, id: `${index}`, ...overrides }));

it("writes a format name, a version and the cards without their symbols", () => {
	expect(JSON.parse(serializeBackup([card]))).toEqual({
		format: "codetile-backup",
		version: 2,
		cards: [removeSymbol(card)],
	});
});

it("names the file after the local date", () => {
	expect(createBackupFileName(new Date(2027, 0, 9))).toBe("codetile-backup-2027-01-09.json");
});

describe("a round trip", () => {
	it("keeps every type and format", () => {
		const cards = createSampleCards();

		expect(exportAndImport(cards).cards).toEqual(cards.map(removeSymbol));
	});

	it("keeps a raw code and every attribute", () => {
		const ticket = createTestCard(createScannedContent("AZTEC", createRandomBytes(80)), {
			accentColor: "#123456",
			note: "Coach 4\nSeat 12",
			pin: "0042",
			printedNumber: "0012 3456",
			details: [{ label: "Gate", value: "B12" }],
		});

		expect(exportAndImport([ticket]).cards).toEqual([removeSymbol(ticket)]);
	});

	it("keeps a lone surrogate in a note, which is never encoded", () => {
		expect(exportAndImport([{ ...card, note: "a\uD83D" }]).cards[0].note).toBe("a\uD83D");
	});

	it.each(CARD_TYPES)("keeps any valid %s card", (type) => {
		const property = fc.property(createContentArbitrary(type), (content) => {
			const record = { ...removeSymbol(card), ...content };
			expect(exportAndImport([record]).cards).toEqual([record]);
		});

		fc.assert(property, PROPERTY_OPTIONS);
	});

	it("keeps notes full of JSON syntax, which are not counted as values", () => {
		const cards = repeatCard(100, { note: '\\",{['.repeat(2000) });

		expect(exportAndImport(cards).cards).toHaveLength(100);
	});
});

describe("a backup that could not be imported is not written", () => {
	const details = Array(40).fill({ label: "", value: "1" });

	it.each([
		["5,001 cards", 5001, {}],
		["over 20 MB of text", 1100, { note: "a".repeat(MAX_FIELD_LENGTH) }],
		["text that exceeds 20 MB only as UTF-8", 600, { note: "é".repeat(MAX_FIELD_LENGTH) }],
		["a field over the limit", 1, { note: "a".repeat(MAX_FIELD_LENGTH + 1) }],
		["too many values", 5000, { details }],
	])("with %s", (_title, cardCount, overrides) => {
		expect(serializeBackup(repeatCard(cardCount, overrides)) === null).toBe(true);
	});
});
