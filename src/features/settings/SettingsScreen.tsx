import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContrastWarning } from "@/components/cards/ColorFields";
import { ColorsRow } from "@/components/cards/ColorsRow";
import { ActionRow, Panel } from "@/components/ui/Panel";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SectionLabel, Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { useSettingsUpdate } from "@/components/useWriteFeedback";
import { APPEARANCES } from "@/domain/settings";
import { useCards, useSettings } from "@/stores/AppContext";
import { BackupSheet } from "./BackupSheet";
import { PlanPanel } from "./PlanPanel";
import { ResetWidgetsRow } from "./ResetWidgetsRow";

export type SettingsPage = "defaultColors" | "fileImport" | "widgetHelp" | "privacy" | "credits";

type SettingsScreenProps = {
	onOpenPage(page: SettingsPage): void;
	onUpgrade(): void;
	onClose(): void;
};

export function SettingsScreen({ onOpenPage, onUpgrade, onClose }: SettingsScreenProps) {
	const { t } = useTranslation();
	const updateSettings = useSettingsUpdate();
	const { defaultFg, defaultBg, appearance, hasHaptics } = useSettings();
	const hasCards = useCards().length > 0;
	const showToast = useToast();
	const defaultColors = { fgColor: defaultFg, bgColor: defaultBg };
	const [isBackupOpen, setIsBackupOpen] = useState(false);

	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<ScreenBody>
				<ScreenTitle>{t("settings.title")}</ScreenTitle>
				<PlanPanel onUpgrade={onUpgrade} />

				<SectionLabel>{t("settings.appearance")}</SectionLabel>
				<SegmentedControl
					label={t("settings.appearance")}
					options={APPEARANCES}
					getOptionLabel={(option) => t(`settings.appearances.${option}`)}
					value={appearance}
					onChange={(option) => updateSettings({ appearance: option })}
				/>
				<Panel>
					<ColorsRow
						title={t("settings.defaultColors")}
						colors={defaultColors}
						onPress={() => onOpenPage("defaultColors")}
					/>
					<ToggleRow
						icon="haptics"
						title={t("settings.haptics")}
						isOn={hasHaptics}
						onChange={(isOn) => updateSettings({ hasHaptics: isOn })}
					/>
				</Panel>
				<ContrastWarning colors={defaultColors} />

				<SectionLabel>{t("settings.yourData")}</SectionLabel>
				<Panel>
					<ActionRow
						icon="backup"
						title={t("backup.export")}
						onPress={() => (hasCards ? setIsBackupOpen(true) : showToast(t("backup.noCards")))}
					/>
					<ActionRow
						icon="importFile"
						title={t("settings.import")}
						subtitle={t("settings.importDetail")}
						onPress={() => onOpenPage("fileImport")}
					/>
					<ActionRow
						icon="privacy"
						title={t("privacy.title")}
						onPress={() => onOpenPage("privacy")}
					/>
				</Panel>

				<SectionLabel>{t("settings.widgets")}</SectionLabel>
				<Panel>
					<ActionRow
						icon="help"
						title={t("widgetHelp.title")}
						onPress={() => onOpenPage("widgetHelp")}
					/>
					<ResetWidgetsRow />
				</Panel>

				<SectionLabel>{t("settings.about")}</SectionLabel>
				<Panel>
					<ActionRow
						icon="credits"
						title={t("credits.title")}
						onPress={() => onOpenPage("credits")}
					/>
				</Panel>
				<Text variant="code" tone="textSecondary" isCentered>
					{t("settings.version", { version: Constants.expoConfig?.version })}
				</Text>
			</ScreenBody>
			{isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
		</Screen>
	);
}
