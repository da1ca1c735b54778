import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { type ReactNode, useContext } from "react";
import { RefreshControl } from "react-native";

import { SPACE } from "@/theme";

import { ScreenInsetsContext } from "./Screen";
import { useRefreshControl } from "./useRefreshControl";

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  "getItemType" | "onEndReached" | "initialScrollIndex"
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not keep state of their own. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  rowGap?: number;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's virtualised list. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const {
    items,
    getKey,
    renderItem,
    header,
    footer,
    empty,
    rowGap = SPACE.md,
    onRefresh,
    ...listProps
  } = props;
  const { paddingBottom } = useContext(ScreenInsetsContext);
  const refreshProps = useRefreshControl(onRefresh);
  return (
    <FlashList
      {...listProps}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View paddingBottom={rowGap}>{renderItem(item)}</View>}
      ListHeaderComponent={
        header ? (
          <YStack gap="md" paddingBottom="md">
            {header}
          </YStack>
        ) : null
      }
      ListEmptyComponent={<View>{empty}</View>}
      ListFooterComponent={<YStack gap="md">{footer}</YStack>}
      refreshControl={refreshProps && <RefreshControl {...refreshProps} />}
      // A new first row should come into view, not be inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: SPACE.gutter, paddingBottom }}
    />
  );
}
