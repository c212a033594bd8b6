import { type ReactNode, useMemo } from "react";
import { PixelRatio, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type CodeSymbol, getModuleHeight } from "@/domain/symbols/symbol";
import { layOutSymbol } from "@/domain/symbols/symbolLayout";
import { createSymbolPath } from "@/domain/symbols/symbolPath";

type SymbolSvgProps = {
	symbol: CodeSymbol;
	color: string;
	/** In dp. */
	size: { width: number; height: number };
	/** In columns and rows. */
	viewBox: [x: number, y: number, width: number, height: number];
};

/** Stretches `viewBox` of the symbol's path over `size`. */
export function SymbolSvg({ symbol, color, size, viewBox }: SymbolSvgProps) {
	const path = useMemo(() => createSymbolPath(symbol), [symbol]);
	return (
		<View aria-hidden style={size}>
			{/* Percentages, because react-native-svg truncates a numeric size to whole dp. */}
			<Svg width="100%" height="100%" viewBox={viewBox.join(" ")} preserveAspectRatio="none">
				<Path d={path} fill={color} />
			</Svg>
		</View>
	);
}

type SymbolImageProps = {
	symbol: CodeSymbol;
	color: string;
	/** In dp, quiet zone included. The parent paints the card's background behind it. */
	width: number;
	/** In dp. Only a linear symbol uses it; the others have their own height. */
	barHeight: number;
	/** Defaults to the drawing rule. */
	layOut?: typeof layOutSymbol;
	/** Shown when a module would be smaller than a pixel. */
	fallback?: ReactNode;
};

/** Every code that has to scan is drawn here: preview, viewer and shared image. */
export function SymbolImage(props: SymbolImageProps) {
	const { symbol, color, width, barHeight, layOut = layOutSymbol, fallback } = props;
	const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
	const layout = layOut(symbol, pixelWidth);
	if (!layout) return fallback;

	const { moduleSize, offset } = layout;
	const isLinear = symbol.kind === "linear";
	const pixelHeight = isLinear
		? PixelRatio.getPixelSizeForLayoutSize(barHeight)
		: Math.round(getModuleHeight(symbol) * moduleSize);
	const rowPixelHeight = isLinear ? pixelHeight : symbol.rowHeight * moduleSize;
	return (
		<SymbolSvg
			symbol={symbol}
			color={color}
			size={{ width: pixelWidth / PixelRatio.get(), height: pixelHeight / PixelRatio.get() }}
			viewBox={[
				-offset / moduleSize,
				(-symbol.quietZoneY * moduleSize) / rowPixelHeight,
				pixelWidth / moduleSize,
				pixelHeight / rowPixelHeight,
			]}
		/>
	);
}
