import { getCurrentVersion, type Migration, migrateRecord } from "@/domain/migration";
import { type Entry, parseText } from "./storedText";

export type RecordFormat<Item> = {
	migrations: Migration[];
	/** Checks the shape of a migrated record. Returns undefined for an invalid one. */
	parse(record: unknown): Item | undefined;
	/** Whether a record that fails its checksum is still worth what `parse` makes of it. */
	isSalvageable?: boolean;
};

/** What one storage file holds under a key. */
export type Copy<Item> = {
	version: number;
	revision: number;
	records: Item[];
	unreadableTexts: string[];
	/** How many of `records` were stored exactly as this release stores them. */
	intactCount: number;
};

export function getRecordId(record: object): string | undefined {
	return "id" in record ? String(record.id) : undefined;
}

export function readCopy<Item extends object>(
	text: string,
	format: RecordFormat<Item>,
): Copy<Item> {
	const { version, revision, entries } = parseText(text);
	const copy: Copy<Item> = { version, revision, records: [], unreadableTexts: [], intactCount: 0 };
	const loadedIds = new Set<string>();

	const isIntact = ({ checksum }: Entry) =>
		checksum === "valid" && version === getCurrentVersion(format.migrations);

	function readRecord(entry: Entry, index: number): Item | undefined {
		// This release wrote it from a typed value, so a start need not evaluate any schema.
		if (isIntact(entry)) return entry.record as Item;
		if (entry.checksum === "invalid" && !format.isSalvageable) return undefined;
		return format.parse(migrateRecord(format.migrations, version, entry.record, index));
	}

	entries.forEach((entry, index) => {
		const record = readRecord(entry, index);
		const id = record && getRecordId(record);
		if (!record || (id !== undefined && loadedIds.has(id))) {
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
export function compareCopies<Item>(first: Copy<Item>, second: Copy<Item>): number {
	return second.revision - first.revision || second.intactCount - first.intactCount;
}
