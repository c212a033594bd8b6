import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FieldLabel, FieldMessage } from "@/components/ui/TextField";
import { ToggleRow } from "@/components/ui/ToggleRow";
import type { FieldNotice } from "@/domain/cards/validation";
import { FormTextField } from "./FormTextField";
import type { FieldDescriptor, OptionName, TextFieldDescriptor } from "./forms";
import type { CardForm } from "./useCardForm";

export function FormFieldList({ fields, form }: { fields: FieldDescriptor[]; form: CardForm }) {
	const { t } = useTranslation();
	const [inputsByName] = useState(() => new Map<string, TextInput | null>());
	const textFields = fields.filter((field) => field.kind === "text");
	const { name: cardName, payload } = form.input;

	function renderTextField(field: TextFieldDescriptor) {
		const { name } = field;
		const error = form.visibleErrors.find((candidate) => candidate.field === name);
		const nextField = textFields[textFields.indexOf(field) + 1];
		return (
			<FormTextField
				ref={(input) => void inputsByName.set(name, input)}
				field={field}
				value={name === "name" ? cardName : String(payload[name] ?? "")}
				error={error && t(`errors.${error.code}`, { replace: error.params })}
				onChange={(value) =>
					name === "name"
						? form.updateInput({ name: value })
						: form.updatePayload({ [name]: value })
				}
				onBlur={() => form.markBlurred(name)}
				onNext={nextField && (() => inputsByName.get(nextField.name)?.focus())}
			/>
		);
	}

	function renderControl(field: FieldDescriptor) {
		if (field.kind === "text") return renderTextField(field);
		const label = t(`fields.${field.name}`);
		const onChange = (value: string | boolean) => form.updatePayload({ [field.name]: value });
		if (field.kind === "toggle") {
			return (
				<View style={styles.toggle}>
					<ToggleRow title={label} isOn={payload[field.name] === true} onChange={onChange} />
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
					value={payload[field.name] as OptionName}
					onChange={onChange}
				/>
			</>
		);
	}

	function renderNotice({ code, suggestion }: FieldNotice) {
		const message = t(`notices.${code}`);
		if (!suggestion) return <FieldMessage key={code} tone="warning" message={message} />;
		const label = t("editor.useFormat", { format: t(`options.${suggestion.format}`) });
		const action = { label, onPress: () => form.updatePayload(suggestion) };
		return <Banner key={code} icon="info" title={message} actions={[action]} />;
	}

	return fields.map((field) => (
		<View key={field.name} style={styles.field}>
			{renderControl(field)}
			{form.notices.filter((notice) => notice.field === field.name).map(renderNotice)}
		</View>
	));
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	// Aligns a panel row's text with the field labels.
	toggle: { marginHorizontal: -10, marginVertical: -8 },
});
