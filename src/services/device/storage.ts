import { createMMKV } from "react-native-mmkv";

/** By default, MMKV discards its whole file after a checksum error. */
const recoveryStrategy = "recover-on-error";

/** Each id is also the name of a file, to which the device transfer rules refer. */
export function createDeviceStorages() {
	return {
		storage: createMMKV({ id: "mmkv.default", recoveryStrategy }),
		replicaStorage: createMMKV({ id: "mmkv.replica", recoveryStrategy }),
	};
}
