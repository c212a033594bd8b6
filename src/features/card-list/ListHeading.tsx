import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenTitle } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { FREE_CARD_LIMIT } from "@/domain/entitlement/limits";
import { useIsPro } from "@/stores/AppContext";
import { useColors } from "@/theme/ThemeContext";

export function ListHeading({ cardCount, onReorder }: { cardCount: number; onReorder(): void }) {
	const { t } = useTranslation();
	const isPro = useIsPro();
	return (
		<View style={styles.heading}>
			<View style={styles.title}>
				<ScreenTitle>{t("list.title")}</ScreenTitle>
			</View>
			{!isPro && (
				<Text
					variant="code"
					tone="textSecondary"
					accessibilityHint={t("list.countHint", { used: cardCount, limit: FREE_CARD_LIMIT })}
					style={styles.count}
				>
					{`${cardCount}/${FREE_CARD_LIMIT}`}
				</Text>
			)}
			{cardCount > 1 && (
				<IconButton icon="reorder" label={t("order.title")} variant="plain" onPress={onReorder} />
			)}
		</View>
	);
}

export function CardSearchField({
	query,
	onChange,
}: {
	query: string;
	onChange(query: string): void;
}) {
	const { t } = useTranslation();
	const { textSecondary } = useColors();
	return (
		<TextField
			label={t("list.search")}
			isLabelHidden
			placeholder={t("list.search")}
			value={query}
			onChangeText={onChange}
			autoCapitalize="none"
			autoCorrect={false}
			autoComplete="off"
			enterKeyHint="search"
			leading={
				<View style={styles.searchIcon}>
					<Icon name="search" color={textSecondary} />
				</View>
			}
			trailing={
				query !== "" && (
					<IconButton
						icon="close"
						label={t("list.clearSearch")}
						variant="plain"
						onPress={() => onChange("")}
					/>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center" },
	title: { flex: 1 },
	count: { paddingHorizontal: 4, fontSize: 15 },
	searchIcon: { paddingLeft: 16, paddingRight: 10 },
});
