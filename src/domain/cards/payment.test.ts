import { inspectPayload } from "@/test/inspectPayload";

const inspectPayment = (content) => inspectPayload("payment", { content });

const PIX =
	"00020126380014br.gov.bcb.pix0116till@example.com5204000053039865802BR5912CHA  E BOLO 6006RECIFE62070503***6304F86B";
const SWISS_QR = `SPC\r\n0200\r\n1\r\nCH9300762011623852957\r\nS\r\nExample Tea AG\r\nTeeweg\r\n1\r\n8000\r\nZürich\r\nCH${"\r\n".repeat(8)}4.50\r\nCHF${"\r\n".repeat(8)}NON\r\n\r\n\r\nEPD\r\n`;

it.each([
	[
		"an EPC code with empty lines",
		"BCD\n002\n1\nSCT\n\nCafé Example\nDE89370400440532013000\nEUR4.50\n\n\nTable 4",
		[],
	],
	["a PIX code with inner spaces", PIX, []],
	["a UPI link", "upi://pay?pa=harbour.tea@examplebank&pn=Harbour%20Tea&am=40.00&cu=INR", []],
	["a Swiss QR code with a final CRLF", SWISS_QR, ["paymentOuterSpace"]],
	["a PIX code with a wrong CRC", PIX.replace("BOLO", "BOLA"), ["paymentChecksum"]],
	["a truncated PIX code", PIX.slice(0, -10), ["paymentChecksum"]],
	["a bare UPI id", "harbour.tea@examplebank", ["paymentBareUpiId"]],
])("keeps %s verbatim, with the notices it needs", (_title, content, noticeCodes) => {
	expect(inspectPayment(content)).toMatchObject({ text: content, noticeCodes });
});

it("rejects 501 characters", () => {
	expect(inspectPayment("a".repeat(501)).errors).toEqual([
		{ field: "content", code: "tooManyCharacters", params: { maxLength: 500 } },
	]);
});

it("requires content", () => {
	expect(inspectPayment(" \n").errorCodes).toEqual(["paymentRequired"]);
});
