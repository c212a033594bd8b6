import { StyleSheet, View } from "react-native";
import type { CardColors } from "@/domain/colors";
import type { CodeSymbol } from "@/domain/symbols/symbol";
import { SymbolSvg } from "./SymbolImage";

export type ColoredSymbol = CardColors & { symbol: CodeSymbol };

/** The width and height as multiples of `size`, and the padding as a share of each. */
const SQUARE = { width: 1, height: 1, paddingX: 0.1, paddingY: 0.1 };
const WIDE = { width: 1.28, height: 0.82, paddingX: 0.1, paddingY: 0.2 };

/** A picture of a code at any density. It need not scan, so it ignores the drawing rule. */
export function CodeThumbnail({ code, size }: { code: ColoredSymbol; size: number }) {
	const { symbol, fgColor, bgColor } = code;
	const shape = symbol.kind === "matrix" ? SQUARE : WIDE;
	const [width, height] = [Math.round(size * shape.width), Math.round(size * shape.height)];
	return (
		<View
			style={[styles.frame, { width, height, borderRadius: size / 5, backgroundColor: bgColor }]}
		>
			<SymbolSvg
				symbol={symbol}
				color={fgColor}
				size={{
					width: width * (1 - 2 * shape.paddingX),
					height: height * (1 - 2 * shape.paddingY),
				}}
				viewBox={[0, 0, symbol.columnCount, symbol.rowCount]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
