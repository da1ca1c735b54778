import type { ReactNode } from "react";

import { Button, showToast } from "@/components";

import { useRestorePurchases } from "../queries";

export function RestorePurchases(): ReactNode {
  const restore = useRestorePurchases();

  async function restorePurchases(): Promise<void> {
    try {
      const entitlements = await restore.mutateAsync();
      showToast(entitlements.length > 0 ? "Purchases restored" : "No earlier purchases found");
    } catch {
      showToast("Couldn't restore your purchases. Try again.", { isError: true });
    }
  }

  return <Button label="Restore purchases" variant="link" onPress={restorePurchases} />;
}
