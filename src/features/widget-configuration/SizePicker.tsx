import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { OptionBox } from "@/components/ui/OptionBox";
import { Text } from "@/components/ui/Text";
import { formatWidgetSize, type WidgetSize } from "@/domain/widgets/widgetSize";

/** In dp at the default font scale. */
const MIN_OPTION_WIDTH = 64;

type SizePickerProps = {
	sizes: WidgetSize[];
	scannableSizes: WidgetSize[];
	value: WidgetSize;
	onChange(size: WidgetSize): void;
};

export function SizePicker({ sizes, scannableSizes, value, onChange }: SizePickerProps) {
	const { t } = useTranslation();
	const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
	return (
		<View role="radiogroup" aria-label={t("widget.size")} style={styles.row}>
			{sizes.map((size) => {
				const isScannable = scannableSizes.includes(size);
				const advice = t(isScannable ? "widget.scans" : "widget.needsTap");
				return (
					<OptionBox
						key={size}
						label={formatWidgetSize(size)}
						hint={advice}
						isSelected={size === value}
						onPress={() => onChange(size)}
						style={[styles.option, { flexBasis }]}
					>
						<Text variant="button" isLeftToRight>
							{formatWidgetSize(size)}
						</Text>
						<Text
							variant="caption"
							tone={isScannable ? "accent" : "textSecondary"}
							isCentered
							style={styles.advice}
						>
							{advice}
						</Text>
					</OptionBox>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	option: { flexGrow: 1, alignItems: "center", paddingHorizontal: 2, paddingVertical: 10 },
	advice: { fontSize: 12, lineHeight: 16 },
});
