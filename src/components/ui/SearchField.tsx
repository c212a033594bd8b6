import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useBackHandler } from "./ScreenScope";
import { TextField } from "./TextField";

type SearchFieldProps = { query: string; onChange(query: string): void };

/** Back clears the query before it does anything else. */
export function SearchField({ query, onChange }: SearchFieldProps) {
	const { t } = useTranslation();
	const { textSecondary } = useColors();
	const clearQuery = () => onChange("");
	useBackHandler(clearQuery, query !== "");
	return (
		<TextField
			label={t("list.search")}
			variant="search"
			placeholder={t("list.search")}
			value={query}
			onChangeText={onChange}
			autoCapitalize="none"
			autoCorrect={false}
			autoComplete="off"
			enterKeyHint="search"
			leading={
				<View style={styles.icon}>
					<Icon name="search" color={textSecondary} />
				</View>
			}
			trailing={
				query !== "" && (
					<IconButton
						icon="close"
						label={t("list.clearSearch")}
						variant="plain"
						onPress={clearQuery}
					/>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({ icon: { paddingStart: 16, paddingEnd: 10 } });
