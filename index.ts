import { setOptions as setSplashOptions } from "expo-splash-screen";
import { registerRoots } from "@/app/registerRoots";
import { createDeviceServices } from "@/services/device/deviceServices";

// The default fade would cover a tapped widget's code for 400 ms. This reaches only a MainActivity
// that already exists; from Android 12, CodeWidgetPackage.kt removes the fade from every one.
setSplashOptions({ duration: 0 });

registerRoots(createDeviceServices());
