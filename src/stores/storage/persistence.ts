import { createStore } from "zustand/vanilla";
import { getCurrentVersion } from "@/domain/migration";
import type { AppServices } from "@/services/appServices";
import { type Copy, compareCopies, getRecordId, type RecordFormat, readCopy } from "./readCopy";
import { findIntactRecord, omitTextsOfIds, serializeText } from "./storedText";

/**
 * Raised whenever any key's version is, and written before that key, so that an older release
 * knows that it must not write. It says nothing of the format of a key.
 */
const FORMAT_VERSION = 2;
const FORMAT_VERSION_KEY = "formatVersion";

export type StorageKey = "cards" | "bindings" | "entitlement" | "settings" | "drafts" | "viewer";

/** Widget ids and the purchase token belong to this phone, and the replica moves to the next one. */
const REPLICATED_KEYS: StorageKey[] = ["cards", "settings"];

/** Unless the result is "saved", nothing has changed. */
export type WriteResult = "saved" | "writeFailed" | "newerVersion";

export type StorageStatus = {
	/** A newer release wrote the data, so nothing may be written. */
	isReadOnly: boolean;
	/** The text of each record that could not be read, for the keys that have been loaded. */
	unreadableTexts: Partial<Record<StorageKey, string[]>>;
	discardUnreadable(key: StorageKey): WriteResult;
};

export type StoredList<Item> = {
	/** Loads, migrates and repairs the key on first use. */
	getRecords(): Item[];
	/** Reads one record without loading the others, where it can. */
	findRecord(id: string): Item | undefined;
	/** Unreadable texts are carried over, except those of the records with `resolvedIds`. */
	save(records: Item[], resolvedIds?: string[]): WriteResult;
};

export type Persistence = ReturnType<typeof createPersistence>;

type Storages = Pick<AppServices, "storage" | "replicaStorage">;

function runIgnoringFailure(write: () => void): boolean {
	try {
		write();
		return true;
	} catch {
		return false;
	}
}

/** Reads and writes the storage keys without ever discarding data that it cannot read. */
export function createPersistence({ storage, replicaStorage }: Storages) {
	const discardersByKey = new Map<StorageKey, () => WriteResult>();
	const status = createStore<StorageStatus>(() => ({
		isReadOnly: Number(storage.getString(FORMAT_VERSION_KEY)) > FORMAT_VERSION,
		unreadableTexts: {},
		discardUnreadable: (key) => discardersByKey.get(key)?.() ?? "saved",
	}));

	function readTexts(key: StorageKey): (string | undefined)[] {
		const storages = REPLICATED_KEYS.includes(key) ? [storage, replicaStorage] : [storage];
		return storages.map((source) => source.getString(key));
	}

	function writeText(key: StorageKey, text: string): WriteResult {
		if (status.getState().isReadOnly) return "newerVersion";
		const isWritten = runIgnoringFailure(() => {
			if (storage.getString(FORMAT_VERSION_KEY) !== String(FORMAT_VERSION)) {
				storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
			}
			storage.set(key, text);
		});
		if (!isWritten) return "writeFailed";
		// An outdated replica would keep deleted cards. The next start writes a missing one again.
		if (REPLICATED_KEYS.includes(key) && !runIgnoringFailure(() => replicaStorage.set(key, text))) {
			runIgnoringFailure(() => replicaStorage.remove(key));
		}
		return "saved";
	}

	/** Storage format 1 set a damaged value aside, whole, under "<key>.damaged.<n>". */
	function listFormat1DamageKeys(key: StorageKey): string[] {
		const keys: string[] = [];
		const getNextKey = () => `${key}.damaged.${keys.length + 1}`;
		while (storage.getString(getNextKey()) !== undefined) keys.push(getNextKey());
		return keys;
	}

	function openList<Item extends object>(
		key: StorageKey,
		format: RecordFormat<Item>,
	): StoredList<Item> {
		const version = getCurrentVersion(format.migrations);
		const recordsById = new Map<string, Item>();
		let initialTexts: (string | undefined)[] | undefined;
		let current: Pick<Copy<Item>, "revision" | "records" | "unreadableTexts"> | undefined;

		function setCurrent(state: NonNullable<typeof current>) {
			current = state;
			const { unreadableTexts } = status.getState();
			if (state.unreadableTexts.length !== (unreadableTexts[key]?.length ?? 0)) {
				status.setState({ unreadableTexts: { ...unreadableTexts, [key]: state.unreadableTexts } });
			}
			return state;
		}

		function write(records: Item[], unreadableTexts: string[]): WriteResult {
			const revision = load().revision + 1;
			const result = writeText(key, serializeText({ version, revision }, records, unreadableTexts));
			if (result !== "saved") return result;
			setCurrent({ revision, records, unreadableTexts });
			for (const damageKey of listFormat1DamageKeys(key).reverse()) {
				runIgnoringFailure(() => storage.remove(damageKey));
			}
			return result;
		}

		/** Only the lines that could not be read: the others are stored, or have been deleted since. */
		function readFormat1Damage(records: Item[]): string[] {
			const texts = listFormat1DamageKeys(key).flatMap(
				(damageKey) => readCopy(storage.getString(damageKey) ?? "", format).unreadableTexts,
			);
			return texts.length === 0
				? []
				: omitTextsOfIds(
						texts,
						records.flatMap((record) => getRecordId(record) ?? []),
					);
		}

		function load() {
			if (current) return current;
			const texts = new Set(initialTexts ?? readTexts(key));
			initialTexts = undefined;
			const copies = [...texts].flatMap((text) =>
				text === undefined ? [] : readCopy(text, format),
			);
			const [copy] = copies.sort(compareCopies);
			if (!copy) return setCurrent({ revision: 0, records: [], unreadableTexts: [] });
			if (copy.version > version) status.setState({ isReadOnly: true });

			const { revision, records } = copy;
			const unreadableTexts = [
				...new Set([...copy.unreadableTexts, ...readFormat1Damage(records)]),
			];
			const loaded = setCurrent({ revision, records, unreadableTexts });
			// If this write fails, the next start migrates or repairs the key again.
			const isStoredAsLoaded =
				texts.size === 1 && revision > 0 && copy.intactCount === records.length;
			if (!isStoredAsLoaded) write(records, unreadableTexts);
			return current ?? loaded;
		}

		/** Only while every copy is the same: otherwise loading has to choose between them. */
		function peekRecord(id: string): Item | undefined {
			initialTexts ??= readTexts(key);
			const [text] = initialTexts;
			if (text === undefined || initialTexts.some((other) => other !== text)) return undefined;
			const record =
				recordsById.get(id) ?? (findIntactRecord(text, version, id) as Item | undefined);
			if (record) recordsById.set(id, record);
			return record;
		}

		discardersByKey.set(key, () => write(load().records, []));
		return {
			getRecords: () => load().records,
			findRecord: (id) =>
				(current ? undefined : peekRecord(id)) ??
				load().records.find((record) => getRecordId(record) === id),
			save: (records, resolvedIds = []) =>
				write(records, omitTextsOfIds(load().unreadableTexts, resolvedIds)),
		};
	}

	return { status, openList };
}
