import { CommonActions, StackActions } from "@react-navigation/native";
import { type ComponentType, useCallback, useState } from "react";
import type { Card } from "@/domain/cards/cardSchema";
import { CardEditorScreen } from "@/features/card-editor/CardEditorScreen";
import type { EditorTarget } from "@/features/card-editor/useEditorSession";
import { CardListScreen } from "@/features/card-list/CardListScreen";
import { CardOrderScreen } from "@/features/card-order/CardOrderScreen";
import { ScanScreen } from "@/features/card-scan/ScanScreen";
import { CardTypeScreen } from "@/features/card-type/CardTypeScreen";
import { FileImportScreen } from "@/features/file-import/FileImportScreen";
import { CreditsScreen } from "@/features/settings/CreditsScreen";
import { DefaultColorsScreen } from "@/features/settings/DefaultColorsScreen";
import { PrivacyScreen, WidgetHelpScreen } from "@/features/settings/InfoScreens";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { UpgradeScreen } from "@/features/upgrade/UpgradeScreen";
import { PinWidgetScreen } from "@/features/widget-configuration/PinWidgetScreen";
import { WidgetConfigurationScreen } from "@/features/widget-configuration/WidgetConfigurationScreen";
import { useStores } from "@/stores/AppContext";
import { useLaunches } from "./launches";
import {
	closeCreationFlow,
	dispatchToRoute,
	getWidgetRoute,
	popRoutes,
	type Route,
	type RouteName,
	type RouteProps,
	requireCardSlot,
} from "./navigation";
import { ViewerHost } from "./ViewerHost";

type Navigation = Pick<RouteProps<RouteName>["navigation"], "dispatch" | "getState" | "pop">;

/** Returns to a card's editor if one is open, because a second one's save would be overwritten. */
function openRoute(navigation: Navigation, route: Route): void {
	const { routes } = navigation.getState();
	const cardId = route.name === "cardEditor" && route.params?.cardId;
	const editorIndex = routes.findIndex(
		({ name, params }) => name === "cardEditor" && (params as EditorTarget).cardId === cardId,
	);
	if (cardId && editorIndex >= 0) navigation.pop(routes.length - 1 - editorIndex);
	else navigation.dispatch(CommonActions.navigate(route.name, route.params));
}

function isOpenedBy(navigation: Navigation, name: RouteName): boolean {
	return navigation.getState().routes.at(-2)?.name === name;
}

function CardListRoute({ navigation }: RouteProps<"cardList">) {
	const stores = useStores();
	const openCard = useCallback(
		({ id }: Card) => navigation.navigate("cardViewer", { cardId: id }),
		[navigation],
	);
	const editCard = useCallback(
		({ id }: Card) => navigation.navigate("cardEditor", { cardId: id }),
		[navigation],
	);
	return (
		<CardListScreen
			onOpenCard={openCard}
			onEditCard={editCard}
			onCreateCard={() => openRoute(navigation, requireCardSlot(stores, { name: "cardType" }))}
			onResumeDraft={(cardId) => navigation.navigate("cardEditor", { cardId })}
			onAddWidget={() => openRoute(navigation, getWidgetRoute(stores))}
			onReorder={() => navigation.navigate("cardOrder")}
			onUpgrade={() => navigation.navigate("upgrade", { reason: "none" })}
			onSettings={() => navigation.navigate("settings")}
		/>
	);
}

function CardViewerRoute({ navigation, route }: RouteProps<"cardViewer">) {
	return (
		<ViewerHost
			{...route.params}
			onOpen={(nextRoute) => openRoute(navigation, nextRoute)}
			onClose={() => navigation.isFocused() && popRoutes(navigation, 1)}
		/>
	);
}

function CardTypeRoute({ navigation }: RouteProps<"cardType">) {
	return (
		<CardTypeScreen
			// A second tap during the transition would change the type of the open editor.
			onSelect={(type) =>
				navigation.isFocused() && navigation.navigate("cardEditor", { seed: { type } })
			}
			onSelectSource={(source) =>
				source === "file"
					? navigation.navigate("fileImport")
					: navigation.navigate("scan", { source })
			}
			onClose={navigation.goBack}
		/>
	);
}

function CardEditorRoute({ navigation, route }: RouteProps<"cardEditor">) {
	return (
		<CardEditorScreen
			target={route.params}
			onClose={navigation.goBack}
			onSaved={() => (route.params.cardId ? navigation.goBack() : closeCreationFlow(navigation))}
			// A choice among several codes is still open, and has the next one.
			onScanAnother={() =>
				isOpenedBy(navigation, "scan")
					? navigation.goBack()
					: navigation.replace("scan", { source: "camera" })
			}
			onDeleted={() => popRoutes(navigation, isOpenedBy(navigation, "cardViewer") ? 2 : 1)}
			onLimitReached={() => navigation.navigate("upgrade", { reason: "cardLimit" })}
		/>
	);
}

