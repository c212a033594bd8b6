import { inspectPayload } from "@/test/inspectPayload";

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
			email: "ada@example.com",
			url: "https://example.com",
		},
		[
			"N:;Ada Example;;;",
			"FN:Ada Example",
			"ORG:Harbour Tea",
			"TITLE:Owner",
			"TEL:+12025550142",
			"EMAIL:ada@example.com",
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
	const input = { fullName: "Ada", phone: "12", email: "ada@", url: "a.example\nTEL:1" };

	const { errors } = inspectPayload("contact", input);

	expect(errors.map((error) => error.field)).toEqual(["phone", "email", "url"]);
});
