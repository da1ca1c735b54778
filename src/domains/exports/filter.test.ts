import { createId } from "@/utils/ids";

import { parseExportFilter } from "./filter";

const TODAY = "2027-01-11";

test("defaults to the last 30 days of everything", () => {
  expect(parseExportFilter({}, TODAY)).toEqual({ from: "2026-12-13", to: TODAY });
});

test("reads the sites, template and dates", () => {
  const sites = [createId(), createId()];
  const templateId = createId();
  const dates = { from: "2026-01-01", to: "2026-12-31" };

  const filter = parseExportFilter({ ...dates, sites: sites.join(","), templateId }, TODAY);

  expect(filter).toEqual({ ...dates, sites, templates: [templateId] });
});

test("ignores empty and malformed parameters", () => {
  const filter = parseExportFilter(
    { sites: "", templateId: "undefined", from: "2026-02-30" },
    TODAY
  );

  expect(filter).toEqual(parseExportFilter({}, TODAY));
});
