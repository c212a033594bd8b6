import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createTestStores } from "@/test/createTestStores";
import { createTestBinding, createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { serializeText } from "./storedText";

const wifi = createTestCard(SAMPLE_CONTENTS.wifi, { id: "wifi", sortOrder: 0 });
const library = createTestCard(SAMPLE_CONTENTS.code128, { id: "library", sortOrder: 1 });
const menu = createTestCard(SAMPLE_CONTENTS.url, { id: "menu", sortOrder: 2 });
const cards = [wifi, library, menu];
const { password } = SAMPLE_CONTENTS.wifi.payload;

const changeNumber = (text) => text.replace("LIB-204817", "LIB-204917");
const breakWifiJson = (text) => text.replace('"ssid":', '"ssid"');
const keepLines = (lineCount) => (text) => text.split("\n").slice(0, lineCount).join("\n");
const keepText = (text) => text;
const loseKey = () => undefined;

/** Starts a process after damage to the `cards` key of the main file and of the replica. */
function startWithDamage(damageMain, damageReplica) {
	const phone = createTestStores({ cards, bindings: [createTestBinding({ cardId: "library" })] });
	phone.values.cards = damageMain(phone.values.cards);
	phone.replicaValues.cards = damageReplica(phone.replicaValues.cards);
	return { ...phone, ...phone.restartStores() };
}

const getCards = (stores) => stores.cards.getState().cards;

function getUnreadableTexts(stores, key = "cards") {
	getCards(stores);
	return stores.storageStatus.getState().unreadableTexts[key] ?? [];
}

describe.each([
	["a changed value", changeNumber],
	["broken JSON", breakWifiJson],
	["a lost key", loseKey],
	["an empty value", () => ""],
	["a cut between two lines", keepLines(2)],
	["a lost line", (text) => text.replace(/.*LIB-204817.*\n/, "")],
	["a damaged header", (text) => text.replace("entries", "entriez")],
	["a damaged terminator", (text) => text.replace(/}$/, "x")],
	["a lowered version", (text) => text.replace('"version":2', '"version":1')],
	["a raised version", (text) => text.replace('"version":2', '"version":3')],
])("%s", (_title, damageText) => {
	it.each([
		["the main file", damageText, keepText],
		["the replica", keepText, damageText],
	])("in %s is repaired from the other file, without a notice", (_file, ...damages) => {
		const stores = startWithDamage(...damages);

		expect(getCards(stores)).toEqual(cards);
		expect(getUnreadableTexts(stores)).toEqual([]);
		expect(stores.values.cards).toBe(stores.replicaValues.cards);
	});
});

it("finds the intact card for a widget tap when the main file's value has changed", () => {
	const stores = startWithDamage(changeNumber, keepText);

	expect(stores.cards.getState().findCard("library")).toEqual(library);
});

it("recovers every card when each file has lost a different one", () => {
	const stores = startWithDamage(changeNumber, breakWifiJson);

	expect(getCards(stores)).toEqual(cards);
	expect(getUnreadableTexts(stores)).toEqual([]);
});

it("preserves the cards of a file with a damaged header when the other file is cut short", () => {
	const stores = startWithDamage((text) => `x${text}`, keepLines(2));

	expect(getUnreadableTexts(stores).join()).toContain("LIB-204817");
});

it("does not take a deleted card from an earlier revision to fill a damaged one", () => {
	const laterText = serializeText({ version: 2, revision: 2 }, [library, menu], []);

	const stores = startWithDamage(keepText, () => changeNumber(laterText));

	expect(getCards(stores)).toEqual([menu]);
});

describe("a changed value in both files", () => {
	it("is not found for a widget tap", () => {
		const stores = startWithDamage(changeNumber, changeNumber);

		expect(stores.cards.getState().findCard("library")).toBeUndefined();
	});

	it("is not drawn on the card's widget", async () => {
		const stores = startWithDamage(changeNumber, changeNumber);

		await stores.snapshot.getState().syncSnapshot();

		expect(stores.readSnapshot().widgets).toMatchObject([{ code: null }]);
	});

	it("is reported with its original symbol", () => {
		const [text] = getUnreadableTexts(startWithDamage(changeNumber, changeNumber));

		expect(JSON.parse(text).record.symbol).toEqual(library.symbol);
	});

	it("is reported once when the two files differ", () => {
		const stores = startWithDamage(changeNumber, (text) => text.replace("LIB-", "LAB-"));

		expect(getUnreadableTexts(stores)).toHaveLength(1);
	});

	it("returns to its widget when the card is imported again", () => {
		const stores = startWithDamage(changeNumber, changeNumber);

		stores.cards.getState().addCards([library]);

		expect(stores.readSnapshot().widgets).toMatchObject([{ code: { symbol: library.symbol } }]);
	});
});

