import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

/** Longer than Android's 300 ms double-tap timeout. */
const GUARD_DURATION_MS = 400;

/** In dp. The second tap lands near the first, and a neighbouring control stays usable. */
const GUARD_SIZE = 48;

type Point = { x: number; y: number };

const GuardContext = createContext<(point: Point) => void>(() => {});

/** Returns a function for every control to call when it is pressed. */
export function useDoubleTapGuard(): (event?: GestureResponderEvent) => void {
	const guardPoint = useContext(GuardContext);
	return (event) => {
		const { pageX, pageY } = event?.nativeEvent ?? {};
		// A press from TalkBack or a keyboard has no position.
		if (pageX && pageY) guardPoint({ x: pageX, y: pageY });
	};
}

/**
 * Briefly covers the point of each press, so that the second tap of a double tap cannot reach
 * whatever the first one uncovered.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
	const [point, setPoint] = useState<Point | null>(null);

	useEffect(() => {
		if (!point) return;
		const timer = setTimeout(() => setPoint(null), GUARD_DURATION_MS);
		return () => clearTimeout(timer);
	}, [point]);

	return (
		<GuardContext value={setPoint}>
			{children}
			{/* Touch coordinates start at the left in every language. */}
			<View aria-hidden style={[styles.layer, { direction: "ltr" }]}>
				{point && (
					<View
						collapsable={false}
						onStartShouldSetResponder={() => true}
						style={[
							styles.guard,
							{ transform: [{ translateX: point.x }, { translateY: point.y }] },
						]}
					/>
				)}
			</View>
		</GuardContext>
	);
}

const styles = StyleSheet.create({
	layer: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "box-none" },
	guard: { width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});
