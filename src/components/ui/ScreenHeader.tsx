import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZES } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { screenStyles } from "./Screen";
import { useBackHandler } from "./ScreenScope";
import { Text } from "./Text";

type ScreenHeaderProps = {
	/** Called by the button and by Android's Back. */
	onBack(): void;
	backIcon?: "back" | "close";
	title?: string;
	action?: ReactNode;
};

export function ScreenHeader({ onBack, backIcon = "back", title, action }: ScreenHeaderProps) {
	const { t } = useTranslation();
	useBackHandler(onBack);
	return (
		<View style={[screenStyles.column, styles.header]}>
			<IconButton icon={backIcon} label={t(`common.${backIcon}`)} onPress={onBack} />
			{title && (
				<Text role="heading" variant="button" isCentered numberOfLines={2} style={styles.title}>
					{title}
				</Text>
			)}
			<View style={styles.action}>{action}</View>
		</View>
	);
}

export function ScreenTitle({ children }: { children: string }) {
	return (
		<Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.screenTitle}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: SIZES.header,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 8,
	},
	title: { flex: 1, paddingVertical: 6 },
	action: { minWidth: SIZES.touchTarget },
	screenTitle: { flexShrink: 1, paddingHorizontal: 4, paddingVertical: 6 },
});
