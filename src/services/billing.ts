export interface Product {
  id: string;
  name: string;
  /** Formatted by the store, with its period: "£49 a month". */
  price: string;
  description: string;
}

export interface Entitlement {
  productId: string;
  name: string;
  /** An ISO 8601 timestamp. */
  renewsAt: string;
}

/** Each function rejects when the store fails. */
export interface BillingService {
  listProducts: () => Promise<Product[]>;
  getEntitlements: () => Promise<Entitlement[]>;
  purchase: (productId: string) => Promise<"purchased" | "cancelled">;
  /** Resolves with the entitlements of earlier purchases. */
  restore: () => Promise<Entitlement[]>;
}

/** The billing service of a release, which has no store and so offers no product. */
export const storelessBilling: BillingService = {
  listProducts: () => Promise.resolve([]),
  getEntitlements: () => Promise.resolve([]),
  purchase: (productId) => Promise.reject(new Error(`productId ${productId} is not offered`)),
  restore: () => Promise.resolve([]),
};
