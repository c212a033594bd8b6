import { unavailableBilling } from "@/services/billing";
import { createTestStores } from "@/test/createTestStores";

jest.useFakeTimers();

const isPro = (stores) => stores.entitlement.getState().entitlement.isPro;

async function runAction(stores, actionName, elapsedMs = 1000) {
	const result = stores.entitlement.getState()[actionName]();
	await jest.advanceTimersByTimeAsync(elapsedMs);
	return result;
}

it("stores Pro after a purchase", async () => {
	const stores = createTestStores();

	await runAction(stores, "buyPro");

	expect(isPro(stores.restartStores())).toBe(true);
});

it.each([
	["cancel", "cancelled"],
	["fail", "unavailable"],
])(
	"reports a purchase in %s mode as %s and changes nothing",
	async (billingMode, expectedResult) => {
		const stores = createTestStores({ dev: { billingMode } });

		expect(await runAction(stores, "buyPro")).toBe(expectedResult);
		expect(isPro(stores)).toBe(false);
	},
);

it("stops waiting for a purchase after 15 s", async () => {
	const stores = createTestStores({ dev: { billingMode: "slow" } });

	expect(await runAction(stores, "buyPro", 15_000)).toBe("unavailable");
});

it("grants Pro for a purchase that completes after the timeout", async () => {
	const stores = createTestStores({ dev: { billingMode: "slow" } });

	await runAction(stores, "buyPro", 20_000);

	expect(isPro(stores)).toBe(true);
});

it("grants Pro for this run even when the disk is full", async () => {
	const stores = createTestStores({ dev: { isDiskFull: true } });

	await runAction(stores, "buyPro");

	expect(isPro(stores)).toBe(true);
});

it("clears Pro when the store answers without the product", async () => {
	const stores = createTestStores({ isPro: true, dev: { billingMode: "emptyRestore" } });

	await runAction(stores, "restorePurchases");

	expect(isPro(stores.restartStores())).toBe(false);
});

it.each(["fail", "slow"])("keeps Pro when a restore check ends in %s mode", async (billingMode) => {
	const stores = createTestStores({ isPro: true, dev: { billingMode, ownsPro: false } });

	expect(await runAction(stores, "restorePurchases", 30_000)).toBe("unavailable");
	expect(isPro(stores)).toBe(true);
});

it("does not let an older restore answer revoke a newer purchase", async () => {
	const billing = {
		buy: async () => ({ productId: "codetile_pro", purchaseToken: "token" }),
		restore: () => new Promise((resolve) => setTimeout(resolve, 500, [])),
	};
	const stores = createTestStores({ isPro: true }, billing);

	stores.entitlement.getState().restorePurchases();
	await runAction(stores, "buyPro");

	expect(isPro(stores)).toBe(true);
});

it.each(["buyPro", "restorePurchases"])(
	"cannot grant Pro through %s with the release build's billing",
	async (actionName) => {
		const stores = createTestStores({}, unavailableBilling);

		expect(await runAction(stores, actionName)).toBe("unavailable");
		expect(isPro(stores)).toBe(false);
	},
);
