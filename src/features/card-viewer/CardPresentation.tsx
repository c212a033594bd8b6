import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { useBackHandler, useIsScreenVisible } from "@/components/ui/ScreenScope";
import type { Card } from "@/domain/cards/card";
import { isDarkColor } from "@/domain/colors";
import { isBarcode } from "@/domain/symbols/symbol";
import { useServices } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { ImageCapture } from "./ImageCapture";
import { useImageSharing } from "./useImageSharing";
import { ViewerCode } from "./ViewerCode";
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
	const { t } = useTranslation();
	const { brightness } = useServices();
	const isVisible = useIsScreenVisible();
	const area = useViewerArea();
	const [isRotationToggled, setIsRotationToggled] = useState(false);
	const { isSharing, startSharing, shareImage } = useImageSharing(card.name);

	useBackHandler(onClose);
	useEffect(() => (isVisible ? brightness.acquireMaximum() : undefined), [isVisible, brightness]);

	const isRotated = shouldStartRotated(card.symbol, area) !== isRotationToggled;
	const layout = layOutViewer(card.symbol, area, isRotated);
	const { text, tintedButton, filledButton } = getViewerColors(card);
	const code = <ViewerCode card={card} layout={layout} textColor={text} />;

	const toolbarButtons = (
		<>
			<IconButton icon="close" label={t("common.close")} colors={tintedButton} onPress={onClose} />
			<View style={styles.fill} />
			{isBarcode(card.symbol) && (
				<IconButton
					icon="rotate"
					label={t("viewer.rotate")}
					colors={tintedButton}
					onPress={() => setIsRotationToggled(!isRotationToggled)}
				/>
			)}
			<IconButton
				icon="edit"
				label={t("common.edit")}
				colors={tintedButton}
				onPress={() => onEdit(card)}
			/>
		</>
	);

	const rotatedContent = (
		<View style={[styles.row, { height: area.height }]}>
			<View style={[styles.fill, styles.rotationFrame]}>
				<View style={[styles.rotated, { width: layout.codeWidth }]}>
					{code}
					<RotatedCaption card={card} color={text} />
				</View>
			</View>
			<View style={styles.sideToolbar}>
				{toolbarButtons}
				<IconButton
					icon="pin"
					label={t("widget.addToHomeScreen")}
					colors={tintedButton}
					onPress={() => onAddWidget(card)}
				/>
				<IconButton
					icon="share"
					label={t("viewer.share")}
					colors={filledButton}
					onPress={startSharing}
				/>
			</View>
		</View>
	);

	const uprightContent = (
		<View style={[styles.fill, styles.row]}>
			{layout.arrangement === "split" && (
				<View style={[styles.centered, { height: area.height }]}>{code}</View>
			)}
			<View style={styles.fill}>
				<View style={styles.toolbar}>{toolbarButtons}</View>
				<View style={[styles.fill, styles.centered]}>
					{layout.arrangement === "stacked" && (
						<View style={isBarcode(card.symbol) && styles.aboveText}>{code}</View>
					)}
					<ViewerDetails card={card} color={text} />
				</View>
				<ScreenFooter>
					<View style={styles.actions}>
						<Button
							label={t("widget.addToHomeScreen")}
							icon="pin"
							variant="secondary"
							colors={tintedButton}
							onPress={() => onAddWidget(card)}
							style={styles.addAction}
						/>
						<Button
							label={t("viewer.share")}
							icon="share"
							variant="secondary"
							colors={filledButton}
							onPress={startSharing}
							style={styles.shareAction}
						/>
					</View>
				</ScreenFooter>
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
	toolbar: {
		height: SIZES.header,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: SIZES.screenMargin,
	},
	sideToolbar: { width: SIZES.header, alignItems: "center", gap: 8, paddingVertical: SIZES.gap },
	rotationFrame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
	rotated: { position: "absolute", transform: [{ rotate: "90deg" }] },
	actions: { flexDirection: "row", gap: 10 },
	addAction: { flex: 3 },
	shareAction: { flex: 2 },
});
