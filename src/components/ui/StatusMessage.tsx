import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { IconBox } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useWindowArea } from "./windowArea";

// In dp at the default font scale. The graphic and the spacing give way before the text and buttons.
const MIN_GRAPHIC_HEIGHT = 480;
const MIN_RAISED_HEIGHT = 680;

type StatusMessageProps = {
	title: string;
	message?: string;
	icon?: IconName;
	/** Shown in place of an icon. */
	illustration?: ReactNode;
	/** The buttons that say what to do next. */
	children?: ReactNode;
};

/** An empty, error or result state, centred in the space that it is given. */
export function StatusMessage({
	title,
	message,
	icon,
	illustration,
	children,
}: StatusMessageProps) {
	const { height, fontScale } = useWindowArea();
	const graphic = icon ? <IconBox name={icon} size={64} /> : illustration;
	useAnnouncement(title);
	return (
		<View style={[styles.container, height / fontScale >= MIN_RAISED_HEIGHT && styles.raised]}>
			{height / fontScale >= MIN_GRAPHIC_HEIGHT && <View style={styles.graphic}>{graphic}</View>}
			<Text role="heading" variant="heading" isCentered>
				{title}
			</Text>
			{message && (
				<Text tone="textSecondary" isCentered style={styles.message}>
					{message}
				</Text>
			)}
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

export function LoadingMessage({
	title,
	children,
}: Pick<StatusMessageProps, "title" | "children">) {
	const indicator = <ActivityIndicator aria-hidden size="large" color={useColors().accent} />;
	return (
		<StatusMessage illustration={indicator} title={title}>
			{children}
		</StatusMessage>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
	},
	// The optical centre is above the geometric one.
	raised: { paddingTop: SIZES.gap, paddingBottom: 64 },
	graphic: { marginBottom: SIZES.gap },
	message: { maxWidth: 320 },
	actions: { width: "100%", maxWidth: 260, gap: 8, marginTop: SIZES.screenMargin },
});
