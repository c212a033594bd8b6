import { useEffect, useState } from "react";
import { ActivityScope } from "./ActivityScope";
import { AppProviders } from "./AppProviders";
import { useLaunches } from "./launches";
import { MainNavigator } from "./MainNavigator";
import type { Route, RouteParams } from "./navigation";
import type { AppRuntime } from "./runtime";
import { ViewerHost } from "./ViewerHost";

const LIST_ROUTE: Route = { name: "cardList" };

/**
 * A cold widget tap shows the viewer alone, without evaluating navigation, gestures or keyboard
 * handling. The navigator starts once the user goes anywhere else.
 */
type Content = { viewerParams: RouteParams["cardViewer"] } | { routes: Route[] };

function createContent(launchRoute: Route | null): Content {
	if (launchRoute?.name === "cardViewer" && launchRoute.params)
		return { viewerParams: launchRoute.params };
	return { routes: launchRoute ? [LIST_ROUTE, launchRoute] : [LIST_ROUTE] };
}

function MainContent() {
	const launches = useLaunches();
	const [content, setContent] = useState(() => createContent(launches.consumeInitialRoute()));
	const hasNavigator = "routes" in content;

	useEffect(() => {
		if (!hasNavigator) return launches.subscribe((route) => setContent(createContent(route)));
	}, [launches, hasNavigator]);

	if (hasNavigator) return <MainNavigator initialRoutes={content.routes} />;
	return (
		<ActivityScope sessionId={null} isOnTop>
			<ViewerHost
				key={content.viewerParams.launchId}
				{...content.viewerParams}
				onOpen={(route, params) => setContent({ routes: [{ name: "cardViewer", params }, route] })}
				onClose={() => setContent(createContent(null))}
			/>
		</ActivityScope>
	);
}

export function MainRoot({ runtime }: { runtime: AppRuntime }) {
	useEffect(runtime.start, []);
	return (
		<AppProviders runtime={runtime}>
			<MainContent />
		</AppProviders>
	);
}
