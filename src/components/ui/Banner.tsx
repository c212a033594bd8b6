import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type BannerProps = {
	title: string;
	message?: string;
	tone?: "warning" | "accent";
	icon?: IconName;
	actions?: { label: string; onPress(): void }[];
	onDismiss?(): void;
};

export function Banner(props: BannerProps) {
	const { title, message, tone = "warning", icon = "warning", actions, onDismiss } = props;
	const { t } = useTranslation();
	const colors = useColors();
	const buttonColors = { background: "transparent", content: colors[tone] };
	useAnnouncement(message ? `${title}. ${message}` : title);
	return (
		<View role="alert" style={[styles.banner, { backgroundColor: colors[`${tone}Subtle`] }]}>
			<View style={styles.row}>
				<View style={styles.icon}>
					<Icon name={icon} size={18} color={colors[tone]} />
				</View>
				<View style={[styles.text, actions && styles.aboveActions]}>
					<Text variant="compactButton" tone={tone}>
						{title}
					</Text>
					{message && (
						<Text variant="caption" tone={tone}>
							{message}
						</Text>
					)}
				</View>
				{onDismiss && (
					<IconButton
						icon="close"
						label={t("common.dismiss")}
						colors={buttonColors}
						onPress={onDismiss}
					/>
				)}
			</View>
			<View style={styles.actions}>
				{actions?.map((action) => (
					<Button key={action.label} {...action} variant="plain" colors={buttonColors} />
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { alignSelf: "stretch", paddingStart: 14, borderRadius: CORNER_RADIUS.control },
	row: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
	// Level with the first line of the title.
	icon: { paddingTop: SIZES.gap + 1 },
	text: { flex: 1, gap: 2, paddingVertical: SIZES.gap, paddingEnd: 10 },
	aboveActions: { paddingBottom: 0 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "flex-end",
		paddingEnd: 8,
		columnGap: 8,
	},
});
