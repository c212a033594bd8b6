import { screen } from "@testing-library/react-native";
import { createTestCards } from "@/test/fixtures";
import { advanceTime, pressButtons, renderApp, renderPhone, typeText } from "@/test/renderApp";

const DRAFT_NOTICE = "You have unsaved changes";

async function typeNewUrl(data) {
	const app = await renderApp(data);
	await pressButtons("Create", "URL");
	typeText("Web address", "example.com");
	return app;
}

/** The process ends in the foreground, with no chance to store anything. */
function restartProcess(app) {
	screen.unmount();
	return renderPhone(app);
}

it("offers a new card's input after process death", async () => {
	await restartProcess(await typeNewUrl());

	await pressButtons("Continue");

	expect(screen.getByLabelText("Web address").props.value).toBe("example.com");
});

it("restores an edit when the same card is edited again", async () => {
	const app = await renderApp({ cards: createTestCards(1) });
	await pressButtons("Card 1", "Edit");
	typeText("Card name", "Half typed");
	await restartProcess(app);

	await pressButtons("Card 1", "Edit");

	expect(screen.getByLabelText("Card name").props.value).toBe("Half typed");
});

it("keeps a scanned code that has not been edited", async () => {
	const app = await renderApp({ dev: { scannerMode: "ticket" } });
	await pressButtons("Create", "From a photo");
	await restartProcess(app);

	await pressButtons("Continue");

	expect(screen.getByText("Binary data, 300 bytes")).toBeOnTheScreen();
});

it("stores the input once a full disk has space again", async () => {
	const app = await typeNewUrl({ dev: { isDiskFull: true } });
	app.devStore.setState({ isDiskFull: false });
	await advanceTime(2000);

	await restartProcess(app);

	expect(screen.getByText(DRAFT_NOTICE)).toBeOnTheScreen();
});

it.each([[["Save"]], [["Back", "Discard"]]])("removes the draft after %j", async (buttonNames) => {
	const app = await typeNewUrl();
	await pressButtons(...buttonNames);

	await restartProcess(app);

	expect(screen.queryByText(DRAFT_NOTICE)).toBeNull();
});

describe("a restored edit of a scanned code", () => {
	async function restoreEdit() {
		const app = await renderApp({ dev: { scannerMode: "saeWifi" } });
		await pressButtons("Create", "From a photo", "Save", "Loft", "Edit");
		await pressButtons("Content", "Edit the content");
		typeText("Network name", "Loft 2");
		await restartProcess(app);
		await pressButtons("Continue");
	}

	it("keeps its fields while the original value is typed again", async () => {
		await restoreEdit();

		typeText("Network name", "Loft");

		expect(screen.getByLabelText("Network name")).toBeOnTheScreen();
	});

	it("locks its fields again with the saved values", async () => {
		await restoreEdit();

		await pressButtons("Use the saved values");

		expect(screen.queryByLabelText("Network name")).toBeNull();
	});
});
