import type {
	Brightness,
	IncomingShare,
	IncomingShares,
	KeyValueStorage,
	Printer,
	Sharing,
	System,
} from "@/services/appServices";
import type { DevStore } from "./devStore";

/** Fails every write while the development panel's "Disk full" is on. */
export function createFallibleStorage(
	storage: KeyValueStorage,
	devStore: DevStore,
): KeyValueStorage {
	function throwIfDiskFull(): void {
		if (devStore.getState().isDiskFull) throw new Error("isDiskFull is true");
	}
	return {
		getString: (key) => storage.getString(key),
		set(key, value) {
			throwIfDiskFull();
			storage.set(key, value);
		},
		remove(key) {
			throwIfDiskFull();
			storage.remove(key);
		},
	};
}

export function createFakeBrightness(devStore: DevStore): Brightness {
	const changeHolderCount = (change: number) =>
		devStore.setState((state) => ({ brightnessHolderCount: state.brightnessHolderCount + change }));
	return {
		acquireMaximum() {
			changeHolderCount(1);
			return () => changeHolderCount(-1);
		},
	};
}

export function createFakeSharing(devStore: DevStore): Sharing {
	return {
		async sharePng(fileName, base64) {
			const { isSharingFailing, sharedImage } = devStore.getState();
			if (isSharingFailing) throw new Error("isSharingFailing is true");
			if (sharedImage) throw new Error("a share is already pending");
			await new Promise<void>((close) =>
				devStore.setState({ sharedImage: { fileName, base64, close } }),
			);
			devStore.setState({ sharedImage: null });
		},
		deleteSharedFiles: async () => devStore.setState({ sharedImage: null }),
	};
}

/** Like Android's, it resolves as soon as the dialog is open. */
export function createFakePrinter(devStore: DevStore): Printer {
	return { printHtml: async (printedHtml) => devStore.setState({ printedHtml }) };
}

type FakeIncomingShares = IncomingShares & { deliverShare(share: IncomingShare): void };

export function createFakeIncomingShares(devStore: DevStore): FakeIncomingShares {
	const listeners = new Set<() => void>();
	let pendingShare: IncomingShare | null = null;
	return {
		deliverShare(share) {
			pendingShare = share;
			for (const listener of listeners) listener();
			devStore.setState({ foreground: "app" });
		},
		consumeShare() {
			const share = pendingShare;
			pendingShare = null;
			return share;
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}

export type FakeSystem = System & { pressBack(): void };

export function createFakeSystem(
	devStore: DevStore,
	platform: Pick<System, "getLanguageCodes" | "getRegionCode" | "createUuid">,
): FakeSystem {
	let backHandlers: (() => boolean)[] = [];
	const showLauncher = () => devStore.setState({ foreground: "launcher" });
	return {
		...platform,
		isForeground: () => devStore.getState().foreground !== "launcher",
		subscribeToForeground: (listener) =>
			devStore.subscribe(
				(state, previous) => state.foreground !== previous.foreground && listener(),
			),
		subscribeToBack(handler) {
			backHandlers = [handler, ...backHandlers];
			return () => {
				backHandlers = backHandlers.filter((other) => other !== handler);
			};
		},
		pressBack() {
			if (!backHandlers.some((handler) => handler())) showLauncher();
		},
		openAppSettings: showLauncher,
		// A browser has no native surfaces and no haptics.
		applyTheme() {},
		playHaptic() {},
	};
}
