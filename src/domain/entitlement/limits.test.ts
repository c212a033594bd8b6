import { createTestBinding } from "@/test/fixtures";
import { canBindWidget, getRemainingCardCount } from "./limits";

it.each([
	[false, 2, 1],
	[false, 3, 0],
	[false, 5, 0],
	[true, 5, Number.POSITIVE_INFINITY],
])("with isPro %s and %i cards allows %d more", (isPro, cardCount, expectedCount) => {
	expect(getRemainingCardCount(isPro, cardCount)).toBe(expectedCount);
});

const firstBinding = createTestBinding({ widgetId: 1 });
const bothBindings = [firstBinding, createTestBinding({ widgetId: 2 })];

it.each([
	["allows a free user's first widget", false, [], 1, true],
	["blocks a free user's second widget", false, [firstBinding], 2, false],
	["allows reconfiguring the first widget after a lapse", false, bothBindings, 1, true],
	["blocks reconfiguring a locked widget", false, bothBindings, 2, false],
	["allows a Pro user another widget", true, bothBindings, null, true],
])("%s", (_title, isPro, bindings, widgetId, expectedResult) => {
	expect(canBindWidget(isPro, bindings, widgetId)).toBe(expectedResult);
});
