import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Card } from "@/domain/cards/cardSchema";
import { useWidgetCardIds } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { STATE_DURATION_MS } from "@/theme/motion";
import { CardTile } from "./CardTile";
import type { GridMetrics } from "./gridMetrics";

export type TileActions = {
	/** These two must keep their identity, or every tile renders again. */
	onOpenCard(card: Card): void;
	onEditCard(card: Card): void;
};

type CardGridProps = TileActions & {
	cards: Card[];
	metrics: GridMetrics;
	/** Each new object scrolls its card into view. */
	scrollTarget: { cardId: string } | null;
	bottomPadding: number;
	header: ReactElement;
	footer: ReactElement;
	emptyState: ReactElement;
};

export function CardGrid({ cards, metrics, scrollTarget, ...props }: CardGridProps) {
	const { columnCount, tileWidth, tileHeight, rowHeight, margin, visibleRowCount } = metrics;
	const widgetCardIds = useWidgetCardIds();
	const listRef = useRef<FlatList<Card>>(null);
	const [headerHeight, setHeaderHeight] = useState(0);

	const scrollToCard = useEffectEvent((cardId: string) => {
		const cardIndex = cards.findIndex(({ id }) => id === cardId);
		const index = Math.floor(cardIndex / columnCount);
		// The first row is in view from the top, where any notices are.
		if (index === 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
		if (index > 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
	});

	useEffect(() => {
		if (!scrollTarget) return;
		// By then the screen above has closed, and the new row has been laid out.
		const timer = setTimeout(() => scrollToCard(scrollTarget.cardId), STATE_DURATION_MS);
		return () => clearTimeout(timer);
	}, [scrollTarget]);

	return (
		<FlatList
			// FlatList cannot change numColumns in place.
			key={columnCount}
			ref={listRef}
			data={cards}
			numColumns={columnCount}
			initialNumToRender={visibleRowCount}
			maxToRenderPerBatch={4}
			windowSize={5}
			getItemLayout={(_, index) => ({
				index,
				length: rowHeight,
				offset: headerHeight + index * rowHeight,
			})}
			renderItem={({ item: card }) => (
				<View style={{ height: rowHeight }}>
					<CardTile
						card={card}
						width={tileWidth}
						height={tileHeight}
						hasWidget={widgetCardIds.includes(card.id)}
						onOpen={props.onOpenCard}
						onEdit={props.onEditCard}
					/>
				</View>
			)}
			ListHeaderComponent={
				<View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
					{props.header}
				</View>
			}
			ListEmptyComponent={props.emptyState}
			ListFooterComponent={props.footer}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			columnWrapperStyle={columnCount > 1 && styles.row}
			contentContainerStyle={[
				styles.content,
				{ paddingHorizontal: margin, paddingBottom: props.bottomPadding },
			]}
		/>
	);
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, row: { gap: SIZES.gap } });
