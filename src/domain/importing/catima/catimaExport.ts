import { decodeFileText } from "../charset";
import type { ImportContext } from "../importContext";
import {
	type ImportContents,
	ImportError,
	type ImportedCard,
	type RejectedRecord,
	type Rejection,
} from "../importResult";
import { MAX_CSV_BYTE_COUNT, MAX_FIELD_LENGTH } from "../limits";
import { createRejectedRecord, createTextAttributes, isRejection } from "../records";
import { findZipEntry, unpackZipEntry, type ZipEntry } from "../zipArchive";
import { createCatimaContent, getCodeText, hasBarcode } from "./catimaCode";
import { listCatimaDetails } from "./catimaDetails";
import { type CatimaFields, type CatimaRow, parseCatimaTable } from "./catimaTable";
import { canLackLeadingZeros, hasDamagedNumber, parseInteger } from "./spreadsheetDamage";

/** `headerColor` is a signed ARGB integer. */
function parseColor(headerColor: string): string | null {
	const argb = parseInteger(headerColor);
	if (argb === null) return null;
	return `#${(argb & 0xffffff).toString(16).padStart(6, "0").toUpperCase()}`;
}

/** Starred cards come first and archived ones last, as in Catima's list. */
function getSortRank({ archive, starstatus }: CatimaFields): number {
	return (parseInteger(archive) === 1 ? 2 : 0) + (parseInteger(starstatus) === 1 ? 0 : 1);
}

function convertRow(
	{ fields, hasWrongColumnCount }: CatimaRow,
	isResaved: boolean,
	context: ImportContext,
): ImportedCard | Rejection {
	if (hasWrongColumnCount) return { reason: "wrongColumnCount" };
	if (Object.values(fields).some((value) => value.length > MAX_FIELD_LENGTH)) {
		return { reason: "fieldTooLong" };
	}
	if (hasDamagedNumber(fields, isResaved)) return { reason: "spreadsheetNumber" };
	const content = createCatimaContent(fields);
	if (isRejection(content)) return content;
	if (isResaved && canLackLeadingZeros(fields)) context.omissions.add("leadingZeros");

	const text = {
		name: fields.store,
		note: fields.note,
		printedNumber: fields.cardid === getCodeText(fields) ? "" : fields.cardid,
		details: listCatimaDetails(fields, context),
	};
	const accentColor = parseColor(fields.headercolor);
	return {
		...content,
		...createTextAttributes(text, context.labels),
		...(accentColor && { accentColor }),
		...(!hasBarcode(fields) && { hasNoBarcode: true }),
	};
}

export function parseCatimaCsv(bytes: Uint8Array, context: ImportContext): ImportContents {
	if (bytes.length > MAX_CSV_BYTE_COUNT) throw new ImportError("dataTooLarge");
	const { rows, hasGroups, isResaved } = parseCatimaTable(decodeFileText(bytes));
	if (hasGroups) context.omissions.add("groups");

	const rankedCards: { card: ImportedCard; rank: number; index: number }[] = [];
	const rejectedRecords: RejectedRecord[] = [];
	rows.forEach((row, index) => {
		const card = convertRow(row, isResaved, context);
		const { fields } = row;
		if (isRejection(card)) rejectedRecords.push(createRejectedRecord(card, index, fields.store));
		else rankedCards.push({ card, rank: getSortRank(fields), index });
	});
	rankedCards.sort((first, second) => first.rank - second.rank || first.index - second.index);
	const cards = rankedCards.map(({ card }) => card);
	return { source: "catima", cards, rejectedRecords, omissions: [...context.omissions] };
}

/** Returns null unless `entries` are those of a Catima export. */
export function parseCatimaZip(entries: ZipEntry[], context: ImportContext): ImportContents | null {
	const csvEntry = findZipEntry(entries, "catima.csv");
	if (!csvEntry) return null;
	if (entries.some(({ path }) => path.endsWith(".png"))) context.omissions.add("photos");
	const bytes = unpackZipEntry(csvEntry, MAX_CSV_BYTE_COUNT, context.unpackBudget);
	return parseCatimaCsv(bytes, context);
}
