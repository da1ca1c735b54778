import { buildContent, buildStep } from "@dev/testing/builders";
import {
  addServerRun,
  buildAnswer,
  buildCorrection,
  buildPhoto,
  buildSubmittedView,
  buildVersion,
  PROFILE,
} from "@dev/testing/reportBuilders";

import type { RunView } from "@/sync";
import { createId } from "@/utils/ids";

import { describeFailure, describeOtherCompletion } from "./labels";
import { buildReport } from "./report";

const seals = buildStep();
const chiller = buildStep({ type: "number", min: 0, max: 5, unit: "°C", weight: 3 });
const answers = [buildAnswer(seals, "pass"), buildAnswer(chiller, "7.5")];

function createReport(view: RunView, steps = [seals, chiller]) {
  return buildReport(view, buildVersion(buildContent(steps, { passMarkTenths: 800 })), PROFILE);
}

test("scores a run that the server has not seen", () => {
  expect(createReport(buildSubmittedView(answers))).toMatchObject({
    scoreTenths: 250,
    verdict: "failed",
    sections: [{ counts: { pass: 1, fail: 1 } }],
  });
});

test("prefers the server's score", () => {
  const view = addServerRun(buildSubmittedView(answers), { scoreTenths: 251 });

  expect(createReport(view)?.scoreTenths).toBe(251);
});

test.each([
  ["2027-01-09T09:44:00Z", false],
  ["2027-01-09T09:43:59Z", true],
])("a run submitted at 09:44 and due at %s has isLate %s", (dueAt, expectedIsLate) => {
  expect(createReport(buildSubmittedView(answers, [], { dueAt }))?.isLate).toBe(expectedIsLate);
});

test("leaves out a hidden step that holds a failing answer", () => {
  const followUp = buildStep({ condition: { stepId: seals.id, outcome: "fail" } });
  const view = buildSubmittedView([buildAnswer(seals, "pass"), buildAnswer(followUp, "fail")]);

  expect(createReport(view, [seals, followUp])).toMatchObject({
    steps: [{ step: seals }],
    nonConformities: [],
  });
});

test("a step's newest correction gives the corrected score, and the original stays", () => {
  const corrections = [buildCorrection(chiller, "75"), buildCorrection(chiller, "4")];

  const report = createReport(
    addServerRun(buildSubmittedView(answers), { scoreTenths: 250, corrections })
  );

  expect(report).toMatchObject({
    scoreTenths: 250,
    correctedResult: { scoreTenths: 1000, verdict: "passed" },
    corrections: [{ isSuperseded: true }, { isSuperseded: false, original: { value: "7.5" } }],
  });
});

test("a run with an answer by someone other than its performer is shared", () => {
  const view = buildSubmittedView([buildAnswer(seals, "pass", { authorId: createId() })]);

  expect(createReport(view)?.isShared).toBe(true);
});

test("shows the signature drawn by the answer's author", () => {
  const signOff = buildStep({ type: "signature" });
  const ownSignature = buildPhoto(signOff, { source: "signature" });
  const otherSignature = buildPhoto(signOff, { source: "signature", authorId: createId() });
  const view = buildSubmittedView(
    [buildAnswer(signOff, "Alex Morgan")],
    [ownSignature, otherSignature]
  );

  expect(createReport(view, [signOff])?.steps[0]?.signature).toBe(ownSignature);
});

test("keeps a colleague's signature when the answer's author only added a note", () => {
  const signOff = buildStep({ type: "signature" });
  const signature = buildPhoto(signOff, { source: "signature", authorId: createId() });
  const view = buildSubmittedView([buildAnswer(signOff, "Priya Shah")], [signature]);

  expect(createReport(view, [signOff])?.steps[0]?.signature).toBe(signature);
});

test.each([
  ["7.5", "7.5 °C, above the 5 °C limit"],
  ["-1", "−1 °C, below the 0 °C limit"],
])("names the limit that the reading %s breaks", (value, expectedText) => {
  expect(describeFailure({ step: chiller, answer: buildAnswer(chiller, value) })).toBe(
    expectedText
  );
});

test("tells a second submitter who completed the run", () => {
  const view = addServerRun(buildSubmittedView(answers), {
    submissionId: createId(),
    performerId: createId(),
    performerName: "Jo Patel",
  });

  expect(describeOtherCompletion(view, PROFILE.memberId)).toBe(
    "Jo Patel completed this checklist first."
  );
});

test("tells the first submitter nothing", () => {
  const view = addServerRun(buildSubmittedView(answers));

  expect(describeOtherCompletion(view, PROFILE.memberId)).toBeUndefined();
});
