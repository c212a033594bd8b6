import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { SectionLabel } from "@/components/ui/Text";
import { ACCENT_COLORS, getContrastingColor } from "@/domain/colors";
import { SIZES } from "@/theme/metrics";

const ACCENT_NAMES = Object.keys(ACCENT_COLORS) as (keyof typeof ACCENT_COLORS)[];
const SWATCH_SIZE = 40;

type AccentPickerProps = { value: string; onChange(accentColor: string): void };

/** Starts at the card's own colour, so that it is in view. An imported one is not in the palette. */
export function AccentPicker({ value, onChange }: AccentPickerProps) {
	const { t } = useTranslation();
	const [firstColor] = useState(value);
	const swatches = ACCENT_NAMES.map((name) => ({
		label: t(`colors.names.${name}`),
		color: ACCENT_COLORS[name],
	}));
	const firstIndex = swatches.findIndex(({ color }) => color === firstColor);
	const orderedSwatches =
		firstIndex < 0
			? [{ label: t("colors.names.imported"), color: firstColor }, ...swatches]
			: [...swatches.slice(firstIndex), ...swatches.slice(0, firstIndex)];
	return (
		<View style={styles.section}>
			<SectionLabel>{t("colors.accent")}</SectionLabel>
			<ScrollView
				horizontal
				role="radiogroup"
				aria-label={t("colors.accent")}
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				style={styles.scroll}
				contentContainerStyle={styles.swatches}
			>
				{orderedSwatches.map(({ label, color }) => (
					<ScalePressable
						key={color}
						role="radio"
						aria-checked={color === value}
						aria-label={label}
						onPress={() => onChange(color)}
						style={styles.button}
					>
						<View style={[styles.swatch, { backgroundColor: color }]}>
							{color === value && <Icon name="check" color={getContrastingColor(color)} />}
						</View>
					</ScalePressable>
				))}
			</ScrollView>
		</View>
	);
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
	section: { gap: 4, marginTop: -6 },
	// The row runs to the screen's edges, where a cut swatch shows that it scrolls.
	scroll: { marginHorizontal: -SIZES.screenMargin },
	swatches: {
		gap: 2,
		paddingHorizontal: SIZES.screenMargin - (SIZES.touchTarget - SWATCH_SIZE) / 2,
	},
	button: { ...centered, width: SIZES.touchTarget, height: SIZES.touchTarget },
	swatch: { ...centered, width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
