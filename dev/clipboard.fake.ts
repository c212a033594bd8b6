import type { Clipboard } from "@/services/appServices";
import type { DevStore } from "./devStore";

/** A browser's clipboard has no sensitive flag, so the flag is recorded in `devStore`. */
export function createBrowserClipboard(devStore: DevStore): Clipboard {
	return {
		readText: () => navigator.clipboard.readText(),
		async writeText(text, { isSensitive }) {
			await navigator.clipboard.writeText(text);
			devStore.setState({ isClipboardSensitive: isSensitive });
		},
	};
}
