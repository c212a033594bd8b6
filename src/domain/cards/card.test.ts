import { createTestCard, SAMPLE_CONTENTS } from "@/test/fixtures";
import { parseStoredCard } from "./card";

const card = createTestCard(SAMPLE_CONTENTS.url);

it("reads an intact record without repairing it", () => {
	expect(parseStoredCard(card)).toEqual({ card, isRepaired: false });
});

it.each([
	["missing", undefined],
	["truncated", { ...card.symbol, runs: card.symbol.runs.slice(0, -2) }],
	["another card's", createTestCard(SAMPLE_CONTENTS.phone).symbol],
])("recomputes a symbol that is %s", (_title, symbol) => {
	expect(parseStoredCard({ ...card, symbol })).toEqual({ card, isRepaired: true });
});

it.each([
	["an unknown type", { type: "ticket" }],
	["an invalid payload", { payload: { url: "" } }],
	["an invalid colour", { fgColor: "red" }],
])("rejects a record with %s", (_title, overrides) => {
	expect(parseStoredCard({ ...card, ...overrides })).toBeNull();
});
