import type { Shortcut } from "@modules/code-widget";
import { getInitials } from "@/domain/cards/cardName";
import type { Card } from "@/domain/cards/cardSchema";
import { getContrastingColor } from "@/domain/colors";
import type { WidgetHost } from "@/services/appServices";

/** Launchers show four shortcuts, and one is "Scan a code". */
const CARD_SHORTCUT_COUNT = 3;

type ShortcutSource = {
	/** The most recently shown card comes first. */
	listRecentCardIds(): string[];
	/** Returns the cards that exist, or null when the host's shortcuts must be left as they are. */
	findCards(cardIds: string[]): Card[] | null;
};

function createShortcut({ id, name, accentColor }: Card): Shortcut {
	const textColor = getContrastingColor(accentColor);
	return { cardId: id, name, initials: getInitials(name), accentColor, textColor };
}

/**
 * Returns a function that updates the app's shortcuts, and their copies on the home screen, unless
 * the host already has them.
 */
export function createShortcutSync(host: WidgetHost, source: ShortcutSource): () => Promise<void> {
	const createShortcuts = (cardIds: string[]) => source.findCards(cardIds)?.map(createShortcut);
	let publishedJson: string | null = null;

	return async () => {
		try {
			const pinnedShortcuts = createShortcuts(await host.getPinnedShortcutCardIds());
			const shortcuts = createShortcuts(source.listRecentCardIds().slice(0, CARD_SHORTCUT_COUNT));
			const json = JSON.stringify({ shortcuts, pinnedShortcuts });
			if (!shortcuts || !pinnedShortcuts || json === publishedJson) return;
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
