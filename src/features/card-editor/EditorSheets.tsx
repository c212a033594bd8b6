import { useTranslation } from "react-i18next";
import { CardAvatar } from "@/components/cards/CardAvatar";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { Card } from "@/domain/cards/cardSchema";
import { useBindings } from "@/stores/AppContext";

type ConfirmationProps = { onConfirm(): void; onClose(): void };

export function DeleteSheet({ card, onConfirm, onClose }: ConfirmationProps & { card: Card }) {
	const { t } = useTranslation();
	const hasWidget = useBindings().some((binding) => binding.cardId === card.id);
	return (
		<Sheet
			illustration={<CardAvatar name={card.name} accentColor={card.accentColor} size={56} />}
			title={t("editor.deleteTitle", { name: card.name })}
			message={t(hasWidget ? "editor.deleteMessageWithWidget" : "editor.deleteMessage")}
			onClose={onClose}
		>
			<Button label={t("editor.delete")} variant="destructive" onPress={onConfirm} />
		</Sheet>
	);
}

export function DiscardSheet({ onConfirm, onClose }: ConfirmationProps) {
	const { t } = useTranslation();
	return (
		<Sheet
			title={t("editor.discardTitle")}
			message={t("editor.discardMessage")}
			closeLabel={t("editor.keepEditing")}
			onClose={onClose}
		>
			<Button label={t("common.discard")} variant="destructive" onPress={onConfirm} />
		</Sheet>
	);
}

export function ReplaceCodeSheet({ onConfirm, onClose }: ConfirmationProps) {
	const { t } = useTranslation();
	return (
		<Sheet
			title={t("editor.replaceTitle")}
			message={t("editor.replaceMessage")}
			closeLabel={t("editor.keepCode")}
			onClose={onClose}
		>
			<Button label={t("editor.editContent")} onPress={onConfirm} />
		</Sheet>
	);
}
