import type { WidgetBinding } from "../widgets/binding";

export const FREE_CARD_LIMIT = 3;
export const FREE_WIDGET_LIMIT = 1;

/** How many more cards may be created; Infinity for Pro. */
export function getRemainingCardCount(isPro: boolean, cardCount: number): number {
	return isPro ? Number.POSITIVE_INFINITY : Math.max(0, FREE_CARD_LIMIT - cardCount);
}

/** How many cards a free user has to delete before creating one. */
export function getExcessCardCount(cardCount: number): number {
	return Math.max(0, cardCount - FREE_CARD_LIMIT + 1);
}

/** The widgets beyond the free limit. The oldest bindings stay usable. */
export function getLockedWidgetIds(isPro: boolean, bindings: WidgetBinding[]): number[] {
	if (isPro) return [];
	return [...bindings]
		.sort((first, second) => first.createdAt - second.createdAt)
		.slice(FREE_WIDGET_LIMIT)
		.map((binding) => binding.widgetId);
}

/** The bindings that are not locked. */
export function getUnlockedBindings(isPro: boolean, bindings: WidgetBinding[]): WidgetBinding[] {
	const lockedIds = getLockedWidgetIds(isPro, bindings);
	return bindings.filter(({ widgetId }) => !lockedIds.includes(widgetId));
}

/** Whether a card may be bound to `widgetId`, or to a new widget when it is null. */
export function canBindWidget(
	isPro: boolean,
	bindings: WidgetBinding[],
	widgetId: number | null,
): boolean {
	const existingBinding = bindings.find((binding) => binding.widgetId === widgetId);
	if (existingBinding) {
		return !getLockedWidgetIds(isPro, bindings).includes(existingBinding.widgetId);
	}
	return isPro || bindings.length < FREE_WIDGET_LIMIT;
}
