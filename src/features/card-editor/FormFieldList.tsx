import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, useWindowDimensions, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FieldLabel, FieldMessage } from "@/components/ui/TextField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { getCardName } from "@/domain/cards/cardInput";
import type { FieldError, FieldNotice } from "@/domain/cards/validation";
import { FormatPicker } from "./FormatPicker";
import { FormTextField } from "./FormTextField";
import type { FieldDescriptor, FieldName, OptionName, TextFieldDescriptor } from "./forms";
import { QuestionPrompt } from "./QuestionPrompt";
import type { CardForm } from "./useCardForm";

/** In dp at the default font scale. */
const NARROW_FIELD_WIDTH = 150;

/** The text fields that are the card's own, and not its payload's. */
const CARD_FIELDS = ["name", "note", "pin", "printedNumber"] as const;

type FormFieldListProps = {
	fields: FieldDescriptor[];
	form: CardForm;
	/** The field that takes the keyboard when the list appears. */
	focusedField?: FieldName;
};

export function FormFieldList({ fields, form, focusedField }: FormFieldListProps) {
	const { t } = useTranslation();
	const { fontScale } = useWindowDimensions();
	const inputsRef = useRef<Partial<Record<FieldName, TextInput | null>>>({});
	const textFields = fields.filter((field) => field.kind === "text");
	const { input } = form;

	function renderTextField(field: TextFieldDescriptor, error: FieldError | undefined) {
		const { name } = field;
		const cardField = CARD_FIELDS.find((candidate) => candidate === name);
		const nextField = textFields[textFields.indexOf(field) + 1];
		const cardValue = cardField === "name" ? getCardName(input) : cardField && input[cardField];
		return (
			<FormTextField
				ref={(element) => {
					inputsRef.current[name] = element;
				}}
				field={field}
				autoFocus={name === focusedField}
				value={cardValue ?? String(input.payload[name] ?? "")}
				error={error && t(`errors.${error.code}`, { replace: error.params })}
				onChange={(value) => (cardField ? form.updateInput : form.updatePayload)({ [name]: value })}
				onBlur={() => form.markBlurred(name)}
				onNext={nextField && (() => inputsRef.current[nextField.name]?.focus())}
			/>
		);
	}

	function renderControl(field: FieldDescriptor, error: FieldError | undefined) {
		if (field.kind === "text") return renderTextField(field, error);
		if (field.kind === "format") return <FormatPicker form={form} />;
		const label = t(`fields.${field.name}`);
		const onChange = (value: string | boolean) => form.updatePayload({ [field.name]: value });
		if (field.kind === "toggle") {
			return (
				<View style={styles.toggle}>
					<ToggleRow title={label} isOn={input.payload[field.name] === true} onChange={onChange} />
				</View>
			);
		}
		return (
			<>
				<FieldLabel label={label} />
				<SegmentedControl
					label={label}
					options={field.options}
					getOptionLabel={(option) => t(`options.${option}`)}
					// A draft of storage format 1 has no payment method, and holds a raw string.
					value={(input.payload[field.name] ?? "other") as OptionName}
					onChange={onChange}
				/>
			</>
		);
	}

	function renderNotice({ code, suggestion }: FieldNotice) {
		const message = t(`notices.${code}`);
		if (!suggestion) return <FieldMessage key={code} tone="warning" message={message} />;
		const action = { label: t("editor.useUpcA"), onPress: () => form.updatePayload(suggestion) };
		return <Banner key={code} icon="info" title={message} actions={[action]} />;
	}

	function renderField(field: FieldDescriptor) {
		const isOwn = (item: { field: string }) => item.field === field.name;
		const error = form.visibleErrors.find(isOwn);
		const { suggestion } = error ?? {};
		const isNarrow = field.kind === "text" && field.isNarrow;
		return (
			<View
				key={field.name}
				style={[styles.field, { flexBasis: isNarrow ? NARROW_FIELD_WIDTH * fontScale : "100%" }]}
			>
				{renderControl(field, error)}
				{suggestion && (
					<Button
						label={t(suggestion.method === "bank" ? "editor.useBankForm" : "editor.useUpiForm")}
						variant="secondary"
						onPress={() => form.updatePayload(suggestion)}
					/>
				)}
				{form.questions.filter(isOwn).map((question) => (
					<QuestionPrompt key={question.code} question={question} onSelect={form.selectChoice} />
				))}
				{form.notices.filter(isOwn).map(renderNotice)}
			</View>
		);
	}

	return <View style={styles.list}>{fields.map(renderField)}</View>;
}

const styles = StyleSheet.create({
	list: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 14 },
	field: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 6 },
	// Aligns a panel row's text with the field labels.
	toggle: { marginHorizontal: -10, marginVertical: -8 },
});
