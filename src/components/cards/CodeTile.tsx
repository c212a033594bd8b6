import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getCaption } from "@/domain/cards/card";
import type { CardContent } from "@/domain/cards/payload";
import { type CardColors, calculateContrast, MIN_TEXT_CONTRAST } from "@/domain/colors";
import { type CodeSymbol, isBarcode } from "@/domain/symbols/symbol";
import { getCornerInset } from "@/domain/symbols/symbolLayout";
import { CORNER_RADIUS } from "@/theme/metrics";
import { SymbolImage } from "./SymbolImage";

const CAPTION_FONT_SIZE = 11;
const CAPTION_CHARACTER_WIDTH = 7.4;
const MIN_CAPTION_TILE_HEIGHT = 72;

export type TileCode = CardColors & { symbol: CodeSymbol; caption: string | null };

type CodeTileProps = {
	code: TileCode;
	width: number;
	height?: number;
	cornerRadius?: number;
	/** Shown when the code is too dense to draw at this size. */
	fallback?: ReactNode;
};

/** A code on its own background, with the quiet zone clear of the rounded corners. */
export function CodeTile({ code, width, height = width, fallback, ...props }: CodeTileProps) {
	const { symbol, caption, fgColor, bgColor } = code;
	const cornerRadius = props.cornerRadius ?? Math.min(CORNER_RADIUS.tile, width / 6);
	const inset = isBarcode(symbol) ? 1 : getCornerInset(cornerRadius);
	const hasCaption =
		caption !== null &&
		height >= MIN_CAPTION_TILE_HEIGHT &&
		caption.length * CAPTION_CHARACTER_WIDTH <= width - cornerRadius &&
		calculateContrast(fgColor, bgColor) >= MIN_TEXT_CONTRAST;
	return (
		<View
			style={[styles.tile, { width, height, borderRadius: cornerRadius, backgroundColor: bgColor }]}
		>
			<SymbolImage
				symbol={symbol}
				color={fgColor}
				width={width - 2 * inset}
				barHeight={Math.round(height * 0.44)}
				fallback={fallback}
			/>
			{hasCaption && (
				<Text
					aria-hidden
					variant="code"
					allowFontScaling={false}
					style={[styles.caption, { color: fgColor }]}
				>
					{caption}
				</Text>
			)}
		</View>
	);
}

export type DrawableCard = CardContent & CardColors & { symbol: CodeSymbol };

/** A square tile that shows the type's icon when the code is too dense for it. */
export function CardThumbnail({ card, size }: { card: DrawableCard; size: number }) {
	const icon = <Icon name={card.type} size={Math.min(48, size / 2)} color={card.fgColor} />;
	return <CodeTile code={{ ...card, caption: getCaption(card) }} width={size} fallback={icon} />;
}

const styles = StyleSheet.create({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		// Separates a white tile from a white panel. An outline leaves the quiet zone uncovered.
		outlineWidth: 1,
		outlineStyle: "solid",
		outlineColor: "rgba(128, 128, 128, 0.16)",
	},
	caption: { marginTop: 4, marginBottom: -8, fontSize: CAPTION_FONT_SIZE, letterSpacing: 0.8 },
});
