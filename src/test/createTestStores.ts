import { createFakeBilling } from "../../dev/billing.fake";
import { createFallibleStorage } from "../../dev/device.fake";
import { createDevStore } from "../../dev/devStore";
import { createFakeLauncher } from "../../dev/launcher.fake";
import type { WidgetSnapshot } from "../domain/widgets/snapshot";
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
	const services = {
		storage: createFallibleStorage(createMemoryStorage(values), devStore),
		replicaStorage: createFallibleStorage(createMemoryStorage(replicaValues), devStore),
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
	};
}
