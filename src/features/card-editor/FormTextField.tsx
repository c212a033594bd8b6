import { type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/Toast";
import { countCodePoints } from "@/domain/text";
import { useServices } from "@/stores/AppContext";
import type { TextFieldDescriptor } from "./forms";

type LongTextFooterProps = NonNullable<TextFieldDescriptor["longText"]> & {
	value: string;
	onChange(value: string): void;
};

function LongTextFooter({ maxLength, pasteMode, value, onChange }: LongTextFooterProps) {
	const { t } = useTranslation();
	const { clipboard } = useServices();
	const showToast = useToast();
	const length = countCodePoints(value);

	async function pasteText() {
		const text = await clipboard.readText().catch(() => "");
		if (text === "") showToast(t("editor.nothingToPaste"));
		else onChange(pasteMode === "append" ? value + text : text);
	}

	return (
		<View style={styles.footer}>
			<Button label={t("editor.paste")} icon="paste" variant="plain" onPress={pasteText} />
			<Text variant="code" tone={length > maxLength ? "error" : "textSecondary"}>
				{`${length}/${maxLength}`}
			</Text>
		</View>
	);
}

type FormTextFieldProps = {
	ref: Ref<TextInput>;
	field: TextFieldDescriptor;
	value: string;
	error: string | undefined;
	onChange(value: string): void;
	onBlur(): void;
	/** Undefined for the last field, whose return key closes the keyboard. */
	onNext: (() => void) | undefined;
};

export function FormTextField({ field, value, onChange, onNext, ...props }: FormTextFieldProps) {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	const returnKeyProps = onNext
		? ({ enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: onNext } as const)
		: ({ enterKeyHint: "done" } as const);
	const passwordProps = {
		secureTextEntry: !isRevealed,
		// Keeps a revealed password out of the keyboard's suggestions and dictionary.
		keyboardType: isRevealed ? ("visible-password" as const) : undefined,
		trailing: (
			<IconButton
				icon={isRevealed ? "hide" : "show"}
				label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
				variant="plain"
				onPress={() => setIsRevealed(!isRevealed)}
			/>
		),
	};
	// No maxLength: Android would truncate a paste without saying so.
	return (
		<TextField
			{...props}
			{...field.inputProps}
			{...(!field.inputProps.multiline && returnKeyProps)}
			{...(field.isPassword && passwordProps)}
			label={t(`fields.${field.labelKey ?? field.name}`)}
			labelSuffix={field.isOptional ? t("editor.optional") : undefined}
			placeholder={field.placeholderKey && t(`placeholders.${field.placeholderKey}`)}
			isMonospace={field.isMonospace}
			value={value}
			onChangeText={onChange}
			footer={
				field.longText && <LongTextFooter {...field.longText} value={value} onChange={onChange} />
			}
		/>
	);
}

const styles = StyleSheet.create({
	footer: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: 6,
		paddingRight: 16,
	},
});
