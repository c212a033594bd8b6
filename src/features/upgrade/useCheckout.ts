import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useIsPro, useStores } from "@/stores/AppContext";
import { PURCHASE_ANNOUNCEMENTS } from "@/stores/announcementStore";
import type { PurchaseResult, RestoreResult } from "@/stores/entitlementStore";

const PRICE_RETRY_INTERVAL_MS = 5000;

/** Undefined while it first loads, and null while the store is unavailable. */
function usePrice(): string | null | undefined {
	const { entitlement } = useStores();
	const isPro = useIsPro();
	const [price, setPrice] = useState<string | null>();

	useEffect(() => {
		if (isPro) return;
		let isActive = true;
		let timer: ReturnType<typeof setTimeout> | undefined;
		async function loadPrice() {
			const result = await entitlement.getState().fetchPrice();
			if (!isActive) return;
			setPrice(result);
			if (result === null) timer = setTimeout(loadPrice, PRICE_RETRY_INTERVAL_MS);
		}
		loadPrice();
		return () => {
			isActive = false;
			clearTimeout(timer);
		};
	}, [entitlement, isPro]);

	return price;
}

export function useCheckout() {
	const { entitlement, announcements } = useStores();
	const { purchaseStatus, hasUnsavedPro } = useStore(entitlement);
	const price = usePrice();
	const [isRestoring, setIsRestoring] = useState(false);
	const [result, setResult] = useState<PurchaseResult | RestoreResult | null>(null);
	const isMountedRef = useRef(false);

	useEffect(() => {
		isMountedRef.current = true;
		return () => {
			isMountedRef.current = false;
		};
	}, []);

	async function buyPro() {
		setResult(null);
		const purchaseResult = await entitlement.getState().buyPro();
		if (purchaseResult === "pending") return;
		if (isMountedRef.current) setResult(purchaseResult);
		else announcements.getState().announce(PURCHASE_ANNOUNCEMENTS[purchaseResult]);
	}

	async function restorePurchases() {
		setIsRestoring(true);
		setResult(await entitlement.getState().restorePurchases());
		setIsRestoring(false);
	}

	function getPendingAction() {
		if (purchaseStatus === "waiting") return "buy";
		if (isRestoring) return "restore";
		return price === undefined ? "loadPrice" : null;
	}

	function getOutcome() {
		if (purchaseStatus === "overdue") return "pending";
		if (getPendingAction()) return null;
		return result ?? (price === null ? "unavailable" : null);
	}

	return {
		price,
		pendingAction: getPendingAction(),
		outcome: getOutcome(),
		hasUnsavedPro,
		buyPro,
		restorePurchases,
	};
}
