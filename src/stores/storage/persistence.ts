import { createStore } from "zustand/vanilla";
import type { AppServices, KeyValueStorage } from "@/services/appServices";
import type { RecordFormat } from "./copies";
import { createStoredList, type StoredList, type WriteResult } from "./storedList";

export type { WriteResult };

/**
 * Raised whenever any key's version is, and written before that key, so that an older release
 * knows that it must not write. It says nothing of the format of a key.
 */
const FORMAT_VERSION = 2;
const FORMAT_VERSION_KEY = "formatVersion";

export type StorageKey = "cards" | "bindings" | "entitlement" | "settings" | "drafts" | "viewer";

/** Widget ids and the purchase token belong to this phone, and the replica moves to the next one. */
const REPLICATED_KEYS: StorageKey[] = ["cards", "settings"];

export type StorageStatus = {
	/** A newer release wrote the data, so nothing may be written. */
	isReadOnly: boolean;
	/** The text of each record that could not be read, for the keys that have been loaded. */
	unreadableTexts: Partial<Record<StorageKey, string[]>>;
	discardUnreadable(key: StorageKey): WriteResult;
};

export type Persistence = ReturnType<typeof createPersistence>;

type Storages = Pick<AppServices, "storage" | "replicaStorage">;

/** Returns false if `write` throws. */
function tryWrite(write: () => void): boolean {
	try {
		write();
		return true;
	} catch {
		return false;
	}
}

/** Maps the storage keys to the two files, and refuses every write over a newer release's data. */
export function createPersistence({ storage, replicaStorage }: Storages) {
	const listsByKey = new Map<StorageKey, Pick<StoredList<object>, "discardUnreadable">>();
	const status = createStore<StorageStatus>(() => ({
		isReadOnly: Number(storage.getString(FORMAT_VERSION_KEY)) > FORMAT_VERSION,
		unreadableTexts: {},
		discardUnreadable: (key) => listsByKey.get(key)?.discardUnreadable() ?? "saved",
	}));

	/** The first file decides whether a write succeeds, so a transfer never moves an outdated one. */
	function listFiles(key: StorageKey): [KeyValueStorage, ...KeyValueStorage[]] {
		return REPLICATED_KEYS.includes(key) ? [replicaStorage, storage] : [storage];
	}

	/** Storage format 1 set a damaged value aside, whole, under "<key>.damaged.<n>". */
	function listFormat1DamageKeys(key: StorageKey): string[] {
		const keys: string[] = [];
		const getNextKey = () => `${key}.damaged.${keys.length + 1}`;
		while (storage.getString(getNextKey()) !== undefined) keys.push(getNextKey());
		return keys;
	}

	function writeText(key: StorageKey, text: string): WriteResult {
		if (status.getState().isReadOnly) return "newerVersion";
		const [firstFile, secondFile] = listFiles(key);
		const isWritten = tryWrite(() => {
			if (storage.getString(FORMAT_VERSION_KEY) !== String(FORMAT_VERSION)) {
				storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
			}
			firstFile.set(key, text);
		});
		if (!isWritten) return "writeFailed";
		// The next write or start completes this. The last key goes first, so the numbers keep no gap.
		tryWrite(() => {
			secondFile?.set(key, text);
			for (const damageKey of listFormat1DamageKeys(key).reverse()) storage.remove(damageKey);
		});
		return "saved";
	}

	function reportUnreadableTexts(key: StorageKey, texts: string[]): void {
		const { unreadableTexts } = status.getState();
		// After a key has been loaded, its texts are only ever removed.
		if (texts.length !== (unreadableTexts[key]?.length ?? 0)) {
			status.setState({ unreadableTexts: { ...unreadableTexts, [key]: texts } });
		}
	}

	function openList<Item extends object>(key: StorageKey, format: RecordFormat<Item>) {
		const list = createStoredList(
			{
				readTexts: () => listFiles(key).map((file) => file.getString(key)),
				readFormat1DamageTexts: () =>
					listFormat1DamageKeys(key).flatMap((damageKey) => storage.getString(damageKey) ?? []),
				writeText: (text) => writeText(key, text),
				onNewerVersion: () => status.setState({ isReadOnly: true }),
				onUnreadableTexts: (texts) => reportUnreadableTexts(key, texts),
			},
			format,
		);
		listsByKey.set(key, list);
		return list;
	}

	return { status, openList };
}
