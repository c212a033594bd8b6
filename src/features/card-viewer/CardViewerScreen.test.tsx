import { fireEvent, screen } from "@testing-library/react-native";
import { captureRef } from "react-native-view-shot";
import {
	createRandomBytes,
	createScannedContent,
	createTestBinding,
	createTestCard,
	SAMPLE_CONTENTS,
} from "@/test/fixtures";
import { getButton, pressButtons, renderApp, runAndSettle, setForeground } from "@/test/renderApp";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

async function openViewer(content = SAMPLE_CONTENTS.wifi, attributes = {}, data = {}) {
	const app = await renderApp({
		cards: [createTestCard(content, { name: "Cafe", ...attributes })],
		...data,
	});
	await pressButtons("Cafe");
	return app;
}

const isBright = (app) => app.devStore.getState().brightnessHolderCount > 0;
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

		expect(screen.getByText("flat-white-9")).toBeOnTheScreen();
	});

	it("is hidden again after the app was in the background", async () => {
		const app = await openViewer();
		await pressButtons("Show password");

		await setForeground(app, "launcher");
		await setForeground(app, "app");

		expect(screen.queryByText("flat-white-9")).toBeNull();
	});

	it("is revealed, and not copied, by the first tap", async () => {
		const app = await openViewer();

		await pressButtons("Password");

		expect(screen.getByText("flat-white-9")).toBeOnTheScreen();
		expect(app.services.clipboard.writeText).not.toHaveBeenCalled();
	});
});

it.each([
	[["Network: Corner Cafe"], "Corner Cafe", false],
	[["Show password", "Password: flat-white-9"], "flat-white-9", true],
	[["Show PIN", "PIN: 4711"], "4711", true],
])("after %j copies %s with isSensitive %s", async (buttonNames, text, isSensitive) => {
	const app = await openViewer(SAMPLE_CONTENTS.wifi, { pin: "4711" });

	await pressButtons(...buttonNames);

	expect(app.services.clipboard.writeText.mock.calls).toEqual([[text, { isSensitive }]]);
});

it("omits the encoded text where it repeats a value", async () => {
	await openViewer(SAMPLE_CONTENTS.url);

	expect(screen.queryByRole("button", { name: "Encoded text" })).toBeNull();
});

it("describes binary content", async () => {
	await openViewer(createScannedContent("AZTEC", createRandomBytes(400)));

	expect(screen.getByText("Binary data, 400 bytes")).toBeOnTheScreen();
});

it("moves Add to home screen to the menu once the card has a widget", async () => {
	await openViewer(SAMPLE_CONTENTS.url, {}, { bindings: [createTestBinding()] });
	expect(screen.queryByText("Add to home screen")).toBeNull();

	await pressButtons("More");

	expect(screen.getByText("Add to home screen")).toBeOnTheScreen();
});

it("reports a print dialog that does not open", async () => {
	const app = await openViewer(SAMPLE_CONTENTS.url);
	app.services.printer.printHtml = () => Promise.reject(new Error("no print service"));

	await pressButtons("More", "Print");

	expect(screen.getByText("Couldn’t open the print dialog")).toBeOnTheScreen();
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
});

it("explains that a card no longer exists", async () => {
	const app = await openViewer();

	await runAndSettle(() => app.stores.cards.getState().deleteCard("card-1"));

	expect(screen.getByText("This card no longer exists")).toBeOnTheScreen();
	expect(getButton("Back")).toBeOnTheScreen();
});
