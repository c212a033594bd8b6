import { createTestBinding, createTestCards } from "../src/test/fixtures";
import { expect, test } from "./support/test";

const cards = createTestCards(2);
const oneWidget = { cards, bindings: [createTestBinding()] };

test("a free user's second widget shows Upgrade and is removed on close", async ({ app }) => {
	await app.startApp(oneWidget);

	await app.placeWidget("2x2");
	await expect(app.getText("Your free widget is already in use.")).toBeVisible();
	await app.tapButtons("Close");

	await expect(app.getButton("Widget 1")).toBeVisible();
	await expect(app.getButton("Widget 2")).toBeHidden();
});

test("a widget shows its card's new name and colour", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.openEditor("Card 1");

	await app.fillFields({ "Card name": "Renamed" });
	await app.tapButtons("Code colours");
	await app.fillFields({ Code: "#6E1230" });
	await app.tapButtons("Done", "Save");
	await app.pressHome();

	await expect(app.getButton("Widget 1")).toHaveText("Renamed");
	await expect(app.getButton("Widget 1").locator("path")).toHaveAttribute("fill", "#6E1230");
});

test("a widget tap shows the code in an app that started offline", async ({ app }) => {
	await app.enterAirplaneMode();
	await app.startApp({
		...oneWidget,
		dev: { adMode: "offline", billingMode: "fail" },
	});
	await app.restartWith("End process");

	await app.tapButtons("Widget 1");

	await app.expectCode(app.getViewerCode("Card 1"), "https://example.com/1");
});

test("buying Pro continues the second widget's placement", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.placeWidget("3x3");

	await app.tapButtons("Buy for $2.99");
	await expect(app.getText("Purchase complete. Pro is unlocked.")).toBeVisible();
	await app.getRadio("Card 2").click();
	await app.tapButtons("Add widget");

	await app.expectCode(app.getButton("Widget 2"), "https://example.com/2");
});

test("a card can be created inside the configuration Activity", async ({ app }) => {
	await app.startApp();
	await app.placeWidget("2x2");

	await app.tapButtons("Create card first", "Text");
	await app.fillFields({ "Card name": "Note", Text: "Hello" });
	await app.tapButtons("Save");
	await expect(app.getRadio("Note")).toBeChecked();
	await app.tapButtons("Add widget");

	await app.expectCode(app.getButton("Widget 1"), "Hello");
});

test("Back in configuration leaves the main stack alone", async ({ app }) => {
	await app.startApp({ cards });
	await app.tapButtons("Settings");
	await app.placeWidget("2x2");
	await app.getButton("Add widget").waitFor();

	await app.pressBack();
	await app.tapButtons("Open Codetile");

	await expect(app.getText("Free plan")).toBeVisible();
});

test("cancelled and removed widgets do not count towards the limit", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.pressHome();

	await app.tapButtons("Remove widget 1", "Place 1x1 widget", "Close", "Place 2x2 widget");

	await expect(app.getButton("Add widget")).toBeVisible();
});

test("reconfiguration preselects the current values", async ({ app, page }) => {
	await app.startApp({
		cards,
		bindings: [createTestBinding({ cardId: "card-2", transparent: true })],
	});
	await app.pressHome();

	await app.tapButtons("Reconfigure widget 1");

	await expect(app.getRadio("Card 2")).toBeChecked();
	await expect(page.getByRole("switch", { name: "Transparent background" })).toBeChecked();
});

test("a deleted card's widget asks for another card", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.openEditor("Card 1");
	await app.tapButtons("Delete card", "Delete");
	await app.pressHome();
	await expect(app.getButton("Widget 1")).toHaveText("Card deleted – tap to choose");

	await app.tapButtons("Widget 1", "Update widget");

	await expect(app.getButton("Widget 1")).toHaveText("Card 2");
});

test("a locked widget opens Upgrade, and stays in place when that is closed", async ({ app }) => {
	await app.startApp({
		cards,
		bindings: [createTestBinding(), createTestBinding({ widgetId: 2 })],
	});
	await app.pressHome();

	await app.tapButtons("Widget 2");
	await expect(app.getText("Codetile Pro")).toBeVisible();
	await app.tapButtons("Close");

	await expect(app.getButton("Widget 2")).toHaveText("Upgrade to use this widget");
});

test("a tap after process death shows the card without the list", async ({ app, page }) => {
	await app.startApp(oneWidget);
	await app.restartWith("End process");

	await app.tapButtons("Widget 1");
	await expect(app.getViewerCode("Card 1")).toBeVisible();
	await expect(page.getByText("Cards", { exact: true })).toHaveCount(0);
});

test("Back after a widget tap returns to the launcher, and the icon then opens the list", async ({
	app,
}) => {
	await app.startApp(oneWidget);
	await app.restartWith("End process");
	await app.tapButtons("Widget 1");
	await app.getViewerCode("Card 1").waitFor();

	await app.pressBack();
	await app.tapButtons("Open Codetile");

	await expect(app.getText("Cards")).toBeVisible();
});

test("Close shows the list once the app has been left and opened from its icon", async ({
	app,
}) => {
	await app.startApp(oneWidget);
	await app.restartWith("End process");
	await app.tapButtons("Widget 1");
	await app.pressHome();

	await app.tapButtons("Open Codetile", "Close");

	await expect(app.getText("Cards")).toBeVisible();
});

test("an edit from a cold widget tap returns to the viewer", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.restartWith("End process");
	await app.tapButtons("Widget 1", "Edit");

	await app.fillFields({ "Card name": "Renamed" });
	await app.tapButtons("Save");

	await expect(app.getViewerCode("Renamed")).toBeVisible();
});

test("a tap keeps an open editor's draft", async ({ app }) => {
	await app.startApp(oneWidget);
	await app.openNewCard("Text");
	await app.fillFields({ Text: "Half typed" });
	await app.pressHome();

	await app.tapButtons("Widget 1", "Close", "Open Codetile");

	await expect(app.getField("Text")).toHaveValue("Half typed");
});

test("Reset widgets frees the limit and unbinds each widget", async ({ app }) => {
	await app.startApp(oneWidget);

	await app.tapButtons("Settings", "Reset widgets", "Reset");
	await expect(app.getText("2 of 3 cards · 0 of 1 widget")).toBeVisible();

	await app.pressHome();
	await expect(app.getButton("Widget 1")).toHaveText("Tap to choose a card");
});
