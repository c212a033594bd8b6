import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { useWriteFeedback } from "@/components/useWriteFeedback";
import { useServices, useStores } from "@/stores/AppContext";
import type { StorageKey } from "@/stores/storage/persistence";

const FILE_NAME = "codetile-unreadable-cards.txt";

/** Unreadable cards stay reported until they are restored from a backup or deleted. */
export function CardDamageNotice({ unreadableTexts }: { unreadableTexts: string[] }) {
	const { t } = useTranslation();
	const { files } = useServices();
	const { storageStatus } = useStores();
	const showToast = useToast();
	const reportWrite = useWriteFeedback();
	const [isConfirming, setIsConfirming] = useState(false);

	async function saveToFile() {
		try {
			const isSaved = await files.saveText(
				FILE_NAME,
				"text/plain",
				`${unreadableTexts.join("\n")}\n`,
			);
			if (isSaved) showToast(t("storage.fileSaved"));
		} catch {
			showToast(t("failures.fileNotSaved"));
		}
	}

	function deleteData() {
		setIsConfirming(false);
		reportWrite(storageStatus.getState().discardUnreadable("cards"));
	}

	return (
		<>
			<Banner
				title={t("storage.unreadableCards", { count: unreadableTexts.length })}
				message={t("storage.unreadableCardsAdvice")}
				actions={[
					{ label: t("storage.deleteData"), onPress: () => setIsConfirming(true) },
					{ label: t("storage.saveToFile"), onPress: saveToFile },
				]}
			/>
			{isConfirming && (
				<Sheet
					title={t("storage.deleteTitle")}
					message={t("editor.deleteMessage")}
					onClose={() => setIsConfirming(false)}
				>
					<Button label={t("editor.delete")} variant="destructive" onPress={deleteData} />
				</Sheet>
			)}
		</>
	);
}

/** What the other keys held can be entered or restored again, so dismissing deletes it. */
export function KeyDamageNotice({ storageKey }: { storageKey: Exclude<StorageKey, "cards"> }) {
	const { t } = useTranslation();
	const { storageStatus } = useStores();
	const reportWrite = useWriteFeedback();
	return (
		<Banner
			title={t(`storage.${storageKey}.title`)}
			message={t(`storage.${storageKey}.advice`)}
			onDismiss={() => reportWrite(storageStatus.getState().discardUnreadable(storageKey))}
		/>
	);
}
