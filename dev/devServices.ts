import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Services } from "@/services";

import { createBrowserServices } from "./browser/browserServices";
import { devPush } from "./devPush";
import { fakeBilling } from "./fakes/fakeBilling";

const API_PORT = 8080;

export function createDevServices(): Services {
  if (Platform.OS === "web") return createBrowserServices(getBrowserApiUrl());
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- some native modules throw when a browser loads them
  const device: typeof import("@/services/deviceServices") = require("@/services/deviceServices");
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...device.createDeviceServices(`http://${hostname}:${API_PORT}`),
    billing: fakeBilling,
    push: devPush,
  };
}

function getBrowserApiUrl(): string {
  // `?unconfigured` previews a build that was made without `API_URL`.
  if (new URLSearchParams(location.search).has("unconfigured")) return "";
  // The dev server itself serves an exported preview.
  return __DEV__ ? `http://${location.hostname}:${API_PORT}` : location.origin;
}
