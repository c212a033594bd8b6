import { z } from "zod";

export const PRO_PRODUCT_ID = "codetile_pro";

export const entitlementSchema = z.object({
	isPro: z.boolean(),
	productId: z.string(),
	purchaseToken: z.string(),
	verifiedAt: z.int(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
	isPro: false,
	productId: "",
	purchaseToken: "",
	verifiedAt: 0,
};
