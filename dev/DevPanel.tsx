import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { DevSetting, DevText } from "./DevControls";
import { AD_MODES, BILLING_MODES, type DevStore } from "./devStore";

type DevPanelProps = {
	devStore: DevStore;
	/** Controls for the fakes that only a browser uses. */
	renderControls?(closePanel: () => void): ReactNode;
};

/** A tab at the top edge that opens the fakes' settings. */
export function DevPanel({ devStore, renderControls }: DevPanelProps) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<View testID="dev-panel" style={styles.container}>
			<Pressable
				role="button"
				aria-label="Development panel"
				onPress={() => setIsOpen(!isOpen)}
				style={styles.tab}
			>
				<DevText>dev</DevText>
			</Pressable>
			{isOpen && (
				<ScrollView style={styles.panel} contentContainerStyle={styles.content}>
					{renderControls?.(() => setIsOpen(false))}
					<DevSetting
						devStore={devStore}
						label="Billing"
						stateKey="billingMode"
						options={BILLING_MODES}
					/>
					<DevSetting
						devStore={devStore}
						label="Account owns Pro"
						stateKey="ownsPro"
						options={[false, true]}
					/>
					<DevSetting devStore={devStore} label="Ads" stateKey="adMode" options={AD_MODES} />
				</ScrollView>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		position: "absolute",
		top: StatusBar.currentHeight ?? 0,
		right: 0,
		bottom: 0,
		left: 0,
		alignItems: "center",
		pointerEvents: "box-none",
	},
	tab: {
		paddingHorizontal: 12,
		borderBottomLeftRadius: 8,
		borderBottomRightRadius: 8,
		backgroundColor: "#3A3D42",
	},
	panel: { flexGrow: 0, maxWidth: 420, margin: 8, borderRadius: 12, backgroundColor: "#17181A" },
	content: { gap: 14, padding: 12 },
});
