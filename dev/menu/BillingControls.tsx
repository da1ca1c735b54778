import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PillGroup, SectionLabel } from "@/components";

import { FAKE_PRODUCTS, fakeBillingStore } from "../fakes/fakeBilling";

const ENTITLEMENT_OPTIONS = [
  { value: "", label: "None" },
  ...FAKE_PRODUCTS.map(({ id, name }) => ({ value: id, label: name })),
];
const OUTCOME_OPTIONS = [
  { value: "success", label: "Succeeds" },
  { value: "cancel", label: "Is cancelled" },
  { value: "failure", label: "Fails" },
] as const;

export function BillingControls(): ReactNode {
  const { productId, outcome } = useStore(fakeBillingStore);
  const queryClient = useQueryClient();

  function setEntitlement(nextProductId: string): void {
    fakeBillingStore.setState({ productId: nextProductId });
    void queryClient.invalidateQueries();
  }

  return (
    <>
      <SectionLabel>Entitlement</SectionLabel>
      <PillGroup
        label="Entitlement"
        options={ENTITLEMENT_OPTIONS}
        value={productId}
        onChange={setEntitlement}
      />
      <SectionLabel>Next purchase</SectionLabel>
      <PillGroup
        label="Next purchase"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(nextOutcome) => fakeBillingStore.setState({ outcome: nextOutcome })}
      />
    </>
  );
}
