import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { useBackHandler, useIsScreenVisible } from "@/components/ui/ScreenScope";
import { useIsLargeText } from "@/components/ui/windowClasses";
import type { Card } from "@/domain/cards/card";
import { isDarkColor } from "@/domain/colors";
import { isBarcode } from "@/domain/symbols/symbol";
import { useServices } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { ImageCapture } from "./ImageCapture";
import { useImageSharing } from "./useImageSharing";
import { ViewerCode } from "./ViewerCode";
import { ViewerActionRow, ViewerToolbar } from "./ViewerControls";
import { RotatedCaption, ViewerDetails } from "./ViewerDetails";
import { getViewerColors } from "./viewerColors";
import { layOutViewer, shouldStartRotated, type ViewerArea } from "./viewerLayout";

export type ViewerActions = {
	onClose(): void;
	onEdit(card: Card): void;
	onAddWidget(card: Card): void;
};

/** From the window and not from a layout event, so that the first frame has the code. */
function useViewerArea(): ViewerArea {
	const { width, height, fontScale } = useWindowDimensions();
	const { top, bottom, left, right } = useSafeAreaInsets();
	return { width: width - left - right, height: height - top - bottom, fontScale };
}

export function CardPresentation({
	card,
	onClose,
	onEdit,
	onAddWidget,
}: ViewerActions & { card: Card }) {
	const { brightness } = useServices();
	const isVisible = useIsScreenVisible();
	const isLargeText = useIsLargeText();
	const area = useViewerArea();
	const [isRotationToggled, setIsRotationToggled] = useState(false);
	const { isSharing, startSharing, shareImage } = useImageSharing(card.name);

	useBackHandler(onClose);
	useEffect(() => (isVisible ? brightness.acquireMaximum() : undefined), [isVisible, brightness]);

	const isRotated = shouldStartRotated(card.symbol, area) !== isRotationToggled;
	const layout = layOutViewer(card.symbol, area, isRotated);
	const colors = getViewerColors(card);
	const actionProps = { colors, onAddWidget: () => onAddWidget(card), onShare: startSharing };
	const code = <ViewerCode card={card} layout={layout} textColor={colors.text} />;

	const toolbar = (
		<ViewerToolbar
			{...actionProps}
			isVertical={isRotated}
			hasActions={isRotated || isLargeText}
			onClose={onClose}
			onEdit={() => onEdit(card)}
			onRotate={isBarcode(card.symbol) ? () => setIsRotationToggled(!isRotationToggled) : undefined}
		/>
	);

	const rotatedContent = (
		<View style={[styles.row, { height: area.height }]}>
			<View style={[styles.fill, styles.rotationFrame]}>
				<View style={[styles.rotated, { width: layout.codeWidth }]}>
					{code}
					<RotatedCaption card={card} color={colors.text} />
				</View>
			</View>
			{toolbar}
		</View>
	);

	const uprightContent = (
		<View style={[styles.fill, styles.row]}>
			{layout.arrangement === "split" && (
				<View style={[styles.centered, { height: area.height }]}>{code}</View>
			)}
			<View style={styles.fill}>
				{toolbar}
				<View style={[styles.fill, styles.centered]}>
					{layout.arrangement === "stacked" && (
						<View style={isBarcode(card.symbol) && styles.aboveText}>{code}</View>
					)}
					<ViewerDetails card={card} color={colors.text} />
				</View>
				<ScreenFooter>{!isLargeText && <ViewerActionRow {...actionProps} />}</ScreenFooter>
			</View>
		</View>
	);

	return (
		<Screen background={{ color: card.bgColor, isDark: isDarkColor(card.bgColor) }}>
			{isRotated ? rotatedContent : uprightContent}
			{isSharing && <ImageCapture card={card} onCapture={shareImage} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	centered: { justifyContent: "center" },
	aboveText: { marginBottom: SIZES.screenMargin },
	rotationFrame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
	rotated: { position: "absolute", transform: [{ rotate: "90deg" }] },
});
