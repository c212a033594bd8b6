import { existsSync, readdirSync, readFileSync } from "node:fs";
import { getEncodedText } from "@/domain/cards/content";
import { encodeCandidates } from "@/domain/importing/encodeCandidates";
import { planImport } from "@/domain/importing/importPlan";
import { parseImportFile } from "@/domain/importing/parseImportFile";
import { createTestStores } from "@/test/createTestStores";
import { decodeCode } from "@/test/decodeImage";
import { renderSymbol } from "@/test/renderSymbol";

const RELEASES_DIRECTORY = `${__dirname}/../test/releases`;

/** The expected.json of release 1.0.0 lists only its cards. */
const FIRST_RELEASE_STATE = {
	isPro: true,
	widgets: [
		{ widgetId: 1, size: "2x2", state: "code", text: "wifi", isTransparent: true },
		{ widgetId: 2, size: "1x1", state: "deleted" },
	],
	settings: { defaultFg: "#0B4A3C", defaultBg: "#DFF5EA", appearance: "dark", hasHaptics: false },
	drafts: [{ type: "url", name: "Unsaved", payload: { url: "example." }, bgColor: "#FFF" }],
	viewer: [],
};

function readSample(release) {
	const getPath = (fileName) => `${RELEASES_DIRECTORY}/${release}/${fileName}`;
	const readJson = (fileName) => JSON.parse(readFileSync(getPath(fileName), "utf8"));
	const expected = readJson("expected.json");
	return {
		release,
		storage: readJson("storage.json"),
		replica: existsSync(getPath("replica.json")) ? readJson("replica.json") : undefined,
		backup: readFileSync(getPath("backup.json")),
		expected: Array.isArray(expected) ? { ...FIRST_RELEASE_STATE, cards: expected } : expected,
	};
}

function startWithFiles(storage, replica) {
	const phone = createTestStores();
	Object.assign(phone.values, storage);
	Object.assign(phone.replicaValues, replica);
	return { ...phone, ...phone.restartStores() };
}

async function importBackup(backup) {
	const { candidates } = planImport(parseImportFile(backup).cards, []);
	const options = { signal: new AbortController().signal, onProgress() {} };
	const stores = createTestStores({ isPro: true });
	stores.cards.getState().addCards((await encodeCandidates(candidates, options)).encodedCards);
	return stores.restartStores();
}

/** What the user sees of a card, and what a scanner reads from its drawing. */
async function describeCard(card) {
	const { format, bytes, isGs1 } = await decodeCode(renderSymbol(card.symbol));
	const scan = { format, base64: Buffer.from(bytes).toString("base64"), isGs1 };
	return { ...card, text: getEncodedText(card), scan };
}

/** Compares the fields that the release knew. Without `scan`, a card has to scan as its text. */
async function expectCards(stores, expectedCards) {
	expect(await Promise.all(stores.cards.getState().cards.map(describeCard))).toMatchObject(
		expectedCards.map((card) => ({
			...card,
			scan: card.scan ?? { base64: Buffer.from(card.text).toString("base64") },
		})),
	);
}

const samples = readdirSync(RELEASES_DIRECTORY).map(readSample);

describe.each(samples)("the data of release $release", ({ storage, replica, backup, expected }) => {
	it("has a backup that imports in full", async () => {
		await expectCards(await importBackup(backup), expected.cards);
	});

	describe.each([
		["first", () => startWithFiles(storage, replica)],
		[
			"second",
			() => {
				const phone = startWithFiles(storage, replica);
				phone.cards.getState().moveCard(0, 0);
				return { ...phone, ...phone.restartStores() };
			},
		],
	])("at the %s start", (_title, start) => {
		it("shows every card", async () => {
			await expectCards(start(), expected.cards);
		});

		it("draws every widget", async () => {
			const stores = start();

			await stores.snapshot.getState().syncSnapshot();

			const { bindings } = stores.bindings.getState();
			const { widgets } = stores.readSnapshot();
			expect(
				widgets.map((widget, index) => ({ ...widget, size: bindings[index].size })),
			).toMatchObject(expected.widgets);
		});

		it("keeps the plan", () => {
			expect(start().entitlement.getState().entitlement.isPro).toBe(expected.isPro);
		});

		it("keeps the settings", () => {
			expect(start().settings.getState().settings).toMatchObject(expected.settings);
		});

		it("offers the drafts", () => {
			const drafts = start().drafts.getState().listCurrentDrafts();

			expect(drafts.map(({ input }) => input)).toMatchObject(expected.drafts);
		});

		it("keeps the recently shown cards and their choices", () => {
			expect(start().viewer.getState().entries).toMatchObject(expected.viewer);
		});

		it("shows no notice and accepts changes", () => {
			const stores = start();

			expect(stores.cards.getState().moveCard(0, 1)).toBe("saved");
			expect(stores.storageStatus.getState().unreadableTexts).toEqual({});
		});
	});
});

describe.each(samples.filter(({ replica }) => replica))(
	"the replica of release $release, alone",
	({ replica, expected }) => {
		it("shows every card", async () => {
			await expectCards(startWithFiles({}, replica), expected.cards);
		});

		it("keeps the settings", () => {
			const { settings } = startWithFiles({}, replica).settings.getState();

			expect(settings).toMatchObject(expected.settings);
		});
	},
);
