import { Camera, type PermissionResponse } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { openSettings } from "expo-linking";

import { deviceCamera } from "./camera";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
const getPermission = jest.spyOn(Camera, "getCameraPermissionsAsync");
const requestPermission = jest.spyOn(Camera, "requestCameraPermissionsAsync");

beforeEach(() => jest.clearAllMocks());

test.each([true, false])("requestPermission returns the user's decision: %s", async (granted) => {
  requestPermission.mockResolvedValue({ granted } as PermissionResponse);

  expect(await deviceCamera.requestPermission()).toBe(granted);
});

test("hasPermission reports a denial without showing the prompt", async () => {
  getPermission.mockResolvedValue({ granted: false } as PermissionResponse);

  expect(await deviceCamera.hasPermission()).toBe(false);
  expect(requestPermission).not.toHaveBeenCalled();
});

test("openSettings opens the app's system settings", async () => {
  await deviceCamera.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("deletePicture removes the file from the cache", () => {
  const picture = new File(Paths.cache, "picture.jpg");
  picture.write("abc");

  deviceCamera.deletePicture(picture.uri);

  expect(picture.exists).toBe(false);
});
