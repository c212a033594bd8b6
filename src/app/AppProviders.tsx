import { type ReactNode, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastProvider } from "@/components/ui/Toast";
import { AppContext } from "@/stores/AppContext";
import { THEME_COLORS } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/ThemeContext";
import { CrashScreen } from "./CrashScreen";
import type { AppRuntime } from "./runtime";

/** Without initial metrics, SafeAreaProvider renders nothing until it has measured. */
const INITIAL_METRICS = initialWindowMetrics ?? {
	frame: { x: 0, y: 0, width: 0, height: 0 },
	insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
	const appearance = useStore(runtime.stores.settings, (state) => state.settings.appearance);
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = appearance === "system" ? systemScheme : appearance;

	useEffect(() => {
		runtime.services.system.applyTheme(appearance, THEME_COLORS[colorScheme].background);
	}, [runtime, appearance, colorScheme]);

	return (
		<AppContext value={runtime}>
			<I18nextProvider i18n={runtime.i18n}>
				<ColorSchemeContext value={colorScheme}>
					<GestureHandlerRootView style={styles.root}>
						<SafeAreaProvider initialMetrics={INITIAL_METRICS}>
							<KeyboardProvider>
								<ErrorBoundary renderFallback={(reset) => <CrashScreen onRestart={reset} />}>
									<ToastProvider>{children}</ToastProvider>
								</ErrorBoundary>
							</KeyboardProvider>
						</SafeAreaProvider>
					</GestureHandlerRootView>
				</ColorSchemeContext>
			</I18nextProvider>
		</AppContext>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
