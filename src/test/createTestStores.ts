import { createFakeBilling } from "../../dev/billing.fake";
import { createFallibleStorage } from "../../dev/device.fake";
import { createDevStore } from "../../dev/devStore";
import { createFakeLauncher } from "../../dev/launcher.fake";
import type { WidgetSnapshot } from "../domain/widgets/snapshot";
import type { KeyValueStorage } from "../services/appServices";
import type { Billing } from "../services/billing";
import { createAppStores } from "../stores/appStores";
import { createDevState, createStorageValues, type InitialData } from "./initialData";
import { createMemoryStorage } from "./memoryStorage";

/** The real stores over in-memory storage and the fake launcher, without React. */
export function createTestStores(data: InitialData = {}, billing?: Billing) {
	const { values, replicaValues } = createStorageValues(data);
	const devStore = createDevStore(createMemoryStorage());
	devStore.setState(createDevState(data));
	const launcher = createFakeLauncher(devStore);
	let remainingWriteCount = Number.POSITIVE_INFINITY;

	/** Lets `writeCount` more writes succeed in the two files together, and fails the later ones. */
	function fillDiskAfter(writeCount: number): void {
		remainingWriteCount = writeCount;
		if (devStore.getState().isDiskFull !== (writeCount === 0)) {
			devStore.setState({ isDiskFull: writeCount === 0 });
		}
	}

	function createFile(fileValues: Record<string, string>): KeyValueStorage {
		const file = createFallibleStorage(createMemoryStorage(fileValues), devStore);
		return {
			...file,
			set(key, value) {
				file.set(key, value);
				fillDiskAfter(remainingWriteCount - 1);
			},
		};
	}

	const services = {
		storage: createFile(values),
		replicaStorage: createFile(replicaValues),
		widgetHost: launcher.host,
		billing: billing ?? createFakeBilling(devStore),
	};
	/** Loads new stores from the same storage, as a new process does. */
	const restartStores = () => createAppStores(services);
	const readSnapshot = (): WidgetSnapshot => JSON.parse(devStore.getState().snapshotJson ?? "null");
	return {
		...restartStores(),
		values,
		replicaValues,
		devStore,
		launcher,
		restartStores,
		readSnapshot,
		fillDiskAfter,
		freeDisk: () => fillDiskAfter(Number.POSITIVE_INFINITY),
	};
}
