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

/** Opens the viewer for a widget tap, on a cold start as well as in a running app. */
export function useWidgetLaunch() {
	const { t } = useTranslation();
	const { widgetHost, system } = useServices();
	const { cards } = useStores();
	const showToast = useToast();
	const navigationRef = useNavigationContainerRef<RouteParams>();

	function consumeLaunch() {
		const cardId = widgetHost.consumeLaunchRequest();
		if (cardId === null) return null;
		const hasCard = cards.getState().cards.some(({ id }) => id === cardId);
		return { hasCard, params: { cardId, isFromWidget: true } };
	}

	const [initialLaunch] = useState(consumeLaunch);
	const reportMissingCard = useEffectEvent(() => showToast(t("viewer.missing")));

	const openPendingLaunch = useEffectEvent(() => {
		const launch = consumeLaunch();
		if (!launch) return;
		if (!launch.hasCard) return showToast(t("viewer.missing"));
		// Push above the existing stack, so that an open editor keeps its input.
		const isViewerOnTop = navigationRef.getCurrentRoute()?.name === "cardViewer";
		const createAction = isViewerOnTop ? StackActions.replace : StackActions.push;
		navigationRef.dispatch(createAction("cardViewer", launch.params));
	});

	useEffect(() => {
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
		? { routes: [{ name: "cardViewer", params: initialLaunch.params }] }
		: undefined;

	return { navigationRef, initialState };
}
