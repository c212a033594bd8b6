import { createTestBinding } from "../../src/test/fixtures";
import { CARDS, FREE_DATA, FULL_DATA, PRO_DATA, UNUSUAL_DATA } from "./sampleCards";
import { type ScreenStates, tapButtons } from "./screenState";

const HOME_BINDINGS = [
	createTestBinding({ widgetId: 1, cardId: "Greenway Market", size: "4x1" }),
	createTestBinding({ widgetId: 2, cardId: "Cafe WiFi" }),
	createTestBinding({ widgetId: 3, cardId: "Rail pass", size: "1x1" }),
	createTestBinding({ widgetId: 4, cardId: "Menu", transparent: true }),
	createTestBinding({ widgetId: 5, cardId: null }),
	createTestBinding({ widgetId: 6, cardId: null, size: "1x1" }),
];

export const WIDGET_STATES: ScreenStates = {
	"pin-widget": {
		data: FREE_DATA,
		open: tapButtons("Put a card on your home screen"),
		text: "Add widget",
		isMain: true,
	},
	"pin-barcode": {
		data: { cards: CARDS.slice(1, 2) },
		open: tapButtons("Put a card on your home screen"),
		text: "Add widget",
	},
	"pin-manual": {
		data: { ...FREE_DATA, dev: { isPinSupported: false } },
		open: tapButtons("Put a card on your home screen"),
		text: "Choose the card to show",
	},
	"pin-disk-full": {
		data: { ...FREE_DATA, dev: { isDiskFull: true } },
		open: tapButtons("Put a card on your home screen", "Add widget"),
		text: "Couldn’t save that change. Your phone may be full.",
	},
	configuration: {
		data: FULL_DATA,
		open: (app) => app.placeWidget("2x2"),
		text: "Choose a card",
		isMain: true,
	},
	"configuration-search": {
		data: PRO_DATA,
		open: (app) => app.placeWidget("4x1"),
		text: "Choose a card",
	},
	"configuration-dense": {
		data: UNUSUAL_DATA,
		open: (app) => app.placeWidget("1x1"),
		text: /^Too small to scan/,
	},
	"configuration-empty": { open: (app) => app.placeWidget("2x2"), text: "Create card first" },
	"configuration-substitute": {
		data: { ...FREE_DATA, bindings: [createTestBinding({ cardId: null })] },
		open: (app) => app.placeWidget("2x2"),
		text: "Your free widget has no card",
	},
	"widgets-pro": {
		data: { ...PRO_DATA, bindings: HOME_BINDINGS },
		open: (app) => app.pressHome(),
		text: "Card deleted – tap to choose",
	},
	"widgets-locked": {
		data: { cards: CARDS, bindings: HOME_BINDINGS.slice(0, 3) },
		open: (app) => app.pressHome(),
		text: "Upgrade to use this widget",
	},
};
