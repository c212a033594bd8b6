import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Sheet } from "@/components/ui/Sheet";
import { type CardColors, COLOR_PRESETS, getContrastingColor } from "@/domain/colors";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

const { white, green, blue, purple, pink, yellow } = COLOR_PRESETS;

/** Every code colour scans on every background. */
const SWATCHES_BY_FIELD = {
	fgColor: [
		["black", white.fgColor],
		["grey", "#44474D"],
		["brown", "#54331A"],
		["orange", "#8F3A00"],
		["red", "#9B1B12"],
		["pink", pink.fgColor],
		["purple", purple.fgColor],
		["blue", blue.fgColor],
		["teal", "#064B5E"],
		["green", green.fgColor],
	],
	bgColor: [
		["white", white.bgColor],
		["grey", "#ECEDEF"],
		["yellow", yellow.bgColor],
		["orange", "#FFE4CC"],
		["red", "#FFDAD5"],
		["pink", pink.bgColor],
		["purple", purple.bgColor],
		["blue", blue.bgColor],
		["teal", "#D9F2F7"],
		["green", green.bgColor],
	],
} as const;

type ColorPaletteSheetProps = {
	field: keyof CardColors;
	selectedColor: string | null;
	onSelect(color: string): void;
	onClose(): void;
};

export function ColorPaletteSheet({
	field,
	selectedColor,
	onSelect,
	onClose,
}: ColorPaletteSheetProps) {
	const { t } = useTranslation();
	const borderColor = useColors().borderStrong;
	const title = t(`colors.palette.${field}`);
	return (
		<Sheet title={title} onClose={onClose}>
			<View role="radiogroup" aria-label={title} style={styles.grid}>
				{SWATCHES_BY_FIELD[field].map(([name, color]) => (
					<ScalePressable
						key={name}
						role="radio"
						aria-checked={color === selectedColor}
						aria-label={t(`colors.names.${name}`)}
						onPress={() => onSelect(color)}
						style={[styles.swatch, { backgroundColor: color, borderColor }]}
					>
						{color === selectedColor && <Icon name="check" color={getContrastingColor(color)} />}
					</ScalePressable>
				))}
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginBottom: SIZES.gap },
	swatch: {
		flexBasis: "17%",
		flexGrow: 1,
		height: SIZES.button,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: CORNER_RADIUS.control,
		borderWidth: StyleSheet.hairlineWidth,
	},
});
