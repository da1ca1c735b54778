import { buildContent, buildStep } from "@dev/testing/builders";

import type { Step } from "@/api";

import {
  ADVANCE_DELAY_MS,
  ChecklistController,
  DOUBLE_TAP_TIMEOUT_MS,
} from "./checklistController";
import { createMemorySource } from "./memorySource";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpChecklist(steps: Step[], initialStepId?: string) {
  const onSubmit = jest.fn();
  const onWarning = jest.fn();
  const source = createMemorySource({ content: buildContent(steps), memberId: "member", onSubmit });
  const saveEdit = jest.fn(source.saveEdit);
  const controller = new ChecklistController({
    source: { ...source, saveEdit },
    initialStepId,
    onWarning,
  });
  controller.connectSource();
  return {
    controller,
    source,
    saveEdit,
    onSubmit,
    onWarning,
    getStepIndex: () => steps.indexOf(controller.store.getState().current.step),
    listValues: () => steps.map(({ id }) => source.getRecord().answers[id]?.value),
    tapAnswer: (value: string) =>
      controller.chooseAnswer({ value, na: false }, { shouldAdvance: true }),
  };
}

async function finishAction(action?: Promise<unknown>) {
  await Promise.all([action, jest.runAllTimersAsync()]);
}

describe("tapping an answer", () => {
  test("advances after a pass", async () => {
    const { tapAnswer, getStepIndex } = setUpChecklist([buildStep(), buildStep()]);

    await finishAction(tapAnswer("pass"));

    expect(getStepIndex()).toBe(1);
  });

  test("stays on the step when advancing is turned off", async () => {
    const { controller, getStepIndex } = setUpChecklist([buildStep(), buildStep()]);

    await finishAction(
      controller.chooseAnswer({ value: "pass", na: false }, { shouldAdvance: false })
    );

    expect(getStepIndex()).toBe(0);
  });

  test("warns and stays on the step after a failure", async () => {
    const { tapAnswer, getStepIndex, onWarning } = setUpChecklist([buildStep(), buildStep()]);

    await finishAction(tapAnswer("fail"));

    expect(getStepIndex()).toBe(0);
    expect(onWarning).toHaveBeenCalledTimes(1);
  });

  test.each([0, ADVANCE_DELAY_MS + 1, ADVANCE_DELAY_MS + DOUBLE_TAP_TIMEOUT_MS - 1])(
    "ignores a second tap after %i ms",
    async (intervalMs) => {
      const { tapAnswer, listValues, getStepIndex } = setUpChecklist([
        buildStep(),
        buildStep(),
        buildStep(),
      ]);

      void tapAnswer("pass");
      await jest.advanceTimersByTimeAsync(intervalMs);
      await finishAction(tapAnswer("pass"));

      expect(listValues()).toEqual(["pass", undefined, undefined]);
      expect(getStepIndex()).toBe(1);
    }
  );

  test("advances to a step that the answer has just revealed", async () => {
    const question = buildStep({ type: "yesno" });
    const followUp = buildStep({ condition: { stepId: question.id, value: "yes" } });
    const { tapAnswer, getStepIndex } = setUpChecklist([question, followUp, buildStep()]);

    await finishAction(tapAnswer("yes"));

    expect(getStepIndex()).toBe(1);
  });
});

