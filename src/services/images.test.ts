import { mockImageManipulator } from "@dev/testing/imageManipulator";

import { deviceImages } from "./images";

const OPTIONS = { longEdge: 1600, quality: 0.8 };

test.each([
  ["shrinks a landscape image", [4032, 3024], [1600, 1200]],
  ["shrinks a portrait image", [3024, 4032], [1200, 1600]],
  ["never enlarges a small image", [800, 600], [800, 600]],
  ["keeps one pixel of a very thin image", [20000, 2], [1600, 1]],
] as const)("%s", async (_name, [width, height], expectedSize) => {
  mockImageManipulator({ width, height });

  const image = await deviceImages.resizeImage("file:///photo.heic", OPTIONS);

  expect([image.width, image.height]).toEqual(expectedSize);
});

test("saves a JPEG at the requested quality", async () => {
  const log = mockImageManipulator({ width: 800, height: 600 });

  await deviceImages.resizeImage("file:///photo.png", OPTIONS);

  expect(log.saveOptions).toEqual({ format: "jpeg", compress: 0.8, base64: false });
});

test("releases the decoded images when saving fails", async () => {
  const log = mockImageManipulator({ width: 4032, height: 3024 }, new Error("disk is full"));

  await expect(deviceImages.resizeImage("file:///photo.jpg", OPTIONS)).rejects.toThrow(
    "disk is full"
  );

  expect(log.liveObjectCount).toBe(0);
});
