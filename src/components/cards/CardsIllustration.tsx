import { StyleSheet, View } from "react-native";
import { useWindowArea } from "@/components/ui/windowArea";
import { COLOR_PRESETS } from "@/domain/colors";
import { BOX_SHADOWS } from "@/theme/metrics";
import { CodeThumbnail } from "./CodeThumbnail";
import { getSampleSymbol } from "./sampleSymbols";

// In dp. The illustration takes what the window has beyond the screen's text and buttons.
const FULL_HEIGHT = 164;
const MIN_HEIGHT = 64;

/** Back to front. Sizes and offsets are shares of the illustration's height. */
const TILES = [
	{ colors: COLOR_PRESETS.blue, format: "AZTEC", size: 0.62, offset: -0.54, rotate: "-10deg" },
	{ colors: COLOR_PRESETS.yellow, format: "EAN8", size: 0.6, offset: 0.5, rotate: "10deg" },
	{ colors: COLOR_PRESETS.green, format: "QR", size: 0.8, offset: 0, rotate: "0deg" },
] as const;

/** `reservedHeight` is what the rest of the screen needs at the default font scale. */
export function CardsIllustration({ reservedHeight }: { reservedHeight: number }) {
	const area = useWindowArea();
	const height = Math.min(FULL_HEIGHT, area.height - reservedHeight * area.fontScale);
	if (height < MIN_HEIGHT) return null;
	return (
		<View aria-hidden style={[styles.container, { height }]}>
			{TILES.map(({ colors, format, size, offset, rotate }) => (
				<View
					key={format}
					style={[
						styles.tile,
						{
							borderRadius: (size * height) / 5,
							transform: [{ translateX: offset * height }, { rotate }],
						},
					]}
				>
					<CodeThumbnail
						code={{ ...colors, symbol: getSampleSymbol(format) }}
						size={size * height}
					/>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { width: 288, alignSelf: "center", alignItems: "center", justifyContent: "center" },
	tile: { position: "absolute", boxShadow: BOX_SHADOWS.card },
});
