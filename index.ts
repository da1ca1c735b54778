import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "@/bootstrap/createApp";
import { createDeviceServices } from "@/services/deviceServices";
import { createDevicePush } from "@/services/push";

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? "";
const bugsnagApiKey: string = Constants.expoConfig?.extra?.bugsnagApiKey ?? "";

const services = { ...createDeviceServices(apiUrl), push: createDevicePush() };
if (bugsnagApiKey !== "") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without a key must run none of Bugsnag's code
  const bugsnag: typeof import("@/services/bugsnag") = require("@/services/bugsnag");
  services.crashReports = bugsnag.startBugsnag(bugsnagApiKey);
}

registerRootComponent(createApp(services));
