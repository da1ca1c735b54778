import { readdirSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../../app");

/**
 * What Metro's `require.context` returns for app/. The one in expo-router/testing-library also
 * replaces Reanimated with an incomplete mock.
 */
export const routeContext = Object.assign(
  (key: string) => jest.requireActual(path.join(APP_DIRECTORY, key)),
  {
    id: APP_DIRECTORY,
    resolve: (key: string) => key,
    keys: () =>
      readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
        .filter((name) => name.endsWith(".tsx"))
        .map((name) => `./${name}`),
  }
);
