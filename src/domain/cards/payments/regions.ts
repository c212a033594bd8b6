import { isSEPACountry } from "ibantools";
import { PAYMENT_METHODS, type PaymentMethod } from "./methods";

const EEA_COUNTRIES =
	"AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK".split(
		" ",
	);

/** They joined in 2024 and 2025, and ibantools does not list them. */
const RECENT_SEPA_COUNTRIES = ["AL", "MD", "ME", "MK", "RS"];

export function isEeaCountry(countryCode: string): boolean {
	return EEA_COUNTRIES.includes(countryCode);
}

export function isSepaCountry(countryCode: string): boolean {
	return isSEPACountry(countryCode) || RECENT_SEPA_COUNTRIES.includes(countryCode);
}

function findRegionalMethod(regionCode: string): PaymentMethod {
	if (regionCode === "IN") return "upi";
	if (regionCode === "BR") return "pix";
	return isSepaCountry(regionCode) ? "bank" : "other";
}

/** Every method, starting with the one that suits `regionCode`, an ISO 3166 code such as "DE". */
export function listPaymentMethods(regionCode: string | null): [PaymentMethod, ...PaymentMethod[]] {
	const firstMethod = findRegionalMethod(regionCode ?? "");
	return [firstMethod, ...PAYMENT_METHODS.filter((method) => method !== firstMethod)];
}
