import { getCode } from "../src/domain/cards/content";
import { LOCALES } from "../src/i18n/locales";
import { createTestCard, SAMPLE_CONTENTS } from "../src/test/fixtures";
import { expect, test } from "./support/test";

for (const locale of ["fr-FR", "de-AT", "es-MX", "pt-BR", "hi-IN", "ja-JP", "ar-EG"]) {
	test.describe(`on a ${locale} phone`, () => {
		test.use({ locale });

		test("the app is in that language", async ({ app }) => {
			await app.startApp();

			await expect(app.getText(LOCALES[locale.slice(0, 2)]().list.empty)).toBeVisible();
		});
	});
}

test.describe("in Arabic", () => {
	const { common } = LOCALES.ar();
	const card = createTestCard(SAMPLE_CONTENTS.ean13, { name: "Gym" });
	const getLeft = async (locator) => (await locator.boundingBox()).x;

	test.use({ locale: "ar-EG" });

	test("the layout is mirrored", async ({ app }) => {
		await app.openViewer(card);

		expect(await getLeft(app.getButton(common.close))).toBeGreaterThan(
			await getLeft(app.getButton(common.edit)),
		);
	});

	test("a code is drawn as in English", async ({ app, page }) => {
		await app.openViewer(card);

		await app.expectExactCode(page.locator("body"), getCode(card));
		const bars = page.getByRole("button", { name: /Gym/ }).locator("path");
		expect(await bars.evaluate((path) => path.getScreenCTM().a)).toBeGreaterThan(0);
	});

	test("a number's groups keep their order", async ({ app }) => {
		await app.openViewer(card);

		const [firstLeft, lastLeft] = await app
			.getText(/4 006381 333931/)
			.last()
			.evaluate(({ firstChild }) =>
				["006381", "333931"].map((group) => {
					const range = new Range();
					range.setStart(firstChild, firstChild.data.indexOf(group));
					range.setEnd(firstChild, firstChild.data.indexOf(group) + 1);
					return range.getBoundingClientRect().left;
				}),
			);

		expect(firstLeft).toBeLessThan(lastLeft);
	});
});
