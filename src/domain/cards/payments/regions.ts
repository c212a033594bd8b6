import { isSEPACountry } from "ibantools";
import { PAYMENT_METHODS, type PaymentMethod } from "./methods";

function findRegionalMethod(regionCode: string): PaymentMethod {
	if (regionCode === "IN") return "upi";
	if (regionCode === "BR") return "pix";
	return isSEPACountry(regionCode) ? "bank" : "other";
}

/** Every method, starting with the one that suits `regionCode`, an ISO 3166 code such as "DE". */
export function listPaymentMethods(regionCode: string | null): [PaymentMethod, ...PaymentMethod[]] {
	const firstMethod = findRegionalMethod(regionCode ?? "");
	return [firstMethod, ...PAYMENT_METHODS.filter((method) => method !== firstMethod)];
}
