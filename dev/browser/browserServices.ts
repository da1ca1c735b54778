import type { Services } from "@/services";
import { deviceCamera } from "@/services/camera";
import { DeviceVideoPlayer } from "@/services/DeviceVideoPlayer";
import { deviceDocumentPicker } from "@/services/documentPicker";
import { deviceGallery } from "@/services/gallery";
import { deviceImages } from "@/services/images";
import type { NetworkService } from "@/services/network";
import type { SecureStorage } from "@/services/secureStorage";

import { devPush } from "../devPush";
import { consoleCrashReports } from "../fakes/consoleCrashReports";
import { fakeBilling } from "../fakes/fakeBilling";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { createBrowserFiles } from "./browserFiles";
import { browserPrint, browserShare } from "./browserPrint";
import { BrowserSignaturePad } from "./BrowserSignaturePad";
import { browserStorage } from "./browserStorage";

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    appearance: { setTheme: () => undefined },
    backgroundTask: { registerTask: () => Promise.resolve() },
    billing: fakeBilling,
    camera: {
      ...deviceCamera,
      deletePicture: () => undefined,
      openSettings: async () => alert("Allow the camera in this browser's site settings."),
    },
    crashReports: consoleCrashReports,
    DatePicker: BrowserDatePicker,
    documentPicker: deviceDocumentPicker,
    files: createBrowserFiles(),
    haptics: { playWarning: () => Promise.resolve() },
    gallery: deviceGallery,
    images: deviceImages,
    network: browserNetwork,
    print: browserPrint,
    push: devPush,
    secureStorage: browserSecureStorage,
    share: browserShare,
    SignaturePad: BrowserSignaturePad,
    storage: browserStorage,
    VideoPlayer: DeviceVideoPlayer,
  };
}

const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const browserNetwork: NetworkService = {
  isOnline: () => navigator.onLine,
  isOnWifi: () => navigator.onLine,
  subscribe: (listener) => {
    const controller = new AbortController();
    addEventListener("online", listener, { signal: controller.signal });
    addEventListener("offline", listener, { signal: controller.signal });
    return () => controller.abort();
  },
};
