import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { RowContent } from "@/components/ui/Panel";
import { ScalePressable } from "@/components/ui/ScalePressable";
import type { ValidCard } from "@/domain/cards/cardInput";
import { summarizePayload } from "@/domain/cards/payload";
import type { CodeSymbol } from "@/domain/symbols/symbol";
import { useColors } from "@/theme/ThemeContext";
import { CardThumbnail } from "./CodeTile";

const THUMBNAIL_SIZE = 48;

/** A card that is not yet encoded shows its type's icon. */
type RowCard = ValidCard & { symbol?: CodeSymbol };

export function CardRow({ card, trailing }: { card: RowCard; trailing?: ReactNode }) {
	const { symbol } = card;
	return (
		<RowContent
			title={card.name}
			subtitle={summarizePayload(card.type, card.payload)}
			isSingleLine
			icon={symbol ? undefined : card.type}
			leading={symbol && <CardThumbnail card={{ ...card, symbol }} size={THUMBNAIL_SIZE} />}
			trailing={trailing}
		/>
	);
}

type SelectableCardRowProps = {
	card: RowCard;
	role: "radio" | "checkbox";
	isSelected: boolean;
	onPress(): void;
};

export function SelectableCardRow({ card, role, isSelected, onPress }: SelectableCardRowProps) {
	const { accent, onAccent, borderStrong } = useColors();
	const markStyle = {
		borderRadius: role === "radio" ? 12 : 7,
		borderColor: isSelected ? accent : borderStrong,
		backgroundColor: isSelected ? accent : "transparent",
	};
	const mark = (
		<View style={[styles.mark, markStyle]}>
			{isSelected && <Icon name="check" size={15} color={onAccent} />}
		</View>
	);
	return (
		<ScalePressable role={role} aria-checked={isSelected} aria-label={card.name} onPress={onPress}>
			<CardRow card={card} trailing={mark} />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	mark: { width: 24, height: 24, alignItems: "center", justifyContent: "center", borderWidth: 1.5 },
});
