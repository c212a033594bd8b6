import fc from "fast-check";
import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import { SYMBOL_FORMATS } from "../../symbols/formats";
import { createContentSymbol } from "../content";
import { createCandidate, detectFormat, listLikelyFormats } from "./formatCandidates";

describe("detectFormat", () => {
	it.each([
		["4006381333931", "EAN13"],
		["4 12345 67890 3", "UPCA"],
		["９６３８-５０７４", "EAN8"],
	])("confirms %s as %s by its length and check digit", (value, format) => {
		expect(detectFormat(value)).toBe(format);
	});

	it.each(["4006381333932", "412345678900", "96385070"])(
		"preselects nothing for %s, whose check digit fails",
		(value) => {
			expect(detectFormat(value)).toBeNull();
		},
	);

	it.each(["9638507", "41234567890", "15400141288763", "LIB20481", "A21234000123B"])(
		"preselects Code 128 for %s",
		(value) => {
			expect(detectFormat(value)).toBe("CODE128");
		},
	);
});

it.each([
	["an empty value", " ", ["CODE128", "EAN13", "EAN8"]],
	["an EAN-13", "4006381333931", ["EAN13", "CODE128"]],
	["a mistyped EAN-13", "4006381333932", ["EAN13", "CODE128"]],
	["twelve digits", "400638133393", ["UPCA", "EAN13", "CODE128"]],
	["a UPC-E", "04252614", ["EAN8", "UPCE", "CODE128"]],
	["seven digits", "9638507", ["CODE128", "EAN8", "CODE39", "CODABAR"]],
	["ten digits", "0012345678", ["CODE128", "CODE39", "ITF", "CODABAR"]],
	["letters and digits", "GYM-4471", ["CODE128", "CODE39"]],
	["an underscore", "gym_1", ["CODE128"]],
])("lists the likely formats for %s", (_title, value, formats) => {
	expect(listLikelyFormats(value)).toEqual(formats);
});

describe("createCandidate", () => {
	it("carries the error of a failing check digit", () => {
		expect(createCandidate("EAN13", "4006381333932").error).toMatchObject({
			code: "checkDigit",
			params: { checkDigit: "1" },
		});
	});

	it("takes the first reading of an ambiguous value", () => {
		expect(createCandidate("CODABAR", "1234")).toEqual({ format: "CODABAR", value: "A1234A" });
	});

	it.each(SYMBOL_FORMATS.slice(0, SYMBOL_FORMATS.indexOf("QR")))(
		"gives %s a value that encodes whenever it has no error",
		(format) => {
			const typedValue = fc.oneof(
				fc.stringMatching(/^[01]\d{6}(\d{4,7})?$/),
				fc.stringMatching(/^[\d aD()*+$^-]{1,8}$/),
			);
			const candidates = typedValue
				.map((value) => createCandidate(format, value))
				.filter(({ error }) => !error);
			const property = fc.property(candidates, ({ value }) => {
				const result = createContentSymbol({ type: "barcode", payload: { format, value } });

				expect(result.isTooLong).toBe(false);
			});
			fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
		},
	);
});
