import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CardThumbnail, type DrawableCard } from "@/components/cards/CodeTile";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

type EditorFooterProps = {
	preview: DrawableCard | null;
	/** Why Save is disabled; null when it is enabled. */
	disabledReason: string | null;
	hasWriteFailed: boolean;
	onSave(): void;
	onHeightChange(height: number): void;
};

/** Stays above the keyboard, and then shows the code that the keyboard covers. */
export function EditorFooter(props: EditorFooterProps) {
	const { preview, disabledReason, hasWriteFailed, onSave, onHeightChange } = props;
	const { t } = useTranslation();
	const colors = useColors();
	const bottomInset = useSafeAreaInsets().bottom;
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	const borderColor = isKeyboardVisible ? colors.border : "transparent";
	return (
		<KeyboardStickyView offset={{ opened: bottomInset }}>
			<View
				style={[styles.footer, { backgroundColor: colors.background, borderColor }]}
				onLayout={(event) => onHeightChange(event.nativeEvent.layout.height - bottomInset)}
			>
				<ScreenFooter>
					{hasWriteFailed && (
						<Banner title={t("editor.saveFailed")} message={t("editor.saveFailedAdvice")} />
					)}
					{disabledReason && (
						<Text variant="caption" tone="textSecondary" isCentered>
							{disabledReason}
						</Text>
					)}
					<View style={styles.row}>
						{isKeyboardVisible && preview && (
							<View accessible role="img" aria-label={t("editor.preview")}>
								<CardThumbnail card={preview} size={SIZES.button} />
							</View>
						)}
						<Button
							label={t("editor.save")}
							isDisabled={disabledReason !== null}
							onPress={onSave}
							style={styles.save}
						/>
					</View>
				</ScreenFooter>
			</View>
		</KeyboardStickyView>
	);
}

const styles = StyleSheet.create({
	footer: { borderTopWidth: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
	save: { flex: 1 },
});
