import { createI18n, selectLanguage, setLanguage } from "@/i18n/createI18n";
import type { AppServices } from "@/services/appServices";
import { createAppStores } from "@/stores/appStores";
import { createLaunches } from "./launches";

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** What the two React roots share. Either of them can be the first to mount. */
export function createAppRuntime(services: AppServices) {
	const { system, widgetHost } = services;
	const i18n = createI18n(selectLanguage(system.getLanguageCodes()));
	const stores = createAppStores(services);
	let isStarted = false;

	/** Catches up with what changed while the app was away: the language and removed widgets. */
	function refreshFromSystem(): void {
		setLanguage(i18n, selectLanguage(system.getLanguageCodes()));
		stores.bindings.getState().pruneBindings();
		stores.snapshot.getState().syncSnapshot();
		stores.syncShortcuts();
	}

	/** Starts the work that the first frame does not wait for. Only the first call has an effect. */
	function start(): void {
		if (isStarted) return;
		isStarted = true;
		system.subscribeToForeground(() => {
			stores.drafts.getState().retryWrite();
			if (system.isForeground()) refreshFromSystem();
		});
		widgetHost.addListener("onWidgetsRemoved", stores.bindings.getState().pruneBindings);
		widgetHost.addListener("onWidgetPinned", ({ widgetId }) =>
			stores.widgets.completePin(widgetId),
		);
		// The first write also restores the tap targets, which a force stop cancels.
		refreshFromSystem();
		// If this fails, the next start tries again.
		services.sharing.deleteSharedFiles().catch(() => {});
		const { entitlement, restorePurchases } = stores.entitlement.getState();
		if (entitlement.isPro) restorePurchases();
	}

	return { services, stores, i18n, launches: createLaunches(services, stores), start };
}
