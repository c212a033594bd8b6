import { useTranslation } from "react-i18next";
import type { Settings } from "@/domain/settings";
import { useStores } from "@/stores/AppContext";
import type { WriteResult } from "@/stores/storage/persistence";
import { useToast } from "./ui/Toast";

/** Returns a function that names the cause of a failed write in a toast, and tells if it succeeded. */
export function useWriteFeedback(): (result: WriteResult) => boolean {
	const { t } = useTranslation();
	const showToast = useToast();
	return (result) => {
		if (result !== "saved") showToast(t(`failures.${result}`));
		return result === "saved";
	};
}

export function useSettingsUpdate(): (changes: Partial<Settings>) => boolean {
	const { settings } = useStores();
	const reportWrite = useWriteFeedback();
	return (changes) => reportWrite(settings.getState().updateSettings(changes));
}
