import { createSampleCards } from "@/test/fixtures";
import { parseBackup, serializeBackup } from "./backupFile";
import { encodeCandidates } from "./encodeCandidates";
import { planImport } from "./importPlan";

const cards = createSampleCards();
const { candidates } = planImport(parseBackup(serializeBackup(cards)).records, new Set());

it("gives every type and format of a backup its original symbol, in order", async () => {
	const signal = new AbortController().signal;

	const encodedCards = await encodeCandidates(candidates, { signal, onProgress() {} });

	expect(encodedCards.map(({ symbol }) => symbol)).toEqual(cards.map(({ symbol }) => symbol));
});

it("returns nothing once aborted", async () => {
	const signal = AbortSignal.abort();

	expect(await encodeCandidates(candidates, { signal, onProgress() {} })).toBeNull();
});
