import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/icons";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { LoadingMessage, StatusMessage } from "@/components/ui/StatusMessage";
import { useServices } from "@/stores/AppContext";
import { CodeChoice } from "./CodeChoice";
import { type ScanFlowOptions, type ScanProblem, useScanFlow } from "./useScanFlow";
import { Viewfinder } from "./Viewfinder";

const PROBLEM_ICONS: Partial<Record<ScanProblem, IconName>> = {
	permissionDenied: "cameraOff",
	unavailable: "cameraOff",
	noCode: "noResults",
};

export function ScanScreen({
	onTypeInstead,
	...props
}: ScanFlowOptions & { onTypeInstead(): void }) {
	const { t } = useTranslation();
	const { system } = useServices();
	const { state, showProblem, selectCode, handleFrame, openCamera, openPhoto } = useScanFlow(props);

	if (state.step === "viewfinder") {
		return (
			<Viewfinder
				onScan={handleFrame}
				onError={() => showProblem("unavailable")}
				onPhoto={openPhoto}
				onClose={props.onClose}
			/>
		);
	}

	return (
		<Screen>
			<ScreenHeader onBack={props.onClose} />
			<ScreenBody>
				{state.step === "waiting" && <LoadingMessage title={t("scan.waiting")} />}
				{state.step === "choice" && <CodeChoice codes={state.codes} onSelect={selectCode} />}
				{state.step === "problem" && (
					<StatusMessage
						icon={PROBLEM_ICONS[state.problem] ?? "warning"}
						title={t(`scan.problems.${state.problem}.title`, { format: state.format })}
						message={t(`scan.problems.${state.problem}.advice`)}
					>
						{state.problem === "permissionDenied" ? (
							<Button label={t("scan.openSettings")} onPress={system.openAppSettings} />
						) : (
							<Button label={t("scan.fromCamera")} icon="scan" onPress={openCamera} />
						)}
						<Button
							label={t("scan.fromPhoto")}
							icon="photo"
							variant="secondary"
							onPress={openPhoto}
						/>
						<Button label={t("scan.typeInstead")} variant="plain" onPress={onTypeInstead} />
					</StatusMessage>
				)}
			</ScreenBody>
		</Screen>
	);
}