function ScanRoute({ navigation, route }: RouteProps<"scan">) {
	return (
		<ScanScreen
			source={route.params.source}
			onScanned={(seed, isFromChoice) => {
				const target: EditorTarget = { seed, origin: "scan" };
				if (!isFromChoice)
					dispatchToRoute(navigation, route.key, StackActions.replace("cardEditor", target));
				else if (navigation.isFocused()) navigation.navigate("cardEditor", target);
			}}
			// The shortcut opens the scanner without the type picker.
			onTypeInstead={() =>
				isOpenedBy(navigation, "cardType") ? navigation.goBack() : navigation.replace("cardType")
			}
			onClose={() => dispatchToRoute(navigation, route.key, StackActions.pop())}
		/>
	);
}

function FileImportRoute({ navigation, route }: RouteProps<"fileImport">) {
	const stores = useStores();
	const launches = useLaunches();
	const [openSharedFile] = useState(() => route.params?.isShared && launches.getSharedFileOpener());
	const closeRoute = () => dispatchToRoute(navigation, route.key, StackActions.pop());
	return (
		<FileImportScreen
			openSharedFile={openSharedFile}
			onSingleCard={(seed) => {
				const { name, params } = requireCardSlot(stores, {
					name: "cardEditor",
					params: { seed, origin: "import" },
				});
				dispatchToRoute(navigation, route.key, StackActions.replace(name, params));
			}}
			onImported={() => (navigation.isFocused() ? closeCreationFlow(navigation) : closeRoute())}
			onUpgrade={() => navigation.navigate("upgrade", { reason: "importLimit" })}
			onClose={closeRoute}
		/>
	);
}

function PinWidgetRoute({ navigation, route }: RouteProps<"pinWidget">) {
	return (
		<PinWidgetScreen
			cardId={route.params.cardId}
			onLimitReached={() => navigation.navigate("upgrade", { reason: "widgetLimit" })}
			onClose={navigation.goBack}
		/>
	);
}

function EmptyWidgetRoute({ navigation, route }: RouteProps<"emptyWidget">) {
	const next: Route = { name: "pinWidget", params: { cardId: route.params.cardId } };
	return (
		<WidgetConfigurationScreen
			{...route.params}
			isSubstitute
			onUpgrade={() => navigation.replace("upgrade", { reason: "widgetLimit", next })}
			onFinish={() => navigation.goBack()}
		/>
	);
}

function UpgradeRoute({ navigation, route }: RouteProps<"upgrade">) {
	const { reason, next } = route.params;
	return (
		<UpgradeScreen
			reason={reason}
			onClose={navigation.goBack}
			onContinue={() =>
				next
					? navigation.dispatch(StackActions.replace(next.name, next.params))
					: navigation.goBack()
			}
		/>
	);
}

function SettingsRoute({ navigation }: RouteProps<"settings">) {
	return (
		<SettingsScreen
			onOpenPage={(page) => navigation.navigate(page)}
			onUpgrade={() => navigation.navigate("upgrade", { reason: "none" })}
			onClose={navigation.goBack}
		/>
	);
}

function CardOrderRoute({ navigation }: RouteProps<"cardOrder">) {
	return <CardOrderScreen onClose={navigation.goBack} />;
}

function DefaultColorsRoute({ navigation }: RouteProps<"defaultColors">) {
	return <DefaultColorsScreen onClose={navigation.goBack} />;
}

function WidgetHelpRoute({ navigation }: RouteProps<"widgetHelp">) {
	return <WidgetHelpScreen onClose={navigation.goBack} />;
}

function PrivacyRoute({ navigation }: RouteProps<"privacy">) {
	return <PrivacyScreen onClose={navigation.goBack} />;
}

function CreditsRoute({ navigation }: RouteProps<"credits">) {
	return <CreditsScreen onClose={navigation.goBack} />;
}

/** Metro's inline requires evaluate each screen when its route first renders. */
export const ROUTES: { [Name in RouteName]: ComponentType<RouteProps<Name>> } = {
	cardList: CardListRoute,
	cardViewer: CardViewerRoute,
	cardType: CardTypeRoute,
	cardEditor: CardEditorRoute,
	scan: ScanRoute,
	fileImport: FileImportRoute,
	pinWidget: PinWidgetRoute,
	emptyWidget: EmptyWidgetRoute,
	upgrade: UpgradeRoute,
	settings: SettingsRoute,
	cardOrder: CardOrderRoute,
	defaultColors: DefaultColorsRoute,
	widgetHelp: WidgetHelpRoute,
	privacy: PrivacyRoute,
	credits: CreditsRoute,
};
