import { SAMPLE_CONTENTS } from "@/test/fixtures";
import { inspectPayload } from "@/test/inspectPayload";
import { groupDigits } from "./barcode";
import { createPayloadInput } from "./payload";

describe("without a chosen format", () => {
	it("saves the detected format", () => {
		expect(inspectPayload("barcode", { value: "4 006381 333931" }).payload).toEqual({
			format: "EAN13",
			value: "4006381333931",
		});
	});

	it("adds no check digit to a shorter number", () => {
		expect(inspectPayload("barcode", { value: "9638507" }).payload).toEqual({
			format: "CODE128",
			value: "9638507",
		});
	});

	it("requires a format when the check digit fails", () => {
		expect(inspectPayload("barcode", { value: "4006381333932" }).errors).toEqual([
			{ field: "format", code: "formatRequired" },
		]);
	});
});

it("never overrides the chosen format", () => {
	const input = { format: "CODE128", value: "4006381333931" };

	expect(inspectPayload("barcode", input).payload).toEqual(input);
});

describe("a saved Codabar", () => {
	const input = createPayloadInput("barcode", SAMPLE_CONTENTS.codabar.payload);

	it("keeps its start and stop letters when its digits change", () => {
		expect(inspectPayload("barcode", { ...input, value: "777" }).text).toBe("A777B");
	});

	it("does not carry its letters into another format", () => {
		expect(inspectPayload("barcode", { ...input, format: "CODE128" }).payload).toEqual({
			format: "CODE128",
			value: "21234000123",
		});
	});
});

it("does not carry a Codabar answer into another format", () => {
	const [answer] = inspectPayload("barcode", { format: "CODABAR", value: "1234" }).errors[0]
		.choices;

	expect(inspectPayload("barcode", { format: "CODE39", value: "1234" }, [answer]).text).toBe(
		"1234",
	);
});

it("does not carry the GS1 flag into a format without one", () => {
	const input = { format: "CODE93", value: "(10)A1", isGs1: true };

	expect(inspectPayload("barcode", input).payload).toEqual({ format: "CODE93", value: "(10)A1" });
});

it.each([
	["28 digits", { format: "CODE128", value: "1".repeat(28) }, []],
	["29 digits", { format: "CODE128", value: "1".repeat(29) }, ["tooWideForWidget"]],
	["a matrix code", { format: "AZTEC", value: "1".repeat(29) }, []],
	[
		"GS1 data of 24 digits",
		{ format: "CODE128", value: "(01) 04123456789018 (17) 270131", isGs1: true },
		[],
	],
])("judges whether %s can fit a widget", (_title, input, noticeCodes) => {
	expect(inspectPayload("barcode", input).noticeCodes).toEqual(noticeCodes);
});

it.each([
	["4006381333931", "EAN13", "4 006381 333931"],
	["412345678903", "UPCA", "4 12345 67890 3"],
	["01234565", "UPCE", "0 123456 5"],
	["96385074", "EAN8", "9638 5074"],
	["634001036", "CODE128", "6340 0103 6"],
	["1234567", "CODE128", "1234567"],
	["LIB-204817", "CODE128", "LIB-204817"],
])("groups %s in %s as %s", (value, format, expectedText) => {
	expect(groupDigits(value, format)).toBe(expectedText);
});
