import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ColorFields } from "@/components/cards/ColorFields";
import { Button } from "@/components/ui/Button";
import { FormPage } from "@/components/ui/FormPage";
import { IconButton } from "@/components/ui/IconButton";
import { Panel, RowContent } from "@/components/ui/Panel";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionLabel, Text } from "@/components/ui/Text";
import { FormFieldList } from "./FormFieldList";
import { defineText, PROSE, VERBATIM } from "./forms";
import { PreviewPanel } from "./PreviewPanel";
import type { CardForm } from "./useCardForm";

const EXTRA_FIELDS = [
	defineText("printedNumber", VERBATIM, {
		isOptional: true,
		isMonospace: true,
		placeholderKey: "printedNumber",
	}),
	defineText("pin", VERBATIM, { isOptional: true, secretKind: "Pin" }),
	defineText("note", { ...PROSE, multiline: true }, { isOptional: true }),
];

type SubpageProps = { form: CardForm; onDone(): void };

/** Its changes belong to the editor's input, so Back and Done both keep them. */
function Subpage({
	title,
	onDone,
	children,
}: {
	title: string;
	onDone(): void;
	children: ReactNode;
}) {
	const { t } = useTranslation();
	return (
		<>
			<ScreenHeader title={title} onBack={onDone} />
			<FormPage footer={<Button label={t("common.done")} onPress={onDone} />}>{children}</FormPage>
		</>
	);
}

export function ColorsPage({ form, onDone }: SubpageProps) {
	const { t } = useTranslation();
	const { type, fgColor, bgColor } = form.input;
	return (
		<Subpage title={t("colors.title")} onDone={onDone}>
			<PreviewPanel preview={form.preview} emptyIcon={type === "barcode" ? "barcode" : "qrCode"} />
			<ColorFields value={{ fgColor, bgColor }} onChange={form.updateInput} />
		</Subpage>
	);
}

export function ExtrasPage({ form, onDone }: SubpageProps) {
	const { t } = useTranslation();
	const { details = [] } = form.input;
	return (
		<Subpage title={t("editor.extras")} onDone={onDone}>
			<Text tone="textSecondary" isCentered>
				{t("editor.extrasDetail")}
			</Text>
			<FormFieldList fields={EXTRA_FIELDS} form={form} />
			{details.length > 0 && <SectionLabel>{t("editor.details")}</SectionLabel>}
			<Panel>
				{details.map((detail, index) => (
					<RowContent
						// biome-ignore lint/suspicious/noArrayIndexKey: details can repeat, and the rows have no state.
						key={index}
						title={detail.value}
						subtitle={detail.label}
						trailing={
							<IconButton
								icon="close"
								label={t("editor.removeDetail", { label: detail.label || detail.value })}
								variant="plain"
								onPress={() =>
									form.updateInput({ details: details.filter((other) => other !== detail) })
								}
							/>
						}
					/>
				))}
			</Panel>
		</Subpage>
	);
}
