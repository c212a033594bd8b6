import { createTestStores } from "@/test/createTestStores";
import { createTestCards } from "@/test/fixtures";

const cards = createTestCards(2);
const getEntries = (stores) => stores.viewer.getState().entries;

it("stores each shown card once, the most recent first", () => {
	const stores = createTestStores({ cards });

	for (const id of ["card-1", "card-2", "card-1"]) stores.viewer.getState().recordViewing(id);

	expect(getEntries(stores.restartStores())).toEqual([{ cardId: "card-1" }, { cardId: "card-2" }]);
});

it("keeps a card's earlier choices when it makes another", () => {
	const stores = createTestStores({ cards });

	stores.viewer.getState().recordViewing("card-1", { isReduced: true });
	stores.viewer.getState().recordViewing("card-1", { isAlongLongEdge: false });

	expect(getEntries(stores.restartStores())).toEqual([
		{ cardId: "card-1", isReduced: true, isAlongLongEdge: false },
	]);
});

it("writes nothing when the most recent card is shown again", () => {
	const stores = createTestStores({ cards });
	stores.viewer.getState().recordViewing("card-1");
	const originalValues = { ...stores.values };

	stores.viewer.getState().recordViewing("card-1");

	expect(stores.values).toEqual(originalValues);
});

it("applies a choice on a full disk", () => {
	const stores = createTestStores({ cards, dev: { isDiskFull: true } });

	stores.viewer.getState().recordViewing("card-1", { isAlongLongEdge: true });

	expect(getEntries(stores)).toEqual([{ cardId: "card-1", isAlongLongEdge: true }]);
});

it("removes the entry of a deleted card", () => {
	const stores = createTestStores({ cards });
	for (const { id } of cards) stores.viewer.getState().recordViewing(id);

	stores.cards.getState().deleteCard("card-2");

	expect(getEntries(stores.restartStores())).toEqual([{ cardId: "card-1" }]);
});
