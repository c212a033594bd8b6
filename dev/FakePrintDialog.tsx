import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DevButton } from "./DevControls";
import type { DevStore } from "./devStore";

const PAGE_STYLE = { flex: 1, width: "100%", border: 0, backgroundColor: "#FFFFFF" };

export function FakePrintDialog({ devStore }: { devStore: DevStore }) {
	const html = useStore(devStore, (state) => state.printedHtml);
	if (html === null) return null;
	return (
		<View role="dialog" aria-label="Print dialog" style={[StyleSheet.absoluteFill, styles.dialog]}>
			{/* Like Android's print WebView, the sandbox runs no script. */}
			<iframe title="Printed page" sandbox="" srcDoc={html} style={PAGE_STYLE} />
			<DevButton
				label="Close print dialog"
				onPress={() => devStore.setState({ printedHtml: null })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	dialog: { alignItems: "center", gap: 12, padding: 24, backgroundColor: "#17181A" },
});
