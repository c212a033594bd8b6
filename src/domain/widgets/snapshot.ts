import { getInitials } from "../cards/cardName";
import type { Card } from "../cards/cardSchema";
import { type CardIcon, getBarcodeNumber, getCardIcon } from "../cards/description";
import { calculateContrast, getContrastingColor, MIN_TEXT_CONTRAST } from "../colors";
import { getLockedWidgetIds } from "../entitlement/limits";
import type { CodeSymbol } from "../symbols/symbol";
import { getFirstLine } from "../text";
import type { WidgetBinding } from "./binding";

export const SNAPSHOT_VERSION = 2;

export type WidgetCode = {
	cardId: string;
	fgColor: string;
	bgColor: string;
	/** For the name and the caption on `bgColor`. */
	labelColor: string;
	/** The number under a linear or stacked code. */
	caption: string | null;
	symbol: CodeSymbol;
	/** Shown where the code cannot be drawn. */
	cover: { initials: string; icon: CardIcon; accentColor: string; textColor: string };
};

/** `text` is the card's name. */
export type CodeEntry = { state: "code"; text: string; isTransparent: boolean; code: WidgetCode };

export type WidgetEntry = CodeEntry | { state: "deleted" | "locked"; code: null };

/** Everything that the Kotlin module needs to draw the widgets. SnapshotParser.kt reads it. */
export type WidgetSnapshot = { version: number; widgets: (WidgetEntry & { widgetId: number })[] };

type SnapshotSource = { cards: Card[]; bindings: WidgetBinding[]; isPro: boolean };

function getCaption(card: Card): string | null {
	if (card.symbol.kind === "matrix") return null;
	return getFirstLine(card.printedNumber ?? getBarcodeNumber(card) ?? "") || null;
}

export function createWidgetEntry(card: Card, isTransparent: boolean): CodeEntry {
	const { id, name, fgColor, bgColor, accentColor, symbol } = card;
	const isLegible = calculateContrast(fgColor, bgColor) >= MIN_TEXT_CONTRAST;
	const code = {
		cardId: id,
		fgColor,
		bgColor,
		labelColor: isLegible ? fgColor : getContrastingColor(bgColor),
		caption: getCaption(card),
		symbol,
		cover: {
			initials: getInitials(name),
			icon: getCardIcon(card),
			accentColor,
			textColor: getContrastingColor(accentColor),
		},
	};
	return { state: "code", text: name, isTransparent, code };
}

export function createWidgetSnapshot({ cards, bindings, isPro }: SnapshotSource): WidgetSnapshot {
	const lockedWidgetIds = getLockedWidgetIds(isPro, bindings);

	function createEntry({ widgetId, cardId, transparent }: WidgetBinding): WidgetEntry {
		if (lockedWidgetIds.includes(widgetId)) return { state: "locked", code: null };
		const card = cards.find(({ id }) => id === cardId);
		return card ? createWidgetEntry(card, transparent) : { state: "deleted", code: null };
	}

	const widgets = bindings.map((binding) => ({
		widgetId: binding.widgetId,
		...createEntry(binding),
	}));
	return { version: SNAPSHOT_VERSION, widgets };
}
