import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import { serializeText } from "./storedText";

const [knownCard, otherCard] = createTestCards(2);
const newerCards = [knownCard, { ...otherCard, symbol: { layers: [] } }];
const newerText = serializeText({ version: 99, revision: 5 }, newerCards, []);
const choice = { cardId: "card-1", size: "2x2", transparent: true };
const dev = { snapshotJson: "newer snapshot", shortcuts: [{ cardId: "card-2" }] };
const billing = { buy: async () => ({ productId: "codetile_pro", purchaseToken: "token" }) };

const REFUSED_ACTIONS = {
	"an edit": ({ cards }) => cards.getState().saveCard("card-1", otherCard),
	"an import": ({ cards }) => cards.getState().addCards([{ ...otherCard, id: "new" }]),
	"a deletion": ({ cards }) => cards.getState().deleteCard("card-1"),
	"a new order": ({ cards }) => cards.getState().moveCard(0, 1),
	"a setting": ({ settings }) => settings.getState().updateSettings({ hasHaptics: false }),
	"a reconfiguration": ({ widgets }) => widgets.configureWidget(1, choice),
	"a widget reset": ({ widgets }) => widgets.resetWidgets(),
};

async function runEveryAction(stores) {
	// These come first, because they do not load the cards.
	stores.viewer.getState().recordViewing("card-1");
	await stores.entitlement.getState().buyPro();
	await stores.snapshot.getState().syncSnapshot();
	await stores.syncShortcuts();
	stores.drafts.getState().saveDraft({ cardId: "new", cardUpdatedAt: null, input: {} });
	await stores.widgets.requestPin(choice);
	for (const runAction of Object.values(REFUSED_ACTIONS)) await runAction(stores);
	stores.storageStatus.getState().discardUnreadable("cards");
}

describe.each([
	["a newer formatVersion", { formatVersion: "99" }, {}],
	["a newer cards key in a transferred replica", { cards: undefined }, { cards: newerText }],
	["a newer cards key beside an earlier revision", {}, { cards: newerText }],
	["a newer viewer key", { viewer: serializeText({ version: 99, revision: 1 }, [], []) }, {}],
])("%s", (_title, values, replicaValues) => {
	function start() {
		const data = { cards: [knownCard], bindings: [createTestBinding()], dev };
		const phone = createTestStores(data, billing);
		Object.assign(phone.values, values);
		Object.assign(phone.replicaValues, replicaValues);
		const originalFiles = structuredClone([phone.values, phone.replicaValues]);
		return { ...phone, ...phone.restartStores(), originalFiles };
	}

	it("is reported before any card is read", () => {
		expect(start().storageStatus.getState().isReadOnly).toBe(true);
	});

	it("shows the cards that this release can read, and guesses no symbol", () => {
		expect(start().cards.getState().cards).toEqual([knownCard]);
	});

	it("leaves both files as they are", async () => {
		const stores = start();

		await runEveryAction(stores);

		expect([stores.values, stores.replicaValues]).toEqual(stores.originalFiles);
	});

	it("leaves the snapshot, the shortcuts and the home screen as they are", async () => {
		const stores = start();

		await runEveryAction(stores);

		expect(stores.devStore.getState()).toMatchObject({ ...dev, widgets: [{ widgetId: 1 }] });
	});

	it.each(Object.entries(REFUSED_ACTIONS))("is the reported cause for %s", async (_, runAction) => {
		expect(await runAction(start())).toBe("newerVersion");
	});
});

it("does not retry a draft that a newer version keeps from being stored", () => {
	const { drafts } = createTestStores({ storage: { formatVersion: "99" } });

	drafts.getState().saveDraft({ cardId: "new", cardUpdatedAt: null, input: { type: "text" } });

	expect(drafts.getState().hasWriteFailed).toBe(false);
});
