import type { ScannerMode } from "../../dev/scanner.fake";
import { serializeBackup } from "../../src/domain/backup/backupFile";
import type { CardContent } from "../../src/domain/cards/payload";
import { type CardColors, COLOR_PRESETS } from "../../src/domain/colors";
import { createTestBinding, createTestCard, SAMPLE_CONTENTS } from "../../src/test/fixtures";
import type { InitialData } from "../../src/test/initialData";
import type { AppDriver } from "./AppDriver";

export type ScreenState = {
	data?: InitialData;
	open?(app: AppDriver): Promise<unknown>;
	/** Text that shows that the state has been reached. */
	text: string | RegExp;
	/** Also captured in landscape and at tablet width. */
	isMain?: boolean;
};

function createCards(definitions: [name: string, content: CardContent, colors: CardColors][]) {
	return definitions.map(([name, content, colors], sortOrder) =>
		createTestCard(content, { id: name, name, sortOrder, ...colors }),
	);
}

const { white, green, blue, purple, pink, yellow } = COLOR_PRESETS;
const LONG_NAME = "Neighbourhood swimming pool season pass!";
const LONG_TEXT = "The gate code changes on Mondays. ".repeat(30).slice(0, 1000);

const cards = createCards([
	["Cafe WiFi", SAMPLE_CONTENTS.wifi, green],
	["Gym pass", SAMPLE_CONTENTS.ean13, yellow],
	["My contact", SAMPLE_CONTENTS.contact, blue],
	["Tip jar", SAMPLE_CONTENTS.payment, pink],
	["Menu", SAMPLE_CONTENTS.url, white],
	["Library card", SAMPLE_CONTENTS.code128, purple],
	["Bookings", SAMPLE_CONTENTS.email, green],
	["Front desk", SAMPLE_CONTENTS.phone, yellow],
]);

const unusualCards = createCards([
	[LONG_NAME, { type: "text", payload: { text: LONG_TEXT } }, white],
	[
		"🍵 Tea club 👩‍👩‍👧",
		{ type: "barcode", payload: { format: "CODE128", value: "TEA-CLUB-2027-MEMBER-004217-GOLD" } },
		yellow,
	],
	["بطاقة المكتبة", { type: "text", payload: { text: "مرحبا بكم في المكتبة" } }, blue],
	["Same colours", SAMPLE_CONTENTS.url, { fgColor: "#777777", bgColor: "#777777" }],
]);

const freeData = { cards: cards.slice(0, 2) };
const fullData = { cards: cards.slice(0, 3) };
const unusualData = { cards: unusualCards, isPro: true };
const wifiBinding = createTestBinding({ cardId: "Cafe WiFi" });
const homeBindings = [
	createTestBinding({ widgetId: 1, cardId: "Cafe WiFi", size: "3x3" }),
	createTestBinding({ widgetId: 2, cardId: "Menu", size: "1x1" }),
	createTestBinding({ widgetId: 3, cardId: "Gym pass" }),
	createTestBinding({ widgetId: 4, cardId: "My contact", transparent: true }),
	createTestBinding({ widgetId: 5, cardId: null }),
	createTestBinding({ widgetId: 6, cardId: null, size: "1x1" }),
];

const backupText = serializeBackup(cards.slice(0, 5)) ?? "";
const backupWithInvalidCard = backupText.replace("4006381333931", "4006381333932");

const tapButtons =
	(...names: string[]) =>
	(app: AppDriver) =>
		app.tapButtons(...names);

const fillNewCard =
	(typeLabel: string, values: Record<string, string>, option?: string) =>
	async (app: AppDriver) => {
		await app.openNewCard(typeLabel);
		if (option) await app.getRadio(option).click();
		await app.fillFields(values);
	};

const editCard =
	(name: string, ...buttonNames: string[]) =>
	async (app: AppDriver) => {
		await app.tapButtons(name, "Edit", ...buttonNames);
	};

function createPhotoState(scannerMode: ScannerMode, text: string): ScreenState {
	return { data: { dev: { scannerMode } }, open: tapButtons("Create", "From a photo"), text };
}

