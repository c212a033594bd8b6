import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { getInitials } from "@/domain/cards/cardName";
import { getContrastingColor } from "@/domain/colors";
import { BOX_SHADOWS } from "@/theme/metrics";

type CardAvatarProps = { name: string; accentColor: string; size?: number };

/** A card's initials on its accent colour. */
export function CardAvatar({ name, accentColor, size = 42 }: CardAvatarProps) {
	const shape = { width: size, height: size, borderRadius: size * 0.3 };
	const textStyle = {
		color: getContrastingColor(accentColor),
		fontSize: size * 0.37,
		lineHeight: size * 0.6,
	};
	return (
		<View aria-hidden style={[styles.avatar, shape, { backgroundColor: accentColor }]}>
			<Text variant="button" allowFontScaling={false} style={textStyle}>
				{getInitials(name)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	avatar: { alignItems: "center", justifyContent: "center", boxShadow: BOX_SHADOWS.edge },
});
