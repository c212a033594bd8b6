import { type ReactNode, useRef } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";
import { screenStyles } from "@/components/ui/Screen";
import type { Card } from "@/domain/cards/cardSchema";
import type { CardValue } from "@/domain/cards/description";
import { CORNER_RADIUS } from "@/theme/metrics";
import { EncodedText } from "./EncodedText";
import { ValueRow } from "./ValueRow";
import type { ViewerColors } from "./viewerColors";

type ViewerDetailsProps = {
	card: Card;
	values: CardValue[];
	colors: ViewerColors;
	caption: ReactNode;
};

/** Everything under the code. It scrolls, and the code does not. */
export function ViewerDetails({ card, values, colors, caption }: ViewerDetailsProps) {
	const scrollRef = useRef<ScrollView>(null);
	const measurementsRef = useRef({ viewportHeight: 0, panelTop: 0 });

	/** Shows as much as fits of what a tap has revealed, starting from its top. */
	function scrollIntoView({ y: top, height }: LayoutRectangle, parentTop = 0) {
		const y = parentTop + top + Math.min(0, height - measurementsRef.current.viewportHeight);
		if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
	}

	return (
		<ScrollView
			ref={scrollRef}
			tabIndex={0}
			persistentScrollbar
			onLayout={({ nativeEvent }) => {
				measurementsRef.current.viewportHeight = nativeEvent.layout.height;
			}}
			style={styles.scroll}
			contentContainerStyle={screenStyles.column}
		>
			{caption}
			{values.length > 0 && (
				<View
					onLayout={({ nativeEvent }) => {
						measurementsRef.current.panelTop = nativeEvent.layout.y;
					}}
					style={[styles.panel, { backgroundColor: colors.panel }]}
				>
					{values.map((value, index) => (
						<ValueRow
							// biome-ignore lint/suspicious/noArrayIndexKey: imported labels can repeat, and the rows never move.
							key={index}
							value={value}
							colors={colors}
							hasSeparator={index > 0}
							onRevealed={(layout) => scrollIntoView(layout, measurementsRef.current.panelTop)}
						/>
					))}
				</View>
			)}
			<EncodedText
				card={card}
				values={values}
				color={colors.secondaryText}
				onExpanded={scrollIntoView}
			/>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroll: { flexGrow: 0 },
	panel: { marginTop: 8, borderRadius: CORNER_RADIUS.panel },
});
