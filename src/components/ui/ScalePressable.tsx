import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { PRESS_TIMING, PRESSED_SCALE } from "@/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalePressableProps = Omit<
	PressableProps,
	"style" | "children" | "onPressIn" | "onPressOut"
> & {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function ScalePressable({ style, ...props }: ScalePressableProps) {
	const progress = useSharedValue(0);
	const pressedStyle = useAnimatedStyle(() => ({
		opacity: 1 - progress.get() * 0.15,
		transform: [{ scale: 1 - progress.get() * (1 - PRESSED_SCALE) }],
	}));
	return (
		<AnimatedPressable
			role="button"
			{...props}
			onPressIn={() => progress.set(withTiming(1, PRESS_TIMING))}
			onPressOut={() => progress.set(withTiming(0, PRESS_TIMING))}
			style={[style, pressedStyle]}
		/>
	);
}
