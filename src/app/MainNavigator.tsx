import {
	DefaultTheme,
	NavigationContainer,
	StackActions,
	useIsFocused,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useIsRightToLeft } from "@/components/ui/direction";
import { useColors } from "@/theme/ThemeContext";
import { ActivityScope } from "./ActivityScope";
import { useLaunches } from "./launches";
import type { Route, RouteName, RouteParams } from "./navigation";
import { ROUTES } from "./routes";

const Stack = createNativeStackNavigator<RouteParams>();

/** These hold no input, so a launch replaces the one that an earlier launch left on top. */
const REPLACEABLE_ROUTE_NAMES: RouteName[] = ["cardViewer", "scan", "upgrade"];

function RouteScope({ children }: { children: ReactNode }) {
	return (
		<ActivityScope sessionId={null} isOnTop={useIsFocused()}>
			{children}
		</ActivityScope>
	);
}

function renderScreen<Name extends RouteName>(name: Name) {
	// The viewer has no animation, so that its code scans on the first frame.
	const animation = name === "cardViewer" ? "none" : "default";
	return <Stack.Screen key={name} name={name} component={ROUTES[name]} options={{ animation }} />;
}

export function MainNavigator({ initialRoutes }: { initialRoutes: Route[] }) {
	const { background } = useColors();
	const launches = useLaunches();
	const navigationRef = useNavigationContainerRef<RouteParams>();
	const theme = useMemo(
		() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
		[background],
	);

	useEffect(
		() =>
			launches.subscribe(({ name, params }) => {
				// Push above the existing stack, so that an open editor keeps its input.
				const isRepeated =
					REPLACEABLE_ROUTE_NAMES.includes(name) && navigationRef.getCurrentRoute()?.name === name;
				navigationRef.dispatch(
					(isRepeated ? StackActions.replace : StackActions.push)(name, params),
				);
			}),
		[launches, navigationRef],
	);

	return (
		<GestureHandlerRootView style={styles.root}>
			<KeyboardProvider>
				<NavigationContainer
					ref={navigationRef}
					initialState={{ routes: initialRoutes }}
					theme={theme}
					direction={useIsRightToLeft() ? "rtl" : "ltr"}
					documentTitle={{ enabled: false }}
				>
					<Stack.Navigator
						screenOptions={{ headerShown: false }}
						screenLayout={({ children }) => <RouteScope>{children}</RouteScope>}
					>
						{(Object.keys(ROUTES) as RouteName[]).map(renderScreen)}
					</Stack.Navigator>
				</NavigationContainer>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
