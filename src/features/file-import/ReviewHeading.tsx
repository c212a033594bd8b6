import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import type { Review } from "./review";

type ReviewHeadingProps = {
	review: Review;
	newCount: number;
	/** How many more cards the plan allows. */
	remainingCount: number;
	onUpgrade(): void;
};

/** What the file holds, what stays behind, and how much of it the plan allows. */
export function ReviewHeading({ review, newCount, remainingCount, onUpgrade }: ReviewHeadingProps) {
	const { t } = useTranslation();
	const { source, omissions, existingCount, repeatedCount } = review;
	const emptyTitle = t(existingCount > 0 ? "import.nothingNew" : "import.noneImportable");
	const sentences = [
		t(`import.sources.${source}`),
		...omissions.map((omission) => t(`import.omissions.${omission}`)),
		existingCount > 0 && t("import.existingCount", { count: existingCount }),
		repeatedCount > 0 && t("import.repeatedCount", { count: repeatedCount }),
	];
	return (
		<View style={styles.heading}>
			<Text role="heading" variant="heading" style={styles.text}>
				{newCount > 0 ? t("import.newCount", { count: newCount }) : emptyTitle}
			</Text>
			<Text tone="textSecondary" style={styles.text}>
				{sentences.filter(Boolean).join(" ")}
			</Text>
			{newCount > remainingCount &&
				(remainingCount > 0 ? (
					<Banner
						tone="accent"
						icon="pro"
						title={t("import.chooseWithinLimit", { count: remainingCount })}
						actions={[{ label: t("common.upgrade"), onPress: onUpgrade }]}
					/>
				) : (
					<Banner tone="accent" icon="pro" title={t("import.planFull")} />
				))}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { gap: 6, paddingTop: 4 },
	text: { paddingHorizontal: 4 },
});
