import { getCurrentVersion, type Migration, migrateRecord } from "@/domain/migration";
import { type Entry, listNamedIds, omitTextsOfIds, parseText } from "./storedText";

export type RecordFormat<Item> = {
	migrations: Migration[];
	/** Checks the shape of a migrated record. Returns undefined for an invalid one. */
	parse(record: object): Item | undefined;
	/** Whether a record that fails its checksum is still passed to `parse`. */
	isSalvageable?: boolean;
	/** Restores the order of the records after a migration or a repair. */
	compare?(first: Item, second: Item): number;
};

/** What one storage file holds under a key. */
export type Copy<Item> = {
	version: number;
	revision: number;
	records: Item[];
	unreadableTexts: string[];
	/** How many of `records` were stored exactly as this release stores them. */
	intactCount: number;
	/** How many of `unreadableTexts` were not yet unreadable when they were stored. */
	damagedCount: number;
};

export function createEmptyCopy<Item>(version: number, revision: number): Copy<Item> {
	return { version, revision, records: [], unreadableTexts: [], intactCount: 0, damagedCount: 0 };
}

export function getRecordId(record: object): string | undefined {
	return "id" in record ? String(record.id) : undefined;
}

export function listRecordIds(records: object[]): string[] {
	return records.flatMap((record) => getRecordId(record) ?? []);
}

export function readCopy<Item extends object>(
	text: string,
	format: RecordFormat<Item>,
): Copy<Item> {
	const { version, revision, entries } = parseText(text);
	const copy = createEmptyCopy<Item>(version, revision);
	const loadedIds = new Set<string>();

	const isIntact = ({ status }: Entry) =>
		status === "verified" && version === getCurrentVersion(format.migrations);

	function readRecord(entry: Entry, index: number): Item | undefined {
		// This release wrote it from a typed value, so a start need not evaluate any schema.
		if (isIntact(entry)) return entry.record as Item;
		if (entry.status === "damaged" && !format.isSalvageable) return undefined;
		const record = migrateRecord(format.migrations, version, entry.record, index);
		return record && format.parse(record);
	}

	entries.forEach((entry, index) => {
		const record = readRecord(entry, index);
		const id = record && getRecordId(record);
		if (!record || (id !== undefined && loadedIds.has(id))) {
			if (entry.status !== "preserved") copy.damagedCount++;
			copy.unreadableTexts.push(entry.getText());
			return;
		}
		if (id !== undefined) loadedIds.add(id);
		if (isIntact(entry)) copy.intactCount++;
		copy.records.push(record);
	});
	return copy;
}

/** Orders the latest write first, and among copies of one write the least damaged. */
function compareCopies<Item>(first: Copy<Item>, second: Copy<Item>): number {
	return (
		second.revision - first.revision ||
		second.intactCount - first.intactCount ||
		first.damagedCount - second.damagedCount
	);
}

/** Returns the better copy. If that is damaged too, the other one supplies what it lacks. */
export function mergeCopies<Item extends object>(copies: Copy<Item>[]): Copy<Item> | undefined {
	const [best, other] = [...copies].sort(compareCopies);
	if (!best || !other || best.damagedCount === 0) return best;

	const bestIds = new Set(listRecordIds(best.records));
	// An earlier revision may hold a record that has been edited or deleted since.
	const recoveredRecords = other.records.filter((record) => {
		const id = getRecordId(record);
		return other.revision === best.revision && id !== undefined && !bestIds.has(id);
	});
	const records = [...best.records, ...recoveredRecords];
	const bestTexts = omitTextsOfIds(best.unreadableTexts, listRecordIds(recoveredRecords));
	const knownIds = [...listRecordIds(records), ...bestTexts.flatMap(listNamedIds)];
	const otherTexts = omitTextsOfIds(other.unreadableTexts, knownIds);
	return { ...best, records, unreadableTexts: [...bestTexts, ...otherTexts] };
}
