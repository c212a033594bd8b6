import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";

const SIZE = 24;

/** Decorative: the control that contains it carries the state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
	const { accent, onAccent, borderStrong } = useColors();
	const style = isSelected
		? { borderColor: accent, backgroundColor: accent }
		: { borderColor: borderStrong };
	return (
		<View style={[styles.mark, style]}>
			{isSelected && <Icon name="check" size={15} color={onAccent} />}
		</View>
	);
}

const styles = StyleSheet.create({
	mark: {
		width: SIZE,
		height: SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1.5,
		borderRadius: SIZE / 2,
	},
});
