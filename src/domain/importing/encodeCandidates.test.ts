import { createSampleCards } from "@/test/fixtures";
import { encodeCandidates } from "./encodeCandidates";

const cards = createSampleCards();
const candidates = cards.map(({ symbol: _symbol, ...record }) => record);
const options = { signal: new AbortController().signal, onProgress() {} };

/** Makes each card exhaust its time slice. */
function mockSlowClock() {
	let time = 0;
	jest.spyOn(Date, "now").mockImplementation(() => {
		time += 1000;
		return time;
	});
}

afterEach(() => jest.restoreAllMocks());

it("gives every type and format its symbol, in order", async () => {
	expect(await encodeCandidates(candidates, options)).toEqual({
		encodedCards: cards,
		tooLongCards: [],
	});
});

it("keeps a candidate's other fields", async () => {
	const { encodedCards } = await encodeCandidates(
		[{ ...candidates[0], beforeId: "next" }],
		options,
	);

	expect(encodedCards).toEqual([{ ...cards[0], beforeId: "next" }]);
});

it("sets aside content that only the encoder finds too long", async () => {
	const longCard = { type: "text", payload: { text: "a1".repeat(1200) }, name: "Long" };

	expect(await encodeCandidates([longCard, candidates[0]], options)).toEqual({
		encodedCards: [cards[0]],
		tooLongCards: [longCard],
	});
});

it("reports progress after each time slice", async () => {
	const onProgress = jest.fn();
	mockSlowClock();

	await encodeCandidates(candidates.slice(0, 3), { ...options, onProgress });

	expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

it("stops at the time slice in which it is aborted", async () => {
	const controller = new AbortController();
	const onProgress = jest.fn(() => controller.abort());
	mockSlowClock();

	expect(await encodeCandidates(candidates, { signal: controller.signal, onProgress })).toBeNull();
	expect(onProgress).toHaveBeenCalledTimes(1);
});
