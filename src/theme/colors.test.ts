import { calculateContrast } from "@/domain/colors";
import { THEME_COLORS } from "./colors";

const SURFACES = ["background", "surface", "surfaceMuted"];

const TEXT_PAIRS = [
	...["textPrimary", "textSecondary", "accent", "error", "warning"].flatMap((text) =>
		SURFACES.map((surface) => [text, surface]),
	),
	["accent", "accentSubtle"],
	["warning", "warningSubtle"],
	["onAccent", "accent"],
	["onError", "error"],
];

describe.each(Object.entries(THEME_COLORS))("the %s theme", (_name, colors) => {
	it.each(TEXT_PAIRS)("gives %s on %s a contrast of at least 4.5", (text, surface) => {
		expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
	});
});
