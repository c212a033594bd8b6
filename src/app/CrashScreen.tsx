import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";

export function CrashScreen({ onRestart }: { onRestart(): void }) {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScreenBody>
				<StatusMessage icon="warning" title={t("crash.title")} message={t("crash.message")}>
					<Button label={t("crash.restart")} onPress={onRestart} />
				</StatusMessage>
			</ScreenBody>
		</Screen>
	);
}
