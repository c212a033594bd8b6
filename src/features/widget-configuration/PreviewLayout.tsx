import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { screenStyles } from "@/components/ui/Screen";
import { useIsShortWindow, useWindowArea } from "@/components/ui/windowArea";
import { SIZES } from "@/theme/metrics";

type PreviewLayoutProps = {
	preview: ReactNode;
	/** Returns a scrolling view. It receives the preview to put at its top, unless that is beside it. */
	renderControls(inlinePreview: ReactNode): ReactNode;
};

/** In landscape, a preview above the controls would leave none of them in view. */
export function PreviewLayout({ preview, renderControls }: PreviewLayoutProps) {
	const { width } = useWindowArea();
	const isSplit = useIsShortWindow() && width > SIZES.maxContentWidth;
	if (!isSplit) return renderControls(preview);
	return (
		<View style={[screenStyles.column, styles.split]}>
			<ScrollView
				tabIndex={0}
				style={styles.previewPane}
				contentContainerStyle={styles.previewContent}
			>
				{preview}
			</ScrollView>
			<View style={styles.controlPane}>{renderControls(null)}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	split: { flex: 1, maxWidth: 780, flexDirection: "row", paddingEnd: 0 },
	previewPane: { flexGrow: 0, width: "42%" },
	previewContent: { gap: SIZES.gap },
	controlPane: { flex: 1 },
});
