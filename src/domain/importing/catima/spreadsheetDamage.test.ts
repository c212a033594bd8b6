import { createCatimaCsvText } from "@/test/importSamples";
import { parseImportFile } from "../parseImportFile";

const parseRow = (row) => parseImportFile(Buffer.from(createCatimaCsvText([row])));

/** A spreadsheet pads the version's row to the width of the table. */
const parseResavedRow = (row) =>
	parseImportFile(Buffer.from(createCatimaCsvText([row]).replace("2", "2,,,,")));

const AMBIGUOUS_ROWS = [
	{ cardid: "634004024012345000" },
	{ barcodetype: "EAN_13", cardid: "412345678903" },
	{ barcodetype: "UPC_A", cardid: "36000291452" },
];

it.each([
	{ cardid: "6.34E+17" },
	{ cardid: "6,34E+17" },
	{ cardid: "6.34e17" },
	{ cardid: "6E+17", barcodetype: "" },
	{ barcodeid: "6.34E+17" },
	{ cardid: "6.34E+17", barcodeid: "A1" },
	{ cardid: "20481712.0" },
	{ cardid: "20,481,712" },
])("never imports %j", (row) => {
	expect(parseRow(row).rejectedRecords).toMatchObject([{ reason: "spreadsheetNumber" }]);
});

it.each(["6E17", "123.456.789", "1234 5678"])("imports the number %j", (cardid) => {
	expect(parseResavedRow({ cardid }).cards).toMatchObject([{ payload: { value: cardid } }]);
});

it.each([...AMBIGUOUS_ROWS, { barcodetype: "ITF", cardid: "12345" }])(
	"rejects %j in a file that a spreadsheet saved",
	(row) => {
		expect(parseResavedRow(row).rejectedRecords).toMatchObject([{ reason: "spreadsheetNumber" }]);
	},
);

it.each(AMBIGUOUS_ROWS)("imports %j from Catima's own file", (row) => {
	expect(parseRow(row).cards).toHaveLength(1);
});

it.each([
	[{ cardid: "204817" }, ["leadingZeros"]],
	[{ cardid: "00204817" }, []],
	[{ cardid: "4006381333931", barcodetype: "EAN_13" }, []],
])("warns of leading zeros only where their loss leaves no trace: %j", (row, omissions) => {
	expect(parseResavedRow(row).omissions).toEqual(omissions);
});

it("leaves a rounded date behind, and says so", () => {
	const { cards, omissions } = parseRow({ expiry: "1.8E+12" });

	expect([cards[0].details, omissions]).toEqual([undefined, ["unreadableDates"]]);
});
