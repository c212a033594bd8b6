import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { CardRow, SelectableCardRow } from "@/components/cards/CardRow";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { PanelItem } from "@/components/ui/Panel";
import { ScreenBody, ScreenFooter, screenStyles } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { SectionLabel, Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import type { ImportCandidate, ImportPlan, RejectedRecord } from "@/domain/backup/importPlan";
import { useRemainingCardCount } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { RejectedRecordRow } from "./RejectedRecordRow";

type ImportReviewProps = {
	plan: ImportPlan;
	/** The number of cards encoded so far, or null before the import starts. */
	encodedCount: number | null;
	onImport(candidates: ImportCandidate[]): void;
	onUpgrade(): void;
	onClose(): void;
};

export function ImportReview({
	plan,
	encodedCount,
	onImport,
	onUpgrade,
	onClose,
}: ImportReviewProps) {
	const { t } = useTranslation();
	const showToast = useToast();
	const remainingCount = useRemainingCardCount();
	const { candidates, rejectedRecords, existingCount } = plan;
	const [checkedCards, setCheckedCards] = useState(() => candidates.slice(0, remainingCount));
	const isOverLimit = candidates.length > remainingCount;
	const selectedCards = isOverLimit
		? candidates.filter((card) => checkedCards.includes(card))
		: candidates;

	// Problems come first: after thousands of cards, they would not be seen.
	const sections = useMemo(() => {
		const allSections: { title: string; data: (ImportCandidate | RejectedRecord)[] }[] = [
			{ title: t("backup.rejectedSection"), data: rejectedRecords },
			{ title: t("backup.newSection"), data: candidates },
		];
		return allSections.filter(({ data }) => data.length > 0);
	}, [t, rejectedRecords, candidates]);

	function toggleCard(card: ImportCandidate) {
		if (checkedCards.includes(card))
			setCheckedCards(checkedCards.filter((other) => other !== card));
		else if (checkedCards.length < remainingCount) setCheckedCards([...checkedCards, card]);
		else showToast(t("backup.selectionFull"));
	}

	function renderRow(item: ImportCandidate | RejectedRecord) {
		if ("reason" in item) return <RejectedRecordRow record={item} />;
		if (!isOverLimit || remainingCount === 0) return <CardRow card={item} />;
		return (
			<SelectableCardRow
				card={item}
				role="checkbox"
				isSelected={checkedCards.includes(item)}
				onPress={() => toggleCard(item)}
			/>
		);
	}

	const title =
		candidates.length > 0
			? t("backup.newCount", { count: candidates.length })
			: t("backup.nothingNew");
	const message =
		existingCount > 0
			? t("backup.existingCount", { count: existingCount })
			: t("backup.keepsCards");

	if (sections.length === 0) {
		return (
			<ScreenBody>
				<StatusMessage icon="check" title={title} message={message}>
					<Button label={t("common.done")} onPress={onClose} />
				</StatusMessage>
			</ScreenBody>
		);
	}

	const header = (
		<View style={styles.header}>
			<Text role="heading" variant="heading" style={styles.text}>
				{title}
			</Text>
			<Text tone="textSecondary" style={styles.text}>
				{message}
			</Text>
			{isOverLimit && (
				<Banner
					tone="accent"
					icon="pro"
					title={
						remainingCount > 0
							? t("backup.chooseWithinLimit", { count: remainingCount })
							: t("backup.planFull")
					}
					actions={[{ label: t("common.upgrade"), onPress: onUpgrade }]}
				/>
			)}
		</View>
	);

	function getImportLabel(): string {
		if (encodedCount !== null)
			return t("backup.progress", { done: encodedCount, total: selectedCards.length });
		return selectedCards.length > 0
			? t("backup.addCards", { count: selectedCards.length })
			: t("backup.noneSelected");
	}

	return (
		<>
			<SectionList
				sections={sections}
				keyExtractor={(item) => ("reason" in item ? `rejected:${item.index}` : `card:${item.id}`)}
				renderItem={({ item, index, section }) => (
					<PanelItem index={index} itemCount={section.data.length}>
						{renderRow(item)}
					</PanelItem>
				)}
				renderSectionHeader={({ section }) => (
					<View style={styles.sectionHeader}>
						<SectionLabel>{section.title}</SectionLabel>
					</View>
				)}
				ListHeaderComponent={header}
				tabIndex={0}
				windowSize={5}
				contentContainerStyle={[screenStyles.column, styles.content]}
			/>
			<ScreenFooter>
				{candidates.length === 0 ? (
					<Button label={t("common.done")} onPress={onClose} />
				) : (
					<Button
						label={getImportLabel()}
						isBusy={encodedCount !== null}
						isDisabled={selectedCards.length === 0}
						onPress={() => onImport(selectedCards)}
					/>
				)}
			</ScreenFooter>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: SIZES.gap },
	header: { gap: 8, paddingTop: 4 },
	text: { paddingHorizontal: 4 },
	sectionHeader: { paddingVertical: 10 },
});
