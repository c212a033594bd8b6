import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { CardsIllustration } from "@/components/cards/CardsIllustration";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { FieldMessage } from "@/components/ui/TextField";
import { useScreenMetrics } from "@/components/widgets/useScreenMetrics";
import {
	getNominalDimensions,
	isScannableAt,
	type WidgetDimensions,
	type WidgetSize,
} from "@/domain/widgets/widgetSize";
import { useBindings, useCards, useStores } from "@/stores/AppContext";
import type { WidgetResult } from "@/stores/widgetPlacement";
import { CardChooser } from "./CardChooser";
import { PreviewLayout } from "./PreviewLayout";
import { TransparencyToggle } from "./TransparencyToggle";
import { WallpaperPreview } from "./WallpaperPreview";

/** In dp. */
const EMPTY_STATE_HEIGHT = 360;

type WidgetConfigurationScreenProps = {
	widgetId: number;
	size: WidgetSize;
	/** The launcher's own, where it reports them. */
	dimensions?: WidgetDimensions;
	/** Defaults to the widget's card, or the first one. */
	cardId?: string;
	/** The user asked for a new widget, and the free plan offers this one, which has no card. */
	isSubstitute?: boolean;
	onCreateCard?(): void;
	onUpgrade(): void;
	onFinish(isConfirmed: boolean): void;
};

export function WidgetConfigurationScreen(props: WidgetConfigurationScreenProps) {
	const { widgetId, size, isSubstitute, onCreateCard, onUpgrade, onFinish } = props;
	const { dimensions = getNominalDimensions(size) } = props;
	const { t } = useTranslation();
	const stores = useStores();
	const cards = useCards();
	const screenMetrics = useScreenMetrics();
	const [initialBinding] = useState(useBindings().find((binding) => binding.widgetId === widgetId));
	const [selectedCardId, setSelectedCardId] = useState(props.cardId ?? initialBinding?.cardId);
	const [isTransparent, setIsTransparent] = useState(initialBinding?.transparent ?? false);
	const [status, setStatus] = useState<"idle" | "saving" | Exclude<WidgetResult, "saved">>("idle");

	// A card that is created from here becomes the selected one.
	const lastAddition = useStore(stores.cards, (state) => state.lastAddition);
	const [handledAddition, setHandledAddition] = useState(lastAddition);
	if (handledAddition !== lastAddition) {
		setHandledAddition(lastAddition);
		setSelectedCardId(lastAddition?.cardId);
	}
	const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];

	async function confirmWidget(cardId: string) {
		setStatus("saving");
		const result = await stores.widgets.configureWidget(widgetId, {
			cardId,
			size,
			transparent: isTransparent,
		});
		if (result === "saved") return onFinish(true);
		setStatus(result === "limitReached" ? "idle" : result);
		if (result === "limitReached") onUpgrade();
	}

	const header = (
		<ScreenHeader
			backIcon="close"
			title={t("widget.chooseCard")}
			// Cancelling now would remove a widget whose binding is already stored.
			onBack={() => status !== "saving" && onFinish(false)}
			action={
				card &&
				onCreateCard && <IconButton icon="add" label={t("common.newCard")} onPress={onCreateCard} />
			}
		/>
	);

	if (!card) {
		return (
			<Screen>
				{header}
				<ScreenBody>
					<StatusMessage
						illustration={<CardsIllustration reservedHeight={EMPTY_STATE_HEIGHT} />}
						title={t("list.empty")}
						message={t("widget.needsCard")}
					>
						{onCreateCard && (
							<Button label={t("widget.createCardFirst")} icon="add" onPress={onCreateCard} />
						)}
					</StatusMessage>
				</ScreenBody>
			</Screen>
		);
	}

	const renderChooser = (preview: ReactNode) => (
		<CardChooser
			// Starting again clears the search and lists a new card first.
			key={handledAddition?.cardId}
			selectedCardId={card.id}
			onSelect={setSelectedCardId}
			header={
				<>
					{isSubstitute && (
						<Banner
							tone="accent"
							icon="widgets"
							title={t("widget.useEmpty")}
							message={t("widget.useEmptyDetail")}
							actions={[{ label: t("common.upgrade"), onPress: onUpgrade }]}
						/>
					)}
					{preview}
					<TransparencyToggle isOn={isTransparent} onChange={setIsTransparent} />
				</>
			}
		/>
	);

	return (
		<Screen>
			{header}
			<PreviewLayout
				preview={
					<WallpaperPreview card={card} dimensions={dimensions} isTransparent={isTransparent} />
				}
				renderControls={renderChooser}
			/>
			<ScreenFooter>
				{status !== "idle" && status !== "saving" && <Banner title={t(`failures.${status}`)} />}
				{!isScannableAt(card.symbol, dimensions, screenMetrics) && (
					<FieldMessage tone="warning" message={t("widget.tooDense")} />
				)}
				<Button
					label={t(initialBinding ? "widget.update" : "widget.add")}
					isBusy={status === "saving"}
					onPress={() => confirmWidget(card.id)}
				/>
			</ScreenFooter>
		</Screen>
	);
}
