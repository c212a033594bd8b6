import { FREE_DATA, FULL_DATA, WIFI_BINDING } from "./sampleCards";
import { type ScreenStates, tapButtons } from "./screenState";

const BILLING_TIMEOUT_MS = 15_000;

export const SETTINGS_STATES: ScreenStates = {
	upgrade: { data: FULL_DATA, open: tapButtons("New card"), text: "Buy for $2.99", isMain: true },
	"upgrade-buying": {
		data: { dev: { billingMode: "slow" } },
		open: tapButtons("Upgrade", "Buy for $2.99"),
		text: "Waiting for the store",
	},
	"upgrade-overdue": {
		data: { dev: { billingMode: "slow" } },
		async open(app) {
			await app.page.clock.install();
			await app.tapButtons("Upgrade", "Buy for $2.99");
			await app.page.clock.fastForward(BILLING_TIMEOUT_MS);
		},
		text: "The store is taking a long time",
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
	"upgrade-not-saved": {
		data: { dev: { isDiskFull: true } },
		open: tapButtons("Upgrade", "Buy for $2.99"),
		text: "Pro couldn’t be saved on this phone",
	},
	settings: {
		data: { ...FREE_DATA, bindings: [WIFI_BINDING] },
		open: tapButtons("Settings"),
		text: "Free plan",
		isMain: true,
	},
	"settings-colours": { open: tapButtons("Settings", "Colours for new cards"), text: "Background" },
	"settings-reset": {
		data: { isPro: true },
		open: tapButtons("Settings", "Reset widgets"),
		text: "Reset all widgets?",
	},
	"settings-backup": {
		data: FREE_DATA,
		open: tapButtons("Settings", "Back up to a file"),
		text: "Back up 2 cards?",
	},
	privacy: { open: tapButtons("Settings", "Privacy"), text: "No cloud backup" },
	"widget-help": { open: tapButtons("Settings", "Widget help"), text: "Show another card" },
	credits: { open: tapButtons("Settings", "Credits"), text: "Credits" },
};
