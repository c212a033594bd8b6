import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Screen } from "@/components/ui/Screen";
import { useBackHandler, useIsScreenVisible } from "@/components/ui/ScreenScope";
import { useWindowArea } from "@/components/ui/windowArea";
import type { Card } from "@/domain/cards/cardSchema";
import { getBarcodeNumber, listCardValues } from "@/domain/cards/description";
import { isDarkColor } from "@/domain/colors";
import { useServices, useStores, useWidgetCardIds } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { ImageCapture } from "./ImageCapture";
import { useImageSharing } from "./useImageSharing";
import { ViewerCaption } from "./ViewerCaption";
import { ViewerCode } from "./ViewerCode";
import { ViewerFooter, ViewerToolbar } from "./ViewerControls";
import { ViewerDetails } from "./ViewerDetails";
import { ViewerMenu } from "./ViewerMenu";
import { getViewerColors } from "./viewerColors";
import { canRotate, layOutViewer, needsLongEdge } from "./viewerLayout";

export type ViewerActions = { onClose(): void; onEdit(): void; onAddWidget(): void };

export function CardPresentation({
	card,
	onClose,
	onEdit,
	onAddWidget,
}: ViewerActions & { card: Card }) {
	const { id, symbol } = card;
	const { brightness } = useServices();
	const { viewer } = useStores();
	const { recordViewing } = viewer.getState();
	const choices = useStore(viewer, (state) => state.entries.find(({ cardId }) => cardId === id));
	const hasWidget = useWidgetCardIds().includes(id);
	const isVisible = useIsScreenVisible();
	// From the window and not from a layout event, so that the first frame has the code.
	const area = useWindowArea();
	const bottomInset = useSafeAreaInsets().bottom;
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const { isSharing, startSharing, shareImage } = useImageSharing(card.name);

	useBackHandler(onClose);
	useEffect(() => (isVisible ? brightness.acquireMaximum() : undefined), [isVisible, brightness]);
	useEffect(() => recordViewing(id), [recordViewing, id]);

	const { isAlongLongEdge = needsLongEdge(symbol, area), isReduced = false } = choices ?? {};
	const values = listCardValues(card);
	const content = { symbol, hasNumber: getBarcodeNumber(card) !== null, valueCount: values.length };
	const layout = layOutViewer(content, area, isAlongLongEdge);
	const { arrangement, hasFooter, codeWidth } = layout;
	const colors = getViewerColors(card);
	const isAddInFooter = hasFooter && !hasWidget;
	const columnWidth = {
		rotated: area.height,
		stacked: Math.min(area.width, SIZES.maxContentWidth),
		split: Math.min(area.width - codeWidth, SIZES.maxContentWidth),
	}[arrangement];

	const code = (
		<ViewerCode
			card={card}
			layout={layout}
			textColor={colors.text}
			isReduced={isReduced}
			onToggleSize={() => recordViewing(id, { isReduced: !isReduced })}
		/>
	);

	const caption = (
		<ViewerCaption
			card={card}
			color={colors.text}
			textWidth={(columnWidth - 2 * SIZES.screenMargin) / area.fontScale}
			isNameSingleLine={arrangement === "rotated" || area.width > area.height}
		/>
	);

	const rotate = () => recordViewing(id, { isAlongLongEdge: !isAlongLongEdge });
	const toolbar = (
		<ViewerToolbar
			colors={colors.button}
			isVertical={arrangement === "rotated"}
			onClose={onClose}
			onRotate={canRotate(symbol, area) ? rotate : undefined}
			onShare={hasFooter ? undefined : startSharing}
			onEdit={onEdit}
			onOpenMenu={() => setIsMenuOpen(true)}
		/>
	);

	const rotatedContent = (
		<View style={[styles.row, { height: area.height }]}>
			<View style={[styles.fill, styles.rotationFrame]}>
				<View style={[styles.rotated, { width: area.height }]}>
					{code}
					<View style={styles.rotatedCaption}>{caption}</View>
				</View>
			</View>
			{toolbar}
		</View>
	);

	const uprightContent = (
		<View style={[styles.fill, styles.row]}>
			{arrangement === "split" && (
				<View style={[styles.centered, { height: area.height }]}>{code}</View>
			)}
			<View style={[styles.fill, !hasFooter && { paddingBottom: bottomInset }]}>
				{toolbar}
				<View style={[styles.fill, styles.centered]}>
					{arrangement === "stacked" && (
						<View
							style={symbol.kind !== "matrix" && (hasFooter ? styles.wideGap : styles.narrowGap)}
						>
							{code}
						</View>
					)}
					<ViewerDetails card={card} values={values} colors={colors} caption={caption} />
				</View>
				{hasFooter && (
					<ViewerFooter
						colors={colors.button}
						onAddWidget={isAddInFooter ? onAddWidget : undefined}
						onShare={startSharing}
					/>
				)}
			</View>
		</View>
	);

	return (
		<Screen background={{ color: card.bgColor, isDark: isDarkColor(card.bgColor) }}>
			{arrangement === "rotated" ? rotatedContent : uprightContent}
			{isSharing && <ImageCapture card={card} onCapture={shareImage} />}
			{isMenuOpen && (
				<ViewerMenu
					card={card}
					onAddWidget={isAddInFooter ? undefined : onAddWidget}
					onClose={() => setIsMenuOpen(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	centered: { justifyContent: "center" },
	wideGap: { marginBottom: 24 },
	narrowGap: { marginBottom: 8 },
	rotationFrame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
	rotated: { position: "absolute", transform: [{ rotate: "90deg" }] },
	rotatedCaption: { paddingTop: 8, paddingHorizontal: SIZES.screenMargin },
});
