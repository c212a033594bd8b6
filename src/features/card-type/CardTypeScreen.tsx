import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconBox } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { SectionLabel, Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/components/ui/windowClasses";
import { CARD_TYPES, type CardType } from "@/domain/cards/payload";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

type CardTypeScreenProps = {
	onSelect(type: CardType): void;
	/** Without it, the screen does not offer to scan. */
	onScan?(source: "camera" | "photo"): void;
	onClose(): void;
};

export function CardTypeScreen({ onSelect, onScan, onClose }: CardTypeScreenProps) {
	const { t } = useTranslation();
	const backgroundColor = useColors().surface;
	const cellStyle = useIsLargeText() ? styles.fullCell : styles.halfCell;
	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<ScreenBody>
				<ScreenTitle>{t("common.newCard")}</ScreenTitle>
				<View style={styles.grid}>
					{CARD_TYPES.map((type) => (
						<ScalePressable
							key={type}
							aria-label={t(`types.${type}.label`)}
							accessibilityHint={t(`types.${type}.hint`)}
							onPress={() => onSelect(type)}
							style={[cellStyle, styles.type, { backgroundColor }]}
						>
							<IconBox name={type} isAccented />
							<Text variant="row" style={styles.typeLabel}>
								{t(`types.${type}.label`)}
							</Text>
							<Text variant="caption" tone="textSecondary">
								{t(`types.${type}.hint`)}
							</Text>
						</ScalePressable>
					))}
				</View>
				{onScan && (
					<>
						<SectionLabel>{t("scan.sectionTitle")}</SectionLabel>
						<View style={styles.grid}>
							<Button
								label={t("scan.fromCamera")}
								icon="scan"
								variant="secondary"
								onPress={() => onScan("camera")}
								style={cellStyle}
							/>
							<Button
								label={t("scan.fromPhoto")}
								icon="photo"
								variant="secondary"
								onPress={() => onScan("photo")}
								style={cellStyle}
							/>
						</View>
					</>
				)}
			</ScreenBody>
		</Screen>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SIZES.gap },
	halfCell: { flexBasis: "40%", flexGrow: 1 },
	fullCell: { flexBasis: "100%" },
	type: {
		padding: 14,
		paddingVertical: SIZES.gap,
		borderRadius: CORNER_RADIUS.panel,
		boxShadow: BOX_SHADOWS.card,
	},
	typeLabel: { marginTop: SIZES.gap },
});
