import { inspectPayload } from "@/test/inspectPayload";
import { bankTransferForm } from "./bankTransfer";

const IBAN = "DE89370400440532013000";
const SWISS_IBAN = "CH9300762011623852957";

const inspectTransfer = (input) =>
	inspectPayload("payment", { method: "bank", payee: "Sam Example", iban: IBAN, ...input });

/** EPC069-12 numbers its lines from 1. */
const getLine = (input, lineNumber) => inspectTransfer(input).text.split("\n")[lineNumber - 1];

it("writes each value on its line of EPC069-12", () => {
	expect(inspectTransfer({ payee: "Café Example", amount: "4,5", reference: "Table 4" }).text).toBe(
		`BCD\n002\n1\nSCT\n\nCafé Example\n${IBAN}\nEUR4.50\n\n\nTable 4`,
	);
});

it("ends with the last value", () => {
	expect(inspectTransfer().text).toBe(`BCD\n002\n1\nSCT\n\nSam Example\n${IBAN}`);
});

it.each([
	"de89 3704 0044 0532 0130 00",
	"IBAN: DE89\u00A03704\u00A00044\u00A00532\u00A00130\u00A000\n",
	"ＤＥ８９-3704-0044-0532-0130-00",
])("compacts the IBAN %j", (iban) => {
	expect(getLine({ iban }, 7)).toBe(IBAN);
});

it("keeps a line break in the payee from shifting the IBAN", () => {
	expect(getLine({ payee: `Sam\r\n${SWISS_IBAN}` }, 7)).toBe(IBAN);
});

it("writes an ISO 11649 reference on the structured line", () => {
	expect(getLine({ reference: "rf18 5390 0754 7034" }, 10)).toBe("RF18539007547034");
});

it("writes a reference with wrong check digits as free text", () => {
	expect(getLine({ reference: "RF19 5390 0754 7034" }, 11)).toBe("RF19 5390 0754 7034");
});

it("writes the BIC of an account outside the EEA", () => {
	expect(getLine({ iban: SWISS_IBAN, bic: "exam ch zz" }, 5)).toBe("EXAMCHZZ");
});

it("omits a BIC that an earlier IBAN needed", () => {
	expect(getLine({ bic: "EXAMCHZZ" }, 5)).toBe("");
});

it("accepts the longest payee and reference", () => {
	expect(
		inspectTransfer({ payee: "a".repeat(70), reference: "a".repeat(140) }).errors,
	).toBeUndefined();
});

it.each([
	["a mistyped IBAN", { iban: "DE89370400440532013001" }, "iban", "ibanInvalid"],
	["an IBAN outside SEPA", { iban: "SA0380000000608010167519" }, "iban", "ibanOutsideSepa"],
	["a Swiss IBAN without a BIC", { iban: SWISS_IBAN }, "bic", "bicInvalid"],
	["a Montenegrin IBAN without a BIC", { iban: "ME25505000012345678951" }, "bic", "bicInvalid"],
	["a payee of 71 characters", { payee: "a".repeat(71) }, "payee", "tooManyCharacters"],
	[
		"a reference of 141 characters",
		{ reference: "a".repeat(141) },
		"reference",
		"tooManyCharacters",
	],
	["more than 331 bytes", { reference: "茶".repeat(100) }, "reference", "tooLongToEncode"],
])("refuses %s", (_title, input, field, code) => {
	expect(inspectTransfer(input).errors).toMatchObject([{ field, code }]);
});

it.each([
	["DE89 3704", true],
	["DE89370400440532013001", false],
])("marks the error for the IBAN %s as incomplete: %s", (iban, isIncomplete) => {
	expect(inspectTransfer({ iban }).errors[0].isIncomplete).toBe(isIncomplete);
});

it("reads a version 001 code with CRLF and a structured reference", () => {
	const lines = ["BCD", "001", "1", "SCT", "EXAMDEFF", "Sam Example", IBAN, "EUR12.3", "GDDS"];

	expect(bankTransferForm.parse([...lines, "RF18539007547034"].join("\r\n"))).toEqual({
		bic: "EXAMDEFF",
		payee: "Sam Example",
		iban: IBAN,
		currency: "EUR",
		amount: "12.3",
		reference: "RF18539007547034",
	});
});
