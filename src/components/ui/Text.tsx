import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { useColors } from "@/theme/ThemeContext";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	tone?: ColorToken;
	isCentered?: boolean;
};

export function Text({
	variant = "body",
	tone = "textPrimary",
	isCentered,
	style,
	...props
}: TextProps) {
	const color = useColors()[tone];
	return (
		<NativeText
			{...props}
			style={[
				TEXT_VARIANTS[variant],
				{ color },
				isCentered ? styles.centered : styles.start,
				style,
			]}
		/>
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
	// Without this, a right-to-left name would align apart from the lines around it.
	start: { textAlign: "left" },
	centered: { textAlign: "center" },
	sectionLabel: { marginTop: 8, paddingHorizontal: 4 },
});
