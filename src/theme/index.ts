export { CARD_SHADOW, lightColors, type ColorName, type Tone } from "./colors";
export * from "./scales";
export { ThemeProvider, useColors, useThemeName } from "./ThemeProvider";
