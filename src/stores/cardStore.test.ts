import { createTestStores } from "@/test/createTestStores";
import {
	createRandomBytes,
	createScannedContent,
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

it("adds an id once that a batch repeats", () => {
	const stores = createTestStores();

	stores.cards.getState().addCards([newCard, { ...newCard, name: "Repeated" }]);

	expect(getNames(stores)).toEqual(["New"]);
});

it("inserts an imported card before the card that it names, or last if that is missing", () => {
	const stores = createTestStores({ cards: createTestCards(2), isPro: true });

	stores.cards.getState().addCards([
		{ ...newCard, id: "last", name: "Last", beforeId: "missing" },
		{ ...newCard, beforeId: "card-2" },
	]);

	expect(getNames(stores.restartStores())).toEqual(["Card 1", "New", "Card 2", "Last"]);
});

it("names the first card of the latest addition", () => {
	const { cards } = createTestStores();

	cards.getState().addCards(createTestCards(2));

	expect(cards.getState().lastAddition).toEqual({ cardId: "card-1" });
});

it("stores every field of the schema, and no other", () => {
	const stores = createTestStores();
	const card = createTestCard(createScannedContent("AZTEC", createRandomBytes(20)), {
		note: "Line 1\nLine 2",
		pin: "0042",
		printedNumber: "12 34",
		details: [{ label: "Seat", value: "14C" }],
	});

	stores.cards.getState().addCards([{ ...card, beforeId: "missing" }]);

	expect(stores.restartStores().cards.getState().cards).toEqual([card]);
});

it("removes a field that an edit leaves out", () => {
	const stores = createTestStores({ cards: [{ ...newCard, pin: "0042" }] });

	stores.cards.getState().saveCard("new", newCard);

	expect(stores.restartStores().cards.getState().cards[0]).not.toHaveProperty("pin");
});

it("keeps the identity of the cards that an edit does not change", () => {
	const { cards } = createTestStores({ cards: createTestCards(2) });
	const [firstCard] = cards.getState().cards;

	cards.getState().saveCard("card-2", newCard);

	expect(cards.getState().cards[0]).toBe(firstCard);
});

it("saves an edit of an imported card that has the largest possible updatedAt", () => {
	const { cards } = createTestStores();
	cards.getState().addCards([{ ...newCard, updatedAt: Number.MAX_SAFE_INTEGER }]);

	expect(cards.getState().saveCard("new", newCard)).toBe("saved");
});
