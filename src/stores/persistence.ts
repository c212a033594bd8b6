import type { z } from "zod";
import type { KeyValueStorage } from "@/services/appServices";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";

export type StorageKey = "cards" | "bindings" | "entitlement" | "settings" | "drafts";

type IssueDetails =
	| { kind: "newerVersion" }
	/** The value is not JSON of the expected shape. */
	| { kind: "damaged"; key: StorageKey }
	/** The list is intact, but this release cannot read some of its records. */
	| { kind: "unreadableRecords"; key: StorageKey; recordCount: number };

/** `id` stays the same across starts for as long as the stored data does. */
export type StorageIssue = IssueDetails & { id: string };

export type StoredValue<Value> = {
	initialValue: Value;
	/** Returns false, having changed nothing, if the write fails. */
	save(value: Value): boolean;
};

export type Persistence = ReturnType<typeof createPersistence>;

/** Returns undefined for text that is not JSON. */
function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
}

/** One record per line, so that damage to one line leaves the others recoverable. */
function serializeList(records: unknown[]): string {
	return `[\n${records.map((record) => JSON.stringify(record)).join(",\n")}\n]`;
}

function recoverList(text: string): unknown[] {
	return text
		.split("\n")
		.map((line) => parseJson(line.replace(/,$/, "")))
		.filter((record) => record !== undefined);
}

/** Reads and writes the storage keys without ever discarding data that it cannot read. */
export function createPersistence(storage: KeyValueStorage) {
	const storedVersion = storage.getString(FORMAT_VERSION_KEY);
	const isReadOnly = Number(storedVersion) > FORMAT_VERSION;
	const issues: StorageIssue[] = isReadOnly ? [{ kind: "newerVersion", id: "newerVersion" }] : [];
	const damagedTexts = new Map<StorageKey, string>();

	function reportIssue(issue: StorageIssue): void {
		// A newer format is expected to look invalid.
		if (!isReadOnly) issues.push(issue);
	}

	function reportDamage(key: StorageKey, text: string): void {
		damagedTexts.set(key, text);
		reportIssue({ kind: "damaged", key, id: `${key}.damaged.${text.length}` });
	}

	function preserveDamagedText(key: StorageKey): void {
		const text = damagedTexts.get(key);
		if (text === undefined) return;
		let copyNumber = 1;
		while (storage.getString(`${key}.damaged.${copyNumber}`) !== undefined) copyNumber++;
		storage.set(`${key}.damaged.${copyNumber}`, text);
		damagedTexts.delete(key);
	}

	function writeText(key: StorageKey, text: string): boolean {
		if (isReadOnly) return false;
		try {
			preserveDamagedText(key);
			if (storage.getString(FORMAT_VERSION_KEY) !== String(FORMAT_VERSION)) {
				storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
			}
			storage.set(key, text);
			return true;
		} catch {
			return false;
		}
	}

	function loadValue<Value>(
		key: StorageKey,
		schema: z.ZodType<Value>,
		defaultValue: Value,
	): StoredValue<Value> {
		const text = storage.getString(key);
		const value = text === undefined ? defaultValue : schema.safeParse(parseJson(text)).data;
		if (text !== undefined && value === undefined) reportDamage(key, text);
		return {
			initialValue: value ?? defaultValue,
			save: (newValue) => writeText(key, JSON.stringify(newValue)),
		};
	}

	/** `parseRecord` returns undefined for an unreadable record, which every save then carries over. */
	function loadList<Item>(
		key: StorageKey,
		parseRecord: (record: unknown) => Item | undefined,
	): StoredValue<Item[]> {
		const text = storage.getString(key) ?? "[]";
		const json = parseJson(text);
		const isIntact = Array.isArray(json);
		if (!isIntact) reportDamage(key, text);

		const items: Item[] = [];
		const unreadableRecords: unknown[] = [];
		for (const record of isIntact ? json : recoverList(text)) {
			const item = parseRecord(record);
			if (item !== undefined) items.push(item);
			else if (isIntact) unreadableRecords.push(record);
		}
		if (unreadableRecords.length > 0) {
			const recordCount = unreadableRecords.length;
			reportIssue({
				kind: "unreadableRecords",
				key,
				recordCount,
				id: `${key}.unreadable.${recordCount}`,
			});
		}
		return {
			initialValue: items,
			save: (newItems) => writeText(key, serializeList([...newItems, ...unreadableRecords])),
		};
	}

	return { issues, loadValue, loadList };
}
