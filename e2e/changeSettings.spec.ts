import { version } from "../package.json";
import { expect, test } from "./support/test";

async function openDefaultColors(app) {
	await app.startApp();
	await app.tapButtons("Settings", "Colours for new cards");
}

test("default colours apply to the next new card", async ({ app }) => {
	await openDefaultColors(app);

	await app.fillFields({ Background: " fed " });
	await app.tapButtons("Save", "Back");
	await app.openNewCard("Text");
	await app.tapButtons("Code colours");

	await expect(app.getField("Background")).toHaveValue("#FFEEDD");
});

test("a colour that is left half typed is not stored", async ({ app }) => {
	await openDefaultColors(app);

	await app.getField("Code").clear();
	await app.getField("Code").pressSequentially("#00FF0");
	await app.pressBack();

	await expect(app.getText("Black on white")).toBeVisible();
});

test("default colours with low contrast get the warning", async ({ app }) => {
	await openDefaultColors(app);

	await app.fillFields({ Background: "#222222" });

	await expect(app.getText("Choose a lighter background colour.")).toBeVisible();
});

test("a setting that cannot be stored is reported and does not apply", async ({ app }) => {
	await app.startApp({ dev: { isDiskFull: true } });
	await app.tapButtons("Settings");

	await app.getRadio("Dark").click();

	await expect(app.getText(/Your phone may be full/)).toBeVisible();
	await expect(app.getRadio("System")).toBeChecked();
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
