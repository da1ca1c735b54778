import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/services";

export type CameraPermission = "pending" | "granted" | "denied";

/** Asks for the camera on mount, and checks again whenever the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>("pending");

  useEffect(() => {
    function applyResult(result: Promise<boolean>): void {
      result.then(
        (isGranted) => setPermission(isGranted ? "granted" : "denied"),
        () => setPermission("denied")
      );
    }
    applyResult(camera.requestPermission());
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") applyResult(camera.hasPermission());
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
