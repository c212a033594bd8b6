import { SCREEN_STATES } from "./states";
import { openScreenState, PROVOKED_ERROR } from "./states/screenState";
import { TranslatingDriver } from "./support/TranslatingDriver";
import { test } from "./support/test";

/** Each has a directory under screenshots/. */
const VARIANTS = [
	{ name: "phone", width: 390, height: 844, isForEveryState: true },
	{ name: "small", width: 320, height: 568, isForEveryState: true },
	{ name: "large-text", width: 390, height: 844, isForEveryState: true, fontScale: 2 },
	{ name: "landscape", width: 800, height: 312 },
	{ name: "tablet", width: 820, height: 1180 },
	{ name: "de", width: 320, height: 568, language: "de" },
	...["fr", "es", "pt", "hi", "ja", "ar"].map((name) => ({
		name,
		width: 360,
		height: 740,
		language: name,
	})),
];

test.use({ expectedConsoleError: PROVOKED_ERROR });

for (const { name: variantName, width, height, isForEveryState, fontScale, language } of VARIANTS) {
	test.describe(variantName, () => {
		test.use({ viewport: { width, height }, locale: language ?? "en-GB" });

		for (const [name, state] of Object.entries(SCREEN_STATES)) {
			if (!isForEveryState && !state.isMain) continue;

			test(name, async ({ app, page }) => {
				await openScreenState(
					language ? new TranslatingDriver(page, language) : app,
					state,
					fontScale,
				);
				for (const colorScheme of ["light", "dark"]) {
					await page.emulateMedia({ colorScheme });
					await page.waitForTimeout(150);
					await page.screenshot({ path: `screenshots/${variantName}/${colorScheme}/${name}.png` });
				}
			});
		}
	});
}
