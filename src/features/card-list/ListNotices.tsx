import { Children, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Banner } from "@/components/ui/Banner";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import { truncateName } from "@/domain/cards/cardName";
import type { Draft } from "@/domain/cards/draft";
import { getExcessCardCount, getLockedWidgetIds } from "@/domain/entitlement/limits";
import { useBindings, useCards, useStores } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { CardDamageNotice, KeyDamageNotice } from "./DamageNotice";

const OTHER_KEYS = ["bindings", "entitlement", "settings", "drafts", "viewer"] as const;

function LapseNotice({ onUpgrade }: { onUpgrade(): void }) {
	const { t } = useTranslation();
	const { entitlement } = useStores();
	const excessCount = getExcessCardCount(useCards().length);
	const lockedCount = getLockedWidgetIds(false, useBindings()).length;
	const sentences = [
		t("lapse.cardsKept"),
		excessCount > 0 && t("lapse.deleteToAdd", { count: excessCount }),
		lockedCount > 0 && t("lapse.widgetsLocked", { count: lockedCount }),
	];
	return (
		<Banner
			icon="pro"
			title={t("lapse.title")}
			message={sentences.filter(Boolean).join(" ")}
			actions={[{ label: t("lapse.getPro"), onPress: onUpgrade }]}
			onDismiss={entitlement.getState().dismissLapse}
		/>
	);
}

function DraftNotice({ draft, onResume }: { draft: Draft; onResume(cardId: string): void }) {
	const { t } = useTranslation();
	const { drafts } = useStores();
	const { cardId, input } = draft;
	return (
		<Banner
			tone="accent"
			icon="draft"
			title={t("list.draftTitle")}
			message={truncateName(input.name ?? "") || t(`types.${input.type}.label`)}
			actions={[
				{ label: t("common.discard"), onPress: () => drafts.getState().deleteDraft(cardId) },
				{ label: t("common.continue"), onPress: () => onResume(cardId) },
			]}
		/>
	);
}

type ListNoticesProps = {
	onResumeDraft(cardId: string): void;
	onUpgrade(): void;
	/** Follows the notices. */
	children: ReactNode;
};

/** What happened while the user was away: damaged data, a stale home screen, an unsaved card. */
export function ListNotices({ onResumeDraft, onUpgrade, children }: ListNoticesProps) {
	const { t } = useTranslation();
	const { storageStatus, snapshot, drafts, entitlement } = useStores();
	const isVisible = useIsScreenVisible();
	const { isReadOnly, unreadableTexts } = useStore(storageStatus);
	const hasWriteFailed = useStore(snapshot, (state) => state.hasWriteFailed);
	const [hasLapsed, hasUnsavedPro] = useStore(
		entitlement,
		useShallow((state) => [state.entitlement.hasLapsed, state.hasUnsavedPro]),
	);
	// An editor above the list stores its draft on every keystroke.
	const draft = useStore(drafts, (state) => (isVisible ? state.listCurrentDrafts()[0] : undefined));

	// A newer format is expected to look damaged.
	const { cards: unreadableCards = [], ...otherTexts } = isReadOnly ? {} : unreadableTexts;
	const notices = Children.toArray([
		isReadOnly && (
			<Banner
				key="newer"
				title={t("storage.newerVersion")}
				message={t("storage.newerVersionAdvice")}
			/>
		),
		unreadableCards.length > 0 && (
			<CardDamageNotice key="cards" unreadableTexts={unreadableCards} />
		),
		OTHER_KEYS.filter((key) => otherTexts[key]?.length).map((key) => (
			<KeyDamageNotice key={key} storageKey={key} />
		)),
		hasWriteFailed && (
			<Banner
				key="widgets"
				title={t("widget.updateFailed")}
				message={t("widget.updateFailedAdvice")}
				actions={[{ label: t("common.tryAgain"), onPress: snapshot.getState().syncSnapshot }]}
			/>
		),
		hasUnsavedPro && (
			<Banner key="pro" title={t("billing.notSaved")} message={t("billing.notSavedAdvice")} />
		),
		hasLapsed && <LapseNotice key="lapse" onUpgrade={onUpgrade} />,
		draft && <DraftNotice key={draft.cardId} draft={draft} onResume={onResumeDraft} />,
		children,
	]);

	return notices.length > 0 && <View style={styles.notices}>{notices}</View>;
}

const styles = StyleSheet.create({ notices: { gap: SIZES.gap, paddingBottom: SIZES.gap } });
