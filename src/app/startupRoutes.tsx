import { useCallback } from "react";
import type { Card } from "@/domain/cards/card";
import { CardListScreen } from "@/features/card-list/CardListScreen";
import { CardViewerScreen } from "@/features/card-viewer/CardViewerScreen";
import { useRemainingCardCount, useServices, useStores } from "@/stores/AppContext";
import { openEditor, openPinWidget, popRoutes, type RouteProps } from "./navigation";

export function CardListRoute({ navigation }: RouteProps<"cardList">) {
	const stores = useStores();
	const canCreateCard = useRemainingCardCount() > 0;
	const openCard = useCallback(
		({ id }: Card) => navigation.navigate("cardViewer", { cardId: id }),
		[navigation],
	);
	const editCard = useCallback((card: Card) => openEditor(navigation, card), [navigation]);
	return (
		<CardListScreen
			onOpenCard={openCard}
			onEditCard={editCard}
			onCreateCard={() =>
				canCreateCard
					? navigation.navigate("cardType")
					: navigation.navigate("upgrade", { reason: "cardLimit", next: { name: "cardType" } })
			}
			onResumeDraft={({ cardId, input }) =>
				navigation.navigate("cardEditor", { cardId, type: input.type })
			}
			onAddWidget={() => openPinWidget(navigation, stores)}
			onReorder={() => navigation.navigate("cardOrder")}
			onUpgrade={() => navigation.navigate("upgrade", { reason: "none" })}
			onSettings={() => navigation.navigate("settings")}
		/>
	);
}

export function CardViewerRoute({ navigation, route }: RouteProps<"cardViewer">) {
	const stores = useStores();
	const { widgetHost } = useServices();

	async function closeViewer() {
		// Leave first, so that the route below is never seen. Without an Activity there is nothing to leave.
		if (route.params.isFromWidget) await widgetHost.moveTaskToBack().catch(() => {});
		if (navigation.isFocused()) popRoutes(navigation, 1);
	}

	return (
		<CardViewerScreen
			cardId={route.params.cardId}
			onClose={closeViewer}
			onEdit={(card) => openEditor(navigation, card)}
			onAddWidget={({ id }) => openPinWidget(navigation, stores, id)}
		/>
	);
}
