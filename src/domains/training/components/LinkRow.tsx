import { View } from "@tamagui/core";
import type { ReactNode } from "react";

import { Icon, ListRow } from "@/components";

/** A row that opens something in another app. */
export function LinkRow(props: {
  title: string;
  subtitle: string;
  onPress: () => void;
}): ReactNode {
  return (
    <View paddingHorizontal="md" borderRadius="button" backgroundColor="nested">
      <ListRow {...props} trailing={<Icon name="open-outline" size={20} color="primary" />} />
    </View>
  );
}
