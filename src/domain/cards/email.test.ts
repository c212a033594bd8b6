import { inspectPayload } from "@/test/inspectPayload";

const to = "hello@example.com";

it.each([
	[
		"encodes a space as %20",
		{ to, subject: "Table for two", body: "At 7" },
		`mailto:${to}?subject=Table%20for%20two&body=At%207`,
	],
	[
		"encodes each line break as one CRLF",
		{ to, subject: "Order", body: "Tea\nCake\r\nMilk" },
		`mailto:${to}?subject=Order&body=Tea%0D%0ACake%0D%0AMilk`,
	],
	[
		"trims the address and omits empty parameters",
		{ to: `${to} `, subject: "", body: "" },
		`mailto:${to}`,
	],
	[
		"encodes a plus and non-ASCII text",
		{ to: "ada+expo@example.com", subject: "Café 🍵" },
		"mailto:ada%2Bexpo@example.com?subject=Caf%C3%A9%20%F0%9F%8D%B5",
	],
	["accepts a pasted display name", { to: `Harbour Tea <${to}>` }, `mailto:${to}`],
	["accepts a pasted mailto link", { to: `mailto:${to}` }, `mailto:${to}`],
	[
		"encodes a pasted link's escapes once",
		{ to: "mailto:a%2Bb@example.com" },
		"mailto:a%2Bb@example.com",
	],
	["converts full-width characters", { to: "ｈｅｌｌｏ＠example．com" }, `mailto:${to}`],
	["removes invisible marks", { to: `\u200E${to}\u00A0` }, `mailto:${to}`],
	[
		"keeps a subject from adding a header",
		{ to, subject: "a&cc=b@example.com" },
		`mailto:${to}?subject=a%26cc%3Db%40example.com`,
	],
])("%s", (_title, input, expectedText) => {
	expect(inspectPayload("email", input).text).toBe(expectedText);
});

it.each([
	"",
	"hello@",
	"hello@example",
	"hello@example..com",
	"he llo@example.com",
	"a@example.com,b@example.com",
	"A <a@example.com>, B <b@example.com>",
	"mailto:a@example.com?subject=Tea",
])("rejects the address %j", (address) => {
	expect(inspectPayload("email", { to: address }).errorCodes).toEqual(["emailInvalid"]);
});

it("reports a lone surrogate, which cannot be percent-encoded", () => {
	expect(inspectPayload("email", { to, body: "\ud83c" }).errors).toEqual([
		{ field: "body", code: "invalidCodePoint" },
	]);
});
