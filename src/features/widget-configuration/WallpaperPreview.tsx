import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Wallpaper } from "@/components/widgets/Wallpaper";
import { WidgetPreview } from "@/components/widgets/WidgetPreview";
import type { Card } from "@/domain/cards/card";
import { createWidgetCode } from "@/domain/widgets/snapshot";
import { isScannableAt, type WidgetDimensions } from "@/domain/widgets/widgetSize";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";

const MAX_PREVIEW_HEIGHT = 260;

type WallpaperPreviewProps = {
	card: Card;
	dimensions: WidgetDimensions;
	isTransparent: boolean;
	width: number;
};

/** The widget as it will look, with a hint if it will be too small to scan. */
export function WallpaperPreview({
	card,
	dimensions,
	isTransparent,
	width: containerWidth,
}: WallpaperPreviewProps) {
	const { t } = useTranslation();
	const width = Math.min(dimensions.width, containerWidth - 2 * SIZES.screenMargin);
	const height = Math.min(dimensions.height, MAX_PREVIEW_HEIGHT);
	const entry = {
		state: "code",
		text: card.name,
		isTransparent,
		code: createWidgetCode(card),
	} as const;
	return (
		<>
			<View style={styles.container}>
				<Wallpaper />
				<WidgetPreview entry={entry} dimensions={{ width, height }} />
			</View>
			{!isScannableAt(card.symbol, dimensions) && (
				<Banner icon="info" title={t("widget.tooDense")} message={t("widget.tapEnlarges")} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	container: {
		minHeight: 200,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: 20,
		borderRadius: CORNER_RADIUS.tile,
		overflow: "hidden",
	},
});
