import { createContext, useContext } from "react";
import { THEME_COLORS, type ThemeColors } from "./colors";

export const ColorSchemeContext = createContext<keyof typeof THEME_COLORS>("light");

export function useColors(): ThemeColors {
	return THEME_COLORS[useContext(ColorSchemeContext)];
}

export function useIsDarkTheme(): boolean {
	return useContext(ColorSchemeContext) === "dark";
}
