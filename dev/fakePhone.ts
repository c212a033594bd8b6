import type { AppServices, IncomingFile, System } from "@/services/appServices";
import { createFakeAdSlot } from "./ad.fake";
import { createFakeBilling } from "./billing.fake";
import {
	createFakeBrightness,
	createFakeIncomingShares,
	createFakePrinter,
	createFakeSharing,
	createFakeSystem,
	createFallibleStorage,
} from "./device.fake";
import type { DevStore } from "./devStore";
import { createFakeLauncher } from "./launcher.fake";
import { createFakeScanner, type ImageDecoder } from "./scanner.fake";

/** What a browser and Jest each provide in their own way. */
type Platform = Pick<AppServices, "storage" | "replicaStorage" | "files" | "clipboard"> &
	Pick<System, "getLanguageCodes" | "getRegionCode" | "createUuid"> & {
		decodeImage?: ImageDecoder;
	};

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Every service as a fake, with the controls that a user has outside the app. */
export function createFakePhone(devStore: DevStore, platform: Platform) {
	const { storage, replicaStorage, files, clipboard, decodeImage, ...systemPlatform } = platform;
	const launcher = createFakeLauncher(devStore);
	const system = createFakeSystem(devStore, systemPlatform);
	const incomingShares = createFakeIncomingShares(devStore);
	const services: AppServices = {
		storage: createFallibleStorage(storage, devStore),
		replicaStorage: createFallibleStorage(replicaStorage, devStore),
		widgetHost: launcher.host,
		brightness: createFakeBrightness(devStore),
		sharing: createFakeSharing(devStore),
		scanner: createFakeScanner(devStore, files, decodeImage),
		printer: createFakePrinter(devStore),
		billing: createFakeBilling(devStore),
		adSlot: createFakeAdSlot(devStore),
		incomingShares,
		system,
		files,
		clipboard,
	};
	return {
		devStore,
		services,
		launcher,
		pressBack: system.pressBack,
		shareText: (text: string) => incomingShares.deliverShare({ kind: "text", text }),
		shareFile: (file: IncomingFile) =>
			incomingShares.deliverShare({ kind: "file", open: async () => file }),
	};
}
