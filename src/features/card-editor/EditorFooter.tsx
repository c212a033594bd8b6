import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { CodeThumbnail } from "@/components/cards/CodeThumbnail";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useIsShortWindow } from "@/components/ui/windowArea";
import type { WriteResult } from "@/stores/storage/persistence";
import { SIZES } from "@/theme/metrics";
import type { FieldName } from "./forms";
import type { CardForm } from "./useCardForm";

export type SaveFailure = Exclude<WriteResult, "saved">;

type EditorFooterProps = {
	form: CardForm;
	failure: SaveFailure | null;
	onSave(): void;
	/** Without it, there is no "Save and scan another". */
	onSaveAndScan: (() => void) | undefined;
};

/** Save, why it is disabled, and the code while the keyboard covers the preview. */
export function EditorFooter({ form, failure, onSave, onSaveAndScan }: EditorFooterProps) {
	const { t } = useTranslation();
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	const isShortWindow = useIsShortWindow();
	const { symbol, fgColor, bgColor } = form.preview;
	const [error] = form.errors;
	const isDisabled = error !== undefined;

	function getDisabledReason(): string | undefined {
		if (!error) return undefined;
		if (error.code === "formatRequired") return t("errors.formatRequired");
		// "Code" and "Background" are labels only on the colours page.
		if (error.code === "colorInvalid")
			return t("editor.correctField", { field: t("colors.title") });
		const action = error.choices ? "answer" : error.isIncomplete ? "complete" : "correct";
		return t(`editor.${action}Field`, { field: t(`fields.${error.field as FieldName}`) });
	}

	const reason = error && (
		<Text variant="caption" tone="textSecondary" isCentered style={isShortWindow && styles.fill}>
			{getDisabledReason()}
		</Text>
	);
	const scanButton = onSaveAndScan && (
		<Button
			label={t("editor.saveAndScan")}
			variant="plain"
			isDisabled={isDisabled}
			onPress={onSaveAndScan}
		/>
	);

	// In landscape everything shares one row, to leave the form some height.
	return (
		<>
			{failure && (
				<Banner title={t("editor.saveFailed")} message={t(`editor.saveFailures.${failure}`)} />
			)}
			{!isShortWindow && reason}
			<View style={styles.row}>
				{isShortWindow && (reason ?? scanButton)}
				{isKeyboardVisible && symbol && (
					<View accessible role="img" aria-label={t("editor.preview")}>
						<CodeThumbnail code={{ symbol, fgColor, bgColor }} size={SIZES.button} />
					</View>
				)}
				<Button
					label={t("editor.save")}
					isDisabled={isDisabled}
					onPress={onSave}
					style={styles.fill}
				/>
			</View>
			{!isShortWindow && scanButton}
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
	fill: { flex: 1 },
});
