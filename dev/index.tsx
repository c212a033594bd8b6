import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { MainRoot } from "@/app/MainRoot";
import { registerRoots } from "@/app/registerRoots";
import { createDeviceServices } from "@/services/device/deviceServices";
import { createDeviceStorages } from "@/services/device/storage";
import { deviceSystem } from "@/services/device/system";
import { createFakeAdSlot } from "./ad.fake";
import { BrowserRoot } from "./BrowserRoot";
import { createFakeBilling } from "./billing.fake";
import { decodeImageInBrowser } from "./browserDecoder";
import { createBrowserClipboard } from "./clipboard.fake";
import { DevPanel } from "./DevPanel";
import { createDevStore } from "./devStore";
import { createFakePhone } from "./fakePhone";
import { createBrowserFiles } from "./files.fake";

const devStore = createDevStore(createMMKV({ id: "dev" }));

function startInBrowser(): void {
	const phone = createFakePhone(devStore, {
		...createDeviceStorages(),
		files: createBrowserFiles(devStore),
		clipboard: createBrowserClipboard(devStore),
		decodeImage: decodeImageInBrowser,
		getLanguageCodes: deviceSystem.getLanguageCodes,
		getRegionCode: deviceSystem.getRegionCode,
		createUuid: deviceSystem.createUuid,
	});
	registerRoots(phone.services, ({ runtime }) => <BrowserRoot runtime={runtime} phone={phone} />);
}

/** A development build has the real device services. Only the store and the ads are fakes. */
function startOnPhone(): void {
	const fakes = { billing: createFakeBilling(devStore), adSlot: createFakeAdSlot(devStore) };
	registerRoots({ ...createDeviceServices(), ...fakes }, ({ runtime }) => (
		<>
			<MainRoot runtime={runtime} />
			<DevPanel devStore={devStore} />
		</>
	));
}

if (Platform.OS === "web") startInBrowser();
else startOnPhone();
