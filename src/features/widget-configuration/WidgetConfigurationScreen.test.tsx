import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { ConfigurationRoot } from "@/app/ConfigurationRoot";
import { createAppRuntime } from "@/app/runtime";
import { createTestBinding, createTestCards } from "@/test/fixtures";
import { advanceTime, createTestPhone, pressButtons, typeText } from "@/test/renderApp";

async function openConfiguration(data, dimensions = {}) {
	jest.useFakeTimers();
	const phone = createTestPhone({ bindings: [createTestBinding()], isPro: true, ...data });
	const runtime = createAppRuntime(phone.services);
	phone.launcher.openConfiguration(1, "2x2");
	render(
		<ConfigurationRoot
			runtime={runtime}
			{...phone.devStore.getState().configuration}
			{...dimensions}
		/>,
	);
	await advanceTime(0);
	return { ...phone, ...runtime };
}

afterEach(() => jest.restoreAllMocks());

it.each([
	[6, false],
	[7, true],
])("with %i cards has search: %s", async (cardCount, hasSearch) => {
	await openConfiguration({ cards: createTestCards(cardCount) });

	expect(screen.queryByLabelText("Search cards") !== null).toBe(hasSearch);
});

it("lists a card that was just created first, and selected", async () => {
	await openConfiguration({ cards: createTestCards(40) });
	await pressButtons("New card", "URL");

	typeText("Web address", "example.org");
	await pressButtons("Save");

	const [firstRow] = screen.getAllByRole("radio");
	expect(firstRow).toHaveAccessibleName("example.org");
	expect(firstRow).toBeChecked();
});

it.each([
	[{ width: 130, height: 220 }, false],
	[{ width: 50, height: 220 }, true],
])(
	"for the launcher's dimensions %j warns that the code is too small: %s",
	async (dimensions, hasWarning) => {
		await openConfiguration({ cards: createTestCards(1) }, dimensions);

		expect(screen.queryByText(/^Too small to scan/) !== null).toBe(hasWarning);
	},
);

it("stays open and says so when the home screen cannot be updated", async () => {
	const app = await openConfiguration({
		cards: createTestCards(2),
		dev: { isWidgetHostFailing: true },
	});

	fireEvent.press(screen.getByRole("radio", { name: "Card 2" }));
	await pressButtons("Update widget");

	expect(screen.getByText(/so nothing was changed/)).toBeOnTheScreen();
	expect(app.devStore.getState().foreground).toBe("configuration");
});

it.each([
	["radio", "Card 2"],
	["button", "New card"],
])("closes the search's keyboard for the %s %s", async (role, name) => {
	await openConfiguration({ cards: createTestCards(7) });
	typeText("Search cards", "2");
	const dismiss = jest.spyOn(Keyboard, "dismiss");

	fireEvent.press(screen.getByRole(role, { name }));

	expect(dismiss).toHaveBeenCalled();
});

it("continues to the type picker after a purchase at the card limit", async () => {
	await openConfiguration({ cards: createTestCards(3), isPro: false });
	await pressButtons("New card");
	await advanceTime(1000);

	await pressButtons("Buy for $2.99");
	await advanceTime(1000);

	expect(screen.getByRole("button", { name: "WiFi" })).toBeOnTheScreen();
});
