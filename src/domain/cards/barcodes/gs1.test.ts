import { decodeCode } from "@/test/decodeImage";
import { createScannedCode, createTestCard } from "@/test/fixtures";
import { inspectChoice, inspectPayload } from "@/test/inspectPayload";
import { renderSymbol } from "@/test/renderSymbol";

const GTIN = "04123456789018";

const inspectGs1 = (value, format = "CODE128") =>
	inspectChoice("barcode", { format, value }, "gs1");

describe.each(["CODE128", "DATA_MATRIX"])("identifiers in parentheses in %s", (format) => {
	const value = `(10)A1(01)${GTIN}`;

	async function decodeChoice(choiceId) {
		const { payload } = inspectChoice("barcode", { format, value }, choiceId);
		return decodeCode(renderSymbol(createTestCard({ type: "barcode", payload }).symbol));
	}

	it("raise a question", () => {
		expect(inspectPayload("barcode", { format, value }).errorCodes).toEqual(["gs1Parentheses"]);
	});

	it("scan as GS1 data when the user says so", async () => {
		expect(await decodeChoice("gs1")).toEqual(createScannedCode(format, `10A1\x1D01${GTIN}`, true));
	});

	it("scan as typed when the user keeps them", async () => {
		expect(await decodeChoice("keep")).toEqual(createScannedCode(format, value));
	});
});

it.each([
	["puts no separator after a field of fixed length", `(01)${GTIN}(17)270131`, `01${GTIN}17270131`],
	["puts no separator after the last field", "(17)270131(10)A1", "1727013110A1"],
	["separates fields of variable length", "(10)A1(21)7", "10A1\x1D217"],
	["counts a four-digit identifier in its field", "(3103)000750(10)A", "310300075010A"],
	["drops printed spaces", "(00) 1 0614141 123456789 7", "00106141411234567897"],
])("%s", (_title, value, expectedText) => {
	expect(inspectGs1(value).text).toBe(expectedText);
});

it.each([
	["a short GTIN", "(01)0412345678901", "01"],
	["a wrong check digit", "(01)04123456789011", "01"],
	["letters in a date", "(10)A1(17)27JA31", "17"],
	["an empty field", "(10)(21)7", "10"],
])("names the identifier of %s", (_title, value, identifier) => {
	expect(inspectGs1(value).errors).toEqual([
		{ field: "value", code: "gs1FieldInvalid", params: { identifier } },
	]);
});

it("lets GS1 data in a Data Matrix exceed the length of a barcode", () => {
	expect(inspectGs1(`(91)${"A".repeat(90)}`, "DATA_MATRIX").payload.isGs1).toBe(true);
});

it.each(["A(01)2", "(A)12", "(01)2(3"])("asks nothing about %s", (value) => {
	expect(inspectPayload("barcode", { format: "CODE128", value }).text).toBe(value);
});
