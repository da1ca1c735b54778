import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getOrganisation,
  type Organisation,
  type OrganisationInput,
  updateOrganisation,
} from "@/api";
import { useApiClient } from "@/domains/session";
import { useServices } from "@/services";
import type { Entitlement, Product } from "@/services/billing";

export function useOrganisation(): UseQueryResult<Organisation> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["organisation"],
    queryFn: async () => (await getOrganisation({ client })).data,
  });
}

export function useUpdateOrganisation(): UseMutationResult<unknown, Error, OrganisationInput> {
  const client = useApiClient();
  return useMutation({ mutationFn: (body) => updateOrganisation({ client, body }) });
}

export function usePlan(): UseQueryResult<{ products: Product[]; entitlements: Entitlement[] }> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plan"],
    queryFn: async () => {
      const [products, entitlements] = await Promise.all([
        billing.listProducts(),
        billing.getEntitlements(),
      ]);
      return { products, entitlements };
    },
  });
}

export function usePurchaseProduct(): UseMutationResult<"purchased" | "cancelled", Error, string> {
  const { billing } = useServices();
  return useMutation({ mutationFn: (productId) => billing.purchase(productId) });
}

export function useRestorePurchases(): UseMutationResult<Entitlement[], Error, void> {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.restore() });
}
