import type { AppDriver } from "../support/AppDriver";
import { FREE_DATA, LONG_NAME, PRO_DATA, UNUSUAL_DATA, WIFI_BINDING } from "./sampleCards";
import type { ScreenStates } from "./screenState";

function fillNewCard(typeLabel: string, values: Record<string, string>, option?: string) {
	return async (app: AppDriver) => {
		await app.openNewCard(typeLabel);
		if (option) await app.getRadio(option).click();
		await app.fillFields(values);
	};
}

function editCard(name: string, ...buttonNames: string[]) {
	return (app: AppDriver) => app.tapButtons(name, "Edit", ...buttonNames);
}

export const EDITOR_STATES: ScreenStates = {
	"editor-empty": { open: fillNewCard("Contact", {}), text: "New contact" },
	"editor-wifi": {
		data: FREE_DATA,
		open: editCard("Cafe WiFi"),
		text: "Edit WiFi card",
		isMain: true,
	},
	"editor-barcode-empty": { open: fillNewCard("Barcode", {}), text: "New barcode" },
	"editor-barcode": {
		open: fillNewCard("Barcode", { "Card name": "Greenway Market", Number: "4006381333931" }),
		text: "Scans from a 4×1 widget",
		isMain: true,
	},
	"editor-all-formats": {
		data: PRO_DATA,
		open: editCard("Gym pass", "More formats"),
		text: "Aztec",
	},
	"editor-check-digit": {
		open: fillNewCard("Barcode", { "Card name": "Gym pass", Number: "4006381333932" }),
		text: "Check digit should be 1",
	},
	"editor-error": {
		open: fillNewCard("Barcode", { "Card name": "Gym pass", Number: "4006381333932" }, "EAN-13"),
		text: "Check digit should be 1",
		isMain: true,
	},
	"editor-suggestion": {
		open: fillNewCard("Barcode", { "Card name": "Store card", Number: "412345678903" }, "EAN-13"),
		text: "Use UPC-A",
	},
	"editor-question": {
		open: fillNewCard("Barcode", { "Card name": "Gift card", Number: "GIFT 4912 3456" }),
		text: "Keep the spaces",
	},
	"editor-bank": { data: PRO_DATA, open: editCard("Tip jar"), text: "IBAN", isMain: true },
	"editor-pix": {
		open: fillNewCard(
			"Payment",
			{ "Account holder": "Corner Cafe", "Pix key": "tips@example.com" },
			"Pix",
		),
		text: "City",
	},
	"editor-bare-iban": {
		open: fillNewCard(
			"Payment",
			{ "Payment link or code": "DE89 3704 0044 0532 0130 00" },
			"Other",
		),
		text: "Make a bank transfer code",
	},
	"editor-email": { data: PRO_DATA, open: editCard("Bookings"), text: "Edit email" },
	"editor-colours": {
		data: FREE_DATA,
		open: editCard("Cafe WiFi", "Code colours"),
		text: "Background",
	},
	"editor-contrast": {
		data: UNUSUAL_DATA,
		open: editCard("Same colours"),
		text: "May not scan",
	},
	"editor-palette": {
		data: FREE_DATA,
		open: editCard("Greenway Market", "Code colours", "Pick a code colour"),
		text: "Pick a code colour",
	},
	"editor-extras": {
		data: PRO_DATA,
		open: editCard("Rail pass", "Note and PIN"),
		text: "Imported details",
	},
	"editor-long-text": { data: UNUSUAL_DATA, open: editCard(LONG_NAME), text: "1000/1000" },
	"editor-too-long": {
		open: fillNewCard("Text", { "Card name": "Tea", Text: "茶".repeat(778) }),
		text: "Too long to encode",
	},
	"editor-restored-draft": {
		data: FREE_DATA,
		async open(app) {
			await app.openEditor("Cafe WiFi");
			await app.fillFields({ "Network name": "Half typed" });
			await app.page.reload();
			await app.tapButtons("Continue");
		},
		text: "Your unsaved changes are restored",
	},
	"editor-save-failed": {
		data: { ...FREE_DATA, dev: { isDiskFull: true } },
		open: editCard("Greenway Market", "Save"),
		text: "Couldn’t save this card",
	},
	"editor-delete": {
		data: { ...FREE_DATA, bindings: [WIFI_BINDING] },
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
};
