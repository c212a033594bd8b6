import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon, IconBox } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { SectionLabel, Text } from "@/components/ui/Text";
import { useIsLargeText, useIsNarrowWindow } from "@/components/ui/windowArea";
import type { CardType } from "@/domain/cards/cardSchema";
import { CARD_TYPES } from "@/domain/cards/cardTypes";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

/** In dp. */
const NARROW_ICON_SIZE = 28;

export type CardSource = "camera" | "photo" | "file";

type CardTypeScreenProps = {
	onSelect(type: CardType): void;
	/** Without it, the screen offers only the types. */
	onSelectSource?(source: CardSource): void;
	onClose(): void;
};

function ScanButton({ onPress }: { onPress(): void }) {
	const { t } = useTranslation();
	const { accent, onAccent } = useColors();
	return (
		<ScalePressable
			aria-label={t("scan.fromCamera")}
			accessibilityHint={t("scan.fromCameraHint")}
			onPress={onPress}
			style={[styles.scan, { backgroundColor: accent }]}
		>
			<Icon name="scan" size={32} color={onAccent} />
			<View style={styles.text}>
				<Text variant="button" tone="onAccent" style={styles.scanTitle}>
					{t("scan.fromCamera")}
				</Text>
				<Text variant="caption" tone="onAccent">
					{t("scan.fromCameraHint")}
				</Text>
			</View>
		</ScalePressable>
	);
}

export function CardTypeScreen({ onSelect, onSelectSource, onClose }: CardTypeScreenProps) {
	const { t } = useTranslation();
	const { surface: backgroundColor, border: borderColor } = useColors();
	const cellStyle = useIsLargeText() ? styles.fullCell : styles.halfCell;
	const isNarrow = useIsNarrowWindow();
	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<ScreenBody>
				<ScreenTitle>{t("common.newCard")}</ScreenTitle>
				{onSelectSource && (
					<>
						<ScanButton onPress={() => onSelectSource("camera")} />
						<View style={styles.grid}>
							<Button
								label={t("scan.fromPhoto")}
								icon="photo"
								variant="secondary"
								onPress={() => onSelectSource("photo")}
								style={[cellStyle, styles.source]}
							/>
							<Button
								label={t("scan.fromFile")}
								icon="file"
								variant="secondary"
								onPress={() => onSelectSource("file")}
								style={[cellStyle, styles.source]}
							/>
						</View>
						<SectionLabel>{t("scan.orMakeOne")}</SectionLabel>
					</>
				)}
				<View style={styles.grid}>
					{CARD_TYPES.map((type) => (
						<ScalePressable
							key={type}
							aria-label={t(`types.${type}.label`)}
							accessibilityHint={t(`types.${type}.hint`)}
							onPress={() => onSelect(type)}
							style={[cellStyle, styles.type, { backgroundColor, borderColor }]}
						>
							<IconBox name={type} size={isNarrow ? NARROW_ICON_SIZE : undefined} isAccented />
							<Text variant="row" style={styles.text}>
								{t(`types.${type}.label`)}
							</Text>
						</ScalePressable>
					))}
				</View>
			</ScreenBody>
		</Screen>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SIZES.gap },
	halfCell: { flexBasis: "40%", flexGrow: 1 },
	fullCell: { flexBasis: "100%" },
	scan: {
		minHeight: 84,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		paddingHorizontal: 18,
		paddingVertical: SIZES.gap,
		borderRadius: CORNER_RADIUS.tile,
	},
	scanTitle: { fontSize: 19, lineHeight: 26 },
	source: { paddingHorizontal: 4 },
	text: { flex: 1 },
	type: {
		minHeight: 72,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingStart: SIZES.gap,
		paddingEnd: 4,
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.panel,
	},
});
