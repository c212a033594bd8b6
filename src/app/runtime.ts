import { createI18n, selectLanguage } from "@/i18n/createI18n";
import type { AppServices } from "@/services/appServices";
import { createAppStores } from "@/stores/appStores";

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** What the two React roots share. Either of them can be the first to mount. */
export function createAppRuntime(services: AppServices) {
	const { system, widgetHost } = services;
	const i18n = createI18n(selectLanguage(system.getLanguageCodes()));
	const stores = createAppStores(services, () => ({
		deleted: i18n.t("widget.states.deleted"),
		locked: i18n.t("widget.states.locked"),
	}));
	let isStarted = false;

	/** Catches up with what changed while the app was away: the language and removed widgets. */
	function refreshFromSystem(): void {
		const language = selectLanguage(system.getLanguageCodes());
		if (language !== i18n.language) i18n.changeLanguage(language);
		stores.bindings.getState().pruneBindings();
		stores.widgets.getState().syncSnapshot();
	}

	/** Starts the work that the first frame does not wait for. Only the first call has an effect. */
	function start(): void {
		if (isStarted) return;
		isStarted = true;
		system.subscribeToForeground(() => system.isForeground() && refreshFromSystem());
		widgetHost.addListener("onWidgetsRemoved", stores.bindings.getState().pruneBindings);
		widgetHost.addListener("onWidgetPinned", ({ widgetId }) =>
			stores.widgets.getState().completePin(widgetId),
		);
		// The first write also restores the tap targets, which a force stop cancels.
		refreshFromSystem();
		// If this fails, the next start tries again.
		services.sharing.deleteSharedFiles().catch(() => {});
		const { entitlement, restorePurchases } = stores.entitlement.getState();
		if (entitlement.isPro) restorePurchases();
	}

	return { services, stores, i18n, start };
}
