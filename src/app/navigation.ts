import type { StackActionType } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Card } from "@/domain/cards/card";
import type { EditorTarget } from "@/features/card-editor/CardEditorScreen";
import type { ScanSource } from "@/features/card-import/useScanFlow";
import type { UpgradeReason } from "@/features/upgrade/UpgradeScreen";
import type { AppStores } from "@/stores/appStores";

export type RouteParams = {
	cardList: undefined;
	cardViewer: { cardId: string; isFromWidget?: boolean };
	cardType: undefined;
	cardEditor: EditorTarget;
	cardOrder: undefined;
	scan: { source: ScanSource };
	pinWidget: { cardId?: string };
	/** `next` replaces the route after a purchase. */
	upgrade: { reason: UpgradeReason; next?: { name: "cardType" | "pinWidget"; cardId?: string } };
	settings: undefined;
	backupImport: undefined;
	widgetHelp: undefined;
	privacy: undefined;
	credits: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

type Navigation = RouteProps<keyof RouteParams>["navigation"];

export function openPinWidget(
	navigation: Pick<Navigation, "navigate">,
	stores: AppStores,
	cardId?: string,
): void {
	if (stores.bindings.getState().canBind(null)) navigation.navigate("pinWidget", { cardId });
	else
		navigation.navigate("upgrade", { reason: "widgetLimit", next: { name: "pinWidget", cardId } });
}

/** Removes the last `routeCount` routes. A widget tap can start a stack without the list. */
export function popRoutes(
	navigation: Pick<Navigation, "getState" | "pop" | "reset">,
	routeCount: number,
): void {
	if (navigation.getState().routes.length > routeCount) navigation.pop(routeCount);
	else navigation.reset({ routes: [{ name: "cardList" }] });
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

/** Returns to the card's editor if one is open, because a second one's save would be overwritten. */
export function openEditor(
	navigation: Pick<Navigation, "getState" | "navigate" | "pop">,
	{ id, type }: Card,
): void {
	const { routes } = navigation.getState();
	const editorIndex = routes.findIndex(
		({ name, params }) => name === "cardEditor" && (params as EditorTarget).cardId === id,
	);
	if (editorIndex < 0) navigation.navigate("cardEditor", { cardId: id, type });
	else navigation.pop(routes.length - 1 - editorIndex);
}
