import { Children, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { Icon, IconBox } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

const ROW_PADDING = 14;

type PanelItemProps = {
	index: number;
	itemCount: number;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** One slice of a panel, so that a virtualised list can look like a single panel. */
export function PanelItem({ index, itemCount, style, children }: PanelItemProps) {
	const { surface, border } = useColors();
	return (
		<View
			style={[
				styles.item,
				{ backgroundColor: surface, borderColor: border },
				index === 0 && styles.firstItem,
				index === itemCount - 1 && styles.lastItem,
				style,
			]}
		>
			{index > 0 && <View style={[styles.separator, { backgroundColor: border }]} />}
			{children}
		</View>
	);
}

export function Panel({ children }: { children: ReactNode }) {
	const rows = Children.toArray(children);
	return (
		<View>
			{Children.map(rows, (row, index) => (
				<PanelItem index={index} itemCount={rows.length}>
					{row}
				</PanelItem>
			))}
		</View>
	);
}

export type RowContentProps = {
	title: string;
	subtitle?: string;
	icon?: IconName;
	leading?: ReactNode;
	trailing?: ReactNode;
	/** Limits each line of text, for content that the user wrote. */
	isSingleLine?: boolean;
	/** The subtitle is a number or an address. */
	isSubtitleLeftToRight?: boolean;
};

export function RowContent({
	title,
	subtitle,
	icon,
	leading,
	trailing,
	isSingleLine,
	isSubtitleLeftToRight,
}: RowContentProps) {
	const numberOfLines = isSingleLine ? 1 : undefined;
	return (
		<View style={styles.row}>
			{icon ? <IconBox name={icon} /> : leading}
			<View style={styles.rowText}>
				<Text variant="row" numberOfLines={numberOfLines}>
					{title}
				</Text>
				{!!subtitle && (
					<Text
						variant="caption"
						tone="textSecondary"
						numberOfLines={numberOfLines}
						isLeftToRight={isSubtitleLeftToRight}
					>
						{subtitle}
					</Text>
				)}
			</View>
			{trailing}
		</View>
	);
}

/** A pressable row. It ends with a chevron unless `trailing` is given. */
export function ActionRow({ onPress, ...content }: RowContentProps & { onPress(): void }) {
	const chevron = <Icon name="chevron" size={18} color={useColors().textSecondary} />;
	return (
		<ScalePressable
			aria-label={content.title}
			accessibilityHint={content.subtitle}
			onPress={onPress}
		>
			<RowContent trailing={chevron} {...content} />
		</ScalePressable>
	);
}

const styles = StyleSheet.create({
	item: { borderLeftWidth: 1, borderRightWidth: 1 },
	firstItem: {
		borderTopWidth: 1,
		borderTopLeftRadius: CORNER_RADIUS.panel,
		borderTopRightRadius: CORNER_RADIUS.panel,
	},
	lastItem: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: CORNER_RADIUS.panel,
		borderBottomRightRadius: CORNER_RADIUS.panel,
	},
	separator: { height: 1, marginHorizontal: ROW_PADDING },
	row: {
		minHeight: 62,
		flexDirection: "row",
		alignItems: "center",
		gap: SIZES.gap,
		paddingHorizontal: ROW_PADDING,
		paddingVertical: 9,
	},
	rowText: { flex: 1 },
});
