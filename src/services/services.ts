import type { ComponentType } from "react";

import type { BackgroundTaskService } from "./backgroundTask";
import type { DatePickerProps } from "./DeviceDatePicker";
import type { DocumentPickerService } from "./documentPicker";
import type { FileService } from "./files";
import type { HapticsService } from "./haptics";
import type { NetworkService } from "./network";
import type { SecureStorage } from "./secureStorage";
import type { ShareService } from "./share";
import type { KeyValueStorage } from "./storage";

/** Everything that the app takes from the device. An entry point supplies it. */
export interface Services {
  /** The server's address. Empty when the build has none. */
  apiUrl: string;
  backgroundTask: BackgroundTaskService;
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  network: NetworkService;
  secureStorage: SecureStorage;
  share: ShareService;
  storage: KeyValueStorage;
}
