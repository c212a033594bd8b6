import { createTestStores } from "@/test/createTestStores";
import {
	createTestBinding,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "@/test/fixtures";

const DAMAGED_JSON = '[{"id":"card-1","name":"Gy';
const cards = createTestCards(2);
const newCard = createTestCard(SAMPLE_CONTENTS.wifi, { id: "new", name: "New" });
const getNames = (stores) => stores.cards.getState().cards.map((card) => card.name);

const WRITERS = {
	cards: (stores) => stores.cards.getState().saveCard("new", newCard),
	bindings: (stores) => stores.bindings.getState().resetBindings(),
	entitlement: (stores) => stores.entitlement.getState().buyPro(),
	settings: (stores) => stores.settings.getState().updateSettings({ hasHaptics: false }),
	drafts: (stores) => stores.drafts.getState().saveDraft({ cardId: "new", input: newCard }),
};

describe.each(Object.keys(WRITERS))("damaged JSON under the %s key", (key) => {
	it("is reported and left in place at start", () => {
		const stores = createTestStores({ storage: { [key]: DAMAGED_JSON } });

		expect(stores.storageIssues).toMatchObject([{ kind: "damaged", key }]);
		expect(stores.values[key]).toBe(DAMAGED_JSON);
	});

	it("is copied before the key is written", async () => {
		const stores = createTestStores({ storage: { [key]: DAMAGED_JSON } });

		await WRITERS[key](stores);

		expect(stores.values[`${key}.damaged.1`]).toBe(DAMAGED_JSON);
		expect(stores.restartStores().storageIssues).toEqual([]);
	});
});

it.each(["bindings", "entitlement", "settings", "drafts", "formatVersion"])(
	"loses no card to damage under the %s key",
	(key) => {
		expect(getNames(createTestStores({ cards, storage: { [key]: DAMAGED_JSON } }))).toEqual([
			"Card 1",
			"Card 2",
		]);
	},
);

it("recovers the intact cards of a truncated list", () => {
	const stores = createTestStores();
	stores.cards.getState().addCards(createTestCards(3));

	stores.values.cards = stores.values.cards.slice(0, -40);

	expect(getNames(stores.restartStores())).toEqual(["Card 1", "Card 2"]);
});

it("keeps an earlier copy of damaged data", () => {
	const stores = createTestStores({
		storage: { cards: DAMAGED_JSON, "cards.damaged.1": "earlier" },
	});

	WRITERS.cards(stores);

	expect(stores.values).toMatchObject({
		"cards.damaged.1": "earlier",
		"cards.damaged.2": DAMAGED_JSON,
	});
});

describe.each([
	["an invalid card", { ...newCard, id: "invalid", payload: { ssid: 42 } }],
	["an unknown card type", { ...newCard, id: "unknown", type: "ticket" }],
	["a repeated id", { ...newCard, id: "card-1" }],
	[
		"a lone surrogate",
		{ ...newCard, id: "broken", type: "email", payload: { to: "\ud83c@example.com" } },
	],
])("%s among valid cards", (_title, record) => {
	const data = { storage: { cards: JSON.stringify([cards[0], record, cards[1]]) } };

	it("is reported while the others load", () => {
		const stores = createTestStores(data);

		expect(stores.storageIssues).toMatchObject([{ kind: "unreadableRecords", recordCount: 1 }]);
		expect(getNames(stores)).toEqual(["Card 1", "Card 2"]);
	});

	it("is written back unchanged by a later save", () => {
		const stores = createTestStores(data);

		WRITERS.cards(stores);

		expect(stores.values.cards).toContain(JSON.stringify(record));
	});
});

it("stores a recomputed symbol, so that the next start does not encode", () => {
	const stores = createTestStores({ cards: [{ ...cards[0], symbol: undefined }] });

	expect(JSON.parse(stores.values.cards)).toEqual([cards[0]]);
});

it("writes the format version beside the data", () => {
	const stores = createTestStores();

	WRITERS.cards(stores);

	expect(stores.values.formatVersion).toBe("1");
});

describe("a newer format version", () => {
	const data = { cards, storage: { formatVersion: "2", settings: '"new shape"' } };

	it("is the only reported issue, and readable cards still load", () => {
		const stores = createTestStores(data);

		expect(stores.storageIssues).toMatchObject([{ kind: "newerVersion" }]);
		expect(getNames(stores)).toEqual(["Card 1", "Card 2"]);
	});

	it("is never written to", async () => {
		const stores = createTestStores(data);
		const originalValues = { ...stores.values };

		for (const write of Object.values(WRITERS)) await write(stores);

		expect(stores.values).toEqual(originalValues);
	});
});

it.each([
	["save", (state) => state.saveCard("new", newCard), "writeFailed"],
	["import", (state) => state.addCards([newCard]), "writeFailed"],
	["delete", (state) => state.deleteCard("card-1"), false],
	["reorder", (state) => state.moveCard(0, 1), false],
])("reports a %s on a full disk and changes no card", (_title, runAction, expectedResult) => {
	const stores = createTestStores({ cards, dev: { isDiskFull: true } });

	expect(runAction(stores.cards.getState())).toBe(expectedResult);
	expect(stores.cards.getState().cards).toEqual(cards);
});

it("saves a card while the widget host is failing", () => {
	const stores = createTestStores({
		cards,
		bindings: [createTestBinding()],
		dev: { isWidgetHostFailing: true },
	});

	stores.cards.getState().saveCard("card-1", newCard);

	expect(getNames(stores.restartStores())).toEqual(["New", "Card 2"]);
});
