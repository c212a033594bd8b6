import { listPaymentMethods } from "./regions";

it.each([
	["DE", ["bank", "upi", "pix", "other"]],
	["CH", ["bank", "upi", "pix", "other"]],
	["IN", ["upi", "bank", "pix", "other"]],
	["BR", ["pix", "bank", "upi", "other"]],
	["US", ["other", "bank", "upi", "pix"]],
	[null, ["other", "bank", "upi", "pix"]],
])("orders the methods for the region %s", (regionCode, methods) => {
	expect(listPaymentMethods(regionCode)).toEqual(methods);
});
