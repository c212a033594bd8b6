import { createStore } from "zustand/vanilla";
import type { PurchaseResult } from "./entitlementStore";

export type Announcement =
	| "purchased"
	| "purchaseCancelled"
	| "purchaseFailed"
	| "widgetsOutdated"
	| "cardMissing"
	| "cardExists"
	| "pinNotSaved";

export const PURCHASE_ANNOUNCEMENTS: Record<PurchaseResult, Announcement> = {
	purchased: "purchased",
	cancelled: "purchaseCancelled",
	unavailable: "purchaseFailed",
};

export type AnnouncementState = {
	/** Waits until a screen is visible to show it. */
	pending: Announcement | null;
	announce(announcement: Announcement): void;
	consumeAnnouncement(): Announcement | null;
};

/** For results that arrive after the screen that asked for them has gone. */
export function createAnnouncementStore() {
	return createStore<AnnouncementState>((set, get) => ({
		pending: null,
		announce: (pending) => set({ pending }),
		consumeAnnouncement() {
			const { pending } = get();
			set({ pending: null });
			return pending;
		},
	}));
}
