import { screen } from "@testing-library/react-native";
import * as descriptionModule from "@/domain/cards/description";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import {
	advanceTime,
	createTestPhone,
	getButton,
	pressButtons,
	renderApp,
	renderPhone,
	runAndSettle,
	setForeground,
	typeText,
} from "@/test/renderApp";

const cards = createTestCards(2);
const twoWidgets = {
	cards,
	isPro: true,
	bindings: [createTestBinding(), createTestBinding({ widgetId: 2, cardId: "card-2" })],
};

const tapWidget = (app, widgetId) => runAndSettle(() => app.launcher.tapWidget(widgetId, "2x2"));

afterEach(() => jest.restoreAllMocks());

describe("at start", () => {
	it("writes the snapshot, which a force stop or cleared cache needs", async () => {
		const app = await renderApp(twoWidgets);

		expect(JSON.parse(app.devStore.getState().snapshotJson).widgets).toHaveLength(2);
	});

	it("removes the bindings of widgets that were removed while it was not running", async () => {
		const app = await renderApp({
			...twoWidgets,
			dev: { widgets: [{ widgetId: 2, size: "2x2" }] },
		});

		expect(app.stores.bindings.getState().bindings).toMatchObject([{ widgetId: 2 }]);
	});

	it("deletes shared images", async () => {
		const phone = createTestPhone();
		const deleteSharedFiles = jest.spyOn(phone.services.sharing, "deleteSharedFiles");

		await renderPhone(phone);

		expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
	});

	it.each([
		[true, 1],
		[false, 0],
	])("with isPro %s checks purchases %i times", async (isPro, callCount) => {
		const phone = createTestPhone({ isPro });
		const restore = jest.spyOn(phone.services.billing, "restore");

		await renderPhone(phone);

		expect(restore).toHaveBeenCalledTimes(callCount);
	});
});

describe("a widget tap", () => {
	it("replaces the viewer of an earlier tap", async () => {
		const app = await renderApp(twoWidgets);
		await tapWidget(app, 1);

		await tapWidget(app, 2);
		expect(getButton("Code for Card 2")).toBeOnTheScreen();

		await runAndSettle(app.pressBack);
		await setForeground(app, "app");
		expect(screen.getByText("Cards")).toBeOnTheScreen();
	});

	it("is not replayed when the app is opened again", async () => {
		const app = await renderApp(twoWidgets);
		await tapWidget(app, 1);
		await runAndSettle(app.pressBack);

		await setForeground(app, "app");

		expect(screen.queryByRole("button", { name: "Code for Card 1" })).toBeNull();
	});

	it("shows its card when the Activity is recreated on the way back", async () => {
		const app = await renderApp(twoWidgets);
		await setForeground(app, "launcher");
		const isForeground = jest.spyOn(app.services.system, "isForeground").mockReturnValue(false);
		await tapWidget(app, 2);

		screen.unmount();
		isForeground.mockRestore();
		await renderPhone(app, app);

		expect(getButton("Code for Card 2")).toBeOnTheScreen();
	});

	it.each([
		["photo", ["New card", "From a photo"], "scanner", "scanPhoto"],
		["file", ["Settings", "Import from a file"], "files", "pickFile"],
	])(
		"keeps its viewer when the open %s picker is cancelled",
		async (_title, buttonNames, service, method) => {
			const app = await renderApp(twoWidgets);
			let resolvePicker = () => {};
			app.services[service][method] = () =>
				new Promise((resolve) => {
					resolvePicker = resolve;
				});
			await pressButtons(...buttonNames);
			await tapWidget(app, 1);

			await runAndSettle(() => resolvePicker(null));

			expect(getButton("Code for Card 1")).toBeOnTheScreen();
		},
	);

	it("leads back to the card's open editor, not to a second one", async () => {
		const app = await renderApp(twoWidgets);
		await pressButtons("Card 1", "Edit");
		await tapWidget(app, 1);

		await pressButtons("Edit");

		expect(screen.getAllByText("Edit URL", { includeHiddenElements: true })).toHaveLength(1);
	});

	it("that started the app no longer closes to the launcher after Home and an edit", async () => {
		const phone = createTestPhone(twoWidgets);
		phone.launcher.tapShortcut({ kind: "card", cardId: "card-1" });
		await renderPhone(phone);
		await setForeground(phone, "launcher");
		await setForeground(phone, "app");

		await pressButtons("Edit", "Back", "Close");

		expect(phone.devStore.getState().foreground).toBe("app");
	});

	it("opens the list with a message for an unknown card", async () => {
		const phone = createTestPhone({ cards });
		jest
			.spyOn(phone.services.widgetHost, "consumeLaunchRequest")
			.mockReturnValueOnce({ kind: "card", cardId: "unknown" });

		await renderPhone(phone);

		expect(screen.getByText("This card no longer exists")).toBeOnTheScreen();
		expect(screen.getByText("Cards")).toBeOnTheScreen();
	});
});

