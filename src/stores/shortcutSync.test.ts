import { createTestStores } from "@/test/createTestStores";
import { createTestCard, createTestCards, SAMPLE_CONTENTS } from "@/test/fixtures";

const cards = createTestCards(5);

const flushPromises = () => new Promise(setImmediate);
const getNames = (stores) => stores.devStore.getState().shortcuts.map(({ name }) => name);

async function showCards(cardIds, data = {}) {
	const stores = createTestStores({ cards, ...data });
	for (const cardId of cardIds) stores.viewer.getState().recordViewing(cardId);
	await flushPromises();
	return stores;
}

async function renameCard(stores, cardId) {
	stores.cards.getState().saveCard(cardId, { ...cards[0], name: "Renamed" });
	await flushPromises();
}

async function deleteCard(stores, cardId) {
	stores.cards.getState().deleteCard(cardId);
	await flushPromises();
}

it("offers the three most recently shown cards, the latest first", async () => {
	const stores = await showCards(["card-1", "card-2", "card-3", "card-4", "card-2"]);

	expect(getNames(stores)).toEqual(["Card 2", "Card 4", "Card 3"]);
});

it("follows a rename", async () => {
	const stores = await showCards(["card-1"]);

	await renameCard(stores, "card-1");

	expect(getNames(stores)).toEqual(["Renamed"]);
});

it("replaces a deleted card with the next most recent one", async () => {
	const stores = await showCards(["card-1", "card-2", "card-3", "card-4"]);

	await deleteCard(stores, "card-3");

	expect(getNames(stores)).toEqual(["Card 4", "Card 2", "Card 1"]);
});

it("still offers three cards when a more recent one is missing", async () => {
	const stores = await showCards(["card-1", "card-2", "card-3", "missing"]);

	expect(getNames(stores)).toEqual(["Card 3", "Card 2", "Card 1"]);
});

it("carries a card's id, name and colours, and none of its content", async () => {
	const attributes = { name: "Guest network", accentColor: "#1F4FD8", pin: "0042", note: "Note" };

	const stores = await showCards(["card-1"], {
		cards: [createTestCard(SAMPLE_CONTENTS.wifi, attributes)],
	});

	expect(stores.devStore.getState().shortcuts).toEqual([
		{
			cardId: "card-1",
			name: "Guest network",
			initials: "GN",
			accentColor: "#1F4FD8",
			textColor: "#FFFFFF",
		},
	]);
});

it("does not call the host when another card changes", async () => {
	const stores = await showCards(["card-1"]);
	const setShortcuts = jest.spyOn(stores.launcher.host, "setShortcuts");

	await renameCard(stores, "card-2");

	expect(setShortcuts).not.toHaveBeenCalled();
});

it("publishes the same shortcuts again after the host failed", async () => {
	const stores = await showCards(["card-1"], { dev: { isWidgetHostFailing: true } });
	stores.devStore.setState({ isWidgetHostFailing: false });

	await stores.syncShortcuts();

	expect(getNames(stores)).toEqual(["Card 1"]);
});

describe("a pinned copy of a card that is no longer recent", () => {
	async function pinCard() {
		const stores = await showCards(["card-1"]);
		stores.launcher.pinShortcut({ cardId: "card-5", name: "Card 5" });
		await stores.syncShortcuts();
		return stores;
	}

	it("follows a rename", async () => {
		const stores = await pinCard();

		await renameCard(stores, "card-5");

		expect(stores.launcher.getPinnedShortcuts()).toMatchObject([
			{ name: "Renamed", isEnabled: true },
		]);
	});

	it("is disabled when the card is deleted", async () => {
		const stores = await pinCard();

		await deleteCard(stores, "card-5");

		expect(stores.launcher.getPinnedShortcuts()).toMatchObject([{ isEnabled: false }]);
	});
});
