import { createMemoryStorage } from "@/test/memoryStorage";
import { createPersistence } from "./persistence";
import { serializeText } from "./storedText";

const appendStep = (step) => (record) => ({ ...record, steps: [...record.steps, step] });
const format = { migrations: [appendStep("1 to 2"), appendStep("2 to 3")], parse: (item) => item };
const createText = (version) => serializeText({ version, revision: 1 }, [{ steps: [] }], []);

function createTestPersistence(values, replicaValues = {}) {
	return createPersistence({
		storage: createMemoryStorage(values),
		replicaStorage: createMemoryStorage(replicaValues),
	});
}

it.each([
	[1, ["1 to 2", "2 to 3"]],
	[2, ["2 to 3"]],
	[3, []],
])("runs the migrations that follow version %i, in order", (version, steps) => {
	const persistence = createTestPersistence({ viewer: createText(version) });

	expect(persistence.openList("viewer", format).getRecords()).toEqual([{ steps }]);
});

it("migrates a record before it is parsed", () => {
	const parse = jest.fn((record) => record);

	createTestPersistence({ viewer: createText(2) })
		.openList("viewer", { ...format, parse })
		.getRecords();

	expect(parse.mock.calls).toEqual([[{ steps: ["2 to 3"] }]]);
});

it("stores the result, so that a migration runs once", () => {
	const values = { viewer: createText(2) };
	const migration = jest.fn((record) => record);
	const spiedFormat = { ...format, migrations: [migration, migration] };

	createTestPersistence(values).openList("viewer", spiedFormat).getRecords();
	createTestPersistence(values).openList("viewer", spiedFormat).getRecords();

	expect(migration).toHaveBeenCalledTimes(1);
});

it("still migrates a key after another key has been written", () => {
	const values = { formatVersion: "1", viewer: JSON.stringify([{ steps: [] }]) };
	createTestPersistence(values).openList("drafts", format).save([]);

	const records = createTestPersistence(values).openList("viewer", format).getRecords();

	expect(records).toEqual([{ steps: ["1 to 2", "2 to 3"] }]);
});

it("preserves a record whose migration throws", () => {
	const persistence = createTestPersistence({ viewer: '[{"steps":null}]' });

	persistence.openList("viewer", format).getRecords();

	expect(persistence.status.getState().unreadableTexts).toEqual({ viewer: ['{"steps":null}'] });
});

it("writes nothing when it loads a key that is missing", () => {
	const values = {};

	createTestPersistence(values).openList("cards", format).getRecords();

	expect(values).toEqual({});
});

it("writes nothing when it loads a key that is intact", () => {
	const values = { cards: createText(3) };

	createTestPersistence(values, { ...values })
		.openList("cards", format)
		.getRecords();

	expect(values).toEqual({ cards: createText(3) });
});

it("replaces a damaged formatVersion at the next write", () => {
	const values = { formatVersion: "{" };

	createTestPersistence(values).openList("viewer", format).save([]);

	expect(values.formatVersion).toBe("2");
});
