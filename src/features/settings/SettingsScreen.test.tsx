import { screen } from "@testing-library/react-native";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import { pressButtons, renderApp } from "@/test/renderApp";

it("does not report success when Reset widgets cannot reach the home screen", async () => {
	const app = await renderApp({ cards: createTestCards(1), bindings: [createTestBinding()] });
	app.devStore.setState({ isWidgetHostFailing: true });

	await pressButtons("Settings", "Reset widgets", "Reset");

	expect(screen.getByText(/so nothing was changed/)).toBeOnTheScreen();
});

it("says how many cards to delete instead of a count above the limit", async () => {
	await renderApp({ cards: createTestCards(6) });

	await pressButtons("Settings");

	expect(screen.getByText(/Delete 4 cards to add another/)).toBeOnTheScreen();
});

it("reports a backup that cannot be written", async () => {
	const app = await renderApp({ cards: createTestCards(1) });
	app.services.files.saveText.mockRejectedValue(new Error("no space"));

	await pressButtons("Settings", "Back up to a file", "Choose where to save");

	expect(screen.getByText(/^Couldn’t save the file/)).toBeOnTheScreen();
});
