import { createWidgetSnapshot } from "@/domain/widgets/snapshot";
import type { AppServices } from "@/services/appServices";
import { createAnnouncementStore, PURCHASE_ANNOUNCEMENTS } from "./announcementStore";
import { createBindingStore } from "./bindingStore";
import { createCardStore } from "./cardStore";
import { createDraftStore } from "./draftStore";
import { createEntitlementStore } from "./entitlementStore";
import { createSettingsStore } from "./settingsStore";
import { createShortcutSync } from "./shortcutSync";
import { createSnapshotStore } from "./snapshotStore";
import { createPersistence } from "./storage/persistence";
import { createViewerStore } from "./viewerStore";
import { createWidgetPlacement } from "./widgetPlacement";

export type AppStores = ReturnType<typeof createAppStores>;

/** The stores read synchronously, so that the first frame can show a card. */
export function createAppStores(
	services: Pick<AppServices, "storage" | "replicaStorage" | "billing" | "widgetHost">,
) {
	const { billing, widgetHost } = services;
	const persistence = createPersistence(services);
	const announcements = createAnnouncementStore();
	const { announce } = announcements.getState();
	const entitlement = createEntitlementStore({
		persistence,
		billing,
		onLateResult: (result) => announce(PURCHASE_ANNOUNCEMENTS[result]),
	});
	const isPro = () => entitlement.getState().entitlement.isPro;
	const cards = createCardStore({ persistence, isPro, onCardDeleted: forgetCard });
	const { findCard } = cards.getState();
	const bindings = createBindingStore({
		persistence,
		isPro,
		hasCard: (id) => findCard(id) !== undefined,
		getPlacedWidgetIds: () => widgetHost.getPlacedWidgetIds(),
	});
	const settings = createSettingsStore(persistence);
	const drafts = createDraftStore(persistence, findCard);
	const viewer = createViewerStore(persistence);

	function forgetCard(id: string): void {
		bindings.getState().detachCard(id);
		drafts.getState().deleteDraft(id);
		viewer.getState().forgetCard(id);
	}

	// This release may see only a part of a newer one's data, so it leaves the home screen alone.
	const isReadOnly = () => persistence.status.getState().isReadOnly;

	const snapshot = createSnapshotStore({
		host: widgetHost,
		getBindings: () => bindings.getState().bindings,
		createSnapshot(widgetBindings) {
			if (isReadOnly()) return null;
			const boundCards = widgetBindings.flatMap(({ cardId }) => (cardId && findCard(cardId)) || []);
			return createWidgetSnapshot({ cards: boundCards, bindings: widgetBindings, isPro: isPro() });
		},
	});
	const { syncSnapshot, drawBindings } = snapshot.getState();
	const widgets = createWidgetPlacement({
		host: widgetHost,
		bindingStore: bindings,
		drawBindings,
		onPinNotSaved: () => announce("pinNotSaved"),
	});

	const syncShortcuts = createShortcutSync({
		host: widgetHost,
		listRecentCardIds: () => viewer.getState().entries.map(({ cardId }) => cardId),
		findCard,
		isReadOnly,
	});

	// No screen refreshes the home screen itself.
	for (const store of [bindings, entitlement]) store.subscribe(syncSnapshot);
	for (const store of [cards, viewer]) store.subscribe(syncShortcuts);
	cards.subscribe(async () => {
		const hasWidgets = bindings.getState().bindings.length > 0;
		if (!(await syncSnapshot()) && hasWidgets) announce("widgetsOutdated");
	});

	return {
		cards,
		bindings,
		entitlement,
		settings,
		drafts,
		viewer,
		snapshot,
		widgets,
		announcements,
		storageStatus: persistence.status,
		syncShortcuts,
	};
}
