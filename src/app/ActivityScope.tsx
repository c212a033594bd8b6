import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ScreenScope } from "@/components/ui/ScreenScope";
import { useToast } from "@/components/ui/Toast";
import { useServices, useStores } from "@/stores/AppContext";

/** React Native's AppState alone cannot tell the two Activities apart. */
function useIsActivityResumed(sessionId: string | null): boolean {
	const { system, widgetHost } = useServices();
	return useSyncExternalStore(system.subscribeToForeground, () => {
		const isConfigurationResumed = widgetHost.isConfigurationResumed(sessionId);
		return (
			system.isForeground() &&
			(sessionId === null ? !isConfigurationResumed : isConfigurationResumed)
		);
	});
}

/** Shows the pending announcement, such as a late purchase, as soon as the screen is visible. */
function useAnnouncementToast(isVisible: boolean): void {
	const { t } = useTranslation();
	const { announcements } = useStores();
	const showToast = useToast();
	const hasPending = useStore(announcements, (state) => isVisible && state.pending !== null);
	useEffect(() => {
		const announcement = hasPending && announcements.getState().consumeAnnouncement();
		if (announcement) showToast(t(`announcements.${announcement}`));
	}, [hasPending, announcements, showToast, t]);
}

type ActivityScopeProps = {
	/** That of a configuration Activity, or null for MainActivity. */
	sessionId: string | null;
	isOnTop: boolean;
	children: ReactNode;
};

/** Wraps each screen of either root. It is visible when it is on top and its Activity is resumed. */
export function ActivityScope({ sessionId, isOnTop, children }: ActivityScopeProps) {
	const { system } = useServices();
	const isVisible = useIsActivityResumed(sessionId) && isOnTop;
	useAnnouncementToast(isVisible);
	return (
		<ScreenScope isVisible={isVisible} subscribeToBack={system.subscribeToBack}>
			{children}
		</ScreenScope>
	);
}
