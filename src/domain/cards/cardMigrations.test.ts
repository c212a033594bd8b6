import { decodeImage } from "@/test/decodeImage";
import expectedCards from "@/test/releases/1.0.0/expected.json";
import storage from "@/test/releases/1.0.0/storage.json";
import { renderSymbol } from "@/test/renderSymbol";
import { migrateRecord } from "../migration";
import { CARD_MIGRATIONS } from "./cardMigrations";
import { cardRecordSchema, cardSchema } from "./cardSchema";

const records = JSON.parse(storage.cards);
const [wifiRecord] = records;

const migrateVersion1 = (record, index = 0) => migrateRecord(CARD_MIGRATIONS, 1, record, index);

it.each(expectedCards)("keeps the code of the format 1 card $name", async ({ name, text }) => {
	const card = cardSchema.parse(migrateVersion1(records.find((record) => record.name === name)));

	expect(await decodeImage(renderSymbol(card.symbol))).toBe(text);
});

it("gives twelve cards twelve accent colours", () => {
	const cards = Array.from({ length: 12 }, (_, index) => migrateVersion1(wifiRecord, index));

	expect(new Set(cards.map(({ accentColor }) => accentColor)).size).toBe(12);
});

it("centres an EAN-13, whose quiet zones differed", () => {
	const record = records.find(({ payload }) => payload.format === "EAN13");

	expect(migrateVersion1(record).symbol).toMatchObject({ kind: "linear", quietZoneX: 11 });
});

it("converts a backup's card, which has no symbol", () => {
	const { symbol: _symbol, symbolChecksum: _checksum, ...record } = wifiRecord;

	expect(cardRecordSchema.parse(migrateVersion1(record))).toMatchObject(record);
});

it.each([
	["content", { payload: { ...wifiRecord.payload, ssid: "Corner Cafd" } }],
	["symbol", { symbol: { ...wifiRecord.symbol, runs: `1${wifiRecord.symbol.runs.slice(1)}` } }],
	["checksum", { symbolChecksum: undefined }],
])("does not convert a card whose %s is damaged", (_title, damage) => {
	expect(migrateVersion1({ ...wifiRecord, ...damage })).toBeUndefined();
});
