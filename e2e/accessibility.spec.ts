import AxeBuilder from "@axe-core/playwright";
import { SCREEN_STATES } from "./states";
import { openScreenState, PROVOKED_ERROR } from "./states/screenState";
import { expect, test } from "./support/test";

const MIN_TARGET_SIZE = 48;

async function findSeriousViolations(page) {
	const { violations } = await new AxeBuilder({ page }).analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function findSmallTargets(page) {
	const targets = page
		.locator("button, input, textarea, [role=radio], [role=switch], [role=checkbox]")
		.filter({ visible: true });
	const sizes = await targets.evaluateAll((elements) =>
		elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
			ariaLabel,
			size: Math.min(offsetWidth, offsetHeight),
		})),
	);
	return sizes.filter(({ size }) => size < MIN_TARGET_SIZE);
}

// The fake home screen is not part of the app.
const appStates = Object.entries(SCREEN_STATES).filter(([name]) => !name.startsWith("widgets-"));

test.use({ viewport: { width: 320, height: 640 }, expectedConsoleError: PROVOKED_ERROR });

for (const [name, state] of appStates) {
	test(`${name} is accessible in light and dark`, async ({ app, page }) => {
		await openScreenState(app, state);

		expect(await findSmallTargets(page)).toEqual([]);
		expect(await findSeriousViolations(page)).toEqual([]);
		await page.emulateMedia({ colorScheme: "dark" });
		await expect.poll(() => findSeriousViolations(page)).toEqual([]);
	});
}
