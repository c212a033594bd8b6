/**
 * Converts a record to the next format version. `index` is its position in its list. It returns
 * undefined, or throws, for a record that it cannot convert.
 */
export type Migration = (record: object, index: number) => object | undefined;

/** `migrations[0]` converts version 1 to version 2, and so on. */
export function getCurrentVersion(migrations: Migration[]): number {
	return migrations.length + 1;
}

/** Converts `record` from `version` to the current one. Returns undefined if it cannot. */
export function migrateRecord(
	migrations: Migration[],
	version: number,
	record: unknown,
	index: number,
): object | undefined {
	if (typeof record !== "object" || record === null) return undefined;
	try {
		return migrations
			.slice(version - 1)
			.reduce<object | undefined>((current, migrate) => current && migrate(current, index), record);
	} catch {
		return undefined;
	}
}
