import { Appearance } from "react-native";

export interface AppearanceService {
  /** Sets the theme of what the system draws for the app: dialogs, menus and navigation buttons. */
  setTheme: (theme: "system" | "light" | "dark") => void;
}

export const deviceAppearance: AppearanceService = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
