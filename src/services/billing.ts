export type Product = {
	productId: string;
	/** Formatted by the store, in the user's currency. */
	price: string;
};

export type Purchase = { productId: string; purchaseToken: string };

/** Each method rejects when the store is unreachable or refuses. */
export type Billing = {
	getProduct(): Promise<Product>;
	/** Rejects with `PurchaseCancelledError` when the user closes the purchase sheet. */
	buy(): Promise<Purchase>;
	/** Resolves to the purchases that the user's store account owns. */
	restore(): Promise<Purchase[]>;
};

export class PurchaseCancelledError extends Error {}

function rejectAsUnavailable(): Promise<never> {
	return Promise.reject(new Error("no billing provider is configured"));
}

/** The release build has no billing library, so it can never grant Pro. */
export const unavailableBilling: Billing = {
	getProduct: rejectAsUnavailable,
	buy: rejectAsUnavailable,
	restore: rejectAsUnavailable,
};
