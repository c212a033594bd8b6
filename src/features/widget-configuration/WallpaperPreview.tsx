import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWindowArea } from "@/components/ui/windowArea";
import { Wallpaper } from "@/components/widgets/Wallpaper";
import { WidgetPreview } from "@/components/widgets/WidgetPreview";
import type { Card } from "@/domain/cards/cardSchema";
import { createWidgetEntry } from "@/domain/widgets/snapshot";
import type { WidgetDimensions } from "@/domain/widgets/widgetSize";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";

// In dp.
const MAX_HEIGHT = 252;
const MIN_HEIGHT = 150;

/** The preview's share of the window's height. */
const HEIGHT_RATIO = 0.3;

type Size = { width: number; height: number };

type WallpaperPreviewProps = { card: Card; dimensions: WidgetDimensions; isTransparent: boolean };

/** The widget as it will look. Its frame has one height, so that the controls under it never move. */
export function WallpaperPreview({ card, dimensions, isTransparent }: WallpaperPreviewProps) {
	const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, useWindowArea().height * HEIGHT_RATIO));
	const [frameWidth, setFrameWidth] = useState(Number.POSITIVE_INFINITY);
	const [widgetSize, setWidgetSize] = useState<Size>({ width: 1, height: 1 });
	const margins = 2 * SIZES.gap;
	const scale = Math.min(
		1,
		(frameWidth - margins) / widgetSize.width,
		(height - margins) / widgetSize.height,
	);
	return (
		<View
			onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
			style={[styles.frame, { height }]}
		>
			<Wallpaper />
			<View style={[styles.cell, dimensions, { transform: [{ scale }] }]}>
				<View onLayout={(event) => setWidgetSize(event.nativeEvent.layout)}>
					<WidgetPreview entry={createWidgetEntry(card, isTransparent)} dimensions={dimensions} />
				</View>
			</View>
		</View>
	);
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
	frame: { ...centered, borderRadius: CORNER_RADIUS.tile, overflow: "hidden" },
	cell: { ...centered, position: "absolute" },
});
