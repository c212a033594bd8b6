import { expect, test } from "./support/test";

async function startScan(app, scannerMode, source) {
	await app.startApp({ dev: { scannerMode } });
	await app.tapButtons("Create", source);
}

test("a scanned WiFi code opens the editor with its values and a name", async ({ app }) => {
	await startScan(app, "wifi", "Scan it");

	await app.tapButtons("Fake camera");
	await expect(app.getField("Password")).toHaveValue("flat-white-9");
	await app.tapButtons("Save");

	await app.expectCode(
		app.getButton("Corner Cafe"),
		"WIFI:T:WPA;S:Corner Cafe;P:flat-white-9;H:false;;",
	);
});

test("a barcode from a photo keeps its format", async ({ app }) => {
	await startScan(app, "barcode", "From a photo");

	await expect(app.getRadio("Code 39")).toBeChecked();
});

test("SAE WiFi becomes a text card whose password the viewer hides", async ({ app, page }) => {
	await startScan(app, "saeWifi", "From a photo");

	await app.fillFields({ "Card name": "Loft" });
	await app.tapButtons("Save", "Loft");

	await app.expectCode(app.getViewerCode("Loft"), "WIFI:T:SAE;S:Loft;P:top-floor-7;;");
	expect(await page.content()).not.toContain("top-floor-7");
});

test("the torch turns on", async ({ app }) => {
	await startScan(app, "wifi", "Scan it");

	await app.tapButtons("Turn torch on");

	await expect(app.getButton("Fake camera, lit")).toBeVisible();
});

test("a refused permission offers a photo", async ({ app }) => {
	await startScan(app, "denied", "Scan it");
	await expect(app.getText("Camera access is off")).toBeVisible();

	await app.tapButtons("From a photo");

	await expect(app.getField("Network name")).toHaveValue("Corner Cafe");
});

test("a permission granted in system settings opens the viewfinder on return", async ({ app }) => {
	await startScan(app, "denied", "Scan it");

	await app.tapButtons("Open settings");
	await app.setDevOption("Scanner: wifi");
	await app.tapButtons("Open Codetile");

	await expect(app.getButton("Fake camera")).toBeVisible();
});

test("one of several codes can be chosen", async ({ app }) => {
	await startScan(app, "several", "From a photo");

	await app.tapButtons("example.com");

	await expect(app.getField("Web address")).toHaveValue("https://example.com/menu");
});

test("a cancelled photo picker returns to the type picker", async ({ app }) => {
	await startScan(app, "cancelled", "From a photo");

	await expect(app.getText("Already have a code?")).toBeVisible();
});

test("a camera that fails says that the scanner is unavailable", async ({ app }) => {
	await startScan(app, "unavailable", "Scan it");

	await app.tapButtons("Fake camera");

	await expect(app.getText("Scanner unavailable")).toBeVisible();
});

for (const [scannerMode, message] of [
	["noCode", "No code found"],
	["unsupported", "Aztec isn’t supported"],
	["tooLong", "This code is too long"],
	["binary", "This code isn’t text"],
	["gs1", "GS1 codes aren’t supported"],
	["unavailable", "Scanner unavailable"],
]) {
	test(`a photo says "${message}"`, async ({ app }) => {
		await startScan(app, scannerMode, "From a photo");

		await expect(app.getText(message)).toBeVisible();
	});
}
