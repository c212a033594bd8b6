import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { LoadingMessage, StatusMessage } from "@/components/ui/StatusMessage";
import {
	MAX_BACKUP_MEGABYTES,
	MAX_CARD_COUNT,
	MAX_FILE_MEGABYTES,
	MAX_PASS_COUNT,
	MAX_PDF_PAGE_COUNT,
} from "@/domain/importing/limits";
import { ImportReview } from "./ImportReview";
import { type ImportFlowOptions, useImportFlow } from "./useImportFlow";

const LIMITS = {
	megabytes: MAX_FILE_MEGABYTES,
	backupMegabytes: MAX_BACKUP_MEGABYTES,
	cardLimit: MAX_CARD_COUNT,
	passLimit: MAX_PASS_COUNT,
	pageLimit: MAX_PDF_PAGE_COUNT,
};

type FileImportScreenProps = ImportFlowOptions & { onImported(): void; onUpgrade(): void };

/** Every route by which a file reaches the app ends here. */
export function FileImportScreen({ onImported, onUpgrade, ...flowOptions }: FileImportScreenProps) {
	const { t } = useTranslation();
	const { state, pickFile } = useImportFlow(flowOptions);
	const { onClose } = flowOptions;
	return (
		<Screen>
			<ScreenHeader title={t("import.title")} onBack={onClose} />
			{state.step === "review" && (
				<ImportReview
					review={state.review}
					onImported={onImported}
					onUpgrade={onUpgrade}
					onClose={onClose}
				/>
			)}
			{state.step === "reading" && (
				<ScreenBody>
					<LoadingMessage
						title={state.page ? t("import.scanningPages", state.page) : t("import.reading")}
					>
						<Button label={t("common.cancel")} variant="secondary" onPress={onClose} />
					</LoadingMessage>
				</ScreenBody>
			)}
			{state.step === "failure" && (
				<ScreenBody>
					<StatusMessage
						icon="fileError"
						title={t(`import.failures.${state.failure}.title`)}
						message={t(`import.failures.${state.failure}.advice`, LIMITS)}
					>
						<Button label={t("import.chooseAnother")} onPress={pickFile} />
					</StatusMessage>
				</ScreenBody>
			)}
		</Screen>
	);
}
