import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { openSettings } from "expo-linking";

export interface CameraService {
  /** Reports whether the camera may be used, without asking the user. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if it may still be shown, and reports whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Deletes the full-size file that the camera wrote to the cache. */
  deletePicture: (uri: string) => void;
}

export const deviceCamera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings,
  deletePicture: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
