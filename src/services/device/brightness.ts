import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Brightness } from "../appServices";

const KEEP_AWAKE_TAG = "card-viewer";

/** The calls reject when there is no Activity. The code is still shown, so that is not reported. */
function applyOverride(isActive: boolean): Promise<unknown> {
	return Promise.allSettled(
		isActive
			? [setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]
			: // Clear the window override: writing a saved value back would disable adaptive brightness.
				[restoreSystemBrightnessAsync(), deactivateKeepAwake(KEEP_AWAKE_TAG)],
	);
}

export function createDeviceBrightness(): Brightness {
	let holderCount = 0;
	let pendingCalls: Promise<unknown> = Promise.resolve();

	// The calls run in sequence, so that a release cannot overtake a pending acquisition.
	function changeHolderCount(change: number): void {
		holderCount += change;
		pendingCalls = pendingCalls.then(() => applyOverride(holderCount > 0));
	}

	return {
		acquireMaximum() {
			changeHolderCount(1);
			return () => changeHolderCount(-1);
		},
	};
}
