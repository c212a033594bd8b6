import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Wallpaper } from "@/components/widgets/Wallpaper";
import { WidgetPreview } from "@/components/widgets/WidgetPreview";
import { getNominalDimensions, WIDGET_SIZES } from "@/domain/widgets/widgetSize";
import { DevButton, DevRow } from "./DevControls";
import type { FakePhone } from "./fakePhone";
import { findWidgetEntry } from "./launcher.fake";

/** Draws the snapshot with the app's own widget preview, and lists the app shortcuts. */
export function FakeHomeScreen({ phone: { devStore, launcher } }: { phone: FakePhone }) {
	const { widgets, snapshotJson, shortcuts } = useStore(devStore);
	return (
		<View style={styles.screen}>
			<Wallpaper />
			<ScrollView contentContainerStyle={styles.widgets}>
				{widgets.map(({ widgetId, size }) => (
					<View key={widgetId} style={styles.widget}>
						<Pressable
							role="button"
							aria-label={`Widget ${widgetId}`}
							onPress={() => launcher.tapWidget(widgetId, size)}
						>
							<WidgetPreview
								entry={findWidgetEntry(snapshotJson, widgetId)}
								dimensions={getNominalDimensions(size)}
							/>
						</Pressable>
						<DevRow>
							<DevButton
								label="edit"
								accessibilityLabel={`Reconfigure widget ${widgetId}`}
								onPress={() => launcher.openConfiguration(widgetId, size)}
							/>
							<DevButton
								label="×"
								accessibilityLabel={`Remove widget ${widgetId}`}
								onPress={() => launcher.removeWidget(widgetId)}
							/>
						</DevRow>
					</View>
				))}
			</ScrollView>
			<DevRow>
				{shortcuts.map(({ cardId, name }) => (
					<DevButton
						key={cardId}
						label={name}
						accessibilityLabel={`Shortcut ${name}`}
						onPress={() => launcher.tapShortcut({ kind: "card", cardId })}
					/>
				))}
				<DevButton
					label="Scan a code"
					accessibilityLabel="Shortcut Scan a code"
					onPress={() => launcher.tapShortcut({ kind: "scan" })}
				/>
			</DevRow>
			<DevRow>
				<DevButton
					label="Open Codetile"
					isSelected
					onPress={() => devStore.setState({ foreground: "app" })}
				/>
				{WIDGET_SIZES.map((size) => (
					<DevButton
						key={size}
						label={`+ ${size}`}
						accessibilityLabel={`Place ${size} widget`}
						onPress={() => launcher.placeWidget(size)}
					/>
				))}
			</DevRow>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, gap: 12, padding: 16, paddingTop: 32 },
	widgets: { flexDirection: "row", flexWrap: "wrap", gap: 16 },
	widget: { alignItems: "center", gap: 6 },
});
