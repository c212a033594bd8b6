import { ACCENT_COLORS } from "@/domain/colors";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createTestStores } from "@/test/createTestStores";
import releasedStorage from "@/test/releases/1.0.0/storage.json";

const records = JSON.parse(releasedStorage.cards);
const [wifi, contact, url] = records;
const library = records.find(({ id }) => id === "code128");
const { password } = wifi.payload;

const serializeList = (list) => `[\n${list.map((item) => JSON.stringify(item)).join(",\n")}\n]`;
const startWithCards = (text, otherValues = {}) =>
	createTestStores({ storage: { formatVersion: "1", cards: text, ...otherValues } });
const getIds = (stores) => stores.cards.getState().cards.map(({ id }) => id);

function getUnreadableTexts(stores) {
	getIds(stores);
	return stores.storageStatus.getState().unreadableTexts.cards ?? [];
}

describe("the migration from storage format 1", () => {
	it("gives the cards distinct accent colours until none is left", () => {
		const { cards } = startWithCards(releasedStorage.cards).cards.getState();
		const colorCount = Object.keys(ACCENT_COLORS).length;

		const colors = cards.slice(0, colorCount).map(({ accentColor }) => accentColor);

		expect(new Set(colors).size).toBe(colorCount);
	});

	it("keeps each card's stored modules", () => {
		const { cards } = startWithCards(releasedStorage.cards).cards.getState();

		expect(cards.map(({ symbol }) => symbol.runs)).toEqual(
			records.map(({ symbol }) => symbol.runs),
		);
	});

	it("orders the cards by sortOrder", () => {
		const stores = startWithCards(serializeList([url, wifi, contact]));

		expect(getIds(stores)).toEqual(["wifi", "contact", "url"]);
	});

	it("happens when a widget tap asks for one card", () => {
		const stores = startWithCards(releasedStorage.cards);

		expect(stores.cards.getState().findCard("url")).toHaveProperty("accentColor");
	});

	it("stores the cards in the replica", () => {
		const stores = startWithCards(releasedStorage.cards);

		getIds(stores);

		expect(JSON.parse(stores.replicaValues.cards).entries).toHaveLength(records.length);
	});

	it("stops release 1.0.0 from writing", () => {
		const stores = startWithCards(releasedStorage.cards);

		getIds(stores);

		expect(Number(stores.values.formatVersion)).toBeGreaterThan(1);
	});

	it("encodes a card that has no symbol", () => {
		const stores = startWithCards(serializeList([{ ...library, symbol: undefined }]));

		expect(stores.cards.getState().findCard("code128").symbol.runs).toBe(library.symbol.runs);
	});

	it("applies no editor rule", () => {
		const payload = { ...wifi.payload, ssid: "n".repeat(40) };

		const stores = startWithCards(serializeList([{ ...wifi, payload, symbol: undefined }]));

		expect(stores.cards.getState().findCard("wifi").payload).toEqual(payload);
	});

	it("resets only the invalid field of the settings", () => {
		const settings = JSON.stringify({ appearance: "sepia", hasHaptics: false });

		const stores = createTestStores({ storage: { settings } });

		expect(stores.settings.getState().settings).toEqual({ ...DEFAULT_SETTINGS, hasHaptics: false });
	});

	it("keeps the draft of a saved card current", () => {
		const [{ input }] = JSON.parse(releasedStorage.drafts);
		const drafts = serializeList([{ cardId: "url", input }]);

		const stores = startWithCards(releasedStorage.cards, { drafts });

		expect(stores.drafts.getState().listCurrentDrafts()).toMatchObject([{ cardId: "url", input }]);
	});
});

it.each([
	["a changed value", { ...library, payload: { ...library.payload, value: "LIB-204917" } }],
	["a changed symbol", { ...library, symbol: { ...library.symbol, runs: "01" } }],
	["an invalid payload", { ...library, payload: { value: 42 } }],
	["an unknown type", { ...library, type: "ticket" }],
	["a repeated id", { ...library, id: "wifi" }],
	[
		"a lone surrogate",
		{ ...library, type: "email", payload: { to: "\ud83c@example.com" }, symbol: undefined },
	],
])("reports a format 1 card with %s, unchanged, and loads the others", (_title, record) => {
	const stores = startWithCards(serializeList([wifi, record, url]));

	expect(getIds(stores)).toEqual(["wifi", "url"]);
	expect(getUnreadableTexts(stores.restartStores())).toEqual([JSON.stringify(record)]);
});

it("reports a format 1 list that is cut between two lines", () => {
	const stores = startWithCards(`[\n${JSON.stringify(wifi)},\n`);

	expect(getIds(stores)).toEqual(["wifi"]);
	expect(getUnreadableTexts(stores)).toHaveLength(1);
});

describe("a damaged value that format 1 set aside", () => {
	const damagedText = serializeList([wifi, contact, url]).replace('"fullName":', '"fullName"');
	const damageValues = { "cards.damaged.1": damagedText };
	const start = () => startWithCards(serializeList([wifi]), damageValues);

	it("has its unreadable card reported", () => {
		expect(getUnreadableTexts(start())).toEqual([expect.stringContaining('"id":"contact"')]);
	});

	it("does not bring back a card that was deleted since", () => {
		expect(getIds(start())).toEqual(["wifi"]);
	});

	it("is not reported if its card was restored since", () => {
		const stores = startWithCards(serializeList([wifi, contact]), damageValues);

		expect(getUnreadableTexts(stores)).toEqual([]);
	});

	it("keeps no password of a WiFi card that is deleted", () => {
		const stores = start();

		stores.cards.getState().deleteCard("wifi");

		expect(JSON.stringify([stores.values, stores.replicaValues])).not.toContain(password);
	});

	it("is reported when the cards key itself is missing", () => {
		expect(getUnreadableTexts(createTestStores({ storage: damageValues }))).toHaveLength(1);
	});

	it("is read and removed under every number", () => {
		const stores = startWithCards("[]", { "cards.damaged.1": "{1", "cards.damaged.2": "{2" });

		expect(getUnreadableTexts(stores)).toEqual(["{1", "{2"]);
		expect(Object.keys(stores.values).sort()).toEqual(["cards", "formatVersion"]);
	});

	it("is removed at the next start if the disk filled up before its removal", () => {
		const stores = start();
		stores.fillDiskAfter(3);
		getIds(stores);
		expect(stores.values).toMatchObject(damageValues);
		stores.freeDisk();

		expect(getUnreadableTexts(stores.restartStores())).toHaveLength(1);
		expect(Object.keys(stores.values).sort()).toEqual(["cards", "formatVersion"]);
	});
});
