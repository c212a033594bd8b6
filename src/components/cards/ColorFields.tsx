import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { TextField } from "@/components/ui/TextField";
import {
	type CardColors,
	COLOR_PRESETS,
	findPresetName,
	getColorAdvice,
	PRESET_NAMES,
	parseCardColors,
	parseHexColor,
} from "@/domain/colors";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { ColorPaletteSheet } from "./ColorPaletteSheet";

const COLOR_FIELDS = ["fgColor", "bgColor"] as const;

/** Fits "#RRGGBB" and its swatch at the default font scale. */
const MIN_FIELD_WIDTH = 130;

type ColorFieldsProps = {
	/** As typed, so either value may be invalid. */
	value: CardColors;
	onChange(value: CardColors): void;
};

function PresetRow({ value, onChange }: ColorFieldsProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const parsedColors = parseCardColors(value);
	return (
		<View role="radiogroup" aria-label={t("colors.presets")} style={styles.presets}>
			{PRESET_NAMES.map((name) => {
				const { fgColor, bgColor } = COLOR_PRESETS[name];
				const isSelected = parsedColors !== null && findPresetName(parsedColors) === name;
				return (
					<ScalePressable
						key={name}
						role="radio"
						aria-checked={isSelected}
						aria-label={t(`colors.names.${name}`)}
						onPress={() => onChange({ fgColor, bgColor })}
						style={[styles.preset, { borderColor: isSelected ? colors.accent : "transparent" }]}
					>
						<View
							style={[styles.presetFill, { backgroundColor: bgColor, borderColor: colors.border }]}
						>
							<Icon name="qrCode" color={fgColor} />
						</View>
					</ScalePressable>
				);
			})}
		</View>
	);
}

/** Presets, and a hex field with a palette for each of the two colours. */
export function ColorFields({ value, onChange }: ColorFieldsProps) {
	const { t } = useTranslation();
	const borderColor = useColors().borderStrong;
	const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
	const [paletteField, setPaletteField] = useState<keyof CardColors | null>(null);
	const [editedField, setEditedField] = useState<keyof CardColors | null>(null);

	const renderField = (field: keyof CardColors) => {
		const color = parseHexColor(value[field]);
		const swatch = (
			<ScalePressable
				aria-label={t(`colors.palette.${field}`)}
				onPress={() => setPaletteField(field)}
				style={styles.swatchButton}
			>
				<View style={[styles.swatch, { backgroundColor: color ?? "transparent", borderColor }]} />
			</ScalePressable>
		);
		return (
			<View key={field} style={{ flexBasis, flexGrow: 1 }}>
				<TextField
					label={t(`fields.${field}`)}
					value={value[field]}
					onChangeText={(text) => {
						setEditedField(field);
						onChange({ ...value, [field]: text });
					}}
					onBlur={() => setEditedField(null)}
					error={color || editedField === field ? undefined : t("errors.colorInvalid")}
					leading={swatch}
					isMonospace
					isLeftToRight
					autoCapitalize="characters"
					autoCorrect={false}
					autoComplete="off"
				/>
			</View>
		);
	};

	return (
		<>
			<PresetRow value={value} onChange={onChange} />
			<View style={styles.fields}>{COLOR_FIELDS.map(renderField)}</View>
			{paletteField && (
				<ColorPaletteSheet
					field={paletteField}
					selectedColor={parseHexColor(value[paletteField])}
					onSelect={(color) => {
						onChange({ ...value, [paletteField]: color });
						setPaletteField(null);
					}}
					onClose={() => setPaletteField(null)}
				/>
			)}
		</>
	);
}

export function ContrastWarning({ colors }: { colors: CardColors }) {
	const { t } = useTranslation();
	const advice = getColorAdvice(colors);
	return advice && <Banner title={t("colors.mayNotScan")} message={t(`colors.advice.${advice}`)} />;
}

const styles = StyleSheet.create({
	presets: { flexDirection: "row", justifyContent: "space-between" },
	preset: {
		flex: 1,
		maxWidth: 58,
		aspectRatio: 1,
		padding: 2,
		borderWidth: 2,
		borderRadius: CORNER_RADIUS.control + 2,
	},
	presetFill: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.control - 2,
	},
	fields: { flexDirection: "row", flexWrap: "wrap", gap: SIZES.gap },
	swatchButton: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	swatch: { width: 24, height: 24, borderRadius: 8, borderWidth: StyleSheet.hairlineWidth },
});
