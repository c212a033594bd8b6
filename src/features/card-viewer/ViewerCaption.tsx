import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardAvatar } from "@/components/cards/CardAvatar";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { groupDigits } from "@/domain/cards/barcode";
import type { Card } from "@/domain/cards/cardSchema";
import { getBarcodeNumber } from "@/domain/cards/description";
import { SIZES } from "@/theme/metrics";
import { useCopy } from "./useCopy";

/** The advance of a monospace character, as a share of the font size. */
const CHARACTER_WIDTH = 0.6;
const MAX_NUMBER_FONT_SIZE = 26;
const MIN_NUMBER_FONT_SIZE = 15;

type ViewerCaptionProps = {
	card: Card;
	color: string;
	/** In dp, divided by the font scale. */
	textWidth: number;
	/** Where the caption cannot scroll, or would push the number out of view. */
	isNameSingleLine: boolean;
};

/** The card's name, and a barcode's number as large as fits on one line. A tap copies the number. */
export function ViewerCaption({ card, color, textWidth, isNameSingleLine }: ViewerCaptionProps) {
	const { t } = useTranslation();
	const copyText = useCopy();
	const number = getBarcodeNumber(card);
	const groupedNumber = groupDigits(number ?? "", card.symbol.format);
	const fittingFontSize = Math.floor(textWidth / (groupedNumber.length * CHARACTER_WIDTH));
	const fontSize = Math.max(MIN_NUMBER_FONT_SIZE, Math.min(MAX_NUMBER_FONT_SIZE, fittingFontSize));
	return (
		<View>
			<View style={styles.nameRow}>
				<CardAvatar name={card.name} accentColor={card.accentColor} size={30} />
				<Text
					role="heading"
					variant="heading"
					numberOfLines={isNameSingleLine ? 1 : 2}
					style={[styles.name, { color }]}
				>
					{card.name}
				</Text>
			</View>
			{number !== null && (
				<ScalePressable
					aria-label={groupedNumber}
					accessibilityHint={t("viewer.copyHint")}
					onPress={() => copyText(number)}
					style={styles.number}
				>
					<Text
						variant="largeCode"
						isCentered
						isLeftToRight
						style={{ color, fontSize, lineHeight: fontSize * 1.3 }}
					>
						{groupedNumber}
					</Text>
				</ScalePressable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	nameRow: {
		minHeight: 36,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 10,
	},
	name: { flexShrink: 1 },
	number: { minHeight: SIZES.touchTarget, justifyContent: "center" },
});
