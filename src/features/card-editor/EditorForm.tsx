import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ColorsRow } from "@/components/cards/ColorsRow";
import { ActionRow, Panel, RowContent } from "@/components/ui/Panel";
import type { CardContent } from "@/domain/cards/cardSchema";
import { getCode } from "@/domain/cards/content";
import { describeContent } from "@/domain/cards/description";
import { getFirstLine } from "@/domain/text";
import { useServices } from "@/stores/AppContext";
import { AccentPicker } from "./AccentPicker";
import { ReplaceCodeSheet } from "./EditorSheets";
import { FormFieldList } from "./FormFieldList";
import { defineText, listFormFields, PROSE } from "./forms";
import { PreviewPanel } from "./PreviewPanel";
import type { CardForm } from "./useCardForm";

const NAME_FIELD = defineText("name", PROSE);

function RawContentRow({ content, onEdit }: { content: CardContent; onEdit(): void }) {
	const { t } = useTranslation();
	const title = t("editor.content");
	if (content.type === "barcode" && content.payload.value === "") {
		const subtitle = t("common.binaryData", { count: getCode(content).bytes.length });
		return <RowContent icon="lock" title={title} subtitle={subtitle} />;
	}
	return (
		<ActionRow
			icon={content.type}
			title={title}
			subtitle={describeContent(content)}
			isSingleLine
			isSubtitleLeftToRight={content.type !== "text"}
			onPress={onEdit}
		/>
	);
}

type EditorFormProps = {
	form: CardForm;
	isNew: boolean;
	onOpenColors(): void;
	onOpenExtras(): void;
};

/** The editor's main page. A scanned code's fields appear only once the user agrees to replace it. */
export function EditorForm({ form, isNew, onOpenColors, onOpenExtras }: EditorFormProps) {
	const { t } = useTranslation();
	const { system } = useServices();
	const [regionCode] = useState(system.getRegionCode);
	const { input, content } = form;
	// A draft can have replaced the code already, and typing the original again must not hide its fields.
	const [editStatus, setEditStatus] = useState<"locked" | "asking" | "unlocked">(
		content?.rawCode ? "locked" : "unlocked",
	);
	const rawContent = content?.rawCode && editStatus !== "unlocked" ? content : null;
	const contentFields = rawContent ? [] : listFormFields(input.type, input.payload, regionCode);

	// A new card starts at the first field that it lacks.
	const [focusedField] = useState(() => {
		const [error] = form.errors;
		if (!isNew || !error || error.choices) return undefined;
		return [NAME_FIELD, ...contentFields].find(({ name }) => name === error.field)?.name;
	});

	const extrasSummary = [
		getFirstLine(input.note),
		input.pin.trim() && t("fields.pin"),
		input.printedNumber.trim(),
		input.details?.length && t("editor.details"),
	].filter(Boolean);

	return (
		<>
			<FormFieldList
				fields={[NAME_FIELD, ...contentFields]}
				form={form}
				focusedField={focusedField}
			/>
			<PreviewPanel
				preview={form.preview}
				emptyIcon={input.type === "barcode" ? "barcode" : "qrCode"}
				rawFormat={content?.rawCode?.format}
			/>
			<AccentPicker
				value={input.accentColor}
				onChange={(accentColor) => form.updateInput({ accentColor })}
			/>
			<Panel>
				{rawContent && (
					<RawContentRow content={rawContent} onEdit={() => setEditStatus("asking")} />
				)}
				<ColorsRow title={t("colors.title")} colors={form.preview} onPress={onOpenColors} />
				<ActionRow
					icon="note"
					title={t("editor.extras")}
					subtitle={extrasSummary.join(" · ") || t("editor.noExtras")}
					isSingleLine
					onPress={onOpenExtras}
				/>
			</Panel>
			{editStatus === "asking" && (
				<ReplaceCodeSheet
					onConfirm={() => setEditStatus("unlocked")}
					onClose={() => setEditStatus("locked")}
				/>
			)}
		</>
	);
}
