import { fireEvent, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { getEncodedText } from "@/domain/cards/card";
import * as symbolEncoder from "@/domain/symbols/createSymbol";
import { createSampleCards, createTestCard, createTestCards } from "@/test/fixtures";
import {
	advanceTime,
	getButton,
	pressButtons,
	renderApp,
	renderPhone,
	runAndSettle,
} from "@/test/renderApp";

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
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
		expect(createSymbol.mock.calls).toEqual([["QR", "https://example.com/abc"]]);
	});

	it("does not run again for Save", async () => {
		await openFilledEditor();
		await advanceTime(150);
		const createSymbol = jest.spyOn(symbolEncoder, "createSymbol");

		await pressButtons("Save");

		expect(createSymbol).not.toHaveBeenCalled();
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
])("keeps the encoded text of $name when only the name changes", async (card) => {
	const app = await renderApp({ cards: [card] });
	await pressButtons(card.name, "Edit");

	typeText("Card name", "Renamed");
	await pressButtons("Save");

	expect(getCards(app)).toMatchObject([{ name: "Renamed", symbol: card.symbol }]);
	expect(getEncodedText(getCards(app)[0])).toBe(getEncodedText(card));
});

it("creates one card for a double tap on Save", async () => {
	const app = await openFilledEditor();
	const saveButton = getButton("Save");

	await runAndSettle(() => {
		fireEvent.press(saveButton);
		fireEvent.press(saveButton);
	});

	expect(getCards(app)).toHaveLength(1);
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
	expect(screen.getByText("You’ve used all 3 free cards.")).toBeOnTheScreen();

	await pressButtons("Close");
	expect(screen.getByLabelText("Web address").props.value).toBe("example.com");
});

it("says what a disabled Save is missing", async () => {
	await openFilledEditor();

	typeText("Card name", "");

	expect(screen.getByText("To save, complete “Card name”")).toBeOnTheScreen();
});

it("starts a new card with the default colours", async () => {
	const app = await openFilledEditor({ settings: { defaultFg: "#1B2A78", defaultBg: "#E6EBFF" } });

	await pressButtons("Save");

	expect(getCards(app)).toMatchObject([{ fgColor: "#1B2A78", bgColor: "#E6EBFF" }]);
});

it("warns about low contrast and leaves Save enabled", async () => {
	await openFilledEditor();

	typeText("Code", "e2b84a");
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

describe("unsaved input", () => {
	async function restartAfterProcessDeath(app) {
		await runAndSettle(() => app.devStore.setState({ foreground: "launcher" }));
		screen.unmount();
		app.devStore.setState({ foreground: "app" });
		return renderPhone(app);
	}

	it("can be continued after process death", async () => {
		await restartAfterProcessDeath(await openFilledEditor());

		await pressButtons("Continue");

		expect(screen.getByLabelText("Web address").props.value).toBe("example.com");
	});

	it("is restored when the same card is edited again", async () => {
		const app = await renderApp({ cards: createTestCards(1) });
		await pressButtons("Card 1", "Edit");
		typeText("Card name", "Half typed");
		await restartAfterProcessDeath(app);

		await pressButtons("Card 1", "Edit");

		expect(screen.getByLabelText("Card name").props.value).toBe("Half typed");
	});

	it("is not offered again once it has been saved", async () => {
		const app = await restartAfterProcessDeath(await openFilledEditor());
		await pressButtons("Continue", "Save");

		await restartAfterProcessDeath(app);

		expect(screen.queryByText("You have unsaved changes")).toBeNull();
	});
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
