import { screen } from "@testing-library/react-native";
import { MAX_FILE_BYTE_COUNT } from "@/domain/importing/limits";
import { createCatimaZip, createPkpass } from "@/test/importSamples";
import { advanceTime, getButton, pressButtons, renderApp, runAndSettle } from "@/test/renderApp";

function createFile(bytes, byteCount = bytes.length) {
	return { uri: "file", byteCount, readBytes: jest.fn(async () => bytes), release: jest.fn() };
}

async function importFile(file) {
	const app = await renderApp({ isPro: true });
	app.services.files.pickFile.mockResolvedValue(file);
	await pressButtons("Create", "From a file");
	return app;
}

const getCards = (app) => app.stores.cards.getState().cards;

it("refuses an oversized file without reading it", async () => {
	const file = createFile(createCatimaZip(), MAX_FILE_BYTE_COUNT + 1);

	await importFile(file);

	expect(screen.getByText("This file is too large")).toBeOnTheScreen();
	expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
	["an export", createCatimaZip()],
	["a pass", createPkpass()],
	["an unknown file", Uint8Array.of(1, 2, 3)],
])("deletes the temporary copy of %s", async (_title, bytes) => {
	const file = createFile(bytes);

	await importFile(file);

	expect(file.release).toHaveBeenCalledTimes(1);
});

it.each([
	["an export", createCatimaZip(), "Add 5 cards"],
	["a pass", createPkpass(), "Save"],
])("stores nothing of %s before the user confirms", async (_title, bytes, confirmLabel) => {
	const app = await importFile(createFile(bytes));

	await advanceTime(1000);

	expect(getButton(confirmLabel)).toBeEnabled();
	expect(getCards(app)).toEqual([]);
});

it("says that a card without a barcode becomes a text card", async () => {
	await importFile(
		createFile(createCatimaZip([{ store: "Bakery", cardid: "204817", barcodetype: "" }])),
	);

	expect(screen.getByText(/so it becomes a text card/)).toBeOnTheScreen();
});

it("says so when a shared file cannot be opened", async () => {
	const app = await renderApp();
	const file = {
		...createFile(createPkpass()),
		readBytes: () => Promise.reject(new Error("permission ended")),
	};

	await runAndSettle(() => app.shareFile(file));

	expect(screen.getByText("Couldn’t open this file")).toBeOnTheScreen();
});
