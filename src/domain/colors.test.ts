import {
	ACCENT_COLORS,
	BLACK,
	COLOR_PRESETS,
	calculateContrast,
	findPresetName,
	getAccentColorAt,
	getColorAdvice,
	getContrastingColor,
	mixColors,
	parseCardColors,
	parseHexColor,
	selectAccentColor,
	WHITE,
} from "./colors";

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

it("parses no pair in which one colour is invalid", () => {
	expect(parseCardColors({ fgColor: "#000", bgColor: "#FF" })).toBeNull();
});

it("tells apart two presets that share their code colour", () => {
	expect(findPresetName(COLOR_PRESETS.yellow)).toBe("yellow");
});

it.each([
	["#1E3A8A", WHITE],
	["#FFD700", BLACK],
])("contrasts %s with %s", (backgroundColor, expectedColor) => {
	expect(getContrastingColor(backgroundColor)).toBe(expectedColor);
});

it("mixes each channel separately", () => {
	expect(mixColors("#000010", "#FF2810", 0.25)).toBe("#400A10");
});

describe("accent colours", () => {
	const colors = Object.values(ACCENT_COLORS);

	it.each(colors)("give white text a contrast of 4.5 on %s", (color) => {
		expect(calculateContrast(color, WHITE)).toBeGreaterThanOrEqual(4.5);
	});

	it("repeat by index only after all have been used", () => {
		const cycle = Array.from({ length: colors.length + 1 }, (_, index) => getAccentColorAt(index));

		expect(cycle).toEqual([...new Set(colors), colors[0]]);
	});

	it("give a new card the first unused one", () => {
		expect(selectAccentColor([colors[0], colors[2], "#123456"])).toBe(colors[1]);
	});

	it("give a new card the least used one once all are used", () => {
		expect(selectAccentColor([...colors, ...colors.slice(0, 3)])).toBe(colors[3]);
	});
});
