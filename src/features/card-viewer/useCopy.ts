import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui/Toast";
import { useServices } from "@/stores/AppContext";

/** Returns a function that copies a text and says whether that worked. */
export function useCopy(): (text: string, isSensitive?: boolean) => void {
	const { t } = useTranslation();
	const services = useServices();
	const showToast = useToast();
	return (text, isSensitive = false) => {
		services.clipboard.writeText(text, { isSensitive }).then(
			() => showToast(t("viewer.copied")),
			() => showToast(t("viewer.copyFailed")),
		);
	};
}
