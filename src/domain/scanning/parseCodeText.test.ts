import fc from "fast-check";
import { createContentArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { getEncodedText } from "../cards/content";
import { parseCodeText } from "./parseCodeText";

const parsePayload = (text) => parseCodeText(text)?.payload;

describe("WiFi", () => {
	it.each([
		[
			"fields in any order and case",
			"wifi:p:secret;h:TRUE;t:wep;s:Loft;;",
			{ security: "WEP", hidden: true },
		],
		["quoted values", 'WIFI:S:"Loft";P:"secret";;', {}],
		["an unescaped semicolon", "WIFI:S:Loft;P:sec;ret;;", { password: "sec;ret" }],
		["an unescaped backslash", "WIFI:S:Loft;P:sec\\ret;;", { password: "sec\\ret" }],
		["a generator's own field", "WIFI:S:Loft;BSSID:0a;P:secret;;", {}],
		["a space after the terminator", "WIFI:S:Loft;P:secret;; ", {}],
		["text after the terminator", "WIFI:S:Loft;P:secret;;\nWelcome", {}],
		["a line break for a terminator", "WIFI:S:Loft;P:secret\r\n", {}],
		[
			"a leftover password of an open network",
			"WIFI:T:nopass;S:Loft;P:secret;;",
			{ password: "", security: "nopass" },
		],
		["an empty quoted password", 'WIFI:T:WPA;S:Loft;P:"";;', { password: "", security: "nopass" }],
	])("is read with %s", (_title, text, differences) => {
		expect(parsePayload(text)).toEqual({
			ssid: "Loft",
			password: "secret",
			security: "WPA",
			hidden: false,
			...differences,
		});
	});

	it.each(["WIFI:S:Loft,P:secret;;", "WIFI:S:Loft\nP:secret", "WIFI:S:Loft P:secret"])(
		"never takes the password of %j for part of the name",
		(text) => {
			expect(parseCodeText(text)).toBeNull();
		},
	);

	it("is read back from any code that the app writes", () => {
		const property = fc.property(createContentArbitrary("wifi"), (content) => {
			expect(parseCodeText(getEncodedText(content))).toEqual(content);
		});
		fc.assert(property, PROPERTY_OPTIONS);
	});
});

describe("a vCard", () => {
	const parseLines = (...lines) =>
		parsePayload(["BEGIN:VCARD", ...lines, "END:VCARD"].join("\r\n"));

	it.each([
		["FN before N", ["N:Example;Ada", "FN:Sam Example"], { fullName: "Sam Example" }],
		["the parts of N", ["N:Example;Ada;B;Dr;PhD"], { fullName: "Dr Ada B Example PhD" }],
		[
			"the company for a missing name",
			["ORG:Harbour Tea;Sales"],
			{ fullName: "Harbour Tea, Sales" },
		],
		["a folded line", ["FN:Sam Exa", " mple"], { fullName: "Sam Example" }],
		["escapes", [String.raw`TITLE:Tea\, cake\nand\; \\`], { title: "Tea, cake\nand; \\" }],
		[
			"the first two phones",
			["item1.TEL;TYPE=CELL:1", "tel;VALUE=uri:tel:2", "TEL:3"],
			{ phone: "1", secondPhone: "2" },
		],
		[
			"the parts of an address",
			["ADR;TYPE=WORK:;;1 Example Street;London;;N1;"],
			{ address: "1 Example Street, London, N1" },
		],
		[
			"quoted-printable UTF-8",
			["FN;ENCODING=QUOTED-PRINTABLE:Caf=C3=", "=A9 100%"],
			{ fullName: "Café 100%" },
		],
		[
			"quoted-printable ISO-8859-1",
			["FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Caf=E9"],
			{ fullName: "Café" },
		],
		[
			"a soft line break before plain text",
			["FN;QUOTED-PRINTABLE:Sam Exa=", "mple"],
			{ fullName: "Sam Example" },
		],
		[
			"the line after a value that ends with =",
			["URL:https://example.com/?a=", "FN:Sam"],
			{ fullName: "Sam" },
		],
	])("gives %s", (_title, lines, expectedFields) => {
		expect(parseLines(...lines)).toMatchObject(expectedFields);
	});
});

it("reads a MECARD", () => {
	const text =
		"MECARD:N:Example,Ada;TEL:1;TEL:2;URL:https\\://example.com;ADR:,,1 Example Street,London;;";

	expect(parsePayload(text)).toEqual({
		fullName: "Ada Example",
		phone: "1",
		secondPhone: "2",
		url: "https://example.com",
		address: "1 Example Street, London",
	});
});

it("reads a mailto link, ignoring other headers", () => {
	expect(parsePayload("MAILTO:a%2Bb@example.com?cc=c@example.com&Subject=1+1%20tea")).toEqual({
		to: "a+b@example.com",
		subject: "1+1 tea",
	});
});

it.each([
	["tel:%2B12025550142", "phone"],
	["upi://pay?pa=tea@examplebank", "payment"],
	["SPC\r\n0200\r\n1", "payment"],
	["bitcoin:bc1qexample", "payment"],
	["0002015802SG6304ABCD", "payment"],
	["geo:51.5,-0.12", "url"],
	["SMSTO:12345:Hello", "url"],
])("recognises %j as a %s", (text, type) => {
	expect(parseCodeText(text).type).toBe(type);
});

it.each([
	"example.com",
	"See https://example.com",
	"https://example.com\nOpen daily",
	"WIFI:T:WPA;P:secret;;",
	"mailto:?subject=Tea",
	"000201555123",
])("recognises no type in %j", (text) => {
	expect(parseCodeText(text)).toBeNull();
});
