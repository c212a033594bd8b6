import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "@/theme/metrics";
import { useColors, useIsDarkTheme } from "@/theme/ThemeContext";
import { useIsRightToLeft } from "./direction";
import { useIsScreenVisible } from "./ScreenScope";

type ScreenProps = {
	/** Replaces the theme's background. */
	background?: { color: string; isDark: boolean };
	children: ReactNode;
};

/** Draws edge to edge and applies the top and side insets. The content applies the bottom one. */
export function Screen({ background, children }: ScreenProps) {
	const colors = useColors();
	const isVisible = useIsScreenVisible();
	const isDarkTheme = useIsDarkTheme();
	const { top, left, right } = useSafeAreaInsets();
	// Android reads a left padding as a start padding, so the physical insets are mapped here.
	const [paddingStart, paddingEnd] = useIsRightToLeft() ? [right, left] : [left, right];
	const backgroundColor = background?.color ?? colors.background;
	const barStyle = (background?.isDark ?? isDarkTheme) ? "light" : "dark";
	return (
		<View style={[styles.fill, { backgroundColor, paddingTop: top, paddingStart, paddingEnd }]}>
			{/* Remounting applies the style again: a call made without a current Activity is dropped. */}
			<StatusBar key={String(isVisible)} style={barStyle} />
			<NavigationBar style={barStyle} />
			{children}
		</View>
	);
}

export function useBottomPadding(): number {
	return useSafeAreaInsets().bottom + SIZES.screenMargin;
}

export function ScreenBody({
	hasFooter = false,
	children,
}: {
	hasFooter?: boolean;
	children: ReactNode;
}) {
	const bottomPadding = useBottomPadding();
	const paddingBottom = hasFooter ? SIZES.gap : bottomPadding;
	return (
		<ScrollView
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[screenStyles.column, styles.body, { paddingBottom }]}
		>
			{children}
		</ScrollView>
	);
}

export function ScreenFooter({ children }: { children: ReactNode }) {
	const paddingBottom = useBottomPadding();
	return <View style={[screenStyles.column, styles.footer, { paddingBottom }]}>{children}</View>;
}

export const screenStyles = StyleSheet.create({
	/** A centred column of readable width. */
	column: {
		width: "100%",
		maxWidth: SIZES.maxContentWidth,
		alignSelf: "center",
		paddingHorizontal: SIZES.screenMargin,
	},
});

const styles = StyleSheet.create({
	fill: { flex: 1 },
	body: { flexGrow: 1, gap: SIZES.gap },
	footer: { paddingTop: 8, gap: 8 },
});
