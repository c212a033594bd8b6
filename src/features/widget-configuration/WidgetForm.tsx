import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SelectableCardRow } from "@/components/cards/CardRow";
import { Panel, PanelItem } from "@/components/ui/Panel";
import { screenStyles } from "@/components/ui/Screen";
import { ToggleRow } from "@/components/ui/ToggleRow";
import type { Card } from "@/domain/cards/card";
import type { WidgetDimensions } from "@/domain/widgets/widgetSize";
import { useCards } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { WidgetStage } from "./WidgetStage";

/** Under a longer list, the toggle would not be found. */
const MAX_CARD_COUNT_ABOVE_TOGGLE = 4;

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
	const isToggleFirst = cards.length > MAX_CARD_COUNT_ABOVE_TOGGLE;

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

	return (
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
				<View style={styles.header}>
					<WidgetStage card={card} dimensions={dimensions} isTransparent={isTransparent} />
					{sizeControl}
					{isToggleFirst && toggle}
				</View>
			}
			ListFooterComponent={isToggleFirst ? null : <View style={styles.footer}>{toggle}</View>}
			windowSize={5}
			contentContainerStyle={[screenStyles.column, styles.content]}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: SIZES.gap },
	header: { gap: SIZES.gap, paddingBottom: SIZES.gap },
	footer: { paddingTop: SIZES.gap },
});
