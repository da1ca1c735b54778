import { Appearance } from "react-native";

import { deviceAppearance } from "./appearance";

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("the %s theme sets the colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  deviceAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
