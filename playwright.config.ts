import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PORT = 8391;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

function findChromium(): string {
	const candidates = (process.env.PATH ?? "")
		.split(path.delimiter)
		.flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
	const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
	if (!executablePath) {
		throw new Error(`none of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
	}
	return executablePath;
}

export default defineConfig({
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	timeout: 90_000,
	expect: { timeout: 10_000 },
	use: {
		baseURL: `http://localhost:${PORT}`,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor: 2,
		locale: "en-GB",
		actionTimeout: 15_000,
		permissions: ["clipboard-read", "clipboard-write"],
		launchOptions: { executablePath: findChromium() },
	},
	webServer: {
		command: `expo serve dev/dist --port ${PORT}`,
		port: PORT,
		env: { EXPO_OFFLINE: "1" },
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testIgnore: "screenshots.spec.ts" },
		{
			name: "screenshots",
			testDir: "e2e",
			testMatch: "screenshots.spec.ts",
			use: { deviceScaleFactor: 2.625 },
		},
		{ name: "benchmarks", testDir: "benchmarks", timeout: 600_000 },
	],
});
