import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/ui/Button";
import { ActionRow, Panel, RowContent } from "@/components/ui/Panel";
import { useToast } from "@/components/ui/Toast";
import { useIsLargeText } from "@/components/ui/windowClasses";
import { FREE_CARD_LIMIT, FREE_WIDGET_LIMIT } from "@/domain/entitlement/limits";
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
	const usage = {
		cardCount: useCards().length,
		widgetCount: useBindings().length,
		cardLimit: FREE_CARD_LIMIT,
		widgetLimit: FREE_WIDGET_LIMIT,
	};

	async function restorePurchases() {
		if (isRestoring) return;
		setIsRestoring(true);
		showToast(t(`billing.${await entitlement.getState().restorePurchases()}`));
		setIsRestoring(false);
	}

	const upgradeButton = <Button label={t("common.upgrade")} variant="plain" onPress={onUpgrade} />;

	return (
		<Panel>
			{isPro ? (
				<ActionRow
					icon="pro"
					title={t("upgrade.title")}
					subtitle={t("settings.proUsage", usage)}
					onPress={onUpgrade}
				/>
			) : (
				<RowContent
					icon="pro"
					title={t("settings.freePlan")}
					subtitle={t("settings.freeUsage", usage)}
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
