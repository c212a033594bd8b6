import { createWidgetSnapshot, type StateMessages } from "@/domain/widgets/snapshot";
import type { AppServices } from "@/services/appServices";
import { createBindingStore } from "./bindingStore";
import { createCardStore } from "./cardStore";
import { createDraftStore } from "./draftStore";
import { createEntitlementStore } from "./entitlementStore";
import { createPersistence } from "./persistence";
import { createSettingsStore } from "./settingsStore";
import { createWidgetStore } from "./widgetStore";

export type AppStores = ReturnType<typeof createAppStores>;

/** Loads every store synchronously, so that the first frame can show a card. */
export function createAppStores(
	services: Pick<AppServices, "storage" | "billing" | "widgetHost">,
	getStateMessages: () => StateMessages,
) {
	const { storage, billing, widgetHost } = services;
	const persistence = createPersistence(storage);
	const entitlement = createEntitlementStore(persistence, billing);
	const isPro = () => entitlement.getState().entitlement.isPro;
	const bindings = createBindingStore({
		persistence,
		isPro,
		getPlacedWidgetIds: () => widgetHost.getPlacedWidgetIds(),
	});
	const cards = createCardStore({
		persistence,
		isPro,
		onCardDeleted: (id) => bindings.getState().detachCard(id),
	});
	const widgets = createWidgetStore({
		host: widgetHost,
		bindingStore: bindings,
		createSnapshot: () =>
			createWidgetSnapshot({
				cards: cards.getState().cards,
				bindings: bindings.getState().bindings,
				isPro: isPro(),
				messages: getStateMessages(),
			}),
	});
	const settings = createSettingsStore(persistence);
	const drafts = createDraftStore(persistence);

	// No screen refreshes widgets itself.
	for (const store of [cards, bindings, entitlement]) {
		store.subscribe(() => widgets.getState().syncSnapshot());
	}

	return {
		cards,
		bindings,
		entitlement,
		widgets,
		settings,
		drafts,
		storageIssues: persistence.issues,
	};
}
