import { StyleSheet, View } from "react-native";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { Panel, RowContent } from "./Panel";
import { Text } from "./Text";

export function NumberedSteps({ steps }: { steps: string[] }) {
	const backgroundColor = useColors().accentSubtle;
	return (
		<Panel>
			{steps.map((step, index) => (
				<RowContent
					key={step}
					title={step}
					leading={
						<View style={[styles.number, { backgroundColor }]}>
							<Text variant="button" tone="accent" maxFontSizeMultiplier={1.4}>
								{index + 1}
							</Text>
						</View>
					}
				/>
			))}
		</Panel>
	);
}

const styles = StyleSheet.create({
	number: {
		width: 38,
		height: 38,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: CORNER_RADIUS.iconBox,
	},
});
