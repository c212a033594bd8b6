import { z } from "zod";

export const entitlementSchema = z.object({
	isPro: z.boolean(),
	productId: z.string(),
	purchaseToken: z.string(),
	verifiedAt: z.int(),
	/** Pro has ended, and the user has not yet dismissed the notice. */
	hasLapsed: z.boolean().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
