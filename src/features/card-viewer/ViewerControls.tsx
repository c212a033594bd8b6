import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SIZES } from "@/theme/metrics";
import type { ViewerColors } from "./viewerColors";

type ActionProps = { colors: ViewerColors; onAddWidget(): void; onShare(): void };

type ViewerToolbarProps = ActionProps & {
	isVertical: boolean;
	/** Adds the two actions as icons, where `ViewerActionRow` has no space. */
	hasActions: boolean;
	onClose(): void;
	onEdit(): void;
	/** Undefined for a QR code. */
	onRotate: (() => void) | undefined;
};

export function ViewerToolbar(props: ViewerToolbarProps) {
	const { isVertical, hasActions, onClose, onEdit, onRotate, onAddWidget, onShare } = props;
	const { t } = useTranslation();
	const { tintedButton, filledButton } = props.colors;
	return (
		<View style={isVertical ? styles.verticalToolbar : styles.toolbar}>
			<IconButton icon="close" label={t("common.close")} colors={tintedButton} onPress={onClose} />
			<View style={styles.spacer} />
			{onRotate && (
				<IconButton
					icon="rotate"
					label={t("viewer.rotate")}
					colors={tintedButton}
					onPress={onRotate}
				/>
			)}
			<IconButton icon="edit" label={t("common.edit")} colors={tintedButton} onPress={onEdit} />
			{hasActions && (
				<>
					<IconButton
						icon="pin"
						label={t("widget.addToHomeScreen")}
						colors={tintedButton}
						onPress={onAddWidget}
					/>
					<IconButton
						icon="share"
						label={t("viewer.share")}
						colors={filledButton}
						onPress={onShare}
					/>
				</>
			)}
		</View>
	);
}

export function ViewerActionRow({ colors, onAddWidget, onShare }: ActionProps) {
	const { t } = useTranslation();
	return (
		<View style={styles.actions}>
			<Button
				label={t("widget.addToHomeScreen")}
				icon="pin"
				variant="secondary"
				colors={colors.tintedButton}
				onPress={onAddWidget}
				style={styles.addAction}
			/>
			<Button
				label={t("viewer.share")}
				icon="share"
				variant="secondary"
				colors={colors.filledButton}
				onPress={onShare}
				style={styles.shareAction}
			/>
		</View>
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
	spacer: { flex: 1 },
	actions: { flexDirection: "row", gap: 10 },
	addAction: { flex: 3 },
	shareAction: { flex: 2 },
});
