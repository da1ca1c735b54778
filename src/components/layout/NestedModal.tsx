import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";

/** Shows `content` as the layer `layerId`. Undefined removes the layer. */
type SetLayer = (layerId: string, content: ReactNode) => void;

const SetLayerContext = createContext<SetLayer | undefined>(undefined);

/** Fills a native modal, and draws the modals nested in `children` over it, the newest on top. */
export function NestedModalHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers);
      if (content === undefined) nextLayers.delete(layerId);
      else nextLayers.set(layerId, content);
      return nextLayers;
    });
  }, []);
  return (
    <SetLayerContext value={setLayer}>
      {children}
      {[...layers].map(([layerId, content], index) => (
        <View key={layerId} aria-modal={index === layers.size - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </SetLayerContext>
  );
}

export function useHasModalHost(): boolean {
  return useContext(SetLayerContext) !== undefined;
}

interface NestedModalProps {
  isOpen: boolean;
  "aria-label": string;
  onDismiss?: () => void;
  /** Rendered by the host, so they cannot read a context that is provided inside the host. */
  children: ReactNode;
}

export function NestedModal(props: NestedModalProps): ReactNode {
  const { isOpen, "aria-label": label, onDismiss, children } = props;
  const wasOpen = useRef(false);
  useEffect(() => {
    if (wasOpen.current && !isOpen) onDismiss?.();
    wasOpen.current = isOpen;
  }, [isOpen, onDismiss]);
  return (
    isOpen && (
      <Layer>
        <View role="dialog" aria-label={label} style={{ flex: 1 }}>
          {children}
        </View>
      </Layer>
    )
  );
}

function Layer({ children }: { children: ReactNode }): ReactNode {
  const setLayer = useContext(SetLayerContext);
  const layerId = useId();
  useLayoutEffect(() => setLayer?.(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => {
    // A field under the layer would otherwise keep the keyboard up.
    Keyboard.dismiss();
    return () => setLayer?.(layerId, undefined);
  }, [setLayer, layerId]);
  return null;
}
