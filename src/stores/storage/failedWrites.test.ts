import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import releasedStorage from "@/test/releases/1.0.0/storage.json";

const [newCard, ...cards] = createTestCards(3);
const binding = createTestBinding({ cardId: "card-2" });
const choice = { cardId: "card-3", size: "2x2", transparent: true };

/** More than the writes of any one action, and of the migration of every key. */
const MAX_WRITE_COUNT = 8;
const WRITE_COUNTS = Array.from({ length: MAX_WRITE_COUNT + 1 }, (_, writeCount) => writeCount);

const ACTIONS = {
	"adding a card": (stores) => stores.cards.getState().addCards([newCard]),
	"editing a card": (stores) => stores.cards.getState().saveCard("card-2", newCard),
	"deleting a card": (stores) => stores.cards.getState().deleteCard("card-2"),
	"moving a card": (stores) => stores.cards.getState().moveCard(0, 1),
	"changing a setting": (stores) =>
		stores.settings.getState().updateSettings({ hasHaptics: false }),
	"configuring a widget": (stores) => stores.widgets.configureWidget(1, choice),
	"resetting the widgets": (stores) => stores.widgets.resetWidgets(),
};

function describeReplicatedState(stores) {
	const names = stores.cards.getState().cards.map(({ name }) => name);
	return { names, settings: stores.settings.getState().settings };
}

async function describeState(phone, stores = phone) {
	await stores.snapshot.getState().syncSnapshot();
	return { ...describeReplicatedState(stores), snapshot: phone.readSnapshot() };
}

const start = () => createTestStores({ cards, bindings: [binding], settings: {} });

describe.each(Object.entries(ACTIONS))("%s", (_title, runAction) => {
	it("reports a full disk", async () => {
		const phone = start();
		phone.fillDiskAfter(0);

		expect(await runAction(phone)).toBe("writeFailed");
	});

	it("applies in full or not at all, as reported, whichever write fails", async () => {
		const reference = start();
		const states = { writeFailed: await describeState(reference) };
		await runAction(reference);
		states.saved = await describeState(reference);
		expect(states.saved).not.toEqual(states.writeFailed);

		for (const writeCount of WRITE_COUNTS) {
			const phone = start();
			phone.fillDiskAfter(writeCount);

			const expectedState = states[await runAction(phone)];

			expect(await describeState(phone)).toEqual(expectedState);
			expect(await describeState(phone, phone.restartStores())).toEqual(expectedState);
		}
	});

	it("leaves a current replica for a transfer, whichever write fails", async () => {
		for (const writeCount of WRITE_COUNTS) {
			const oldPhone = start();
			oldPhone.fillDiskAfter(writeCount);
			await runAction(oldPhone);

			const newPhone = createTestStores();
			Object.assign(newPhone.replicaValues, oldPhone.replicaValues);

			expect(describeReplicatedState(newPhone.restartStores())).toEqual(
				describeReplicatedState(oldPhone),
			);
		}
	});
});

it("removes a deleted card from the main file at the next start if only the replica was written", () => {
	const phone = createTestStores({ cards, storage: { formatVersion: "2" } });
	phone.fillDiskAfter(1);
	phone.cards.getState().deleteCard("card-2");
	expect(phone.values.cards).toContain("card-2");
	phone.freeDisk();

	phone.restartStores().cards.getState().findCard("card-3");

	expect(phone.values.cards).not.toContain("card-2");
});

it("keeps damaged data reported when it cannot be deleted", () => {
	const phone = createTestStores({ storage: { cards: "[{" }, dev: { isDiskFull: true } });

	expect(phone.storageStatus.getState().discardUnreadable("cards")).toBe("writeFailed");
	expect(phone.storageStatus.getState().unreadableTexts.cards).toEqual(["[{"]);
});

it.each(WRITE_COUNTS)("loses nothing when a migration stops after %i writes", (writeCount) => {
	const describeAllKeys = (stores) =>
		["cards", "bindings", "entitlement", "settings", "drafts"].map(
			(key) => stores[key].getState()[key],
		);
	const expectedState = describeAllKeys(createTestStores({ storage: releasedStorage }));
	const phone = createTestStores();
	Object.assign(phone.values, releasedStorage);

	phone.fillDiskAfter(writeCount);
	expect(describeAllKeys(phone.restartStores())).toEqual(expectedState);
	phone.freeDisk();
	expect(describeAllKeys(phone.restartStores())).toEqual(expectedState);
});
