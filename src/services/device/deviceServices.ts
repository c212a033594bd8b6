import { loadCodeWidgetModule } from "@modules/code-widget";
import { emptyAdSlot } from "../adSlot";
import type { AppServices } from "../appServices";
import { unavailableBilling } from "../billing";
import { createDeviceBrightness } from "./brightness";
import { deviceClipboard } from "./clipboard";
import { deviceFiles } from "./files";
import { deviceIncomingShares } from "./incomingShares";
import { devicePrinter } from "./printer";
import { deviceScanner } from "./scanner";
import { deviceSharing } from "./sharing";
import { createDeviceStorages } from "./storage";
import { deviceSystem } from "./system";

/**
 * Metro evaluates an import on first use. Each service therefore refers to its library only inside
 * functions, so that a widget tap waits for none of them.
 */
export function createDeviceServices(): AppServices {
	return {
		...createDeviceStorages(),
		widgetHost: loadCodeWidgetModule(),
		brightness: createDeviceBrightness(),
		sharing: deviceSharing,
		scanner: deviceScanner,
		files: deviceFiles,
		incomingShares: deviceIncomingShares,
		printer: devicePrinter,
		clipboard: deviceClipboard,
		system: deviceSystem,
		billing: unavailableBilling,
		adSlot: emptyAdSlot,
	};
}
