import { inspectPayload } from "@/test/inspectPayload";
import { createPayloadInput } from "./payload";

const inspectPayment = (content) => inspectPayload("payment", { content });

const PIX =
	"00020126380014br.gov.bcb.pix0116till@example.com5204000053039865802BR5912CHA  E BOLO 6006RECIFE62070503***6304F86B";
const EPC = "BCD\n002\n1\nSCT\n\nCafé Example\nDE89370400440532013000\nEUR4.50\n\n\nTable 4";

describe("a raw string", () => {
	it.each([
		["empty lines", EPC],
		["CRLF", EPC.replaceAll("\n", "\r\n")],
		["double spaces", PIX],
		["a lower-case CRC", PIX.replace("F86B", "f86b")],
		["an unknown scheme", "MERCHANT 0042"],
	])("is kept verbatim with %s", (_title, content) => {
		expect(inspectPayment(content)).toMatchObject({ text: content, noticeCodes: [] });
	});

	it("loses its outer whitespace and invisible marks", () => {
		expect(inspectPayment(`\u200E ${PIX}\u200B\r\n`).text).toBe(PIX);
	});

	it.each([
		["a wrong CRC", PIX.replace("BOLO", "BOLA"), "paymentChecksum"],
		["a missing end", PIX.slice(0, -10), "paymentChecksum"],
		["only whitespace", " \n", "paymentRequired"],
		["501 characters", "a".repeat(501), "tooManyCharacters"],
	])("is refused with %s", (_title, content, expectedCode) => {
		expect(inspectPayment(content).errorCodes).toEqual([expectedCode]);
	});

	it.each([
		["DE89 3704 0044 0532 0130 00", "paymentBareIban", "bank", "iban"],
		["DE89 3704 0044 0532 0130 01", "paymentBareIban", "bank", "iban"],
		["harbour.tea@examplebank", "paymentBareUpiId", "upi", "upiId"],
	])("is refused as %s, with a move to its form", (content, code, method, field) => {
		expect(inspectPayment(content).errors).toEqual([
			{ field: "content", code, suggestion: { method, [field]: content, content: "" } },
		]);
	});
});

it.each([
	["an EPC purpose code", EPC.replace("EUR4.50\n", "EUR4.50\nCHAR")],
	["EPC version 001", EPC.replace("002", "001")],
	["a UPI merchant code", "upi://pay?pa=tea@examplebank&pn=Tea&mc=5499&cu=INR"],
	["a lone surrogate in a UPI name", "upi://pay?pa=tea@examplebank&pn=\ud83c&cu=INR"],
	["a Pix name that ends with a space", PIX],
])("reopens a string with %s as raw text, which a form would alter", (_title, content) => {
	expect(createPayloadInput("payment", { content })).toMatchObject({ method: "other", content });
});

describe.each([
	["bank", { iban: "CH9300762011623852957", bic: "EXAMCHZZ" }],
	["upi", { upiId: "tea@examplebank" }],
	["pix", { pixKey: "till@example.com", city: "Recife" }],
])("the %s form", (method, accountFields) => {
	const input = { method, payee: "Sam Example", ...accountFields, amount: "4.50", reference: "T4" };
	const inspectForm = (changes) => inspectPayload("payment", { ...input, ...changes });
	const fields = Object.keys(input).slice(1);

	it("stores only the content", () => {
		expect(Object.keys(inspectForm().payload)).toEqual(["content"]);
	});

	it("reopens from the content with every field", () => {
		expect(createPayloadInput("payment", inspectForm().payload)).toMatchObject(input);
	});

	it("reopens without its optional fields", () => {
		const changes = { amount: "", reference: "" };

		expect(createPayloadInput("payment", inspectForm(changes).payload)).toMatchObject({
			...input,
			...changes,
		});
	});

	it("writes the same for 4,50 and 4.50", () => {
		expect(inspectForm({ amount: "4,50" }).payload).toEqual({ content: inspectForm().text });
	});

	it("ignores a raw string left from the other method", () => {
		expect(inspectForm({ content: "000201" }).payload).toEqual({ content: inspectForm().text });
	});

	it("requires a payee", () => {
		expect(inspectForm({ payee: " \u200B" }).errorCodes).toEqual(["payeeRequired"]);
	});

	it.each(fields)("reports a lone surrogate in %s on that field alone", (field) => {
		const { errors } = inspectForm({ [field]: "a\ud83c" });

		expect(errors.map((error) => error.field)).toEqual([field]);
	});

	it.each(fields)("reports 1 MB in %s on that field alone", (field) => {
		const { errors } = inspectForm({ [field]: "1,".repeat(500_000) });

		expect([...new Set(errors.map((error) => error.field))]).toEqual([field]);
	});
});
