import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { WHITE } from "@/domain/colors";
import { createSymbolPath } from "@/domain/symbols/symbolPath";
import type { CodeEntry } from "@/domain/widgets/snapshot";
import type { CodeLayout, LabelLayout } from "@/domain/widgets/widgetLayout";
import { FONT_FAMILIES } from "@/theme/typography";

/** The font's natural line height, as a multiple of its size. */
const LINE_HEIGHT_RATIO = 7 / 6;

type WidgetCodePreviewProps = { entry: CodeEntry; layout: CodeLayout; density: number };

/** Follows code_widget_code.xml. It is never mirrored in a right-to-left language. */
export function WidgetCodePreview({ entry, layout, density }: WidgetCodePreviewProps) {
	const { t } = useTranslation();
	const { symbol, fgColor, bgColor } = entry.code;
	const { width, height, backgroundHeight, cornerRadius, grid, label } = layout;
	const path = useMemo(() => createSymbolPath(symbol), [symbol]);
	return (
		<View
			accessible
			role="img"
			aria-label={t("common.codeFor", { name: entry.text })}
			style={{ width: width / density, height: height / density, direction: "ltr" }}
		>
			{/* Percentages, because react-native-svg truncates a numeric size to whole dp. */}
			<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
				<Rect width={width} height={backgroundHeight} rx={cornerRadius} fill={bgColor} />
				<Path
					d={path}
					fill={fgColor}
					transform={`translate(${grid.left} ${grid.top}) scale(${grid.moduleSize} ${grid.rowHeight})`}
				/>
			</Svg>
			{label && <Label entry={entry} label={label} density={density} />}
		</View>
	);
}

type LabelProps = { entry: CodeEntry; label: LabelLayout; density: number };

function Label({ entry: { text, code, isTransparent }, label, density }: LabelProps) {
	const fontSize = label.textSize / density;
	const textStyle = [
		styles.text,
		{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, color: code.labelColor },
		isTransparent && styles.floatingText,
	];
	// The layout has already applied the font scale.
	const textProps = { numberOfLines: 1, allowFontScaling: false };
	const caption = (
		<Text {...textProps} style={[textStyle, styles.caption]}>
			{code.caption}
		</Text>
	);
	const padding = {
		paddingHorizontal: label.paddingX / density,
		paddingBottom: label.paddingBottom / density,
	};
	return (
		<View style={[styles.label, label.isCaptionBeside && styles.splitLabel, padding]}>
			{label.isCaptionAbove && caption}
			<Text {...textProps} style={[textStyle, styles.name]}>
				{text}
			</Text>
			{label.isCaptionBeside && caption}
		</View>
	);
}

const styles = StyleSheet.create({
	label: { position: "absolute", left: 0, right: 0, bottom: 0, alignItems: "center" },
	splitLabel: { flexDirection: "row", justifyContent: "space-between" },
	text: { maxWidth: "100%", marginTop: 2, paddingHorizontal: 8, paddingVertical: 2 },
	floatingText: { color: WHITE, backgroundColor: "rgba(0, 0, 0, 0.65)", borderRadius: 12 },
	name: { flexShrink: 1, fontFamily: FONT_FAMILIES.medium },
	caption: { flexShrink: 0, fontFamily: FONT_FAMILIES.mono, writingDirection: "ltr" },
});
