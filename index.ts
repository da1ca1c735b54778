import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "@/bootstrap/createApp";
import { createDeviceServices } from "@/services/deviceServices";

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? "";

registerRootComponent(createApp(createDeviceServices(apiUrl)));
