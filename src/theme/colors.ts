const light = {
	background: "#F7F6F3",
	surface: "#FFFFFF",
	surfaceMuted: "#ECEBE6",
	textPrimary: "#121314",
	textSecondary: "#62646A",
	border: "#E4E3DE",
	borderStrong: "#8B8C90",
	accent: "#0A6B57",
	accentSubtle: "#E0F2EB",
	onAccent: "#FFFFFF",
	error: "#BE2A1E",
	onError: "#FFFFFF",
	warning: "#7A4B00",
	warningSubtle: "#FFF2D6",
};

export type ThemeColors = typeof light;
export type ColorToken = keyof ThemeColors;

const dark: ThemeColors = {
	background: "#151617",
	surface: "#212325",
	surfaceMuted: "#2C2E31",
	textPrimary: "#F2F2EF",
	textSecondary: "#A2A4AA",
	border: "#34363A",
	borderStrong: "#74767C",
	accent: "#5FD9B4",
	accentSubtle: "#17362E",
	onAccent: "#06261E",
	error: "#FF8175",
	onError: "#2E0603",
	warning: "#F4C56C",
	warningSubtle: "#3A2E14",
};

export const THEME_COLORS = { light, dark };
