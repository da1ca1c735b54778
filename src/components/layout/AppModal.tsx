import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { Modal, type ModalProps, Platform } from "react-native";

import { createTaskQueue } from "@/utils/taskQueue";

/** A modal that has been unmounted does not report the end of its transition. */
const TRANSITION_TIMEOUT_MS = { none: 150, fade: 600 };

const FULL_SCREEN_PROPS = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ["portrait", "portrait-upside-down", "landscape"],
} satisfies ModalProps;

/** The enclosing modal, or the app itself, with the queue of the modals that it presents. */
const PresenterContext = createContext({ isOpen: true, enqueueTask: createTaskQueue() });

interface AppModalProps {
  isOpen: boolean;
  "aria-label": string;
  animationType?: keyof typeof TRANSITION_TIMEOUT_MS;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  /** iOS only: the modal has gone, so a system picker can be presented. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A transparent modal over the whole screen. Use it in place of React Native's `Modal`. */
export function AppModal({ isOpen, ...modalProps }: AppModalProps): ReactNode {
  return Platform.OS === "ios" ? (
    <QueuedModal isOpen={isOpen} {...modalProps} />
  ) : (
    <Modal {...FULL_SCREEN_PROPS} {...modalProps} visible={isOpen} />
  );
}

/**
 * UIKit ignores a presentation while a sibling is still presented, and dismisses only the nested
 * modal of one that has any. Either leaves an invisible view that takes every touch. So a modal
 * opens after its siblings have gone, and closes after its nested modals have.
 */
function QueuedModal(props: AppModalProps): ReactNode {
  const { isOpen: isRequested, animationType = "none", onDismiss, children, ...modalProps } = props;
  const { isOpen: isParentOpen, enqueueTask: enqueueSiblingTask } = useContext(PresenterContext);
  const isOpen = isRequested && isParentOpen;
  const [enqueueTask] = useState(createTaskQueue);
  const [isVisible, setIsVisible] = useState(false);
  const endTransition = useRef<() => void>(undefined);

  useEffect(() => {
    if (!isOpen) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const closeRequest = new Promise((resolve) => signal.addEventListener("abort", resolve));

    function runTransition(nextIsVisible: boolean): Promise<void> {
      return new Promise((resolve) => {
        endTransition.current = resolve;
        setTimeout(resolve, TRANSITION_TIMEOUT_MS[animationType]);
        setIsVisible(nextIsVisible);
      });
    }

    void enqueueSiblingTask(async () => {
      if (signal.aborted) return;
      await enqueueTask(() => runTransition(true));
      await closeRequest;
      await enqueueTask(() => runTransition(false));
    });
    return () => controller.abort();
  }, [isOpen, animationType, enqueueSiblingTask, enqueueTask]);

  const presenter = useMemo(() => ({ isOpen, enqueueTask }), [isOpen, enqueueTask]);
  return (
    <Modal
      {...FULL_SCREEN_PROPS}
      {...modalProps}
      visible={isVisible}
      animationType={animationType}
      onShow={() => endTransition.current?.()}
      onDismiss={() => {
        endTransition.current?.();
        onDismiss?.();
      }}
    >
      <PresenterContext value={presenter}>{children}</PresenterContext>
    </Modal>
  );
}
