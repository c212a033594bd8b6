import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { STATE_DURATION_MS } from "@/theme/motion";
import { useColors } from "@/theme/ThemeContext";
import { Button } from "./Button";
import { useBottomPadding } from "./Screen";
import { useBackHandler, useModalFocus } from "./ScreenScope";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useIsShortWindow, useWindowArea } from "./windowArea";

// Reanimated skips the animation when the system's reduced-motion setting is on.
const TIMING = { duration: STATE_DURATION_MS, easing: Easing.out(Easing.cubic) };

// The library's default parts carry English-only labels and the role of a slider.
function Backdrop(props: BottomSheetBackdropProps) {
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			accessibilityHint={null}
		/>
	);
}

function Background({ style }: BottomSheetBackgroundProps) {
	const { background, border } = useColors();
	return (
		<View
			style={[style, styles.background, { backgroundColor: background, borderColor: border }]}
		/>
	);
}

function Handle() {
	return <View style={[styles.handle, { backgroundColor: useColors().borderStrong }]} />;
}

type SheetProps = {
	title: string;
	message?: string;
	illustration?: ReactNode;
	/** The label of the last button, which closes the sheet. */
	closeLabel?: string;
	onClose(): void;
	children?: ReactNode;
};

/**
 * Open for as long as it is mounted. It avoids BottomSheetModal, which stays on screen if it is
 * unmounted while it opens.
 */
export function Sheet({ title, message, illustration, closeLabel, onClose, children }: SheetProps) {
	const { t } = useTranslation();
	const sheetRef = useRef<BottomSheet>(null);
	const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
	const { top, left, right } = useSafeAreaInsets();
	const isShortWindow = useIsShortWindow();
	const paddingBottom = useBottomPadding();
	const marginHorizontal = Math.max(
		left,
		right,
		(useWindowArea().width - SIZES.maxContentWidth) / 2,
	);

	// The sheet ignores close() until it has been laid out, so a timer ends it in any case.
	function closeSheet() {
		sheetRef.current?.close();
		closeTimerRef.current ??= setTimeout(onClose, STATE_DURATION_MS);
	}

	useBackHandler(closeSheet);
	useModalFocus();
	useAnnouncement(title);
	useEffect(() => {
		Keyboard.dismiss();
		return () => clearTimeout(closeTimerRef.current);
	}, []);

	return (
		<Portal>
			<GestureHandlerRootView style={StyleSheet.absoluteFill}>
				<BottomSheet
					ref={sheetRef}
					enablePanDownToClose
					onClose={onClose}
					topInset={top + SIZES.screenMargin}
					animationConfigs={TIMING}
					backdropComponent={Backdrop}
					backgroundComponent={Background}
					handleComponent={Handle}
					accessible={false}
					accessibilityRole={null}
					accessibilityLabel={null}
					style={{ marginHorizontal }}
				>
					<BottomSheetScrollView>
						<View role="dialog" aria-label={title} style={[styles.content, { paddingBottom }]}>
							<View style={styles.heading}>
								{!isShortWindow && illustration}
								<Text role="heading" variant="heading" isCentered>
									{title}
								</Text>
								{message && (
									<Text tone="textSecondary" isCentered>
										{message}
									</Text>
								)}
							</View>
							{children}
							<Button
								label={closeLabel ?? t("common.cancel")}
								variant="secondary"
								onPress={closeSheet}
							/>
						</View>
					</BottomSheetScrollView>
				</BottomSheet>
			</GestureHandlerRootView>
		</Portal>
	);
}

const styles = StyleSheet.create({
	background: {
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: CORNER_RADIUS.sheet,
		borderTopRightRadius: CORNER_RADIUS.sheet,
	},
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: 10,
		borderRadius: 2,
		opacity: 0.5,
	},
	content: { gap: 10, paddingHorizontal: SIZES.screenMargin },
	heading: { alignItems: "center", gap: 10, paddingHorizontal: 8, paddingVertical: 10 },
});
