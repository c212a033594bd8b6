import { createStore } from "zustand/vanilla";
import {
	type Entitlement,
	entitlementSchema,
	FREE_ENTITLEMENT,
	PRO_PRODUCT_ID,
} from "@/domain/entitlement/entitlement";
import { type Billing, type Purchase, PurchaseCancelledError } from "@/services/billing";
import { awaitWithTimeout } from "@/services/timeout";
import type { Persistence } from "./persistence";

const BILLING_TIMEOUT_MS = 15_000;

export type BuyResult = "purchased" | "cancelled" | "unavailable";
export type RestoreResult = "restored" | "nothingToRestore" | "unavailable";

export type EntitlementState = {
	entitlement: Entitlement;
	/** Resolves to null when the store is unavailable. */
	fetchPrice(): Promise<string | null>;
	buyPro(): Promise<BuyResult>;
	restorePurchases(): Promise<RestoreResult>;
};

function isProPurchase(purchase: Purchase): boolean {
	return purchase.productId === PRO_PRODUCT_ID;
}

export function createEntitlementStore(persistence: Persistence, billing: Billing) {
	const stored = persistence.loadValue("entitlement", entitlementSchema, FREE_ENTITLEMENT);

	return createStore<EntitlementState>((set, get) => {
		// The store's answer applies even if the write fails: the user has paid, and can restore later.
		function commitEntitlement(entitlement: Entitlement): void {
			stored.save(entitlement);
			set({ entitlement });
		}

		function grantPro({ productId, purchaseToken }: Purchase): void {
			commitEntitlement({ isPro: true, productId, purchaseToken, verifiedAt: Date.now() });
		}

		async function completePurchase(): Promise<void> {
			const purchase = await billing.buy();
			if (!isProPurchase(purchase)) {
				throw new Error(`productId must be ${PRO_PRODUCT_ID}, received ${purchase.productId}`);
			}
			grantPro(purchase);
		}

		return {
			entitlement: stored.initialValue,
			async fetchPrice() {
				try {
					return (await awaitWithTimeout(billing.getProduct(), BILLING_TIMEOUT_MS)).price;
				} catch {
					return null;
				}
			},
			async buyPro() {
				try {
					// The timeout ends only the wait. A purchase that completes later still grants Pro.
					await awaitWithTimeout(completePurchase(), BILLING_TIMEOUT_MS);
					return "purchased";
				} catch (error) {
					return error instanceof PurchaseCancelledError ? "cancelled" : "unavailable";
				}
			},
			async restorePurchases() {
				const entitlementAtRequest = get().entitlement;
				let purchases: Purchase[];
				try {
					purchases = await awaitWithTimeout(billing.restore(), BILLING_TIMEOUT_MS);
				} catch {
					return "unavailable";
				}
				const purchase = purchases.find(isProPurchase);
				if (purchase) {
					grantPro(purchase);
					return "restored";
				}
				// An answer that predates a newer purchase must not revoke it.
				if (entitlementAtRequest.isPro && get().entitlement === entitlementAtRequest) {
					commitEntitlement(FREE_ENTITLEMENT);
				}
				return "nothingToRestore";
			},
		};
	});
}
