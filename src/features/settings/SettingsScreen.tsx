import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ColorFields, ContrastWarning } from "@/components/cards/ColorFields";
import { ActionRow, Panel } from "@/components/ui/Panel";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SectionLabel, Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { type CardColors, parseCardColors } from "@/domain/colors";
import { APPEARANCES, type Settings } from "@/domain/settings";
import { useCards, useSettings, useStores } from "@/stores/AppContext";
import { BackupSheet } from "./BackupSheet";
import { PlanPanel } from "./PlanPanel";
import { ResetWidgetsRow } from "./ResetWidgetsRow";

export type SettingsPage = "backupImport" | "widgetHelp" | "privacy" | "credits";

type SettingsScreenProps = {
	onOpenPage(page: SettingsPage): void;
	onUpgrade(): void;
	onClose(): void;
};

export function SettingsScreen({ onOpenPage, onUpgrade, onClose }: SettingsScreenProps) {
	const { t } = useTranslation();
	const stores = useStores();
	const { defaultFg, defaultBg, appearance, hasHaptics } = useSettings();
	const hasCards = useCards().length > 0;
	const showToast = useToast();
	const defaultColors = { fgColor: defaultFg, bgColor: defaultBg };
	const [typedColors, setTypedColors] = useState(defaultColors);
	const [isBackupOpen, setIsBackupOpen] = useState(false);

	function updateSettings(changes: Partial<Settings>) {
		if (!stores.settings.getState().updateSettings(changes)) showToast(t("common.writeFailed"));
	}

	function updateColors(input: CardColors) {
		setTypedColors(input);
		const colors = parseCardColors(input);
		if (colors) updateSettings({ defaultFg: colors.fgColor, defaultBg: colors.bgColor });
	}

	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<ScreenBody hasTextFields>
				<ScreenTitle>{t("settings.title")}</ScreenTitle>
				<PlanPanel onUpgrade={onUpgrade} />

				<SectionLabel>{t("settings.defaultColors")}</SectionLabel>
				<ColorFields value={typedColors} onChange={updateColors} />
				<ContrastWarning colors={defaultColors} />

				<SectionLabel>{t("settings.appearance")}</SectionLabel>
				<SegmentedControl
					label={t("settings.appearance")}
					options={APPEARANCES}
					getOptionLabel={(option) => t(`settings.appearances.${option}`)}
					value={appearance}
					onChange={(option) => updateSettings({ appearance: option })}
				/>
				<Panel>
					<ToggleRow
						icon="haptics"
						title={t("settings.haptics")}
						isOn={hasHaptics}
						onChange={(isOn) => updateSettings({ hasHaptics: isOn })}
					/>
				</Panel>

				<SectionLabel>{t("settings.yourData")}</SectionLabel>
				<Panel>
					<ActionRow
						icon="backup"
						title={t("backup.export")}
						onPress={() => (hasCards ? setIsBackupOpen(true) : showToast(t("backup.noCards")))}
					/>
					<ActionRow
						icon="importFile"
						title={t("backup.import")}
						onPress={() => onOpenPage("backupImport")}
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
