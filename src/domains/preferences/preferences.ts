import { createContext } from "react";
import { z } from "zod";
import { createStore, type StoreApi, useStore } from "zustand";

import type { KeyValueStorage } from "@/services/storage";
import { parseJson } from "@/utils/json";
import { useRequiredContext } from "@/utils/useRequiredContext";

const STORAGE_KEY = "preferences";

const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).default("system"),
  advanceOnPass: z.boolean().default(true),
});

/** The settings of this phone, whoever is signed in. */
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export const PreferencesContext = createContext<StoreApi<PreferencesState> | undefined>(undefined);

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  const store = createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),
    updatePreferences: (changes) => {
      set(changes);
      return storage.setItem(STORAGE_KEY, JSON.stringify(preferencesSchema.parse(get())));
    },
  }));
  storage
    .getItem(STORAGE_KEY)
    .then((text) => store.setState(parseJson(text ?? "", preferencesSchema) ?? {}))
    // The defaults stay in place, and `StartupGate` reports storage that cannot be read.
    .catch(() => undefined);
  return store;
}

export function usePreferences(): PreferencesState {
  return useStore(useRequiredContext(PreferencesContext, "PreferencesContext"));
}