describe("a share", () => {
	it("that starts the app opens the editor", async () => {
		const phone = createTestPhone();
		phone.shareText("https://example.com/menu");

		await renderPhone(phone);

		expect(screen.getByLabelText("Web address").props.value).toBe("https://example.com/menu");
	});

	it("is saved into the list, and not behind the viewer of an earlier widget tap", async () => {
		const app = await renderApp(twoWidgets);
		await tapWidget(app, 1);
		await runAndSettle(() => app.shareText("https://example.org/menu"));

		await pressButtons("Save");

		expect(getButton("example.org")).toBeOnTheScreen();
	});

	it("of a code that is already saved shows that card", async () => {
		const app = await renderApp({ cards });

		await runAndSettle(() => app.shareText("https://example.com/2"));

		expect(getButton("Code for Card 2")).toBeOnTheScreen();
		expect(screen.getByText("This card is already on this phone")).toBeOnTheScreen();
	});

	it("replaces the Upgrade screen of an earlier one", async () => {
		const app = await renderApp({ cards: createTestCards(3) });
		await runAndSettle(() => app.shareText("https://example.org/a"));
		await runAndSettle(() => app.shareText("https://example.org/b"));

		await pressButtons("Close");

		expect(screen.getByText("Cards")).toBeOnTheScreen();
	});

	it("is not opened again when the app returns to the foreground", async () => {
		const app = await renderApp();
		await runAndSettle(() => app.shareText("https://example.com/menu"));
		await pressButtons("Back");

		await setForeground(app, "launcher");
		await setForeground(app, "app");

		expect(screen.queryByLabelText("Web address")).toBeNull();
	});
});

it("warns that a widget is outdated after an edit made from it", async () => {
	const app = await renderApp(twoWidgets);
	await tapWidget(app, 1);
	await pressButtons("Edit");
	app.devStore.setState({ isWidgetHostFailing: true });

	typeText("Card name", "Renamed");
	await pressButtons("Save");

	expect(screen.getByText(/^Couldn’t update your widgets\./)).toBeOnTheScreen();
});

it("follows a change of system language", async () => {
	const app = await renderApp();
	await setForeground(app, "launcher");
	jest.spyOn(app.services.system, "getLanguageCodes").mockReturnValue(["fr"]);

	await setForeground(app, "app");

	expect(screen.getByText("Cartes")).toBeOnTheScreen();
});

it("offers a way back from a rendering error", async () => {
	jest.spyOn(console, "error").mockImplementation(() => {});
	const summarizeCard = jest.spyOn(descriptionModule, "summarizeCard").mockImplementation(() => {
		throw new Error("rendering failed");
	});
	await renderApp({ cards });
	summarizeCard.mockRestore();

	await pressButtons("Back to your cards");
	await advanceTime(0);

	expect(getButton("Card 1")).toBeOnTheScreen();
});
