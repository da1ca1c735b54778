import "react-native-gesture-handler/jestSetup";

import timers from "node:timers";
import { runInThisContext } from "node:vm";

import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);

// Screens wait for a real server.
configure({ asyncUtilTimeout: 20_000 });

// Expo's versions of these need native modules, and the in-memory file service relies on them.
Object.assign(globalThis, runInThisContext("({ fetch, FormData, URL })"));

// React Query's five-minute cache timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  ...timers,
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
});

// Responses and layout timers arrive at any time, so their updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
