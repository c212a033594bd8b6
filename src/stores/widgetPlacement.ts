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
	/** Writes the snapshot of `bindings`. Resolves to false if the host fails. */
	drawBindings(bindings: WidgetBinding[]): Promise<boolean>;
	onPinNotSaved(): void;
};

/** The changes to the home screen that the user asks for, each applied in full or not at all. */
export function createWidgetPlacement(options: WidgetPlacementOptions) {
	const { host, bindingStore, drawBindings, onPinNotSaved } = options;
	const { planBindings, bindWidget, replaceBindings, canBind } = bindingStore.getState();
	const getBindings = () => bindingStore.getState().bindings;
	let pendingPin: WidgetChoice | null = null;

	/**
	 * Stores a change only after it has been drawn. After a failure the user may cancel, and the
	 * change must not apply later, even if the disk is too full to undo a write.
	 */
	async function changeBindings(
		plannedBindings: WidgetBinding[],
		storeChange: () => SaveResult,
	): Promise<WidgetResult> {
		const result = (await drawBindings(plannedBindings)) ? storeChange() : "hostFailed";
		if (result !== "saved") await drawBindings(getBindings());
		return result;
	}

	return {
		/** Binds a widget and waits until it is drawn. */
		async configureWidget(widgetId: number, choice: WidgetChoice): Promise<WidgetResult> {
			const binding = { ...choice, widgetId };
			const plannedBindings = planBindings(binding);
			if (!plannedBindings) return "limitReached";
			return changeBindings(plannedBindings, () => bindWidget(binding));
		},

		resetWidgets: () => changeBindings([], () => replaceBindings([])),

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
