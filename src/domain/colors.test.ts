import { COLOR_PRESETS, calculateContrast, getColorAdvice, parseHexColor } from "./colors";

it.each([
	["#1a2b3c", "#1A2B3C"],
	[" 1A2B3C ", "#1A2B3C"],
	["#abc", "#AABBCC"],
	["#abcd", null],
	["green", null],
])("parses %j as %s", (input, expectedColor) => {
	expect(parseHexColor(input)).toBe(expectedColor);
});

it("gives black on white a contrast of 21", () => {
	expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

it.each([
	["#949494", "#FFFFFF", null],
	["#959595", "#FFFFFF", "darkenCode"],
	["#000000", "#333333", "lightenBackground"],
	["#FFFFFF", "#000000", "swapColors"],
	["#FFFFFF", "#EEEEEE", "darkenCode"],
])("advises %s on %s with %s", (fgColor, bgColor, expectedAdvice) => {
	expect(getColorAdvice({ fgColor, bgColor })).toBe(expectedAdvice);
});

it.each(Object.entries(COLOR_PRESETS))("has no advice for the %s preset", (_name, colors) => {
	expect(getColorAdvice(colors)).toBeNull();
});
