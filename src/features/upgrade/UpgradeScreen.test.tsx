import { screen } from "@testing-library/react-native";
import { createTestCards } from "@/test/fixtures";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/renderApp";

it("cannot buy until the store's price has loaded", async () => {
	await renderApp();

	await pressButtons("Upgrade");
	expect(getButton("Getting the price")).toBeDisabled();

	await advanceTime(1000);
	expect(getButton("Buy for $2.99")).toBeEnabled();
});

it("asks for the price again after a failure", async () => {
	const app = await renderApp({ dev: { billingMode: "fail" } });
	await pressButtons("Upgrade");
	await advanceTime(1000);

	app.devStore.setState({ billingMode: "succeed" });
	await advanceTime(6000);

	expect(getButton("Buy for $2.99")).toBeEnabled();
});

it("says how many cards to delete when Pro has lapsed", async () => {
	await renderApp({ cards: createTestCards(6) });

	await pressButtons("New card");

	expect(screen.getByText(/Delete 4 to add another/)).toBeOnTheScreen();
});
