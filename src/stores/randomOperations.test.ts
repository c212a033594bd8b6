import fc from "fast-check";
import { createTestStores } from "@/test/createTestStores";
import { createSampleCards } from "@/test/fixtures";

const OPERATION_COUNT = 3000;
const samples = createSampleCards();
const pickItem = (items, randomNumber) => items[randomNumber % items.length];

/** Replaces, inserts or removes a character, zeroes a range, or cuts the text. */
function damageText(text, kindNumber, positionNumber) {
	const index = positionNumber % text.length;
	const character = pickItem([...'7x"\n,]}\\'], kindNumber >> 8);
	const endings = [
		character + text.slice(index + 1),
		character + text.slice(index),
		text.slice(index + 1),
		"\0".repeat(300) + text.slice(index + 300),
		"",
	];
	return text.slice(0, index) + pickItem(endings, kindNumber);
}

/** Applies each operation to the real stores and to a model that restates the rules. */
function createSimulation() {
	const purchase = { productId: "codetile_pro", purchaseToken: "token" };
	const phone = createTestStores(
		{ cards: [] },
		{ buy: async () => purchase, restore: async () => [] },
	);
	const model = { isPro: false, cards: [], bindings: [], drafts: new Map(), lostCardCount: 0 };
	let stores = phone;
	let nextId = 0;

	const getCards = () => stores.cards.getState().cards;
	const getUnreadableTexts = () => stores.storageStatus.getState().unreadableTexts.cards ?? [];
	const canAddCards = (count) => model.isPro || model.cards.length + count <= 3;

	async function restart() {
		stores = phone.restartStores();
		getCards();
		stores.drafts.getState().retryWrite();
		await stores.snapshot.getState().syncSnapshot();
	}

	/** Leaves the card's draft in storage, as a process that ends right after Save does. */
	function saveCard(id, randomNumber) {
		const card = { ...pickItem(samples, randomNumber), id, name: `Name ${nextId++}` };
		const index = model.cards.findIndex((other) => other.id === id);
		const result = stores.cards.getState().saveCard(id, card);
		if (result === "writeFailed" || (index < 0 && !canAddCards(1))) return;
		model.cards[index < 0 ? model.cards.length : index] = card;
		model.drafts.delete(id);
	}

	const pickCardId = (randomNumber) =>
		pickItem([...model.cards.map(({ id }) => id), `id-${nextId++}`], randomNumber);

	const operations = {
		create: (first) => saveCard(`id-${nextId++}`, first),
		edit: (first, second) => saveCard(pickCardId(first), second),
		editOnFullDisk(first, second, third) {
			phone.fillDiskAfter(third % 2);
			saveCard(pickCardId(first), second);
			phone.freeDisk();
		},
		delete(first) {
			const id = pickCardId(first);
			stores.cards.getState().deleteCard(id);
			model.cards = model.cards.filter((card) => card.id !== id);
			model.drafts.delete(id);
			for (const binding of model.bindings) if (binding.cardId === id) binding.cardId = null;
		},
		move(first, second) {
			if (model.cards.length === 0) return;
			const [fromIndex, toIndex] = [first % model.cards.length, second % model.cards.length];
			stores.cards.getState().moveCard(fromIndex, toIndex);
			model.cards.splice(toIndex, 0, ...model.cards.splice(fromIndex, 1));
		},
		import(first) {
			const importedCards = samples.slice(first % samples.length).slice(0, 3);
			stores.cards.getState().addCards(importedCards);
			const newCards = importedCards.filter(
				({ id }) => !model.cards.some((card) => card.id === id),
			);
			if (canAddCards(newCards.length)) model.cards.push(...newCards);
		},
		typeDraft(first) {
			const cardId = pickCardId(first);
			const cardUpdatedAt = stores.cards.getState().findCard(cardId)?.updatedAt ?? null;
			const input = { type: "text", name: `Draft ${nextId++}` };
			stores.drafts.getState().saveDraft({ cardId, cardUpdatedAt, input });
			model.drafts.set(cardId, input);
		},
		closeDraft(first, second) {
			const cardId = pickItem([...model.drafts.keys()], first);
			if (!cardId) return;
			if (second % 2 === 0) return saveCard(cardId, second);
			stores.drafts.getState().deleteDraft(cardId);
			model.drafts.delete(cardId);
		},
		async bind(first) {
			const cardId = pickItem(model.cards, first)?.id;
			if (!cardId) return;
			phone.launcher.placeWidget("2x2");
			const { widgetId } = phone.devStore.getState().configuration;
			await stores.widgets.configureWidget(widgetId, { cardId, size: "2x2", transparent: false });
			if (model.isPro || model.bindings.length === 0) model.bindings.push({ widgetId, cardId });
			else phone.launcher.removeWidget(widgetId);
		},
		removeWidget(first) {
			const binding = pickItem(model.bindings, first);
			if (!binding) return;
			phone.launcher.removeWidget(binding.widgetId);
			stores.bindings.getState().pruneBindings();
			model.bindings = model.bindings.filter((other) => other !== binding);
		},
		async buy() {
			await stores.entitlement.getState().buyPro();
			model.isPro = true;
		},
		async lapse() {
			await stores.entitlement.getState().restorePurchases();
			model.isPro = false;
		},
		restart,
		async damageOneFile(first, second, third) {
			await restart();
			const expectedCount = getUnreadableTexts().length;
			const values = pickItem([phone.values, phone.replicaValues], third);
			values.cards = third % 5 === 0 ? undefined : damageText(values.cards, first, second);
			await restart();
			expect(getUnreadableTexts()).toHaveLength(expectedCount);
		},
		async damageBothFiles(first, second, third) {
			await restart();
			stores.storageStatus.getState().discardUnreadable("cards");
			phone.values.cards = damageText(phone.values.cards, first, second);
			phone.replicaValues.cards = damageText(phone.replicaValues.cards, third, first);
			await restart();
			const lostCards = model.cards.filter(({ id }) => !stores.cards.getState().findCard(id));
			if (lostCards.length > 0) expect(getUnreadableTexts()).not.toEqual([]);
			model.cards = model.cards.filter((card) => !lostCards.includes(card));
			model.lostCardCount += lostCards.length;
			for (const { id } of lostCards) model.drafts.delete(id);
		},
	};

	function getExpectedWidget({ widgetId, cardId }, index) {
		if (!model.isPro && index > 0) return { widgetId, state: "locked", code: null };
		const card = model.cards.find(({ id }) => id === cardId);
		if (!card) return { widgetId, state: "deleted", code: null };
		return { widgetId, state: "code", text: card.name, code: { cardId, symbol: card.symbol } };
	}

	function expectAgreement() {
		const omitCounters = ({ sortOrder: _0, createdAt: _1, updatedAt: _2, ...card }) => card;
		const drafts = stores.drafts.getState().listCurrentDrafts();
		expect(getCards().map(omitCounters)).toEqual(model.cards.map(omitCounters));
		expect(new Map(drafts.map(({ cardId, input }) => [cardId, input]))).toEqual(model.drafts);
		expect(phone.readSnapshot()?.widgets ?? []).toMatchObject(
			model.bindings.map(getExpectedWidget),
		);
	}

	return { model, operations, expectAgreement };
}

it(`silently loses or alters no card, draft or widget over ${OPERATION_COUNT} operations`, async () => {
	const { model, operations, expectAgreement } = createSimulation();
	// Deletion is listed twice, so that the count stays near the free limit.
	const operationName = fc.constantFrom(...Object.keys(operations), "delete");
	const steps = fc.sample(fc.tuple(operationName, fc.nat(), fc.nat(), fc.nat()), {
		seed: 20270110,
		numRuns: OPERATION_COUNT,
		unbiased: true,
	});

	for (const [name, ...randomNumbers] of steps) {
		await operations[name](...randomNumbers);
		expectAgreement();
	}

	// Otherwise the damage was too mild to test the reporting.
	expect(model.lostCardCount).toBeGreaterThan(0);
});
