import { registerRoots } from "@/app/registerRoots";
import { createDeviceServices } from "@/services/device/deviceServices";

registerRoots(createDeviceServices());
