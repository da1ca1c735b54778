import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "./storage";

export type SecureStorage = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">;

// Background sync reads the session while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
