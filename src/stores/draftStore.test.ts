import { createTestStores } from "@/test/createTestStores";
import { createTestCards } from "@/test/fixtures";

const [card] = createTestCards(1);
const input = { type: "wifi", payload: { password: "typed-password" } };
const newDraft = { cardId: "new", cardUpdatedAt: null, input };
const editDraft = { cardId: card.id, cardUpdatedAt: card.updatedAt, input };

const listDrafts = (stores) => stores.drafts.getState().listCurrentDrafts();

afterEach(() => jest.restoreAllMocks());

it("stores a draft at once, so that it survives the process", () => {
	const stores = createTestStores();

	stores.drafts.getState().saveDraft(newDraft);

	expect(listDrafts(stores.restartStores())).toEqual([newDraft]);
});

it("replaces only the draft of the same card", () => {
	const stores = createTestStores({ cards: [card], drafts: [newDraft, editDraft] });
	const changedDraft = { ...newDraft, input: { type: "wifi", name: "Changed" } };

	stores.drafts.getState().saveDraft(changedDraft);

	expect(listDrafts(stores.restartStores())).toEqual([editDraft, changedDraft]);
});

it("removes only the draft that is discarded", () => {
	const stores = createTestStores({ cards: [card], drafts: [newDraft, editDraft] });

	stores.drafts.getState().deleteDraft("new");

	expect(listDrafts(stores.restartStores())).toEqual([editDraft]);
});

it("writes nothing when there is nothing to delete or retry", () => {
	const stores = createTestStores({ drafts: [newDraft] });
	const originalValues = { ...stores.values };

	stores.drafts.getState().deleteDraft("other");
	stores.drafts.getState().retryWrite();

	expect(stores.values).toEqual(originalValues);
});

describe("after a failed write", () => {
	function failToSaveDraft() {
		const stores = createTestStores({ dev: { isDiskFull: true } });
		stores.drafts.getState().saveDraft(newDraft);
		return stores;
	}

	it("keeps the draft in memory, and reports the failure", () => {
		expect(failToSaveDraft().drafts.getState()).toMatchObject({
			drafts: [newDraft],
			hasWriteFailed: true,
		});
	});

	it("stores the draft on a retry", () => {
		const stores = failToSaveDraft();
		stores.freeDisk();

		stores.drafts.getState().retryWrite();

		expect(stores.drafts.getState().hasWriteFailed).toBe(false);
		expect(listDrafts(stores.restartStores())).toEqual([newDraft]);
	});

	it("removes a discarded draft on a retry", () => {
		const stores = createTestStores({ drafts: [newDraft], dev: { isDiskFull: true } });
		stores.drafts.getState().deleteDraft("new");
		stores.freeDisk();

		stores.drafts.getState().retryWrite();

		expect(listDrafts(stores.restartStores())).toEqual([]);
	});
});

describe("a draft never returns", () => {
	it.each([
		["a new card", newDraft],
		["an edit", editDraft],
	])("when the process ends right after %s is saved", (_title, draft) => {
		const stores = createTestStores({ cards: [card], drafts: [draft] });

		stores.cards.getState().saveCard(draft.cardId, card);

		expect(listDrafts(stores.restartStores())).toEqual([]);
	});

	it("when the clock has not advanced since the card's last save", () => {
		jest.spyOn(Date, "now").mockReturnValue(card.updatedAt);
		const stores = createTestStores({ cards: [card], drafts: [editDraft] });

		stores.cards.getState().saveCard(card.id, card);

		expect(listDrafts(stores)).toEqual([]);
	});

	it("when its card is deleted and then imported again", () => {
		const stores = createTestStores({ cards: [card], drafts: [editDraft] });

		stores.cards.getState().deleteCard(card.id);
		stores.cards.getState().addCards([card]);

		expect(listDrafts(stores.restartStores())).toEqual([]);
	});

	it("when its card is missing", () => {
		expect(listDrafts(createTestStores({ drafts: [editDraft] }))).toEqual([]);
	});

	it("when it could not be removed on Save, and the card is deleted later", () => {
		const stores = createTestStores({ drafts: [newDraft] });
		stores.cards.getState().saveCard("new", card);
		stores.fillDiskAfter(0);
		stores.drafts.getState().deleteDraft("new");
		stores.freeDisk();

		stores.cards.getState().deleteCard("new");

		expect(listDrafts(stores.restartStores())).toEqual([]);
	});
});

it("removes the input of a deleted card from storage on a retry in a later process", () => {
	const stores = createTestStores({ drafts: [editDraft] });

	stores.drafts.getState().retryWrite();

	expect(stores.values.drafts).not.toContain("typed-password");
});
