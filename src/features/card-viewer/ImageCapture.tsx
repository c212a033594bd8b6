import { useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { SymbolImage } from "@/components/cards/SymbolImage";
import type { Card } from "@/domain/cards/cardSchema";
import { type CodeSymbol, getModuleHeight, getModuleWidth } from "@/domain/symbols/symbol";
import { layOutSymbol, layOutWholePixels } from "@/domain/symbols/symbolLayout";

// In pixels.
const MIN_IMAGE_WIDTH = 1024;
const IMAGE_WIDTH_STEP = 256;
const BAR_HEIGHT = 384;
const BARCODE_MARGIN = 64;

/** A barcode uses whole pixels, because the receiver may scale the image again. */
function layOutImage(symbol: CodeSymbol) {
	const stepCount = Math.ceil(getModuleWidth(symbol) / IMAGE_WIDTH_STEP);
	const width = Math.max(MIN_IMAGE_WIDTH, stepCount * IMAGE_WIDTH_STEP);
	const layOut = symbol.kind === "matrix" ? layOutSymbol : layOutWholePixels;
	const moduleSize = layOut(symbol, width)?.moduleSize ?? 1;
	const codeHeight = Math.round(getModuleHeight(symbol) * moduleSize) || BAR_HEIGHT;
	return {
		width,
		height: codeHeight + (symbol.kind === "matrix" ? 0 : 2 * BARCODE_MARGIN),
		layOut,
	};
}

type ImageCaptureProps = {
	card: Card;
	/** Called once, with the PNG as base64. */
	onCapture(image: Promise<string>): void;
};

/** Draws the code off screen and captures it as soon as it is laid out. */
export function ImageCapture({ card, onCapture }: ImageCaptureProps) {
	const viewRef = useRef<View>(null);
	const hasStartedRef = useRef(false);
	const { width, height, layOut } = layOutImage(card.symbol);
	// view-shot draws at the view's pixel size and rescales, so the view has the image's pixel size.
	const density = PixelRatio.get();
	const size = { width: width / density, height: height / density };

	async function captureImage(): Promise<string> {
		// The layout event can precede the mounting of the native view.
		await new Promise(requestAnimationFrame);
		// base64, because view-shot's temporary file can be in the external cache.
		return captureRef(viewRef, {
			format: "png",
			result: "base64",
			width,
			height,
		});
	}

	function startCapture() {
		if (hasStartedRef.current) return;
		hasStartedRef.current = true;
		onCapture(captureImage());
	}

	return (
		<View
			ref={viewRef}
			testID="image-capture"
			collapsable={false}
			onLayout={startCapture}
			style={[styles.image, size, { backgroundColor: card.bgColor }]}
		>
			<SymbolImage
				symbol={card.symbol}
				color={card.fgColor}
				width={size.width}
				barHeight={BAR_HEIGHT / density}
				layOut={layOut}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	image: { position: "absolute", top: -2 * MIN_IMAGE_WIDTH, start: 0, justifyContent: "center" },
});
