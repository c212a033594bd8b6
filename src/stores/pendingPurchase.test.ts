import { PurchaseCancelledError } from "@/services/billing";
import { createTestStores } from "@/test/createTestStores";

jest.useFakeTimers();

const TIMEOUT_MS = 15_000;
const PRO_PURCHASE = { productId: "codetile_pro", purchaseToken: "token" };

const getStatus = (stores) => stores.entitlement.getState().purchaseStatus;

describe("a purchase that the store has not answered", () => {
	function startPurchase() {
		const answer = {};
		const buy = jest.fn(
			() => new Promise((resolve, reject) => Object.assign(answer, { resolve, reject })),
		);
		const stores = createTestStores({}, { buy });
		return { stores, buy, answer, result: stores.entitlement.getState().buyPro() };
	}

	it("is overdue from 15 s, and reported as pending", async () => {
		const { stores, result } = startPurchase();

		await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
		expect(getStatus(stores)).toBe("waiting");
		await jest.advanceTimersByTimeAsync(1);
		expect(getStatus(stores)).toBe("overdue");
		expect(await result).toBe("pending");
	});

	it.each([0, TIMEOUT_MS])("is not started again by a retry after %i ms", async (elapsedMs) => {
		const { stores, buy } = startPurchase();
		await jest.advanceTimersByTimeAsync(elapsedMs);

		expect(await stores.entitlement.getState().buyPro()).toBe("pending");
		expect(buy).toHaveBeenCalledTimes(1);
	});

	it.each([
		["purchased", true, (answer) => answer.resolve(PRO_PURCHASE)],
		["purchaseCancelled", false, (answer) => answer.reject(new PurchaseCancelledError())],
		["purchaseFailed", false, (answer) => answer.reject(new Error("refused"))],
	])("applies and announces the late result %s", async (announcement, expectedPro, sendAnswer) => {
		const { stores, answer } = startPurchase();
		await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

		sendAnswer(answer);
		await jest.advanceTimersByTimeAsync(0);

		expect(stores.announcements.getState().pending).toBe(announcement);
		expect(stores.restartStores().entitlement.getState().entitlement.isPro).toBe(expectedPro);
		expect(getStatus(stores)).toBe("idle");
	});

	it("is not announced when the answer is in time", async () => {
		const { stores, answer } = startPurchase();

		answer.resolve(PRO_PURCHASE);
		await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

		expect(stores.announcements.getState().pending).toBeNull();
	});

	// Timers stop while the store's sheet covers the app, and run when it closes.
	it("does not stay overdue when the answer arrives together with the timeout", async () => {
		const { stores, answer } = startPurchase();

		answer.reject(new PurchaseCancelledError());
		jest.advanceTimersByTime(TIMEOUT_MS);
		await jest.advanceTimersByTimeAsync(0);

		expect(getStatus(stores)).toBe("idle");
	});
});
