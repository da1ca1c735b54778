import { type ReactNode, useEffect, useRef, useState } from "react";
import { Modal, type ModalProps, Platform } from "react-native";

import { createTaskQueue } from "@/utils/taskQueue";

import { NestedModal, NestedModalHost, useHasModalHost } from "./NestedModal";

/** A modal that has been unmounted does not report the end of its transition. */
const TRANSITION_TIMEOUT_MS = { none: 150, fade: 600 };

const FULL_SCREEN_PROPS = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ["portrait", "portrait-upside-down", "landscape"],
} satisfies ModalProps;

const enqueuePresentation = createTaskQueue();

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
export function AppModal(props: AppModalProps): ReactNode {
  const { isOpen, ...modalProps } = props;
  const isNested = useHasModalHost();
  if (Platform.OS !== "ios")
    return <Modal {...FULL_SCREEN_PROPS} {...modalProps} visible={isOpen} />;
  return isNested ? <NestedModal {...props} /> : <QueuedModal {...props} />;
}

/**
 * UIKit ignores a presentation while a sibling is still presented, and dismisses only the nested
 * modal of one that has any. Either leaves an invisible view that takes every touch. So iOS has one
 * native modal at a time: it opens after its siblings have gone, and draws its nested modals itself.
 */
function QueuedModal(props: AppModalProps): ReactNode {
  const { isOpen, animationType = "none", onDismiss, children, ...modalProps } = props;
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

    void enqueuePresentation(async () => {
      if (signal.aborted) return;
      await runTransition(true);
      await closeRequest;
      await runTransition(false);
    });
    return () => controller.abort();
  }, [isOpen, animationType]);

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
      <NestedModalHost>{children}</NestedModalHost>
    </Modal>
  );
}
