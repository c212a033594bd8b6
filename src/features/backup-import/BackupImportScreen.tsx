import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { LoadingMessage, StatusMessage } from "@/components/ui/StatusMessage";
import { useToast } from "@/components/ui/Toast";
import {
	type BackupFailure,
	MAX_BACKUP_CARD_COUNT,
	MAX_BACKUP_MEGABYTES,
} from "@/domain/backup/backupFile";
import { encodeCandidates } from "@/domain/backup/encodeCandidates";
import { type ImportCandidate, type ImportPlan, planImport } from "@/domain/backup/importPlan";
import { useHaptics, useServices, useStores } from "@/stores/AppContext";
import { ImportReview } from "./ImportReview";
import { readBackupFile } from "./readBackupFile";

type ImportState =
	| { step: "reading" }
	| { step: "failure"; failure: BackupFailure | "unreadable" }
	| { step: "review"; plan: ImportPlan };

type BackupImportScreenProps = { onImported(): void; onUpgrade(): void; onClose(): void };

export function BackupImportScreen({ onImported, onUpgrade, onClose }: BackupImportScreenProps) {
	const { t } = useTranslation();
	const { files } = useServices();
	const { cards } = useStores();
	const playHaptic = useHaptics();
	const showToast = useToast();
	const [state, setState] = useState<ImportState>({ step: "reading" });
	const [encodedCount, setEncodedCount] = useState<number | null>(null);
	const [abortController] = useState(() => new AbortController());

	async function pickBackup() {
		setState({ step: "reading" });
		try {
			const file = await files.pickFile();
			if (!file) return onClose();
			const contents = await readBackupFile(file);
			if (!contents.isReadable) return setState({ step: "failure", failure: contents.failure });
			const existingIds = new Set(cards.getState().cards.map(({ id }) => id));
			setState({ step: "review", plan: planImport(contents.records, existingIds) });
		} catch {
			setState({ step: "failure", failure: "unreadable" });
		}
	}

	async function importCards(candidates: ImportCandidate[]) {
		setEncodedCount(0);
		const { signal } = abortController;
		const encodedCards = await encodeCandidates(candidates, {
			signal,
			onProgress: setEncodedCount,
		});
		if (!encodedCards) return;
		const result = cards.getState().addCards(encodedCards);
		if (result === "saved") {
			playHaptic("confirm");
			showToast(t("backup.imported", { count: encodedCards.length }));
			return onImported();
		}
		setEncodedCount(null);
		if (result === "limitReached") onUpgrade();
		else showToast(t("backup.importFailed"));
	}

	function cancelImport() {
		abortController.abort();
		onClose();
	}

	const pickFirstBackup = useEffectEvent(pickBackup);
	useEffect(() => {
		pickFirstBackup();
	}, []);

	const limits = { megabytes: MAX_BACKUP_MEGABYTES, cardLimit: MAX_BACKUP_CARD_COUNT };
	return (
		<Screen>
			<ScreenHeader title={t("backup.import")} onBack={cancelImport} />
			{state.step === "review" ? (
				<ImportReview
					plan={state.plan}
					encodedCount={encodedCount}
					onImport={importCards}
					onUpgrade={onUpgrade}
					onClose={onClose}
				/>
			) : (
				<ScreenBody>
					{state.step === "reading" ? (
						<LoadingMessage title={t("backup.reading")} />
					) : (
						<StatusMessage
							icon="fileError"
							title={t(`backup.failures.${state.failure}.title`)}
							message={t(`backup.failures.${state.failure}.advice`, limits)}
						>
							<Button label={t("backup.chooseAnother")} onPress={pickBackup} />
						</StatusMessage>
					)}
				</ScreenBody>
			)}
		</Screen>
	);
}
