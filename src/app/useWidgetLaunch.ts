import {
	type InitialState,
	StackActions,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui/Toast";
import { useServices, useStores } from "@/stores/AppContext";
import type { RouteParams } from "./navigation";

/**
 * A tap that has been handled in the background and not yet seen. It outlives the root, because
 * Android recreates MainActivity on its return if the font scale or density has changed.
 */
let unseenCardId: string | null = null;

/** Opens the viewer for a widget tap, on a cold start as well as in a running app. */
export function useWidgetLaunch() {
	const { t } = useTranslation();
	const { widgetHost, system } = useServices();
	const { cards } = useStores();
	const showToast = useToast();
	const navigationRef = useNavigationContainerRef<RouteParams>();

	const hasCard = (cardId: string) => cards.getState().cards.some(({ id }) => id === cardId);
	const reportMissingCard = useEffectEvent(() => showToast(t("viewer.missing")));

	const [initialLaunch] = useState(() => {
		const cardId = widgetHost.consumeLaunchRequest() ?? unseenCardId;
		return cardId === null ? null : { cardId, hasCard: hasCard(cardId) };
	});

	const openPendingLaunch = useEffectEvent(() => {
		const cardId = widgetHost.consumeLaunchRequest();
		unseenCardId = system.isForeground() ? null : (cardId ?? unseenCardId);
		if (cardId === null) return;
		if (!hasCard(cardId)) return reportMissingCard();
		// Push above the existing stack, so that an open editor keeps its input.
		const isViewerOnTop = navigationRef.getCurrentRoute()?.name === "cardViewer";
		const createAction = isViewerOnTop ? StackActions.replace : StackActions.push;
		navigationRef.dispatch(createAction("cardViewer", { cardId, isFromWidget: true }));
	});

	useEffect(() => {
		unseenCardId = null;
		if (initialLaunch?.hasCard === false) reportMissingCard();
	}, [initialLaunch]);

	useEffect(() => {
		const launchSubscription = widgetHost.addListener("onLaunchRequest", () => openPendingLaunch());
		const unsubscribeFromForeground = system.subscribeToForeground(() => openPendingLaunch());
		return () => {
			launchSubscription.remove();
			unsubscribeFromForeground();
		};
	}, [widgetHost, system]);

	// The viewer alone, so that the list neither appears first nor delays the code.
	const initialState: InitialState | undefined = initialLaunch?.hasCard
		? {
				routes: [
					{ name: "cardViewer", params: { cardId: initialLaunch.cardId, isFromWidget: true } },
				],
			}
		: undefined;

	return { navigationRef, initialState };
}
