import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { CodeTile } from "@/components/cards/CodeTile";
import { IconBox } from "@/components/ui/Icon";
import type { IconName } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { WHITE } from "@/domain/colors";
import { isBarcode } from "@/domain/symbols/symbol";
import { getCornerInset, layOutSymbol } from "@/domain/symbols/symbolLayout";
import type { WidgetEntry } from "@/domain/widgets/snapshot";
import {
	COMPACT_WIDGET_EDGE,
	WIDGET_NAME_HEIGHT,
	type WidgetDimensions,
} from "@/domain/widgets/widgetSize";
import { useColors } from "@/theme/ThemeContext";

// These follow WidgetLayout.kt, which draws the real widget.
const REGULAR_FRAME = { padding: 6, tileRadius: 14 };
const COMPACT_FRAME = { padding: 2, tileRadius: 8 };
const NAME_SCRIM_COLOR = "rgba(0, 0, 0, 0.65)";

type WidgetPreviewProps = {
	/** Undefined for a widget that has no binding. */
	entry: Omit<WidgetEntry, "widgetId"> | undefined;
	dimensions: WidgetDimensions;
};

/** Shows a snapshot entry as the home screen does. */
export function WidgetPreview({ entry, dimensions }: WidgetPreviewProps) {
	const { t } = useTranslation();
	const { surface } = useColors();
	const isCompact = Math.min(dimensions.width, dimensions.height) < COMPACT_WIDGET_EDGE;
	const frame = isCompact ? COMPACT_FRAME : REGULAR_FRAME;
	const frameStyle = { backgroundColor: surface, borderRadius: frame.tileRadius + frame.padding };

	const renderMessage = (icon: IconName, text: string) => (
		<View accessible role="img" aria-label={text} style={[styles.message, frameStyle, dimensions]}>
			<IconBox name={icon} size={36} />
			{!isCompact && (
				<Text variant="label" isCentered numberOfLines={3}>
					{text}
				</Text>
			)}
		</View>
	);

	if (!entry) return renderMessage("add", t("widget.states.unbound"));
	const { code, text, isTransparent } = entry;
	if (!code) return renderMessage(entry.state === "locked" ? "lock" : "deleted", text);

	const padding = isTransparent ? 0 : frame.padding;
	const availableWidth = dimensions.width - 2 * padding;
	const availableHeight = dimensions.height - 2 * padding - (isCompact ? 0 : WIDGET_NAME_HEIGHT);
	const height = Math.min(availableWidth, availableHeight);
	const width = isBarcode(code.symbol) ? availableWidth : height;
	const symbolWidth = width - 2 * getCornerInset(frame.tileRadius);
	if (!layOutSymbol(code.symbol, PixelRatio.getPixelSizeForLayoutSize(symbolWidth))) {
		return renderMessage("expand", t("widget.states.tooDense"));
	}

	return (
		<View
			accessible
			role="img"
			aria-label={t("common.codeFor", { name: text })}
			style={[{ padding }, !isTransparent && frameStyle]}
		>
			<CodeTile code={code} width={width} height={height} cornerRadius={frame.tileRadius} />
			{!isCompact && (
				<View style={[styles.nameRow, { width }]}>
					<Text
						variant="label"
						numberOfLines={1}
						allowFontScaling={false}
						style={[styles.name, isTransparent && styles.floatingName]}
					>
						{text}
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	message: { alignItems: "center", justifyContent: "center", gap: 8, padding: 8 },
	nameRow: { height: WIDGET_NAME_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
	name: { maxWidth: "100%", paddingHorizontal: 8, fontSize: 12 },
	floatingName: { color: WHITE, backgroundColor: NAME_SCRIM_COLOR, borderRadius: 12 },
});
