import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/ThemeContext";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";
import { isolateLeftToRight, useIsRightToLeft } from "./direction";

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	tone?: ColorToken;
	isCentered?: boolean;
	/** For a number, an address or a password, which reads from the left in every language. */
	isLeftToRight?: boolean;
};

export function Text({
	variant = "body",
	tone = "textPrimary",
	isCentered,
	isLeftToRight,
	style,
	children,
	...props
}: TextProps) {
	const color = useColors()[tone];
	const isIsolated = useIsRightToLeft() && isLeftToRight && typeof children === "string";
	return (
		<NativeText
			{...props}
			style={[
				TEXT_VARIANTS[variant],
				{ color },
				isCentered ? styles.centered : styles.start,
				style,
			]}
		>
			{isIsolated ? isolateLeftToRight(children) : children}
		</NativeText>
	);
}

export function SectionLabel({ children }: { children: string }) {
	return (
		<Text role="heading" variant="sectionLabel" tone="textSecondary" style={styles.sectionLabel}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	// Android reads "left" as the layout's start. Without it, each text aligns by its own script.
	start: { textAlign: "left" },
	centered: { textAlign: "center" },
	sectionLabel: { marginTop: 8, paddingHorizontal: 4 },
});
