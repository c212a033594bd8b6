import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CodeThumbnail } from "@/components/cards/CodeThumbnail";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import type { Card } from "@/domain/cards/cardSchema";
import { getCardIcon, summarizeCard } from "@/domain/cards/description";
import { getContrastingColor } from "@/domain/colors";
import { useHaptics } from "@/stores/AppContext";
import { BOX_SHADOWS, CORNER_RADIUS } from "@/theme/metrics";

const THUMBNAIL_SIZE = 50;

/** Below this tile width, in dp, the name and the thumbnail are smaller. */
const MIN_REGULAR_WIDTH = 160;
const NARROW_THUMBNAIL_SIZE = 40;

type CardTileProps = {
	card: Card;
	width: number;
	height: number;
	hasWidget: boolean;
	onOpen(card: Card): void;
	onEdit(card: Card): void;
};

export const CardTile = memo(function CardTile(props: CardTileProps) {
	const { card, width, height, hasWidget, onOpen, onEdit } = props;
	const { t } = useTranslation();
	const playHaptic = useHaptics();
	const color = getContrastingColor(card.accentColor);
	const isNarrow = width < MIN_REGULAR_WIDTH;
	const summary = summarizeCard(card);
	const hintParts = [t(`types.${card.type}.label`), summary, hasWidget && t("list.hasWidget")];
	return (
		<ScalePressable
			aria-label={card.name}
			accessibilityHint={hintParts.filter(Boolean).join(", ")}
			accessibilityActions={[{ name: "edit", label: t("common.edit") }]}
			onAccessibilityAction={(event) => event.nativeEvent.actionName === "edit" && onEdit(card)}
			onPress={() => onOpen(card)}
			onLongPress={() => {
				playHaptic("longPress");
				onEdit(card);
			}}
			style={[styles.tile, { width, height, backgroundColor: card.accentColor }]}
		>
			<View style={styles.nameRow}>
				<Text
					variant="tileName"
					numberOfLines={2}
					style={[styles.fill, isNarrow && styles.narrowName, { color }]}
				>
					{card.name}
				</Text>
				{hasWidget && (
					<View testID="widget-marker" style={styles.marker}>
						<Icon name="pin" size={15} color={color} />
					</View>
				)}
			</View>
			<View style={styles.contentRow}>
				<View style={[styles.fill, styles.summary]}>
					<Icon name={getCardIcon(card)} size={16} color={color} />
					<Text
						variant="caption"
						numberOfLines={1}
						isLeftToRight={card.type === "barcode" || card.type === "phone"}
						style={[styles.summaryText, { color }]}
					>
						{summary}
					</Text>
				</View>
				<CodeThumbnail code={card} size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
			</View>
		</ScalePressable>
	);
});

const styles = StyleSheet.create({
	tile: {
		justifyContent: "space-between",
		paddingTop: 11,
		paddingBottom: 9,
		paddingStart: 14,
		paddingEnd: 10,
		borderRadius: CORNER_RADIUS.tile,
		boxShadow: BOX_SHADOWS.edge,
	},
	fill: { flex: 1 },
	nameRow: { flexDirection: "row", gap: 4 },
	narrowName: { fontSize: 14 },
	marker: { padding: 2 },
	contentRow: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
	summary: { alignItems: "flex-start", gap: 2, paddingBottom: 2 },
	summaryText: { maxWidth: "100%" },
});
