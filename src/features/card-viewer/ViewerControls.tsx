import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonColors } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFooter } from "@/components/ui/Screen";
import { useIsNarrowWindow } from "@/components/ui/windowArea";
import { SIZES } from "@/theme/metrics";

type ViewerToolbarProps = {
	colors: ButtonColors;
	isVertical: boolean;
	onClose(): void;
	/** Each of these two has a button only when it is given. */
	onRotate: (() => void) | undefined;
	onShare: (() => void) | undefined;
	onEdit(): void;
	onOpenMenu(): void;
};

export function ViewerToolbar(props: ViewerToolbarProps) {
	const { colors, isVertical, onClose, onRotate, onShare, onEdit, onOpenMenu } = props;
	const { t } = useTranslation();
	return (
		<View style={isVertical ? styles.verticalToolbar : styles.toolbar}>
			<IconButton icon="close" label={t("common.close")} colors={colors} onPress={onClose} />
			<View style={styles.spacer} />
			{onRotate && (
				<IconButton icon="rotate" label={t("viewer.rotate")} colors={colors} onPress={onRotate} />
			)}
			{onShare && (
				<IconButton icon="share" label={t("viewer.share")} colors={colors} onPress={onShare} />
			)}
			<IconButton icon="edit" label={t("common.edit")} colors={colors} onPress={onEdit} />
			<IconButton icon="menu" label={t("viewer.more")} colors={colors} onPress={onOpenMenu} />
		</View>
	);
}

type ViewerFooterProps = {
	colors: ButtonColors;
	/** Undefined when the action is in the menu. */
	onAddWidget: (() => void) | undefined;
	onShare(): void;
};

export function ViewerFooter({ colors, onAddWidget, onShare }: ViewerFooterProps) {
	const { t } = useTranslation();
	const isNarrow = useIsNarrowWindow();
	return (
		<ScreenFooter>
			<View style={styles.actions}>
				{onAddWidget && (
					<Button
						label={t("widget.addToHomeScreen")}
						icon="pin"
						variant="secondary"
						colors={colors}
						onPress={onAddWidget}
						style={styles.addAction}
					/>
				)}
				{onAddWidget && isNarrow ? (
					<IconButton icon="share" label={t("viewer.share")} colors={colors} onPress={onShare} />
				) : (
					<Button
						label={t("viewer.share")}
						icon="share"
						variant="secondary"
						colors={colors}
						onPress={onShare}
						style={styles.shareAction}
					/>
				)}
			</View>
		</ScreenFooter>
	);
}

const styles = StyleSheet.create({
	toolbar: {
		height: SIZES.header,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: SIZES.screenMargin,
	},
	verticalToolbar: {
		width: SIZES.header,
		alignItems: "center",
		gap: 8,
		paddingVertical: SIZES.gap,
	},
	spacer: { flex: 1, marginHorizontal: -4 },
	actions: { flexDirection: "row", alignItems: "center", gap: 10 },
	addAction: { flexGrow: 1, flexShrink: 1 },
	shareAction: { flexGrow: 2 },
});
