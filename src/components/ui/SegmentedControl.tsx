import { StyleSheet, View } from "react-native";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors, useIsDarkTheme } from "@/theme/ThemeContext";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
	label: string;
	options: readonly Value[];
	getOptionLabel(option: NoInfer<Value>): string;
	value: Value;
	onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
	const { label, options, getOptionLabel, value, onChange } = props;
	const colors = useColors();
	const selectedColor = useIsDarkTheme() ? colors.background : colors.surface;

	const renderOption = (option: Value) => {
		const isSelected = option === value;
		return (
			<ScalePressable
				key={option}
				role="radio"
				aria-checked={isSelected}
				aria-label={getOptionLabel(option)}
				onPress={() => onChange(option)}
				style={[
					styles.option,
					isSelected && { backgroundColor: selectedColor, boxShadow: BOX_SHADOWS.raised },
				]}
			>
				<Text variant="compactButton" tone={isSelected ? "textPrimary" : "textSecondary"}>
					{getOptionLabel(option)}
				</Text>
			</ScalePressable>
		);
	};

	return (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
		>
			{options.map(renderOption)}
		</View>
	);
}

const styles = StyleSheet.create({
	// At a large font scale the options wrap instead of clipping.
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		padding: TRACK_PADDING,
		borderRadius: CORNER_RADIUS.control,
	},
	option: {
		flexGrow: 1,
		minWidth: "22%",
		minHeight: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 6,
		borderRadius: CORNER_RADIUS.control - TRACK_PADDING,
	},
});
