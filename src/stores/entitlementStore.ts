import { createStore } from "zustand/vanilla";
import { FREE_ENTITLEMENT, PRO_PRODUCT_ID } from "@/domain/entitlement/entitlement";
import { type Entitlement, entitlementSchema } from "@/domain/entitlement/entitlementSchema";
import { type Billing, type Purchase, PurchaseCancelledError } from "@/services/billing";
import { awaitWithTimeout } from "@/services/timeout";
import type { Persistence } from "./storage/persistence";

const BILLING_TIMEOUT_MS = 15_000;

export type PurchaseResult = "purchased" | "cancelled" | "unavailable";
export type RestoreResult = "restored" | "nothingToRestore" | "unavailable";

export type EntitlementState = {
	entitlement: Entitlement;
	/** "overdue" once the timeout has passed. The store may still complete the purchase. */
	purchaseStatus: "idle" | "waiting" | "overdue";
	/** Pro applies, but could not be stored for the next start. */
	hasUnsavedPro: boolean;
	/** Resolves to null when the store is unavailable. */
	fetchPrice(): Promise<string | null>;
	/** Resolves to "pending" at the timeout, and at once while an earlier purchase is unanswered. */
	buyPro(): Promise<PurchaseResult | "pending">;
	restorePurchases(): Promise<RestoreResult>;
	dismissLapse(): void;
};

type EntitlementStoreOptions = {
	persistence: Persistence;
	billing: Billing;
	onLateResult(result: PurchaseResult): void;
};

function isProPurchase(purchase: Purchase): boolean {
	return purchase.productId === PRO_PRODUCT_ID;
}

export function createEntitlementStore({
	persistence,
	billing,
	onLateResult,
}: EntitlementStoreOptions) {
	const stored = persistence.openList("entitlement", {
		migrations: [],
		parse: (record) => entitlementSchema.safeParse(record).data,
	});

	return createStore<EntitlementState>((set, get) => {
		// The store's answer applies even if the write fails: the user has paid, and can restore later.
		function commitEntitlement(entitlement: Entitlement): void {
			stored.save([entitlement]);
			set({ entitlement, hasUnsavedPro: entitlement.isPro && !stored.getRecords()[0]?.isPro });
		}

		function grantPro({ productId, purchaseToken }: Purchase): void {
			commitEntitlement({ isPro: true, productId, purchaseToken, verifiedAt: Date.now() });
			// The purchase replaces a damaged record, whose notice asks the user to restore it.
			if (!get().hasUnsavedPro) stored.discardUnreadable();
		}

		async function completePurchase(): Promise<PurchaseResult> {
			try {
				const purchase = await billing.buy();
				if (!isProPurchase(purchase)) return "unavailable";
				grantPro(purchase);
				return "purchased";
			} catch (error) {
				return error instanceof PurchaseCancelledError ? "cancelled" : "unavailable";
			}
		}

		return {
			entitlement: stored.getRecords()[0] ?? FREE_ENTITLEMENT,
			purchaseStatus: "idle",
			hasUnsavedPro: false,
			async fetchPrice() {
				try {
					return (await awaitWithTimeout(billing.getProduct(), BILLING_TIMEOUT_MS)).price;
				} catch {
					return null;
				}
			},
			async buyPro() {
				if (get().purchaseStatus !== "idle") return "pending";
				set({ purchaseStatus: "waiting" });
				const purchase = completePurchase();
				try {
					const result = await awaitWithTimeout(purchase, BILLING_TIMEOUT_MS);
					set({ purchaseStatus: "idle" });
					return result;
				} catch {
					// The answer may have arrived together with the timeout, so "idle" is set after this.
					set({ purchaseStatus: "overdue" });
					purchase.then((result) => {
						set({ purchaseStatus: "idle" });
						onLateResult(result);
					});
					return "pending";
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
					commitEntitlement({ ...FREE_ENTITLEMENT, hasLapsed: true });
				}
				return "nothingToRestore";
			},
			dismissLapse: () => commitEntitlement({ ...get().entitlement, hasLapsed: false }),
		};
	});
}
