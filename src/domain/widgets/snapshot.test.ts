import {
	createTestBinding,
	createTestCard,
	createTestCards,
	SAMPLE_CONTENTS,
} from "@/test/fixtures";
import { createWidgetEntry, createWidgetSnapshot } from "./snapshot";

const cards = createTestCards(2);
const createWidgets = (bindings, isPro = false) =>
	createWidgetSnapshot({ cards, bindings, isPro }).widgets;
const createCode = (content, overrides) =>
	createWidgetEntry(createTestCard(content, overrides), false).code;

it("holds the bound card's name, colours and symbol, and nothing of other cards", () => {
	const { fgColor, bgColor, accentColor, symbol } = cards[0];
	const cover = { initials: "C1", icon: "url", accentColor, textColor: "#FFFFFF" };

	expect(createWidgets([createTestBinding({ transparent: true })])).toEqual([
		{
			widgetId: 1,
			state: "code",
			text: "Card 1",
			isTransparent: true,
			code: {
				cardId: "card-1",
				fgColor,
				bgColor,
				labelColor: fgColor,
				caption: null,
				symbol,
				cover,
			},
		},
	]);
});

it.each(["ean13", "pdf417", "wifi"])("holds no PIN, note or detail of a %s card", (name) => {
	const details = [{ label: "Door", value: "secret-detail" }];
	const code = createCode(SAMPLE_CONTENTS[name], {
		pin: "secret-pin",
		note: "secret-note",
		details,
	});

	expect(JSON.stringify(code)).not.toContain("secret");
});

it.each([
	["an EAN-13 with its digits", "ean13", {}, "4006381333931"],
	["a barcode with its printed number", "ean13", { printedNumber: "77 01" }, "77 01"],
	["a PDF417 code with its number", "pdf417", {}, "6061000000000000"],
	["no matrix code", "aztec", { printedNumber: "77 01" }, null],
])("captions %s", (_title, name, overrides, expectedCaption) => {
	expect(createCode(SAMPLE_CONTENTS[name], overrides).caption).toBe(expectedCaption);
});

it("keeps the name legible when the code's colours are equal", () => {
	const colors = { fgColor: "#111113", bgColor: "#111113" };

	expect(createCode(SAMPLE_CONTENTS.url, colors).labelColor).toBe("#FFFFFF");
});

it.each([null, "unknown-id"])("shows the deleted state for the card id %s", (cardId) => {
	expect(createWidgets([createTestBinding({ cardId })])).toEqual([
		{ widgetId: 1, state: "deleted", code: null },
	]);
});

it("locks all but the oldest widget of a free user, and withholds their cards", () => {
	const bindings = [
		createTestBinding({ widgetId: 1, createdAt: 20 }),
		createTestBinding({ widgetId: 2, createdAt: 10 }),
	];

	expect(createWidgets(bindings)).toEqual([
		{ widgetId: 1, state: "locked", code: null },
		expect.objectContaining({ state: "code" }),
	]);
});

it("prefers the locked state to the deleted state", () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2, cardId: null })];

	expect(createWidgets(bindings)[1].state).toBe("locked");
});

it("locks no widget of a Pro user", () => {
	const bindings = [createTestBinding(), createTestBinding({ widgetId: 2 })];

	expect(createWidgets(bindings, true)).toMatchObject([{ state: "code" }, { state: "code" }]);
});
