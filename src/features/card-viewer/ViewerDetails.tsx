import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { screenStyles } from "@/components/ui/Screen";
import { useIsScreenVisible } from "@/components/ui/ScreenScope";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { formatBarcodeValue } from "@/domain/cards/barcode";
import { type Card, getEncodedText } from "@/domain/cards/card";
import { maskWifiPassword } from "@/domain/cards/secrets";
import { useServices } from "@/stores/AppContext";

const MAX_LARGE_TEXT_LENGTH = 22;

type ViewerDetailsProps = { card: Card; color: string };

function EncodedText({ card, color, text }: ViewerDetailsProps & { text: string }) {
	const displayText =
		card.type === "barcode" && text === card.payload.value
			? formatBarcodeValue(card.payload)
			: text;
	const isLarge = card.type === "barcode" && displayText.length <= MAX_LARGE_TEXT_LENGTH;
	return (
		<Text variant={isLarge ? "largeCode" : "code"} isCentered style={{ color }}>
			{displayText}
		</Text>
	);
}

/** The name and value under a rotated barcode. */
export function RotatedCaption({ card, color }: ViewerDetailsProps) {
	return (
		<View style={styles.caption}>
			<Text role="heading" variant="button" isCentered numberOfLines={1} style={{ color }}>
				{card.name}
			</Text>
			<EncodedText card={card} color={color} text={maskWifiPassword(getEncodedText(card))} />
		</View>
	);
}

export function ViewerDetails({ card, color }: ViewerDetailsProps) {
	const { t } = useTranslation();
	const { clipboard } = useServices();
	const showToast = useToast();
	const isVisible = useIsScreenVisible();
	const [isRevealed, setIsRevealed] = useState(false);
	if (isRevealed && !isVisible) setIsRevealed(false);

	const text = getEncodedText(card);
	const maskedText = maskWifiPassword(text);
	const hasPassword = maskedText !== text;
	const buttonColors = { background: "transparent", content: color };

	function copyText() {
		clipboard.writeText(text).then(
			() => showToast(t("viewer.copied")),
			() => showToast(t("viewer.copyFailed")),
		);
	}

	return (
		<>
			<ScrollView
				tabIndex={0}
				persistentScrollbar
				style={styles.scroll}
				contentContainerStyle={[screenStyles.column, styles.text]}
			>
				<Text role="heading" variant="heading" isCentered style={{ color }}>
					{card.name}
				</Text>
				<Pressable accessible={false} tabIndex={-1} onPress={() => setIsRevealed(true)}>
					<EncodedText card={card} color={color} text={isRevealed ? text : maskedText} />
				</Pressable>
			</ScrollView>
			<View style={styles.actions}>
				{hasPassword && (
					<Button
						label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
						icon={isRevealed ? "hide" : "show"}
						variant="plain"
						colors={buttonColors}
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
				{/* Android previews the clipboard on screen, which would reveal a hidden password. */}
				{(isRevealed || !hasPassword) && (
					<Button
						label={t("viewer.copy")}
						icon="copy"
						variant="plain"
						colors={buttonColors}
						onPress={copyText}
					/>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	scroll: { flexGrow: 0 },
	text: { gap: 8 },
	actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 12 },
	caption: { gap: 2, paddingTop: 12, paddingHorizontal: 16 },
});
