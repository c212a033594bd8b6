import { readdirSync, readFileSync } from "node:fs";
import { parseBackup } from "@/domain/backup/backupFile";
import { planImport } from "@/domain/backup/importPlan";
import { getEncodedText } from "@/domain/cards/card";
import { createTestStores } from "@/test/createTestStores";

const RELEASES_DIRECTORY = `${__dirname}/../test/releases`;

const describeCard = (card) => {
	const { name, fgColor, bgColor } = card;
	return { name, fgColor, bgColor, text: getEncodedText(card) };
};

describe.each(readdirSync(RELEASES_DIRECTORY))("the data of release %s", (release) => {
	const readSample = (fileName) =>
		readFileSync(`${RELEASES_DIRECTORY}/${release}/${fileName}`, "utf8");
	const storage = JSON.parse(readSample("storage.json"));
	const expectedCards = JSON.parse(readSample("expected.json"));

	it("opens with every card", () => {
		const { cards } = createTestStores({ storage });

		expect(cards.getState().cards.map(describeCard)).toEqual(expectedCards);
	});

	it("opens with its bindings, entitlement, settings and drafts", () => {
		const stores = createTestStores({ storage });

		expect(stores.storageIssues).toEqual([]);
		for (const key of ["bindings", "entitlement", "settings", "drafts"]) {
			expect(stores[key].getState()[key]).toMatchObject(JSON.parse(storage[key]));
		}
	});

	it("has a backup that imports in full", () => {
		const { records } = parseBackup(readSample("backup.json"));

		expect(planImport(records, new Set()).candidates.map(describeCard)).toEqual(expectedCards);
	});
});
