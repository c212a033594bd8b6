import { StackActions } from "@react-navigation/native";
import type { ComponentType } from "react";
import { BackupImportScreen } from "@/features/backup-import/BackupImportScreen";
import { CardEditorScreen } from "@/features/card-editor/CardEditorScreen";
import { ScanScreen } from "@/features/card-import/ScanScreen";
import { CardOrderScreen } from "@/features/card-order/CardOrderScreen";
import { CardTypeScreen } from "@/features/card-type/CardTypeScreen";
import { CreditsScreen, PrivacyScreen, WidgetHelpScreen } from "@/features/settings/InfoScreens";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { UpgradeScreen } from "@/features/upgrade/UpgradeScreen";
import { PinWidgetScreen } from "@/features/widget-configuration/PinWidgetScreen";
import { dispatchToRoute, popRoutes, type RouteParams, type RouteProps } from "./navigation";

export type DeferredRouteName = Exclude<keyof RouteParams, "cardList" | "cardViewer">;

function CardTypeRoute({ navigation }: RouteProps<"cardType">) {
	return (
		<CardTypeScreen
			// A second tap during the transition would change the type of the open editor.
			onSelect={(type) => navigation.isFocused() && navigation.navigate("cardEditor", { type })}
			onScan={(source) => navigation.navigate("scan", { source })}
			onClose={navigation.goBack}
		/>
	);
}

function CardEditorRoute({ navigation, route }: RouteProps<"cardEditor">) {
	/** Closes the editor, and also the route that opened it if that is `openerName`. */
	function closeWithOpener(openerName: keyof RouteParams) {
		popRoutes(navigation, navigation.getState().routes.at(-2)?.name === openerName ? 2 : 1);
	}

	return (
		<CardEditorScreen
			{...route.params}
			onClose={navigation.goBack}
			onSaved={() => closeWithOpener("cardType")}
			onDeleted={() => closeWithOpener("cardViewer")}
			onLimitReached={() => navigation.navigate("upgrade", { reason: "cardLimit" })}
		/>
	);
}

function ScanRoute({ navigation, route }: RouteProps<"scan">) {
	return (
		<ScanScreen
			source={route.params.source}
			onScanned={(input) =>
				dispatchToRoute(
					navigation,
					route.key,
					StackActions.replace("cardEditor", { type: input.type, input }),
				)
			}
			onClose={() => dispatchToRoute(navigation, route.key, StackActions.pop())}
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

function UpgradeRoute({ navigation, route }: RouteProps<"upgrade">) {
	const { reason, next } = route.params;

	function continueAfterPurchase() {
		if (!next) navigation.goBack();
		else if (next.name === "cardType") navigation.replace("cardType");
		else navigation.replace("pinWidget", { cardId: next.cardId });
	}

	return (
		<UpgradeScreen reason={reason} onClose={navigation.goBack} onContinue={continueAfterPurchase} />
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

function BackupImportRoute({ navigation, route }: RouteProps<"backupImport">) {
	const closeRoute = () => dispatchToRoute(navigation, route.key, StackActions.pop());
	return (
		<BackupImportScreen
			onImported={() => (navigation.isFocused() ? navigation.popToTop() : closeRoute())}
			onUpgrade={() => navigation.navigate("upgrade", { reason: "importLimit" })}
			onClose={closeRoute}
		/>
	);
}

/** Every route that a start, or a widget tap, does not need. */
export const DEFERRED_ROUTES: { [Name in DeferredRouteName]: ComponentType<RouteProps<Name>> } = {
	cardType: CardTypeRoute,
	cardEditor: CardEditorRoute,
	scan: ScanRoute,
	pinWidget: PinWidgetRoute,
	upgrade: UpgradeRoute,
	settings: SettingsRoute,
	backupImport: BackupImportRoute,
	cardOrder: ({ navigation }) => <CardOrderScreen onClose={navigation.goBack} />,
	widgetHelp: ({ navigation }) => <WidgetHelpScreen onClose={navigation.goBack} />,
	privacy: ({ navigation }) => <PrivacyScreen onClose={navigation.goBack} />,
	credits: ({ navigation }) => <CreditsScreen onClose={navigation.goBack} />,
};
