import { StyleSheet } from "react-native";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import type { ButtonColors } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";

type IconButtonProps = {
	icon: IconName;
	label: string;
	onPress(): void;
	/** "plain" has no background, for use inside a field or a row. */
	variant?: "surface" | "destructive" | "plain";
	colors?: ButtonColors;
};

export function IconButton({
	icon,
	label,
	onPress,
	variant = "surface",
	...props
}: IconButtonProps) {
	const theme = useColors();
	const variantColors: Record<typeof variant, ButtonColors> = {
		surface: { background: theme.surface, content: theme.textPrimary, border: theme.border },
		destructive: { background: theme.surface, content: theme.error, border: theme.border },
		plain: { background: "transparent", content: theme.textSecondary },
	};
	const { background, content, border = "transparent" } = props.colors ?? variantColors[variant];
	return (
		<ScalePressable
			aria-label={label}
			onPress={onPress}
			style={[styles.button, { backgroundColor: background, borderColor: border }]}
		>
			<Icon name={icon} color={content} />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: SIZES.touchTarget / 2,
		borderWidth: 1,
	},
});
