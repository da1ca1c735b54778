import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Banner, Button, Card, Chip, Text } from "@/components";
import type { Product } from "@/services/billing";

import { usePurchaseProduct } from "../queries";

interface ProductCardProps {
  product: Product;
  isCurrent: boolean;
}

export function ProductCard({ product, isCurrent }: ProductCardProps): ReactNode {
  const purchase = usePurchaseProduct();
  return (
    <Card>
      <YStack gap="xs">
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" gap="sm">
          <Text variant="strong">{product.name}</Text>
          {isCurrent && <Chip label="Current plan" tone="primary" icon="checkmark-circle" />}
        </XStack>
        <Text variant="heading">{product.price}</Text>
        <Text variant="small" color="secondary">
          {product.description}
        </Text>
      </YStack>
      {purchase.isError && (
        <Banner tone="danger" message="The purchase didn't go through. Try again." />
      )}
      {purchase.data === "cancelled" && (
        <Banner tone="neutral" message="Purchase cancelled. You haven't been charged." />
      )}
      {!isCurrent && (
        <Button
          label={`Choose ${product.name}`}
          isCompact
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate(product.id)}
        />
      )}
    </Card>
  );
}
