import { useTranslation } from "react-i18next";
import { RowContent } from "@/components/ui/Panel";
import type { RejectedRecord } from "@/domain/backup/importPlan";
import { truncateName } from "@/domain/cards/cardName";

export function RejectedRecordRow({ record }: { record: RejectedRecord }) {
	const { t } = useTranslation();
	const { index, name, reason } = record;
	return (
		<RowContent
			icon="warning"
			title={name ? truncateName(name) : t("backup.unnamedCard", { position: index + 1 })}
			subtitle={
				typeof reason === "string"
					? t(`backup.${reason}`)
					: t(`errors.${reason.code}`, { replace: reason.params })
			}
		/>
	);
}
