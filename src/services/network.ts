import NetInfo, { type NetInfoState, NetInfoStateType } from "@react-native-community/netinfo";

export interface NetworkService {
  /** A hint for the interface. Sync tries regardless of it. */
  isOnline: () => boolean;
  isOnWifi: () => boolean;
  /** Calls `listener` on each change, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
}

export function createDeviceNetwork(apiUrl: string): NetworkService {
  // The default probe is a Google address. What matters here is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShouldRun: () => apiUrl !== "",
    useNativeReachability: false,
  });

  let state: NetInfoState | undefined;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener((nextState) => {
    state = nextState;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => state?.isConnected !== false && state?.isInternetReachable !== false,
    isOnWifi: () => state?.type === NetInfoStateType.wifi,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
