import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { getValueLabel } from "@/components/cards/valueLabels";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import { Text } from "@/components/ui/Text";
import type { ValueLabel } from "@/domain/cards/definition";
import type { CardValue } from "@/domain/cards/description";
import { SECRET_MASK } from "@/domain/cards/secrets";
import { SIZES } from "@/theme/metrics";
import { FONT_FAMILIES } from "@/theme/typography";
import { useCopy } from "./useCopy";
import type { ViewerColors } from "./viewerColors";

/** Identifiers, as opposed to names and prose. */
const LEFT_TO_RIGHT_LABELS: ValueLabel[] = [
	"password",
	"pin",
	"phone",
	"secondPhone",
	"email",
	"url",
	"iban",
	"upiId",
	"pixKey",
	"amount",
	"printedNumber",
];

type ValueRowProps = {
	value: CardValue;
	colors: ViewerColors;
	hasSeparator: boolean;
	/** Called with the row's layout within its panel, because a revealed value can wrap. */
	onRevealed(layout: LayoutRectangle): void;
};

/** A tap copies the value, once it is revealed if it is a secret. */
export function ValueRow({ value, colors, hasSeparator, onRevealed }: ValueRowProps) {
	const { t } = useTranslation();
	const copyText = useCopy();
	const isVisible = useIsScreenVisible();
	const [isRevealed, setIsRevealed] = useState(false);
	if (isRevealed && !isVisible) setIsRevealed(false);

	const { isSecret = false } = value;
	const isHidden = isSecret && !isRevealed;
	const label = getValueLabel(value, t);
	const text = isHidden ? SECRET_MASK : (value.displayValue ?? value.value);
	const secretKind = value.label === "pin" ? "Pin" : "Password";
	return (
		<View
			onLayout={({ nativeEvent: { layout } }) => isRevealed && onRevealed(layout)}
			style={styles.row}
		>
			{hasSeparator && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
			<ScalePressable
				aria-label={isHidden ? label : `${label}: ${text}`}
				accessibilityHint={t(isHidden ? "viewer.revealHint" : "viewer.copyHint")}
				onPress={() => (isHidden ? setIsRevealed(true) : copyText(value.value, isSecret))}
				style={styles.value}
			>
				<View style={styles.text}>
					{label !== "" && (
						<Text variant="caption" style={{ color: colors.secondaryText }}>
							{label}
						</Text>
					)}
					<Text
						variant="value"
						isLeftToRight={LEFT_TO_RIGHT_LABELS.some((name) => name === value.label)}
						style={[{ color: colors.text }, isRevealed && styles.secret]}
					>
						{text}
					</Text>
				</View>
				{!isHidden && (
					<View style={!isSecret && styles.copyIcon}>
						<Icon name="copy" size={16} color={colors.secondaryText} />
					</View>
				)}
			</ScalePressable>
			{isSecret && (
				<IconButton
					icon={isRevealed ? "hide" : "show"}
					label={t(`common.${isRevealed ? "hide" : "show"}${secretKind}`)}
					colors={{ background: "transparent", content: colors.text }}
					onPress={() => setIsRevealed(!isRevealed)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingStart: 18, paddingEnd: 4 },
	separator: { position: "absolute", top: 0, start: 18, end: 18, height: 1 },
	value: {
		flex: 1,
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingVertical: 9,
	},
	text: { flex: 1 },
	// Tells 0 from O and 1 from l.
	secret: { fontFamily: FONT_FAMILIES.mono },
	// Centred under the eye of a secret's row.
	copyIcon: { paddingEnd: (SIZES.touchTarget - 16) / 2 },
});
