import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CardRow } from "@/components/cards/CardRow";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ManualWidgetSteps } from "@/components/widgets/ManualWidgetSteps";
import { useScreenMetrics } from "@/components/widgets/useScreenMetrics";
import type { Card } from "@/domain/cards/cardSchema";
import {
	getNominalDimensions,
	getScannableSizes,
	listWidgetSizes,
	type WidgetSize,
} from "@/domain/widgets/widgetSize";
import { useCards, useServices, useStores } from "@/stores/AppContext";
import type { WriteResult } from "@/stores/storage/persistence";
import { CardChooser } from "./CardChooser";
import { PreviewLayout } from "./PreviewLayout";
import { SizePicker } from "./SizePicker";
import { TransparencyToggle } from "./TransparencyToggle";
import { WallpaperPreview } from "./WallpaperPreview";

/** For a code that scans at no size: the smallest widget that shows the card's name. */
const TAP_ONLY_SIZE = "2x2";

type PinFormProps = {
	card: Card;
	onSelectCard(cardId: string): void;
	onClose(): void;
	onUnsupported(): void;
	onLimitReached(): void;
};

function PinForm({ card, onSelectCard, onClose, onUnsupported, onLimitReached }: PinFormProps) {
	const { t } = useTranslation();
	const { widgets } = useStores();
	const hasOtherCards = useCards().length > 1;
	const scannableSizes = getScannableSizes(card.symbol, useScreenMetrics());
	const [isChoosingCard, setIsChoosingCard] = useState(false);
	const [selectedSize, setSelectedSize] = useState<WidgetSize | null>(null);
	const [isTransparent, setIsTransparent] = useState(false);
	const [status, setStatus] = useState<"idle" | "requesting" | Exclude<WriteResult, "saved">>(
		"idle",
	);
	const size = selectedSize ?? scannableSizes[0] ?? TAP_ONLY_SIZE;

	async function requestPin() {
		setStatus("requesting");
		const result = await widgets.requestPin({ cardId: card.id, size, transparent: isTransparent });
		// Some launchers never report the outcome, so nothing waits for it.
		if (result === "requested") return onClose();
		if (result === "unsupported") return onUnsupported();
		setStatus(result === "limitReached" ? "idle" : result);
		if (result === "limitReached") onLimitReached();
	}

	function selectCard(cardId: string) {
		onSelectCard(cardId);
		setSelectedSize(null);
		setIsChoosingCard(false);
	}

	if (isChoosingCard) {
		return (
			<>
				<ScreenHeader title={t("widget.chooseCard")} onBack={() => setIsChoosingCard(false)} />
				<CardChooser selectedCardId={card.id} onSelect={selectCard} />
			</>
		);
	}

	const changeButton = hasOtherCards && (
		<Button label={t("common.change")} variant="plain" onPress={() => setIsChoosingCard(true)} />
	);
	return (
		<>
			<ScreenHeader title={t("widget.addToHomeScreen")} onBack={onClose} />
			<PreviewLayout
				preview={
					<WallpaperPreview
						card={card}
						dimensions={getNominalDimensions(size)}
						isTransparent={isTransparent}
					/>
				}
				renderControls={(preview) => (
					<ScreenBody hasFooter>
						{preview}
						<SizePicker
							sizes={listWidgetSizes(card.symbol)}
							scannableSizes={scannableSizes}
							value={size}
							onChange={setSelectedSize}
						/>
						<Panel>
							<CardRow card={card} trailing={changeButton} />
						</Panel>
						<TransparencyToggle isOn={isTransparent} onChange={setIsTransparent} />
					</ScreenBody>
				)}
			/>
			<ScreenFooter>
				{status !== "idle" && status !== "requesting" && <Banner title={t(`failures.${status}`)} />}
				<Button label={t("widget.add")} isBusy={status === "requesting"} onPress={requestPin} />
			</ScreenFooter>
		</>
	);
}

type PinWidgetScreenProps = {
	/** Defaults to the first card. */
	cardId?: string;
	onLimitReached(): void;
	onClose(): void;
};

/** "Add to home screen": asks the launcher to place a widget, or explains how to place one. */
export function PinWidgetScreen({ cardId, onLimitReached, onClose }: PinWidgetScreenProps) {
	const { t } = useTranslation();
	const { widgetHost } = useServices();
	const cards = useCards();
	const [canPin, setCanPin] = useState(() => widgetHost.isPinSupported());
	const [selectedCardId, setSelectedCardId] = useState(cardId);
	const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];

	if (canPin && card) {
		return (
			<Screen>
				<PinForm
					card={card}
					onSelectCard={setSelectedCardId}
					onClose={onClose}
					onUnsupported={() => setCanPin(false)}
					onLimitReached={onLimitReached}
				/>
			</Screen>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("widget.addToHomeScreen")} onBack={onClose} />
			<ScreenBody hasFooter>
				<Banner tone="accent" icon="info" title={t("widget.cannotPin")} />
				<ManualWidgetSteps />
			</ScreenBody>
			<ScreenFooter>
				<Button label={t("common.done")} onPress={onClose} />
			</ScreenFooter>
		</Screen>
	);
}
