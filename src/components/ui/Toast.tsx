import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BOX_SHADOWS, CORNER_RADIUS, SIZES } from "@/theme/metrics";
import { STATE_TIMING } from "@/theme/motion";
import { useColors } from "@/theme/ThemeContext";
import { screenStyles } from "./Screen";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;

/** Clears a footer's button. */
const BOTTOM_OFFSET = SIZES.button + 2 * SIZES.screenMargin;

const ToastContext = createContext<(message: string) => void>(() => {});

export function useToast(): (message: string) => void {
	return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
	const colors = useColors();
	const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
	// An object, so that repeating a message restarts its timer.
	const [toast, setToast] = useState<{ message: string } | null>(null);

	const showToast = useCallback((message: string) => {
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
			{toast && (
				<View style={[screenStyles.column, styles.container, { bottom }]}>
					<Animated.View
						role="alert"
						entering={FadeIn.duration(STATE_TIMING.duration)}
						style={[styles.toast, { backgroundColor: colors.textPrimary }]}
					>
						<Text variant="compactButton" tone="background" isCentered>
							{toast.message}
						</Text>
					</Animated.View>
				</View>
			)}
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
