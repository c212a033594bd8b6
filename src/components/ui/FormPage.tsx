import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
	useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "@/theme/metrics";
import { useColors } from "@/theme/ThemeContext";
import { ScreenFooter, screenStyles } from "./Screen";

/** Leaves the focused field's error line visible above the footer. */
const MESSAGE_CLEARANCE = 48;

type FormPageProps = { footer: ReactNode; children: ReactNode };

/**
 * The window is not resized for the keyboard, so this keeps a form's footer above the keyboard
 * and its focused field above the footer.
 */
export function FormPage({ footer, children }: FormPageProps) {
	const colors = useColors();
	const bottomInset = useSafeAreaInsets().bottom;
	const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
	const [footerHeight, setFooterHeight] = useState(0);
	const borderColor = isKeyboardVisible ? colors.border : "transparent";
	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + MESSAGE_CLEARANCE}
				keyboardShouldPersistTaps="handled"
			>
				<View style={[screenStyles.column, styles.form]}>{children}</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: bottomInset }}>
				<View
					style={[styles.footer, { backgroundColor: colors.background, borderColor }]}
					onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
				>
					<ScreenFooter>{footer}</ScreenFooter>
				</View>
			</KeyboardStickyView>
		</>
	);
}

const styles = StyleSheet.create({
	form: { gap: 14, paddingTop: 4, paddingBottom: SIZES.screenMargin },
	footer: { borderTopWidth: 1 },
});
