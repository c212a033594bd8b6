import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Panel, RowContent } from "@/components/ui/Panel";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { SectionLabel } from "@/components/ui/Text";
import { ManualWidgetSteps } from "@/components/widgets/ManualWidgetSteps";

const PRIVACY_TOPICS = [
	["offline", "offline"],
	["transfer", "backup"],
	["camera", "scan"],
	["widgets", "widgets"],
	["ads", "hide"],
] as const;

const WIDGET_TIPS = [
	["scan", "expand"],
	["change", "edit"],
	["shortcuts", "cards"],
	["lost", "reset"],
] as const;

type InfoScreenProps = { onClose(): void };

function InfoScreen({
	title,
	onClose,
	children,
}: InfoScreenProps & { title: string; children: ReactNode }) {
	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<ScreenBody>
				<ScreenTitle>{title}</ScreenTitle>
				{children}
			</ScreenBody>
		</Screen>
	);
}

export function PrivacyScreen({ onClose }: InfoScreenProps) {
	const { t } = useTranslation();
	return (
		<InfoScreen title={t("privacy.title")} onClose={onClose}>
			<Panel>
				{PRIVACY_TOPICS.map(([key, icon]) => (
					<RowContent
						key={key}
						icon={icon}
						title={t(`privacy.${key}.title`)}
						subtitle={t(`privacy.${key}.detail`)}
					/>
				))}
			</Panel>
		</InfoScreen>
	);
}

export function WidgetHelpScreen({ onClose }: InfoScreenProps) {
	const { t } = useTranslation();
	return (
		<InfoScreen title={t("widgetHelp.title")} onClose={onClose}>
			<SectionLabel>{t("widgetHelp.fromAppSection")}</SectionLabel>
			<Panel>
				<RowContent
					icon="pin"
					title={t("widget.addToHomeScreen")}
					subtitle={t("widgetHelp.fromApp")}
				/>
			</Panel>
			<SectionLabel>{t("widgetHelp.addSection")}</SectionLabel>
			<ManualWidgetSteps />
			<SectionLabel>{t("widgetHelp.tipsSection")}</SectionLabel>
			<Panel>
				{WIDGET_TIPS.map(([key, icon]) => (
					<RowContent
						key={key}
						icon={icon}
						title={t(`widgetHelp.${key}.title`)}
						subtitle={t(`widgetHelp.${key}.detail`)}
					/>
				))}
			</Panel>
		</InfoScreen>
	);
}
