import type { LaunchRequest } from "@modules/code-widget";
import { createContext, useContext } from "react";
import { getCodeKey } from "@/domain/cards/content";
import { interpretSharedText } from "@/domain/scanning/sharedText";
import type { AppServices, IncomingFile, IncomingShare, Unsubscribe } from "@/services/appServices";
import type { AppStores } from "@/stores/appStores";
import { type Route, requireCardSlot } from "./navigation";

export const LaunchesContext = createContext<ReturnType<typeof createLaunches> | null>(null);

export function useLaunches() {
	const launches = useContext(LaunchesContext);
	if (!launches) throw new Error("LaunchesContext has no provider");
	return launches;
}

/** Turns what opens the app from outside into routes: widget taps, shortcuts and shares. */
export function createLaunches(services: AppServices, stores: AppStores) {
	const { widgetHost, incomingShares, system } = services;
	let launchCount = 0;
	let openSharedFile: (() => Promise<IncomingFile>) | undefined;
	/**
	 * A route that has been opened in the background and not yet seen. It outlives the root, because
	 * Android recreates MainActivity on its return if the font scale or density has changed.
	 */
	let unseenRoute: Route | null = null;

	function createRequestRoute(request: LaunchRequest): Route | null {
		if (request.kind === "scan")
			return requireCardSlot(stores, { name: "scan", params: { source: "camera" } });
		if (stores.cards.getState().findCard(request.cardId)) {
			return { name: "cardViewer", params: { cardId: request.cardId, launchId: ++launchCount } };
		}
		stores.announcements.getState().announce("cardMissing");
		return null;
	}

	function createTextRoute(text: string): Route {
		const seed = interpretSharedText(text);
		const codeKey = getCodeKey(seed);
		const existingCard = stores.cards.getState().cards.find((card) => getCodeKey(card) === codeKey);
		if (!existingCard)
			return requireCardSlot(stores, { name: "cardEditor", params: { seed, origin: "import" } });
		stores.announcements.getState().announce("cardExists");
		return { name: "cardViewer", params: { cardId: existingCard.id } };
	}

	function createShareRoute(share: IncomingShare): Route {
		if (share.kind === "text") return createTextRoute(share.text);
		openSharedFile = share.open;
		return { name: "fileImport", params: { isShared: true } };
	}

	/** Returns the route of a request that has not been handled, once. */
	function consumeRoute(): Route | null {
		const request = widgetHost.consumeLaunchRequest();
		const share = request ? null : incomingShares.consumeShare();
		const route = request ? createRequestRoute(request) : share && createShareRoute(share);
		unseenRoute = system.isForeground() ? null : (route ?? unseenRoute);
		return route;
	}

	return {
		/** For a root that is mounting. */
		consumeInitialRoute(): Route | null {
			const previousRoute = unseenRoute;
			const route = consumeRoute() ?? previousRoute;
			unseenRoute = null;
			return route;
		},
		/** Calls `listener` with the route of each later request. */
		subscribe(listener: (route: Route) => void): Unsubscribe {
			const handleRequest = () => {
				const route = consumeRoute();
				if (route) listener(route);
			};
			const subscription = widgetHost.addListener("onLaunchRequest", handleRequest);
			const unsubscribers = [
				incomingShares.subscribe(handleRequest),
				system.subscribeToForeground(handleRequest),
			];
			return () => {
				subscription.remove();
				for (const unsubscribe of unsubscribers) unsubscribe();
			};
		},
		/** The file of the latest share. A function cannot be a route parameter. */
		getSharedFileOpener: () => openSharedFile,
	};
}
