import { StyleSheet, View } from "react-native";
import { CORNER_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { useIsRightToLeft } from "./direction";
import { ICONS, type IconName } from "./icons";
import { VIEWER_ICONS } from "./viewerIcons";

/** These point along the reading direction, so they are mirrored in a right-to-left language. */
const DIRECTIONAL_ICONS: IconName[] = ["back", "chevron"];

function isViewerIcon(name: IconName): name is keyof typeof VIEWER_ICONS {
	return name in VIEWER_ICONS;
}

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color }: IconProps) {
	const colors = useColors();
	const Glyph = isViewerIcon(name) ? VIEWER_ICONS[name] : ICONS[name];
	const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(name);
	return (
		<View aria-hidden style={isMirrored && styles.mirrored}>
			<Glyph size={size} color={color ?? colors.textPrimary} strokeWidth={1.9} />
		</View>
	);
}

type IconBoxProps = { name: IconName; size?: number; isAccented?: boolean };

export function IconBox({ name, size = 38, isAccented = false }: IconBoxProps) {
	const colors = useColors();
	const backgroundColor = isAccented ? colors.accentSubtle : colors.surfaceMuted;
	const borderRadius = Math.max(CORNER_RADIUS.iconBox, size * 0.3);
	return (
		<View style={[styles.box, { width: size, height: size, borderRadius, backgroundColor }]}>
			<Icon
				name={name}
				size={Math.round(size / 2)}
				color={isAccented ? colors.accent : undefined}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	box: { alignItems: "center", justifyContent: "center" },
	mirrored: { transform: [{ scaleX: -1 }] },
});
