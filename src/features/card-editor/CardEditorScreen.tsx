import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { FormPage } from "@/components/ui/FormPage";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToast } from "@/components/ui/Toast";
import { useWriteFeedback } from "@/components/useWriteFeedback";
import { useHaptics, useRemainingCardCount, useStores } from "@/stores/AppContext";
import { EditorFooter, type SaveFailure } from "./EditorFooter";
import { EditorForm } from "./EditorForm";
import { DeleteSheet, DiscardSheet } from "./EditorSheets";
import { ColorsPage, ExtrasPage } from "./EditorSubpages";
import { useCardForm } from "./useCardForm";
import { useDraftPersistence } from "./useDraftPersistence";
import { type EditorTarget, useEditorSession } from "./useEditorSession";

type CardEditorScreenProps = {
	target: EditorTarget;
	onClose(): void;
	onSaved(cardId: string): void;
	/** Follows a save, in place of `onSaved`. Only a scanned card offers it. */
	onScanAnother?(): void;
	onDeleted(): void;
	onLimitReached(): void;
};

export function CardEditorScreen(props: CardEditorScreenProps) {
	const { target, onClose, onSaved, onScanAnother, onDeleted, onLimitReached } = props;
	const { t } = useTranslation();
	const { cards, drafts } = useStores();
	const playHaptic = useHaptics();
	const showToast = useToast();
	const reportWrite = useWriteFeedback();
	const { cardId, savedCard, baseline, initialInput, hasDraft } = useEditorSession(target);
	const form = useCardForm(baseline, initialInput, savedCard);
	const [canAddAnother] = useState(useRemainingCardCount() > 1);
	const [subpage, setSubpage] = useState<"colors" | "extras" | null>(null);
	const [openSheet, setOpenSheet] = useState<"delete" | "discard" | null>(null);
	const [failure, setFailure] = useState<SaveFailure | null>(null);
	const [isDraftRestored, setIsDraftRestored] = useState(hasDraft && savedCard !== undefined);
	const hasExitedRef = useRef(false);
	const [hasExited, setHasExited] = useState(false);

	// A scanned or shared code is unsaved input even before it is edited.
	const isUnsaved = form.isDirty || target.origin !== undefined;
	useDraftPersistence(
		cardId,
		savedCard?.updatedAt ?? null,
		isUnsaved && !hasExited ? form.input : null,
	);

	/** A second tap can arrive before the screen has re-rendered, and would close another one. */
	function exitOnce(onExit: () => void) {
		if (hasExitedRef.current) return;
		hasExitedRef.current = true;
		setHasExited(true);
		drafts.getState().deleteDraft(cardId);
		setOpenSheet(null);
		Keyboard.dismiss();
		onExit();
	}

	function saveCard(onExit: () => void) {
		const encodedCard = form.encodeInput();
		if (!encodedCard) return;
		const result = cards.getState().saveCard(cardId, encodedCard);
		if (result === "limitReached") return onLimitReached();
		if (result !== "saved") return setFailure(result);
		playHaptic("confirm");
		// The next screen can be the scanner or another editor, which do not show the new card.
		if (target.origin) showToast(t("import.imported", { count: 1 }));
		exitOnce(onExit);
	}

	function deleteCard() {
		setOpenSheet(null);
		if (reportWrite(cards.getState().deleteCard(cardId))) exitOnce(onDeleted);
	}

	function restoreSavedValues() {
		form.resetInput();
		setIsDraftRestored(false);
	}

	function showSubpage(name: typeof subpage) {
		Keyboard.dismiss();
		setSubpage(name);
	}

	const { type, originalContent } = form.input;
	const title =
		!savedCard && originalContent
			? t(target.origin === "import" ? "editor.importedTitle" : "editor.scannedTitle")
			: t(`types.${type}.${savedCard ? "editTitle" : "newTitle"}`);
	const canScanAnother = target.origin === "scan" && canAddAnother && onScanAnother;

	const footer = (
		<EditorFooter
			form={form}
			failure={failure}
			onSave={() => saveCard(() => onSaved(cardId))}
			onSaveAndScan={canScanAnother ? () => saveCard(onScanAnother) : undefined}
		/>
	);

	return (
		<Screen>
			{/* It stays mounted under a subpage, and so keeps its scroll position. */}
			<View style={subpage ? styles.hidden : styles.fill}>
				<ScreenHeader
					title={title}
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
				<FormPage footer={footer}>
					{isDraftRestored && (
						<Banner
							tone="accent"
							icon="draft"
							title={t("editor.draftRestored")}
							actions={[{ label: t("editor.useSavedValues"), onPress: restoreSavedValues }]}
						/>
					)}
					<EditorForm
						// The saved values can hold a scanned code, whose fields are locked again.
						key={String(isDraftRestored)}
						form={form}
						isNew={!savedCard}
						onOpenColors={() => showSubpage("colors")}
						onOpenExtras={() => showSubpage("extras")}
					/>
				</FormPage>
			</View>
			{subpage === "colors" && <ColorsPage form={form} onDone={() => showSubpage(null)} />}
			{subpage === "extras" && <ExtrasPage form={form} onDone={() => showSubpage(null)} />}
			{openSheet === "delete" && savedCard && (
				<DeleteSheet card={savedCard} onConfirm={deleteCard} onClose={() => setOpenSheet(null)} />
			)}
			{openSheet === "discard" && (
				<DiscardSheet onConfirm={() => exitOnce(onClose)} onClose={() => setOpenSheet(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: "none" } });
