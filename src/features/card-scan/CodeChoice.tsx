import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionRow, Panel, RowContent } from "@/components/ui/Panel";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { getCardIcon } from "@/domain/cards/description";
import { describeDistinctly } from "@/domain/scanning/describeDistinctly";
import { getScanKey } from "@/domain/scanning/frameFilter";
import { interpretScannedCode, type ScannedCode } from "@/domain/scanning/scannedCode";
import { FORMATS, isSymbolFormat } from "@/domain/symbols/formats";

type CodeChoiceProps = { codes: ScannedCode[]; onSelect(code: ScannedCode): void };

export function CodeChoice({ codes, onSelect }: CodeChoiceProps) {
	const { t } = useTranslation();
	const outcomes = useMemo(() => codes.map(interpretScannedCode), [codes]);
	const titles = describeDistinctly(
		outcomes.map((outcome) => (outcome.isAccepted ? outcome.content : null)),
	);

	function renderCode(code: ScannedCode, index: number) {
		const outcome = outcomes[index];
		const format = isSymbolFormat(code.format) ? FORMATS[code.format].label : code.format;
		const key = getScanKey(code);
		if (!outcome?.isAccepted) {
			const title = t(`scan.problems.${outcome?.reason ?? "invalid"}.title`, { format });
			return <RowContent key={key} icon="warning" title={title} />;
		}
		return (
			<ActionRow
				key={key}
				icon={getCardIcon(outcome.content)}
				title={titles[index] ?? format}
				subtitle={format}
				onPress={() => onSelect(code)}
			/>
		);
	}

	return (
		<>
			<ScreenTitle>{t("scan.chooseTitle")}</ScreenTitle>
			<Text tone="textSecondary" style={styles.message}>
				{t("scan.chooseMessage", { count: codes.length })}
			</Text>
			<Panel>{codes.map(renderCode)}</Panel>
		</>
	);
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 4 } });
