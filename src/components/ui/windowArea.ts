import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

/** Material's boundary between the compact and medium height classes, in dp. */
const MAX_SHORT_HEIGHT = 480;

/** In dp. Android's narrowest common phone is this wide. */
const MIN_REGULAR_WIDTH = 360;

const MAX_REGULAR_FONT_SCALE = 1.4;

/** In dp, without the system bars. */
export type WindowArea = { width: number; height: number; fontScale: number };

/**
 * Uses the frame and not the window: a navigation bar at the side is a native margin, which the
 * window's width includes and the insets do not report.
 */
export function useWindowArea(): WindowArea {
	const { width, height } = useSafeAreaFrame();
	const { top, bottom, left, right } = useSafeAreaInsets();
	const { fontScale } = useWindowDimensions();
	return { width: width - left - right, height: height - top - bottom, fontScale };
}

/** True for a phone in landscape, and for a split screen. */
export function useIsShortWindow(): boolean {
	return useSafeAreaFrame().height < MAX_SHORT_HEIGHT;
}

export function useIsNarrowWindow(): boolean {
	return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}

/** True when text is too large for two labels to share a row. */
export function useIsLargeText(): boolean {
	return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
