// A development build has the real device services. Only the store and the ads are fakes.
import { createMMKV } from "react-native-mmkv";
import { MainRoot } from "@/app/MainRoot";
import { registerRoots } from "@/app/registerRoots";
import { createDeviceServices } from "@/services/device/deviceServices";
import { createFakeAdSlot } from "./ad.fake";
import { createFakeBilling } from "./billing.fake";
import { DevPanel } from "./DevPanel";
import { createDevStore } from "./devStore";

const devStore = createDevStore(createMMKV({ id: "dev" }));
const fakes = { billing: createFakeBilling(devStore), adSlot: createFakeAdSlot(devStore) };

registerRoots({ ...createDeviceServices(), ...fakes }, ({ runtime }) => (
	<>
		<MainRoot runtime={runtime} />
		<DevPanel devStore={devStore} />
	</>
));
