import { unavailableBilling } from "@/services/billing";
import { createTestStores } from "@/test/createTestStores";

jest.useFakeTimers();

const TIMEOUT_MS = 15_000;
const PRO_PURCHASE = { productId: "codetile_pro", purchaseToken: "token" };
const OTHER_PURCHASE = { productId: "other_product", purchaseToken: "other-token" };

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

it("allows another attempt after a cancelled purchase", async () => {
	const stores = createTestStores({ dev: { billingMode: "cancel" } });
	await runAction(stores, "buyPro");
	stores.devStore.setState({ billingMode: "succeed" });

	expect(await runAction(stores, "buyPro")).toBe("purchased");
});

it("does not grant Pro for the purchase of another product", async () => {
	const stores = createTestStores({}, { buy: async () => OTHER_PURCHASE });

	expect(await runAction(stores, "buyPro")).toBe("unavailable");
	expect(isPro(stores)).toBe(false);
});

it("does not restore Pro from another product", async () => {
	const stores = createTestStores({}, { restore: async () => [OTHER_PURCHASE] });

	expect(await runAction(stores, "restorePurchases")).toBe("nothingToRestore");
	expect(isPro(stores)).toBe(false);
});

it("restores Pro from among other products", async () => {
	const stores = createTestStores({}, { restore: async () => [OTHER_PURCHASE, PRO_PURCHASE] });

	await runAction(stores, "restorePurchases");

	expect(stores.restartStores().entitlement.getState().entitlement).toMatchObject(PRO_PURCHASE);
});

it("ends the notice of a damaged entitlement by restoring Pro", async () => {
	const stores = createTestStores({ storage: { entitlement: "{" }, dev: { ownsPro: true } });

	await runAction(stores, "restorePurchases");

	expect(stores.storageStatus.getState().unreadableTexts.entitlement).toEqual([]);
});

it.each([
	["succeed", "$2.99"],
	["fail", null],
])("resolves a price request in %s mode to %s", async (billingMode, expectedPrice) => {
	const stores = createTestStores({ dev: { billingMode } });

	expect(await runAction(stores, "fetchPrice")).toBe(expectedPrice);
});

it("gives up on a price request after the timeout", async () => {
	const stores = createTestStores({}, { getProduct: () => new Promise(() => {}) });

	expect(await runAction(stores, "fetchPrice", TIMEOUT_MS)).toBeNull();
});

describe("on a full disk", () => {
	it("grants Pro for this process, and reports that it is unsaved", async () => {
		const stores = createTestStores({ dev: { isDiskFull: true } });

		await runAction(stores, "buyPro");

		expect(isPro(stores)).toBe(true);
		expect(stores.entitlement.getState().hasUnsavedPro).toBe(true);
	});

	it("ends that report once a restore is stored", async () => {
		const stores = createTestStores({ dev: { isDiskFull: true } });
		await runAction(stores, "buyPro");
		stores.freeDisk();

		await runAction(stores, "restorePurchases");

		expect(stores.entitlement.getState().hasUnsavedPro).toBe(false);
	});

	it("does not report Pro as unsaved when it was stored earlier", async () => {
		const stores = createTestStores({ isPro: true, dev: { isDiskFull: true } });

		await runAction(stores, "restorePurchases");

		expect(stores.entitlement.getState().hasUnsavedPro).toBe(false);
	});
});

describe("a lapse", () => {
	const hasLapsed = (stores) => stores.entitlement.getState().entitlement.hasLapsed ?? false;

	async function createLapsedStores() {
		const stores = createTestStores({ isPro: true, dev: { ownsPro: false } });
		await runAction(stores, "restorePurchases");
		return stores;
	}

	it("stays reported after a restart", async () => {
		expect(hasLapsed((await createLapsedStores()).restartStores())).toBe(true);
	});

	it("is not reported again once it is dismissed", async () => {
		const stores = await createLapsedStores();

		stores.entitlement.getState().dismissLapse();
		await runAction(stores, "restorePurchases");

		expect(hasLapsed(stores.restartStores())).toBe(false);
	});

	it("is no longer reported after a new purchase", async () => {
		const stores = await createLapsedStores();

		await runAction(stores, "buyPro");

		expect(hasLapsed(stores)).toBe(false);
	});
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
		buy: async () => PRO_PURCHASE,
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
