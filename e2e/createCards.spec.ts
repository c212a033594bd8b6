import { getCode } from "../src/domain/cards/content";
import { createSampleCards } from "../src/test/fixtures";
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

	await app.fillFields({ "Network name": "Cafe", Password: "pa;ss" });
	await app.tapButtons("Save", "Cafe");

	await app.expectCode(app.getViewerCode("Cafe"), CAFE_TEXT);
});

test("a WiFi card takes 4 taps from the list, besides typing", async ({ app, page }) => {
	await app.startApp();

	await app.tapButtons("Create", "WiFi");
	await page.keyboard.type("Cafe");
	await app.getField("Password").click();
	await page.keyboard.type("flat-white-9");
	await app.tapButtons("Save");

	await expect(app.getButton("Cafe")).toBeVisible();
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
	await app.tapButtons("Save", "Gym");

	await app.expectCode(app.getViewerCode("Gym"), "4006381333931");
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
	payment: ["Payment", "Other", { "Payment link or code": "upi://pay?pa=tips@examplebank&cu=INR" }],
	code128: ["Barcode", "Code 128", { Number: "LIB-204817" }],
	ean13: ["Barcode", "EAN-13", { Number: "4 006381 333931" }],
	ean8: ["Barcode", "EAN-8", { Number: "9638507" }],
	upcA: ["Barcode", "UPC-A", { Number: "412345678903" }],
	code39: ["Barcode", "Code 39", { Number: "gym-4471" }],
	itf: ["Barcode", "ITF", { Number: "0012345678" }],
	codabar: ["Barcode", "Codabar", { Number: "A21234000123B" }],
	upcE: ["Barcode", "UPC-E", { Number: "01234565" }],
	code93: ["Barcode", "Code 93", { Number: "POOL-93" }],
	aztec: ["Barcode", "Aztec", { Number: "634004024012345678" }],
	dataMatrix: ["Barcode", "Data Matrix", { Number: "LOCKER-7702" }],
	pdf417: ["Barcode", "PDF417", { Number: "6061000000000000" }],
};

for (const card of createSampleCards()) {
	test(`a typed ${card.name} card survives a reload and decodes`, async ({ app, page }) => {
		const [typeLabel, option, values] = SAMPLE_INPUTS[card.name];
		await app.startApp();
		await app.openNewCard(typeLabel);
		if (card.type === "barcode") await app.tapButtons("More formats");
		if (option) await app.getRadio(option).click();
		await app.fillFields({ "Card name": "Sample", ...values });
		await app.tapButtons("Save");

		await page.reload();
		await app.tapButtons("Sample");

		await app.expectExactCode(app.getViewerCode("Sample"), getCode(card));
	});
}

for (const { method, values, expectedText } of [
	{
		method: "Bank",
		values: {
			IBAN: "de89 3704 0044 0532 0130 00",
			"Amount · optional": "4,50",
			"Reference · optional": "Tips",
		},
		expectedText: "BCD\n002\n1\nSCT\n\nCorner Cafe\nDE89370400440532013000\nEUR4.50\n\n\nTips",
	},
	{
		method: "UPI",
		values: { "UPI ID": "tips@examplebank", "Amount · optional": "50" },
		expectedText: "upi://pay?pa=tips@examplebank&pn=Corner%20Cafe&am=50.00&cu=INR",
	},
	{
		// The static example of the Banco Central do Brasil's Pix manual.
		method: "Pix",
		values: {
			"Account holder": "Fulano de Tal",
			"Pix key": "123e4567-e12b-12d1-a456-426655440000",
			City: "BRASILIA",
		},
		expectedText:
			"00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D",
	},
]) {
	test(`the ${method} form's code decodes to its payment string`, async ({ app }) => {
		await app.startApp();
		await app.openNewCard("Payment");
		await app.getRadio(method).click();

		await app.fillFields({ "Card name": "Tips", "Account holder": "Corner Cafe", ...values });
		await app.tapButtons("Save", "Tips");

		await app.expectCode(app.getViewerCode("Tips"), expectedText);
	});
}

for (const viewport of [
	{ width: 320, height: 568 },
	{ width: 800, height: 312 },
]) {
	test(`an error and Save are both in view at ${viewport.width}x${viewport.height}`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize(viewport);
		await app.startApp();
		await app.openNewCard("Barcode");
		await app.getRadio("EAN-13").click();

		await app.fillFields({ "Card name": "Gym", Number: "4006381333932" });

		await expect(app.getText("Check digit should be 1")).toBeInViewport({ ratio: 1 });
		await expect(app.getButton("Save")).toBeInViewport({ ratio: 1 });
	});
}
