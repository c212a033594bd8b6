import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ActionRow, PanelItem } from "@/components/ui/Panel";
import { Screen, screenStyles, useBottomPadding } from "@/components/ui/Screen";
import { ScreenHeader, ScreenTitle } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import credits from "./credits.json";

type Library = (typeof credits.libraries)[number];

/** Libraries share the paragraphs of their licences, which `npm run credits` stores once. */
function getLicenseText({ paragraphIndexes }: Library): string {
	return paragraphIndexes.map((index) => credits.paragraphs[index]).join("\n\n");
}

function LibraryRow({ library }: { library: Library }) {
	const { textSecondary } = useColors();
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<>
			<ActionRow
				title={library.name}
				subtitle={library.license}
				trailing={
					<Icon name={isExpanded ? "chevronUp" : "chevronDown"} size={18} color={textSecondary} />
				}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<Text
					variant="caption"
					tone="textSecondary"
					style={[styles.licenseText, { direction: "ltr" }]}
				>
					{getLicenseText(library)}
				</Text>
			)}
		</>
	);
}

export function CreditsScreen({ onClose }: { onClose(): void }) {
	const { t } = useTranslation();
	const paddingBottom = useBottomPadding();
	return (
		<Screen>
			<ScreenHeader onBack={onClose} />
			<FlatList
				data={credits.libraries}
				keyExtractor={({ name }) => name}
				renderItem={({ item, index }) => (
					<PanelItem index={index} itemCount={credits.libraries.length}>
						<LibraryRow library={item} />
					</PanelItem>
				)}
				ListHeaderComponent={<ScreenTitle>{t("credits.title")}</ScreenTitle>}
				ListHeaderComponentStyle={styles.header}
				contentContainerStyle={[screenStyles.column, { paddingBottom }]}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { paddingBottom: SIZES.gap },
	licenseText: { paddingHorizontal: 14, paddingBottom: 14 },
});
