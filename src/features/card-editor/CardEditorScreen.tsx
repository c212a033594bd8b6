import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { ColorFields } from "@/components/cards/ColorFields";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, screenStyles } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionLabel } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import type { CardInput } from "@/domain/cards/cardInput";
import type { CardType } from "@/domain/cards/payload";
import { useCard, useHaptics, useServices, useSettings, useStores } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { EditorFooter } from "./EditorFooter";
import { DeleteSheet, DiscardSheet } from "./EditorSheets";
import { FormFieldList } from "./FormFieldList";
import { type FieldName, FORMS, NAME_FIELD } from "./forms";
import { PreviewPanel } from "./PreviewPanel";
import { useCardForm } from "./useCardForm";
import { useDraftPersistence } from "./useDraftPersistence";

/** Leaves the focused field's error line visible above the footer. */
const MESSAGE_CLEARANCE = 48;

export type EditorTarget = {
	type: CardType;
	/** Absent for a new card. */
	cardId?: string;
	/** Scanned values to start with. Without them, the editor continues any draft of the card. */
	input?: Partial<CardInput>;
};

type CardEditorScreenProps = EditorTarget & {
	onClose(): void;
	onSaved(cardId: string): void;
	onDeleted(cardId: string): void;
	onLimitReached(): void;
};

export function CardEditorScreen(props: CardEditorScreenProps) {
	const { type, onClose, onSaved, onDeleted, onLimitReached } = props;
	const { t } = useTranslation();
	const { system } = useServices();
	const { cards, drafts } = useStores();
	const { defaultFg, defaultBg } = useSettings();
	const playHaptic = useHaptics();
	const showToast = useToast();
	const [cardId] = useState(() => props.cardId ?? system.createUuid());
	// Read once, so that the screen does not change while it animates out after Save or Delete.
	const [savedCard] = useState(useCard(cardId));
	const [initialInput] = useState(
		() => props.input ?? drafts.getState().drafts.find((draft) => draft.cardId === cardId)?.input,
	);
	const [openSheet, setOpenSheet] = useState<"delete" | "discard" | null>(null);
	const [hasWriteFailed, setHasWriteFailed] = useState(false);
	const [footerHeight, setFooterHeight] = useState(0);
	const [hasExited, setHasExited] = useState(false);
	const exitGuardRef = useRef(false);

	const defaultColors = { fgColor: defaultFg, bgColor: defaultBg };
	const form = useCardForm({ type, savedCard, defaultColors, initialInput });
	const { fgColor, bgColor } = form.input;
	const fields = [NAME_FIELD, ...FORMS[type](form.input.payload)];
	useDraftPersistence(cardId, form.isDirty && !hasExited ? form.input : null);

	/** A second tap can arrive before the screen has re-rendered. */
	function exitOnce(onExit: () => void) {
		if (exitGuardRef.current) return;
		exitGuardRef.current = true;
		setHasExited(true);
		setOpenSheet(null);
		Keyboard.dismiss();
		onExit();
	}

	function saveCard() {
		const encodedCard = form.encodeInput();
		if (!encodedCard) return;
		const result = cards.getState().saveCard(cardId, encodedCard);
		setHasWriteFailed(result === "writeFailed");
		if (result === "limitReached") onLimitReached();
		if (result !== "saved") return;
		playHaptic("confirm");
		exitOnce(() => onSaved(cardId));
	}

	function deleteCard() {
		setOpenSheet(null);
		if (cards.getState().deleteCard(cardId)) exitOnce(() => onDeleted(cardId));
		else showToast(t("common.writeFailed"));
	}

	function getDisabledReason(): string | null {
		const [error] = form.errors;
		if (!error) return null;
		const field = fields.find(({ name }) => name === error.field);
		const labelKey = (field?.kind === "text" && field.labelKey) || (error.field as FieldName);
		return t(error.isIncomplete ? "editor.completeField" : "editor.correctField", {
			field: t(`fields.${labelKey}`),
		});
	}

	return (
		<Screen>
			<ScreenHeader
				title={t(`types.${type}.${savedCard ? "editTitle" : "newTitle"}`)}
				onBack={() => (form.isDirty ? setOpenSheet("discard") : exitOnce(onClose))}
				action={
					savedCard && (
						<IconButton
							icon="delete"
							label={t("editor.deleteCard")}
							variant="destructive"
							onPress={() => setOpenSheet("delete")}
						/>
					)
				}
			/>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + MESSAGE_CLEARANCE}
				keyboardShouldPersistTaps="handled"
			>
				<View style={[screenStyles.column, styles.form]}>
					<FormFieldList fields={fields} form={form} />
					<PreviewPanel type={type} preview={form.preview.card} colors={form.preview.colors} />
					<SectionLabel>{t("colors.title")}</SectionLabel>
					<ColorFields value={{ fgColor, bgColor }} onChange={form.updateInput} />
				</View>
			</KeyboardAwareScrollView>
			<EditorFooter
				preview={form.preview.card}
				disabledReason={getDisabledReason()}
				hasWriteFailed={hasWriteFailed}
				onSave={saveCard}
				onHeightChange={setFooterHeight}
			/>
			{openSheet === "delete" && savedCard && (
				<DeleteSheet card={savedCard} onConfirm={deleteCard} onClose={() => setOpenSheet(null)} />
			)}
			{openSheet === "discard" && (
				<DiscardSheet onConfirm={() => exitOnce(onClose)} onClose={() => setOpenSheet(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	form: { gap: 14, paddingTop: 4, paddingBottom: SIZES.screenMargin },
});
