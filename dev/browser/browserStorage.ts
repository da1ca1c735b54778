import { del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage } from "@/services/storage";

/** Uses IndexedDB. AsyncStorage's browser build uses localStorage, which holds only 5 MB. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  multiGet: async (requestedKeys) => {
    const values = await getMany<string>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
