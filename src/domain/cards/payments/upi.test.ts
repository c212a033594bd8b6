import { inspectPayload } from "@/test/inspectPayload";
import { createPayloadInput } from "../payload";
import { upiForm } from "./upi";

const inspectUpi = (input) =>
	inspectPayload("payment", {
		method: "upi",
		payee: "Harbour Tea",
		upiId: "tea@examplebank",
		...input,
	});

it("writes every parameter, with a literal @ and %20 for a space", () => {
	expect(inspectUpi({ amount: "40", reference: "Table 4" }).text).toBe(
		"upi://pay?pa=tea@examplebank&pn=Harbour%20Tea&am=40.00&cu=INR&tn=Table%204",
	);
});

it("omits an empty amount and note", () => {
	expect(inspectUpi().text).toBe("upi://pay?pa=tea@examplebank&pn=Harbour%20Tea&cu=INR");
});

describe("text with URL syntax", () => {
	const input = { payee: "चाय & Co+1", reference: "a&am=9#100%" };

	it("is read back by the URL parser as typed", () => {
		expect([...new URL(inspectUpi(input).text).searchParams]).toEqual([
			["pa", "tea@examplebank"],
			["pn", input.payee],
			["cu", "INR"],
			["tn", input.reference],
		]);
	});

	it("reopens as typed", () => {
		expect(createPayloadInput("payment", inspectUpi(input).payload)).toMatchObject(input);
	});
});

it.each([
	[" harbour.tea-1@okexample\n", "harbour.tea-1@okexample"],
	["९८७६५४३२१०＠example", "9876543210@example"],
	["000123456789@EXAM0000001.ifsc.npci", "000123456789@EXAM0000001.ifsc.npci"],
])("writes the id %j as %s", (upiId, expectedId) => {
	expect(new URL(inspectUpi({ upiId }).text).searchParams.get("pa")).toBe(expectedId);
});

it.each(["", "tea", "tea@", "tea@example.com", "t ea@examplebank", "tea&am=9@examplebank"])(
	"refuses the id %j",
	(upiId) => {
		expect(inspectUpi({ upiId }).errorCodes).toEqual(["upiIdInvalid"]);
	},
);

it.each([
	["a payee of 100 characters", { payee: "a".repeat(100) }, "payee", "tooManyCharacters"],
	["a note of 51 characters", { reference: "a".repeat(51) }, "reference", "tooManyCharacters"],
	["a link of more than 500 characters", { payee: "च".repeat(60) }, "payee", "tooLongToEncode"],
])("refuses %s", (_title, input, field, code) => {
	expect(inspectUpi(input).errors).toMatchObject([{ field, code }]);
});

it("reads another generator's plus as a space", () => {
	expect(upiForm.parse("UPI://pay?pa=tea%40examplebank&pn=Harbour+Tea")).toMatchObject({
		upiId: "tea@examplebank",
		payee: "Harbour Tea",
	});
});
