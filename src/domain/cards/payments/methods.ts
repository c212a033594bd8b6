import type { Input } from "../inputSchema";
import type { ValidationReport } from "../validation";

/** "other" is a raw payment string; the rest are forms that write one. */
export const PAYMENT_METHODS = ["bank", "upi", "pix", "other"] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentInput = Input<"payment">;

export type PaymentForm = {
	/** Returns the payment string. It is meaningful only when no error is added to `report`. */
	build(input: PaymentInput, report: ValidationReport): string;
	/** Reads what it can from any code of this method, or returns null for another method's. */
	parse(content: string): (Partial<PaymentInput> & { currency?: string }) | null;
};
