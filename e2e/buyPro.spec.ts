import { createTestCards } from "../src/test/fixtures";
import { expect, test } from "./support/test";

const STORE_UNAVAILABLE = "Store unavailable, try again";
const threeCards = createTestCards(3);

test("a free user with 3 cards gets Upgrade from +, and no card is created", async ({ app }) => {
	await app.startApp({ cards: threeCards });

	await app.tapButtons("New card");
	await expect(
		app.getText("The free plan holds 3 cards. Delete 1 to add another, or upgrade."),
	).toBeVisible();

	await app.tapButtons("Close");
	await expect(app.getText("3/3")).toBeVisible();
});

test("Restore after a reinstall removes the limits and the ads", async ({ app, page }) => {
	await app.startApp();
	await app.tapButtons("Upgrade", "Buy for $2.99", "Continue");
	await app.restartWith("Reinstall");
	await expect(page.getByTestId("ad-banner")).toBeVisible();

	await app.tapButtons("Upgrade", "Restore", "Continue");
	for (const name of ["A", "B", "C", "D"]) {
		await app.openNewCard("Text");
		await app.fillFields({ "Card name": name, Text: name });
		await app.tapButtons("Save");
	}

	await expect(app.getButton("D")).toBeVisible();
	await expect(page.getByTestId("ad-banner")).toHaveCount(0);
});

test.describe("billing", () => {
	async function openUpgrade(app, billingMode) {
		await app.startApp({ cards: threeCards });
		await app.setDevOption(`Billing: ${billingMode}`);
		await app.tapButtons("New card");
	}

	test("a purchase continues to the type picker", async ({ app }) => {
		await openUpgrade(app, "succeed");

		await app.tapButtons("Buy for $2.99", "Continue");

		await expect(app.getButton("WiFi")).toBeVisible();
	});

	async function buyUntilOverdue(app) {
		await app.page.clock.install();
		await openUpgrade(app, "slow");
		await app.tapButtons("Buy for $2.99");
		await app.getText("Waiting for the store").waitFor();
		await app.page.clock.fastForward(15_000);
	}

	test("an overdue purchase may still complete, and cannot be started again", async ({ app }) => {
		await buyUntilOverdue(app);

		await expect(app.getText(/^Your purchase may still complete/)).toBeVisible();
		await expect(app.getButton("Buy for $2.99")).toBeDisabled();
	});

	test("a late purchase is announced on another screen", async ({ app, page }) => {
		await buyUntilOverdue(app);
		await app.tapButtons("Close");

		await page.clock.fastForward(5000);

		await expect(app.getText("Purchase complete. Pro is unlocked.")).toBeVisible();
	});

	test("a purchase on a full disk says how to restore it", async ({ app }) => {
		await app.startApp({ dev: { isDiskFull: true } });

		await app.tapButtons("Upgrade", "Buy for $2.99");

		await expect(app.getText(/tap Restore purchases in Settings/)).toBeVisible();
	});

	test("a failing store says that it is unavailable", async ({ app }) => {
		await openUpgrade(app, "fail");

		await app.tapButtons("Buy");

		await expect(app.getText(STORE_UNAVAILABLE)).toBeVisible();
	});

	test("a cancelled purchase shows no message", async ({ app, page }) => {
		await openUpgrade(app, "cancel");

		await app.tapButtons("Buy for $2.99");

		await expect(app.getButton("Buy for $2.99")).toBeEnabled();
		await expect(page.getByRole("alert")).toHaveCount(0);
	});

	test("an empty restore says that there is nothing to restore", async ({ app }) => {
		await openUpgrade(app, "emptyRestore");

		await app.tapButtons("Restore");

		await expect(app.getText("No purchase to restore")).toBeVisible();
	});

	test("a Pro user is told so", async ({ app }) => {
		await app.startApp({ isPro: true });

		await app.tapButtons("Settings", "Codetile Pro");

		await expect(app.getText("You already have Pro.")).toBeVisible();
	});

	test("a refund is noticed after start, and every card stays", async ({ app }) => {
		await app.startApp({ cards: createTestCards(4), isPro: true, dev: { ownsPro: false } });

		await expect(
			app.getText("You keep all your cards. Delete 2 cards to add another."),
		).toBeVisible();
		await expect(app.getButton("Card 4")).toBeVisible();
	});

	test("the end of Pro is reported once", async ({ app, page }) => {
		await app.startApp({ cards: createTestCards(4), isPro: true, dev: { ownsPro: false } });
		await app.tapButtons("Dismiss");

		await page.reload();

		await expect(app.getText("4/3")).toBeVisible();
		await expect(app.getText("Your Pro plan has ended")).toBeHidden();
	});

	test("every benefit is in view at 320x568", async ({ app, page }) => {
		await page.setViewportSize({ width: 320, height: 568 });
		await app.startApp();

		await app.tapButtons("Upgrade");

		await expect(app.getText("No ads")).toBeInViewport({ ratio: 1 });
	});
});

test.describe("ads", () => {
	test.use({ expectedConsoleError: /adMode is throwing/ });

	const getAddButtonBottom = async (app) => {
		const { y, height } = await app.getButton("New card").boundingBox();
		return Math.round(y + height);
	};

	test("the banner covers nothing", async ({ app, page }) => {
		await app.startApp({ cards: threeCards });

		const banner = await page.getByTestId("ad-banner").boundingBox();

		expect(await getAddButtonBottom(app)).toBeLessThan(banner.y);
	});

	for (const mode of ["none", "offline", "slow", "refused", "throwing"]) {
		test(`the slot leaves no gap in ${mode} mode`, async ({ app, page }) => {
			await app.startApp({ cards: threeCards });
			await app.setDevOption(`Ads: ${mode}`);

			await app.tapButtons("Settings", "Back");

			await expect(page.getByTestId("ad-banner")).toHaveCount(0);
			expect(await getAddButtonBottom(app)).toBe(844 - 16);
		});
	}
});
