import { type RefObject, useEffect, useRef } from "react";
import type { FlatList } from "react-native-gesture-handler";

const RETRY_DELAY_MS = 50;

interface RowScrolling<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** Scrolls to the row at `index`, or to the top if the list has no such row. */
  scrollToRow: (index: number) => void;
  cancelScroll: () => void;
  handleScrollFailure: (failure: { index: number; averageItemLength: number }) => void;
}

/** Scrolls a list whose rows differ in height, and so are measured only once they are rendered. */
export function useRowScrolling<Item>(): RowScrolling<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimer.current), []);

  function scrollToRow(index: number): void {
    clearTimeout(retryTimer.current);
    const list = listRef.current;
    if (list?.props.data?.[index] === undefined)
      list?.scrollToOffset({ offset: 0, animated: false });
    else list.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  }

  return {
    listRef,
    scrollToRow,
    cancelScroll: () => clearTimeout(retryTimer.current),
    handleScrollFailure: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimer.current = setTimeout(() => scrollToRow(index), RETRY_DELAY_MS);
    },
  };
}
