import { inspectChoice, inspectPayload } from "@/test/inspectPayload";
import { createCardInput, validateCard } from "../cardInput";
import { createPayloadInput } from "../payload";
import { appendCrc } from "./emv";
import { pixForm } from "./pix";

/** The static example of Banco Central do Brasil's manual. */
const PUBLISHED_CODE =
	"00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D";
const PUBLISHED_INPUT = {
	method: "pix",
	pixKey: "123e4567-e12b-12d1-a456-426655440000",
	payee: "Fulano de Tal",
	city: "BRASILIA",
};

const inspectPix = (input) => inspectPayload("payment", { ...PUBLISHED_INPUT, ...input });

it("writes the published example", () => {
	expect(inspectPix().text).toBe(PUBLISHED_CODE);
});

it("reopens the published example in its form", () => {
	expect(createPayloadInput("payment", { content: PUBLISHED_CODE })).toMatchObject(PUBLISHED_INPUT);
});

it.each([
	["the amount after the currency", { amount: "4,5" }, "530398654044.505802BR"],
	["the reference as the transaction id", { reference: "Mesa4" }, "62090505Mesa46304"],
	["a city without its accents", { city: "São\u00A0Paulo" }, "6009Sao Paulo62"],
])("writes %s", (_title, input, expectedFields) => {
	expect(inspectPix(input).text).toContain(expectedFields);
});

it("fills the account field's 99 characters with the longest key", () => {
	expect(inspectPix({ pixKey: `${"a".repeat(65)}@example.com` }).text).toMatch(/^0002012699/);
});

it.each([
	["a payee of 26 characters", { payee: "a".repeat(26) }, "payee", "tooManyCharacters"],
	["a payee in another script", { payee: "茶館" }, "payee", "asciiOnly"],
	["no city", { city: " " }, "city", "cityRequired"],
	["a city of 16 characters", { city: "a".repeat(16) }, "city", "tooManyCharacters"],
	["a reference with a space", { reference: "Mesa 4" }, "reference", "lettersAndDigitsOnly"],
	["a reference of 26 characters", { reference: "a".repeat(26) }, "reference", "tooManyCharacters"],
])("refuses %s", (_title, input, field, code) => {
	expect(inspectPix(input).errors).toMatchObject([{ field, code }]);
});

it("finds the key in a code whose Pix account is not its first", () => {
	const content = appendCrc("00020126150011com.example27340014BR.GOV.BCB.PIX0112a@example.br");

	expect(pixForm.parse(content).pixKey).toBe("a@example.br");
});

describe("a key", () => {
	it.each([
		["123.456.789-09", "12345678909"],
		["１２３.４５６.７８９-０９", "12345678909"],
		["11.222.333/0001-81", "11222333000181"],
		["12.abc.345/01de-35", "12ABC34501DE35"],
		["(11) 98765-4321", "+5511987654321"],
		["+55 ११ ९८७६५-४३२१", "+5511987654321"],
		[" Till@Example.com\n", "till@example.com"],
		[PUBLISHED_INPUT.pixKey.toUpperCase(), PUBLISHED_INPUT.pixKey],
	])("typed as %j is written as %s", (pixKey, expectedKey) => {
		expect(pixForm.parse(inspectPix({ pixKey }).text).pixKey).toBe(expectedKey);
	});

	it.each([
		["a CPF with a wrong check digit", "123.456.789-00"],
		["a CPF of one repeated digit", "111.111.111-11"],
		["a CNPJ with a wrong check digit", "11.222.333/0001-80"],
		["a landline", "(11) 3456-7890"],
		["an area code that does not exist", "(10) 98765-4321"],
		["a foreign number", "+1 202 555 0142"],
		["an email address of 78 characters", `${"a".repeat(66)}@example.com`],
		["an incomplete random key", PUBLISHED_INPUT.pixKey.slice(0, -1)],
	])("is refused as %s", (_title, pixKey) => {
		expect(inspectPix({ pixKey }).errorCodes).toEqual(["pixKeyInvalid"]);
	});
});

describe("digits that are both a CPF and a mobile number", () => {
	const input = { ...PUBLISHED_INPUT, pixKey: "11987654374" };

	it("raise a question", () => {
		expect(inspectPix(input).errorCodes).toEqual(["pixKeyType"]);
	});

	it.each([
		["keep", "11987654374"],
		["phone", "+5511987654374"],
	])("follow the choice %s", (choiceId, expectedKey) => {
		expect(pixForm.parse(inspectChoice("payment", input, choiceId).text).pixKey).toBe(expectedKey);
	});

	it("raise no question when the saved card is edited", () => {
		const { payload } = inspectChoice("payment", input, "keep");
		const colors = { fgColor: "#000000", bgColor: "#FFFFFF", accentColor: "#000000" };
		const cardInput = createCardInput({ type: "payment", payload }, colors, true);

		const { errors } = validateCard({
			...cardInput,
			payload: { ...cardInput.payload, amount: "2" },
		});

		expect(errors).toEqual([]);
	});
});
