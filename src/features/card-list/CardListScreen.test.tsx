import { fireEvent, screen } from "@testing-library/react-native";
import * as descriptionModule from "@/domain/cards/description";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import {
	advanceTime,
	getButton,
	pressButtons,
	renderApp,
	renderPhone,
	runAndSettle,
	typeText,
} from "@/test/renderApp";

afterEach(() => jest.restoreAllMocks());

it("renders one tile again when one card is edited", async () => {
	const cards = createTestCards(6);
	const app = await renderApp({ cards, isPro: true });
	// Each render of a tile summarises its card once.
	const summarizeCard = jest.spyOn(descriptionModule, "summarizeCard");

	await runAndSettle(() =>
		app.stores.cards.getState().saveCard("card-2", { ...cards[1], name: "Renamed" }),
	);

	expect(summarizeCard.mock.calls).toMatchObject([[{ name: "Renamed" }]]);
});

it("mounts only the visible tiles of a large collection", async () => {
	await renderApp({ cards: createTestCards(500), isPro: true });

	expect(screen.getAllByRole("button", { name: /^Card \d+$/ }).length).toBeLessThan(30);
});

it("clears a search whose only match is renamed", async () => {
	const cards = createTestCards(8).map((card, index) => (index ? card : { ...card, name: "Gym" }));
	await renderApp({ cards, isPro: true });
	typeText("Search cards", "gym");
	await pressButtons("Gym", "Edit");

	typeText("Card name", "Pool");
	await pressButtons("Save", "Close");

	expect(getButton("Pool")).toBeOnTheScreen();
});

it("offers Edit as an accessibility action on a tile", async () => {
	await renderApp({ cards: createTestCards(1) });

	await runAndSettle(() =>
		fireEvent(getButton("Card 1"), "accessibilityAction", { nativeEvent: { actionName: "edit" } }),
	);

	expect(screen.getByText("Edit URL")).toBeOnTheScreen();
});

it("tells TalkBack which cards have a widget", async () => {
	await renderApp({ cards: createTestCards(1), bindings: [createTestBinding()] });

	expect(getButton("Card 1").props.accessibilityHint).toContain("On your home screen");
});

it("does not mark a card whose widget is locked", async () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2, cardId: "card-2" })];

	await renderApp({ cards: createTestCards(2), bindings });

	expect(getButton("Card 2").props.accessibilityHint).not.toContain("On your home screen");
});

it.each([
	[true, [["longPress"]]],
	[false, []],
])("with hasHaptics %s plays %j on a long press", async (hasHaptics, expectedCalls) => {
	const app = await renderApp({ cards: createTestCards(1), settings: { hasHaptics } });
	const playHaptic = jest.spyOn(app.services.system, "playHaptic");

	await runAndSettle(() => fireEvent(getButton("Card 1"), "longPress"));

	expect(playHaptic.mock.calls).toEqual(expectedCalls);
});

it.each([
	[6, false],
	[7, true],
])("with %i cards shows search: %s", async (cardCount, hasSearch) => {
	await renderApp({ cards: createTestCards(cardCount), isPro: true });

	expect(screen.queryByLabelText("Search cards") !== null).toBe(hasSearch);
});

it("does not show an ad that arrives after the timeout", async () => {
	await renderApp({ dev: { adMode: "slow" } });

	await advanceTime(20_000);

	expect(screen.queryByTestId("ad-banner")).toBeNull();
});

it.each([
	[{ storage: { cards: "[{" } }, "1 card couldn’t be read"],
	[{ storage: { cards: '[{"type":"ticket"},{}]' } }, "2 cards couldn’t be read"],
	[{ storage: { bindings: "[{" } }, "Widget choices couldn’t be read"],
	[{ storage: { entitlement: "{" } }, "Your plan couldn’t be read"],
	[{ storage: { settings: "{" } }, "Your settings couldn’t be read"],
	[{ storage: { formatVersion: "99" } }, "Your cards were saved by a newer version"],
	[{ dev: { isWidgetHostFailing: true } }, "Couldn’t update your widgets"],
])("starts with %j and explains it", async (data, expectedText) => {
	await renderApp(data);

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("keeps a storage notice dismissed after a restart", async () => {
	const app = await renderApp({ storage: { bindings: "[{" } });
	await pressButtons("Dismiss");

	screen.unmount();
	await renderPhone(app);

	expect(screen.queryByText("Widget choices couldn’t be read")).toBeNull();
});
