import Papa from "papaparse";
import { ImportError } from "../importResult";
import { MAX_CARD_COUNT } from "../limits";

const LATEST_VERSION = 2;

/** Catima writes commas. Spreadsheets also write the other two. */
const DELIMITERS = [",", ";", "\t"];

/** A row that ends before one of these could draw another code. */
const CODE_COLUMNS = ["cardid", "barcodeid", "barcodetype", "barcodeencoding"] as const;

const COLUMNS = [
	...CODE_COLUMNS,
	"store",
	"note",
	"validfrom",
	"expiry",
	"balance",
	"balancetype",
	"headercolor",
	"starstatus",
	"archive",
] as const;

/** A column that the file lacks is "". */
export type CatimaFields = Record<(typeof COLUMNS)[number], string>;

export type CatimaRow = { fields: CatimaFields; hasWrongColumnCount: boolean };

export type CatimaTable = {
	rows: CatimaRow[];
	hasGroups: boolean;
	/** The file has a spreadsheet's delimiter, or its padding after the version. */
	isResaved: boolean;
};

type Dialect = { delimiter: string; newline: "\n" | "\r"; hasSpaces: boolean };

/** Every header is far shorter. */
const MAX_HEADER_LENGTH = 1000;

function normalizeColumnName(cell: string): string {
	return cell.replaceAll('"', "").trim().toLowerCase();
}

function isCardHeader(cells: string[]): boolean {
	if (!cells.some((cell) => /^[\s"]*(?:card|barcode)id[\s"]*$/i.test(cell))) return false;
	const names = cells.map(normalizeColumnName);
	return COLUMNS.filter((column) => names.includes(column)).length > 1;
}

function isGroupLinkHeader([first = "", second = ""]: string[]): boolean {
	return [first, second].map(normalizeColumnName).sort().join() === "cardid,groupid";
}

/** Returns how the header of the cards is written, or null if `text` has none. */
export function findCatimaDialect(text: string): Dialect | null {
	for (const [, line = "", lineBreak] of text.matchAll(/([^\r\n]+)(\r(?![\r\n]*\n))?/g)) {
		const header = line.slice(0, MAX_HEADER_LENGTH);
		const delimiter = DELIMITERS.find((candidate) => isCardHeader(header.split(candidate)));
		if (!delimiter) continue;
		const hasSpaces = header.includes(`${delimiter} `);
		return { delimiter, newline: lineBreak ? "\r" : "\n", hasSpaces };
	}
	return null;
}

/** Calls `onRow` for each row that is not blank. Line breaks inside quotes stay as they are. */
function readRows(text: string, dialect: Dialect, onRow: (cells: string[]) => void): void {
	Papa.parse<string[]>(text, {
		delimiter: dialect.delimiter,
		newline: dialect.newline,
		// Fast mode splits the whole text into lines at once.
		fastMode: false,
		step({ data: cells, errors }) {
			if (errors.length > 0) throw new ImportError("invalidCsv");
			if (!cells.some((cell) => cell.trim() !== "")) return;
			// Splitting at LF reads CRLF too, even where a file mixes the two.
			cells.push((cells.pop() ?? "").replace(/\r\r?$/, ""));
			onRow(dialect.hasSpaces ? cells.map((cell) => cell.trim()) : cells);
		},
	});
}

function createRowReader(headerCells: string[]): (cells: string[]) => CatimaRow {
	const names = headerCells.map(normalizeColumnName);
	const indexes = COLUMNS.map((column) => [column, names.indexOf(column)] as const);
	const minCellCount = Math.max(...CODE_COLUMNS.map((column) => names.indexOf(column))) + 1;
	return (cells) => {
		const entries = indexes.map(([column, index]) => [column, cells[index] ?? ""]);
		const hasExtraCell = cells.slice(names.length).some((cell) => cell.trim() !== "");
		return {
			fields: Object.fromEntries(entries) as CatimaFields,
			hasWrongColumnCount: cells.length < minCellCount || hasExtraCell,
		};
	};
}

/**
 * Reads the cards of version 1 or 2. A section starts at its header, not at a blank line, so that
 * a blank row among the cards loses none of them.
 */
export function parseCatimaTable(text: string): CatimaTable {
	const dialect = findCatimaDialect(text);
	if (!dialect) throw new ImportError("invalidCsv");
	const table: CatimaTable = { rows: [], hasGroups: false, isResaved: dialect.delimiter !== "," };
	let section: "version" | "groups" | "cards" | "groupLinks" = "version";
	let readRow: (cells: string[]) => CatimaRow;

	readRows(text, dialect, (cells) => {
		// Among the cards, a row can hold column names as its values, but it has a numeric id too.
		if (isCardHeader(cells) && !(section === "cards" && cells.some((cell) => /^\d+$/.test(cell)))) {
			section = "cards";
			readRow = createRowReader(cells);
		} else if (isGroupLinkHeader(cells)) {
			section = "groupLinks";
		} else if (section === "version") {
			section = "groups";
			if (Number(cells[0]) > LATEST_VERSION) throw new ImportError("newerCatimaVersion");
			table.isResaved ||= cells.length > 1;
		} else if (section === "cards") {
			if (table.rows.length === MAX_CARD_COUNT) throw new ImportError("tooManyCards");
			table.rows.push(readRow(cells));
		} else if (section === "groupLinks") {
			table.hasGroups = true;
		}
	});
	return table;
}
