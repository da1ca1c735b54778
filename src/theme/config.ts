import { settings } from "@tamagui/config/settings";
import { createFont, createTamagui } from "@tamagui/core";

import { darkColors, lightColors } from "./colors";
import { FONT_FAMILY, FONT_SIZE, LINE_HEIGHT, RADIUS, SIZE, SPACE } from "./scales";

const typeScale = { size: FONT_SIZE, lineHeight: LINE_HEIGHT };

export const tamaguiConfig = createTamagui({
  themes: { light: lightColors, dark: darkColors },
  tokens: { space: SPACE, radius: RADIUS, size: SIZE },
  // Android selects a bundled font by family only, so each weight is a family of its own.
  fonts: {
    body: createFont({ ...typeScale, family: FONT_FAMILY.regular }),
    semibold: createFont({ ...typeScale, family: FONT_FAMILY.semibold }),
    bold: createFont({ ...typeScale, family: FONT_FAMILY.bold }),
  },
  settings: {
    ...settings,
    onlyAllowShorthands: false,
    styleCompat: "react-native",
    // Both follow the system's scheme, which the theme setting may override.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});

type AppConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppConfig {}
}
