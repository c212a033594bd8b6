import { getEncodedText } from "../src/domain/cards/card";
import { createSampleCards, createTestCards, getZxingText } from "../src/test/fixtures";
import { expect, test } from "./support/test";

const CAFE_TEXT = String.raw`WIFI:T:WPA;S:Cafe;P:pa\;ss;H:false;;`;

test("a fresh install shows no cards and 0/3", async ({ app }) => {
	await app.startApp();

	await expect(app.getText("No cards yet")).toBeVisible();
	await expect(app.getText("0/3")).toBeVisible();
});

test("a WiFi card saves and decodes with its semicolon escaped", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("WiFi");

	await app.fillFields({ "Card name": "Cafe", "Network name": "Cafe", Password: "pa;ss" });
	await app.tapButtons("Save");

	await app.expectCode(app.getButton("Cafe"), CAFE_TEXT);
});

test("a new card goes on the home screen, follows an edit and opens full screen", async ({
	app,
	page,
}) => {
	await app.startApp();
	await app.openNewCard("WiFi");
	await app.fillFields({ "Card name": "Cafe", "Network name": "Cafe", Password: "pa;ss" });
	await app.tapButtons("Save");

	await app.placeWidget("2x2");
	await app.tapButtons("Add widget");
	await app.expectCode(app.getButton("Widget 1"), CAFE_TEXT);

	await app.tapButtons("Open Codetile");
	await app.openEditor("Cafe");
	await app.fillFields({ "Card name": "Guest WiFi" });
	await app.getRadio("Blue").click();
	await app.tapButtons("Save");

	await app.pressHome();
	await expect(app.getButton("Widget 1")).toHaveText("Guest WiFi");
	await app.tapButtons("Widget 1");
	await expect(app.getViewerCode("Guest WiFi").locator("path")).toHaveAttribute("fill", "#1B2A78");
	await app.expectCode(page.locator("body"), CAFE_TEXT);
});

test("the preview follows the URL field as it is typed", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("URL");

	await app.getField("Web address").pressSequentially("example.com");
	await app.expectCode(app.getPreview(), "https://example.com");

	await app.page.clock.install();
	await app.page.clock.pauseAt(Date.now() + 60_000);
	const previousPath = await app.getPreview().locator("path").getAttribute("d");
	await app.getField("Web address").pressSequentially("/menu");
	await app.page.clock.runFor(500);
	await expect(app.getPreview().locator("path")).not.toHaveAttribute("d", previousPath);
});

test("twelve EAN-13 digits save with their check digit", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("Barcode");
	await app.getRadio("EAN-13").click();

	await app.fillFields({ "Card name": "Gym", Number: "400638133393" });
	await app.tapButtons("Save");

	await app.expectCode(app.getButton("Gym"), "4006381333931");
});

test("a wrong check digit shows an inline error and disables Save", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("Barcode");
	await app.getRadio("EAN-13").click();

	await app.fillFields({ "Card name": "Gym", Number: "4006381333932" });

	await expect(app.getText("Check digit should be 1")).toBeVisible();
	await expect(app.getButton("Save")).toBeDisabled();
});

/** How to type each of the sample cards: its type, an option to choose, and its fields. */
const SAMPLE_INPUTS = {
	wifi: ["WiFi", "WPA", { "Network name": "Corner Cafe", Password: "flat-white-9" }],
	contact: ["Contact", null, { "Full name": "Sam Example", "Phone · optional": "+1 202 555 0142" }],
	url: ["URL", null, { "Web address": "example.com/menu" }],
	text: ["Text", null, { Text: "Locker 42, thé vert 🍵" }],
	email: [
		"Email",
		null,
		{ "Email address": "hello@example.com", "Subject · optional": "Table for two" },
	],
	phone: ["Phone", null, { "Phone number": "+1 (202) 555-0142" }],
	payment: ["Payment", null, { "Payment link or code": "upi://pay?pa=tips@examplebank&cu=INR" }],
	code128: ["Barcode", "Code 128", { "Number or text": "LIB-204817" }],
	ean13: ["Barcode", "EAN-13", { Number: "4 006381 333931" }],
	ean8: ["Barcode", "EAN-8", { Number: "9638507" }],
	upcA: ["Barcode", "UPC-A", { Number: "412345678903" }],
	code39: ["Barcode", "Code 39", { "Number or text": "gym-4471" }],
	itf: ["Barcode", "ITF", { Number: "0012345678" }],
	codabar: ["Barcode", "Codabar", { "Number or text": "A21234000123B" }],
};

for (const card of createSampleCards()) {
	test(`a typed ${card.name} card survives a reload and decodes`, async ({ app, page }) => {
		const [typeLabel, option, values] = SAMPLE_INPUTS[card.name];
		await app.startApp();
		await app.openNewCard(typeLabel);
		if (option) await app.getRadio(option).click();
		await app.fillFields({ "Card name": "Sample", ...values });
		await app.tapButtons("Save");

		await page.reload();
		await app.tapButtons("Sample");

		await app.expectCode(app.getViewerCode("Sample"), getZxingText(card, getEncodedText(card)));
	});
}

test("a palette sets one colour and leaves the other", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("Text");

	await app.tapButtons("Pick a background colour");
	await app.getRadio("Teal").click();

	await expect(app.getField("Background")).toHaveValue("#D9F2F7");
	await expect(app.getField("Code")).toHaveValue("#111113");
});

test("Back asks before it discards typed input", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("Text");
	await app.fillFields({ Text: "Unsaved" });

	await app.pressBack();
	await app.tapButtons("Keep editing");
	await expect(app.getField("Text")).toHaveValue("Unsaved");

	await app.tapButtons("Back", "Discard");
	await expect(app.getText("Already have a code?")).toBeVisible();
});

test("Back closes a sheet before it leaves the editor", async ({ app, page }) => {
	await app.startApp({ cards: createTestCards(1) });
	await app.openEditor("Card 1");
	await app.tapButtons("Delete card");
	await expect(page.getByRole("dialog")).toBeVisible();

	await app.pressBack();

	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(app.getButton("Save")).toBeVisible();
});

test("deleting a card from its viewer asks first and returns to the list", async ({ app }) => {
	await app.startApp({ cards: createTestCards(2) });

	await app.tapButtons("Card 1", "Edit", "Delete card", "Delete");

	await expect(app.getText("1/3")).toBeVisible();
	await expect(app.getButton("Card 1")).toBeHidden();
});

test("unsaved input is offered again after the process has ended", async ({ app }) => {
	await app.startApp();
	await app.openNewCard("WiFi");
	await app.fillFields({ "Network name": "Half typed" });

	await app.restartWith("End process");
	await app.tapButtons("Open Codetile", "Continue");

	await expect(app.getField("Network name")).toHaveValue("Half typed");
});
