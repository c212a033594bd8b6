import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { OptionBox } from "@/components/ui/OptionBox";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { type Choice, KEEP_CHOICE_ID, type Question } from "@/domain/cards/validation";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";

function getChoiceLabel({ code, id, value }: Choice, t: TFunction): string {
	// The id is the pair of letters.
	if (code === "codabarGuards") return [...id].join(" … ");
	return t(`choices.${code}.${id === KEEP_CHOICE_ID ? "keep" : "change"}`, { value });
}

type QuestionPromptProps = { question: Question; onSelect(choice: Choice): void };

/** Asks which reading of a field is meant. Once it is answered, it shrinks to the answer. */
export function QuestionPrompt({ question, onSelect }: QuestionPromptProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const [isReopened, setIsReopened] = useState(false);
	const { code, choices, answer } = question;
	const prompt = t(`errors.${code}`);
	useAnnouncement(answer ? null : prompt);

	if (answer && !isReopened) {
		return (
			<View style={styles.answer}>
				<Icon name="confirmed" size={16} color={colors.accent} />
				<Text variant="caption" tone="textSecondary" style={styles.answerText}>
					{getChoiceLabel(answer, t)}
				</Text>
				<Button label={t("common.change")} variant="plain" onPress={() => setIsReopened(true)} />
			</View>
		);
	}

	return (
		<View
			role="radiogroup"
			aria-label={prompt}
			style={[styles.panel, { backgroundColor: colors.warningSubtle }]}
		>
			<Text variant="compactButton" tone="warning" style={styles.prompt}>
				{prompt}
			</Text>
			<View style={styles.choices}>
				{choices.map((choice) => (
					<OptionBox
						key={choice.id}
						label={getChoiceLabel(choice, t)}
						isSelected={choice.id === answer?.id}
						onPress={() => {
							setIsReopened(false);
							onSelect(choice);
						}}
						style={[styles.choice, code === "codabarGuards" && styles.quarter]}
					>
						<Text
							variant="compactButton"
							isCentered
							numberOfLines={3}
							isLeftToRight={code === "codabarGuards"}
						>
							{getChoiceLabel(choice, t)}
						</Text>
					</OptionBox>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { gap: 10, padding: 10, borderRadius: CORNER_RADIUS.panel },
	prompt: { paddingHorizontal: 4, paddingTop: 2 },
	choices: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	choice: {
		flexGrow: 1,
		maxWidth: "100%",
		justifyContent: "center",
		paddingHorizontal: SIZES.gap,
		paddingVertical: 6,
		borderRadius: CORNER_RADIUS.iconBox,
	},
	quarter: { minWidth: "21%", paddingHorizontal: 4 },
	answer: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		marginVertical: -8,
		paddingStart: 4,
	},
	answerText: { flex: 1 },
});
