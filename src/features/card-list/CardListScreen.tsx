import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { CardsIllustration } from "@/components/cards/CardsIllustration";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Screen } from "@/components/ui/Screen";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import { SearchField } from "@/components/ui/SearchField";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useWindowArea } from "@/components/ui/windowArea";
import type { Card } from "@/domain/cards/cardSchema";
import { MIN_SEARCH_CARD_COUNT, searchCards } from "@/domain/cards/search";
import { useBindings, useCards, useIsPro, useSettings, useStores } from "@/stores/AppContext";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { AdBanner } from "./AdBanner";
import { CardGrid, type TileActions } from "./CardGrid";
import { calculateGridMetrics } from "./gridMetrics";
import { ListHeader } from "./ListHeader";
import { ListNotices } from "./ListNotices";
import { WidgetHint } from "./WidgetHint";

// In dp.
const ADD_BUTTON_SIZE = 62;
const EMPTY_STATE_HEIGHT = 420;

/** The header, the widget hint, the add button and an ad. */
const HEIGHT_AROUND_TILES = 330;

type CardListScreenProps = TileActions & {
	onCreateCard(): void;
	onResumeDraft(cardId: string): void;
	onAddWidget(): void;
	onReorder(): void;
	onUpgrade(): void;
	onSettings(): void;
};

/**
 * The search query. A newly added card clears it, so that the card can be scrolled into view, and so
 * does an edit or a deletion that leaves no match.
 */
function useListSearch(cards: Card[]) {
	const isVisible = useIsScreenVisible();
	const lastAddition = useStore(useStores().cards, (state) => state.lastAddition);
	const [query, setQuery] = useState("");
	const [scrollTarget, setScrollTarget] = useState<typeof lastAddition>(null);
	if (isVisible && scrollTarget !== lastAddition) {
		setScrollTarget(lastAddition);
		setQuery("");
	}
	const [searchedCards, setSearchedCards] = useState(cards);
	if (searchedCards !== cards) {
		setSearchedCards(cards);
		if (searchCards(cards, query).length === 0) setQuery("");
	}
	return { query, setQuery, scrollTarget };
}

export function CardListScreen(props: CardListScreenProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const cards = useCards();
	const bindings = useBindings();
	const isPro = useIsPro();
	const { isWidgetHintDismissed } = useSettings();
	const bottomInset = useSafeAreaInsets().bottom;
	const area = useWindowArea();
	const metrics = calculateGridMetrics(area);
	const { query: typedQuery, setQuery, scrollTarget } = useListSearch(cards);

	const hasCards = cards.length > 0;
	const hasSearch = cards.length >= MIN_SEARCH_CARD_COUNT;
	const query = hasSearch ? typedQuery : "";
	const matchingCards = useMemo(() => searchCards(cards, query), [cards, query]);

	const hasWidgetHint = hasCards && bindings.length === 0 && !isWidgetHintDismissed && query === "";
	const widgetHint = hasWidgetHint && <WidgetHint onPress={props.onAddWidget} />;
	// Under more tiles, the hint would lie beneath the add button or out of view.
	const tilesHeight = Math.ceil(cards.length / metrics.columnCount) * metrics.rowHeight;
	const isHintBelowTiles = tilesHeight + HEIGHT_AROUND_TILES * area.fontScale <= area.height;

	const header = (
		<ListNotices onResumeDraft={props.onResumeDraft} onUpgrade={props.onUpgrade}>
			{!isHintBelowTiles && widgetHint}
		</ListNotices>
	);

	const footer = (
		<View style={styles.footer}>
			{isHintBelowTiles && widgetHint}
			{/* A free user's header has Upgrade in this button's position. */}
			{!isPro && cards.length > 1 && query === "" && (
				<Button
					label={t("order.title")}
					icon="reorder"
					variant="plain"
					onPress={props.onReorder}
					style={styles.reorder}
				/>
			)}
		</View>
	);

	const emptyState = hasCards ? (
		<View style={styles.noResults}>
			<StatusMessage
				icon="noResults"
				title={t("list.noResults")}
				message={t("list.noResultsAdvice")}
			/>
		</View>
	) : (
		<StatusMessage
			illustration={<CardsIllustration reservedHeight={EMPTY_STATE_HEIGHT} />}
			title={t("list.empty")}
			message={t("list.emptyAdvice")}
		>
			<Button label={t("list.create")} icon="add" onPress={props.onCreateCard} />
		</StatusMessage>
	);

	return (
		<Screen>
			<View style={{ paddingHorizontal: metrics.margin }}>
				<ListHeader cardCount={cards.length} {...props} />
				{hasSearch && (
					<View style={styles.search}>
						<SearchField query={query} onChange={setQuery} />
					</View>
				)}
			</View>
			<View style={styles.body}>
				<CardGrid
					cards={matchingCards}
					metrics={metrics}
					scrollTarget={scrollTarget}
					bottomPadding={hasCards ? ADD_BUTTON_SIZE + 2 * SIZES.screenMargin : 0}
					header={header}
					footer={footer}
					emptyState={emptyState}
					onOpenCard={props.onOpenCard}
					onEditCard={props.onEditCard}
				/>
				{hasCards && (
					<ScalePressable
						aria-label={t("common.newCard")}
						onPress={props.onCreateCard}
						style={[
							styles.addButton,
							{
								end: metrics.margin,
								backgroundColor: colors.accent,
								outlineColor: colors.background,
							},
						]}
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
	search: { paddingBottom: SIZES.gap },
	footer: { gap: 4 },
	reorder: { alignSelf: "center" },
	// At the top, where the keyboard does not cover it.
	noResults: { paddingTop: 40 },
	addButton: {
		position: "absolute",
		bottom: SIZES.screenMargin,
		width: ADD_BUTTON_SIZE,
		height: ADD_BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: CORNER_RADIUS.panel,
		boxShadow: BOX_SHADOWS.floating,
		// Separates the button from a tile of its own colour.
		outlineWidth: 2,
		outlineStyle: "solid",
	},
});
