import { createTestStores } from "@/test/createTestStores";
import {
	createTestBinding,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "@/test/fixtures";

const getNames = (stores) => stores.cards.getState().cards.map((card) => card.name);
const newCard = createTestCard(SAMPLE_CONTENTS.wifi, { id: "new", name: "New" });

it("appends a new card, which survives a restart", () => {
	const stores = createTestStores({ cards: createTestCards(1) });

	stores.cards.getState().saveCard("new", newCard);

	expect(getNames(stores.restartStores())).toEqual(["Card 1", "New"]);
});

it("keeps the position and creation time of an edited card", () => {
	const stores = createTestStores({ cards: createTestCards(3) });

	stores.cards.getState().saveCard("card-2", newCard);

	expect(stores.cards.getState().cards[1]).toMatchObject({
		id: "card-2",
		name: "New",
		sortOrder: 1,
		createdAt: 1,
	});
});

it("refuses a free user's fourth card", () => {
	const stores = createTestStores({ cards: createTestCards(3) });

	expect(stores.cards.getState().saveCard("new", newCard)).toBe("limitReached");
});

it("lets a lapsed user edit a card beyond the limit", () => {
	const stores = createTestStores({ cards: createTestCards(5) });

	expect(stores.cards.getState().saveCard("card-5", newCard)).toBe("saved");
});

it("lets a lapsed user create again once fewer than 3 cards remain", () => {
	const { cards } = createTestStores({ cards: createTestCards(4) });

	cards.getState().deleteCard("card-1");
	expect(cards.getState().saveCard("new", newCard)).toBe("limitReached");
	cards.getState().deleteCard("card-2");
	expect(cards.getState().saveCard("new", newCard)).toBe("saved");
});

it("adds none of a batch that exceeds the limit", () => {
	const stores = createTestStores();

	stores.cards.getState().addCards(createTestCards(4));

	expect(getNames(stores)).toEqual([]);
});

it("never overwrites a card when adding", () => {
	const stores = createTestStores({ cards: createTestCards(1) });

	stores.cards.getState().addCards([{ ...newCard, id: "card-1" }]);

	expect(getNames(stores)).toEqual(["Card 1"]);
});

it("stores a new order", () => {
	const stores = createTestStores({ cards: createTestCards(3) });

	stores.cards.getState().moveCard(2, 0);

	expect(getNames(stores.restartStores())).toEqual(["Card 3", "Card 1", "Card 2"]);
});

it("sets the bindings of a deleted card to null", () => {
	const stores = createTestStores({ cards: createTestCards(1), bindings: [createTestBinding()] });

	stores.cards.getState().deleteCard("card-1");

	expect(JSON.parse(stores.values.bindings)).toMatchObject([{ widgetId: 1, cardId: null }]);
});
