import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";

const cards = createTestCards(2);
const data = { cards, bindings: [createTestBinding()] };
const failingHost = { isWidgetHostFailing: true };

const renameCard = (stores, id) =>
	stores.cards.getState().saveCard(id, { ...cards[0], name: "Renamed" });
const flushPromises = () => new Promise(setImmediate);

it("follows an edit without waiting for a timer", () => {
	const stores = createTestStores(data);

	renameCard(stores, "card-1");

	expect(stores.readSnapshot().widgets).toMatchObject([{ text: "Renamed" }]);
});

it("shows a deleted card's widget as deleted, even if its binding cannot be changed", () => {
	const stores = createTestStores({ ...data, storage: { formatVersion: "2" } });
	stores.fillDiskAfter(2);

	stores.cards.getState().deleteCard("card-1");

	expect(stores.readSnapshot().widgets).toEqual([{ widgetId: 1, state: "deleted", code: null }]);
});

it("is not written again when a card without a widget changes", async () => {
	const stores = createTestStores(data);
	await stores.snapshot.getState().syncSnapshot();
	const writeSnapshot = jest.spyOn(stores.launcher.host, "writeSnapshot");

	renameCard(stores, "card-2");

	expect(writeSnapshot).not.toHaveBeenCalled();
});

it("unlocks widgets as soon as Pro is bought", async () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2 })];
	const stores = createTestStores({ cards, bindings });
	await stores.snapshot.getState().syncSnapshot();
	expect(stores.readSnapshot().widgets[1].state).toBe("locked");

	await stores.entitlement.getState().buyPro();

	expect(stores.readSnapshot().widgets[1].state).toBe("code");
});

describe("while the host is failing", () => {
	it("a card is still saved", () => {
		const stores = createTestStores({ ...data, dev: failingHost });

		renameCard(stores, "card-1");

		expect(stores.restartStores().cards.getState().findCard("card-1").name).toBe("Renamed");
	});

	it("an edit announces that the widgets are outdated", async () => {
		const stores = createTestStores({ ...data, dev: failingHost });

		renameCard(stores, "card-1");
		await flushPromises();

		expect(stores.announcements.getState().pending).toBe("widgetsOutdated");
	});

	it("an edit announces nothing to a user without widgets", async () => {
		const stores = createTestStores({ cards, dev: failingHost });

		renameCard(stores, "card-1");
		await flushPromises();

		expect(stores.announcements.getState().pending).toBeNull();
	});

	it("the failure is reported until the same snapshot is written by a retry", async () => {
		const stores = createTestStores({ ...data, dev: failingHost });
		await stores.snapshot.getState().syncSnapshot();
		expect(stores.snapshot.getState().hasWriteFailed).toBe(true);
		stores.devStore.setState({ isWidgetHostFailing: false });

		await stores.snapshot.getState().syncSnapshot();

		expect(stores.snapshot.getState().hasWriteFailed).toBe(false);
		expect(stores.readSnapshot().widgets).toMatchObject([{ text: "Card 1" }]);
	});
});

it("does not report the late failure of a write that a newer one has replaced", async () => {
	const stores = createTestStores(data);
	let rejectFirstWrite: (error: Error) => void;
	jest.spyOn(stores.launcher.host, "writeSnapshot").mockReturnValueOnce(
		new Promise((_resolve, reject) => {
			rejectFirstWrite = reject;
		}),
	);
	stores.snapshot.getState().syncSnapshot();
	renameCard(stores, "card-1");
	await flushPromises();

	rejectFirstWrite(new Error("first write failed"));
	await flushPromises();

	expect(stores.snapshot.getState().hasWriteFailed).toBe(false);
});
