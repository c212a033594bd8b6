import { readFileSync } from "node:fs";
import { serializeBackup } from "../src/domain/backup/backupFile";
import {
	createSampleCards,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "../src/test/fixtures";
import { expect, test } from "./support/test";

const backupText = serializeBackup(createTestCards(5));
const readCardNames = async (app) => (await app.readStoredJson("cards")).map((card) => card.name);

test("search ignores case and accents, and has a no-results state", async ({ app }) => {
	const cafeCard = createTestCard(SAMPLE_CONTENTS.wifi, {
		id: "cafe",
		name: "Crêperie",
		sortOrder: 9,
	});
	await app.startApp({ cards: [...createTestCards(6), cafeCard], isPro: true });

	await app.fillFields({ "Search cards": "CREPE" });
	await expect(app.getButton("Crêperie")).toBeVisible();
	await expect(app.getButton("Card 1")).toBeHidden();

	await app.fillFields({ "Search cards": "flat-white" });
	await expect(app.getText("No matching cards")).toBeVisible();
});

test("dragging a card stores the new order", async ({ app, page }) => {
	await app.startApp({ cards: createTestCards(3) });
	await app.tapButtons("Reorder cards");
	const { x, y, height } = await app.getButton("Card 1").boundingBox();

	await page.mouse.move(x + 100, y + height / 2);
	await page.mouse.down();
	await page.waitForTimeout(600);
	await page.mouse.move(x + 100, y + height * 2.6, { steps: 30 });
	await page.mouse.up();

	await expect.poll(() => readCardNames(app)).toEqual(["Card 2", "Card 3", "Card 1"]);
});

test("a backup of every type gives the same codes, in order, on a new phone", async ({
	app,
	page,
}) => {
	const cards = createSampleCards();
	await app.startApp({ cards, isPro: true });
	const download = page.waitForEvent("download");
	await app.tapButtons("Settings", "Back up to a file");
	await expect(app.getText(/includes your WiFi passwords/)).toBeVisible();
	await app.tapButtons("Choose where to save");
	const file = readFileSync(await (await download).path());

	await app.startApp({ isPro: true });
	await app.importBackup(file);
	await app.tapButtons("Add 14 cards");

	await expect(app.getText("14 cards added")).toBeVisible();
	expect(await app.readStoredJson("cards")).toEqual(cards);
});

test("a repeated import adds nothing", async ({ app }) => {
	await app.startApp({ isPro: true });
	await app.importBackup(backupText);
	await app.tapButtons("Add 5 cards");

	await app.importBackup(backupText);

	await expect(app.getText("Nothing new to add")).toBeVisible();
});

test("a free user chooses which cards fit", async ({ app, page }) => {
	await app.startApp({ cards: createTestCards(1) });
	await app.importBackup(backupText);

	await page.getByRole("checkbox", { name: "Card 2" }).click();
	await page.getByRole("checkbox", { name: "Card 5" }).click();
	await page.getByRole("checkbox", { name: "Card 4" }).click();
	await app.tapButtons("Add 2 cards");

	await expect.poll(() => readCardNames(app)).toEqual(["Card 1", "Card 3", "Card 5"]);
});

test("a free user who upgrades imports every card", async ({ app }) => {
	await app.startApp();
	await app.importBackup(backupText);

	await app.tapButtons("Upgrade", "Buy for $2.99", "Continue");

	await expect(app.getButton("Add 5 cards")).toBeEnabled();
});

test("an invalid card is listed with its reason and the rest import", async ({ app }) => {
	await app.startApp({ isPro: true });
	await app.importBackup(backupText.replace("https://example.com/2", "https://"));
	await expect(app.getText("Enter a web address")).toBeVisible();

	await app.tapButtons("Add 4 cards");

	await expect.poll(() => readCardNames(app)).toEqual(["Card 1", "Card 3", "Card 4", "Card 5"]);
});

test("an import on a full disk adds no card", async ({ app }) => {
	await app.startApp({ cards: createTestCards(1), isPro: true, dev: { isDiskFull: true } });
	await app.importBackup(backupText);

	await app.tapButtons("Add 4 cards");

	await expect(app.getText(/no cards were added/)).toBeVisible();
	expect(await readCardNames(app)).toEqual(["Card 1"]);
});

for (const [text, message] of [
	[`\uFEFF${backupText.replaceAll("\n", "\r\n")}`, "5 new cards"],
	[backupText.slice(0, 200), "This backup is incomplete"],
	['{"items":[]}', "This isn’t a Codetile backup"],
	[backupText.replace('"version": 1', '"version": 2'), "This backup is from a newer version"],
	[Buffer.alloc(21 * 1024 * 1024), "This file is too large"],
]) {
	test(`a picked file says "${message}"`, async ({ app }) => {
		await app.startApp({ isPro: true });

		await app.importBackup(text);

		await expect(app.getText(message)).toBeVisible();
	});
}
