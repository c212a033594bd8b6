import { createTestBinding, createTestCards } from "@/test/fixtures";
import { createWidgetSnapshot } from "./snapshot";

const cards = createTestCards(2);
const messages = { deleted: "Deleted", locked: "Locked" };
const createWidgets = (bindings, isPro = false) =>
	createWidgetSnapshot({ cards, bindings, isPro, messages }).widgets;

it("holds the bound card's name, colours and symbol, and nothing of other cards", () => {
	const { fgColor, bgColor, symbol } = cards[0];

	expect(createWidgets([createTestBinding({ transparent: true })])).toEqual([
		{
			widgetId: 1,
			state: "code",
			text: "Card 1",
			isTransparent: true,
			code: { cardId: "card-1", fgColor, bgColor, caption: null, symbol },
		},
	]);
});

it.each([null, "unknown-id"])("shows the deleted state for the card id %s", (cardId) => {
	expect(createWidgets([createTestBinding({ cardId })])).toMatchObject([
		{ state: "deleted", text: "Deleted", code: null },
	]);
});

it("locks all but the oldest widget of a free user, and withholds their codes", () => {
	const bindings = [
		createTestBinding({ widgetId: 1, createdAt: 20 }),
		createTestBinding({ widgetId: 2, createdAt: 10 }),
	];

	expect(createWidgets(bindings)).toMatchObject([
		{ state: "locked", text: "Locked", code: null },
		{ state: "code" },
	]);
});

it("prefers the locked state to the deleted state", () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2, cardId: null })];

	expect(createWidgets(bindings)[1].state).toBe("locked");
});

it("locks no widget of a Pro user", () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2 })];

	expect(createWidgets(bindings, true)).toMatchObject([{ state: "code" }, { state: "code" }]);
});
