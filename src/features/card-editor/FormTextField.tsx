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
			<Text variant="code" isLeftToRight tone={length > maxLength ? "error" : "textSecondary"}>
				{`${length}/${maxLength}`}
			</Text>
		</View>
	);
}

type FormTextFieldProps = {
	ref: Ref<TextInput>;
	field: TextFieldDescriptor;
	autoFocus: boolean;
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
	const { secretKind = "Password", prefix, inputProps } = field;
	const passwordProps = {
		secureTextEntry: !isRevealed,
		// Keeps a revealed password out of the keyboard's suggestions and dictionary.
		keyboardType: isRevealed ? ("visible-password" as const) : undefined,
		trailing: (
			<IconButton
				icon={isRevealed ? "hide" : "show"}
				label={t(`common.${isRevealed ? "hide" : "show"}${secretKind}`)}
				variant="plain"
				onPress={() => setIsRevealed(!isRevealed)}
			/>
		),
	};
	// No maxLength: Android would truncate a paste without saying so.
	return (
		<TextField
			{...props}
			{...inputProps}
			{...(!inputProps.multiline && returnKeyProps)}
			{...(field.secretKind && passwordProps)}
			label={t(`fields.${field.name}`)}
			labelSuffix={field.isOptional ? t("editor.optional") : undefined}
			placeholder={field.placeholderKey && t(`placeholders.${field.placeholderKey}`)}
			isMonospace={field.isMonospace}
			isLeftToRight={Boolean(field.isMonospace || field.secretKind || inputProps.inputMode)}
			leading={
				prefix && (
					<Text variant="input" tone="textSecondary" style={styles.prefix}>
						{prefix}
					</Text>
				)
			}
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
		paddingStart: 6,
		paddingEnd: 16,
	},
	prefix: { paddingStart: 16, paddingEnd: 6 },
});
