import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";

const cards = createTestCards(2);
const choice = { cardId: "card-2", size: "2x2", transparent: false };
const twoBindings = [createTestBinding(), createTestBinding({ widgetId: 2 })];
const getBindings = (stores) => stores.bindings.getState().bindings;

describe("the snapshot", () => {
	it("follows an edit without waiting for a timer", () => {
		const stores = createTestStores({ cards, bindings: [createTestBinding()] });

		stores.cards.getState().saveCard("card-1", { ...cards[0], name: "Renamed" });

		expect(stores.readSnapshot().widgets[0].text).toBe("Renamed");
	});

	it("is not written again when a card without a widget changes", async () => {
		const stores = createTestStores({ cards, bindings: [createTestBinding()] });
		await stores.widgets.getState().syncSnapshot();
		const writeSnapshot = jest.spyOn(stores.launcher.host, "writeSnapshot");

		stores.cards.getState().saveCard("card-2", { ...cards[1], name: "Renamed" });

		expect(writeSnapshot).not.toHaveBeenCalled();
	});

	it("unlocks widgets as soon as Pro is bought", async () => {
		const stores = createTestStores({ cards, bindings: twoBindings });

		await stores.entitlement.getState().buyPro();

		expect(stores.readSnapshot().widgets[1].state).toBe("code");
	});

	it("is written on the next attempt after the host failed", async () => {
		const stores = createTestStores({
			cards,
			bindings: twoBindings,
			dev: { isWidgetHostFailing: true },
		});
		await stores.widgets.getState().syncSnapshot();
		expect(stores.widgets.getState().hasWriteFailed).toBe(true);

		stores.devStore.setState({ isWidgetHostFailing: false });
		await stores.widgets.getState().syncSnapshot();

		expect(stores.widgets.getState().hasWriteFailed).toBe(false);
	});
});

describe("bindings", () => {
	it("do not count a removed widget towards the limit", () => {
		const stores = createTestStores({
			cards,
			bindings: [createTestBinding()],
			dev: { widgets: [] },
		});

		expect(stores.bindings.getState().canBind(null)).toBe(true);
	});

	it("do not count a placed widget that was never bound", () => {
		const stores = createTestStores({ cards, dev: { widgets: [{ widgetId: 7, size: "1x1" }] } });

		expect(stores.bindings.getState().canBind(8)).toBe(true);
	});

	it("are all kept when the host cannot list its widgets", () => {
		const stores = createTestStores({
			cards,
			bindings: twoBindings,
			dev: { isWidgetHostFailing: true },
		});

		stores.bindings.getState().pruneBindings();

		expect(getBindings(stores)).toEqual(twoBindings);
	});

	it("keep their age when reconfigured, so that the free widget stays unlocked", async () => {
		const stores = createTestStores({ cards, bindings: twoBindings });

		await stores.widgets.getState().configureWidget(1, choice);

		expect(stores.readSnapshot().widgets.find(({ widgetId }) => widgetId === 1)).toMatchObject({
			state: "code",
			text: "Card 2",
		});
	});

	it("are rolled back when a new widget cannot be drawn", async () => {
		const stores = createTestStores({ cards, dev: { isWidgetHostFailing: true } });

		expect(await stores.widgets.getState().configureWidget(1, choice)).toBe("writeFailed");
		expect(getBindings(stores)).toEqual([]);
	});
});

describe("pinning", () => {
	it("is refused before the launcher is asked when the limit is reached", async () => {
		const stores = createTestStores({ cards, bindings: [createTestBinding()] });

		expect(await stores.widgets.getState().requestPin(choice)).toBe("limitReached");
		expect(stores.devStore.getState().widgets).toHaveLength(1);
	});

	it("binds the widget that the launcher reports", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.getState().requestPin(choice);

		stores.widgets.getState().completePin(1);

		expect(getBindings(stores)).toMatchObject([{ widgetId: 1, ...choice }]);
	});

	it("keeps the choice of a configuration Activity that ran first", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.getState().requestPin(choice);
		await stores.widgets.getState().configureWidget(1, { ...choice, cardId: "card-1" });

		stores.widgets.getState().completePin(1);

		expect(getBindings(stores)).toMatchObject([{ cardId: "card-1" }]);
	});

	it("checks the limit again when the launcher reports the widget", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.getState().requestPin(choice);
		stores.launcher.placeWidget("1x1");
		await stores.widgets.getState().configureWidget(2, choice);

		stores.widgets.getState().completePin(1);

		expect(getBindings(stores)).toMatchObject([{ widgetId: 2 }]);
	});

	it("leaves the widget unbound after process death", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.getState().requestPin(choice);
		const restartedStores = stores.restartStores();

		restartedStores.widgets.getState().completePin(1);

		expect(getBindings(restartedStores)).toEqual([]);
	});
});
