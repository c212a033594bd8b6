import { createTestBinding, SAMPLE_CONTENTS } from "../../src/test/fixtures";
import { createStorageValues } from "../../src/test/initialData";
import { CARDS, FREE_DATA, PRO_DATA, UNUSUAL_DATA, WIFI_BINDING } from "./sampleCards";
import { type ScreenStates, tapButtons } from "./screenState";

const DRAFT_INPUT = {
	...SAMPLE_CONTENTS.url,
	name: "Menu",
	fgColor: "#111113",
	bgColor: "#FFFFFF",
};
const DAMAGED_STORAGE = {
	cards: createStorageValues(FREE_DATA).values.cards?.replace("Greenway", "Greenwax") ?? "",
};

export const LIST_STATES: ScreenStates = {
	"list-empty": { text: "No cards yet", isMain: true },
	"list-free": { data: FREE_DATA, text: "Ad", isMain: true },
	"list-pro": { data: { ...PRO_DATA, bindings: [WIFI_BINDING] }, text: "Cards", isMain: true },
	"list-unusual": { data: UNUSUAL_DATA, text: "Cards" },
	"list-search": {
		data: PRO_DATA,
		open: (app) => app.fillFields({ "Search cards": "cafe" }),
		text: "Tip jar",
	},
	"list-no-results": {
		data: PRO_DATA,
		open: (app) => app.fillFields({ "Search cards": "zebra" }),
		text: "No matching cards",
	},
	"list-notices": {
		data: {
			storage: {
				...DAMAGED_STORAGE,
				drafts: JSON.stringify([{ cardId: "new", input: DRAFT_INPUT }]),
			},
			dev: { isWidgetHostFailing: true },
		},
		text: "1 card couldn’t be read",
	},
	"list-delete-damage": {
		data: { storage: DAMAGED_STORAGE },
		open: tapButtons("Delete the data"),
		text: "Delete the damaged data?",
	},
	"list-newer-version": {
		data: { ...FREE_DATA, storage: { formatVersion: "99" } },
		text: "Your cards were saved by a newer version",
	},
	"list-lapsed": {
		data: {
			cards: CARDS.slice(0, 6),
			isPro: true,
			bindings: [WIFI_BINDING, createTestBinding({ widgetId: 2, cardId: "Tip jar" })],
			dev: { ownsPro: false },
		},
		text: "Your Pro plan has ended",
	},
	order: { data: PRO_DATA, open: tapButtons("Reorder cards"), text: "Hold a card, then drag it." },
	"type-picker": { open: tapButtons("Create"), text: "New card", isMain: true },
};
