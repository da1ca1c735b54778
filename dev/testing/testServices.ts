import type { Services } from "@/services";
import { storelessBilling } from "@/services/billing";
import { disabledCrashReports } from "@/services/crashReports";

import { createBlobFiles } from "../fakes/blobFiles";
import { createFakePush } from "../fakes/fakePush";
import { createMemoryStorage } from "../fakes/memoryStorage";

/** Returns in-memory services for Jest. Reusing them in a new app simulates a restart. */
export function createTestServices(apiUrl: string, overrides: Partial<Services> = {}): Services {
  return {
    apiUrl,
    appearance: { setTheme: () => undefined },
    backgroundTask: { registerTask: () => Promise.resolve() },
    billing: storelessBilling,
    camera: {
      deletePicture: () => undefined,
      hasPermission: () => Promise.resolve(true),
      requestPermission: () => Promise.resolve(true),
      openSettings: () => Promise.resolve(),
    },
    crashReports: disabledCrashReports,
    DatePicker: () => null,
    documentPicker: { pickDocument: () => Promise.resolve(undefined) },
    files: createBlobFiles(new Map()),
    haptics: { playWarning: () => Promise.resolve() },
    gallery: { pickImages: () => Promise.resolve([]), pickVideo: () => Promise.resolve(undefined) },
    images: { resizeImage: (uri) => Promise.resolve({ uri, width: 1600, height: 1200 }) },
    network: { isOnline: () => true, isOnWifi: () => true, subscribe: () => () => undefined },
    print: { printToPdf: async (html) => URL.createObjectURL(new Blob([html])) },
    push: createFakePush(),
    secureStorage: createMemoryStorage(),
    share: { shareFile: () => Promise.resolve() },
    SignaturePad: () => null,
    storage: createMemoryStorage(),
    VideoPlayer: () => null,
    ...overrides,
  };
}
