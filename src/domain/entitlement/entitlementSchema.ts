import { z } from "zod/v3";
import { integerSchema } from "../integerSchema";

export const entitlementSchema = z.object({
	isPro: z.boolean(),
	productId: z.string(),
	purchaseToken: z.string(),
	verifiedAt: integerSchema,
	/** Pro has ended, and the user has not yet dismissed the notice. */
	hasLapsed: z.boolean().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
