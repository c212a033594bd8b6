import { readFileSync } from "node:fs";
import { createTestCard, createTestCards, SAMPLE_CONTENTS } from "../src/test/fixtures";
import { createStorageValues } from "../src/test/initialData";
import { expect, test } from "./support/test";

const cafeCard = createTestCard(SAMPLE_CONTENTS.wifi, {
	id: "cafe",
	name: "Crêperie",
	sortOrder: 40,
});
const manyCards = { cards: [...createTestCards(40), cafeCard], isPro: true };

test("ten tiles are in view at 390x844", async ({ app }) => {
	await app.startApp(manyCards);

	await expect(app.getButton("Card 10")).toBeInViewport({ ratio: 1 });
});

test("Create is in view above the ad at 320x568", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.startApp();

	await page.getByTestId("ad-banner").waitFor();

	await expect(app.getButton("Create")).toBeInViewport({ ratio: 1 });
});

test("a dismissed widget hint stays away after a restart", async ({ app, page }) => {
	await app.startApp({ cards: createTestCards(1) });

	await app.tapButtons("Hide this tip");
	await page.reload();

	await expect(app.getButton("Card 1")).toBeVisible();
	await expect(app.getButton("Put a card on your home screen")).toBeHidden();
});

test.describe("search", () => {
	async function searchFor(app, query) {
		await app.startApp(manyCards);
		await app.fillFields({ "Search cards": query });
	}

	test("ignores case and accents", async ({ app }) => {
		await searchFor(app, "CREPE");

		await expect(app.getButton("Crêperie")).toBeVisible();
		await expect(app.getButton("Card 1")).toBeHidden();
	});

	test("finds no card by its password", async ({ app }) => {
		await searchFor(app, "flat-white");

		await expect(app.getText("No matching cards")).toBeVisible();
	});

	test("stays on screen while the list scrolls", async ({ app, page }) => {
		await app.startApp(manyCards);

		await app.getButton("Card 4").hover();
		await page.mouse.wheel(0, 900);

		await expect(app.getButton("Card 1")).not.toBeInViewport();
		await expect(app.getField("Search cards")).toBeInViewport();
	});

	test("is cleared by Back", async ({ app }) => {
		await searchFor(app, "zebra");

		await app.pressBack();

		await expect(app.getButton("Card 1")).toBeVisible();
	});

	test("does not hide a card that is saved during it", async ({ app }) => {
		await searchFor(app, "zebra");
		await app.openNewCard("Text");

		await app.fillFields({ "Card name": "Newest", Text: "Hello" });
		await app.tapButtons("Save");

		await expect(app.getButton("Newest")).toBeInViewport({ ratio: 1 });
	});
});

test.describe("order", () => {
	async function holdCard(app, name) {
		await app.tapButtons("Reorder cards");
		const { x, y, height } = await app.getButton(name).boundingBox();
		await app.page.mouse.move(x + 100, y + height / 2);
		await app.page.mouse.down();
		await app.page.waitForTimeout(600);
		return { x: x + 100, y, height };
	}

	test("dragging a card stores the new order", async ({ app, page }) => {
		await app.startApp({ cards: createTestCards(3) });
		const { x, y, height } = await holdCard(app, "Card 1");

		await page.mouse.move(x, y + height * 2.6, { steps: 30 });
		await page.mouse.up();

		await expect.poll(() => app.readCardNames()).toEqual(["Card 2", "Card 3", "Card 1"]);
	});

	test("a card that is dragged over many screens stays under the finger", async ({ app, page }) => {
		await app.startApp({ cards: createTestCards(100), isPro: true });
		const { x } = await holdCard(app, "Card 1");

		await page.mouse.move(x, 820, { steps: 30 });
		await expect(app.getButton("Card 100")).toBeInViewport({ timeout: 80_000 });

		await expect(app.getButton("Card 1")).toBeInViewport();
	});

	test("Move to top makes a card the first", async ({ app }) => {
		await app.startApp({ cards: createTestCards(3) });

		await app.tapButtons("Card 3", "More", "Move to top");

		await expect.poll(() => app.readCardNames()).toEqual(["Card 3", "Card 1", "Card 2"]);
	});
});

test.describe("a damaged card", () => {
	const { values } = createStorageValues({ cards: createTestCards(2) });
	const damagedData = {
		storage: { cards: values.cards.replace("example.com/2", "example.com/9") },
	};
	const NOTICE = "1 card couldn’t be read";

	test("stays reported after a save and a restart", async ({ app, page }) => {
		await app.startApp(damagedData);

		await app.openEditor("Card 1");
		await app.tapButtons("Save");
		await page.reload();

		await expect(app.getText(NOTICE)).toBeVisible();
	});

	test("can be saved to a file", async ({ app, page }) => {
		await app.startApp(damagedData);
		const download = page.waitForEvent("download");

		await app.tapButtons("Save to a file");

		expect(readFileSync(await (await download).path(), "utf8")).toContain('"name":"Card 2"');
	});

	test("is gone from storage once its data is deleted", async ({ app, page }) => {
		await app.startApp(damagedData);

		await app.tapButtons("Delete the data", "Delete");

		await expect(app.getText(NOTICE)).toBeHidden();
		expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("example.com/9");
	});
});
