import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { CodeThumbnail } from "@/components/cards/CodeThumbnail";
import { ContrastWarning } from "@/components/cards/ColorFields";
import { SymbolImage } from "@/components/cards/SymbolImage";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useWindowArea } from "@/components/ui/windowArea";
import { useScreenMetrics } from "@/components/widgets/useScreenMetrics";
import { getColorAdvice } from "@/domain/colors";
import { FORMATS, type SymbolFormat } from "@/domain/symbols/formats";
import type { CodeSymbol } from "@/domain/symbols/symbol";
import { fitSymbolWidth, getCornerInset } from "@/domain/symbols/symbolLayout";
import { formatWidgetSize, getScannableSizes } from "@/domain/widgets/widgetSize";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import type { CardForm } from "./useCardForm";

// In dp.
const PREVIEW_SIZE = 152;
const BESIDE_TEXT_SIZE = 128;
const BAR_HEIGHT = 70;
const MAX_BARCODE_WIDTH = 320;
const MIN_SIDE_TEXT_WIDTH = 150;
const PANEL_PADDING = 14;
const CORNER_INSET = getCornerInset(CORNER_RADIUS.control);

type Preview = CardForm["preview"];

type PreviewCodeProps = { preview: Preview; maxWidth: number; maxHeight: number };

function PreviewCode({ preview, maxWidth, maxHeight }: PreviewCodeProps) {
	const { t } = useTranslation();
	const { accent, border } = useColors();
	const { symbol, fgColor, bgColor } = preview;
	if (!symbol) {
		return (
			<View style={[styles.centered, { width: maxHeight, height: maxHeight }]}>
				<ActivityIndicator aria-label={t("editor.encoding")} size="large" color={accent} />
			</View>
		);
	}
	const style = [
		styles.code,
		{ backgroundColor: bgColor, outlineColor: border },
		symbol.kind !== "matrix" && styles.bars,
	];
	return (
		<View accessible role="img" aria-label={t("editor.preview")} style={style}>
			<SymbolImage
				symbol={symbol}
				color={fgColor}
				width={fitSymbolWidth(symbol, maxWidth - 2 * CORNER_INSET, maxHeight - 2 * CORNER_INSET)}
				barHeight={BAR_HEIGHT}
				fallback={
					<CodeThumbnail code={{ symbol, fgColor, bgColor }} size={maxHeight - 2 * CORNER_INSET} />
				}
			/>
		</View>
	);
}

function WidgetAdvice({ symbol }: { symbol: CodeSymbol }) {
	const { t } = useTranslation();
	const { textSecondary } = useColors();
	const [size] = getScannableSizes(symbol, useScreenMetrics());
	return (
		<View style={styles.line}>
			<Icon name="widgets" size={15} color={textSecondary} />
			<Text variant="caption" tone="textSecondary" style={styles.lineText}>
				{size
					? t("editor.scansFromWidget", { size: formatWidgetSize(size) })
					: t("editor.needsWidgetTap")}
			</Text>
		</View>
	);
}

function SameContentNote({ format }: { format: SymbolFormat }) {
	const { t } = useTranslation();
	const { accent } = useColors();
	return (
		<View style={styles.note}>
			<View style={styles.line}>
				<Icon name="confirmed" size={18} color={accent} />
				<Text variant="row" tone="accent" style={styles.lineText}>
					{t("editor.sameContent")}
				</Text>
			</View>
			<Text variant="caption" tone="textSecondary">
				{t("editor.sameContentDetail", { format: FORMATS[format].label })}
			</Text>
		</View>
	);
}

type PreviewPanelProps = {
	preview: Preview;
	emptyIcon: "barcode" | "qrCode";
	/** The format of a scanned or imported code, which the panel then says is kept exactly. */
	rawFormat?: SymbolFormat;
};

export function PreviewPanel({ preview, emptyIcon, rawFormat }: PreviewPanelProps) {
	const { t } = useTranslation();
	const theme = useColors();
	const { width, fontScale } = useWindowArea();
	const { symbol, isEncoding } = preview;

	if (!symbol && !isEncoding) {
		return (
			<View style={[styles.panel, styles.emptyPanel, { borderColor: theme.borderStrong }]}>
				<Icon name={emptyIcon} size={32} color={theme.textSecondary} />
				<Text tone="textSecondary" isCentered>
					{t("editor.emptyPreview")}
				</Text>
				<ContrastWarning colors={preview} />
			</View>
		);
	}

	const innerWidth =
		Math.min(width, SIZES.maxContentWidth) - 2 * (SIZES.screenMargin + PANEL_PADDING + 1);
	const isNoteBeside =
		rawFormat !== undefined &&
		FORMATS[rawFormat].kind === "matrix" &&
		innerWidth - BESIDE_TEXT_SIZE >= MIN_SIDE_TEXT_WIDTH * fontScale;
	return (
		<View style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.border }]}>
			<View style={[styles.content, isNoteBeside && styles.row]}>
				<PreviewCode
					preview={preview}
					maxWidth={Math.min(innerWidth, MAX_BARCODE_WIDTH)}
					maxHeight={isNoteBeside ? BESIDE_TEXT_SIZE : PREVIEW_SIZE}
				/>
				{rawFormat && <SameContentNote format={rawFormat} />}
			</View>
			{symbol && !getColorAdvice(preview) && <WidgetAdvice symbol={symbol} />}
			<ContrastWarning colors={preview} />
		</View>
	);
}

const styles = StyleSheet.create({
	panel: {
		alignItems: "center",
		justifyContent: "center",
		gap: SIZES.gap,
		padding: PANEL_PADDING,
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.tile,
	},
	emptyPanel: { minHeight: 130, borderStyle: "dashed" },
	content: { alignSelf: "stretch", alignItems: "center", gap: PANEL_PADDING },
	row: { flexDirection: "row" },
	centered: { alignItems: "center", justifyContent: "center" },
	// An outline separates a white code from a white panel, and leaves the quiet zone uncovered.
	code: {
		padding: CORNER_INSET,
		borderRadius: CORNER_RADIUS.control,
		outlineWidth: 1,
		outlineStyle: "solid",
	},
	bars: { paddingVertical: 18 },
	note: { flexShrink: 1, gap: 4 },
	line: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
	lineText: { flexShrink: 1 },
});
