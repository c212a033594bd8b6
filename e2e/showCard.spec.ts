import { PNG } from "pngjs";
import { getEncodedText } from "../src/domain/cards/content";
import { COLOR_PRESETS } from "../src/domain/colors";
import { createTestCard, SAMPLE_CONTENTS } from "../src/test/fixtures";
import { readPixel } from "./support/pixels";
import { expect, test } from "./support/test";

const wifiCard = createTestCard(SAMPLE_CONTENTS.wifi, {
	name: "Cafe WiFi",
	...COLOR_PRESETS.green,
});
const barcodeCard = createTestCard(SAMPLE_CONTENTS.ean13, { name: "Gym" });

test("the viewer raises brightness and keeps the screen awake until it is left", async ({
	app,
}) => {
	await app.startApp({ cards: [wifiCard] });
	await app.expectBrightness("Brightness 30%, may sleep");

	await app.tapButtons("Cafe WiFi");
	await app.expectBrightness("Brightness 100%, kept awake");

	await app.pressBack();
	await app.expectBrightness("Brightness 30%, may sleep");
});

test("neighbouring modules have no seam between them", async ({ app }) => {
	const code = await app.openViewer(wifiCard);

	const image = PNG.sync.read(await code.screenshot());

	// The finder pattern's left edge is a column of seven dark modules.
	const moduleSize = image.width / (wifiCard.symbol.columnCount + 8);
	const rows = Array.from(
		{ length: Math.floor(6 * moduleSize) },
		(_, y) => y + Math.round(4.5 * moduleSize),
	);
	const reds = rows.map((y) =>
		Number.parseInt(readPixel(image, Math.round(4.5 * moduleSize), y).slice(1, 3), 16),
	);
	expect(Math.max(...reds) - Math.min(...reds)).toBeLessThanOrEqual(2);
});

test("a tap switches the code to a smaller size and back", async ({ app }) => {
	const code = await app.openViewer(wifiCard);
	const getWidth = async () => (await code.locator("svg").boundingBox()).width;

	await code.click();
	await expect.poll(getWidth).toBeLessThan(250);
	await app.expectCode(code, getEncodedText(wifiCard));

	await code.click();
	await expect.poll(getWidth).toBe(390);
});

test("a QR code takes the full height in landscape", async ({ app, page }) => {
	await page.setViewportSize({ width: 844, height: 390 });

	const code = await app.openViewer(wifiCard);

	expect(await code.boundingBox()).toMatchObject({ width: 390, height: 390 });
});

test("a barcode rotates onto the long edge", async ({ app }) => {
	const code = await app.openViewer(barcodeCard);

	await app.tapButtons("Rotate");

	expect((await code.boundingBox()).height).toBeCloseTo(844);
	await app.expectCode(code, "4006381333931");
});

test("a dense barcode starts rotated", async ({ app }) => {
	const value = "a-membership-number-of-many-letters";
	const card = createTestCard({ type: "barcode", payload: { format: "CODE128", value } });

	const code = await app.openViewer(card);

	expect((await code.boundingBox()).height).toBeCloseTo(844);
	await app.expectCode(code, value);
});

test("a rotated barcode stays along the long edge when the phone turns", async ({ app, page }) => {
	const code = await app.openViewer(barcodeCard);
	await app.tapButtons("Rotate");

	await page.setViewportSize({ width: 844, height: 390 });

	await expect.poll(async () => (await code.boundingBox())?.width).toBeCloseTo(844);
});

test("a card's rotation is remembered after a restart", async ({ app, page }) => {
	const code = await app.openViewer(barcodeCard);
	await app.tapButtons("Rotate");

	await page.reload();
	await app.tapButtons("Gym");

	expect((await code.boundingBox()).height).toBeCloseTo(844);
});

for (const length of [61, 62]) {
	test(`a Code 128 of ${length} characters decodes at 390 dp and density 2`, async ({ app }) => {
		const value = "Member-abcdefghij".repeat(4).slice(0, length);

		const code = await app.openViewer(
			createTestCard({ type: "barcode", payload: { format: "CODE128", value } }),
		);

		await app.expectCode(code, value);
	});
}

test("a barcode's digits are in view at 800x312", async ({ app, page }) => {
	await page.setViewportSize({ width: 800, height: 312 });

	await app.openViewer(barcodeCard);

	await expect(app.getText("4 006381 333931")).toBeInViewport({ ratio: 1 });
});

test("a revealed password is in view at 360x592", async ({ app, page }) => {
	await page.setViewportSize({ width: 360, height: 592 });
	await app.openViewer(wifiCard);

	await app.getButton("Show password").dispatchEvent("click");

	await expect(app.getText("flat-white-9")).toBeInViewport({ ratio: 1 });
});

test("long text leaves the code full size", async ({ app }) => {
	const text = "Long text. ".repeat(90);

	const code = await app.openViewer(createTestCard({ type: "text", payload: { text } }));

	expect((await code.boundingBox()).width).toBe(390);
});

test("a grouped number is copied without its spaces", async ({ app }) => {
	await app.openViewer(barcodeCard);

	await app.getText("4 006381 333931").click();

	await expect.poll(() => app.readClipboard()).toBe("4006381333931");
});

test("a WiFi password is absent from the page until it is revealed", async ({ app, page }) => {
	const code = await app.openViewer(wifiCard);

	await code.waitFor();

	expect(await page.content()).not.toContain("flat-white-9");
});

test("a password is shown and copied as a person would type it", async ({ app }) => {
	const password = "Blue:Sky,2024;x";
	await app.openViewer(
		createTestCard({ type: "wifi", payload: { ...wifiCard.payload, password } }),
	);

	await app.tapButtons("Show password");
	await app.getText(password).click();

	await expect.poll(() => app.readClipboard()).toBe(password);
});
