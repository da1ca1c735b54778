import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceBackgroundTask } from "./backgroundTask";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceDocumentPicker } from "./documentPicker";
import { deviceFiles } from "./files";
import { deviceHaptics } from "./haptics";
import { createDeviceNetwork } from "./network";
import { deviceSecureStorage } from "./secureStorage";
import type { Services } from "./services";
import { deviceShare } from "./share";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    backgroundTask: deviceBackgroundTask,
    DatePicker: DeviceDatePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    network: createDeviceNetwork(apiUrl),
    secureStorage: deviceSecureStorage,
    share: deviceShare,
    storage: AsyncStorage,
  };
}
