import { DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useEffect, useMemo } from "react";
import { ScreenScope } from "@/components/ui/ScreenScope";
import { useServices } from "@/stores/AppContext";
import { useColors } from "@/theme/ThemeContext";
import { AppProviders } from "./AppProviders";
import type { DeferredRouteName } from "./deferredRoutes";
import type { RouteParams, RouteProps } from "./navigation";
import type { AppRuntime } from "./runtime";
import { CardListRoute, CardViewerRoute } from "./startupRoutes";
import { useIsActivityResumed } from "./useIsActivityResumed";
import { useWidgetLaunch } from "./useWidgetLaunch";

const Stack = createNativeStackNavigator<RouteParams>();

const DEFERRED_ROUTE_NAMES: DeferredRouteName[] = [
	"cardType",
	"cardEditor",
	"cardOrder",
	"scan",
	"pinWidget",
	"upgrade",
	"settings",
	"backupImport",
	"widgetHelp",
	"privacy",
	"credits",
];

/** Evaluated on first navigation, so that a widget tap does not wait for these screens. */
function loadDeferredRoute(name: DeferredRouteName): ComponentType<RouteProps<DeferredRouteName>> {
	return require("./deferredRoutes").DEFERRED_ROUTES[name];
}

function RouteScope({ children }: { children: ReactNode }) {
	const { system } = useServices();
	const isFocused = useIsFocused();
	const isResumed = useIsActivityResumed(null);
	return (
		<ScreenScope isVisible={isFocused && isResumed} subscribeToBack={system.subscribeToBack}>
			{children}
		</ScreenScope>
	);
}

function MainNavigator() {
	const { background } = useColors();
	const { navigationRef, initialState } = useWidgetLaunch();
	const theme = useMemo(
		() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
		[background],
	);
	return (
		<NavigationContainer
			ref={navigationRef}
			initialState={initialState}
			theme={theme}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator
				screenOptions={{ headerShown: false }}
				screenLayout={({ children }) => <RouteScope>{children}</RouteScope>}
			>
				<Stack.Screen name="cardList" component={CardListRoute} />
				{/* No animation, so that the code scans on its first frame. */}
				<Stack.Screen
					name="cardViewer"
					component={CardViewerRoute}
					options={{ animation: "none" }}
				/>
				{DEFERRED_ROUTE_NAMES.map((name) => (
					<Stack.Screen key={name} name={name} getComponent={() => loadDeferredRoute(name)} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	);
}

export function MainRoot({ runtime }: { runtime: AppRuntime }) {
	useEffect(runtime.start, []);
	return (
		<AppProviders runtime={runtime}>
			<MainNavigator />
		</AppProviders>
	);
}
