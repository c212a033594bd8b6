import { useTranslation } from "react-i18next";
import { Panel } from "@/components/ui/Panel";
import { ToggleRow } from "@/components/ui/ToggleRow";

export function TransparencyToggle(props: { isOn: boolean; onChange(isOn: boolean): void }) {
	const { t } = useTranslation();
	return (
		<Panel>
			<ToggleRow
				icon="transparency"
				title={t("widget.transparent")}
				subtitle={t("widget.transparentDetail")}
				{...props}
			/>
		</Panel>
	);
}
