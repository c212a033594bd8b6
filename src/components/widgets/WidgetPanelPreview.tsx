import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { CodeEntry } from "@/domain/widgets/snapshot";
import {
	layOutPanel,
	MAX_CORNER_RADIUS,
	type ScreenMetrics,
	type WidgetDimensions,
} from "@/domain/widgets/widgetLayout";
import { useColors } from "@/theme/ThemeContext";
import { FONT_FAMILIES } from "@/theme/typography";

const COMPACT_CORNER_RADIUS = 12;

type PanelProps = { dimensions: WidgetDimensions; screen: ScreenMetrics };

function layOutFrame({ dimensions, screen }: PanelProps) {
	const { marginY, isCompact, hasIcon } = layOutPanel(dimensions, screen);
	const frameStyle = {
		width: dimensions.width,
		height: dimensions.height - (2 * marginY) / screen.density,
		borderRadius: isCompact ? COMPACT_CORNER_RADIUS : MAX_CORNER_RADIUS,
	};
	return { frameStyle, isCompact, hasIcon };
}

type WidgetMessagePreviewProps = PanelProps & { icon: "add" | "lock"; text: string };

/** Follows code_widget_message.xml. */
export function WidgetMessagePreview({ icon, text, ...panel }: WidgetMessagePreviewProps) {
	const { surface, surfaceMuted, textPrimary } = useColors();
	const { frameStyle, isCompact, hasIcon } = layOutFrame(panel);
	return (
		<View
			accessible
			role="img"
			aria-label={text}
			style={[styles.centered, frameStyle, { backgroundColor: surface }]}
		>
			{hasIcon && (
				<View style={[styles.centered, styles.iconBox, { backgroundColor: surfaceMuted }]}>
					<Icon name={icon} size={20} color={textPrimary} />
				</View>
			)}
			{!isCompact && (
				<Text numberOfLines={3} style={[styles.message, { color: textPrimary }]}>
					{text}
				</Text>
			)}
		</View>
	);
}

/** Follows code_widget_cover.xml. */
export function WidgetCoverPreview({ entry, ...panel }: PanelProps & { entry: CodeEntry }) {
	const { t } = useTranslation();
	const { frameStyle, isCompact, hasIcon } = layOutFrame(panel);
	const { initials, icon, accentColor, textColor: color } = entry.code.cover;
	const hint = t("widget.states.tooDense");
	return (
		<View
			accessible
			role="img"
			aria-label={`${entry.text}. ${hint}`}
			style={[
				isCompact ? styles.centered : styles.cover,
				frameStyle,
				{ backgroundColor: accentColor },
			]}
		>
			{isCompact ? (
				<Text allowFontScaling={false} style={[styles.initials, { color }]}>
					{initials}
				</Text>
			) : (
				<>
					{hasIcon && (
						<View style={styles.coverIcon}>
							<Icon name={icon} size={22} color={color} />
						</View>
					)}
					<Text numberOfLines={1} style={[styles.name, { color }]}>
						{entry.text}
					</Text>
					<Text numberOfLines={2} style={[styles.hint, { color }]}>
						{hint}
					</Text>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	centered: { alignItems: "center", justifyContent: "center" },
	iconBox: { width: 36, height: 36, borderRadius: 12 },
	message: { padding: 8, fontFamily: FONT_FAMILIES.medium, fontSize: 12, textAlign: "center" },
	cover: { alignItems: "flex-start", justifyContent: "flex-end", padding: 14, overflow: "hidden" },
	coverIcon: { flex: 1 },
	initials: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22 },
	name: { maxWidth: "100%", fontFamily: FONT_FAMILIES.semibold, fontSize: 16 },
	hint: { fontFamily: FONT_FAMILIES.regular, fontSize: 12 },
});
