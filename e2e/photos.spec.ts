import { buildContent, buildStep } from "@dev/testing/builders";
import type { Page } from "@playwright/test";

import { getRun, type Photo, type Step } from "@/api";

import { pickFiles } from "./support/filePicker";
import { expect, test as base } from "./support/fixtures";
import { drawSignature, openCamera, takePhotos } from "./support/photos";

/** A JPEG segment whose EXIF orientation, 6, rotates the image 90 degrees clockwise. */
const EXIF_ROTATION = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex"
);

interface OpenStep {
  page: Page;
  runId: string;
  listUploadedPhotos: () => Promise<Photo[]>;
}

const test = base.extend<{
  openStep: (type: Step["type"], permissions?: string[]) => Promise<OpenStep>;
}>({
  openStep: async ({ organisation, openPhone }, provideOpener) => {
    await provideOpener(async (type, permissions = ["camera"]) => {
      const worker = await organisation.createMember("worker");
      const { id } = await organisation.assignChecklist(
        buildContent([buildStep({ type })]),
        worker
      );
      return {
        page: await openPhone(worker, `/runs/${id}`, { permissions }),
        runId: id,
        listUploadedPhotos: async () => {
          const { data } = await getRun({
            client: worker.client,
            path: { id },
            throwOnError: false,
          });
          return data?.photos.filter((photo) => photo.remoteUrl) ?? [];
        },
      };
    });
  },
});

async function createRotatedJpeg(page: Page, size: { width: number; height: number }) {
  const base64 = await page.evaluate(
    (canvasSize) =>
      Object.assign(document.createElement("canvas"), canvasSize)
        .toDataURL("image/jpeg")
        .replace(/.*,/, ""),
    size
  );
  const jpeg = Buffer.from(base64, "base64");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

test(
  "a denied camera shows an explanation and a Settings link",
  { tag: "@acceptance-07" },
  async ({ openStep }) => {
    const { page } = await openStep("photo", []);

    await page.getByRole("button", { name: "Add photo" }).click();

    await expect(page.getByText("Allow camera access in Settings")).toBeVisible();
    await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  }
);

test("the camera starts when the worker returns from allowing it", async ({ openStep }) => {
  const { page } = await openStep("photo", []);
  await page.getByRole("button", { name: "Add photo" }).click();
  await expect(page.getByText("Camera access is off")).toBeVisible();

  await page.context().grantPermissions(["camera"]);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(page.getByRole("dialog").getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("the camera stops at ten photos for a step", async ({ openStep }) => {
  const { page } = await openStep("photo");
  await takePhotos(page, 9);
  const shutter = (await openCamera(page)).getByRole("button", { name: "Take photo" });

  await shutter.click();

  await expect(page.getByText("1 photo added · Limit reached")).toBeVisible();
  await expect(shutter).toBeDisabled();
});

test("gallery photos are uploaded upright, at most 1,600 px long", async ({ openStep }) => {
  const { page, listUploadedPhotos } = await openStep("passfail");
  await page.getByRole("button", { name: "Add photo" }).click();

  await pickFiles(
    page.getByRole("button", { name: "Choose from gallery" }),
    await createRotatedJpeg(page, { width: 2000, height: 1500 }),
    await createRotatedJpeg(page, { width: 400, height: 300 })
  );

  await expect.poll(listUploadedPhotos).toMatchObject([
    { source: "gallery", width: 1200, height: 1600 },
    { source: "gallery", width: 300, height: 400 },
  ]);
});

test("a photo deleted in the viewer is removed from the run", async ({ openStep }) => {
  const { page, listUploadedPhotos } = await openStep("photo");
  await takePhotos(page, 2);
  await page.getByRole("button", { name: "Photo 2 of 2, Uploaded" }).click();

  await page.getByRole("button", { name: "Delete photo" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Photo 1 of 1" })).toBeVisible();
  await expect.poll(listUploadedPhotos).toHaveLength(1);
});

test("a manager sees a worker's signature on another phone", async ({
  organisation,
  openPhone,
  openStep,
}) => {
  const { page, runId, listUploadedPhotos } = await openStep("signature");
  await page.getByRole("button", { name: "Add signature" }).click();
  await drawSignature(page);
  await page.getByRole("button", { name: "Submit" }).click();
  await expect.poll(listUploadedPhotos).toMatchObject([{ source: "signature" }]);

  const managerPage = await openPhone(organisation.admin, `/runs/${runId}/report`);

  await expect(managerPage.getByLabel("Signature of Alex Morgan").locator("img")).toBeVisible();
});
