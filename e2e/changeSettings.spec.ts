import { version } from "../package.json";
import { expect, test } from "./support/test";

test("default colours apply to the next new card", async ({ app }) => {
	await app.startApp();
	await app.tapButtons("Settings");

	await app.fillFields({ Background: " fed " });
	await app.tapButtons("Back");
	await app.openNewCard("Text");

	await expect(app.getField("Background")).toHaveValue("#FFEEDD");
});

test("default colours with low contrast get the warning", async ({ app }) => {
	await app.startApp();
	await app.tapButtons("Settings");

	await app.fillFields({ Background: "#222222" });

	await expect(app.getText("Choose a lighter background colour.")).toBeVisible();
});

test("the dark appearance survives a reload", async ({ app, page }) => {
	await app.startApp();
	await app.tapButtons("Settings");

	await app.getRadio("Dark").click();
	await page.reload();

	await expect(app.getText("Cards")).toHaveCSS("color", "rgb(242, 242, 239)");
});

test("Restore purchases reports its result", async ({ app }) => {
	await app.startApp({ dev: { ownsPro: true } });

	await app.tapButtons("Settings", "Restore purchases");

	await expect(app.getText("Pro restored")).toBeVisible();
});

test("the app's version is shown", async ({ app }) => {
	await app.startApp();

	await app.tapButtons("Settings");

	await expect(app.getText(`Version ${version}`)).toBeVisible();
});

test.describe("on a French phone", () => {
	test.use({ locale: "fr-FR" });

	test("the app is in French", async ({ app }) => {
		await app.startApp();

		await expect(app.getText("Aucune carte pour l’instant")).toBeVisible();
	});
});
