import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CardsIllustration } from "@/components/cards/CardsIllustration";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ActionRow, Panel } from "@/components/ui/Panel";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { Card } from "@/domain/cards/card";
import { searchCards } from "@/domain/cards/search";
import { useBindings, useCards, useIsPro } from "@/stores/AppContext";
import type { Draft } from "@/stores/draftStore";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { AdBanner } from "./AdBanner";
import { CardTile } from "./CardTile";
import { CardSearchField, ListHeading } from "./ListHeading";
import { ListNotices } from "./ListNotices";
import { ListToolbar } from "./ListToolbar";

const MIN_SEARCH_CARD_COUNT = 7;
const MIN_COLUMN_WIDTH = 180;
const ADD_BUTTON_SIZE = 62;

type CardListScreenProps = {
	/** These two must keep their identity, or every tile renders again. */
	onOpenCard(card: Card): void;
	onEditCard(card: Card): void;
	onCreateCard(): void;
	onResumeDraft(draft: Draft): void;
	onAddWidget(): void;
	onReorder(): void;
	onUpgrade(): void;
	onSettings(): void;
};

function useGridMetrics() {
	const { width, height } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const availableWidth = width - left - right;
	const gridWidth = Math.min(availableWidth, SIZES.maxGridWidth) - 2 * SIZES.screenMargin;
	const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
	const tileSize = (gridWidth - (columnCount - 1) * SIZES.gap) / columnCount;
	const margin = (availableWidth - gridWidth) / 2;
	return { columnCount, tileSize, margin, visibleRowCount: Math.ceil(height / (tileSize + 60)) };
}

export function CardListScreen(props: CardListScreenProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const cards = useCards();
	const bindings = useBindings();
	const isPro = useIsPro();
	const bottomInset = useSafeAreaInsets().bottom;
	const { columnCount, tileSize, margin, visibleRowCount } = useGridMetrics();
	const [typedQuery, setTypedQuery] = useState("");

	const hasCards = cards.length > 0;
	const hasSearch = cards.length >= MIN_SEARCH_CARD_COUNT;
	const query = hasSearch ? typedQuery : "";
	const matchingCards = useMemo(() => searchCards(cards, query), [cards, query]);

	const widgetHint = hasCards && bindings.length === 0 && query === "" && (
		<Panel>
			<ActionRow
				icon="pin"
				title={t("list.widgetHint")}
				subtitle={t("list.widgetHintDetail")}
				onPress={props.onAddWidget}
			/>
		</Panel>
	);

	// Under a long list, the hint would never be seen.
	const header = (
		<View style={styles.header}>
			<ListHeading cardCount={cards.length} onReorder={props.onReorder} />
			<ListNotices onResumeDraft={props.onResumeDraft} />
			{hasSearch && <CardSearchField query={query} onChange={setTypedQuery} />}
			{hasSearch && widgetHint}
		</View>
	);

	const emptyState = hasCards ? (
		<StatusMessage
			icon="noResults"
			title={t("list.noResults")}
			message={t("list.noResultsAdvice")}
		/>
	) : (
		<StatusMessage
			illustration={<CardsIllustration />}
			title={t("list.empty")}
			message={t("list.emptyAdvice")}
		>
			<Button label={t("list.create")} icon="add" onPress={props.onCreateCard} />
		</StatusMessage>
	);

	return (
		<Screen>
			<View style={{ paddingHorizontal: margin }}>
				<ListToolbar onUpgrade={props.onUpgrade} onSettings={props.onSettings} />
			</View>
			<View style={styles.body}>
				<FlatList
					// FlatList cannot change numColumns in place.
					key={columnCount}
					data={matchingCards}
					numColumns={columnCount}
					initialNumToRender={visibleRowCount}
					maxToRenderPerBatch={2}
					windowSize={5}
					renderItem={({ item: card }) => (
						<CardTile
							card={card}
							size={tileSize}
							hasWidget={bindings.some((binding) => binding.cardId === card.id)}
							onOpen={props.onOpenCard}
							onEdit={props.onEditCard}
						/>
					)}
					ListHeaderComponent={header}
					ListEmptyComponent={emptyState}
					ListFooterComponent={(!hasSearch && widgetHint) || null}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					columnWrapperStyle={styles.row}
					contentContainerStyle={[
						styles.content,
						{ paddingHorizontal: margin },
						hasCards && styles.aboveAddButton,
					]}
				/>
				{hasCards && (
					<ScalePressable
						aria-label={t("common.newCard")}
						onPress={props.onCreateCard}
						style={[styles.addButton, { right: margin, backgroundColor: colors.accent }]}
					>
						<Icon name="add" size={26} color={colors.onAccent} />
					</ScalePressable>
				)}
			</View>
			<View style={{ paddingBottom: bottomInset }}>{!isPro && <AdBanner />}</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
	header: { gap: SIZES.gap, paddingBottom: SIZES.gap },
	content: { flexGrow: 1 },
	aboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * SIZES.screenMargin },
	row: { gap: SIZES.gap, paddingBottom: 20 },
	addButton: {
		position: "absolute",
		bottom: SIZES.screenMargin,
		width: ADD_BUTTON_SIZE,
		height: ADD_BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: CORNER_RADIUS.panel,
		boxShadow: BOX_SHADOWS.floating,
	},
});
