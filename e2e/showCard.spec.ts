import { PNG } from "pngjs";
import { getEncodedText } from "../src/domain/cards/card";
import { COLOR_PRESETS } from "../src/domain/colors";
import { decodeImage } from "../src/test/decodeImage";
import { createTestCard, SAMPLE_CONTENTS } from "../src/test/fixtures";
import { expect, test } from "./support/test";

const wifiCard = createTestCard(SAMPLE_CONTENTS.wifi, {
	name: "Cafe WiFi",
	...COLOR_PRESETS.green,
});
const barcodeCard = createTestCard(SAMPLE_CONTENTS.ean13, { name: "Gym" });

async function openViewer(app, card, data = {}) {
	await app.startApp({ cards: [card], ...data });
	await app.tapButtons(card.name);
	return app.getViewerCode(card.name);
}

async function shareImage(app) {
	await app.tapButtons("Share");
	const source = await app.page
		.getByRole("dialog", { name: "Share sheet" })
		.locator("img")
		.getAttribute("src");
	return Buffer.from(source.split(",")[1], "base64");
}

function readPixel({ data, width }, x, y) {
	const offset = (y * width + x) * 4;
	return `#${data
		.subarray(offset, offset + 3)
		.toString("hex")
		.toUpperCase()}`;
}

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

test("Share offers a 1024 px PNG of the code in the card's colours", async ({ app }) => {
	await openViewer(app, wifiCard);

	const bytes = await shareImage(app);

	const image = PNG.sync.read(bytes);
	const quietZoneEnd = Math.floor((4 * 1024) / (wifiCard.symbol.columnCount + 8));
	expect([image.width, image.height]).toEqual([1024, 1024]);
	expect(
		[0, quietZoneEnd - 1, quietZoneEnd + 1].map((offset) => readPixel(image, offset, offset)),
	).toEqual([wifiCard.bgColor, wifiCard.bgColor, wifiCard.fgColor]);
	expect(await decodeImage(bytes)).toBe(getEncodedText(wifiCard));
	await expect(app.getText("Cafe-WiFi.png")).toBeVisible();
});

test("a shared barcode is 1024 px wide and decodes", async ({ app }) => {
	await openViewer(app, barcodeCard);

	const bytes = await shareImage(app);

	expect(PNG.sync.read(bytes).width).toBe(1024);
	expect(await decodeImage(bytes)).toBe("4006381333931");
});

test("a cancelled share shows no message", async ({ app, page }) => {
	await openViewer(app, wifiCard);

	await app.tapButtons("Share", "Close share sheet");

	await expect(page.getByTestId("image-capture")).toHaveCount(0);
	await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a failed share says so", async ({ app }) => {
	await openViewer(app, wifiCard, { dev: { isSharingFailing: true } });

	await app.tapButtons("Share");

	await expect(app.getText("Couldn't create image")).toBeVisible();
});

test("neighbouring modules have no seam between them", async ({ app }) => {
	const code = await openViewer(app, wifiCard);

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
	const code = await openViewer(app, wifiCard);
	const getWidth = async () => (await code.locator("svg").boundingBox()).width;

	await code.click();
	await expect.poll(getWidth).toBeLessThan(250);
	await app.expectCode(code, getEncodedText(wifiCard));

	await code.click();
	await expect.poll(getWidth).toBe(390);
});

test("a QR code takes the full height in landscape", async ({ app, page }) => {
	await page.setViewportSize({ width: 844, height: 390 });

	const code = await openViewer(app, wifiCard);

	expect(await code.boundingBox()).toMatchObject({ width: 390, height: 390 });
});

test("a barcode rotates onto the long edge", async ({ app }) => {
	const code = await openViewer(app, barcodeCard);

	await app.tapButtons("Rotate");

	expect((await code.boundingBox()).height).toBeCloseTo(844);
	await app.expectCode(code, "4006381333931");
});

test("a dense barcode starts rotated", async ({ app }) => {
	const value = "a-membership-number-of-many-letters";
	const card = createTestCard({ type: "barcode", payload: { format: "CODE128", value } });

	const code = await openViewer(app, card);

	expect((await code.boundingBox()).height).toBeCloseTo(844);
	await app.expectCode(code, value);
});

test("long text leaves the code full size and can be copied", async ({ app, page }) => {
	const text = "Long text. ".repeat(90);
	const code = await openViewer(app, createTestCard({ type: "text", payload: { text } }));

	await app.tapButtons("Copy");

	expect((await code.boundingBox()).width).toBe(390);
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test("a WiFi password is absent from the page until its text is tapped", async ({ app, page }) => {
	await openViewer(app, wifiCard);
	expect(await page.content()).not.toContain("flat-white-9");

	await app.getText(/P:••••••••;/).click();

	await expect(app.getText(getEncodedText(wifiCard))).toBeVisible();
});
