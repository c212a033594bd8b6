export type CardColors = { fgColor: string; bgColor: string };

export const COLOR_PRESETS = {
	white: { fgColor: "#111113", bgColor: "#FFFFFF" },
	green: { fgColor: "#0B4A3C", bgColor: "#DFF5EA" },
	blue: { fgColor: "#1B2A78", bgColor: "#E6EBFF" },
	purple: { fgColor: "#35186B", bgColor: "#EFE7FF" },
	pink: { fgColor: "#6E1230", bgColor: "#FFE6EA" },
	yellow: { fgColor: "#111113", bgColor: "#FFF1CC" },
} satisfies Record<string, CardColors>;

export type PresetName = keyof typeof COLOR_PRESETS;

export const PRESET_NAMES = Object.keys(COLOR_PRESETS) as PresetName[];

export function findPresetName({ fgColor, bgColor }: CardColors): PresetName | undefined {
	return PRESET_NAMES.find(
		(name) => COLOR_PRESETS[name].fgColor === fgColor && COLOR_PRESETS[name].bgColor === bgColor,
	);
}

/** White text has a contrast of at least 4.5:1 on each. */
export const ACCENT_COLORS = {
	teal: "#0A6B57",
	blue: "#1F4FD8",
	red: "#B4234A",
	purple: "#6B35C9",
	gold: "#8A6500",
	cyan: "#0E7490",
	grey: "#3F4A5A",
	pink: "#A21CAF",
	green: "#4D7C0F",
	orange: "#C2410C",
	navy: "#1E3A8A",
	brown: "#7C4A2D",
};

/** The first of the accent colours that occur least often in `usedColors`. */
export function selectAccentColor(usedColors: string[]): string {
	const countUses = (color: string) => usedColors.filter((used) => used === color).length;
	return Object.values(ACCENT_COLORS).reduce((leastUsed, color) =>
		countUses(color) < countUses(leastUsed) ? color : leastUsed,
	);
}

/** Cycles through the accent colours, so that neighbouring indexes differ. */
export function getAccentColorAt(index: number): string {
	const colors = Object.values(ACCENT_COLORS);
	return colors[index % colors.length] ?? ACCENT_COLORS.teal;
}

export const BLACK = "#000000";
export const WHITE = "#FFFFFF";

const MIN_SCAN_CONTRAST = 3;
export const MIN_TEXT_CONTRAST = 4.5;

/** Accepts 3 or 6 hex digits, with or without "#". Returns "#RRGGBB", or null. */
export function parseHexColor(input: string): string | null {
	const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(input.trim().toUpperCase())?.[1];
	if (!digits) return null;
	return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

/** Returns null unless both inputs are hex colours. */
export function parseCardColors(input: CardColors): CardColors | null {
	const fgColor = parseHexColor(input.fgColor);
	const bgColor = parseHexColor(input.bgColor);
	return fgColor && bgColor ? { fgColor, bgColor } : null;
}

function getChannel(color: string, channelIndex: number): number {
	return Number.parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16);
}

/** WCAG 2 relative luminance, from 0 to 1. */
function getLuminance(color: string): number {
	return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
		const value = getChannel(color, channelIndex) / 255;
		const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
		return luminance + weight * linearValue;
	}, 0);
}

/** WCAG 2 contrast ratio, from 1 to 21. */
export function calculateContrast(firstColor: string, secondColor: string): number {
	const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function isDarkColor(color: string): boolean {
	return calculateContrast(color, WHITE) > calculateContrast(color, BLACK);
}

/** White or black, whichever contrasts more with `backgroundColor`. */
export function getContrastingColor(backgroundColor: string): string {
	return isDarkColor(backgroundColor) ? WHITE : BLACK;
}

/** Interpolates each channel; `ratio` 0 gives `startColor` and 1 gives `endColor`. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
	const channels = [0, 1, 2].map((index) =>
		Math.round(getChannel(startColor, index) * (1 - ratio) + getChannel(endColor, index) * ratio),
	);
	return `#${channels.map((value) => value.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
}

export type ColorAdvice = "swapColors" | "darkenCode" | "lightenBackground";

/** Returns the change that makes the pair scannable, or null when it already is. */
export function getColorAdvice({ fgColor, bgColor }: CardColors): ColorAdvice | null {
	if (calculateContrast(fgColor, bgColor) >= MIN_SCAN_CONTRAST) {
		return getLuminance(fgColor) > getLuminance(bgColor) ? "swapColors" : null;
	}
	return isDarkColor(bgColor) ? "lightenBackground" : "darkenCode";
}
