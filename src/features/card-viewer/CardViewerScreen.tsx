import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useCard } from "@/stores/AppContext";
import { CardPresentation, type ViewerActions } from "./CardPresentation";

export function CardViewerScreen({ cardId, ...actions }: ViewerActions & { cardId: string }) {
	const { t } = useTranslation();
	const card = useCard(cardId);
	// The key hides a revealed password and closes the menu when another card replaces this one.
	if (card) return <CardPresentation key={card.id} card={card} {...actions} />;
	return (
		<Screen>
			<ScreenHeader backIcon="close" onBack={actions.onClose} />
			<ScreenBody>
				<StatusMessage
					icon="deleted"
					title={t("viewer.missing")}
					message={t("viewer.missingDetail")}
				>
					<Button label={t("common.back")} onPress={actions.onClose} />
				</StatusMessage>
			</ScreenBody>
		</Screen>
	);
}
