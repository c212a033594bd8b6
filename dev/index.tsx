// The browser's entry. The camera libraries cannot be bundled for it, so Android has its own.
import { dir } from "i18next";
import { createMMKV } from "react-native-mmkv";
import { registerRoots } from "@/app/registerRoots";
import { selectLanguage } from "@/i18n/createI18n";
import { createDeviceStorages } from "@/services/device/storage";
import { deviceSystem } from "@/services/device/system";
import { BrowserRoot } from "./BrowserRoot";
import { decodeImageInBrowser } from "./browserDecoder";
import { measureFrameOnResize, simulateTextSettings } from "./browserDisplay";
import { createBrowserClipboard } from "./clipboard.fake";
import { createDevStore } from "./devStore";
import { createFakePhone } from "./fakePhone";
import { createBrowserFiles } from "./files.fake";

const devStore = createDevStore(createMMKV({ id: "dev" }));

const phone = createFakePhone(devStore, {
	...createDeviceStorages(),
	files: createBrowserFiles(devStore),
	clipboard: createBrowserClipboard(devStore),
	decodeImage: decodeImageInBrowser,
	getLanguageCodes: deviceSystem.getLanguageCodes,
	getRegionCode: deviceSystem.getRegionCode,
	createUuid: deviceSystem.createUuid,
});

const isRightToLeft = dir(selectLanguage(deviceSystem.getLanguageCodes())) === "rtl";
simulateTextSettings(devStore.getState().fontScale, isRightToLeft);
measureFrameOnResize();

registerRoots(phone.services, ({ runtime }) => <BrowserRoot runtime={runtime} phone={phone} />);
