import type { DevState } from "../../dev/devStore";
import type { Card } from "../domain/cards/cardSchema";
import type { Draft } from "../domain/cards/draft";
import { DEFAULT_SETTINGS, type Settings } from "../domain/settings";
import type { WidgetBinding } from "../domain/widgets/binding";
import { serializeText } from "../stores/storage/storedText";
import { PRO_ENTITLEMENT } from "./fixtures";

/** The state of the phone before the app starts. */
export type InitialData = {
	cards?: Card[];
	/** Their widgets are placed on the fake home screen. */
	bindings?: WidgetBinding[];
	drafts?: Draft[];
	isPro?: boolean;
	settings?: Partial<Settings>;
	/** Raw values by storage key, which override the fields above and have no replica. */
	storage?: Record<string, string>;
	dev?: Partial<DevState>;
};

function serializeRecords(version: number, records: object[] | undefined): string | undefined {
	return records && serializeText({ version, revision: 1 }, records, []);
}

function omitUndefined(values: Record<string, string | undefined>): Record<string, string> {
	return Object.fromEntries(
		Object.entries(values).flatMap(([key, text]) => (text === undefined ? [] : [[key, text]])),
	);
}

/** The contents of the two storage files, as the current release writes them. */
export function createStorageValues({
	cards,
	bindings,
	drafts,
	settings,
	isPro,
	storage = {},
}: InitialData) {
	const replicatedValues = omitUndefined({
		cards: "cards" in storage ? undefined : serializeRecords(2, cards),
		settings:
			"settings" in storage
				? undefined
				: serializeRecords(1, settings && [{ ...DEFAULT_SETTINGS, ...settings }]),
	});
	const values = omitUndefined({
		...replicatedValues,
		bindings: serializeRecords(1, bindings),
		drafts: serializeRecords(2, drafts),
		entitlement: serializeRecords(1, isPro ? [PRO_ENTITLEMENT] : undefined),
		...storage,
	});
	return { values, replicaValues: replicatedValues };
}

/** The records in the text of a storage key. */
export function readStoredRecords(text: string) {
	const { entries }: { entries: { record?: Card }[] } = JSON.parse(text);
	return entries.flatMap(({ record }) => record ?? []);
}

export function createDevState({
	bindings = [],
	isPro = false,
	dev,
}: InitialData): Partial<DevState> {
	const widgets = bindings.map(({ widgetId, size }) => ({ widgetId, size }));
	return { widgets, nextWidgetId: bindings.length + 1, ownsPro: isPro, ...dev };
}
