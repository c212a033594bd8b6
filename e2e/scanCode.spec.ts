import { CODES_BY_MODE } from "../dev/cannedCodes";
import { getCode } from "../src/domain/cards/content";
import { createRandomBytes, createScannedContent, createTestCard } from "../src/test/fixtures";
import { renderSymbol } from "../src/test/renderSymbol";
import { expect, test } from "./support/test";

async function startScan(app, scannerMode, source = "From a photo") {
	await app.startApp({ dev: { scannerMode } });
	await app.tapButtons("Create", source);
}

for (const scannerMode of ["wifi", "saeWifi", "barcode", "ticket", "gs1"]) {
	test(`a scanned ${scannerMode} code is drawn with the same bytes, format and GS1 flag`, async ({
		app,
	}) => {
		await startScan(app, scannerMode);

		await app.fillFields({ "Card name": "Scanned" });
		await app.tapButtons("Save", "Scanned");

		await app.expectExactCode(app.getViewerCode("Scanned"), CODES_BY_MODE[scannerMode][0]);
	});
}

test("a chosen image is decoded, and its bytes are kept", async ({ app }) => {
	const card = createTestCard(createScannedContent("PDF417", createRandomBytes(90)));
	await app.startApp({ dev: { scannerMode: "image" } });

	await app.pickFile(renderSymbol(card.symbol, 1000), "Create", "From a photo");
	await app.fillFields({ "Card name": "Flight" });
	await app.tapButtons("Save", "Flight");

	await app.expectExactCode(app.getViewerCode("Flight"), getCode(card));
});

test("a loyalty card takes 3 taps from the list, besides aiming and typing", async ({
	app,
	page,
}) => {
	await startScan(app, "barcode", "Scan a code");
	await app.tapButtons("Fake camera");

	await expect(app.getField("Card name")).toBeFocused();
	await page.keyboard.type("Gym");
	await app.tapButtons("Save");

	await expect(app.getButton("Gym")).toBeVisible();
});

test("a scanned WiFi code is named after its network", async ({ app }) => {
	await startScan(app, "saeWifi");

	await expect(app.getField("Card name")).toHaveValue("Loft");
});

test("a scanned code is replaced only after the user agrees to edit its content", async ({
	app,
}) => {
	await startScan(app, "saeWifi");

	await app.tapButtons("Content", "Edit the content");
	await app.fillFields({ "Network name": "Attic" });

	await app.expectCode(app.getPreview(), "WIFI:T:WPA;S:Attic;P:top-floor-7;H:false;;");
});

test("a Codabar without its letters asks for them", async ({ app }) => {
	await startScan(app, "codabar");

	await app.getRadio("A … B").click();

	await app.expectCode(app.getPreview(), "A21234567890123B");
});

test("Save and scan another returns to the viewfinder", async ({ app }) => {
	await startScan(app, "wifi");

	await app.tapButtons("Save and scan another");

	await expect(app.getButton("Fake camera")).toBeVisible();
	expect(await app.readCardNames()).toEqual(["Corner Cafe"]);
});

test("the torch turns on", async ({ app }) => {
	await startScan(app, "wifi", "Scan a code");

	await app.tapButtons("Turn torch on");

	await expect(app.getButton("Fake camera, lit")).toBeVisible();
});

test("a refused permission offers a photo", async ({ app }) => {
	await startScan(app, "denied", "Scan a code");
	await expect(app.getText("Camera access is off")).toBeVisible();

	await app.tapButtons("From a photo");

	await expect(app.getField("Card name")).toHaveValue("Corner Cafe");
});

test("a permission granted in system settings opens the viewfinder on return", async ({ app }) => {
	await startScan(app, "denied", "Scan a code");

	await app.tapButtons("Open settings");
	await app.setDevOption("Scanner: wifi");
	await app.tapButtons("Open Codetile");

	await expect(app.getButton("Fake camera")).toBeVisible();
});

test("one of two similar codes can be chosen", async ({ app }) => {
	await startScan(app, "several");

	await app.getText(/14B$/).click();

	await app.expectExactCode(app.getPreview(), CODES_BY_MODE.several[1]);
});

test("Back from a chosen code returns to the choice", async ({ app }) => {
	await startScan(app, "several");
	await app.tapButtons("GYM-4471");
	await app.getPreview().waitFor();

	await app.pressBack();

	await expect(app.getText("Which code?")).toBeVisible();
});

test("a cancelled photo picker returns to the type picker", async ({ app }) => {
	await startScan(app, "cancelled");

	await expect(app.getButton("From a file")).toBeVisible();
});

test("a camera that fails says that the scanner is unavailable", async ({ app }) => {
	await startScan(app, "unavailable", "Scan a code");

	await app.tapButtons("Fake camera");

	await expect(app.getText("Scanner unavailable")).toBeVisible();
});

for (const [scannerMode, message] of [
	["noCode", "No code found"],
	["unsupported", "MaxiCode isn’t supported"],
	["tooLong", "This code is too long"],
	["unavailable", "Scanner unavailable"],
]) {
	test(`a photo says "${message}"`, async ({ app }) => {
		await startScan(app, scannerMode);

		await expect(app.getText(message)).toBeVisible();
	});
}
