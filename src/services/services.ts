import type { ComponentType } from "react";

import type { AppearanceService } from "./appearance";
import type { BackgroundTaskService } from "./backgroundTask";
import type { BillingService } from "./billing";
import type { CameraService } from "./camera";
import type { CrashReportService } from "./crashReports";
import type { DatePickerProps } from "./DeviceDatePicker";
import type { SignaturePadProps } from "./DeviceSignaturePad";
import type { VideoPlayerProps } from "./DeviceVideoPlayer";
import type { DocumentPickerService } from "./documentPicker";
import type { FileService } from "./files";
import type { GalleryService } from "./gallery";
import type { HapticsService } from "./haptics";
import type { ImageService } from "./images";
import type { NetworkService } from "./network";
import type { PrintService } from "./print";
import type { PushService } from "./push";
import type { SecureStorage } from "./secureStorage";
import type { ShareService } from "./share";
import type { KeyValueStorage } from "./storage";

/** Everything that the app takes from the device. An entry point supplies it. */
export interface Services {
  /** The server's address. Empty when the build has none. */
  apiUrl: string;
  appearance: AppearanceService;
  backgroundTask: BackgroundTaskService;
  billing: BillingService;
  camera: CameraService;
  crashReports: CrashReportService;
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  gallery: GalleryService;
  images: ImageService;
  network: NetworkService;
  print: PrintService;
  push: PushService;
  secureStorage: SecureStorage;
  share: ShareService;
  SignaturePad: ComponentType<SignaturePadProps>;
  storage: KeyValueStorage;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
