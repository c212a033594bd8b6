import { type ReactNode, useMemo } from "react";
import { PixelRatio, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type CodeSymbol, isBarcode } from "@/domain/symbols/symbol";
import { layOutSymbol } from "@/domain/symbols/symbolLayout";
import { createSymbolPath } from "@/domain/symbols/symbolPath";

type SymbolImageProps = {
	symbol: CodeSymbol;
	color: string;
	/** In dp, quiet zone included. The parent paints the card's background behind it. */
	width: number;
	/** In dp. A QR code ignores it and is square. */
	barHeight: number;
	/** Shown when a module would be smaller than a pixel. */
	fallback?: ReactNode;
};

/** Every code in the app is drawn here: tile, preview, viewer and shared image. */
export function SymbolImage({ symbol, color, width, barHeight, fallback }: SymbolImageProps) {
	const path = useMemo(() => createSymbolPath(symbol), [symbol]);
	const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
	const layout = layOutSymbol(symbol, pixelWidth);
	if (!layout) return fallback;

	// The view box is in modules, so its origin and extent apply the layout.
	const origin = -layout.offset / layout.moduleSize;
	const extent = pixelWidth / layout.moduleSize;
	const viewBox = isBarcode(symbol)
		? `${origin} 0 ${extent} 1`
		: `${origin} ${origin} ${extent} ${extent}`;
	const exactWidth = pixelWidth / PixelRatio.get();
	return (
		<View
			aria-hidden
			style={{ width: exactWidth, height: isBarcode(symbol) ? barHeight : exactWidth }}
		>
			{/* Percentages, because react-native-svg truncates a numeric size to whole dp. */}
			<Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
				<Path d={path} fill={color} />
			</Svg>
		</View>
	);
}
