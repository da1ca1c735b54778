import type { Services } from "@/services";
import { deviceDocumentPicker } from "@/services/documentPicker";
import type { FileReference } from "@/services/files";
import type { NetworkService } from "@/services/network";
import type { SecureStorage } from "@/services/secureStorage";

import { BrowserDatePicker } from "./BrowserDatePicker";
import { createBrowserFiles } from "./browserFiles";
import { browserStorage } from "./browserStorage";

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    backgroundTask: { registerTask: () => Promise.resolve() },
    DatePicker: BrowserDatePicker,
    documentPicker: deviceDocumentPicker,
    files: createBrowserFiles(),
    haptics: { playWarning: () => Promise.resolve() },
    network: browserNetwork,
    secureStorage: browserSecureStorage,
    share: { shareFile: downloadFile },
    storage: browserStorage,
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

async function downloadFile({ uri, name }: FileReference): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}
