import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { CardRow, SelectableCardRow } from "@/components/cards/CardRow";
import { Button } from "@/components/ui/Button";
import { PanelItem } from "@/components/ui/Panel";
import { ScreenBody, ScreenFooter, screenStyles } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { SectionLabel } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { getContentFormat } from "@/domain/cards/content";
import type { RejectedRecord } from "@/domain/importing/importResult";
import { FORMATS } from "@/domain/symbols/formats";
import { useRemainingCardCount } from "@/stores/AppContext";
import { SIZES } from "@/theme/metrics";
import { RejectedRecordRow } from "./RejectedRecordRow";
import { ReviewHeading } from "./ReviewHeading";
import type { CompleteCandidate, Review } from "./review";
import { useCardAddition } from "./useCardAddition";

/** After more cards than this, the problems would be out of view, so they come first. */
const MAX_CARDS_BEFORE_PROBLEMS = 5;

type Row = CompleteCandidate | RejectedRecord;

type ImportReviewProps = { review: Review; onImported(): void; onUpgrade(): void; onClose(): void };

function rejectAsTooLong(card: CompleteCandidate, index: number): RejectedRecord {
	const params = { format: FORMATS[getContentFormat(card)].label };
	return { index, name: card.name, reason: "tooLong", params };
}

/** Everything that fits the plan starts selected, again after an upgrade. */
function useSelection(candidates: CompleteCandidate[], limit: number) {
	const [selection, setSelection] = useState<{ limit: number; ids: Set<string> } | null>(null);
	const ids =
		selection?.limit === limit
			? selection.ids
			: new Set(candidates.slice(0, limit).map(({ id }) => id));
	const selectedCards = candidates.filter(({ id }) => ids.has(id));

	/** Returns false if the plan has no space for another card. */
	function toggleCard({ id }: CompleteCandidate): boolean {
		const newIds = new Set(selectedCards.map((card) => card.id));
		if (!newIds.delete(id)) newIds.add(id);
		if (newIds.size <= limit) setSelection({ limit, ids: newIds });
		return newIds.size <= limit;
	}

	return { selectedIds: ids, selectedCards, toggleCard };
}

export function ImportReview({ review, onImported, onUpgrade, onClose }: ImportReviewProps) {
	const { t } = useTranslation();
	const showToast = useToast();
	const remainingCount = useRemainingCardCount();
	const { encodedCount, tooLongCards, addCards, cancelAddition } = useCardAddition({
		onImported,
		onUpgrade,
	});
	const candidates = review.candidates.filter((card) => !tooLongCards.includes(card));
	const rejectedRecords = [...review.rejectedRecords, ...tooLongCards.map(rejectAsTooLong)];
	const { selectedIds, selectedCards, toggleCard } = useSelection(candidates, remainingCount);

	if (candidates.length === 0 && rejectedRecords.length === 0) {
		return (
			<ScreenBody>
				<StatusMessage
					icon="check"
					title={t("import.nothingNew")}
					message={t("import.existingCount", { count: review.existingCount })}
				>
					<Button label={t("common.done")} onPress={onClose} />
				</StatusMessage>
			</ScreenBody>
		);
	}

	const sections: { key: string; title: string; data: Row[] }[] = [
		{ key: "new", title: t("import.newSection"), data: candidates },
		{ key: "rejected", title: t("import.rejectedSection"), data: rejectedRecords },
	];
	if (candidates.length > MAX_CARDS_BEFORE_PROBLEMS) sections.reverse();

	function renderRow(row: Row) {
		if ("reason" in row) return <RejectedRecordRow record={row} />;
		const remark = row.hasNoBarcode && t("import.noBarcode");
		if (remainingCount === 0) return <CardRow card={row} remark={remark} />;
		return (
			<SelectableCardRow
				card={row}
				remark={remark}
				role="checkbox"
				isSelected={selectedIds.has(row.id)}
				onPress={() =>
					encodedCount !== null || toggleCard(row) || showToast(t("import.selectionFull"))
				}
			/>
		);
	}

	function renderActions() {
		const total = selectedCards.length;
		if (candidates.length === 0) return <Button label={t("common.done")} onPress={onClose} />;
		if (remainingCount === 0)
			return <Button label={t("common.upgrade")} icon="pro" onPress={onUpgrade} />;
		if (encodedCount === null) {
			const label = total > 0 ? t("import.addCards", { count: total }) : t("import.noneSelected");
			return (
				<Button label={label} isDisabled={total === 0} onPress={() => addCards(selectedCards)} />
			);
		}
		return (
			<>
				<Button
					label={t("import.progress", { done: encodedCount, total })}
					isBusy
					onPress={cancelAddition}
				/>
				<Button label={t("common.cancel")} variant="plain" onPress={cancelAddition} />
			</>
		);
	}

	return (
		<>
			<SectionList
				sections={sections.filter(({ data }) => data.length > 0)}
				keyExtractor={(row, index) => ("reason" in row ? String(index) : row.id)}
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
				ListHeaderComponent={
					<ReviewHeading
						review={review}
						newCount={candidates.length}
						remainingCount={remainingCount}
						onUpgrade={onUpgrade}
					/>
				}
				tabIndex={0}
				windowSize={5}
				contentContainerStyle={[screenStyles.column, styles.content]}
			/>
			<ScreenFooter>{renderActions()}</ScreenFooter>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: SIZES.gap },
	sectionHeader: { paddingVertical: 10 },
});
