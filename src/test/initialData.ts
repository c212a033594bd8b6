import type { DevState } from "../../dev/devStore";
import type { Card } from "../domain/cards/card";
import type { Settings } from "../domain/settings";
import type { WidgetBinding } from "../domain/widgets/binding";
import { PRO_ENTITLEMENT } from "./fixtures";

/** The state of the phone before the app starts. */
export type InitialData = {
	cards?: Card[];
	/** Their widgets are placed on the fake home screen. */
	bindings?: WidgetBinding[];
	isPro?: boolean;
	settings?: Partial<Settings>;
	/** Raw values by storage key, which override the fields above. */
	storage?: Record<string, string>;
	dev?: Partial<DevState>;
};

export function createStorageValues(data: InitialData): Record<string, string> {
	const { cards, bindings, settings, isPro, storage } = data;
	const values = { cards, bindings, settings, entitlement: isPro ? PRO_ENTITLEMENT : undefined };
	const entries = Object.entries(values).filter(([, value]) => value !== undefined);
	return {
		...Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
		...storage,
	};
}

export function createDevState({
	bindings = [],
	isPro = false,
	dev,
}: InitialData): Partial<DevState> {
	const widgets = bindings.map(({ widgetId, size }) => ({ widgetId, size }));
	return { widgets, nextWidgetId: bindings.length + 1, ownsPro: isPro, ...dev };
}
