import { expect, type Locator, type Page } from "@playwright/test";
import type { WidgetSize } from "../../src/domain/widgets/widgetSize";
import { decodeImage } from "../../src/test/decodeImage";
import { createDevState, createStorageValues, type InitialData } from "../../src/test/initialData";

/** The key prefixes of react-native-mmkv's browser backend. */
const APP_PREFIX = "mmkv.default\\";
const DEV_STATE_KEY = "dev\\state";

/** Longer than React Native's 500 ms threshold. */
const LONG_PRESS_MS = 700;

/** Operates the development entry as a user does. It only ever finds what is visible. */
export class AppDriver {
	constructor(readonly page: Page) {}

	async seedStorage(data: InitialData) {
		const entries = [
			...Object.entries(createStorageValues(data)).map(([key, text]) => [APP_PREFIX + key, text]),
			[DEV_STATE_KEY, JSON.stringify(createDevState(data))],
		];
		// Any page of the origin gives access to its storage without starting the app.
		await this.page.goto("/metadata.json");
		await this.page.evaluate((items) => {
			localStorage.clear();
			for (const [key, text] of items) if (key && text) localStorage.setItem(key, text);
		}, entries);
	}

	async startApp(data: InitialData = {}) {
		await this.seedStorage(data);
		await this.page.goto("/");
		await this.getButton("Development panel").waitFor();
	}

	async readStoredJson(key: string) {
		const text = await this.page.evaluate((name) => localStorage.getItem(name), APP_PREFIX + key);
		return JSON.parse(text ?? "null");
	}

	getButton(name: string) {
		return this.page.getByRole("button", { name, exact: true });
	}

	getRadio(name: string) {
		return this.page.getByRole("radio", { name, exact: true });
	}

	getField(label: string) {
		return this.page
			.getByLabel(label, { exact: true })
			.and(this.page.locator("input:visible, textarea:visible"));
	}

	getText(text: string | RegExp) {
		return this.page.getByText(text, { exact: true }).filter({ visible: true });
	}

	getPreview() {
		return this.page.getByRole("img", { name: "Code preview" });
	}

	getViewerCode(cardName: string) {
		return this.getButton(`Code for ${cardName}`);
	}

	async tapButtons(...buttonNames: string[]) {
		for (const name of buttonNames) await this.getButton(name).click();
	}

	async fillFields(valuesByLabel: Record<string, string>) {
		for (const [label, value] of Object.entries(valuesByLabel))
			await this.getField(label).fill(value);
	}

	async openNewCard(typeLabel: string) {
		await this.getButton("Create").or(this.getButton("New card")).click();
		await this.tapButtons(typeLabel);
	}

	async openEditor(cardName: string) {
		await this.getButton(cardName).click({ delay: LONG_PRESS_MS });
	}

	async pressBack() {
		await this.page.keyboard.press("Escape");
	}

	async pressHome() {
		await this.tapButtons("Development panel", "Press Home");
	}

	/** Takes a button label such as "Billing: slow". */
	async setDevOption(label: string) {
		await this.tapButtons("Development panel", label, "Development panel");
	}

	/** Runs a development panel action that ends the app's process. */
	async restartWith(action: "End process" | "Reinstall") {
		const reload = this.page.waitForEvent("load");
		await this.tapButtons("Development panel", action);
		await reload;
	}

	async placeWidget(size: WidgetSize) {
		await this.pressHome();
		await this.tapButtons(`Place ${size} widget`);
	}

	async expectBrightness(text: string) {
		await this.tapButtons("Development panel");
		await expect(this.getText(text)).toBeVisible();
		await this.tapButtons("Development panel");
	}

	/** Opens the import screen from the list and gives the file picker `text`. */
	async importBackup(text: string | Buffer) {
		const fileChooser = this.page.waitForEvent("filechooser");
		await this.tapButtons("Settings", "Import a backup");
		await (await fileChooser).setFiles({
			name: "backup.json",
			mimeType: "application/json",
			buffer: Buffer.from(text),
		});
	}

	/** Decodes a screenshot of `locator` with zxing-wasm until it gives `expectedText`. */
	async expectCode(locator: Locator, expectedText: string) {
		await expect.poll(async () => decodeImage(await locator.screenshot())).toBe(expectedText);
	}
}
