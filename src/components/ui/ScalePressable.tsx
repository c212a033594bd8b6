import type { ReactNode } from "react";
import {
	Animated,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { PRESS_DURATION_MS, PRESSED_SCALE } from "@/theme/motion";
import { useDoubleTapGuard } from "./DoubleTapGuard";
import { useAnimatedProgress } from "./useAnimatedProgress";

const PRESSED_OPACITY = 0.85;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type ScalePressableProps = Omit<
	PressableProps,
	"style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> & {
	style?: StyleProp<ViewStyle>;
	onPress(): void;
	children: ReactNode;
};

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function ScalePressable({ style, onPress, ...props }: ScalePressableProps) {
	const guardDoubleTap = useDoubleTapGuard();
	const [progress, animateTo] = useAnimatedProgress(0, PRESS_DURATION_MS);
	const interpolate = (pressedValue: number) =>
		progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
	const pressedStyle = {
		opacity: interpolate(PRESSED_OPACITY),
		transform: [{ scale: interpolate(PRESSED_SCALE) }],
	};
	return (
		<AnimatedPressable
			role="button"
			{...props}
			onPress={(event) => {
				guardDoubleTap(event);
				onPress();
			}}
			onPressIn={() => animateTo(1)}
			onPressOut={() => animateTo(0)}
			style={[style, pressedStyle]}
		/>
	);
}
