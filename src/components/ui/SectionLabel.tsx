import type { ReactNode } from "react";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="semibold"
      color="secondary"
      textTransform="uppercase"
      letterSpacing={0.8}
      marginTop="xs"
      flexShrink={1}
    >
      {children}
    </Text>
  );
}
