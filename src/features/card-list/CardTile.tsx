import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardThumbnail } from "@/components/cards/CodeTile";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/components/ui/windowClasses";
import type { Card } from "@/domain/cards/card";
import { summarizePayload } from "@/domain/cards/payload";
import { useHaptics } from "@/stores/AppContext";
import { useColors } from "@/theme/ThemeContext";

type CardTileProps = {
	card: Card;
	size: number;
	hasWidget: boolean;
	onOpen(card: Card): void;
	onEdit(card: Card): void;
};

export const CardTile = memo(function CardTile({
	card,
	size,
	hasWidget,
	onOpen,
	onEdit,
}: CardTileProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const playHaptic = useHaptics();
	const nameLineCount = useIsLargeText() ? 2 : 1;
	const summary = summarizePayload(card.type, card.payload);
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
			style={{ width: size }}
		>
			<CardThumbnail card={card} size={size} />
			<View style={styles.details}>
				<View style={styles.icon}>
					<Icon name={card.type} size={16} />
				</View>
				<View style={styles.text}>
					<Text variant="compactButton" numberOfLines={nameLineCount}>
						{card.name}
					</Text>
					<Text variant="caption" tone="textSecondary" numberOfLines={1}>
						{summary}
					</Text>
				</View>
				{hasWidget && (
					<View testID="widget-marker" style={styles.icon}>
						<Icon name="pin" size={16} color={colors.accent} />
					</View>
				)}
			</View>
		</ScalePressable>
	);
});

const styles = StyleSheet.create({
	details: { flexDirection: "row", gap: 7, paddingTop: 10, paddingHorizontal: 4 },
	icon: { paddingTop: 2 },
	text: { flex: 1, gap: 1 },
});
