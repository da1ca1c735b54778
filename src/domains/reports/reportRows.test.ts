import { buildContent, buildStep } from "@dev/testing/builders";
import {
  buildAnswer,
  buildSubmittedView,
  buildVersion,
  PROFILE,
} from "@dev/testing/reportBuilders";

import { buildReport } from "./report";
import { listReportRows } from "./reportRows";

test("lists every answer after the non-conformities", () => {
  const [passedStep, failedStep] = [buildStep(), buildStep()];
  const view = buildSubmittedView([
    buildAnswer(passedStep, "pass"),
    buildAnswer(failedStep, "fail"),
  ]);
  const report = buildReport(view, buildVersion(buildContent([passedStep, failedStep])), PROFILE);

  const rows = report && listReportRows(report).filter(({ type }) => type !== "heading");

  expect(rows).toMatchObject([
    { type: "sectionCounts" },
    { type: "nonConformity", step: { step: failedStep } },
    { type: "answer", step: { step: passedStep } },
    { type: "answer", step: { step: failedStep } },
  ]);
});
