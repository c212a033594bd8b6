import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { SelectableCardRow } from "@/components/cards/CardRow";
import { PanelItem } from "@/components/ui/Panel";
import { screenStyles } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { MIN_SEARCH_CARD_COUNT, searchCards } from "@/domain/cards/search";
import { useCards } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";

type CardChooserProps = {
	selectedCardId: string;
	onSelect(cardId: string): void;
	/** Scrolls with the cards. It gives way to them during a search, when the keyboard is open. */
	header?: ReactNode;
};

/** Lists the initially selected card first, so that it is in view. */
export function CardChooser({ selectedCardId, onSelect, header }: CardChooserProps) {
	const { t } = useTranslation();
	const cards = useCards();
	const [firstCardId] = useState(selectedCardId);
	const [query, setQuery] = useState("");
	const listedCards = useMemo(() => {
		const firstCards = cards.filter(({ id }) => id === firstCardId);
		return searchCards([...firstCards, ...cards.filter(({ id }) => id !== firstCardId)], query);
	}, [cards, firstCardId, query]);

	function selectCard(cardId: string) {
		// After a search, the keyboard covers the button that confirms the choice.
		Keyboard.dismiss();
		onSelect(cardId);
	}

	return (
		<>
			{cards.length >= MIN_SEARCH_CARD_COUNT && (
				<View style={[screenStyles.column, styles.search]}>
					<SearchField query={query} onChange={setQuery} />
				</View>
			)}
			<FlatList
				data={listedCards}
				renderItem={({ item, index }) => (
					<PanelItem index={index} itemCount={listedCards.length}>
						<SelectableCardRow
							card={item}
							role="radio"
							isSelected={item.id === selectedCardId}
							onPress={() => selectCard(item.id)}
						/>
					</PanelItem>
				)}
				ListHeaderComponent={
					header && query === "" ? <View style={styles.header}>{header}</View> : null
				}
				ListEmptyComponent={
					<Text tone="textSecondary" isCentered style={styles.empty}>
						{t("list.noResults")}
					</Text>
				}
				windowSize={5}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={[screenStyles.column, styles.content]}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	search: { paddingBottom: SIZES.gap },
	header: { gap: SIZES.gap, paddingBottom: SIZES.gap },
	content: { paddingBottom: SIZES.gap },
	empty: { paddingVertical: 24 },
});
