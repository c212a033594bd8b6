import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/ui/Button";
import { ActionRow, Panel, RowContent } from "@/components/ui/Panel";
import { useToast } from "@/components/ui/Toast";
import { useIsLargeText } from "@/components/ui/windowArea";
import {
	FREE_CARD_LIMIT,
	FREE_WIDGET_LIMIT,
	getExcessCardCount,
} from "@/domain/entitlement/limits";
import { useBindings, useCards, useIsPro, useStores } from "@/stores/AppContext";
import { useColors } from "@/theme/ThemeContext";

export function PlanPanel({ onUpgrade }: { onUpgrade(): void }) {
	const { t } = useTranslation();
	const { accent } = useColors();
	const { entitlement } = useStores();
	const showToast = useToast();
	const isLargeText = useIsLargeText();
	const isPro = useIsPro();
	const [isRestoring, setIsRestoring] = useState(false);
	const cardCount = useCards().length;
	const widgetCount = useBindings().length;
	const freeUsage = [
		cardCount > FREE_CARD_LIMIT
			? t("lapse.deleteToAdd", { count: getExcessCardCount(cardCount) })
			: t("settings.cardUsage", { used: cardCount, limit: FREE_CARD_LIMIT }),
		widgetCount > FREE_WIDGET_LIMIT
			? t("lapse.widgetsLocked", { count: widgetCount - FREE_WIDGET_LIMIT })
			: t("settings.widgetUsage", { used: widgetCount, limit: FREE_WIDGET_LIMIT }),
	];
	const isOverLimit = cardCount > FREE_CARD_LIMIT || widgetCount > FREE_WIDGET_LIMIT;

	async function restorePurchases() {
		if (isRestoring) return;
		setIsRestoring(true);
		const result = await entitlement.getState().restorePurchases();
		showToast(t(`billing.${entitlement.getState().hasUnsavedPro ? "notSaved" : result}`));
		setIsRestoring(false);
	}

	const upgradeButton = <Button label={t("common.upgrade")} variant="plain" onPress={onUpgrade} />;

	return (
		<Panel>
			{isPro ? (
				<ActionRow
					icon="pro"
					title={t("upgrade.title")}
					subtitle={t("settings.proUsage", { cardCount, widgetCount })}
					onPress={onUpgrade}
				/>
			) : (
				<RowContent
					icon="pro"
					title={t("settings.freePlan")}
					subtitle={freeUsage.join(isOverLimit ? "\n" : " · ")}
					trailing={!isLargeText && upgradeButton}
				/>
			)}
			{!isPro && isLargeText && upgradeButton}
			<ActionRow
				icon="restore"
				title={t("settings.restorePurchases")}
				trailing={isRestoring && <ActivityIndicator aria-hidden color={accent} />}
				onPress={restorePurchases}
			/>
		</Panel>
	);
}
