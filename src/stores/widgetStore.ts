import type { StoreApi } from "zustand/vanilla";
import { createStore } from "zustand/vanilla";
import type { WidgetBinding } from "@/domain/widgets/binding";
import type { WidgetSnapshot } from "@/domain/widgets/snapshot";
import type { WidgetHost } from "@/services/appServices";
import type { BindingState } from "./bindingStore";
import type { SaveResult } from "./cardStore";

export type WidgetChoice = Omit<WidgetBinding, "widgetId" | "createdAt">;

export type PinResult = "requested" | "limitReached" | "unsupported";

export type WidgetState = {
	/** The home screen may be out of date. */
	hasWriteFailed: boolean;
	/** Writes the snapshot unless the host already has it. Resolves to whether the host has it. */
	syncSnapshot(): Promise<boolean>;
	/** Binds a widget and waits until it is drawn. */
	configureWidget(widgetId: number, choice: WidgetChoice): Promise<SaveResult>;
	requestPin(choice: WidgetChoice): Promise<PinResult>;
	/** Binds the widget that the launcher placed for the latest `requestPin`. */
	completePin(widgetId: number): void;
};

type WidgetStoreOptions = {
	host: WidgetHost;
	bindingStore: StoreApi<BindingState>;
	createSnapshot(): WidgetSnapshot;
};

/** The app's side of the home screen: it keeps the host's snapshot current and places widgets. */
export function createWidgetStore({ host, bindingStore, createSnapshot }: WidgetStoreOptions) {
	let latestWrite: { json: string; result: Promise<boolean> } | null = null;
	let pendingPin: WidgetChoice | null = null;

	async function writeSnapshot(json: string): Promise<boolean> {
		try {
			await host.writeSnapshot(json);
			return true;
		} catch {
			return false;
		}
	}

	function isBound(widgetId: number): boolean {
		return bindingStore.getState().bindings.some((binding) => binding.widgetId === widgetId);
	}

	return createStore<WidgetState>((set, get) => ({
		hasWriteFailed: false,
		// Never debounce this: timers stop while the app is in the background.
		async syncSnapshot() {
			const json = JSON.stringify(createSnapshot());
			const write =
				latestWrite?.json === json ? latestWrite : { json, result: writeSnapshot(json) };
			latestWrite = write;
			const isWritten = await write.result;
			if (latestWrite === write) {
				if (!isWritten) latestWrite = null;
				set({ hasWriteFailed: !isWritten });
			}
			return isWritten;
		},
		async configureWidget(widgetId, choice) {
			const { bindWidget, unbindWidget } = bindingStore.getState();
			const wasBound = isBound(widgetId);
			const result = bindWidget({ ...choice, widgetId });
			if (result !== "saved" || (await get().syncSnapshot())) return result;
			// The user may now cancel, and a cancelled placement must not count towards the limit.
			if (!wasBound) unbindWidget(widgetId);
			return "writeFailed";
		},
		async requestPin(choice) {
			if (!bindingStore.getState().canBind(null)) return "limitReached";
			pendingPin = choice;
			const isRequested = await host.requestPinWidget(choice.size).catch(() => false);
			return isRequested ? "requested" : "unsupported";
		},
		completePin(widgetId) {
			// Some launchers run the configuration Activity first, and its choice takes precedence.
			if (pendingPin && !isBound(widgetId)) {
				bindingStore.getState().bindWidget({ ...pendingPin, widgetId });
			}
			pendingPin = null;
		},
	}));
}
