import type { ReactNode } from "react";

import { Chip, ListCard, QueryView, Screen, ScrollBody, SectionLabel } from "@/components";
import { useProfile } from "@/domains/session";
import { formatDate, getLocalDate } from "@/utils/dates";

import { ProductCard } from "../components/ProductCard";
import { RestorePurchases } from "../components/RestorePurchases";
import { usePlan } from "../queries";

const ACTIVE_CHIP = <Chip label="Active" tone="success" icon="checkmark-circle" />;

export function PlanScreen(): ReactNode {
  const { organisationName } = useProfile();
  const query = usePlan();
  return (
    <Screen title="Plan" subtitle={organisationName} needsConnection>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ products, entitlements }) => (
            <>
              <SectionLabel>Your plan</SectionLabel>
              {entitlements.length === 0 && (
                <ListCard
                  title="No subscription"
                  subtitle="Every feature is included, for all your sites and members."
                  icon="ribbon-outline"
                />
              )}
              {entitlements.map(({ productId, name, renewsAt }) => (
                <ListCard
                  key={productId}
                  title={name}
                  subtitle={`Renews on ${formatDate(getLocalDate(renewsAt))}`}
                  icon="ribbon-outline"
                  tone="success"
                  trailing={ACTIVE_CHIP}
                />
              ))}
              {products.length > 0 && (
                <>
                  <SectionLabel>Plans</SectionLabel>
                  {products.map((product) => (
                    <ProductCard
                      key={product.id}
                      product={product}
                      isCurrent={entitlements.some(({ productId }) => productId === product.id)}
                    />
                  ))}
                  <RestorePurchases />
                </>
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
