import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { useIsPro } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

const LOGO_SIZE = 34;

export function ListToolbar({ onUpgrade, onSettings }: { onUpgrade(): void; onSettings(): void }) {
	const { t } = useTranslation();
	const { surface, accent, border } = useColors();
	const isPro = useIsPro();
	return (
		<View style={styles.toolbar}>
			<View style={styles.brand}>
				<Logo size={LOGO_SIZE} />
				<Text variant="row" maxFontSizeMultiplier={1.2} style={styles.appName}>
					{t("common.appName")}
				</Text>
			</View>
			{!isPro && (
				<Button
					label={t("common.upgrade")}
					icon="pro"
					variant="plain"
					colors={{ background: surface, content: accent, border }}
					onPress={onUpgrade}
					style={styles.upgrade}
				/>
			)}
			<IconButton icon="settings" label={t("settings.title")} onPress={onSettings} />
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: { minHeight: SIZES.header, flexDirection: "row", alignItems: "center", gap: 8 },
	// A name that does not fit wraps out of view, which looks better than an ellipsis.
	brand: {
		flex: 1,
		minWidth: LOGO_SIZE,
		height: LOGO_SIZE,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
		overflow: "hidden",
	},
	appName: { minWidth: 60 },
	upgrade: { flexShrink: 1, paddingHorizontal: 14, borderRadius: SIZES.touchTarget },
});
