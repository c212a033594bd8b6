import { z } from "zod/v3";
import { calculateChecksum } from "../checksum";
import { getAccentColorAt } from "../colors";
import { integerSchema } from "../integerSchema";
import type { Migration } from "../migration";
import { addGeometry } from "../symbols/symbol";
import { contentSchema } from "./cardSchema";
import { getContentFormat, getEncodedText } from "./content";

function createVersion1SymbolSchema() {
	return z.object({
		symbol: z.object({
			rowCount: integerSchema,
			columnCount: integerSchema,
			quietZoneLeft: integerSchema,
			quietZoneRight: integerSchema,
			runs: z.string(),
		}),
		symbolChecksum: z.number(),
	});
}

/** Returns undefined if the symbol and the content disagree: either could be the damaged one. */
function migrateVersion1Symbol(record: object) {
	const content = contentSchema.safeParse(record).data;
	const stored = createVersion1SymbolSchema().safeParse(record).data;
	if (!content || !stored) return undefined;
	const format = getContentFormat(content);
	const { rowCount, columnCount, quietZoneLeft, quietZoneRight, runs } = stored.symbol;
	const geometry = `${rowCount} ${columnCount} ${quietZoneLeft} ${quietZoneRight}`;
	const checksum = calculateChecksum(`${format}:${getEncodedText(content)} ${geometry} ${runs}`);
	return checksum === stored.symbolChecksum ? addGeometry(format, stored.symbol) : undefined;
}

/** Format 2 adds the accent colour, and gives a stored symbol its format and geometry. */
const migrateFromVersion1: Migration = (record, index) => {
	const card = { ...record, accentColor: getAccentColorAt(index) };
	// A card in a backup has no symbol.
	if (!("symbol" in record)) return card;
	const symbol = migrateVersion1Symbol(record);
	return symbol && { ...card, symbol };
};

/** For stored cards and for those in a backup. */
export const CARD_MIGRATIONS: Migration[] = [migrateFromVersion1];
