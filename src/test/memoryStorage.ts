import type { KeyValueStorage } from "../services/appServices";

export function createMemoryStorage(values: Record<string, string> = {}): KeyValueStorage {
	return {
		getString: (key) => values[key],
		set(key, value) {
			values[key] = value;
		},
		remove(key) {
			delete values[key];
		},
	};
}
