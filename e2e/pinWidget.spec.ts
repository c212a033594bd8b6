import {
	createTestBinding,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "../src/test/fixtures";
import { expect, test } from "./support/test";

const barcodeData = { cards: [createTestCard(SAMPLE_CONTENTS.ean13, { name: "Gym" })] };
const cards = createTestCards(4);

async function pinBarcode(app, dev = {}) {
	await app.startApp({ ...barcodeData, dev });
	await app.tapButtons("Gym", "Add to home screen", "Add widget");
}

test("Add to home screen preselects the smallest size that scans", async ({ app }) => {
	await app.startApp(barcodeData);

	await app.tapButtons("Gym", "Add to home screen");

	await expect(app.getRadio("4×1")).toBeChecked();
});

test("choosing a size that does not scan moves no control", async ({ app }) => {
	await app.startApp(barcodeData);
	await app.tapButtons("Gym", "Add to home screen");
	const toggle = app.getText("Transparent background");
	const initialBox = await toggle.boundingBox();

	await app.getRadio("1×1").click();

	await expect(app.getRadio("1×1")).toBeChecked();
	expect(await toggle.boundingBox()).toEqual(initialBox);
});

test("a pinned barcode decodes from its widget", async ({ app }) => {
	await pinBarcode(app);

	await app.pressHome();

	await app.expectCode(app.getButton("Widget 1"), "4006381333931");
});

test("a pinned card's tile is marked", async ({ app, page }) => {
	await pinBarcode(app);

	await app.tapButtons("Close");

	await expect(page.getByTestId("widget-marker")).toBeVisible();
});

test("the widget hint goes once a card is pinned", async ({ app }) => {
	await pinBarcode(app);

	await app.tapButtons("Close");

	await expect(app.getButton("Gym")).toBeVisible();
	await expect(app.getButton("Put a card on your home screen")).toBeHidden();
});

test("a full disk is reported, and no empty widget is placed", async ({ app }) => {
	await pinBarcode(app, { isDiskFull: true });

	await expect(app.getText(/Your phone may be full/)).toBeVisible();
	await app.pressHome();
	await expect(app.getButton("Widget 1")).toBeHidden();
});

test("Add to home screen opens Upgrade at the limit", async ({ app }) => {
	await app.startApp({ cards, bindings: [createTestBinding()] });

	await app.tapButtons("Card 2", "Add to home screen");

	await expect(app.getText("Your free widget is already in use.")).toBeVisible();
});

test("a free user whose only widget has no card is offered that widget", async ({ app }) => {
	await app.startApp({ cards, bindings: [createTestBinding({ cardId: null })] });

	await app.tapButtons("Card 2", "Add to home screen", "Update widget");

	await app.pressHome();
	await expect(app.getButton("Widget 1")).toHaveText("Card 2");
});

test("a launcher that cannot pin gets manual steps", async ({ app }) => {
	await app.startApp({ cards, dev: { isPinSupported: false } });

	await app.tapButtons("Put a card on your home screen");

	await expect(app.getText("Tap Widgets and find Codetile")).toBeVisible();
});

test("a shortcut opens a recently shown card after process death", async ({ app }) => {
	await app.startApp({ cards });
	await app.tapButtons("Card 3", "Close");
	await app.restartWith("End process");

	await app.tapButtons("Shortcut Card 3");

	await app.expectCode(app.getViewerCode("Card 3"), "https://example.com/3");
});

test("the scan shortcut opens the viewfinder", async ({ app }) => {
	await app.startApp({ dev: { foreground: "launcher" } });

	await app.tapButtons("Shortcut Scan a code");

	await expect(app.getButton("Fake camera")).toBeVisible();
});
