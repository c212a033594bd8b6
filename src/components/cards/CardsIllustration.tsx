import { StyleSheet, View } from "react-native";
import { useIsShortWindow } from "@/components/ui/windowClasses";
import { COLOR_PRESETS } from "@/domain/colors";
import { BOX_SHADOWS } from "@/theme/metrics";
import { CodeTile } from "./CodeTile";
import { SAMPLE_BARCODE_SYMBOL, SAMPLE_QR_SYMBOL } from "./sampleSymbols";

const CORNER_RADIUS = 18;

/** Back to front. */
const TILES = [
	{
		colors: COLOR_PRESETS.blue,
		symbol: SAMPLE_QR_SYMBOL,
		width: 112,
		translateX: -80,
		rotate: "-10deg",
	},
	{
		colors: COLOR_PRESETS.yellow,
		symbol: SAMPLE_BARCODE_SYMBOL,
		width: 112,
		translateX: 80,
		rotate: "10deg",
	},
	{
		colors: COLOR_PRESETS.green,
		symbol: SAMPLE_QR_SYMBOL,
		width: 138,
		translateX: 0,
		rotate: "0deg",
	},
];

export function CardsIllustration() {
	// It would push the screen's message out of view.
	if (useIsShortWindow()) return null;
	return (
		<View aria-hidden style={styles.container}>
			{TILES.map(({ colors, symbol, width, translateX, rotate }) => (
				<View key={rotate} style={[styles.tile, { transform: [{ translateX }, { rotate }] }]}>
					<CodeTile
						code={{ ...colors, symbol, caption: null }}
						width={width}
						cornerRadius={CORNER_RADIUS}
					/>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		width: 288,
		height: 164,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "flex-end",
	},
	tile: {
		position: "absolute",
		bottom: 18,
		borderRadius: CORNER_RADIUS,
		boxShadow: BOX_SHADOWS.card,
	},
});
