import { type Card, getCaption } from "../cards/card";
import { getLockedWidgetIds } from "../entitlement/limits";
import type { CodeSymbol } from "../symbols/symbol";
import type { WidgetBinding } from "./binding";

export const SNAPSHOT_VERSION = 1;

export type WidgetCode = {
	cardId: string;
	fgColor: string;
	bgColor: string;
	/** The text under a barcode; null for a QR code. */
	caption: string | null;
	symbol: CodeSymbol;
};

export type WidgetEntry = {
	widgetId: number;
	state: "code" | "deleted" | "locked";
	/** The card's name in the "code" state, otherwise the message for the state. */
	text: string;
	isTransparent: boolean;
	/** Null unless `state` is "code". */
	code: WidgetCode | null;
};

/** Everything that the Kotlin module needs to draw the widgets. SnapshotParser.kt reads it. */
export type WidgetSnapshot = { version: number; widgets: WidgetEntry[] };

export type StateMessages = { deleted: string; locked: string };

type SnapshotSource = {
	cards: Card[];
	bindings: WidgetBinding[];
	isPro: boolean;
	messages: StateMessages;
};

export function createWidgetCode(card: Card): WidgetCode {
	const { id, fgColor, bgColor, symbol } = card;
	return { cardId: id, fgColor, bgColor, caption: getCaption(card), symbol };
}

export function createWidgetSnapshot(source: SnapshotSource): WidgetSnapshot {
	const { cards, bindings, isPro, messages } = source;
	const lockedWidgetIds = getLockedWidgetIds(isPro, bindings);
	const widgets = bindings.map(({ widgetId, cardId, transparent }): WidgetEntry => {
		const entry = { widgetId, isTransparent: transparent, code: null };
		if (lockedWidgetIds.includes(widgetId)) {
			return { ...entry, state: "locked", text: messages.locked };
		}
		const card = cards.find(({ id }) => id === cardId);
		if (!card) return { ...entry, state: "deleted", text: messages.deleted };
		return { ...entry, state: "code", text: card.name, code: createWidgetCode(card) };
	});
	return { version: SNAPSHOT_VERSION, widgets };
}
