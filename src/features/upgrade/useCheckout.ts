import { useEffect, useState } from "react";
import { useStores } from "@/stores/AppContext";
import type { BuyResult, RestoreResult } from "@/stores/entitlementStore";

type StoreAction = "buy" | "restore";

export function useCheckout() {
	const { entitlement } = useStores();
	/** Undefined while it loads, and null if the store is unavailable. */
	const [price, setPrice] = useState<string | null>();
	const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
	const [result, setResult] = useState<BuyResult | RestoreResult | null>(null);

	useEffect(() => {
		const { entitlement: current, fetchPrice } = entitlement.getState();
		if (!current.isPro) fetchPrice().then(setPrice);
	}, [entitlement]);

	async function runAction(action: StoreAction, request: () => Promise<BuyResult | RestoreResult>) {
		setRunningAction(action);
		setResult(await request());
		setRunningAction(null);
	}

	const idleOutcome = result ?? (price === null ? "unavailable" : null);
	return {
		price,
		pendingAction: runningAction ?? (price === undefined ? ("loadPrice" as const) : null),
		outcome: runningAction ? null : idleOutcome,
		buyPro: () => runAction("buy", entitlement.getState().buyPro),
		restorePurchases: () => runAction("restore", entitlement.getState().restorePurchases),
	};
}
