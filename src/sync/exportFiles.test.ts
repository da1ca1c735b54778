import { createBlobFiles } from "@dev/fakes/blobFiles";

import { getExportDirectory, pruneExportFiles } from "./exportFiles";

test.each([
  [59, 1],
  [61, 0],
])("%i minutes after an export, %i files remain", async (minuteCount, expectedFileCount) => {
  const files = createBlobFiles(new Map());
  const owner = {
    memberId: "member",
    files,
    getDeviceTimeMs: () => Date.now() + minuteCount * 60_000,
  };
  await files.writeText(`${getExportDirectory(owner)}/runs.csv`, "Site");

  await pruneExportFiles(owner);

  expect(await files.listFiles(getExportDirectory(owner))).toHaveLength(expectedFileCount);
});
