import type { Entitlement } from "./entitlementSchema";

export const PRO_PRODUCT_ID = "codetile_pro";

export const FREE_ENTITLEMENT: Entitlement = {
	isPro: false,
	productId: "",
	purchaseToken: "",
	verifiedAt: 0,
};
