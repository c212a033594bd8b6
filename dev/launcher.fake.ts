import type { CodeWidgetEvents, LaunchRequest, Shortcut } from "@modules/code-widget";
import type { WidgetEntry, WidgetSnapshot } from "@/domain/widgets/snapshot";
import type { WidgetSize } from "@/domain/widgets/widgetSize";
import type { WidgetHost } from "@/services/appServices";
import type { DevStore } from "./devStore";

type PinnedShortcut = Shortcut & { isEnabled: boolean };

export function findWidgetEntry(
	snapshotJson: string | null,
	widgetId: number,
): WidgetEntry | undefined {
	const snapshot: WidgetSnapshot | null = JSON.parse(snapshotJson ?? "null");
	return snapshot?.widgets.find((entry) => entry.widgetId === widgetId);
}

/** Stands in for the Kotlin module (`host`) and for what the user does on the home screen. */
export function createFakeLauncher(devStore: DevStore) {
	const { getState, setState } = devStore;
	const listeners = new Set<{
		name: keyof CodeWidgetEvents;
		listener(event: { widgetId: number }): void;
	}>();
	let sessionCount = 0;
	let launchRequest: LaunchRequest | null = null;
	let pinnedShortcuts: PinnedShortcut[] = [];

	function emitEvent(name: keyof CodeWidgetEvents, widgetId = 0): void {
		for (const entry of listeners) if (entry.name === name) entry.listener({ widgetId });
	}

	function allocateWidget(size: WidgetSize): number {
		const { widgets, nextWidgetId: widgetId } = getState();
		setState({ widgets: [...widgets, { widgetId, size }], nextWidgetId: widgetId + 1 });
		return widgetId;
	}

	function removeWidget(widgetId: number): void {
		setState({ widgets: getState().widgets.filter((widget) => widget.widgetId !== widgetId) });
		emitEvent("onWidgetsRemoved", widgetId);
	}

	function openConfiguration(widgetId: number, size: WidgetSize, isPlacement = false): void {
		const sessionId = `session-${++sessionCount}`;
		setState({
			foreground: "configuration",
			configuration: { widgetId, sessionId, size, width: 0, height: 0, isPlacement },
		});
	}

	function launchApp(request: LaunchRequest): void {
		launchRequest = request;
		emitEvent("onLaunchRequest");
		setState({ foreground: "app" });
	}

	function tapWidget(widgetId: number, size: WidgetSize): void {
		const code = findWidgetEntry(getState().snapshotJson, widgetId)?.code;
		if (code) launchApp({ kind: "card", cardId: code.cardId });
		else openConfiguration(widgetId, size);
	}

	function pinShortcut(shortcut: Shortcut): void {
		pinnedShortcuts = [...pinnedShortcuts, { ...shortcut, isEnabled: true }];
	}

	function throwIfFailing(): void {
		if (getState().isWidgetHostFailing) throw new Error("isWidgetHostFailing is true");
	}

	const host: WidgetHost = {
		async writeSnapshot(snapshotJson) {
			throwIfFailing();
			setState({ snapshotJson });
		},
		getPlacedWidgetIds() {
			throwIfFailing();
			return getState().widgets.map(({ widgetId }) => widgetId);
		},
		async finishConfiguration(sessionId, isConfirmed) {
			const { configuration } = getState();
			if (configuration?.sessionId !== sessionId) return;
			setState({ foreground: "launcher", configuration: null });
			if (configuration.isPlacement && !isConfirmed) removeWidget(configuration.widgetId);
		},
		isConfigurationResumed(sessionId) {
			const { foreground, configuration } = getState();
			return (
				foreground === "configuration" &&
				(sessionId === null || sessionId === configuration?.sessionId)
			);
		},
		consumeLaunchRequest() {
			const request = launchRequest;
			launchRequest = null;
			return request;
		},
		async setShortcuts(shortcuts) {
			throwIfFailing();
			setState({ shortcuts });
		},
		getPinnedShortcutCardIds: async () => pinnedShortcuts.map(({ cardId }) => cardId),
		async updatePinnedShortcuts(shortcuts) {
			throwIfFailing();
			pinnedShortcuts = pinnedShortcuts.map((pinned) => {
				const shortcut = shortcuts.find(({ cardId }) => cardId === pinned.cardId);
				return { ...pinned, ...shortcut, isEnabled: shortcut !== undefined };
			});
		},
		moveTaskToBack: async () => setState({ foreground: "launcher" }),
		isPinSupported: () => getState().isPinSupported,
		async requestPinWidget(size) {
			if (!getState().isPinSupported) return false;
			emitEvent("onWidgetPinned", allocateWidget(size));
			return true;
		},
		addListener(name, listener) {
			const entry = { name, listener };
			listeners.add(entry);
			return { remove: () => listeners.delete(entry) };
		},
	};

	return {
		host,
		placeWidget: (size: WidgetSize) => openConfiguration(allocateWidget(size), size, true),
		openConfiguration,
		tapWidget,
		removeWidget,
		tapShortcut: launchApp,
		pinShortcut,
		getPinnedShortcuts: () => pinnedShortcuts,
	};
}
