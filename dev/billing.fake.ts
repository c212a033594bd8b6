import { PRO_PRODUCT_ID } from "@/domain/entitlement/entitlement";
import { type Billing, PurchaseCancelledError } from "@/services/billing";
import type { BillingMode, DevStore } from "./devStore";

const RESPONSE_DELAY_MS = 200;

/** Longer than the app's 15 s timeout. */
const SLOW_RESPONSE_DELAY_MS = 20_000;

const PURCHASE = { productId: PRO_PRODUCT_ID, purchaseToken: "fake-purchase-token" };

export function createFakeBilling(devStore: DevStore): Billing {
	/** Resolves to the mode that was set when the request was made. */
	async function waitForResponse(canBeSlow: boolean): Promise<BillingMode> {
		const mode = devStore.getState().billingMode;
		const delayMs = canBeSlow && mode === "slow" ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS;
		await new Promise((resolve) => setTimeout(resolve, delayMs));
		if (mode === "fail") throw new Error("billingMode is fail");
		return mode;
	}

	return {
		async getProduct() {
			await waitForResponse(false);
			return { productId: PRO_PRODUCT_ID, price: "$2.99" };
		},
		async buy() {
			if ((await waitForResponse(true)) === "cancel") throw new PurchaseCancelledError();
			devStore.setState({ ownsPro: true });
			return PURCHASE;
		},
		async restore() {
			const mode = await waitForResponse(true);
			return mode !== "emptyRestore" && devStore.getState().ownsPro ? [PURCHASE] : [];
		},
	};
}
