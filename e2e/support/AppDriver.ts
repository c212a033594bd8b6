import { expect, type Locator, type Page } from "@playwright/test";
import type { Card } from "../../src/domain/cards/cardSchema";
import type { Code } from "../../src/domain/symbols/code";
import type { WidgetSize } from "../../src/domain/widgets/widgetSize";
import { decodeCode, decodeImage } from "../../src/test/decodeImage";
import {
	createDevState,
	createStorageValues,
	type InitialData,
	readStoredRecords,
} from "../../src/test/initialData";

/** The key prefixes of react-native-mmkv's browser backend. */
const APP_PREFIX = "mmkv.default\\";
const REPLICA_PREFIX = "mmkv.replica\\";
const DEV_STATE_KEY = "dev\\state";

/** Longer than React Native's 500 ms threshold. */
const LONG_PRESS_MS = 700;

/** Within Android's 300 ms, and longer than a sheet takes to close. */
const DOUBLE_TAP_INTERVAL_MS = 290;

/** Longer than any animation, and than the guard of an earlier tap. */
const SETTLING_MS = 1000;

/** Operates the development entry as a user does. It only ever finds what is visible. */
export class AppDriver {
	constructor(readonly page: Page) {}

	async seedStorage(data: InitialData) {
		const { values, replicaValues } = createStorageValues(data);
		const entries = [
			...Object.entries(values).map(([key, text]) => [APP_PREFIX + key, text]),
			...Object.entries(replicaValues).map(([key, text]) => [REPLICA_PREFIX + key, text]),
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

	/** The browser goes offline, and the test hands it the app's own files, as an installed app has them. */
	async enterAirplaneMode() {
		await this.page.route("**/*", (route) => {
			const { pathname } = new URL(route.request().url());
			return route.fulfill({ path: `dev/dist${pathname === "/" ? "/index.html" : pathname}` });
		});
		await this.page.context().setOffline(true);
	}

	async readStoredCards() {
		const text = await this.page.evaluate((key) => localStorage.getItem(key), `${APP_PREFIX}cards`);
		return text === null ? [] : readStoredRecords(text);
	}

	async readCardNames() {
		return (await this.readStoredCards()).map(({ name }) => name);
	}

	readClipboard() {
		return this.page.evaluate(() => navigator.clipboard.readText());
	}

	protected matchLabel(label: string): string | RegExp {
		return label;
	}

	getButton(name: string) {
		return this.page.getByRole("button", { name: this.matchLabel(name), exact: true });
	}

	getRadio(name: string) {
		return this.page.getByRole("radio", { name: this.matchLabel(name), exact: true });
	}

	getField(label: string) {
		return this.page
			.getByLabel(this.matchLabel(label), { exact: true })
			.and(this.page.locator("input:visible, textarea:visible"));
	}

	getText(text: string | RegExp) {
		const pattern = typeof text === "string" ? this.matchLabel(text) : text;
		return this.page.getByText(pattern, { exact: true }).filter({ visible: true });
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

	/** Starts the app with `card` as its only card, and returns its code in the viewer. */
	async openViewer(card: Card, data: InitialData = {}) {
		await this.startApp({ cards: [card], ...data });
		await this.tapButtons(card.name);
		return this.getViewerCode(card.name);
	}

	async openEditor(cardName: string) {
		await this.getButton(cardName).click({ delay: LONG_PRESS_MS });
	}

	/** Taps the centre of a button twice, whatever is there by the second tap. It needs an installed clock. */
	async doubleTapButton(name: string) {
		const button = this.getButton(name);
		await expect(button).toBeInViewport({ ratio: 1 });
		// With a paused clock, the interval does not depend on the machine's load.
		await this.page.clock.pauseAt(Date.now() + 60_000);
		await this.page.clock.runFor(SETTLING_MS);
		const box = await button.boundingBox();
		if (!box) throw new Error(`button "${name}" is not visible`);
		const tapCentre = () => this.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
		await tapCentre();
		await this.page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
		await tapCentre();
		await this.page.clock.resume();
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

	/** Taps buttons that lead to a file dialog, and picks a file with `content` there. */
	async pickFile(content: string | Uint8Array, ...buttonNames: string[]) {
		const fileChooser = this.page.waitForEvent("filechooser");
		await this.tapButtons(...buttonNames);
		// The app recognises a file by its content alone.
		const file = { name: "file", mimeType: "application/octet-stream" };
		await (await fileChooser).setFiles({ ...file, buffer: Buffer.from(content) });
	}

	importFile(content: string | Uint8Array) {
		return this.pickFile(content, "Settings", "Import from a file");
	}

	/** Decodes a screenshot of `locator` with zxing-wasm until it gives exactly `expectedCode`. */
	async expectExactCode(locator: Locator, expectedCode: Code) {
		await expect.poll(async () => decodeCode(await locator.screenshot())).toEqual(expectedCode);
	}

	/** Decodes a screenshot of `locator` with zxing-wasm until it gives `expectedText`. */
	async expectCode(locator: Locator, expectedText: string) {
		await expect.poll(async () => decodeImage(await locator.screenshot())).toBe(expectedText);
	}
}
