import type { ReactNode } from "react";
import { RowContent } from "@/components/ui/Panel";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { SelectionMark } from "@/components/ui/SelectionMark";
import { type DescribedCard, describeContent } from "@/domain/cards/description";
import { CardAvatar } from "./CardAvatar";

type CardRowProps = {
	card: DescribedCard & { name: string; accentColor: string };
	/** Replaces the description of the card's content. */
	remark?: string;
	trailing?: ReactNode;
};

export function CardRow({ card, remark, trailing }: CardRowProps) {
	return (
		<RowContent
			title={card.name}
			subtitle={remark ?? describeContent(card)}
			isSingleLine={remark === undefined}
			isSubtitleLeftToRight={remark === undefined && card.type !== "text"}
			leading={<CardAvatar name={card.name} accentColor={card.accentColor} />}
			trailing={trailing}
		/>
	);
}

type SelectableCardRowProps = Omit<CardRowProps, "trailing"> & {
	role: "radio" | "checkbox";
	isSelected: boolean;
	onPress(): void;
};

export function SelectableCardRow({ role, isSelected, onPress, ...row }: SelectableCardRowProps) {
	return (
		<ScalePressable
			role={role}
			aria-checked={isSelected}
			aria-label={row.card.name}
			accessibilityHint={row.remark}
			onPress={onPress}
		>
			<CardRow {...row} trailing={<SelectionMark isSelected={isSelected} />} />
		</ScalePressable>
	);
}
