import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/theme/typography";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export type TextFieldProps = Omit<TextInputProps, "style"> & {
	ref?: Ref<TextInput>;
	label: string;
	/** Follows the label in a lighter tone, such as "optional". */
	labelSuffix?: string;
	/** A search field is rounded, and its placeholder stands for the label. */
	variant?: "labelled" | "search";
	/** For a number, an address or a password, which is typed from the left in every language. */
	isLeftToRight?: boolean;
	isMonospace?: boolean;
	error?: string;
	leading?: ReactNode;
	trailing?: ReactNode;
	/** Shown inside the field's border, under the input. */
	footer?: ReactNode;
};

export function FieldLabel({ label, suffix }: { label: string; suffix?: string }) {
	return (
		<Text aria-hidden variant="label" style={styles.label}>
			{label}
			{suffix && <Text variant="caption" tone="textSecondary">{` · ${suffix}`}</Text>}
		</Text>
	);
}

type FieldMessageProps = { message: string; tone: "error" | "warning" };

export function FieldMessage({ message, tone }: FieldMessageProps) {
	const color = useColors()[tone];
	useAnnouncement(message);
	return (
		<View role={tone === "error" ? "alert" : "status"} style={styles.message}>
			<Icon name={tone === "error" ? "error" : "info"} size={16} color={color} />
			<Text variant="caption" tone={tone} style={styles.messageText}>
				{message}
			</Text>
		</View>
	);
}

export function TextField(props: TextFieldProps) {
	const {
		label,
		labelSuffix,
		variant = "labelled",
		isLeftToRight,
		isMonospace,
		error,
		leading,
		trailing,
		footer,
		...inputProps
	} = props;
	const colors = useColors();
	const [isFocused, setIsFocused] = useState(false);
	const highlightColor = error ? colors.error : isFocused ? colors.accent : null;
	const boxStyle = {
		backgroundColor: colors.surface,
		borderColor: highlightColor ?? colors.border,
		// An outline thickens the border without moving the text.
		outlineColor: highlightColor ?? "transparent",
	};
	return (
		<View style={styles.field}>
			{variant === "labelled" && <FieldLabel label={label} suffix={labelSuffix} />}
			<View style={[styles.box, boxStyle, variant === "search" && styles.searchBox]}>
				<View style={styles.inputRow}>
					{leading}
					<TextInput
						{...inputProps}
						aria-label={labelSuffix ? `${label} · ${labelSuffix}` : label}
						accessibilityHint={error}
						placeholderTextColor={colors.textSecondary}
						cursorColor={colors.accent}
						onFocus={() => setIsFocused(true)}
						onBlur={(event) => {
							setIsFocused(false);
							inputProps.onBlur?.(event);
						}}
						style={[
							styles.input,
							{ color: colors.textPrimary },
							isMonospace && styles.monospace,
							inputProps.multiline && styles.multiline,
							leading !== undefined && styles.afterLeading,
							isLeftToRight && { direction: "ltr" },
						]}
					/>
					{trailing}
				</View>
				{footer}
			</View>
			{error && <FieldMessage message={error} tone="error" />}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	label: { paddingHorizontal: 4 },
	box: {
		borderWidth: 1,
		borderRadius: CORNER_RADIUS.control,
		outlineWidth: 1,
		outlineStyle: "solid",
	},
	searchBox: { borderRadius: SIZES.input / 2 },
	inputRow: { flexDirection: "row", alignItems: "center" },
	input: {
		...TEXT_VARIANTS.input,
		flex: 1,
		minWidth: 0,
		minHeight: SIZES.input - 2,
		paddingStart: 16,
		paddingEnd: 16,
		paddingVertical: 8,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	afterLeading: { paddingStart: 0, paddingEnd: 4 },
	monospace: { fontFamily: FONT_FAMILIES.mono, fontSize: 16 },
	multiline: { minHeight: 112, maxHeight: 176, paddingTop: 14, textAlignVertical: "top" },
	message: { flexDirection: "row", gap: 6, paddingHorizontal: 4 },
	messageText: { flex: 1, marginTop: -1 },
});
