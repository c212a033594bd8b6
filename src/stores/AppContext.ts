import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";
import { getRemainingCardCount, getUnlockedBindings } from "@/domain/entitlement/limits";
import type { AppServices, HapticEffect } from "@/services/appServices";
import type { AppStores } from "./appStores";

export const AppContext = createContext<{ services: AppServices; stores: AppStores } | null>(null);

function useAppContext() {
	const context = useContext(AppContext);
	if (!context) throw new Error("AppContext has no provider");
	return context;
}

export function useServices(): AppServices {
	return useAppContext().services;
}

/** For calling actions. It does not subscribe to state; the hooks below do. */
export function useStores(): AppStores {
	return useAppContext().stores;
}

export function useCards() {
	return useStore(useStores().cards, (state) => state.cards);
}

export function useCard(id: string) {
	return useStore(useStores().cards, (state) => state.findCard(id));
}

export function useBindings() {
	return useStore(useStores().bindings, (state) => state.bindings);
}

export function useIsPro() {
	return useStore(useStores().entitlement, (state) => state.entitlement.isPro);
}

/** The ids of the cards that a widget shows. A locked widget shows none. */
export function useWidgetCardIds(): (string | null)[] {
	return getUnlockedBindings(useIsPro(), useBindings()).map(({ cardId }) => cardId);
}

export function useSettings() {
	return useStore(useStores().settings, (state) => state.settings);
}

export function useRemainingCardCount() {
	const cardCount = useStore(useStores().cards, (state) => state.cards.length);
	return getRemainingCardCount(useIsPro(), cardCount);
}

/** Returns a function that plays an effect unless haptics are turned off. */
export function useHaptics() {
	const { services, stores } = useAppContext();
	return useCallback(
		(effect: HapticEffect) => {
			if (stores.settings.getState().settings.hasHaptics) services.system.playHaptic(effect);
		},
		[services, stores],
	);
}
