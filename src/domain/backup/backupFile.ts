import { z } from "zod";
import type { Card } from "../cards/card";
import { encodeUtf8 } from "../text";

const BACKUP_FORMAT = "codetile-backup";
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const MAX_BACKUP_CARD_COUNT = 5000;

export type BackupFailure =
	"tooLarge" | "tooManyCards" | "empty" | "damaged" | "foreign" | "newerVersion";

export type BackupContents =
	{ isReadable: true; records: unknown[] } | { isReadable: false; failure: BackupFailure };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.int().gt(BACKUP_VERSION) });
const bodySchema = z.object({ version: z.literal(BACKUP_VERSION), cards: z.array(z.unknown()) });

/** Returns the file's text, or null if it would exceed the limits that an import accepts. */
export function serializeBackup(cards: Card[]): string | null {
	if (cards.length > MAX_BACKUP_CARD_COUNT) return null;
	const records = cards.map(({ symbol: _symbol, symbolChecksum: _checksum, ...record }) => record);
	const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, cards: records };
	const text = `${JSON.stringify(backup, null, "\t")}\n`;
	return encodeUtf8(text).length > MAX_BACKUP_BYTE_COUNT ? null : text;
}

/** Named after the local date, such as "codetile-backup-2027-01-10.json". */
export function createBackupFileName(date: Date): string {
	const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
	return `${BACKUP_FORMAT}-${dateParts.map((part) => String(part).padStart(2, "0")).join("-")}.json`;
}

function refuseBackup(failure: BackupFailure): BackupContents {
	return { isReadable: false, failure };
}

/** Checks the file as a whole and returns its card records, which are not yet validated. */
export function parseBackup(fileText: string): BackupContents {
	// trim() also removes a byte-order mark.
	const text = fileText.trim();
	if (text === "") return refuseBackup("empty");

	let json: unknown;
	try {
		json = JSON.parse(text);
	} catch {
		return refuseBackup(text.includes(BACKUP_FORMAT) ? "damaged" : "foreign");
	}

	if (!formatSchema.safeParse(json).success) return refuseBackup("foreign");
	if (newerVersionSchema.safeParse(json).success) return refuseBackup("newerVersion");
	const records = bodySchema.safeParse(json).data?.cards;
	if (!records) return refuseBackup("damaged");
	if (records.length > MAX_BACKUP_CARD_COUNT) return refuseBackup("tooManyCards");
	return { isReadable: true, records };
}
