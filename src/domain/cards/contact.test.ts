import ICAL from "ical.js";
import { inspectChoice, inspectPayload } from "@/test/inspectPayload";

const createVcard = (lines) =>
	["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD", ""].join("\r\n");

const LONG_URL =
	"https://example.com/speakers/2027/autumn-conference/ada-example?tracks=web,mobile;day=2";

it.each([
	[
		"writes N before FN",
		{ fullName: "Ada Example", org: "Harbour Tea" },
		["N:;Ada Example;;;", "FN:Ada Example", "ORG:Harbour Tea"],
	],
	[
		"writes every field in order",
		{
			fullName: "Ada Example",
			org: "Harbour Tea",
			title: "Owner",
			phone: "+12025550142",
			secondPhone: "+12025550143",
			email: "ada@example.com",
			address: "1 Example Street",
			url: "https://example.com",
		},
		[
			"N:;Ada Example;;;",
			"FN:Ada Example",
			"ORG:Harbour Tea",
			"TITLE:Owner",
			"TEL:+12025550142",
			"TEL:+12025550143",
			"EMAIL:ada@example.com",
			"ADR:;;1 Example Street;;;;",
			"URL:https://example.com",
		],
	],
	[
		"omits blank fields",
		{ fullName: "Ada", org: "", title: " ", phone: "", email: "", url: "" },
		["N:;Ada;;;", "FN:Ada"],
	],
	[
		"escapes commas and semicolons",
		{ fullName: "Ada Example, PhD", org: "Salt; Pepper, Ltd" },
		["N:;Ada Example\\, PhD;;;", "FN:Ada Example\\, PhD", "ORG:Salt\\; Pepper\\, Ltd"],
	],
	[
		"escapes a line break",
		{ fullName: "Ada", title: "Owner\r\nTEL:1" },
		["N:;Ada;;;", "FN:Ada", "TITLE:Owner\\nTEL:1"],
	],
	[
		"keeps non-ASCII text",
		{ fullName: "Özge Ünal-Example", org: "茶館" },
		["N:;Özge Ünal-Example;;;", "FN:Özge Ünal-Example", "ORG:茶館"],
	],
	[
		"neither folds nor escapes a URL",
		{ fullName: "Ada", url: LONG_URL },
		["N:;Ada;;;", "FN:Ada", `URL:${LONG_URL}`],
	],
	[
		"normalises phone and URL as their own types do",
		{ fullName: " Ada ", phone: "+1 (202) 555-0142", url: "example.com/a b" },
		["N:;Ada;;;", "FN:Ada", "TEL:+12025550142", "URL:https://example.com/a%20b"],
	],
])("%s", (_title, input, expectedLines) => {
	expect(inspectPayload("contact", input).text).toBe(createVcard(expectedLines));
});

it("rejects a name of only spaces", () => {
	const { errorCodes } = inspectPayload("contact", { fullName: "  ", org: "Harbour Tea" });

	expect(errorCodes).toEqual(["fullNameRequired"]);
});

it("reports each invalid optional field", () => {
	const input = {
		fullName: "Ada",
		phone: "12",
		secondPhone: "x",
		email: "ada@",
		url: "a.example\nTEL:1",
	};

	const { errors } = inspectPayload("contact", input);

	expect(errors.map((error) => error.field)).toEqual(["phone", "secondPhone", "email", "url"]);
});

it("asks about a mistyped URL as a URL card does", () => {
	const input = { fullName: "Ada", url: "htps://example.com" };

	expect(inspectChoice("contact", input, "correct").payload.url).toBe("https://example.com");
});

it("attaches a phone notice to its own field", () => {
	const input = { fullName: "Ada", phone: "+12025550142", secondPhone: "202 555 0143" };

	expect(inspectPayload("contact", input).notices).toEqual([
		{ field: "secondPhone", code: "phoneWithoutCountryCode" },
	]);
});

describe("ical.js", () => {
	function readValues(input, propertyName) {
		const { text } = inspectPayload("contact", { fullName: "Sam Example", ...input });
		const properties = new ICAL.Component(ICAL.parse(text)).getAllProperties(propertyName);
		return properties.map((property) => property.getFirstValue());
	}

	it("reads both phone numbers, in order", () => {
		const input = { phone: "+1 202 555 0142", secondPhone: "+44 (0)20 7946 0958" };

		expect(readValues(input, "tel")).toEqual(["+12025550142", "+442079460958"]);
	});

	it("reads an address of several lines as the street component", () => {
		expect(readValues({ address: "Flat 2, 1 Example Street\r\nLondon" }, "adr")).toEqual([
			["", "", "Flat 2, 1 Example Street\nLondon", "", "", "", ""],
		]);
	});
});
