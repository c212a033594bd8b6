import { createTestCards } from "@/test/fixtures";
import { serializeBackup } from "./backupFile";
import { planImport } from "./importPlan";

const [firstRecord, secondRecord] = JSON.parse(serializeBackup(createTestCards(2))).cards;

it("orders the candidates by their saved order", () => {
	const { candidates } = planImport([secondRecord, firstRecord], new Set());

	expect(candidates).toEqual([firstRecord, secondRecord]);
});

it("skips a card whose id already exists", () => {
	const plan = planImport([firstRecord, secondRecord], new Set([firstRecord.id]));

	expect(plan).toMatchObject({ candidates: [secondRecord], existingCount: 1 });
});

it.each([
	["an invalid payload", { payload: { url: "https://" } }, { code: "urlRequired" }],
	["an invalid colour", { fgColor: "red" }, { code: "colorInvalid" }],
	["a missing id", { id: undefined }, { code: "wrongShape" }],
	[
		"content above capacity",
		{ payload: { url: `geo:${"a1".repeat(1200)}` } },
		{ code: "tooLongToEncode" },
	],
	["an unknown type", { type: "ticket" }, "unknownType"],
	["a repeated id", { id: firstRecord.id }, "duplicateId"],
])("rejects a card with %s and keeps the others", (_title, overrides, reason) => {
	const plan = planImport([firstRecord, { ...secondRecord, ...overrides }], new Set());

	expect(plan).toMatchObject({
		candidates: [firstRecord],
		rejectedRecords: [{ index: 1, name: "Card 2", reason }],
	});
});

it("rejects a record that is not an object", () => {
	expect(planImport([null], new Set()).rejectedRecords).toMatchObject([{ index: 0, name: null }]);
});
