import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { truncateName } from "@/domain/cards/cardName";
import { useSettings, useStores } from "@/stores/AppContext";
import type { Draft } from "@/stores/draftStore";
import type { StorageIssue } from "@/stores/persistence";

function StorageIssueBanner({ issue }: { issue: StorageIssue }) {
	const { t } = useTranslation();
	const { settings } = useStores();
	const { dismissedIssueIds } = useSettings();
	if (issue.kind === "newerVersion") {
		return <Banner title={t("storage.newerVersion")} message={t("storage.newerVersionAdvice")} />;
	}
	if (dismissedIssueIds.includes(issue.id)) return null;
	const title =
		issue.kind === "unreadableRecords" && issue.key === "cards"
			? t("storage.unreadableCards", { count: issue.recordCount })
			: t(`storage.${issue.key}.title`);
	return (
		<Banner
			title={title}
			message={t(`storage.${issue.key}.advice`)}
			onDismiss={() =>
				settings.getState().updateSettings({ dismissedIssueIds: [...dismissedIssueIds, issue.id] })
			}
		/>
	);
}

/** What happened while the user was away: damaged data, a stale home screen, an unsaved card. */
export function ListNotices({ onResumeDraft }: { onResumeDraft(draft: Draft): void }) {
	const { t } = useTranslation();
	const { storageIssues, widgets, drafts } = useStores();
	const hasWriteFailed = useStore(widgets, (state) => state.hasWriteFailed);
	const draft = useStore(drafts, (state) => state.drafts[0]);
	return (
		<>
			{storageIssues.map((issue) => (
				<StorageIssueBanner key={issue.id} issue={issue} />
			))}
			{hasWriteFailed && (
				<Banner
					title={t("widget.updateFailed")}
					message={t("widget.updateFailedAdvice")}
					actions={[{ label: t("common.tryAgain"), onPress: widgets.getState().syncSnapshot }]}
				/>
			)}
			{draft && (
				<Banner
					tone="accent"
					icon="draft"
					title={t("list.draftTitle")}
					message={truncateName(draft.input.name) || t(`types.${draft.input.type}.label`)}
					actions={[
						{
							label: t("common.discard"),
							onPress: () => drafts.getState().deleteDraft(draft.cardId),
						},
						{ label: t("common.continue"), onPress: () => onResumeDraft(draft) },
					]}
				/>
			)}
		</>
	);
}
