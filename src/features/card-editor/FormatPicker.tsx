import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SymbolSvg } from "@/components/cards/SymbolImage";
import { getSampleSymbol } from "@/components/cards/sampleSymbols";
import { Button } from "@/components/ui/Button";
import { OptionBox } from "@/components/ui/OptionBox";
import { SelectionMark } from "@/components/ui/SelectionMark";
import { Text } from "@/components/ui/Text";
import { FieldLabel } from "@/components/ui/TextField";
import { useWindowArea } from "@/components/ui/windowArea";
import {
	createCandidate,
	detectFormat,
	listLikelyFormats,
} from "@/domain/cards/barcodes/formatCandidates";
import { createContentSymbol } from "@/domain/cards/content";
import { COLOR_PRESETS } from "@/domain/colors";
import {
	FORMATS,
	isSymbolFormat,
	SYMBOL_FORMATS,
	type SymbolFormat,
} from "@/domain/symbols/formats";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import type { CardForm } from "./useCardForm";

// In dp.
const PICTURE_HEIGHT = 44;
const BOX_PADDING = 8;
const MIN_BOX_WIDTH = 130;

type FormatOptionProps = {
	format: SymbolFormat;
	typedValue: string;
	width: number;
	isSelected: boolean;
	onSelect(): void;
};

/** Shows the bars of the typed value, to compare with the card. A slower format shows a sample. */
function FormatOption({ format, typedValue, width, isSelected, onSelect }: FormatOptionProps) {
	const { t } = useTranslation();
	const borderColor = useColors().border;
	const { label, kind } = FORMATS[format];
	const { symbol, error } = useMemo(() => {
		const candidate = createCandidate(format, typedValue);
		const payload = { format, value: candidate.value };
		const result =
			kind === "linear" && !candidate.error
				? createContentSymbol({ type: "barcode", payload })
				: null;
		return {
			symbol: result?.isTooLong === false ? result.symbol : getSampleSymbol(format),
			error: typedValue.trim() === "" ? undefined : candidate.error,
		};
	}, [format, kind, typedValue]);
	// The selected format's error is under the field.
	const message =
		error && !isSelected ? t(`errors.${error.code}`, { replace: error.params }) : undefined;
	const pictureWidth = kind === "matrix" ? PICTURE_HEIGHT : width - 2 * (BOX_PADDING + SIZES.gap);

	return (
		<OptionBox
			label={label}
			hint={message}
			isSelected={isSelected}
			onPress={onSelect}
			style={[styles.option, { width }]}
		>
			<View style={[styles.picture, { borderColor }, error && styles.faded]}>
				<SymbolSvg
					symbol={symbol}
					color={COLOR_PRESETS.white.fgColor}
					size={{ width: pictureWidth, height: PICTURE_HEIGHT }}
					viewBox={[0, 0, symbol.columnCount, symbol.rowCount]}
				/>
			</View>
			<View style={styles.labelRow}>
				<Text variant="compactButton" style={styles.label}>
					{label}
				</Text>
				<SelectionMark isSelected={isSelected} />
			</View>
			{message && (
				<Text
					variant="caption"
					tone={error?.code === "checkDigit" ? "error" : "textSecondary"}
					style={styles.message}
				>
					{message}
				</Text>
			)}
		</OptionBox>
	);
}

export function FormatPicker({ form }: { form: CardForm }) {
	const { t } = useTranslation();
	const area = useWindowArea();
	const [isExpanded, setIsExpanded] = useState(false);
	const { format = "", value = "" } = form.input.payload;
	const chosenFormat = typeof format === "string" && isSymbolFormat(format) ? format : undefined;
	// Before anything is typed, nothing suggests a format.
	const detectedFormat = String(value).trim() === "" ? null : detectFormat(String(value));
	const typedValue = String(form.debouncedInput.payload.value ?? "");
	const otherFormats = isExpanded ? SYMBOL_FORMATS : chosenFormat ? [chosenFormat] : [];
	const formats = [...new Set([...listLikelyFormats(typedValue), ...otherFormats])];

	const rowWidth = Math.min(area.width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
	const columnCount = Math.max(
		1,
		Math.floor((rowWidth + SIZES.gap) / (MIN_BOX_WIDTH * area.fontScale + SIZES.gap)),
	);
	const width = Math.floor((rowWidth + SIZES.gap) / columnCount) - SIZES.gap;

	return (
		<>
			<FieldLabel label={t("editor.formatQuestion")} />
			<View role="radiogroup" aria-label={t("editor.formatQuestion")} style={styles.grid}>
				{formats.map((option) => (
					<FormatOption
						key={option}
						format={option}
						typedValue={typedValue}
						width={width}
						isSelected={option === (chosenFormat ?? detectedFormat)}
						onSelect={() => form.updatePayload({ format: option })}
					/>
				))}
			</View>
			<Button
				label={t(isExpanded ? "editor.fewerFormats" : "editor.moreFormats")}
				icon={isExpanded ? "chevronUp" : "chevronDown"}
				variant="plain"
				onPress={() => setIsExpanded(!isExpanded)}
				style={styles.more}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SIZES.gap },
	option: { gap: 8, padding: BOX_PADDING, borderRadius: CORNER_RADIUS.panel },
	picture: {
		alignItems: "center",
		paddingVertical: 8,
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.iconBox,
		backgroundColor: COLOR_PRESETS.white.bgColor,
	},
	faded: { opacity: 0.3 },
	labelRow: { flexDirection: "row", alignItems: "center", paddingStart: 4 },
	label: { flex: 1 },
	message: { marginTop: -4, paddingHorizontal: 4 },
	more: { alignSelf: "center", marginTop: -4, marginBottom: -10 },
});
