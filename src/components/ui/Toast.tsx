import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { STATE_DURATION_MS } from "@/theme/motion";
import { useColors } from "@/theme/ThemeContext";
import { screenStyles } from "./Screen";
import { Text } from "./Text";
import { useAnimatedProgress } from "./useAnimatedProgress";

const TOAST_DURATION_MS = 4000;

/** Clears a footer's button. */
const BOTTOM_OFFSET = SIZES.button + 2 * SIZES.screenMargin;

const ToastContext = createContext<(message: string) => void>(() => {});

export function useToast(): (message: string) => void {
	return useContext(ToastContext);
}

function Toast({ message }: { message: string }) {
	const backgroundColor = useColors().textPrimary;
	const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
	const [opacity, animateTo] = useAnimatedProgress(0, STATE_DURATION_MS);
	useEffect(() => void animateTo(1), [animateTo]);
	return (
		<View style={[screenStyles.column, styles.container, { bottom }]}>
			<Animated.View role="alert" style={[styles.toast, { backgroundColor, opacity }]}>
				<Text variant="compactButton" tone="background" isCentered>
					{message}
				</Text>
			</Animated.View>
		</View>
	);
}

export function ToastProvider({ children }: { children: ReactNode }) {
	// An object, so that repeating a message restarts its timer.
	const [toast, setToast] = useState<{ message: string } | null>(null);

	const showToast = useCallback((message: string) => {
		// The window is not resized for the keyboard, which would cover the toast.
		Keyboard.dismiss();
		AccessibilityInfo.announceForAccessibility(message);
		setToast({ message });
	}, []);

	useEffect(() => {
		if (!toast) return;
		const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ToastContext value={showToast}>
			{children}
			{toast && <Toast message={toast.message} />}
		</ToastContext>
	);
}

const styles = StyleSheet.create({
	container: { position: "absolute", alignItems: "center", pointerEvents: "none" },
	toast: {
		paddingHorizontal: 18,
		paddingVertical: SIZES.gap,
		borderRadius: CORNER_RADIUS.control,
		boxShadow: BOX_SHADOWS.floating,
	},
});
