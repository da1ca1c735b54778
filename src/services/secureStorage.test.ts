import * as SecureStore from "expo-secure-store";

import { deviceSecureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("stores values so that a locked phone can read them", async () => {
  await deviceSecureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("reports a keychain failure instead of a missing value", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("keychain is locked"));

  await expect(deviceSecureStorage.getItem("session")).rejects.toThrow("keychain is locked");
});
