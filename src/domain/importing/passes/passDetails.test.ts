import { createPkpass } from "@/test/importSamples";
import { MAX_DETAIL_COUNT, MAX_FIELD_LENGTH } from "../limits";
import { parseImportFile } from "../parseImportFile";

const parseFields = (backFields, files) =>
	parseImportFile(createPkpass({ boardingPass: { backFields } }, files));

/** ICU versions differ in the space before "AM". */
const getValue = (field, files) =>
	parseFields([field], files).cards[0].details[0].value.replaceAll("\u202F", " ");

it.each(["boardingPass", "eventTicket", "coupon", "storeCard", "generic"])(
	"lists the front of a %s, its description, then its back",
	(style) => {
		const fields = {
			backFields: [{ value: "back" }],
			auxiliaryFields: [{ value: "auxiliary" }],
			secondaryFields: [{ value: "secondary" }],
			primaryFields: [{ value: "primary" }],
			headerFields: [{ value: "header" }],
		};
		const pass = createPkpass({ boardingPass: undefined, [style]: fields, description: "about" });

		const values = parseImportFile(pass).cards[0].details.map(({ value }) => value);

		expect(values).toEqual(["header", "primary", "secondary", "auxiliary", "about", "back"]);
	},
);

it("says first that a pass is void", () => {
	const [detail] = parseImportFile(createPkpass({ voided: true })).cards[0].details;

	expect(detail).toEqual({ label: "Status", value: "No longer valid" });
});

it("skips blank, invalid and repeated fields", () => {
	const seat = { label: "Seat", value: "14A" };

	expect(parseFields([seat, null, { label: "Gate" }, seat]).cards[0].details).toEqual([seat]);
});

it.each([
	[{ value: 20481712 }, "20481712"],
	[{ value: 1500, numberStyle: "PKNumberStyleDecimal" }, "1,500"],
	[{ value: 0.25, numberStyle: "PKNumberStylePercent" }, "25%"],
	[{ value: 12.5, currencyCode: "EUR" }, "€12.50"],
	[{ value: "12.5", currencyCode: "EUR" }, "€12.50"],
	[{ value: "2027-03-01T00:15+01:00", dateStyle: "PKDateStyleShort" }, "Mar 1, 2027"],
	[{ value: "2027-03-01T09:15:00+09:15" }, "Mar 1, 2027, 9:15 AM UTC+09:15"],
	[{ value: "2027-03-01T09:15Z", timeStyle: "PKDateStyleShort", ignoresTimeZone: true }, "9:15 AM"],
	[{ value: "2027-13-01T09:15Z" }, "2027-13-01T09:15Z"],
])("formats %j", (field, expectedValue) => {
	expect(getValue(field)).toBe(expectedValue);
});

it("converts a time in UTC to the phone's time zone", () => {
	const value = new Date(2027, 2, 1, 9, 15).toISOString();

	expect(getValue({ value })).toMatch(/^Mar 1, 2027, 9:15 AM \S+$/);
});

it("leaves behind a field that does not fit, and says so", () => {
	const longField = (label) => ({ label, value: "a".repeat(MAX_FIELD_LENGTH * 0.6) });

	expect(parseFields([longField("1"), longField("2"), { label: "3", value: "a" }])).toMatchObject({
		cards: [{ details: [{ label: "1" }, { label: "3" }] }],
		omissions: expect.arrayContaining(["longDetails"]),
	});
});

it("keeps no more details than a backup accepts", () => {
	const fields = Array.from({ length: 2 * MAX_DETAIL_COUNT }, (_, value) => ({ value }));

	expect(parseFields(fields).cards[0].details.length).toBeLessThanOrEqual(MAX_DETAIL_COUNT);
});

describe("pass.strings", () => {
	it.each([
		["fr", "Siège"],
		["fr-BE", "Siège"],
		["fr-CA", "Place"],
		["pt", "Assento"],
		["ja", "Seat"],
	])("is selected for the language %s", (language, label) => {
		const files = {
			"fr_CA.lproj/pass.strings": '"seat_label" = "Place";',
			"pt-BR.lproj/pass.strings": '"seat_label" = "Assento";',
		};

		const [card] = parseImportFile(createPkpass({}, files), { language }).cards;

		expect(card.details[1].label).toBe(label);
	});

	it.each([
		["escapes", String.raw`"key" = "a \"b\"\nc\\ \U00E9";`, 'a "b"\nc\\ é'],
		["comments", '"key" = "a // b"; /* "key" = "c"; */\r\n// "key" = "d";', "a // b"],
		["a bare key", 'key="a\nb";', "a\nb"],
		["UTF-16", Buffer.from('\uFEFF"key" = "é";', "utf16le"), "é"],
	])("is read with %s", (_title, strings, expectedValue) => {
		expect(getValue({ value: "key" }, { "en.lproj/pass.strings": strings })).toBe(expectedValue);
	});
});
