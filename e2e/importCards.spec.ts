import { readFileSync } from "node:fs";
import { serializeBackup } from "../src/domain/backup/backupFile";
import { getCode } from "../src/domain/cards/content";
import {
	createRandomBytes,
	createSampleCards,
	createScannedCode,
	createScannedContent,
	createTestCard,
	createTestCards,
} from "../src/test/fixtures";
import { createCatimaZip, createEncryptedZip, createPkpass } from "../src/test/importSamples";
import { renderSymbol } from "../src/test/renderSymbol";
import { expect, test } from "./support/test";

const backupText = serializeBackup(createTestCards(5));
const createPdf = (pageCount) => `%PDF-1.7\n${"<< /Type /Page >>\n".repeat(pageCount)}`;

const ticketCard = createTestCard(createScannedContent("AZTEC", createRandomBytes(400)), {
	id: "ticket",
	sortOrder: 19,
	note: "Coach 4",
	pin: "4711",
	printedNumber: "7702",
	details: [{ label: "Seat", value: "14A" }],
});

test("a backup gives the same cards, in order, on a new phone", async ({ app, page }) => {
	const cards = [...createSampleCards(), ticketCard];
	await app.startApp({ cards, isPro: true });
	const download = page.waitForEvent("download");
	await app.tapButtons("Settings", "Back up to a file", "Choose where to save");
	const file = readFileSync(await (await download).path());

	await app.startApp({ isPro: true });
	await app.importFile(file);
	await app.tapButtons("Add 20 cards");

	await expect(app.getText("20 cards added")).toBeVisible();
	expect(await app.readStoredCards()).toEqual(cards);
});

test("a backup warns that it includes passwords", async ({ app }) => {
	await app.startApp({ cards: createTestCards(1) });

	await app.tapButtons("Settings", "Back up to a file");

	await expect(app.getText(/includes your WiFi passwords/)).toBeVisible();
});

test("a repeated import adds nothing", async ({ app }) => {
	await app.startApp({ isPro: true });
	await app.importFile(createCatimaZip());
	await app.tapButtons("Add 5 cards");

	await app.importFile(createCatimaZip());

	await expect(app.getText("Nothing new to add")).toBeVisible();
});

test("a free user chooses which cards fit", async ({ app, page }) => {
	await app.startApp({ cards: createTestCards(1) });
	await app.importFile(backupText);

	for (const name of ["Card 2", "Card 5", "Card 4"])
		await page.getByRole("checkbox", { name }).click();
	await app.tapButtons("Add 2 cards");

	await expect.poll(() => app.readCardNames()).toEqual(["Card 1", "Card 3", "Card 5"]);
});

test("an import in two steps keeps the file's order", async ({ app, page }) => {
	await app.startApp({ isPro: true });
	await app.importFile(backupText);
	await page.getByRole("checkbox", { name: "Card 2" }).click();
	await app.tapButtons("Add 4 cards");

	await app.importFile(backupText);
	await app.tapButtons("Add 1 card");

	await expect
		.poll(() => app.readCardNames())
		.toEqual(["Card 1", "Card 2", "Card 3", "Card 4", "Card 5"]);
});

test("a user whose free plan is full upgrades and imports the rest", async ({ app }) => {
	await app.startApp({ cards: createTestCards(3) });
	await app.importFile(backupText);

	await app.tapButtons("Upgrade", "Buy for $2.99", "Continue");

	await expect(app.getButton("Add 2 cards")).toBeEnabled();
});

test("an import on a full disk adds no card", async ({ app }) => {
	await app.startApp({ cards: createTestCards(1), isPro: true, dev: { isDiskFull: true } });
	await app.importFile(backupText);

	await app.tapButtons("Add 4 cards");

	await expect(app.getText(/No cards were added/)).toBeVisible();
	expect(await app.readCardNames()).toEqual(["Card 1"]);
});

