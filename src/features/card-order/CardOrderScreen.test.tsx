import { fireEvent } from "@testing-library/react-native";
import { createTestCards } from "@/test/fixtures";
import { getButton, pressButtons, renderApp, runAndSettle } from "@/test/renderApp";

async function openReorderMode() {
	const app = await renderApp({ cards: createTestCards(3) });
	await pressButtons("Reorder cards");
	return app;
}

it.each([
	["moveUp", "Card 3", ["Card 1", "Card 3", "Card 2"]],
	["moveDown", "Card 1", ["Card 2", "Card 1", "Card 3"]],
	["moveToTop", "Card 3", ["Card 3", "Card 1", "Card 2"]],
])("applies the accessibility action %s to %s", async (actionName, name, expectedNames) => {
	const app = await openReorderMode();

	await runAndSettle(() =>
		fireEvent(getButton(name), "accessibilityAction", { nativeEvent: { actionName } }),
	);

	expect(app.stores.cards.getState().cards.map((card) => card.name)).toEqual(expectedNames);
});

it("offers the first card only a move down", async () => {
	await openReorderMode();

	expect(getButton("Card 1").props.accessibilityActions).toEqual([
		{ name: "moveDown", label: "Move down" },
	]);
});
