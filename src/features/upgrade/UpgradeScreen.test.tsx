import { advanceTime, getButton, pressButtons, renderApp } from "@/test/renderApp";

it("cannot buy until the store's price has loaded", async () => {
	await renderApp();

	await pressButtons("Upgrade");
	expect(getButton("Getting the price")).toBeDisabled();

	await advanceTime(1000);
	expect(getButton("Buy for $2.99")).toBeEnabled();
});
