import { useCallback, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

/**
 * A value from 0 to 1, and a function that eases it to a target, at once under reduced motion.
 * It uses React Native's own animations, because Reanimated is too slow to evaluate on a widget tap.
 */
export function useAnimatedProgress(initialValue: number, durationMs: number) {
	const [progress] = useState(() => new Animated.Value(initialValue));

	const animateTo = useCallback(
		async (toValue: number) => {
			const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : durationMs;
			const easing = Easing.out(Easing.cubic);
			Animated.timing(progress, { toValue, duration, easing, useNativeDriver: true }).start();
		},
		[progress, durationMs],
	);

	return [progress, animateTo] as const;
}
