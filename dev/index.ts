import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createApp } from "@/bootstrap/createApp";

import { createDevServices } from "./devServices";
import { DevMenu } from "./menu/DevMenu";

// An exported preview shows the menu only on request, so that it stays out of screenshots.
const hasDevMenu = __DEV__ || new URLSearchParams(globalThis.location?.search).has("devMenu");

registerRootComponent(createApp(createDevServices(), hasDevMenu && createElement(DevMenu)));
