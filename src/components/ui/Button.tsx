import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import type { ThemeColors } from "@/theme/colors";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

export type ButtonColors = { background: string; content: string; border?: string };

type ButtonVariant = "primary" | "destructive" | "secondary" | "plain";

type ButtonProps = {
	label: string;
	onPress(): void;
	variant?: ButtonVariant;
	icon?: IconName;
	/** Overrides the variant's colours, for a button on a card's own background. */
	colors?: ButtonColors;
	isDisabled?: boolean;
	/** Shows progress and ignores presses. */
	isBusy?: boolean;
	style?: StyleProp<ViewStyle>;
};

function getVariantColors(variant: ButtonVariant, colors: ThemeColors): ButtonColors {
	return {
		primary: { background: colors.accent, content: colors.onAccent },
		destructive: { background: colors.error, content: colors.onError },
		secondary: { background: colors.surface, content: colors.textPrimary, border: colors.border },
		plain: { background: "transparent", content: colors.accent },
	}[variant];
}

export function Button(props: ButtonProps) {
	const { label, onPress, variant = "primary", icon, style } = props;
	// Android keeps a view disabled when the state changes from true to undefined.
	const { isDisabled = false, isBusy = false } = props;
	const themeColors = useColors();
	const colors = props.colors ?? getVariantColors(variant, themeColors);
	const isFilled = variant === "primary" || variant === "destructive";
	const contentColor = isDisabled ? themeColors.textSecondary : colors.content;
	const backgroundColor = isDisabled && isFilled ? themeColors.surfaceMuted : colors.background;
	return (
		<ScalePressable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={onPress}
			style={[
				styles.button,
				{ backgroundColor, borderColor: colors.border ?? "transparent" },
				variant === "plain" && styles.plain,
				style,
			]}
		>
			{isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
			{icon && !isBusy && <Icon name={icon} color={contentColor} />}
			<Text
				variant={isFilled ? "button" : "compactButton"}
				isCentered
				style={[styles.label, { color: contentColor }]}
			>
				{label}
			</Text>
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: SIZES.button,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		paddingHorizontal: 14,
		paddingVertical: 8,
		borderRadius: CORNER_RADIUS.control,
		borderWidth: 1,
	},
	plain: { minHeight: SIZES.touchTarget, paddingHorizontal: 8 },
	label: { flexShrink: 1 },
});
