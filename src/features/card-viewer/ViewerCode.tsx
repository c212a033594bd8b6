import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { SymbolImage } from "@/components/cards/SymbolImage";
import { Text } from "@/components/ui/Text";
import type { Card } from "@/domain/cards/card";
import { getTotalColumnCount } from "@/domain/symbols/symbol";
import type { ViewerLayout } from "./viewerLayout";

const REDUCED_SCALE = 0.55;

type ViewerCodeProps = { card: Card; layout: ViewerLayout; textColor: string };

/** A tap switches to a smaller size, for scanners that cannot read a screen-wide code. */
export function ViewerCode({ card, layout, textColor }: ViewerCodeProps) {
	const { t } = useTranslation();
	const [isReduced, setIsReduced] = useState(false);
	const { codeWidth, barHeight } = layout;
	// Not below 1 dp per module, where a dense code could no longer be drawn.
	const reducedWidth = Math.min(
		codeWidth,
		Math.max(codeWidth * REDUCED_SCALE, getTotalColumnCount(card.symbol)),
	);
	const width = isReduced ? reducedWidth : codeWidth;
	return (
		<Pressable
			role="button"
			aria-label={t("common.codeFor", { name: card.name })}
			accessibilityHint={t(isReduced ? "viewer.enlargeHint" : "viewer.reduceHint")}
			onPress={() => setIsReduced(!isReduced)}
			style={[styles.code, { width: codeWidth, height: barHeight }]}
		>
			<SymbolImage
				symbol={card.symbol}
				color={card.fgColor}
				width={width}
				barHeight={(barHeight * width) / codeWidth}
				fallback={
					<Text isCentered style={{ color: textColor }}>
						{t("viewer.tooWide")}
					</Text>
				}
			/>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	code: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
});
