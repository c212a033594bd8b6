import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ActionRow } from "@/components/ui/Panel";
import { type CardColors, findPresetName } from "@/domain/colors";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

type ColorsRowProps = { title: string; colors: CardColors; onPress(): void };

/** Shows a code's colours, and leads to the page that changes them. */
export function ColorsRow({ title, colors, onPress }: ColorsRowProps) {
	const { t } = useTranslation();
	const borderColor = useColors().border;
	const presetName = findPresetName(colors);
	const swatch = (
		<View style={[styles.swatch, { backgroundColor: colors.bgColor, borderColor }]}>
			<Icon name="qrCode" color={colors.fgColor} />
		</View>
	);
	return (
		<ActionRow
			title={title}
			subtitle={
				presetName ? t(`colors.pairs.${presetName}`) : `${colors.fgColor} · ${colors.bgColor}`
			}
			isSubtitleLeftToRight={!presetName}
			leading={swatch}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({
	swatch: {
		width: 38,
		height: 38,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.iconBox,
	},
});
