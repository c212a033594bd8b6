import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ManualWidgetSteps } from "@/components/widgets/ManualWidgetSteps";
import {
	formatWidgetSize,
	getNominalDimensions,
	getScannableSizes,
	WIDGET_SIZES,
	type WidgetSize,
} from "@/domain/widgets/widgetSize";
import { useCards, useServices, useStores } from "@/stores/AppContext";
import type { WidgetChoice } from "@/stores/widgetStore";
import { WidgetForm } from "./WidgetForm";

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
	const { widgets } = useStores();
	const cards = useCards();
	const [canPin, setCanPin] = useState(() => widgetHost.isPinSupported());
	const [isRequesting, setIsRequesting] = useState(false);
	const [selectedCardId, setSelectedCardId] = useState(cardId);
	const [selectedSize, setSelectedSize] = useState<WidgetSize | null>(null);
	const [isTransparent, setIsTransparent] = useState(false);
	const card = cards.find(({ id }) => id === selectedCardId) ?? cards[0];
	const header = <ScreenHeader title={t("widget.addToHomeScreen")} onBack={onClose} />;

	async function requestPin(choice: WidgetChoice) {
		setIsRequesting(true);
		const result = await widgets.getState().requestPin(choice);
		// Some launchers never report the outcome, so nothing waits for it.
		if (result === "requested") return onClose();
		setIsRequesting(false);
		if (result === "limitReached") onLimitReached();
		else setCanPin(false);
	}

	if (!canPin || !card) {
		return (
			<Screen>
				{header}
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

	const size = selectedSize ?? getScannableSizes(card.symbol)[0] ?? "3x3";
	return (
		<Screen>
			{header}
			<WidgetForm
				card={card}
				dimensions={getNominalDimensions(size)}
				isTransparent={isTransparent}
				onCardChange={({ id }) => setSelectedCardId(id)}
				onTransparencyChange={setIsTransparent}
				sizeControl={
					<SegmentedControl
						label={t("widget.size")}
						options={WIDGET_SIZES}
						getOptionLabel={formatWidgetSize}
						value={size}
						onChange={setSelectedSize}
					/>
				}
			/>
			<ScreenFooter>
				<Button
					label={t("widget.add")}
					isBusy={isRequesting}
					onPress={() => requestPin({ cardId: card.id, size, transparent: isTransparent })}
				/>
			</ScreenFooter>
		</Screen>
	);
}