describe("Next", () => {
  test.each([
    { note: " \n", expectedIndex: 0 },
    { note: "Seal torn", expectedIndex: 1 },
  ])(
    "after a failure with the note $note shows step index $expectedIndex",
    async ({ note, expectedIndex }) => {
      const { controller, tapAnswer, getStepIndex } = setUpChecklist([buildStep(), buildStep()]);
      await tapAnswer("fail");

      controller.typeNote(note);
      await finishAction(controller.goToNextStep());

      expect(getStepIndex()).toBe(expectedIndex);
    }
  );

  test("checks a reading whose save is still in progress", async () => {
    const { controller, source, saveEdit, getStepIndex } = setUpChecklist([
      buildStep({ type: "number", max: 5 }),
      buildStep(),
    ]);
    saveEdit.mockImplementation(async (stepId, edit) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await source.saveEdit(stepId, edit);
    });

    controller.typeValue("9");
    await finishAction(controller.goToNextStep());

    expect(getStepIndex()).toBe(0);
  });

  test("stays on a reading that is not a number", async () => {
    const { controller, getStepIndex } = setUpChecklist([
      buildStep({ type: "number" }),
      buildStep(),
    ]);

    controller.typeValue("1,.2");
    await finishAction(controller.goToNextStep());

    expect(getStepIndex()).toBe(0);
  });

  test("does not submit when a double tap reaches the last step", async () => {
    const { controller, onSubmit } = setUpChecklist([
      buildStep({ required: false }),
      buildStep({ required: false }),
    ]);

    void controller.goToNextStep();
    await jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS - 1);
    await finishAction(controller.submitRun());

    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe("typing a reading", () => {
  test("clears the saved value when the text becomes invalid", async () => {
    const { controller, listValues } = setUpChecklist([buildStep({ type: "number" })]);

    for (const text of ["1", "1,", "1,."]) controller.typeValue(text);
    await finishAction();

    expect(listValues()).toEqual([""]);
  });

  test.each([
    { texts: ["6", "63"], expectedCount: 0 },
    { texts: ["5", "55"], expectedCount: 1 },
  ])(
    "warns $expectedCount times for $texts against a minimum of 63",
    async ({ texts, expectedCount }) => {
      const { controller, onWarning } = setUpChecklist([buildStep({ type: "number", min: 63 })]);

      for (const text of texts) controller.typeValue(text);
      await finishAction();

      expect(onWarning).toHaveBeenCalledTimes(expectedCount);
    }
  );
});

describe("a failed write", () => {
  test("keeps the step open with its typed text", async () => {
    const { controller, saveEdit } = setUpChecklist([buildStep({ type: "text" }), buildStep()]);
    saveEdit.mockRejectedValue(new Error("storage is full"));

    controller.typeValue("Batch 4471");
    await finishAction(controller.goToNextStep());

    expect(controller.store.getState()).toMatchObject({
      failedWrite: "answer",
      typedValue: "Batch 4471",
    });
  });

  test("is repeated with the next edit of the step", async () => {
    const { controller, saveEdit, listValues } = setUpChecklist([buildStep({ type: "text" })]);
    saveEdit.mockRejectedValueOnce(new Error("storage is full"));
    controller.typeValue("Batch 4471");
    await finishAction();

    controller.typeNote("Label smudged");
    await finishAction();

    expect(listValues()).toEqual(["Batch 4471"]);
    expect(controller.store.getState().failedWrite).toBeUndefined();
  });
});

describe("Submit", () => {
  test("opens a failure that still lacks a note or photo", async () => {
    const [failedStep, lastStep] = [buildStep(), buildStep({ required: false })];
    const { controller, source, getStepIndex, onSubmit } = setUpChecklist(
      [failedStep, lastStep],
      lastStep.id
    );
    await source.saveEdit(failedStep.id, { answer: { value: "fail" } });

    await finishAction(controller.submitRun());

    expect(getStepIndex()).toBe(0);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test("leads from one missing required step to the next", async () => {
    const { controller, tapAnswer, getStepIndex } = setUpChecklist([
      buildStep(),
      buildStep({ required: false }),
      buildStep(),
    ]);
    await finishAction(controller.submitRun());

    await finishAction(tapAnswer("pass"));

    expect(getStepIndex()).toBe(2);
  });

  test("does not require a hidden step", async () => {
    const question = buildStep();
    const followUp = buildStep({ condition: { stepId: question.id, outcome: "fail" } });
    const { controller, tapAnswer, onSubmit } = setUpChecklist([question, followUp]);
    await finishAction(tapAnswer("pass"));

    await finishAction(controller.submitRun());

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

test("moves on when a colleague's answer hides the current step", async () => {
  const question = buildStep();
  const followUp = buildStep({ condition: { stepId: question.id, outcome: "pass" } });
  const { source, tapAnswer, getStepIndex } = setUpChecklist([question, followUp, buildStep()]);
  await finishAction(tapAnswer("pass"));

  await source.saveEdit(question.id, { answer: { value: "fail" } });

  expect(getStepIndex()).toBe(2);
});

test("shows a colleague's later reading instead of the typed one", async () => {
  const step = buildStep({ type: "number" });
  const { controller, source } = setUpChecklist([step]);
  controller.typeValue("3");
  await finishAction();

  await source.saveEdit(step.id, { answer: { value: "8" } });

  expect(controller.store.getState().typedValue).toBeUndefined();
});

test("keeps a half-typed reading when a colleague answers another step", async () => {
  const otherStep = buildStep();
  const { controller, source } = setUpChecklist([buildStep({ type: "number" }), otherStep]);
  controller.typeValue("3,");
  await finishAction();

  await source.saveEdit(otherStep.id, { answer: { value: "pass" } });

  expect(controller.store.getState().typedValue).toBe("3,");
});
