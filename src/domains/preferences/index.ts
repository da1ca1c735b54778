export {
  createPreferencesStore,
  PreferencesContext,
  usePreferences,
  type Preferences,
} from "./preferences";
