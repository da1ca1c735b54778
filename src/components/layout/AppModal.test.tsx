import { act, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Modal, Text, View } from "react-native";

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

function buildForm(isPickerOpen: boolean, pickerContent: ReactNode = <Text>Options</Text>) {
  return buildModal(
    "Form",
    true,
    <View>
      <Text>Fields</Text>
      {buildModal("Picker", isPickerOpen, pickerContent)}
    </View>
  );
}

test("a nested modal is shown without a second native modal", async () => {
  await renderModals(buildForm(true));

  expect(screen.getByText("Options")).toBeVisible();
  expect(listVisibleLabels()).toEqual(["Form"]);
});

test("a nested modal hides its parent from a screen reader", async () => {
  await renderModals(buildForm(true));

  expect(screen.queryByText("Fields")).toBeNull();
});

test("a nested modal shows its newest content", async () => {
  await renderModals(buildForm(true));

  await updateModals(buildForm(true, <Text>More options</Text>));

  expect(screen.getByText("More options")).toBeVisible();
});

test("a modal nested twice is on top", async () => {
  await renderModals(buildForm(true, buildModal("Question", true, <Text>Delete?</Text>)));

  expect(screen.getByText("Delete?")).toBeVisible();
});

test("closing a nested modal uncovers its parent", async () => {
  await renderModals(buildForm(true, buildModal("Question", true, <Text>Delete?</Text>)));

  await updateModals(buildForm(false));

  expect(screen.getByText("Fields")).toBeVisible();
  expect(screen.queryByText("Delete?")).toBeNull();
});

test("a nested modal reports its dismissal", async () => {
  const onDismiss = jest.fn();
  const buildMenu = (isOpen: boolean) => (
    <AppModal aria-label="Menu" isOpen={isOpen} onRequestClose={jest.fn()} onDismiss={onDismiss}>
      <Text>Actions</Text>
    </AppModal>
  );
  await renderModals(buildModal("Form", true, buildMenu(true)));

  await updateModals(buildModal("Form", true, buildMenu(false)));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
