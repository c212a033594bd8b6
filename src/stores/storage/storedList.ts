import { getCurrentVersion } from "@/domain/migration";
import {
	type Copy,
	createEmptyCopy,
	getRecordId,
	listRecordIds,
	mergeCopies,
	type RecordFormat,
	readCopy,
} from "./copies";
import { findEntry, omitTextsOfIds, readHeader, serializeText } from "./storedText";

/** Unless the result is "saved", nothing has changed. */
export type WriteResult = "saved" | "writeFailed" | "newerVersion";

/** Access to one storage key. */
export type KeySource = {
	/** One text for each file that should hold the key. It is undefined where the key is missing. */
	readTexts(): (string | undefined)[];
	/** The damaged values that storage format 1 set aside, until `writeText` succeeds. */
	readFormat1DamageTexts(): string[];
	writeText(text: string): WriteResult;
	onNewerVersion(): void;
	onUnreadableTexts(texts: string[]): void;
};

export type StoredList<Item> = {
	/** Loads, migrates and repairs the key on first use. */
	getRecords(): Item[];
	/** Reads one record without loading the others, where it can. */
	findRecord(id: string): Item | undefined;
	/** Unreadable texts are carried over, except those of the records with `resolvedIds`. */
	save(records: Item[], resolvedIds?: string[]): WriteResult;
	discardUnreadable(): WriteResult;
};

type Contents<Item> = Pick<Copy<Item>, "revision" | "records" | "unreadableTexts">;

/** Not through a Set, which would hash megabytes of text at every start. */
function removeDuplicateTexts(texts: (string | undefined)[]): (string | undefined)[] {
	return texts.filter((text, index) => texts.indexOf(text) === index);
}

/** The records under one key. Data that cannot be read is preserved until it is resolved. */
export function createStoredList<Item extends object>(
	source: KeySource,
	format: RecordFormat<Item>,
): StoredList<Item> {
	const version = getCurrentVersion(format.migrations);
	/** The distinct texts of the files. They are released once `contents` is set. */
	let texts = removeDuplicateTexts(source.readTexts());
	let contents: Contents<Item> | undefined;
	const foundRecords = new Map<string, Item | undefined>();

	function setContents(newContents: Contents<Item>): Contents<Item> {
		contents = newContents;
		source.onUnreadableTexts(contents.unreadableTexts);
		return contents;
	}

	function writeContents(records: Item[], unreadableTexts: string[]): WriteResult {
		const revision = loadContents().revision + 1;
		const result = source.writeText(serializeText({ version, revision }, records, unreadableTexts));
		if (result === "saved") setContents({ revision, records, unreadableTexts });
		return result;
	}

	function loadContents(): Contents<Item> {
		if (contents) return contents;
		const copies = texts.flatMap((text) => (text === undefined ? [] : readCopy(text, format)));
		const copy = mergeCopies(copies) ?? createEmptyCopy(version, 0);
		if (copy.version > version) source.onNewerVersion();
		const { revision, records } = copy;

		// The readable lines of these values were stored again, or have been deleted since.
		const format1Texts = source.readFormat1DamageTexts();
		const format1Lines = format1Texts.flatMap((text) => readCopy(text, format).unreadableTexts);
		const unreadableTexts = [
			...new Set([
				...copy.unreadableTexts,
				...omitTextsOfIds(format1Lines, listRecordIds(records)),
			]),
		];

		const isIntact = copy.intactCount === records.length && copy.damagedCount === 0;
		const isUpToDate =
			isIntact && copy.version === version && texts.length === 1 && format1Texts.length === 0;
		if (!isIntact && format.compare) records.sort(format.compare);
		texts = [];
		const loadedContents = setContents({ revision, records, unreadableTexts });
		// If this write fails, the next start migrates or repairs the key again.
		if (!isUpToDate) writeContents(records, unreadableTexts);
		return contents ?? loadedContents;
	}

	function findRecord(id: string): Item | undefined {
		const [text] = texts;
		// Copies that differ have to be merged, and an earlier version has to be migrated.
		if (texts.length === 1 && text !== undefined && readHeader(text)?.version === version) {
			if (foundRecords.has(id)) return foundRecords.get(id);
			const entry = findEntry(text, id);
			if (!entry || entry.status === "verified") {
				foundRecords.set(id, entry?.record as Item | undefined);
				return foundRecords.get(id);
			}
		}
		return loadContents().records.find((record) => getRecordId(record) === id);
	}

	// A newer version has to be known before any other key is written.
	if (texts.some((text) => (readHeader(text ?? "")?.version ?? 0) > version)) loadContents();

	return {
		getRecords: () => loadContents().records,
		findRecord,
		save: (records, resolvedIds = []) =>
			writeContents(records, omitTextsOfIds(loadContents().unreadableTexts, resolvedIds)),
		discardUnreadable() {
			const { records, unreadableTexts } = loadContents();
			return unreadableTexts.length === 0 ? "saved" : writeContents(records, []);
		},
	};
}
