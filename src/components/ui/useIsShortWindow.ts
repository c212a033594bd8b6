import { useWindowDimensions } from "react-native";

/** Material's boundary between the compact and medium height classes, in dp. */
const MAX_SHORT_HEIGHT = 480;

/** True for a phone in landscape, and for a split screen. */
export function useIsShortWindow(): boolean {
	return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}
