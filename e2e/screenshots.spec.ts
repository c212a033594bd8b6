import { openScreenState, PROVOKED_ERROR, SCREEN_STATES } from "./support/screenStates";
import { test } from "./support/test";

const VIEWPORTS = [
	{ width: 390, height: 844, isForEveryState: true },
	{ width: 320, height: 640, isForEveryState: true },
	{ width: 844, height: 390, isForEveryState: false },
	{ width: 820, height: 1180, isForEveryState: false },
];

test.use({ expectedConsoleError: PROVOKED_ERROR });

for (const [name, state] of Object.entries(SCREEN_STATES)) {
	for (const { width, height, isForEveryState } of VIEWPORTS) {
		if (!isForEveryState && !state.isMain) continue;

		test(`${name} at ${width}x${height}`, async ({ app, page }) => {
			await page.setViewportSize({ width, height });
			await openScreenState(app, state);
			for (const colorScheme of ["light", "dark"]) {
				await page.emulateMedia({ colorScheme });
				await page.waitForTimeout(150);
				await page.screenshot({
					path: `screenshots/${width}x${height}/${colorScheme}/${name}.png`,
				});
			}
		});
	}
}
