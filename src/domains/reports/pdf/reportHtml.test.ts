import assert from "node:assert";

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

import type { Step } from "@/api";
import type { ResizeOptions } from "@/services/images";
import type { RunView } from "@/sync";

import { buildReport } from "../report";
import { inlinePhotos } from "./inlinePhotos";
import { renderReportHtml } from "./reportHtml";

const seals = buildStep();

function createOptions() {
  return {
    images: {
      resizeImage: jest.fn(async (uri: string, { longEdge }: ResizeOptions) => ({
        uri,
        width: longEdge,
        height: longEdge,
        base64: "AAAA",
      })),
    },
    resolveUri: jest.fn(async () => "file:///documents/photo.jpg"),
    reportProgress: jest.fn(),
  };
}

async function renderReport(view: RunView, steps: Step[], options = createOptions()) {
  const report = buildReport(view, buildVersion(buildContent(steps)), PROFILE);
  assert(report);
  const html = renderReportHtml(report, await inlinePhotos(report, options), 0);
  return { html, text: html.replace(/(<[^>]*>|\s)+/g, " ") };
}

describe("with a signature and 200 photos", () => {
  const signOff = buildStep({ type: "signature" });
  const photoSteps = Array.from({ length: 20 }, () => buildStep());
  const steps = [...photoSteps, signOff];
  const view = buildSubmittedView(
    [
      ...photoSteps.map((step, index) => buildAnswer(step, index % 2 ? "pass" : "fail")),
      buildAnswer(signOff, "Alex Morgan"),
    ],
    [
      ...photoSteps.flatMap((step) => Array.from({ length: 10 }, () => buildPhoto(step))),
      buildPhoto(signOff, { source: "signature" }),
    ]
  );

  test("each image is inline, once, and no file URL remains", async () => {
    const { html } = await renderReport(view, steps);

    expect(html.match(/<img src="data:image\/jpeg;base64,/g)).toHaveLength(201);
    expect(html).not.toContain("file:");
  });

  test("the images are downscaled", async () => {
    const options = createOptions();

    await renderReport(view, steps, options);

    const longEdges = options.images.resizeImage.mock.calls.map(([, { longEdge }]) => longEdge);
    expect(Math.max(...longEdges)).toBeLessThan(500);
  });

  test("progress is reported for each image", async () => {
    const options = createOptions();

    await renderReport(view, steps, options);

    expect(options.reportProgress).toHaveBeenCalledTimes(201);
  });
});

test("marks a photo that cannot be downloaded", async () => {
  const options = createOptions();
  options.resolveUri.mockRejectedValue(new Error("offline"));
  const view = buildSubmittedView([buildAnswer(seals, "fail")], [buildPhoto(seals)]);

  const { text } = await renderReport(view, [seals], options);

  expect(text).toContain("This PDF lacks 1 photo");
});

test("users' text stays text", async () => {
  const markup = "<script>";
  const step = buildStep({ type: "text", prompt: markup });
  const answer = buildAnswer(step, markup, { note: markup, authorId: "other", authorName: markup });
  const view = addServerRun(
    buildSubmittedView([answer], [], { siteName: markup, templateName: markup }),
    {
      performerName: markup,
      corrections: [buildCorrection(step, markup, markup)],
    }
  );

  const { html } = await renderReport(view, [step]);

  expect(html).toContain("&#60;script&#62;");
  expect(html).not.toContain(markup);
});

test("gives times in the site's zone", async () => {
  const { text } = await renderReport(buildSubmittedView([]), [seals]);

  expect(text).toContain("Submitted 9 Jan 2027, 10:44 Time zone Berlin time");
});

test("a clean temperature log shows its readings", async () => {
  const freezer = buildStep({ type: "number", max: -18, unit: "°C" });

  const { text } = await renderReport(buildSubmittedView([buildAnswer(freezer, "-20")]), [freezer]);

  expect(text).toContain("−20 °C Pass");
});

test("shows the original and corrected value and score", async () => {
  const view = addServerRun(buildSubmittedView([buildAnswer(seals, "fail")]), {
    scoreTenths: 0,
    corrections: [buildCorrection(seals, "pass", "Wrong door")],
  });

  const { text } = await renderReport(view, [seals]);

  expect(text).toContain("0.0 Original score 100.0 Corrected score");
  expect(text).toContain("Fail Pass Wrong door Sam Reid");
});
