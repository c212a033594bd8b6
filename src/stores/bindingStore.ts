import { createStore } from "zustand/vanilla";
import { canBindWidget, getUnlockedBindings } from "@/domain/entitlement/limits";
import { bindingSchema, type WidgetBinding } from "@/domain/widgets/binding";
import type { SaveResult } from "./cardStore";
import type { Persistence, WriteResult } from "./storage/persistence";

type NewBinding = Omit<WidgetBinding, "createdAt">;

export type BindingState = {
	bindings: WidgetBinding[];
	/** The bindings as `bindWidget` would leave them, or null if the plan does not allow it. */
	planBindings(binding: NewBinding): WidgetBinding[] | null;
	/** Creates or replaces a widget's binding. Every widget is bound here. */
	bindWidget(binding: NewBinding): SaveResult;
	/** Whether the plan allows `widgetId`, or a new widget when it is null. Removed widgets do not count. */
	canBind(widgetId: number | null): boolean;
	/** A usable widget that has no card, which a free user can fill in place of a new one. */
	findEmptyBinding(): WidgetBinding | undefined;
	/** Leaves the card's widgets in the "Card deleted" state. */
	detachCard(cardId: string): void;
	/** Removes the bindings of widgets that are no longer on the home screen. */
	pruneBindings(): void;
	replaceBindings(bindings: WidgetBinding[]): WriteResult;
};

type BindingStoreOptions = {
	persistence: Persistence;
	isPro(): boolean;
	hasCard(id: string): boolean;
	getPlacedWidgetIds(): number[];
};

export function createBindingStore({
	persistence,
	isPro,
	hasCard,
	getPlacedWidgetIds,
}: BindingStoreOptions) {
	const stored = persistence.openList("bindings", {
		migrations: [],
		parse: (record) => bindingSchema.safeParse(record).data,
	});

	return createStore<BindingState>((set, get) => {
		function commitBindings(bindings: WidgetBinding[]): WriteResult {
			const result = stored.save(bindings);
			if (result === "saved") set({ bindings });
			return result;
		}

		function getLiveBindings(): WidgetBinding[] {
			const { bindings } = get();
			try {
				const placedIds = getPlacedWidgetIds();
				return bindings.filter(({ widgetId }) => placedIds.includes(widgetId));
			} catch {
				// Without an answer, no widget may be presumed removed.
				return bindings;
			}
		}

		return {
			bindings: stored.getRecords(),
			planBindings(binding) {
				const bindings = getLiveBindings();
				if (!canBindWidget(isPro(), bindings, binding.widgetId)) return null;
				const existingBinding = bindings.find(({ widgetId }) => widgetId === binding.widgetId);
				// The oldest binding is the free one, so a clock set back must not make a new one older.
				const createdAt =
					existingBinding?.createdAt ??
					Math.max(Date.now(), ...bindings.map((other) => other.createdAt + 1));
				const otherBindings = bindings.filter((other) => other !== existingBinding);
				return [...otherBindings, { ...binding, createdAt }];
			},
			bindWidget(binding) {
				const bindings = get().planBindings(binding);
				return bindings ? commitBindings(bindings) : "limitReached";
			},
			canBind: (widgetId) => canBindWidget(isPro(), getLiveBindings(), widgetId),
			findEmptyBinding: () =>
				getUnlockedBindings(isPro(), getLiveBindings()).find(
					({ cardId }) => cardId === null || !hasCard(cardId),
				),
			detachCard(cardId) {
				commitBindings(
					get().bindings.map((binding) =>
						binding.cardId === cardId ? { ...binding, cardId: null } : binding,
					),
				);
			},
			pruneBindings() {
				const liveBindings = getLiveBindings();
				if (liveBindings.length < get().bindings.length) commitBindings(liveBindings);
			},
			replaceBindings: commitBindings,
		};
	});
}
