import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { getCode } from "@/domain/cards/content";
import * as symbolEncoder from "@/domain/symbols/createSymbol";
import {
	createRandomBytes,
	createSampleCards,
	createScannedCode,
	createScannedContent,
	createTestCard,
	createTestCards,
} from "@/test/fixtures";
import {
	advanceTime,
	getButton,
	pressButtons,
	renderApp,
	runAndSettle,
	typeText,
} from "@/test/renderApp";

const getCards = (app) => app.stores.cards.getState().cards;

async function openFilledEditor(data) {
	const app = await renderApp(data);
	await pressButtons(data?.cards ? "New card" : "Create", "URL");
	typeText("Card name", "Menu");
	typeText("Web address", "example.com");
	return app;
}

afterEach(() => jest.restoreAllMocks());

describe("the encoder", () => {
	it("runs once, 150 ms after the last keystroke", async () => {
		await openFilledEditor();
		const createSymbol = jest.spyOn(symbolEncoder, "createSymbol");

		for (const url of ["example.com/a", "example.com/ab", "example.com/abc"]) {
			typeText("Web address", url);
			await advanceTime(149);
		}
		expect(createSymbol).not.toHaveBeenCalled();

		await advanceTime(1);
		expect(createSymbol.mock.calls).toEqual([[createScannedCode("QR", "https://example.com/abc")]]);
	});

	it("does not run again for Save", async () => {
		await openFilledEditor();
		await advanceTime(150);
		const createSymbol = jest.spyOn(symbolEncoder, "createSymbol");

		await pressButtons("Save");

		expect(createSymbol).not.toHaveBeenCalled();
	});

	it("shows progress before it starts on a long code", async () => {
		await openFilledEditor();
		typeText("Web address", `example.com/${"a".repeat(900)}`);

		act(() => jest.advanceTimersByTime(150));

		expect(screen.getByLabelText("Drawing the code")).toBeOnTheScreen();
	});
});

it("stores the latest input when Save comes within the debounce interval", async () => {
	const app = await openFilledEditor();
	await advanceTime(150);

	typeText("Web address", "example.org");
	await pressButtons("Save");

	const expectedCard = createTestCard({ type: "url", payload: { url: "https://example.org" } });
	expect(getCards(app)).toMatchObject([
		{ payload: expectedCard.payload, symbol: expectedCard.symbol },
	]);
});

it.each([
	...createSampleCards(),
	createTestCard(
		{ type: "payment", payload: { content: "SPC\r\n0200\r\n1\r\n" } },
		{ name: "CRLF payment" },
	),
	createTestCard(createScannedContent("QR", "WIFI:S:Harbour;T:SAE;P:kettle9041;R:1"), {
		name: "scanned WiFi",
	}),
	createTestCard(createScannedContent("AZTEC", createRandomBytes(40)), { name: "binary ticket" }),
	// Release 1.0.0 saved these, and today's editor would correct or refuse them.
	createTestCard(
		{ type: "barcode", payload: { format: "CODE128", value: "6006 4912" } },
		{ name: "spaced digits" },
	),
	createTestCard(
		{ type: "payment", payload: { content: "DE89370400440532013000" } },
		{ name: "bare IBAN" },
	),
])("keeps the code of $name when only the name changes", async (card) => {
	const app = await renderApp({ cards: [card] });
	await pressButtons(card.name, "Edit");

	typeText("Card name", "Renamed");
	await pressButtons("Save");

	expect(getCards(app)).toMatchObject([{ name: "Renamed", symbol: card.symbol }]);
	expect(getCode(getCards(app)[0])).toEqual(getCode(card));
});

it("closes only itself for two presses of Save within one frame", async () => {
	await renderApp({ cards: createTestCards(1) });
	await pressButtons("Card 1", "Edit");
	const saveButton = getButton("Save");

	await runAndSettle(() => {
		fireEvent.press(saveButton);
		fireEvent.press(saveButton);
	});

	expect(getButton("Code for Card 1")).toBeOnTheScreen();
});

it("names a newer release's data as the cause of a failed save", async () => {
	await openFilledEditor({ storage: { formatVersion: "99" } });

	await pressButtons("Save");

	expect(screen.getByText(/Update Codetile to change them/)).toBeOnTheScreen();
});

it("keeps the input and says so when the write fails", async () => {
	await openFilledEditor({ dev: { isDiskFull: true } });

	await pressButtons("Save");

	expect(screen.getByText("Couldn’t save this card")).toBeOnTheScreen();
	expect(screen.getByLabelText("Web address").props.value).toBe("example.com");
});

it("opens Upgrade and keeps the input when Pro lapses before Save", async () => {
	await openFilledEditor({ cards: createTestCards(3), isPro: true, dev: { ownsPro: false } });
	await advanceTime(1000);

	await pressButtons("Save");
	expect(
		screen.getByText("The free plan holds 3 cards. Delete 1 to add another, or upgrade."),
	).toBeOnTheScreen();

	await pressButtons("Close");
	expect(screen.getByLabelText("Web address").props.value).toBe("example.com");
});

it("says what a disabled Save is missing", async () => {
	await openFilledEditor();

	typeText("Web address", "");

	expect(screen.getByText("To save, complete “Web address”")).toBeOnTheScreen();
});

it("names the colours page when an invalid colour disables Save", async () => {
	await openFilledEditor();
	await pressButtons("Code colours");

	typeText("Code", "#12");
	await pressButtons("Done");

	expect(screen.getByText("To save, correct “Code colours”")).toBeOnTheScreen();
});

it("closes the keyboard, which would cover a toast", async () => {
	const app = await renderApp();
	app.services.clipboard.readText.mockResolvedValue("");
	await pressButtons("Create", "Text");
	const dismiss = jest.spyOn(Keyboard, "dismiss");

	await pressButtons("Paste");

	expect(dismiss).toHaveBeenCalled();
});

it("starts a new card with the default colours", async () => {
	const app = await openFilledEditor({ settings: { defaultFg: "#1B2A78", defaultBg: "#E6EBFF" } });

	await pressButtons("Save");

	expect(getCards(app)).toMatchObject([{ fgColor: "#1B2A78", bgColor: "#E6EBFF" }]);
});

it("warns about low contrast and leaves Save enabled", async () => {
	await openFilledEditor();

	await pressButtons("Code colours");
	typeText("Code", "e2b84a");
	await pressButtons("Done");
	await advanceTime(150);

	expect(screen.getByText("Choose a darker code colour.")).toBeOnTheScreen();
	expect(getButton("Save")).toBeEnabled();
});

it("docks a second preview beside Save while the keyboard is open", async () => {
	await openFilledEditor();
	jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible: true }));

	await advanceTime(150);

	expect(screen.getAllByLabelText("Code preview")).toHaveLength(2);
});

it("tells Android explicitly that Save is no longer disabled", async () => {
	await openFilledEditor();

	expect(getButton("Save").props.accessibilityState.disabled).toBe(false);
});

it("keeps its type when a second type is tapped during the transition", async () => {
	await renderApp();
	await pressButtons("Create");
	const buttons = [getButton("Phone"), getButton("Barcode")];

	for (const button of buttons) await runAndSettle(() => fireEvent.press(button));

	expect(screen.getByText("New phone number")).toBeOnTheScreen();
});
