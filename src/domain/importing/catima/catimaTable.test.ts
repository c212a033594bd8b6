import { CATIMA_SAMPLE_ROWS, createCatimaCsvText } from "@/test/importSamples";
import { MAX_CSV_BYTE_COUNT } from "../limits";
import { parseImportFile } from "../parseImportFile";

const HEADER = "_id,store,note,cardid,barcodetype";
const text = createCatimaCsvText([{ store: "Café", note: "a\r\nb" }, ...CATIMA_SAMPLE_ROWS], ["A"]);

const parseText = (fileText, encoding) => parseImportFile(Buffer.from(fileText, encoding));
const { cards, rejectedRecords } = parseText(text);

it.each([
	["a byte-order mark", `\uFEFF${text}`],
	["UTF-16 and tabs", `\uFEFF${text.replaceAll(",", "\t")}`, "utf16le"],
	["LF line endings", text.replaceAll("\r\n", "\n")],
	["CR line endings", text.replaceAll("\r\n", "\r")],
	["mixed line endings", text.replace(/\r\n(?=[35],)/g, "\n")],
	["semicolons", `sep=;\r\n${text.replaceAll(",", ";")}`],
	["spaces after commas", text.replace(/,(?!")/g, ", ")],
	[
		"padded rows",
		text.replace(/^(2|_id|A|cardId,groupId|)\r\n/gm, (row) => `${row.trim()},,,\r\n`),
	],
	["a blank row among the cards", text.replace("\r\n3,", "\r\n\r\n3,")],
	["a negative colour in brackets", text.replace("-11699185", "(11699185)")],
	["digit groups in a colour", text.replace("-11699185", '"-11,699,185.0"')],
])("reads the same cards from a file with %s", (_title, fileText, encoding = "utf8") => {
	expect(parseText(fileText, encoding)).toMatchObject({ cards, rejectedRecords });
});

it("reads version 1 by the names of its columns", () => {
	expect(parseText("barcodetype,cardid,store\nITF,0042,Depot").cards).toMatchObject([
		{ name: "Depot", payload: { format: "ITF", value: "0042" } },
	]);
});

it("reads a card whose values are names of columns", () => {
	expect(parseText(`${HEADER}\n1,store,note,cardId,AZTEC`).cards).toHaveLength(1);
});

it.each([
	["is cut short", "1,Depot,,4006"],
	["has an unquoted comma", "1,Depot,North, South,4006,ITF"],
])("rejects a row that %s", (_title, row) => {
	expect(parseText(`${HEADER}\n${row}`).rejectedRecords).toEqual([
		{ index: 0, name: "Depot", reason: "wrongColumnCount" },
	]);
});

it.each([
	["an unclosed quote", `${HEADER}\n1,Depot,"North,4006,ITF\n`, "invalidCsv"],
	["a newer version", text.replace("2", "3"), "newerCatimaVersion"],
	["no cards", createCatimaCsvText([]), "noCards"],
	["5,001 cards", createCatimaCsvText(Array(5001).fill({})), "tooManyCards"],
	["too many bytes", text.padEnd(MAX_CSV_BYTE_COUNT + 1), "dataTooLarge"],
])("refuses a file with %s", (_title, fileText, failure) => {
	expect(parseText(fileText)).toEqual({ failure });
});

it("refuses a file saved in a legacy charset", () => {
	expect(parseText(text, "latin1")).toEqual({ failure: "notUnicode" });
});
