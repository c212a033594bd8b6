import { createTestStores } from "@/test/createTestStores";
import { createSampleCards } from "@/test/fixtures";

const cards = createSampleCards();
const billing = { buy: async () => ({ productId: "codetile_pro", purchaseToken: "token" }) };

async function createOldPhone() {
	const phone = createTestStores({}, billing);
	await phone.entitlement.getState().buyPro();
	phone.cards.getState().addCards(cards);
	phone.settings.getState().updateSettings({ appearance: "dark" });
	phone.viewer.getState().recordViewing("wifi");
	phone.drafts.getState().saveDraft({ cardId: "new", cardUpdatedAt: null, input: { type: "url" } });
	await phone.widgets.configureWidget(1, { cardId: "wifi", size: "2x2", transparent: false });
	return phone;
}

async function createNewPhone(data = {}) {
	const phone = createTestStores(data);
	Object.assign(phone.replicaValues, (await createOldPhone()).replicaValues);
	return { ...phone, ...phone.restartStores() };
}

it("puts only the cards and the settings in the replica", async () => {
	const { replicaValues } = await createOldPhone();

	expect(Object.keys(replicaValues).sort()).toEqual(["cards", "settings"]);
});

describe("a start with only the replica", () => {
	it("has every card, also beyond the free limit", async () => {
		expect((await createNewPhone()).cards.getState().cards).toEqual(cards);
	});

	it("has the settings", async () => {
		expect((await createNewPhone()).settings.getState().settings.appearance).toBe("dark");
	});

	it("has every card on a full disk", async () => {
		const phone = await createNewPhone({ dev: { isDiskFull: true } });

		expect(phone.cards.getState().cards).toEqual(cards);
	});

	it("restores the main file, with its formatVersion", async () => {
		const phone = await createNewPhone();

		phone.cards.getState().findCard("wifi");

		expect(phone.values).toEqual({ formatVersion: "2", ...phone.replicaValues });
	});
});
