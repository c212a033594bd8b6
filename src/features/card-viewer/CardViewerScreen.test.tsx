import { fireEvent, screen } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";
import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { getButton, pressButtons, renderApp, runAndSettle } from "@/test/renderApp";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

async function openViewer(content = SAMPLE_CONTENTS.wifi) {
	const app = await renderApp({ cards: [createTestCard(content, { name: "Cafe" })] });
	await pressButtons("Cafe");
	return app;
}

const isBright = (app) => app.devStore.getState().brightnessHolderCount > 0;
const setForeground = (app, foreground) =>
	runAndSettle(() => app.devStore.setState({ foreground }));
const layOutImage = () =>
	runAndSettle(() => fireEvent(screen.getByTestId("image-capture"), "layout"), 50);

describe("brightness", () => {
	it.each([
		["Back", (app) => runAndSettle(app.pressBack)],
		["going to the background", (app) => setForeground(app, "launcher")],
		["the configuration Activity", (app) => runAndSettle(() => app.launcher.placeWidget("1x1"))],
		["opening the editor", () => pressButtons("Edit")],
		["unmounting", () => screen.unmount()],
	])("is released by %s", async (_title, leaveViewer) => {
		const app = await openViewer();
		expect(isBright(app)).toBe(true);

		await leaveViewer(app);

		expect(isBright(app)).toBe(false);
	});

	it("returns on resume", async () => {
		const app = await openViewer();
		await setForeground(app, "launcher");

		await setForeground(app, "app");

		expect(isBright(app)).toBe(true);
	});
});

describe("a WiFi password", () => {
	it("is absent from the rendered tree until it is revealed", async () => {
		await openViewer();
		expect(screen.queryByText(/flat-white-9/, { includeHiddenElements: true })).toBeNull();

		await pressButtons("Show password");

		expect(screen.getByText(/P:flat-white-9;/)).toBeOnTheScreen();
	});

	it("is hidden again after the app was in the background", async () => {
		const app = await openViewer();
		await pressButtons("Show password");

		await setForeground(app, "launcher");
		await setForeground(app, "app");

		expect(screen.getByText(/P:••••••••;/)).toBeOnTheScreen();
	});

	it("can be copied only once it is revealed", async () => {
		const app = await openViewer();
		expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();

		await pressButtons("Show password", "Copy");

		expect(app.services.clipboard.writeText).toHaveBeenCalledWith(
			expect.stringContaining("flat-white-9"),
		);
	});
});

describe("sharing", () => {
	beforeEach(() => captureRef.mockReset().mockResolvedValue("base64"));

	it("captures once for a double tap", async () => {
		await openViewer();

		await pressButtons("Share", "Share");
		await layOutImage();
		await pressButtons("Share");
		await layOutImage();

		expect(captureRef).toHaveBeenCalledTimes(1);
	});

	it("reports a failed capture", async () => {
		captureRef.mockRejectedValue(new Error("out of memory"));
		await openViewer();

		await pressButtons("Share");
		await layOutImage();

		expect(screen.getByText("Couldn't create image")).toBeOnTheScreen();
	});

	it("refuses a barcode with more modules than the image has pixels", async () => {
		await openViewer({ type: "barcode", payload: { format: "CODE39", value: "A".repeat(80) } });

		await pressButtons("Share");
		await layOutImage();

		expect(screen.getByText("Couldn't create image")).toBeOnTheScreen();
	});
});

it("explains that a card no longer exists", async () => {
	const app = await openViewer();

	await runAndSettle(() => app.stores.cards.getState().deleteCard("card-1"));

	expect(screen.getByText("This card no longer exists")).toBeOnTheScreen();
	expect(getButton("Back")).toBeOnTheScreen();
});
