import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { SymbolImage } from "@/components/cards/SymbolImage";
import { Text } from "@/components/ui/Text";
import type { Card } from "@/domain/cards/cardSchema";
import { getMinScanWidth } from "@/domain/symbols/symbolLayout";
import { SIZES } from "@/theme/metrics";
import type { ViewerLayout } from "./viewerLayout";

const REDUCED_SCALE = 0.55;

type ViewerCodeProps = {
	card: Card;
	layout: ViewerLayout;
	textColor: string;
	isReduced: boolean;
	onToggleSize(): void;
};

/** A tap switches to a smaller size, for scanners that cannot read a screen-wide code. */
export function ViewerCode({ card, layout, textColor, isReduced, onToggleSize }: ViewerCodeProps) {
	const { t } = useTranslation();
	const { codeWidth, codeHeight } = layout;
	const reducedWidth = Math.max(codeWidth * REDUCED_SCALE, getMinScanWidth(card.symbol));
	const width = isReduced ? Math.min(codeWidth, reducedWidth) : codeWidth;
	return (
		<Pressable
			role="button"
			aria-label={t("common.codeFor", { name: card.name })}
			accessibilityHint={t(isReduced ? "viewer.enlargeHint" : "viewer.reduceHint")}
			onPress={onToggleSize}
			style={[
				styles.code,
				{ width: codeWidth, minHeight: Math.max(codeHeight, SIZES.touchTarget) },
			]}
		>
			<SymbolImage
				symbol={card.symbol}
				color={card.fgColor}
				width={width}
				barHeight={(codeHeight * width) / codeWidth}
				fallback={
					<Text isCentered style={[styles.advice, { color: textColor }]}>
						{t("viewer.tooWide")}
					</Text>
				}
			/>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	code: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
	advice: { paddingHorizontal: SIZES.screenMargin },
});
