import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCards } from "@/test/fixtures";

const cards = createTestCards(2);
const binding = createTestBinding();
const choice = { cardId: "card-2", size: "4x1", transparent: false };

const getBindings = (stores) => stores.bindings.getState().bindings;
const getWidgetTexts = (stores) => stores.readSnapshot().widgets.map(({ text }) => text);

it("has drawn and stored a widget when its configuration resolves", async () => {
	const stores = createTestStores({ cards });

	expect(await stores.widgets.configureWidget(1, choice)).toBe("saved");
	expect(getWidgetTexts(stores)).toEqual(["Card 2"]);
	expect(getBindings(stores.restartStores())).toMatchObject([{ widgetId: 1, ...choice }]);
});

it("never draws a free user's second widget", async () => {
	const stores = createTestStores({ cards, bindings: [binding] });
	const writeSnapshot = jest.spyOn(stores.launcher.host, "writeSnapshot");

	expect(await stores.widgets.configureWidget(2, choice)).toBe("limitReached");
	expect(writeSnapshot).not.toHaveBeenCalled();
});

it("empties the snapshot and the bindings on a reset", async () => {
	const stores = createTestStores({ cards, bindings: [binding] });

	expect(await stores.widgets.resetWidgets()).toBe("saved");
	expect(getWidgetTexts(stores)).toEqual([]);
	expect(getBindings(stores.restartStores())).toEqual([]);
});

describe.each([
	["a new widget", (widgets) => widgets.configureWidget(2, choice)],
	["a reconfiguration", (widgets) => widgets.configureWidget(1, choice)],
	["a reset", (widgets) => widgets.resetWidgets()],
])("%s", (_title, runChange) => {
	const start = (dev) => createTestStores({ cards, bindings: [binding], isPro: true, dev });

	it("reports a failing host", async () => {
		expect(await runChange(start({ isWidgetHostFailing: true }).widgets)).toBe("hostFailed");
	});

	it("is not applied later when the host recovers", async () => {
		const stores = start({ isWidgetHostFailing: true });
		await runChange(stores.widgets);
		stores.devStore.setState({ isWidgetHostFailing: false });

		await stores.snapshot.getState().syncSnapshot();

		expect(getWidgetTexts(stores)).toEqual(["Card 1"]);
	});

	it("is not stored when the host fails because the disk has just filled up", async () => {
		const stores = start();
		jest.spyOn(stores.launcher.host, "writeSnapshot").mockImplementation(async () => {
			stores.fillDiskAfter(0);
			throw new Error("no space left on device");
		});

		await runChange(stores.widgets);

		expect(getBindings(stores.restartStores())).toEqual([binding]);
	});

	it("does not stay on the home screen when it cannot be stored", async () => {
		const stores = start({ isDiskFull: true });

		await runChange(stores.widgets);

		expect(getWidgetTexts(stores)).toEqual(["Card 1"]);
	});
});

describe("pinning", () => {
	it.each([
		["limitReached", { bindings: [binding] }],
		["writeFailed", { dev: { isDiskFull: true } }],
	])("resolves to %s before the launcher places a widget", async (expectedResult, data) => {
		const stores = createTestStores({ cards, ...data });
		const requestPinWidget = jest.spyOn(stores.launcher.host, "requestPinWidget");

		expect(await stores.widgets.requestPin(choice)).toBe(expectedResult);
		expect(requestPinWidget).not.toHaveBeenCalled();
	});

	it.each([
		["declines", async () => false],
		["throws", () => Promise.reject(new Error("no launcher"))],
	])("is unsupported when the launcher %s", async (_title, requestPinWidget) => {
		const stores = createTestStores({ cards });
		stores.launcher.host.requestPinWidget = requestPinWidget;

		expect(await stores.widgets.requestPin(choice)).toBe("unsupported");
	});

	it("binds the widget that the launcher reports", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.requestPin(choice);

		stores.widgets.completePin(1);

		expect(getBindings(stores)).toMatchObject([{ widgetId: 1, ...choice }]);
	});

	it("binds one widget for one request", async () => {
		const stores = createTestStores({ cards, isPro: true });
		await stores.widgets.requestPin(choice);

		stores.widgets.completePin(1);
		stores.widgets.completePin(2);

		expect(getBindings(stores)).toMatchObject([{ widgetId: 1 }]);
	});

	it("keeps the choice of a configuration Activity that ran first", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.requestPin(choice);
		await stores.widgets.configureWidget(1, { ...choice, cardId: "card-1" });

		stores.widgets.completePin(1);

		expect(getBindings(stores)).toMatchObject([{ cardId: "card-1" }]);
	});

	it("checks the limit again when the launcher reports the widget", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.requestPin(choice);
		stores.launcher.placeWidget("1x1");
		await stores.widgets.configureWidget(2, choice);

		stores.widgets.completePin(1);

		expect(getBindings(stores)).toMatchObject([{ widgetId: 2 }]);
	});

	it("announces a widget that stays empty because the disk filled up after the request", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.requestPin(choice);
		stores.fillDiskAfter(0);

		stores.widgets.completePin(1);

		expect(stores.announcements.getState().pending).toBe("pinNotSaved");
	});

	it("leaves the widget unbound after process death", async () => {
		const stores = createTestStores({ cards });
		await stores.widgets.requestPin(choice);
		const restartedStores = stores.restartStores();

		restartedStores.widgets.completePin(1);

		expect(getBindings(restartedStores)).toEqual([]);
	});
});
