import fc from "fast-check";
import { parseBackup, serializeBackup } from "@/domain/backup/backupFile";
import { encodeCandidates } from "@/domain/backup/encodeCandidates";
import { planImport } from "@/domain/backup/importPlan";
import { createTestStores } from "@/test/createTestStores";
import { createSampleCards } from "@/test/fixtures";

const OPERATION_COUNT = 3000;
const samples = createSampleCards();
const pickItem = (items, randomNumber) => items[randomNumber % items.length];

/** Applies each operation to the real stores and to a model that restates the rules. */
function createSimulation() {
	const purchase = { productId: "codetile_pro", purchaseToken: "token" };
	const billing = { buy: async () => purchase, restore: async () => [] };
	const phone = createTestStores({}, billing);
	const model = { isPro: false, cards: [], bindings: [] };
	let stores = phone;
	let nextId = 0;

	const canAddCards = (count) => model.isPro || count === 0 || model.cards.length + count <= 3;

	const operations = {
		create(randomNumber) {
			const card = { ...pickItem(samples, randomNumber), id: `id-${nextId++}` };
			stores.cards.getState().saveCard(card.id, card);
			if (canAddCards(1)) model.cards.push(card);
		},
		edit(randomNumber) {
			const card = pickItem(model.cards, randomNumber);
			if (!card) return;
			Object.assign(card, pickItem(samples, randomNumber >> 8), {
				id: card.id,
				name: `Edit ${nextId++}`,
			});
			stores.cards.getState().saveCard(card.id, card);
		},
		delete(randomNumber) {
			const card = pickItem(model.cards, randomNumber);
			if (!card) return;
			stores.cards.getState().deleteCard(card.id);
			model.cards = model.cards.filter((other) => other !== card);
			for (const binding of model.bindings) if (binding.cardId === card.id) binding.cardId = null;
		},
		async bind(randomNumber) {
			const cardId = pickItem(model.cards, randomNumber)?.id;
			if (!cardId) return;
			phone.launcher.placeWidget("2x2");
			const { widgetId } = phone.devStore.getState().configuration;
			await stores.widgets
				.getState()
				.configureWidget(widgetId, { cardId, size: "2x2", transparent: false });
			if (model.isPro || model.bindings.length === 0) model.bindings.push({ widgetId, cardId });
			else phone.launcher.removeWidget(widgetId);
		},
		removeWidget(randomNumber) {
			const binding = pickItem(model.bindings, randomNumber);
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
		async import(randomNumber) {
			const backupCards = samples.slice(randomNumber % samples.length).slice(0, 2);
			const existingIds = new Set(model.cards.map(({ id }) => id));
			const { candidates } = planImport(
				parseBackup(serializeBackup(backupCards)).records,
				existingIds,
			);
			const options = { signal: new AbortController().signal, onProgress() {} };
			stores.cards.getState().addCards(await encodeCandidates(candidates, options));
			const newCards = backupCards.filter(({ id }) => !existingIds.has(id));
			if (canAddCards(newCards.length)) model.cards.push(...newCards.map((card) => ({ ...card })));
		},
		restart() {
			stores = phone.restartStores();
		},
	};

	function getExpectedWidget({ widgetId, cardId }, index) {
		if (!model.isPro && index > 0) return { widgetId, state: "locked", code: null };
		const card = model.cards.find(({ id }) => id === cardId);
		if (!card) return { widgetId, state: "deleted", code: null };
		return { widgetId, state: "code", text: card.name, code: { cardId, symbol: card.symbol } };
	}

	function expectAgreement() {
		const expectedCards = model.cards.map(({ id, name, payload }) => ({ id, name, payload }));
		expect(stores.cards.getState().cards).toMatchObject(expectedCards);
		expect(phone.readSnapshot()?.widgets ?? []).toMatchObject(
			model.bindings.map(getExpectedWidget),
		);
	}

	return { operations, expectAgreement };
}

it(`loses no card, bypasses no limit and keeps the snapshot current over ${OPERATION_COUNT} operations`, async () => {
	const { operations, expectAgreement } = createSimulation();
	// Deletion is listed twice, so that the count stays near the free limit.
	const operationName = fc.constantFrom(...Object.keys(operations), "delete");
	const steps = fc.sample(fc.tuple(operationName, fc.nat()), {
		seed: 20270110,
		numRuns: OPERATION_COUNT,
		unbiased: true,
	});

	for (const [name, randomNumber] of steps) {
		await operations[name](randomNumber);
		expectAgreement();
	}
});
