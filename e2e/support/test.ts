import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

type Fixtures = {
	app: AppDriver;
	/** Matches the console errors that a test provokes on purpose. */
	expectedConsoleError: RegExp | null;
};

function isLocalUrl(url: URL): boolean {
	return url.hostname === "localhost" || url.protocol === "data:" || url.protocol === "blob:";
}

/** Every test fails on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend<Fixtures>({
	expectedConsoleError: [null, { option: true }],
	app: async ({ page, context, expectedConsoleError }, use) => {
		const violations: string[] = [];
		const reportError = (text: string) => expectedConsoleError?.test(text) || violations.push(text);
		page.on("console", (message) => message.type() === "error" && reportError(message.text()));
		page.on("pageerror", (error) => reportError(String(error)));
		await context.route(
			(url) => !isLocalUrl(url),
			(route) => {
				violations.push(`request to ${route.request().url()}`);
				return route.abort();
			},
		);

		await use(new AppDriver(page));

		expect(violations).toEqual([]);
	},
});

export { expect };
