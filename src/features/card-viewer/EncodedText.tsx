import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import type { Card } from "@/domain/cards/cardSchema";
import { getCode, getEncodedText } from "@/domain/cards/content";
import {
	type CardValue,
	getBarcodeNumber,
	replaceControlCharacters,
} from "@/domain/cards/description";
import { maskWifiPassword } from "@/domain/cards/secrets";
import { joinLines } from "@/domain/text";
import { SIZES } from "@/theme/metrics";
import { useCopy } from "./useCopy";

type EncodedTextProps = {
	card: Card;
	values: CardValue[];
	color: string;
	onExpanded(layout: LayoutRectangle): void;
};

/** What a scanner reads, on one line until it is tapped. It is omitted where it repeats a value. */
export function EncodedText({ card, values, color, onExpanded }: EncodedTextProps) {
	const { t } = useTranslation();
	const copyText = useCopy();
	const [isExpanded, setIsExpanded] = useState(false);
	const text = getEncodedText(card);
	if (text === null) {
		return (
			<Text variant="caption" isCentered style={[styles.description, { color }]}>
				{t("common.binaryData", { count: getCode(card).bytes.length })}
			</Text>
		);
	}

	// The password stays masked here: with its escapes, a guest would type it wrongly.
	const maskedText = maskWifiPassword(text);
	const displayText = replaceControlCharacters(maskedText).trimEnd();
	const shownTexts = [getBarcodeNumber(card), ...values.map(({ value }) => value)];
	if (shownTexts.includes(text) || shownTexts.includes(displayText)) return null;
	return (
		<View onLayout={({ nativeEvent }) => isExpanded && onExpanded(nativeEvent.layout)}>
			<ScalePressable
				aria-label={t("viewer.encodedText")}
				aria-expanded={isExpanded}
				accessibilityHint={displayText}
				onPress={() => setIsExpanded(!isExpanded)}
				style={styles.toggle}
			>
				<Text
					variant="code"
					isCentered
					isLeftToRight
					numberOfLines={isExpanded ? undefined : 1}
					style={[styles.text, { color }]}
				>
					{isExpanded ? displayText : joinLines(displayText)}
				</Text>
			</ScalePressable>
			{isExpanded && maskedText === text && (
				<Button
					label={t("viewer.copy")}
					icon="copy"
					variant="plain"
					colors={{ background: "transparent", content: color }}
					onPress={() => copyText(text)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	description: { paddingVertical: SIZES.gap },
	toggle: { minHeight: SIZES.touchTarget, justifyContent: "center", paddingVertical: 8 },
	text: { fontSize: 11.5, lineHeight: 17 },
});
