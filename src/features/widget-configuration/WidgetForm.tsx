import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SelectableCardRow } from "@/components/cards/CardRow";
import { Panel, PanelItem } from "@/components/ui/Panel";
import { screenStyles } from "@/components/ui/Screen";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useIsShortWindow } from "@/components/ui/windowClasses";
import type { Card } from "@/domain/cards/card";
import type { WidgetDimensions } from "@/domain/widgets/widgetSize";
import { useCards } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { WallpaperPreview } from "./WallpaperPreview";

/** Under a longer list, the toggle would not be found. */
const MAX_CARD_COUNT_ABOVE_TOGGLE = 4;
const SPLIT_PREVIEW_WIDTH = 242;

type WidgetFormProps = {
	card: Card;
	dimensions: WidgetDimensions;
	isTransparent: boolean;
	onCardChange(card: Card): void;
	onTransparencyChange(isTransparent: boolean): void;
	sizeControl?: ReactNode;
};

/** The preview, the card choice and the transparency toggle. */
export function WidgetForm(props: WidgetFormProps) {
	const { card, dimensions, isTransparent, onCardChange, onTransparencyChange, sizeControl } =
		props;
	const { t } = useTranslation();
	const cards = useCards();
	const [firstCardId] = useState(card.id);
	const orderedCards = useMemo(
		() => [
			...cards.filter(({ id }) => id === firstCardId),
			...cards.filter(({ id }) => id !== firstCardId),
		],
		[cards, firstCardId],
	);
	const { width } = useWindowDimensions();
	// In landscape, a preview above the list would leave no card in view.
	const isSplit = useIsShortWindow() && width > SIZES.maxContentWidth;
	const columnWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
	const containerWidth = isSplit ? SPLIT_PREVIEW_WIDTH : columnWidth;
	const isToggleFirst = cards.length > MAX_CARD_COUNT_ABOVE_TOGGLE;
	const hasHeader = !isSplit || isToggleFirst || sizeControl !== undefined;

	const toggle = (
		<Panel>
			<ToggleRow
				icon="transparency"
				title={t("widget.transparent")}
				subtitle={t("widget.transparentDetail")}
				isOn={isTransparent}
				onChange={onTransparencyChange}
			/>
		</Panel>
	);

	const preview = (
		<WallpaperPreview
			card={card}
			dimensions={dimensions}
			isTransparent={isTransparent}
			width={containerWidth}
		/>
	);

	const list = (
		<FlatList
			data={orderedCards}
			renderItem={({ item, index }) => (
				<PanelItem index={index} itemCount={cards.length}>
					<SelectableCardRow
						card={item}
						role="radio"
						isSelected={item.id === card.id}
						onPress={() => onCardChange(item)}
					/>
				</PanelItem>
			)}
			ListHeaderComponent={
				hasHeader ? (
					<View style={styles.header}>
						{!isSplit && preview}
						{sizeControl}
						{isToggleFirst && toggle}
					</View>
				) : null
			}
			ListFooterComponent={isToggleFirst ? null : <View style={styles.footer}>{toggle}</View>}
			windowSize={5}
			contentContainerStyle={[screenStyles.column, styles.content]}
		/>
	);

	if (!isSplit) return list;
	return (
		<View style={[screenStyles.column, styles.split]}>
			<ScrollView
				tabIndex={0}
				style={styles.previewPane}
				contentContainerStyle={styles.previewContent}
			>
				{preview}
			</ScrollView>
			<View style={styles.listPane}>{list}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	split: { flex: 1, flexDirection: "row", paddingRight: 0 },
	listPane: { flex: 1 },
	previewPane: { flexGrow: 0, width: SPLIT_PREVIEW_WIDTH },
	previewContent: { gap: SIZES.gap },
	content: { paddingBottom: SIZES.gap },
	header: { gap: SIZES.gap, paddingBottom: SIZES.gap },
	footer: { paddingTop: SIZES.gap },
});
