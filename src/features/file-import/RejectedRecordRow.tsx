import { useTranslation } from "react-i18next";
import { RowContent } from "@/components/ui/Panel";
import { truncateName } from "@/domain/cards/cardName";
import type { RejectedRecord } from "@/domain/importing/importResult";

export function RejectedRecordRow({ record }: { record: RejectedRecord }) {
	const { t } = useTranslation();
	const { index, name, reason, params } = record;
	return (
		<RowContent
			icon="warning"
			title={truncateName(name ?? "") || t("import.unnamedCard", { position: index + 1 })}
			subtitle={t(`import.reasons.${reason}`, { replace: params })}
		/>
	);
}
