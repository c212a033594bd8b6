import type { StackActionType } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { getRemainingCardCount } from "@/domain/entitlement/limits";
import type { WidgetSize } from "@/domain/widgets/widgetSize";
import type { EditorTarget } from "@/features/card-editor/useEditorSession";
import type { ScanSource } from "@/features/card-scan/useScanFlow";
import type { UpgradeReason } from "@/features/upgrade/UpgradeScreen";
import type { AppStores } from "@/stores/appStores";

export type RouteParams = {
	cardList: undefined;
	/** `launchId` is set when a widget or a shortcut opened the card, and differs for each tap. */
	cardViewer: { cardId: string; launchId?: number };
	cardType: undefined;
	cardEditor: EditorTarget;
	cardOrder: undefined;
	scan: { source: ScanSource };
	fileImport: { isShared: true } | undefined;
	pinWidget: { cardId?: string };
	emptyWidget: { widgetId: number; size: WidgetSize; cardId?: string };
	/** `next` replaces the route after a purchase. */
	upgrade: { reason: UpgradeReason; next?: Route };
	settings: undefined;
	defaultColors: undefined;
	widgetHelp: undefined;
	privacy: undefined;
	credits: undefined;
};

export type RouteName = keyof RouteParams;

export type Route = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

type Navigation = RouteProps<RouteName>["navigation"];

/** Returns `route`, or Upgrade and then `route` if the plan allows no further card. */
export function requireCardSlot({ cards, entitlement }: AppStores, route: Route): Route {
	const { isPro } = entitlement.getState().entitlement;
	const canCreateCard = getRemainingCardCount(isPro, cards.getState().cards.length) > 0;
	return canCreateCard ? route : { name: "upgrade", params: { reason: "cardLimit", next: route } };
}

/** Where "Add to home screen" leads: to a new widget, to an existing empty one, or to Upgrade. */
export function getWidgetRoute({ bindings }: AppStores, cardId?: string): Route {
	const { canBind, findEmptyBinding } = bindings.getState();
	const pinRoute: Route = { name: "pinWidget", params: { cardId } };
	if (canBind(null)) return pinRoute;
	const emptyBinding = findEmptyBinding();
	return emptyBinding
		? {
				name: "emptyWidget",
				params: { widgetId: emptyBinding.widgetId, size: emptyBinding.size, cardId },
			}
		: { name: "upgrade", params: { reason: "widgetLimit", next: pinRoute } };
}

/** Removes the last `routeCount` routes. A widget tap can start a stack without the list. */
export function popRoutes(
	navigation: Pick<Navigation, "getState" | "pop" | "reset">,
	routeCount: number,
): void {
	if (navigation.getState().routes.length > routeCount) navigation.pop(routeCount);
	else navigation.reset({ routes: [{ name: "cardList" }] });
}

/** Returns to the list, which shows the new card, or to an editor that a share interrupted. */
export function closeCreationFlow(
	navigation: Pick<Navigation, "getState" | "pop" | "reset">,
): void {
	const lowerRoutes = navigation.getState().routes.slice(0, -1).reverse();
	const flowLength = lowerRoutes.findIndex(
		({ name }) => name === "cardList" || name === "cardEditor",
	);
	popRoutes(navigation, 1 + (flowLength < 0 ? lowerRoutes.length : flowLength));
}

/**
 * Applies `action` to the route itself and not to the top of the stack. A widget tap can put the
 * viewer above a route that is still waiting for a picker.
 */
export function dispatchToRoute(
	navigation: Pick<Navigation, "getState" | "dispatch">,
	routeKey: string,
	action: StackActionType,
): void {
	navigation.dispatch({ ...action, source: routeKey, target: navigation.getState().key });
}
