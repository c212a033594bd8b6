import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { DevButton, DevText } from "./DevControls";
import type { DevStore } from "./devStore";

export function FakeShareSheet({ devStore }: { devStore: DevStore }) {
	const image = useStore(devStore, (state) => state.sharedImage);
	if (!image) return null;
	return (
		<View role="dialog" aria-label="Share sheet" style={styles.sheet}>
			<Image
				aria-label={image.fileName}
				source={{ uri: `data:image/png;base64,${image.base64}` }}
				resizeMode="contain"
				style={styles.image}
			/>
			<DevText>{image.fileName}</DevText>
			<DevButton label="Close share sheet" onPress={() => image.close()} />
		</View>
	);
}

const styles = StyleSheet.create({
	sheet: {
		position: "absolute",
		right: 0,
		bottom: 0,
		left: 0,
		alignItems: "center",
		gap: 12,
		padding: 24,
		backgroundColor: "#17181A",
	},
	image: { width: 160, height: 160 },
});