test("a Catima export takes 4 taps, the file included", async ({ app }) => {
	await app.startApp({ isPro: true });

	await app.pickFile(createCatimaZip(), "Create", "From a file");
	await app.tapButtons("Add 5 cards");

	await app.tapButtons("Gym pass");
	await app.expectExactCode(app.getViewerCode("Gym pass"), createScannedCode("CODE39", "GYM-4471"));
});

test("a record that cannot be imported is listed with its reason", async ({ app }) => {
	await app.startApp({ isPro: true });

	await app.importFile(createCatimaZip());

	await expect(app.getText("MaxiCode isn’t supported")).toBeVisible();
});

test("a pass opens the editor, and is saved with its fields", async ({ app }) => {
	await app.startApp();

	await app.importFile(createPkpass());
	await app.tapButtons("Save", "Rail pass");

	await expect(app.getButton("Seat: 14A")).toBeVisible();
});

test("a screenshot of a binary ticket becomes a card with the same bytes", async ({ app }) => {
	await app.startApp();

	await app.importFile(renderSymbol(ticketCard.symbol, 800));
	await app.fillFields({ "Card name": "Ticket" });
	await app.tapButtons("Save", "Ticket");

	await app.expectExactCode(app.getViewerCode("Ticket"), getCode(ticketCard));
});

test("a PDF with several codes opens the review", async ({ app }) => {
	await app.startApp({ dev: { scannerMode: "several" } });

	await app.importFile(createPdf(2));

	await expect(app.getButton("Add 3 cards")).toBeVisible();
});

test("a PDF's scan can be cancelled", async ({ app }) => {
	await app.startApp({ dev: { scannerMode: "several" } });
	await app.importFile(createPdf(20));
	await app.getText(/^Looking for codes/).waitFor();

	await app.tapButtons("Cancel");

	await expect(app.getText("Free plan")).toBeVisible();
});

test("a failing picker says so", async ({ app }) => {
	await app.startApp({ dev: { isFilePickerFailing: true } });

	await app.tapButtons("Create", "From a file");

	await expect(app.getText("Couldn’t get a file from the picker")).toBeVisible();
});

for (const [content, message] of [
	[`\uFEFF${backupText.replaceAll("\n", "\r\n")}`, "5 new cards"],
	[backupText.slice(0, 200), "This file isn’t valid JSON"],
	['{"items":[]}', "Codetile can’t read this kind of file"],
	[backupText.replace(/"version": ?\d+/, '"version": 99'), "This backup is from a newer version"],
	[createEncryptedZip(), "This ZIP has a password"],
	["%PDF-1.7\n/Encrypt", "This PDF has a password"],
	[createPdf(21), "This PDF has too many pages"],
	[createPkpass({ barcodes: [] }), "It has no code"],
]) {
	test(`a picked file says "${message}"`, async ({ app }) => {
		await app.startApp({ isPro: true });

		await app.importFile(content);

		await expect(app.getText(message)).toBeVisible();
	});
}

test.describe("a share from another app", () => {
	test("of a link opens the editor, filled in", async ({ app }) => {
		await app.startApp();

		await app.tapButtons("Development panel", "Share a link");

		await expect(app.getField("Web address")).toHaveValue("https://example.com/menu");
	});

	test("leaves an open editor intact", async ({ app }) => {
		await app.startApp({ isPro: true });
		await app.openNewCard("Text");
		await app.fillFields({ Text: "Half typed" });

		await app.pickFile(createCatimaZip(), "Development panel", "Share a file");
		await app.tapButtons("Add 5 cards");

		await expect(app.getField("Text")).toHaveValue("Half typed");
	});

	test("opens Upgrade when the free plan is full", async ({ app }) => {
		await app.startApp({ cards: createTestCards(3) });

		await app.pickFile(createPkpass(), "Development panel", "Share a file");

		await expect(app.getText("Codetile Pro")).toBeVisible();
	});
});
