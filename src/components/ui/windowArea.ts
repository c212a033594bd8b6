import { useWindowDimensions } from "react-native";

/** Material's boundary between the compact and medium height classes, in dp. */
const MAX_SHORT_HEIGHT = 480;

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True for a phone in landscape, and for a split screen. */
export function useIsShortWindow(): boolean {
	return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}

/** True when text is too large for two labels to share a row. */
export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
