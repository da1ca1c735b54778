import { addMonths } from "date-fns/addMonths";
import { createStore } from "zustand";

import type { BillingService, Entitlement, Product } from "@/services/billing";

export const FAKE_PRODUCTS: Product[] = [
  {
    id: "team",
    name: "Team",
    price: "£49 a month",
    description: "For a few sites, with support by email.",
  },
  {
    id: "enterprise",
    name: "Enterprise",
    price: "£399 a month",
    description: "For a whole estate, with a named contact and help to roll out.",
  },
];

interface FakeBillingState {
  /** The entitled product, or an empty string for none. */
  productId: string;
  /** How the next purchase ends. `failure` also fails a restore. */
  outcome: "success" | "cancel" | "failure";
}

/** The dev menu changes this. */
export const fakeBillingStore = createStore<FakeBillingState>(() => ({
  productId: "",
  outcome: "success",
}));

export const fakeBilling: BillingService = {
  listProducts: async () => FAKE_PRODUCTS,
  getEntitlements: async () => listEntitlements(),
  purchase: async (productId) => {
    throwOnFailureOutcome();
    if (fakeBillingStore.getState().outcome === "cancel") return "cancelled";
    fakeBillingStore.setState({ productId });
    return "purchased";
  },
  restore: async () => {
    throwOnFailureOutcome();
    return listEntitlements();
  },
};

function listEntitlements(): Entitlement[] {
  const product = FAKE_PRODUCTS.find(({ id }) => id === fakeBillingStore.getState().productId);
  const renewsAt = addMonths(Date.now(), 1).toISOString();
  return product ? [{ productId: product.id, name: product.name, renewsAt }] : [];
}

function throwOnFailureOutcome(): void {
  if (fakeBillingStore.getState().outcome === "failure")
    throw new Error('fake billing outcome is "failure"');
}
