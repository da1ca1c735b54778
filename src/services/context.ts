import { createContext, useSyncExternalStore } from "react";

import { useRequiredContext } from "@/utils/useRequiredContext";

import type { Services } from "./services";

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
