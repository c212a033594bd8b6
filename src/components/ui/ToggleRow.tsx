import { useEffect } from "react";
import { Animated, Pressable, StyleSheet, View } from "react-native";
import { STATE_DURATION_MS } from "@/theme/motion";
import { useColors } from "@/theme/ThemeContext";
import { useIsRightToLeft } from "./direction";
import { RowContent, type RowContentProps } from "./Panel";
import { useAnimatedProgress } from "./useAnimatedProgress";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type ToggleRowProps = Pick<RowContentProps, "title" | "subtitle" | "icon"> & {
	isOn: boolean;
	onChange(isOn: boolean): void;
};

/** The whole row is the switch, so that it is one large target and one TalkBack stop. */
export function ToggleRow({ isOn, onChange, ...content }: ToggleRowProps) {
	const colors = useColors();
	const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
	const [progress, animateTo] = useAnimatedProgress(Number(isOn), STATE_DURATION_MS);
	useEffect(() => void animateTo(Number(isOn)), [isOn, animateTo]);
	const thumbStyle = { transform: [{ translateX: Animated.multiply(progress, travel) }] };
	const thumbColor = isOn ? colors.onAccent : colors.surface;
	const track = (
		<View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.borderStrong }]}>
			<Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
		</View>
	);
	return (
		<Pressable
			role="switch"
			aria-checked={isOn}
			aria-label={content.title}
			accessibilityHint={content.subtitle}
			onPress={() => onChange(!isOn)}
		>
			<RowContent {...content} trailing={track} />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	track: {
		width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
		padding: TRACK_PADDING,
		borderRadius: THUMB_SIZE,
	},
	thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
