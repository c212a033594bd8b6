import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { ScalePressable } from "./ScalePressable";

type OptionBoxProps = {
	label: string;
	hint?: string;
	isSelected: boolean;
	onPress(): void;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** A radio button drawn as a box. Selecting it thickens its border without moving anything. */
export function OptionBox({ label, hint, isSelected, onPress, style, children }: OptionBoxProps) {
	const { surface, accent, border } = useColors();
	const colorStyle = {
		backgroundColor: surface,
		borderColor: isSelected ? accent : border,
		outlineColor: isSelected ? accent : "transparent",
	};
	return (
		<ScalePressable
			role="radio"
			aria-checked={isSelected}
			aria-label={label}
			accessibilityHint={hint}
			onPress={onPress}
			style={[styles.box, colorStyle, style]}
		>
			{children}
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	box: {
		minHeight: SIZES.touchTarget,
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.control,
		outlineWidth: 1,
		outlineStyle: "solid",
	},
});
