import type { StoreApi } from "zustand/vanilla";
import type { WidgetBinding } from "@/domain/widgets/binding";
import type { WidgetHost } from "@/services/appServices";
import type { BindingState } from "./bindingStore";
import type { SaveResult } from "./cardStore";

export type WidgetChoice = Omit<WidgetBinding, "widgetId" | "createdAt">;

/** Unless the result is "saved", the bindings are as they were. */
export type WidgetResult = SaveResult | "hostFailed";

export type PinResult = Exclude<SaveResult, "saved"> | "requested" | "unsupported";

type WidgetPlacementOptions = {
	host: WidgetHost;
	bindingStore: StoreApi<BindingState>;
	syncSnapshot(): Promise<boolean>;
	onPinNotSaved(): void;
};

/** The changes to the home screen that the user asks for, each applied in full or not at all. */
export function createWidgetPlacement(options: WidgetPlacementOptions) {
	const { host, bindingStore, syncSnapshot, onPinNotSaved } = options;
	const { bindWidget, replaceBindings, canBind } = bindingStore.getState();
	const getBindings = () => bindingStore.getState().bindings;
	let pendingPin: WidgetChoice | null = null;

	/** Undoes a change that cannot be drawn: the user may now cancel, and it must not apply later. */
	async function changeBindings(applyChange: () => SaveResult): Promise<WidgetResult> {
		const previousBindings = getBindings();
		const result = applyChange();
		if (result !== "saved" || (await syncSnapshot())) return result;
		replaceBindings(previousBindings);
		return "hostFailed";
	}

	return {
		/** Binds a widget and waits until it is drawn. */
		configureWidget: (widgetId: number, choice: WidgetChoice) =>
			changeBindings(() => bindWidget({ ...choice, widgetId })),

		resetWidgets: () => changeBindings(() => replaceBindings([])),

		async requestPin(choice: WidgetChoice): Promise<PinResult> {
			if (!canBind(null)) return "limitReached";
			// The app cannot remove a widget that it fails to bind, so it first checks that it can write.
			const result = replaceBindings(getBindings());
			if (result !== "saved") return result;
			pendingPin = choice;
			const isRequested = await host.requestPinWidget(choice.size).catch(() => false);
			return isRequested ? "requested" : "unsupported";
		},

		/** Binds the widget that the launcher placed for the latest `requestPin`. */
		completePin(widgetId: number): void {
			const choice = pendingPin;
			pendingPin = null;
			// Some launchers run the configuration Activity first, and its choice takes precedence.
			if (!choice || getBindings().some((binding) => binding.widgetId === widgetId)) return;
			if (bindWidget({ ...choice, widgetId }) !== "saved") onPinNotSaved();
		},
	};
}
