import type { Shortcut } from "@modules/code-widget";
import { getInitials } from "@/domain/cards/cardName";
import type { Card } from "@/domain/cards/cardSchema";
import { getContrastingColor } from "@/domain/colors";
import type { WidgetHost } from "@/services/appServices";

/** Launchers show four shortcuts, and one is "Scan a code". */
const CARD_SHORTCUT_COUNT = 3;

type ShortcutSyncOptions = {
	host: WidgetHost;
	/** The most recently shown card comes first. */
	listRecentCardIds(): string[];
	findCard(id: string): Card | undefined;
	/** Whether the host's shortcuts must be left as they are. */
	isReadOnly(): boolean;
};

function createShortcut({ id, name, accentColor }: Card): Shortcut {
	const textColor = getContrastingColor(accentColor);
	return { cardId: id, name, initials: getInitials(name), accentColor, textColor };
}

/**
 * Returns a function that updates the app's shortcuts, and their copies on the home screen, unless
 * the host already has them.
 */
export function createShortcutSync(options: ShortcutSyncOptions): () => Promise<void> {
	const { host, listRecentCardIds, findCard, isReadOnly } = options;
	let publishedJson: string | null = null;

	/** Skips the cards that are missing, and looks up no more cards than it needs. */
	function createShortcuts(cardIds: string[], maxCount = cardIds.length): Shortcut[] {
		const shortcuts: Shortcut[] = [];
		for (const cardId of cardIds) {
			if (shortcuts.length === maxCount) break;
			const card = findCard(cardId);
			if (card) shortcuts.push(createShortcut(card));
		}
		return shortcuts;
	}

	return async () => {
		if (isReadOnly()) return;
		try {
			const pinnedShortcuts = createShortcuts(await host.getPinnedShortcutCardIds());
			const shortcuts = createShortcuts(listRecentCardIds(), CARD_SHORTCUT_COUNT);
			const json = JSON.stringify({ shortcuts, pinnedShortcuts });
			if (json === publishedJson) return;
			publishedJson = json;
			await Promise.all([
				host.updatePinnedShortcuts(pinnedShortcuts),
				host.setShortcuts(shortcuts),
			]);
		} catch {
			// The next change or return to the foreground tries again.
			publishedJson = null;
		}
	};
}
