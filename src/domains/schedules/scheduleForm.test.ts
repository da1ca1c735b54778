import { buildDefaultValues } from "./scheduleForm";

const CONTEXT = {
  templateId: undefined,
  templates: [{ id: "template-1" }],
  activeSites: [{ id: "site-1", timeZone: "Europe/London" }],
  nowMs: Date.parse("2027-01-11T12:00:00Z"),
};

test("preselects a sole template and site", () => {
  expect(buildDefaultValues(CONTEXT)).toMatchObject({
    templateId: "template-1",
    siteIds: ["site-1"],
  });
});

test("preselects nothing among several templates and sites", () => {
  const values = buildDefaultValues({
    ...CONTEXT,
    templates: [...CONTEXT.templates, { id: "template-2" }],
    activeSites: [...CONTEXT.activeSites, { id: "site-2", timeZone: "Europe/London" }],
  });

  expect(values).toMatchObject({ templateId: "", siteIds: [] });
});

test("starts on the site's today", () => {
  const activeSites = [{ id: "site-1", timeZone: "Pacific/Auckland" }];

  expect(buildDefaultValues({ ...CONTEXT, activeSites })).toMatchObject({
    startDate: "2027-01-12",
    weekdays: [2],
    monthDay: 12,
  });
});

test.each([
  ["08:00", "17:00"],
  ["16:45", "18:00"],
  ["22:10", "23:59"],
])("at %s the default due time is %s", (currentTime, expectedDueTime) => {
  const nowMs = Date.parse(`2027-01-11T${currentTime}:00Z`);

  expect(buildDefaultValues({ ...CONTEXT, nowMs }).dueTimes).toEqual([expectedDueTime]);
});
