import { useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { SymbolImage } from "@/components/cards/SymbolImage";
import type { Card } from "@/domain/cards/card";
import { isBarcode } from "@/domain/symbols/symbol";
import { layOutSymbol } from "@/domain/symbols/symbolLayout";

// In pixels.
const IMAGE_WIDTH = 1024;
const BARCODE_IMAGE_HEIGHT = 512;
const BAR_HEIGHT = 384;

type ImageCaptureProps = {
	card: Card;
	/** Called once, with the PNG as base64. */
	onCapture(image: Promise<string>): void;
};

/** Draws the code off screen and captures it as soon as it is laid out. */
export function ImageCapture({ card, onCapture }: ImageCaptureProps) {
	const viewRef = useRef<View>(null);
	const hasStartedRef = useRef(false);
	const imageHeight = isBarcode(card.symbol) ? BARCODE_IMAGE_HEIGHT : IMAGE_WIDTH;
	// view-shot draws at the view's pixel size and rescales, so the view has the image's pixel size.
	const density = PixelRatio.get();
	const size = { width: IMAGE_WIDTH / density, height: imageHeight / density };

	async function captureImage(): Promise<string> {
		if (!layOutSymbol(card.symbol, IMAGE_WIDTH)) {
			throw new Error(`columnCount ${card.symbol.columnCount} does not fit in ${IMAGE_WIDTH} px`);
		}
		// The layout event can precede the mounting of the native view.
		await new Promise(requestAnimationFrame);
		// base64, because view-shot's temporary file can be in the external cache.
		return captureRef(viewRef, {
			format: "png",
			result: "base64",
			width: IMAGE_WIDTH,
			height: imageHeight,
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
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	image: { position: "absolute", top: 0, left: -2 * IMAGE_WIDTH, justifyContent: "center" },
});
