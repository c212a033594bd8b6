import { dirname, resolve } from "node:path";
import { transformFileSync } from "@babel/core";
import { createTestStores } from "@/test/createTestStores";
import { createSampleCards, createTestBinding, PRO_ENTITLEMENT } from "@/test/fixtures";
import { createMemoryStorage } from "@/test/memoryStorage";

const SOURCE_DIRECTORY = resolve(__dirname, "..");
const BABEL_OPTIONS = {
	configFile: false,
	presets: [["babel-preset-expo", { lazyImports: () => true }]],
};

/** Evaluates each import on first use, as Metro's inline requires do, and lists the packages. */
function createLazyLoader() {
	const exportsByPath = new Map();
	const packageNames = [];

	function loadModule(specifier, directory = __dirname) {
		if (!/^(\.|@\/)/.test(specifier)) {
			packageNames.push(specifier);
			return require(specifier);
		}
		const path = `${resolve(directory, specifier.replace(/^@/, SOURCE_DIRECTORY))}.ts`;
		if (!exportsByPath.has(path)) {
			exportsByPath.set(path, {});
			const evaluate = new Function(
				"exports",
				"require",
				transformFileSync(path, BABEL_OPTIONS).code,
			);
			evaluate(exportsByPath.get(path), (imported) => loadModule(imported, dirname(path)));
		}
		return exportsByPath.get(path);
	}

	return { loadModule, packageNames };
}

const cards = createSampleCards();
const UNUSED_CARD_TEXT = "GYM-4471";

/** Every key is in use, and a widget, a shortcut and a draft still refer to a missing card. */
function createPhone() {
	const boundIds = ["wifi", "ean13", "payment", "missing"];
	const phone = createTestStores({
		cards,
		bindings: boundIds.map((cardId, index) => createTestBinding({ widgetId: index + 1, cardId })),
		drafts: [{ cardId: "missing", cardUpdatedAt: 1, input: { type: "url" } }],
		settings: { appearance: "dark" },
		isPro: true,
	});
	phone.viewer.getState().recordViewing("url");
	phone.launcher.pinShortcut({ cardId: "missing" });
	return phone;
}

/** What the viewer and the runtime's `start` ask of the stores after a widget tap. */
async function tapWidget(phone, createAppStores) {
	const stores = createAppStores({
		storage: createMemoryStorage(phone.values),
		replicaStorage: createMemoryStorage(phone.replicaValues),
		widgetHost: phone.launcher.host,
		billing: { restore: async () => [PRO_ENTITLEMENT] },
	});
	const card = stores.cards.getState().findCard("ean13");
	stores.viewer.getState().recordViewing("ean13");
	stores.bindings.getState().pruneBindings();
	await stores.snapshot.getState().syncSnapshot();
	await stores.syncShortcuts();
	await stores.entitlement.getState().restorePurchases();
	stores.drafts.getState().retryWrite();
	return card;
}

afterEach(() => jest.restoreAllMocks());

it("shows the tapped card without evaluating zod", async () => {
	const { loadModule, packageNames } = createLazyLoader();

	const card = await tapWidget(createPhone(), loadModule("./appStores").createAppStores);

	expect(card).toEqual(cards.find(({ id }) => id === "ean13"));
	expect(packageNames).toContain("zustand/vanilla");
	expect(packageNames).not.toContain("zod");
});

it("parses no card that neither the viewer, a widget nor a shortcut shows", async () => {
	const phone = createPhone();
	const parseJson = jest.spyOn(JSON, "parse");

	await tapWidget(phone, require("./appStores").createAppStores);

	expect(phone.values.cards).toContain(UNUSED_CARD_TEXT);
	expect(parseJson.mock.calls.join()).not.toContain(UNUSED_CARD_TEXT);
});

it("returns the same object for each look-up, as a React selector requires", () => {
	const { findCard } = createTestStores({ cards }).cards.getState();

	expect(findCard("wifi")).toBe(findCard("wifi"));
});

it("returns the edited card after an earlier look-up", () => {
	const { findCard, saveCard } = createTestStores({ cards }).cards.getState();

	saveCard("wifi", { ...findCard("wifi"), name: "Renamed" });

	expect(findCard("wifi").name).toBe("Renamed");
});

it("is not misled by a card whose note quotes another card's id", () => {
	const quotingCard = { ...cards[0], note: '"id":"url"' };

	const { findCard } = createTestStores({ cards: [quotingCard, cards[2]] }).cards.getState();

	expect(findCard("url")).toEqual(cards[2]);
});
