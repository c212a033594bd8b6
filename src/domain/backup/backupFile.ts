import { encodeUtf8 } from "../bytes";
import { CARD_MIGRATIONS } from "../cards/cardMigrations";
import type { Card } from "../cards/cardSchema";
import { MAX_BACKUP_BYTE_COUNT, MAX_CARD_COUNT } from "../importing/limits";
import { getCurrentVersion } from "../migration";
import { exceedsValueCount, measureRecord } from "./backupSize";

export const BACKUP_FORMAT = "codetile-backup";
export const BACKUP_VERSION = getCurrentVersion(CARD_MIGRATIONS);

/** Returns the file's text, or null if it would exceed the limits that an import accepts. */
export function serializeBackup(cards: Card[]): string | null {
	if (cards.length > MAX_CARD_COUNT) return null;
	const records = cards.map(({ symbol: _symbol, ...record }) => record);
	// Escaping can multiply a text's length by six, so what is already too long is never escaped.
	const textLength = records.reduce((length, record) => length + measureRecord(record), 0);
	if (textLength > MAX_BACKUP_BYTE_COUNT) return null;

	const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, cards: records };
	const text = `${JSON.stringify(backup, null, "\t")}\n`;
	return encodeUtf8(text).length > MAX_BACKUP_BYTE_COUNT || exceedsValueCount(text) ? null : text;
}

/** Named after the local date, such as "codetile-backup-2027-01-10.json". */
export function createBackupFileName(date: Date): string {
	const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
	return `${BACKUP_FORMAT}-${dateParts.map((part) => String(part).padStart(2, "0")).join("-")}.json`;
}
