import { useTranslation } from "react-i18next";
import { NumberedSteps } from "@/components/ui/NumberedSteps";

const STEP_KEYS = ["hold", "widgets", "drag", "choose"] as const;

export function ManualWidgetSteps() {
	const { t } = useTranslation();
	return <NumberedSteps steps={STEP_KEYS.map((key) => t(`widget.steps.${key}`))} />;
}
