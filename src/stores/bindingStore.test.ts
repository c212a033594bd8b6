import { getLockedWidgetIds } from "@/domain/entitlement/limits";
import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";

const cards = createTestCards(2);
const choice = { cardId: "card-2", size: "2x2", transparent: false };
const twoBindings = [createTestBinding(), createTestBinding({ widgetId: 2, cardId: "card-2" })];
const getBindings = (stores) => stores.bindings.getState().bindings;

it("refuses a free user's second widget", () => {
	const { bindings } = createTestStores({ cards, bindings: [createTestBinding()] });

	expect(bindings.getState().bindWidget({ ...choice, widgetId: 2 })).toBe("limitReached");
});

it("does not count a removed widget towards the limit", () => {
	const stores = createTestStores({ cards, bindings: [createTestBinding()], dev: { widgets: [] } });

	expect(stores.bindings.getState().canBind(null)).toBe(true);
});

it("does not count a placed widget that was never bound", () => {
	const stores = createTestStores({ cards, dev: { widgets: [{ widgetId: 7, size: "1x1" }] } });

	expect(stores.bindings.getState().canBind(8)).toBe(true);
});

it("prunes the binding of a removed widget", () => {
	const stores = createTestStores({ cards, bindings: twoBindings });
	stores.launcher.removeWidget(1);

	stores.bindings.getState().pruneBindings();

	expect(getBindings(stores.restartStores())).toEqual([twoBindings[1]]);
});

it("keeps every binding when the host cannot list its widgets", () => {
	const dev = { isWidgetHostFailing: true };
	const stores = createTestStores({ cards, bindings: twoBindings, dev });

	stores.bindings.getState().pruneBindings();

	expect(getBindings(stores)).toEqual(twoBindings);
});

it("keeps a reconfigured widget the free one", () => {
	const stores = createTestStores({ cards, bindings: twoBindings });

	expect(stores.bindings.getState().bindWidget({ ...choice, widgetId: 1 })).toBe("saved");
	expect(getLockedWidgetIds(false, getBindings(stores))).toEqual([2]);
});

it("keeps the first widget the free one when the clock has been set back", () => {
	const futureBinding = createTestBinding({ createdAt: Date.now() + 86_400_000 });
	const stores = createTestStores({ cards, bindings: [futureBinding], isPro: true });

	stores.bindings.getState().bindWidget({ ...choice, widgetId: 2 });

	expect(getLockedWidgetIds(false, getBindings(stores))).toEqual([2]);
});

it("detaches only the widgets of a deleted card", () => {
	const stores = createTestStores({ cards, bindings: twoBindings });

	stores.cards.getState().deleteCard("card-1");

	expect(getBindings(stores.restartStores()).map(({ cardId }) => cardId)).toEqual([null, "card-2"]);
});

describe("findEmptyBinding", () => {
	it.each([null, "missing"])("finds the widget whose cardId is %s", (cardId) => {
		const binding = createTestBinding({ cardId });

		const { bindings } = createTestStores({ cards, bindings: [binding] });

		expect(bindings.getState().findEmptyBinding()).toEqual(binding);
	});

	it.each([
		["has a card", [createTestBinding()], {}],
		["is locked", [createTestBinding(), createTestBinding({ widgetId: 2, cardId: null })], {}],
		["has been removed", [createTestBinding({ cardId: null })], { widgets: [] }],
	])("skips a widget that %s", (_title, bindings, dev) => {
		const stores = createTestStores({ cards, bindings, dev });

		expect(stores.bindings.getState().findEmptyBinding()).toBeUndefined();
	});
});
