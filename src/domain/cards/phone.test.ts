import { inspectPayload } from "@/test/inspectPayload";

const inspectPhone = (number) => inspectPayload("phone", { number });

it.each([
	["separators", "+1 (202) 555-0142", "tel:+12025550142"],
	["dots and slashes", "+49 30/1234.5678", "tel:+493012345678"],
	["a trunk prefix", "+44 (0)20 7946 0123", "tel:+442079460123"],
	["a bracketed country code", "(+44) (0)20 7946 0123", "tel:+442079460123"],
	["brackets after the plus", "+ (44) (0) 20 7946 0123", "tel:+442079460123"],
	["direction marks", "\u202d+1\u00a0202\u2011555\u20110142\u202c", "tel:+12025550142"],
	["full-width characters", "＋８１（３）１２３４－５６７８", "tel:+81312345678"],
	["Arabic-Indic digits", "+٢٠ ١٢٣٤ ٥٦٧٨٩", "tel:+20123456789"],
	["Devanagari digits", "+९१ ९८७६५ ४३२१०", "tel:+919876543210"],
	["a tel: prefix", "tel:+1-202-555-0142", "tel:+12025550142"],
])("normalises a number with %s", (_title, number, expectedText) => {
	expect(inspectPhone(number)).toMatchObject({ text: expectedText, noticeCodes: [] });
});

it.each([
	["202 555 0142", "tel:2025550142"],
	["020 7946 0123", "tel:02079460123"],
	["(0)20 7946 0123", "tel:02079460123"],
])("gives %s a notice instead of a plus", (number, expectedText) => {
	expect(inspectPhone(number)).toMatchObject({
		text: expectedText,
		noticeCodes: ["phoneWithoutCountryCode"],
	});
});

it.each([
	["+1 202 555 0142 ext 12", "digitsOnly"],
	["202+5550142", "digitsOnly"],
	["+1202555014200000", "phoneDigitCount"],
	["555014", "phoneDigitCount"],
])("rejects %s with %s", (number, expectedCode) => {
	expect(inspectPhone(number).errorCodes).toEqual([expectedCode]);
});

it("keeps a 0 in a bracketed area code, with a notice", () => {
	expect(inspectPhone("+39 (06) 1234 5678")).toMatchObject({
		text: "tel:+390612345678",
		noticeCodes: ["phoneAreaCodeZero"],
	});
});
