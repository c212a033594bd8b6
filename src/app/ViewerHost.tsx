import { useEffect, useState } from "react";
import { CardViewerScreen } from "@/features/card-viewer/CardViewerScreen";
import { useServices, useStores } from "@/stores/AppContext";
import { getWidgetRoute, type Route, type RouteParams } from "./navigation";

type ViewerHostProps = RouteParams["cardViewer"] & {
	/** `viewerParams` would mount this viewer again with the same effect of Close. */
	onOpen(route: Route, viewerParams: RouteParams["cardViewer"]): void;
	onClose(): void;
};

/** True until the user leaves the app. Whoever comes back to it expects Close to stay in it. */
function useIsUninterrupted(): boolean {
	const { system } = useServices();
	const [isUninterrupted, setIsUninterrupted] = useState(true);
	useEffect(() => {
		// A widget tap reaches a running app while that is still in the background.
		let hasBeenForeground = system.isForeground();
		return system.subscribeToForeground(() => {
			if (system.isForeground()) hasBeenForeground = true;
			else if (hasBeenForeground) setIsUninterrupted(false);
		});
	}, [system]);
	return isUninterrupted;
}

/** The viewer, inside the navigator or, after a cold widget tap, without it. */
export function ViewerHost({ cardId, launchId, onOpen, onClose }: ViewerHostProps) {
	const stores = useStores();
	const { widgetHost } = useServices();
	const returnsToLauncher = useIsUninterrupted() && launchId !== undefined;

	const openRoute = (route: Route) =>
		onOpen(route, { cardId, launchId: returnsToLauncher ? launchId : undefined });

	async function closeViewer() {
		// Leave first, so that the screen below is never seen. Without an Activity there is nothing to leave.
		if (returnsToLauncher) await widgetHost.moveTaskToBack().catch(() => {});
		onClose();
	}

	return (
		<CardViewerScreen
			cardId={cardId}
			onClose={closeViewer}
			onEdit={() => openRoute({ name: "cardEditor", params: { cardId } })}
			onAddWidget={() => openRoute(getWidgetRoute(stores, cardId))}
		/>
	);
}
