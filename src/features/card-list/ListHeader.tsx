import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useWindowArea } from "@/components/ui/windowArea";
import { FREE_CARD_LIMIT } from "@/domain/entitlement/limits";
import { useIsPro } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

// In dp at the default font scale. Upgrade is an icon, then a label, then both.
const MIN_LABELLED_WIDTH = 360;
const MIN_FULL_WIDTH = 390;

type ListHeaderProps = {
	cardCount: number;
	onReorder(): void;
	onUpgrade(): void;
	onSettings(): void;
};

export function ListHeader({ cardCount, onReorder, onUpgrade, onSettings }: ListHeaderProps) {
	const { t } = useTranslation();
	const { surface, accent, border } = useColors();
	const { width, fontScale } = useWindowArea();
	const isPro = useIsPro();
	const upgradeProps = {
		label: t("common.upgrade"),
		icon: "pro",
		colors: { background: surface, content: accent, border },
		onPress: onUpgrade,
	} as const;
	const upgradeButton =
		width / fontScale >= MIN_LABELLED_WIDTH ? (
			<Button
				{...upgradeProps}
				icon={width / fontScale >= MIN_FULL_WIDTH ? "pro" : undefined}
				variant="plain"
				style={styles.upgrade}
			/>
		) : (
			<IconButton {...upgradeProps} />
		);

	return (
		<View style={styles.header}>
			<View style={styles.title}>
				<ScreenTitle>{t("list.title")}</ScreenTitle>
				{!isPro && (
					<Text
						variant="code"
						tone="textSecondary"
						isLeftToRight
						maxFontSizeMultiplier={1.4}
						accessibilityHint={t("list.countHint", { used: cardCount, limit: FREE_CARD_LIMIT })}
						style={styles.count}
					>
						{`${cardCount}/${FREE_CARD_LIMIT}`}
					</Text>
				)}
			</View>
			{!isPro && upgradeButton}
			{isPro && cardCount > 1 && (
				<IconButton icon="reorder" label={t("order.title")} onPress={onReorder} />
			)}
			<IconButton icon="settings" label={t("settings.title")} onPress={onSettings} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: SIZES.header, flexDirection: "row", alignItems: "center", gap: 8 },
	title: { flexGrow: 1, flexDirection: "row", alignItems: "baseline", gap: 6 },
	count: { fontSize: 15 },
	upgrade: { flexShrink: 1, paddingHorizontal: 14, borderRadius: SIZES.touchTarget },
});
