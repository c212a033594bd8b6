import { useSyncExternalStore } from "react";
import { useServices } from "@/stores/AppContext";

/**
 * Whether the configuration Activity with `sessionId`, or MainActivity when it is null, is in the
 * foreground. React Native's AppState alone cannot tell the two apart.
 */
export function useIsActivityResumed(sessionId: string | null): boolean {
	const { system, widgetHost } = useServices();
	return useSyncExternalStore(system.subscribeToForeground, () => {
		const isConfigurationResumed = widgetHost.isConfigurationResumed(sessionId);
		return (
			system.isForeground() &&
			(sessionId === null ? !isConfigurationResumed : isConfigurationResumed)
		);
	});
}
