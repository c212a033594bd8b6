import { useWindowDimensions } from "react-native";
import type { ScreenMetrics } from "@/domain/widgets/widgetSize";

/** What decides the size of a widget's modules on this phone. */
export function useScreenMetrics(): ScreenMetrics {
	const { scale, fontScale } = useWindowDimensions();
	return { density: scale, fontScale };
}
