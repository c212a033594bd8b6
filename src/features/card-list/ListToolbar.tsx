import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { useIsPro } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

export function ListToolbar({ onUpgrade, onSettings }: { onUpgrade(): void; onSettings(): void }) {
	const { t } = useTranslation();
	const { surface, accent, border } = useColors();
	const isPro = useIsPro();
	return (
		<View style={styles.toolbar}>
			<Logo size={34} />
			<Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.appName}>
				{t("common.appName")}
			</Text>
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
	appName: { flex: 1 },
	upgrade: { flexShrink: 1, paddingHorizontal: 14, borderRadius: SIZES.touchTarget },
});
