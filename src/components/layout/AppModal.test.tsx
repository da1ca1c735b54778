import { act, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";

import { AppModal } from "./AppModal";

jest.useFakeTimers();

afterEach(finishTransitions);

function buildModal(label: string, isOpen: boolean, children?: ReactNode) {
  return (
    <AppModal key={label} aria-label={label} isOpen={isOpen} onRequestClose={jest.fn()}>
      {children}
    </AppModal>
  );
}

async function renderModals(...modals: ReactNode[]) {
  render(<View>{modals}</View>);
  await finishTransitions();
}

async function updateModals(...modals: ReactNode[]) {
  screen.update(<View>{modals}</View>);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function finishTransitions() {
  // A nested modal mounts, and starts its own transition, only once its parent has rendered.
  do await act(() => jest.advanceTimersByTimeAsync(1000));
  while (jest.getTimerCount() > 0);
}

function listVisibleLabels() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible)
    .map(({ props }) => props["aria-label"]);
}

test("a modal waits while its sibling is being dismissed", async () => {
  await renderModals(buildModal("Menu", true), buildModal("Form", false));

  await updateModals(buildModal("Menu", false), buildModal("Form", true));

  expect(listVisibleLabels()).toEqual([]);
});

test("a modal opens when its sibling reports its dismissal", async () => {
  await renderModals(buildModal("Menu", true), buildModal("Form", false));
  await updateModals(buildModal("Menu", false), buildModal("Form", true));

  await act(async () => screen.UNSAFE_getAllByType(Modal)[0]?.props.onDismiss());

  expect(listVisibleLabels()).toEqual(["Form"]);
});

test("a modal opens after an unmounted sibling, which reports nothing", async () => {
  await renderModals(buildModal("Menu", true));

  await updateModals(buildModal("Form", true));
  await finishTransitions();

  expect(listVisibleLabels()).toEqual(["Form"]);
});

test("a nested modal opens over its parent", async () => {
  await renderModals(buildModal("Form", true, buildModal("Picker", true)));

  expect(listVisibleLabels()).toEqual(["Form", "Picker"]);
});

test("closing a modal dismisses its nested modal first", async () => {
  await renderModals(buildModal("Form", true, buildModal("Picker", true)));

  await updateModals(buildModal("Form", false, buildModal("Picker", true)));

  expect(listVisibleLabels()).toEqual(["Form"]);
});

test("a modal closes once its nested modal has gone", async () => {
  await renderModals(buildModal("Form", true, buildModal("Picker", true)));

  await updateModals(buildModal("Form", false, buildModal("Picker", true)));
  await finishTransitions();

  expect(listVisibleLabels()).toEqual([]);
});
