import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ActionRow } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/components/ui/Toast";
import { useStores } from "@/stores/AppContext";

/** Android can keep the id of a widget that no launcher shows, which would use up the free widget. */
export function ResetWidgetsRow() {
	const { t } = useTranslation();
	const { widgets } = useStores();
	const showToast = useToast();
	const [isConfirming, setIsConfirming] = useState(false);

	async function resetWidgets() {
		setIsConfirming(false);
		const result = await widgets.resetWidgets();
		showToast(t(result === "saved" ? "settings.resetDone" : `failures.${result}`));
	}

	return (
		<>
			<ActionRow
				icon="reset"
				title={t("settings.resetWidgets")}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<Sheet
					title={t("settings.resetTitle")}
					message={t("settings.resetMessage")}
					onClose={() => setIsConfirming(false)}
				>
					<Button label={t("settings.reset")} variant="destructive" onPress={resetWidgets} />
				</Sheet>
			)}
		</>
	);
}
