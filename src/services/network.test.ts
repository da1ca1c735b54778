import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createDeviceNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);

test("probes the app's own server", () => {
  createDeviceNetwork("https://api.example");

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.example/healthz" })
  );
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: null }, true],
])("isOnline for %j is %s", (state, expected) => {
  const network = createDeviceNetwork("https://api.example");

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(network.isOnline()).toBe(expected);
});
