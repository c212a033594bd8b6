import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconBox } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { createBackupFileName, serializeBackup } from "@/domain/backup/backupFile";
import { MAX_BACKUP_MEGABYTES, MAX_CARD_COUNT } from "@/domain/importing/limits";
import { useCards, useServices } from "@/stores/AppContext";

export function BackupSheet({ onClose }: { onClose(): void }) {
	const { t } = useTranslation();
	const { files } = useServices();
	const cards = useCards();
	const showToast = useToast();

	async function saveBackup() {
		onClose();
		const text = serializeBackup(cards);
		if (text === null) {
			showToast(
				t("backup.overLimit", {
					megabytes: MAX_BACKUP_MEGABYTES,
					cardLimit: MAX_CARD_COUNT,
				}),
			);
			return;
		}
		try {
			if (await files.saveText(createBackupFileName(new Date()), "application/json", text))
				showToast(t("backup.saved"));
		} catch {
			showToast(t("failures.fileNotSaved"));
		}
	}

	return (
		<Sheet
			illustration={<IconBox name="backup" size={56} isAccented />}
			title={t("backup.exportTitle", { count: cards.length })}
			message={t("backup.exportWarning")}
			onClose={onClose}
		>
			<Button label={t("backup.chooseLocation")} onPress={saveBackup} />
		</Sheet>
	);
}
