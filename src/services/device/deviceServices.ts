import { loadCodeWidgetModule } from "@modules/code-widget";
import { emptyAdSlot } from "../adSlot";
import type { AppServices } from "../appServices";
import { unavailableBilling } from "../billing";
import { createDeviceBrightness } from "./brightness";
import { deviceClipboard } from "./clipboard";
import { deviceSharing } from "./sharing";
import { createDeviceStorages } from "./storage";
import { deviceSystem } from "./system";

export function createDeviceServices(): AppServices {
	return {
		...createDeviceStorages(),
		widgetHost: loadCodeWidgetModule(),
		brightness: createDeviceBrightness(),
		sharing: deviceSharing,
		clipboard: deviceClipboard,
		system: deviceSystem,
		billing: unavailableBilling,
		adSlot: emptyAdSlot,
		// Evaluated on first use, so that a widget tap does not wait for them.
		get scanner() {
			return (require("./scanner") as typeof import("./scanner")).deviceScanner;
		},
		get files() {
			return (require("./files") as typeof import("./files")).deviceFiles;
		},
	};
}
