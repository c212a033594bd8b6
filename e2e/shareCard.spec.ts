import { PNG } from "pngjs";
import { getCode, getEncodedText } from "../src/domain/cards/content";
import { COLOR_PRESETS } from "../src/domain/colors";
import { decodeCode, decodeImage } from "../src/test/decodeImage";
import { createTestCard, SAMPLE_CONTENTS } from "../src/test/fixtures";
import { readPixel } from "./support/pixels";
import { expect, test } from "./support/test";

const wifiCard = createTestCard(SAMPLE_CONTENTS.wifi, {
	name: "Cafe WiFi",
	...COLOR_PRESETS.green,
});

const name = "Neighbourhood Swimming Pool Season Pass!";
const longText = "The gate code changes on Mondays. ".repeat(30).slice(0, 1000);
const contact = {
	fullName: "Alexandra Montgomery-Featherstonehaugh",
	org: "Example Studio for Architecture and Urban Planning Limited",
	title: "Senior Vice President, International Partnerships",
	phone: "+12025550142",
	secondPhone: "+12025550143",
	email: "alexandra.montgomery-featherstonehaugh@example.com",
	address: "Unit 14, The Old Biscuit Factory, 100 Example Road, London SE16 4DG",
	url: "https://example.com/people/alexandra-montgomery-featherstonehaugh",
};
const details = Array.from({ length: 25 }, (_, index) => ({ label: `Leg ${index}`, value: name }));

const LONG_CARDS = {
	"a long name": createTestCard(SAMPLE_CONTENTS.url, { name }),
	"a long text": createTestCard({ type: "text", payload: { text: longText } }, { name }),
	"a Japanese text": createTestCard(
		{ type: "text", payload: { text: "茶".repeat(700) } },
		{ name: "茶".repeat(40) },
	),
	"a full contact": createTestCard({ type: "contact", payload: contact }, { name }),
	"a pass with many details": createTestCard(SAMPLE_CONTENTS.pdf417, { name, details }),
};

async function shareImage(app) {
	await app.tapButtons("Share");
	const image = app.page.getByRole("dialog", { name: "Share sheet" }).locator("img");
	return Buffer.from((await image.getAttribute("src")).split(",")[1], "base64");
}

const getSign = (app) => app.page.frameLocator("iframe").locator("body");

test("Share offers a 1024 px PNG of the code in the card's colours", async ({ app }) => {
	await app.openViewer(wifiCard);

	const bytes = await shareImage(app);

	const image = PNG.sync.read(bytes);
	const quietZoneEnd = Math.floor((4 * 1024) / (wifiCard.symbol.columnCount + 8));
	expect([image.width, image.height]).toEqual([1024, 1024]);
	expect(
		[0, quietZoneEnd - 1, quietZoneEnd + 1].map((offset) => readPixel(image, offset, offset)),
	).toEqual([wifiCard.bgColor, wifiCard.bgColor, wifiCard.fgColor]);
	expect(await decodeImage(bytes)).toBe(getEncodedText(wifiCard));
});

test("a shared EAN-13 is 1024 px wide", async ({ app }) => {
	await app.openViewer(createTestCard(SAMPLE_CONTENTS.ean13));

	const bytes = await shareImage(app);

	expect(PNG.sync.read(bytes).width).toBe(1024);
});

test("the shared image is named after the card", async ({ app }) => {
	await app.openViewer(wifiCard);

	await app.tapButtons("Share");

	await expect(app.getText("Cafe-WiFi.png")).toBeVisible();
});

for (const payload of [
	SAMPLE_CONTENTS.ean13.payload,
	SAMPLE_CONTENTS.aztec.payload,
	SAMPLE_CONTENTS.dataMatrix.payload,
	SAMPLE_CONTENTS.pdf417.payload,
	{ format: "CODE128", value: "MEMBER-ABCDEFGHIJKLMNOPQRSTUVWXYZ-abcdefg" },
	{ format: "CODE39", value: "GYM-4471".repeat(8).slice(0, 61) },
]) {
	test(`a shared ${payload.format} of ${payload.value.length} characters decodes`, async ({
		app,
	}) => {
		const card = createTestCard({ type: "barcode", payload });
		await app.openViewer(card);

		const bytes = await shareImage(app);

		expect(await decodeCode(bytes)).toEqual(getCode(card));
	});
}

test("a cancelled share shows no message", async ({ app, page }) => {
	await app.openViewer(wifiCard);

	await app.tapButtons("Share", "Close share sheet");

	await expect(page.getByTestId("image-capture")).toHaveCount(0);
	await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a failed share says so", async ({ app }) => {
	await app.openViewer(wifiCard, { dev: { isSharingFailing: true } });

	await app.tapButtons("Share");

	await expect(app.getText("Couldn't create image")).toBeVisible();
});

test.describe("a printed sign", () => {
	for (const name of ["url", "ean13", "pdf417"]) {
		test(`of a ${name} card decodes from the rendered page`, async ({ app, page }) => {
			const card = createTestCard(SAMPLE_CONTENTS[name]);
			await page.setViewportSize({ width: 820, height: 1180 });
			await app.openViewer(card);

			await app.tapButtons("More", "Print");

			await app.expectExactCode(page.locator("iframe"), getCode(card));
		});
	}

	for (const [title, card] of Object.entries(LONG_CARDS)) {
		test(`of ${title} fits one A4 and one Letter page`, async ({ app, page }) => {
			await app.openViewer(card);
			await app.tapButtons("More", "Print");

			await page.setContent(await page.locator("iframe").getAttribute("srcdoc"));

			for (const format of ["A4", "Letter"]) {
				const pdf = (await page.pdf({ format })).toString("latin1");
				expect(pdf.match(/\/Type\s*\/Page\b/g), format).toHaveLength(1);
			}
		});
	}

	test("is black on white whatever the card's colours", async ({ app }) => {
		await app.openViewer(wifiCard);

		await app.tapButtons("More", "Print", "Print");

		const image = PNG.sync.read(await getSign(app).locator(".code").screenshot());
		expect(readPixel(image, 4, 4)).toBe("#FFFFFF");
	});

	test("leaves the password out by default", async ({ app }) => {
		await app.openViewer(wifiCard);

		await app.tapButtons("More", "Print", "Print");

		await expect(getSign(app)).toContainText("Corner Cafe");
		await expect(getSign(app)).not.toContainText("flat-white-9");
	});

	test("has the password if the user chooses", async ({ app, page }) => {
		await app.openViewer(wifiCard);
		await app.tapButtons("More", "Print");

		await page.getByRole("switch", { name: "Print the password" }).click();
		await app.tapButtons("Print");

		await expect(getSign(app)).toContainText("flat-white-9");
	});

	test("shows markup in a card as text", async ({ app }) => {
		const name = '<img src="//a.example/x"> & <b>';
		await app.openViewer(
			createTestCard({ type: "text", payload: { text: "</style><i>" } }, { name }),
		);

		await app.tapButtons("More", "Print");

		await expect(getSign(app).locator("h1")).toHaveText(name);
		await expect(getSign(app)).toContainText("</style><i>");
	});
});
