import {
	ARABIC_NAME,
	EMOJI_NAME,
	FREE_DATA,
	LONG_NAME,
	PRO_DATA,
	UNUSUAL_DATA,
	WIFI_BINDING,
} from "./sampleCards";
import { type ScreenStates, tapButtons } from "./screenState";

export const VIEWER_STATES: ScreenStates = {
	"viewer-wifi": {
		data: FREE_DATA,
		open: tapButtons("Cafe WiFi", "Show password"),
		text: "flat-white-9",
		isMain: true,
	},
	"viewer-barcode": {
		data: FREE_DATA,
		open: tapButtons("Greenway Market"),
		text: "PIN",
		isMain: true,
	},
	"viewer-ticket": { data: PRO_DATA, open: tapButtons("Rail pass"), text: "Seat", isMain: true },
	"viewer-contact": {
		data: PRO_DATA,
		open: tapButtons("My contact", "Encoded text"),
		text: "Copy",
	},
	"viewer-payment": { data: PRO_DATA, open: tapButtons("Tip jar"), text: "IBAN" },
	"viewer-stacked": {
		data: PRO_DATA,
		open: tapButtons("Coffee card"),
		text: "6061 0000 0000 0000",
	},
	"viewer-rotated": { data: UNUSUAL_DATA, open: tapButtons(EMOJI_NAME), text: /^TEA-CLUB/ },
	"viewer-long-text": { data: UNUSUAL_DATA, open: tapButtons(LONG_NAME), text: /^The gate code/ },
	"viewer-right-to-left": { data: UNUSUAL_DATA, open: tapButtons(ARABIC_NAME), text: /^مرحبا/ },
	"viewer-equal-colours": {
		data: UNUSUAL_DATA,
		open: tapButtons("Same colours"),
		text: "Web address",
	},
	"viewer-reduced": {
		data: { ...FREE_DATA, bindings: [WIFI_BINDING] },
		open: tapButtons("Cafe WiFi", "Code for Cafe WiFi"),
		text: "Password",
	},
	"viewer-menu": {
		data: { ...PRO_DATA, bindings: [{ ...WIFI_BINDING, cardId: "Gym pass" }] },
		open: tapButtons("Gym pass", "More"),
		text: "Move to top",
	},
	"viewer-print": {
		data: FREE_DATA,
		open: tapButtons("Cafe WiFi", "More", "Print"),
		text: "Print a sign",
	},
	"viewer-share-failed": {
		data: { ...FREE_DATA, dev: { isSharingFailing: true } },
		open: tapButtons("Greenway Market", "Share"),
		text: "Couldn't create image",
	},
	"viewer-missing": {
		data: { ...FREE_DATA, isPro: true, bindings: [WIFI_BINDING] },
		async open(app) {
			await app.tapButtons("Cafe WiFi", "More", "Add to home screen");
			await app.pressHome();
			await app.tapButtons("Widget 1", "Edit", "Delete card", "Delete", "Back");
		},
		text: "This card no longer exists",
	},
};
