import {
	convertDigitsToAscii,
	parseQuery,
	trimFinalControlCharacters,
	trimInvisibleCharacters,
} from "./text";

it.each(["arab", "arabext", "deva", "beng", "thai", "fullwide", "mathmono"])(
	"converts the digits of the numbering system %s",
	(numberingSystem) => {
		const digits = (9876543210).toLocaleString("en", { numberingSystem, useGrouping: false });

		expect(convertDigitsToAscii(`№${digits}`)).toBe("№9876543210");
	},
);

it("does not take a superscript or a fraction for a digit", () => {
	expect(convertDigitsToAscii("4²½")).toBe("4²½");
});

it.each([
	["\u200E a\u200Db🍵\u200B\n", "a\u200Db🍵"],
	[" \u200E ", ""],
])("trims the invisible characters of %j", (text, expectedText) => {
	expect(trimInvisibleCharacters(text)).toBe(expectedText);
});

it.each([
	["\x01a\x01\r\n", "\x01a"],
	["\x01", ""],
])("trims the final control characters of %j", (text, expectedText) => {
	expect(trimFinalControlCharacters(text)).toBe(expectedText);
});

it("reads a query leniently", () => {
	expect([...parseQuery("x:?Subject=a%20b=c&body=100%#top")]).toEqual([
		["subject", "a b=c"],
		["body", "100%"],
	]);
});
