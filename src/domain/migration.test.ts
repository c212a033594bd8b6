import { getCurrentVersion, migrateRecord } from "./migration";

const createMigration = (name) => (record) => ({ steps: [...record.steps, name] });
const MIGRATIONS = [createMigration("1 to 2"), createMigration("2 to 3")];

it("counts the current version from 1", () => {
	expect(getCurrentVersion(MIGRATIONS)).toBe(3);
});

it.each([
	[1, ["1 to 2", "2 to 3"]],
	[2, ["2 to 3"]],
	[3, []],
])("runs the migrations from version %i in order", (version, steps) => {
	expect(migrateRecord(MIGRATIONS, version, { steps: [] }, 0)).toEqual({ steps });
});

it("passes the record's index to a migration", () => {
	expect(migrateRecord([(_record, index) => ({ index })], 1, {}, 7)).toEqual({ index: 7 });
});

it("runs no migration after one that refuses the record", () => {
	expect(migrateRecord([() => undefined, () => ({})], 1, {}, 0)).toBeUndefined();
});

it("returns undefined when a migration throws", () => {
	expect(migrateRecord(MIGRATIONS, 1, { steps: null }, 0)).toBeUndefined();
});

it.each([null, "card", 1])("returns undefined for the record %j", (record) => {
	expect(migrateRecord([], 1, record, 0)).toBeUndefined();
});
