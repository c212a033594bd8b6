import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconBox } from "@/components/ui/Icon";
import { ActionRow, Panel } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useWriteFeedback } from "@/components/useWriteFeedback";
import type { Card } from "@/domain/cards/cardSchema";
import { listCardValues } from "@/domain/cards/description";
import { useCards, useStores } from "@/stores/AppContext";
import { usePrinting } from "./usePrinting";

type PrintSheetProps = {
	hasPassword: boolean;
	onPrint(includesSecrets: boolean): void;
	onClose(): void;
};

function PrintSheet({ hasPassword, onPrint, onClose }: PrintSheetProps) {
	const { t } = useTranslation();
	const [includesSecrets, setIncludesSecrets] = useState(false);
	return (
		<Sheet
			illustration={<IconBox name="print" size={56} isAccented />}
			title={t("viewer.printTitle")}
			message={hasPassword ? t("viewer.printWarning") : undefined}
			onClose={onClose}
		>
			<Panel>
				<ToggleRow
					icon="lock"
					title={t(hasPassword ? "viewer.printPassword" : "viewer.printPin")}
					isOn={includesSecrets}
					onChange={setIncludesSecrets}
				/>
			</Panel>
			<Button label={t("viewer.print")} onPress={() => onPrint(includesSecrets)} />
		</Sheet>
	);
}

type ViewerMenuProps = {
	card: Card;
	/** Undefined when the action is in the footer. */
	onAddWidget: (() => void) | undefined;
	onClose(): void;
};

export function ViewerMenu({ card, onAddWidget, onClose }: ViewerMenuProps) {
	const { t } = useTranslation();
	const { cards } = useStores();
	const showToast = useToast();
	const reportWrite = useWriteFeedback();
	const printSign = usePrinting(card);
	const cardIndex = useCards().findIndex(({ id }) => id === card.id);
	const [isChoosingSecrets, setIsChoosingSecrets] = useState(false);
	const secrets = listCardValues(card).filter(
		({ label, isSecret }) => isSecret && label !== "note",
	);

	function moveToTop() {
		onClose();
		if (reportWrite(cards.getState().moveCard(cardIndex, 0))) showToast(t("viewer.movedToTop"));
	}

	function print(includesSecrets: boolean) {
		onClose();
		printSign(includesSecrets);
	}

	if (isChoosingSecrets) {
		const hasPassword = secrets.some(({ label }) => label !== "pin");
		return <PrintSheet hasPassword={hasPassword} onPrint={print} onClose={onClose} />;
	}

	return (
		<Sheet title={card.name} onClose={onClose}>
			<Panel>
				{onAddWidget && (
					<ActionRow
						icon="pin"
						title={t("widget.addToHomeScreen")}
						onPress={() => {
							onClose();
							onAddWidget();
						}}
					/>
				)}
				{cardIndex > 0 && (
					<ActionRow
						icon="moveToTop"
						title={t("order.moveToTop")}
						trailing={null}
						onPress={moveToTop}
					/>
				)}
				<ActionRow
					icon="print"
					title={t("viewer.print")}
					subtitle={t("viewer.printDetail")}
					onPress={() => (secrets.length > 0 ? setIsChoosingSecrets(true) : print(false))}
				/>
			</Panel>
		</Sheet>
	);
}
