import { createTestBinding, createTestCards } from "../src/test/fixtures";
import { expect, test } from "./support/test";

const cards = createTestCards(2);

async function typeNewText(app) {
	await app.startApp();
	await app.openNewCard("Text");
	await app.fillFields({ "Card name": "Note", Text: "Unsaved" });
}

test("a palette sets one colour and leaves the other", async ({ app }) => {
	await typeNewText(app);

	await app.tapButtons("Code colours", "Pick a background colour");
	await app.getRadio("Teal").click();

	await expect(app.getField("Background")).toHaveValue("#D9F2F7");
	await expect(app.getField("Code")).toHaveValue("#111113");
});

test("a note and a PIN are saved with the card", async ({ app }) => {
	await typeNewText(app);

	await app.tapButtons("Note and PIN");
	await app.fillFields({ "PIN · optional": "4711", "Note · optional": "Side door" });
	await app.tapButtons("Done", "Save");

	expect(await app.readStoredCards()).toMatchObject([{ pin: "4711", note: "Side door" }]);
});

test("Back asks before it discards typed input", async ({ app }) => {
	await typeNewText(app);

	await app.pressBack();
	await app.tapButtons("Keep editing");

	await expect(app.getField("Text")).toHaveValue("Unsaved");
});

test("Discard returns to the type picker", async ({ app }) => {
	await typeNewText(app);

	await app.tapButtons("Back", "Discard");

	await expect(app.getButton("Scan a code")).toBeVisible();
});

test("Back closes a sheet before it leaves the editor", async ({ app, page }) => {
	await app.startApp({ cards });
	await app.openEditor("Card 1");
	await app.tapButtons("Delete card");
	await expect(page.getByRole("dialog")).toBeVisible();

	await app.pressBack();

	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(app.getButton("Save")).toBeVisible();
});

test("deleting a card from its viewer asks first and returns to the list", async ({ app }) => {
	await app.startApp({ cards });

	await app.tapButtons("Card 1", "Edit", "Delete card", "Delete");

	await expect(app.getText("1/3")).toBeVisible();
	await expect(app.getButton("Card 1")).toBeHidden();
});

test.describe("drafts", () => {
	async function abandonEdit(app) {
		await app.startApp({ cards, bindings: [createTestBinding()] });
		await app.openEditor("Card 1");
		await app.fillFields({ "Web address": "example.com/abandoned" });
		await app.restartWith("End process");
		await app.tapButtons("Widget 1", "Edit");
	}

	test("input survives a process that is killed in the foreground", async ({ app, page }) => {
		await typeNewText(app);

		await page.reload();
		await app.tapButtons("Continue");

		await expect(app.getField("Text")).toHaveValue("Unsaved");
	});

	test("an editor that restores a draft says so", async ({ app }) => {
		await abandonEdit(app);

		await expect(app.getText("Your unsaved changes are restored")).toBeVisible();
	});

	test("the saved values can replace a restored draft", async ({ app }) => {
		await abandonEdit(app);

		await app.tapButtons("Use the saved values");

		await expect(app.getField("Web address")).toHaveValue("https://example.com/1");
	});
});

test.describe("a double tap", () => {
	test.beforeEach(({ page }) => page.clock.install());

	test("on Keep editing does not press Save", async ({ app }) => {
		await typeNewText(app);
		await app.pressBack();

		await app.doubleTapButton("Keep editing");

		await expect(app.getButton("Keep editing")).toBeHidden();
		expect(await app.readCardNames()).toEqual([]);
	});

	test("on the palette's Cancel does not press Done", async ({ app }) => {
		await typeNewText(app);
		await app.tapButtons("Code colours", "Pick a code colour");

		await app.doubleTapButton("Cancel");

		await expect(app.getButton("Cancel")).toBeHidden();
		await expect(app.getField("Background")).toBeVisible();
	});

	test("on Save does not press Add widget", async ({ app }) => {
		await app.startApp();
		await app.placeWidget("2x2");
		await app.tapButtons("Create card first", "Text");
		await app.fillFields({ "Card name": "Note", Text: "Hello" });

		await app.doubleTapButton("Save");

		await app.getRadio("Note").click();
		await expect(app.getButton("Add widget")).toBeVisible();
	});

	test("on Discard deletes one draft", async ({ app }) => {
		const drafts = cards.map(({ id, name, type, payload, fgColor, bgColor }) => ({
			cardId: `new-${id}`,
			cardUpdatedAt: null,
			input: { name, type, payload, fgColor, bgColor },
		}));
		await app.startApp({ drafts });

		await app.doubleTapButton("Discard");

		await expect(app.getText("Card 2")).toBeVisible();
	});
});
