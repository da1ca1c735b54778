import { useRef, useState } from "react";

/** Wraps `onPress` so that it is not called again while the promise that it returned is pending. */
export function usePendingPress(onPress: () => unknown): {
  isPending: boolean;
  handlePress: () => void;
} {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state change has rendered.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { isPending, handlePress };
}
