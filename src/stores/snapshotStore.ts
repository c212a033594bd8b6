import { createStore } from "zustand/vanilla";
import type { WidgetBinding } from "@/domain/widgets/binding";
import type { WidgetSnapshot } from "@/domain/widgets/snapshot";
import type { WidgetHost } from "@/services/appServices";

export type SnapshotState = {
	/** The home screen may be out of date. */
	hasWriteFailed: boolean;
	/** Writes the snapshot unless the host already has it. Resolves to false if that fails. */
	syncSnapshot(): Promise<boolean>;
	/** Like `syncSnapshot`, for `bindings` that need not be the stored ones. */
	drawBindings(bindings: WidgetBinding[]): Promise<boolean>;
};

type SnapshotStoreOptions = {
	host: WidgetHost;
	getBindings(): WidgetBinding[];
	/** Returns null when the host's snapshot must be left as it is. */
	createSnapshot(bindings: WidgetBinding[]): WidgetSnapshot | null;
};

export function createSnapshotStore({ host, getBindings, createSnapshot }: SnapshotStoreOptions) {
	let latestWrite: { json: string; result: Promise<boolean> } | null = null;

	async function writeSnapshot(json: string): Promise<boolean> {
		try {
			await host.writeSnapshot(json);
			return true;
		} catch {
			return false;
		}
	}

	return createStore<SnapshotState>((set, get) => ({
		hasWriteFailed: false,
		// Never debounce this: timers stop while the app is in the background.
		syncSnapshot: () => get().drawBindings(getBindings()),
		async drawBindings(bindings) {
			const snapshot = createSnapshot(bindings);
			if (!snapshot) return true;
			const json = JSON.stringify(snapshot);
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
	}));
}
