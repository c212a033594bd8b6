import { type ReactNode, useEffect } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { Dimensions, useColorScheme } from "react-native";
import {
	initialWindowMetrics,
	type Metrics,
	SafeAreaProvider,
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import { DoubleTapGuard } from "@/components/ui/DoubleTapGuard";
import { DirectionContext } from "@/components/ui/direction";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastProvider } from "@/components/ui/Toast";
import { AppContext } from "@/stores/AppContext";
import { THEME_COLORS } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/ThemeContext";
import { CrashScreen } from "./CrashScreen";
import { LaunchesContext } from "./launches";
import type { AppRuntime } from "./runtime";

/** Without initial metrics, SafeAreaProvider renders nothing until it has measured. */
function getInitialMetrics(): Metrics {
	const { width, height } = Dimensions.get("window");
	const insets = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };
	// The library's own initial frame is that of the first Activity, which may have been rotated since.
	return { frame: { x: 0, y: 0, width, height }, insets };
}

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
	const appearance = useStore(runtime.stores.settings, (state) => state.settings.appearance);
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = appearance === "system" ? systemScheme : appearance;
	const { i18n } = useTranslation(undefined, { i18n: runtime.i18n });
	const direction = i18n.dir(i18n.language);

	useEffect(() => {
		runtime.services.system.applyTheme(appearance, THEME_COLORS[colorScheme].background);
	}, [runtime, appearance, colorScheme]);

	return (
		<AppContext value={runtime}>
			<LaunchesContext value={runtime.launches}>
				<I18nextProvider i18n={runtime.i18n}>
					<ColorSchemeContext value={colorScheme}>
						<DirectionContext value={direction}>
							<SafeAreaProvider initialMetrics={getInitialMetrics()} style={{ direction }}>
								<DoubleTapGuard>
									<ErrorBoundary renderFallback={(reset) => <CrashScreen onRestart={reset} />}>
										<ToastProvider>{children}</ToastProvider>
									</ErrorBoundary>
								</DoubleTapGuard>
							</SafeAreaProvider>
						</DirectionContext>
					</ColorSchemeContext>
				</I18nextProvider>
			</LaunchesContext>
		</AppContext>
	);
}
