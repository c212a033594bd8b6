import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardThumbnail, type DrawableCard } from "@/components/cards/CodeTile";
import { ContrastWarning } from "@/components/cards/ColorFields";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { CardType } from "@/domain/cards/payload";
import { type CardColors, getColorAdvice } from "@/domain/colors";
import type { CodeSymbol } from "@/domain/symbols/symbol";
import { formatWidgetSize, getScannableSizes, WIDGET_SIZES } from "@/domain/widgets/widgetSize";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

const PREVIEW_SIZE = 168;

function WidgetScanHint({ symbol }: { symbol: CodeSymbol }) {
	const { t } = useTranslation();
	const colors = useColors();
	const scannableSizes = getScannableSizes(symbol);
	return (
		<View style={styles.hint}>
			<View style={styles.sizes}>
				<Text variant="caption" tone="textSecondary">
					{t("editor.scansAsWidget")}
				</Text>
				<View style={styles.sizes}>
					{WIDGET_SIZES.map((size) => {
						const isScannable = scannableSizes.includes(size);
						const tone = isScannable ? "accent" : "textSecondary";
						const sizeLabel = formatWidgetSize(size);
						return (
							<View
								key={size}
								accessible
								role="img"
								aria-label={t(isScannable ? "editor.scansAt" : "editor.tooDenseAt", {
									size: sizeLabel,
								})}
								style={[
									styles.chip,
									{ backgroundColor: isScannable ? colors.accentSubtle : colors.surfaceMuted },
								]}
							>
								<Icon name={isScannable ? "check" : "close"} size={14} color={colors[tone]} />
								<Text variant="code" tone={tone}>
									{sizeLabel}
								</Text>
							</View>
						);
					})}
				</View>
			</View>
			<Text variant="caption" tone="textSecondary" isCentered>
				{t("widget.tapEnlarges")}
			</Text>
		</View>
	);
}

type PreviewPanelProps = { type: CardType; preview: DrawableCard | null; colors: CardColors };

export function PreviewPanel({ type, preview, colors }: PreviewPanelProps) {
	const { t } = useTranslation();
	const theme = useColors();
	const panelStyle = preview
		? { backgroundColor: theme.surface, borderColor: theme.border }
		: [styles.emptyPanel, { borderColor: theme.borderStrong }];
	return (
		<View style={[styles.panel, panelStyle]}>
			{preview ? (
				<View accessible role="img" aria-label={t("editor.preview")}>
					<CardThumbnail card={preview} size={PREVIEW_SIZE} />
				</View>
			) : (
				<>
					<Icon
						name={type === "barcode" ? "barcode" : "qrCode"}
						size={32}
						color={theme.textSecondary}
					/>
					<Text tone="textSecondary" isCentered>
						{t("editor.emptyPreview")}
					</Text>
				</>
			)}
			{preview && !getColorAdvice(colors) && <WidgetScanHint symbol={preview.symbol} />}
			<ContrastWarning colors={colors} />
		</View>
	);
}

const styles = StyleSheet.create({
	panel: {
		alignItems: "center",
		justifyContent: "center",
		gap: SIZES.gap,
		padding: SIZES.screenMargin,
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.tile,
	},
	emptyPanel: { minHeight: 150, borderStyle: "dashed" },
	hint: { alignSelf: "stretch", gap: 8 },
	sizes: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
	},
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: 9,
		paddingVertical: 3,
		borderRadius: 99,
	},
});
