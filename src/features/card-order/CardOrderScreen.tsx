import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";
import { CardRow } from "@/components/cards/CardRow";
import { Icon } from "@/components/ui/Icon";
import { PanelItem } from "@/components/ui/Panel";
import { Screen, screenStyles, useBottomPadding } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useWriteFeedback } from "@/components/useWriteFeedback";
import type { Card } from "@/domain/cards/cardSchema";
import { useCards, useHaptics, useStores } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { useDragWindow } from "./useDragWindow";

/** Long enough that a scroll does not start a drag. */
const DRAG_DELAY_MS = 200;

type OrderRowProps = {
	card: Card;
	index: number;
	cardCount: number;
	onMove(toIndex: number): void;
	onDragStart(): void;
};

function OrderRow({ card, index, cardCount, onMove, onDragStart }: OrderRowProps) {
	const { t } = useTranslation();
	const { textSecondary } = useColors();
	const playHaptic = useHaptics();
	const startDrag = useReorderableDrag();
	const moves = [
		{ name: "moveUp", toIndex: index - 1, isPossible: index > 0 },
		{ name: "moveDown", toIndex: index + 1, isPossible: index < cardCount - 1 },
		{ name: "moveToTop", toIndex: 0, isPossible: index > 0 },
	] as const;
	return (
		<Pressable
			role="button"
			aria-label={card.name}
			accessibilityHint={t("order.position", { position: index + 1, total: cardCount })}
			accessibilityActions={moves
				.filter((move) => move.isPossible)
				.map(({ name }) => ({ name, label: t(`order.${name}`) }))}
			onAccessibilityAction={({ nativeEvent }) => {
				const move = moves.find(({ name }) => name === nativeEvent.actionName);
				if (move) onMove(move.toIndex);
			}}
			delayLongPress={DRAG_DELAY_MS}
			onLongPress={() => {
				playHaptic("longPress");
				onDragStart();
				startDrag();
			}}
			style={styles.row}
		>
			<PanelItem index={0} itemCount={1}>
				<CardRow card={card} trailing={<Icon name="dragHandle" color={textSecondary} />} />
			</PanelItem>
		</Pressable>
	);
}

export function CardOrderScreen({ onClose }: { onClose(): void }) {
	const { t } = useTranslation();
	const stores = useStores();
	const cards = useCards();
	const playHaptic = useHaptics();
	const reportWrite = useWriteFeedback();
	const paddingBottom = useBottomPadding();
	const { windowSize, onViewableItemsChanged, startDrag, endDrag } = useDragWindow();

	function moveCard(fromIndex: number, toIndex: number) {
		endDrag();
		if (!reportWrite(stores.cards.getState().moveCard(fromIndex, toIndex))) {
			// The list has already moved the row, so it no longer shows the stored order.
			onClose();
			return;
		}
		playHaptic("tick");
		AccessibilityInfo.announceForAccessibility(
			t("order.position", { position: toIndex + 1, total: cards.length }),
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("order.title")} onBack={onClose} />
			<View style={[screenStyles.column, styles.instructions]}>
				<Text tone="textSecondary" isCentered>
					{t("order.instructions")}
				</Text>
			</View>
			<ReorderableList
				data={cards}
				keyExtractor={(card) => card.id}
				renderItem={({ item, index }) => (
					<OrderRow
						card={item}
						index={index}
						cardCount={cards.length}
						onMove={(toIndex) => moveCard(index, toIndex)}
						onDragStart={() => startDrag(index)}
					/>
				)}
				onReorder={({ from, to }) => moveCard(from, to)}
				windowSize={windowSize}
				onViewableItemsChanged={onViewableItemsChanged}
				contentContainerStyle={[screenStyles.column, { paddingBottom }]}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	instructions: { paddingBottom: SIZES.gap },
	row: { paddingVertical: 4 },
});