describe("broken JSON in both files", () => {
	const start = () => startWithDamage(breakWifiJson, breakWifiJson);

	it("leaves the other cards readable", () => {
		expect(getCards(start())).toEqual([library, menu]);
	});

	it("offers the damaged text, for saving to a file", () => {
		expect(getUnreadableTexts(start())).toEqual([expect.stringContaining(password)]);
	});

	it("stays reported after a save and a restart", () => {
		const stores = start();
		const expectedTexts = getUnreadableTexts(stores);

		stores.cards.getState().saveCard("menu", { ...menu, name: "Renamed" });

		expect(getUnreadableTexts(stores.restartStores())).toEqual(expectedTexts);
	});

	it("stays reported when another card is deleted", () => {
		const stores = start();

		stores.cards.getState().deleteCard("menu");

		expect(getUnreadableTexts(stores)).toHaveLength(1);
	});

	it("is no longer reported once the card is imported again", () => {
		const stores = start();

		stores.cards.getState().addCards([wifi]);

		expect(getUnreadableTexts(stores)).toEqual([]);
		expect(getUnreadableTexts(stores.restartStores())).toEqual([]);
	});

	it("is in neither file once the user has deleted the data", () => {
		const stores = start();

		stores.storageStatus.getState().discardUnreadable("cards");

		expect(JSON.stringify([stores.values, stores.replicaValues])).not.toContain(password);
		expect(getCards(stores.restartStores())).toEqual([library, menu]);
	});
});

it("keeps a line with two cards reported when only one of them is imported again", () => {
	const joinLines = (text) => text.replace(/,\n(?=.*LIB-204817)/, "");
	const stores = startWithDamage(joinLines, joinLines);

	stores.cards.getState().addCards([wifi]);

	expect(getUnreadableTexts(stores)).toEqual([expect.stringContaining("LIB-204817")]);
});

it.each([
	["inside a line", (text) => text.slice(0, -40), [wifi, library]],
	["between two lines", keepLines(3), [wifi, library]],
	["at its start", () => "", []],
])("reports a cut %s of the only copy", (_title, cutText, expectedCards) => {
	const stores = startWithDamage(cutText, loseKey);

	expect(getCards(stores)).toEqual(expectedCards);
	expect(getUnreadableTexts(stores)).toHaveLength(1);
});

it("keeps a card deleted whose id was stored twice", () => {
	const stores = createTestStores({ cards: [wifi, menu, { ...wifi, name: "Duplicate" }] });

	stores.cards.getState().deleteCard("wifi");

	expect(getCards(stores.restartStores())).toEqual([menu]);
	expect(JSON.stringify([stores.values, stores.replicaValues])).not.toContain(password);
});

describe.each(["bindings", "entitlement", "settings", "drafts", "viewer"])(
	"damage under the %s key",
	(key) => {
		const data = { cards, storage: { [key]: '[{"widgetId":1,"ca' } };

		it("loses no card", () => {
			expect(getCards(createTestStores(data))).toEqual(cards);
		});

		it("stays reported after a restart", () => {
			const stores = createTestStores(data).restartStores();

			expect(getUnreadableTexts(stores, key)).toEqual([data.storage[key]]);
		});

		it("is no longer reported once it is dismissed", () => {
			const stores = createTestStores(data);

			stores.storageStatus.getState().discardUnreadable(key);

			expect(getUnreadableTexts(stores.restartStores(), key)).toEqual([]);
		});
	},
);

it("resets only the invalid field of settings that fail their checksum in both files", () => {
	const phone = createTestStores({ settings: { appearance: "dark", hasHaptics: false } });
	for (const values of [phone.values, phone.replicaValues]) {
		values.settings = values.settings.replace("dark", "dork");
	}

	const { settings } = phone.restartStores().settings.getState();

	expect(settings).toEqual({ ...DEFAULT_SETTINGS, hasHaptics: false });
});

it("restores a changed setting from the other file", () => {
	const phone = createTestStores({ settings: { defaultFg: "#0B4A3C" } });
	phone.replicaValues.settings = phone.replicaValues.settings.replace("#0B4A3C", "#FB4A3C");

	expect(phone.restartStores().settings.getState().settings.defaultFg).toBe("#0B4A3C");
});
