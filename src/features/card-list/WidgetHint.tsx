import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ActionRow, Panel } from "@/components/ui/Panel";
import { useSettingsUpdate } from "@/components/useWriteFeedback";

export function WidgetHint({ onPress }: { onPress(): void }) {
	const { t } = useTranslation();
	const updateSettings = useSettingsUpdate();
	return (
		<Panel>
			<View style={styles.row}>
				<View style={styles.action}>
					<ActionRow
						icon="pin"
						title={t("list.widgetHint")}
						subtitle={t("list.widgetHintDetail")}
						trailing={null}
						onPress={onPress}
					/>
				</View>
				<IconButton
					icon="close"
					label={t("list.dismissWidgetHint")}
					variant="plain"
					onPress={() => updateSettings({ isWidgetHintDismissed: true })}
				/>
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	// The button's own padding replaces the row's.
	action: { flex: 1, marginEnd: -14 },
});
