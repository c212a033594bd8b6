import { inspectPayload } from "@/test/inspectPayload";

const inspectPhone = (number) => inspectPayload("phone", { number });

it.each([
	["separators", "+1 (202) 555-0142", "tel:+12025550142"],
	["dots and slashes", "+49 30/1234.5678", "tel:+493012345678"],
	["a trunk prefix", "+44 (0)20 7946 0123", "tel:+442079460123"],
	["a trunk prefix without brackets", "+44 020 7946 0958", "tel:+442079460958"],
	["a zero that Italy dials", "+39(0)612345678", "tel:+390612345678"],
	["an unassigned country code", "+999 0123 4567", "tel:+99901234567"],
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
	["0044 (0)20 7946 0123", "tel:00442079460123"],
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

it.each([
	"555-0123 / 555-0124",
	"555 0123, 555 0124",
	"555-0123 555-0124",
	"555 0123\n555 0124",
	"+1 202 555 0142; +1 202 555 0143",
])("refuses to join the two numbers in %j", (number) => {
	expect(inspectPhone(number).errorCodes).toEqual(["phoneSeveralNumbers"]);
});

it("defers the error for a number that is still too short", () => {
	expect(inspectPhone("555").errors[0].isIncomplete).toBe(true);
});

it("does not defer the error for a number that is too long", () => {
	expect(inspectPhone("1".repeat(16)).errors[0].isIncomplete).toBe(false);
});
