import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardsIllustration } from "@/components/cards/CardsIllustration";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Panel, RowContent } from "@/components/ui/Panel";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useIsShortWindow } from "@/components/ui/windowArea";
import {
	FREE_CARD_LIMIT,
	FREE_WIDGET_LIMIT,
	getExcessCardCount,
} from "@/domain/entitlement/limits";
import { useCards, useIsPro } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { useCheckout } from "./useCheckout";

/** In dp: the header, the title, the three benefits and the buttons. */
const CONTENT_HEIGHT = 530;

export type UpgradeReason = "none" | "cardLimit" | "widgetLimit" | "importLimit";

type UpgradeScreenProps = {
	reason: UpgradeReason;
	onClose(): void;
	/** Resumes what the limit interrupted. */
	onContinue(): void;
};

export function UpgradeScreen({ reason, onClose, onContinue }: UpgradeScreenProps) {
	const { t } = useTranslation();
	const { accent } = useColors();
	const isShortWindow = useIsShortWindow();
	const isPro = useIsPro();
	const { price, pendingAction, outcome, hasUnsavedPro, buyPro, restorePurchases } = useCheckout();
	const count = getExcessCardCount(useCards().length);
	const [wasPro] = useState(isPro);
	const proMessage = t(wasPro ? "upgrade.alreadyPro" : "upgrade.purchased");
	const trailing = isPro && <Icon name="check" color={accent} />;
	useAnnouncement(isPro ? proMessage : null);

	function getBuyLabel(): string {
		if (pendingAction === "loadPrice") return t("upgrade.loadingPrice");
		if (pendingAction === "buy") return t("upgrade.buying");
		return price ? t("upgrade.buyFor", { price }) : t("upgrade.buy");
	}

	return (
		<Screen>
			<ScreenHeader backIcon="close" onBack={onClose} />
			<ScreenBody hasFooter>
				<View style={styles.introduction}>
					<CardsIllustration reservedHeight={CONTENT_HEIGHT} />
					<Text role="heading" variant="title" maxFontSizeMultiplier={1.4} isCentered>
						{t("upgrade.title")}
					</Text>
					<Text tone={isPro ? "accent" : "textSecondary"} isCentered>
						{isPro ? proMessage : t(`upgrade.reasons.${reason}`, { limit: FREE_CARD_LIMIT, count })}
					</Text>
				</View>
				<Panel>
					<RowContent
						icon="cards"
						title={t("upgrade.unlimitedCards")}
						subtitle={t("upgrade.freeIncludes", { limit: FREE_CARD_LIMIT })}
						trailing={trailing}
					/>
					<RowContent
						icon="widgets"
						title={t("upgrade.unlimitedWidgets")}
						subtitle={t("upgrade.freeIncludes", { limit: FREE_WIDGET_LIMIT })}
						trailing={trailing}
					/>
					<RowContent
						icon="hide"
						title={t("upgrade.noAds")}
						subtitle={t("upgrade.noAdsDetail")}
						trailing={trailing}
					/>
				</Panel>
			</ScreenBody>
			{isPro ? (
				<ScreenFooter>
					{hasUnsavedPro && (
						<Banner title={t("billing.notSaved")} message={t("billing.notSavedAdvice")} />
					)}
					<Button label={t("common.continue")} onPress={onContinue} />
				</ScreenFooter>
			) : (
				<ScreenFooter>
					{outcome === "unavailable" && <Banner icon="offline" title={t("billing.unavailable")} />}
					{outcome === "pending" && (
						<Banner
							icon="pending"
							title={t("billing.overdue")}
							message={t("billing.overdueAdvice")}
						/>
					)}
					{outcome === "nothingToRestore" && (
						<Banner icon="info" title={t("billing.nothingToRestore")} />
					)}
					<View style={isShortWindow ? styles.actionRow : styles.actionColumn}>
						<Button
							label={getBuyLabel()}
							isBusy={pendingAction === "loadPrice" || pendingAction === "buy"}
							isDisabled={pendingAction === "restore" || outcome === "pending"}
							onPress={buyPro}
							style={styles.buy}
						/>
						<Button
							label={t("upgrade.restore")}
							variant="plain"
							isBusy={pendingAction === "restore"}
							isDisabled={pendingAction === "buy"}
							onPress={restorePurchases}
						/>
					</View>
				</ScreenFooter>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	introduction: { gap: 6, paddingBottom: SIZES.gap },
	actionColumn: { gap: 8 },
	actionRow: { flexDirection: "row", gap: SIZES.screenMargin },
	buy: { flexGrow: 1 },
});
