import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceAppearance } from "./appearance";
import { deviceBackgroundTask } from "./backgroundTask";
import { storelessBilling } from "./billing";
import { deviceCamera } from "./camera";
import { disabledCrashReports } from "./crashReports";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { DeviceSignaturePad } from "./DeviceSignaturePad";
import { DeviceVideoPlayer } from "./DeviceVideoPlayer";
import { deviceDocumentPicker } from "./documentPicker";
import { deviceFiles } from "./files";
import { deviceGallery } from "./gallery";
import { deviceHaptics } from "./haptics";
import { deviceImages } from "./images";
import { createDeviceNetwork } from "./network";
import { devicePrint } from "./print";
import { deviceSecureStorage } from "./secureStorage";
import type { Services } from "./services";
import { deviceShare } from "./share";

/** The entry point adds `push`, because Expo Go does not support expo-notifications in full. */
export function createDeviceServices(apiUrl: string): Omit<Services, "push"> {
  return {
    apiUrl,
    appearance: deviceAppearance,
    backgroundTask: deviceBackgroundTask,
    billing: storelessBilling,
    camera: deviceCamera,
    crashReports: disabledCrashReports,
    DatePicker: DeviceDatePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    gallery: deviceGallery,
    images: deviceImages,
    network: createDeviceNetwork(apiUrl),
    print: devicePrint,
    secureStorage: deviceSecureStorage,
    share: deviceShare,
    SignaturePad: DeviceSignaturePad,
    storage: AsyncStorage,
    VideoPlayer: DeviceVideoPlayer,
  };
}
