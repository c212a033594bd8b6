import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CardsIllustration } from "@/components/cards/CardsIllustration";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { WidgetDimensions, WidgetSize } from "@/domain/widgets/widgetSize";
import { useBindings, useCards, useStores } from "@/stores/AppContext";
import { WidgetForm } from "./WidgetForm";

type WidgetConfigurationScreenProps = {
	widgetId: number;
	size: WidgetSize;
	dimensions: WidgetDimensions;
	/** Null until the user picks or creates a card. */
	selectedCardId: string | null;
	onSelectCard(cardId: string): void;
	onCreateCard(): void;
	onLimitReached(): void;
	onFinish(isConfirmed: boolean): void;
};

export function WidgetConfigurationScreen(props: WidgetConfigurationScreenProps) {
	const {
		widgetId,
		size,
		dimensions,
		selectedCardId,
		onSelectCard,
		onCreateCard,
		onLimitReached,
		onFinish,
	} = props;
	const { t } = useTranslation();
	const { widgets } = useStores();
	const cards = useCards();
	const [initialBinding] = useState(useBindings().find((binding) => binding.widgetId === widgetId));
	const [isTransparent, setIsTransparent] = useState(initialBinding?.transparent ?? false);
	const [status, setStatus] = useState<"idle" | "saving" | "failed">("idle");
	const card =
		cards.find(({ id }) => id === (selectedCardId ?? initialBinding?.cardId)) ?? cards[0];

	async function confirmWidget(cardId: string) {
		setStatus("saving");
		const result = await widgets
			.getState()
			.configureWidget(widgetId, { cardId, size, transparent: isTransparent });
		if (result === "saved") return onFinish(true);
		setStatus(result === "writeFailed" ? "failed" : "idle");
		if (result === "limitReached") onLimitReached();
	}

	return (
		<Screen>
			<ScreenHeader
				backIcon="close"
				title={t("widget.chooseCard")}
				// Cancelling now would remove a widget whose binding is already stored.
				onBack={() => status !== "saving" && onFinish(false)}
				action={
					card && <IconButton icon="add" label={t("common.newCard")} onPress={onCreateCard} />
				}
			/>
			{card ? (
				<>
					<WidgetForm
						card={card}
						dimensions={dimensions}
						isTransparent={isTransparent}
						onCardChange={({ id }) => onSelectCard(id)}
						onTransparencyChange={setIsTransparent}
					/>
					<ScreenFooter>
						{status === "failed" && <Banner title={t("common.writeFailed")} />}
						<Button
							label={t(initialBinding ? "widget.update" : "widget.add")}
							isBusy={status === "saving"}
							onPress={() => confirmWidget(card.id)}
						/>
					</ScreenFooter>
				</>
			) : (
				<ScreenBody>
					<StatusMessage
						illustration={<CardsIllustration />}
						title={t("list.empty")}
						message={t("widget.needsCard")}
					>
						<Button label={t("widget.createCardFirst")} icon="add" onPress={onCreateCard} />
					</StatusMessage>
				</ScreenBody>
			)}
		</Screen>
	);
}