/** Every screen and state, for the screenshots and the accessibility scan. */
export const SCREEN_STATES: Record<string, ScreenState> = {
	"list-empty": { text: "No cards yet", isMain: true },
	"list-free": { data: freeData, text: "Ad", isMain: true },
	"list-pro": {
		data: { cards, isPro: true, bindings: [wifiBinding] },
		text: "Cards",
		isMain: true,
	},
	"list-unusual": { data: unusualData, text: "Cards" },
	"list-no-results": {
		data: { cards, isPro: true },
		open: (app) => app.fillFields({ "Search cards": "zebra" }),
		text: "No matching cards",
	},
	"list-notices": {
		data: {
			storage: {
				cards: JSON.stringify([cards[0], { type: "ticket" }]),
				drafts: JSON.stringify([
					{ cardId: "new", input: { ...SAMPLE_CONTENTS.url, ...white, name: "Menu" } },
				]),
			},
			dev: { isWidgetHostFailing: true },
		},
		text: "1 card couldn’t be read",
	},
	order: {
		data: { cards, isPro: true },
		open: tapButtons("Reorder cards"),
		text: "Hold a card, then drag it.",
	},
	"type-picker": { open: tapButtons("Create"), text: "New card", isMain: true },
	"editor-empty": { open: fillNewCard("Contact", {}), text: "New contact" },
	"editor-wifi": {
		data: freeData,
		open: editCard("Cafe WiFi"),
		text: "Scans as widget",
		isMain: true,
	},
	"editor-error": {
		open: fillNewCard("Barcode", { "Card name": "Gym pass", Number: "4006381333932" }, "EAN-13"),
		text: "Check digit should be 1",
	},
	"editor-suggestion": {
		open: fillNewCard("Barcode", { "Card name": "Store card", Number: "412345678903" }, "EAN-13"),
		text: "Use UPC-A",
	},
	"editor-notice": {
		open: fillNewCard("Payment", {
			"Card name": "Tips",
			"Payment link or code": "tips@examplebank",
		}),
		text: "Payment apps may need the full payment link",
	},
	"editor-email": { data: { cards, isPro: true }, open: editCard("Bookings"), text: "Edit email" },
	"editor-contrast": {
		open: fillNewCard("URL", {
			"Card name": "Menu",
			"Web address": "example.com/menu",
			Code: "#E2B84A",
		}),
		text: "May not scan",
	},
	"editor-long-text": { data: unusualData, open: editCard(LONG_NAME), text: "1000/1000" },
	"editor-too-long": {
		open: fillNewCard("Text", { "Card name": "Tea", Text: "茶".repeat(778) }),
		text: "Too long to encode",
	},
	"editor-save-failed": {
		data: { ...freeData, dev: { isDiskFull: true } },
		open: editCard("Gym pass", "Save"),
		text: "Couldn’t save this card",
	},
	"editor-palette": {
		data: freeData,
		open: editCard("Gym pass", "Pick a code colour"),
		text: "Pick a code colour",
	},
	"editor-delete": {
		data: { ...freeData, bindings: [wifiBinding] },
		open: editCard("Cafe WiFi", "Delete card"),
		text: "Delete “Cafe WiFi”?",
		isMain: true,
	},
	"editor-discard": {
		async open(app) {
			await fillNewCard("Phone", { "Phone number": "020 7946 0123" })(app);
			await app.tapButtons("Back");
		},
		text: "Discard changes?",
	},
	"viewer-wifi": {
		data: freeData,
		open: tapButtons("Cafe WiFi"),
		text: "Show password",
		isMain: true,
	},
	"viewer-barcode": {
		data: freeData,
		open: tapButtons("Gym pass"),
		text: "4 006381 333931",
		isMain: true,
	},
	"viewer-rotated": {
		data: unusualData,
		open: tapButtons("🍵 Tea club 👩‍👩‍👧"),
		text: /^TEA-CLUB/,
	},
	"viewer-long-text": { data: unusualData, open: tapButtons(LONG_NAME), text: "Copy" },
	"viewer-right-to-left": { data: unusualData, open: tapButtons("بطاقة المكتبة"), text: "Copy" },
	"viewer-equal-colours": { data: unusualData, open: tapButtons("Same colours"), text: "Copy" },
	"viewer-share-failed": {
		data: { ...freeData, dev: { isSharingFailing: true } },
		open: tapButtons("Gym pass", "Share"),
		text: "Couldn't create image",
	},
	"viewer-reduced": {
		data: freeData,
		open: tapButtons("Cafe WiFi", "Code for Cafe WiFi", "Show password"),
		text: "Hide password",
	},
	"viewer-missing": {
		data: { ...freeData, isPro: true, bindings: [wifiBinding] },
		async open(app) {
			await app.tapButtons("Cafe WiFi", "Add to home screen");
			await app.pressHome();
			await app.tapButtons("Widget 1", "Edit", "Delete card", "Delete", "Back");
		},
		text: "This card no longer exists",
	},
	"pin-widget": {
		data: freeData,
		open: tapButtons("Cafe WiFi", "Add to home screen"),
		text: "Add widget",
		isMain: true,
	},
	"pin-manual": {
		data: { ...freeData, dev: { isPinSupported: false } },
		open: tapButtons("Put a card on your home screen"),
		text: "Choose the card to show",
	},
	configuration: {
		data: fullData,
		open: (app) => app.placeWidget("2x2"),
		text: "Choose a card",
		isMain: true,
	},
	"configuration-dense": {
		data: unusualData,
		open: (app) => app.placeWidget("1x1"),
		text: "Too dense to scan at this size",
	},
	"configuration-empty": { open: (app) => app.placeWidget("2x2"), text: "Create card first" },
	"widgets-pro": {
		data: { cards, isPro: true, bindings: homeBindings },
		open: (app) => app.pressHome(),
		text: "Card deleted – tap to choose",
	},
	"widgets-locked": {
		data: { cards, bindings: homeBindings.slice(0, 3) },
		open: (app) => app.pressHome(),
		text: "Upgrade to use this widget",
	},
	upgrade: { data: fullData, open: tapButtons("New card"), text: "Buy for $2.99", isMain: true },
	"upgrade-buying": {
		data: { dev: { billingMode: "slow" } },
		open: tapButtons("Upgrade", "Buy for $2.99"),
		text: "Waiting for the store",
	},
	"upgrade-unavailable": {
		data: { dev: { billingMode: "fail" } },
		open: tapButtons("Upgrade"),
		text: "Store unavailable, try again",
	},
	"upgrade-nothing-to-restore": {
		open: tapButtons("Upgrade", "Restore"),
		text: "No purchase to restore",
	},
	"upgrade-already-pro": {
		data: { isPro: true },
		open: tapButtons("Settings", "Codetile Pro"),
		text: "You already have Pro.",
	},
	"upgrade-purchased": {
		open: tapButtons("Upgrade", "Buy for $2.99"),
		text: "Pro is unlocked. Thank you!",
	},
	settings: {
		data: { ...freeData, bindings: [wifiBinding] },
		open: tapButtons("Settings"),
		text: "Free plan",
		isMain: true,
	},
	"settings-reset": {
		data: { isPro: true },
		open: tapButtons("Settings", "Reset widgets"),
		text: "Reset all widgets?",
	},
	"settings-backup": {
		data: freeData,
		open: tapButtons("Settings", "Back up to a file"),
		text: "Back up 2 cards?",
	},
	privacy: { open: tapButtons("Settings", "Privacy"), text: "No cloud backup" },
	"widget-help": { open: tapButtons("Settings", "Widget help"), text: "Show another card" },
	credits: { open: tapButtons("Settings", "Credits"), text: "Lucide" },
	"scan-viewfinder": {
		open: tapButtons("Create", "Scan it"),
		text: "Point at a QR code or barcode",
		isMain: true,
	},
	"scan-denied": {
		data: { dev: { scannerMode: "denied" } },
		open: tapButtons("Create", "Scan it"),
		text: "Camera access is off",
	},
	"scan-several": createPhotoState("several", "Which code?"),
	"scan-no-code": createPhotoState("noCode", "No code found"),
	"scan-unsupported": createPhotoState("unsupported", "Aztec isn’t supported"),
	"scan-unavailable": createPhotoState("unavailable", "Scanner unavailable"),
	"scan-too-long": createPhotoState("tooLong", "This code is too long"),
	"scan-binary": createPhotoState("binary", "This code isn’t text"),
	"scan-gs1": createPhotoState("gs1", "GS1 codes aren’t supported"),
	crash: {
		data: { dev: { scannerMode: "throwing" } },
		open: tapButtons("Create", "Scan it"),
		text: "Something went wrong",
	},
	"import-nothing-new": {
		data: { cards, isPro: true },
		open: (app) => app.importBackup(backupText),
		text: "Nothing new to add",
	},
	"import-review": {
		data: { isPro: true, cards: cards.slice(0, 1) },
		open: (app) => app.importBackup(backupWithInvalidCard),
		text: "3 new cards",
	},
	"import-over-limit": { open: (app) => app.importBackup(backupText), text: "5 new cards" },
	"import-failure": {
		open: (app) => app.importBackup(backupText.slice(0, 300)),
		text: "This backup is incomplete",
	},
};

/** What the "crash" state logs. */
export const PROVOKED_ERROR = /scannerMode is throwing/;

/** Long enough for a sheet or a toast to finish its animation. */
const ANIMATION_MS = 500;

export async function openScreenState(app: AppDriver, state: ScreenState): Promise<void> {
	await app.startApp(state.data);
	await state.open?.(app);
	await app.getText(state.text).first().waitFor();
	await app.page.waitForTimeout(ANIMATION_MS);
	await app.page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none }' });
}
