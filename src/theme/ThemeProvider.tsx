import { createContext, type ReactNode, useContext } from "react";
import { TamaguiProvider } from "tamagui/provider";

import { type Colors, darkColors, lightColors } from "./colors";
import { tamaguiConfig } from "./config";

export type ThemeName = "light" | "dark";

const ThemeNameContext = createContext<ThemeName>("light");

export function ThemeProvider({
  name,
  children,
}: {
  name: ThemeName;
  children: ReactNode;
}): ReactNode {
  return (
    <ThemeNameContext value={name}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={name}>
        {children}
      </TamaguiProvider>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** Returns the colour values, for components that do not take Tamagui tokens. */
export function useColors(): Colors {
  return useThemeName() === "dark" ? darkColors : lightColors;
}
