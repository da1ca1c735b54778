import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import { deviceGallery } from "./gallery";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
const launchPicker = jest.mocked(launchImageLibraryAsync);

function mockSelection(...assets: Partial<ImagePickerAsset>[]) {
  launchPicker.mockResolvedValue({ canceled: false, assets: assets as ImagePickerAsset[] });
}

test("pickImages gives the picker the limit", async () => {
  mockSelection();

  await deviceGallery.pickImages(3);

  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      selectionLimit: 3,
    })
  );
});

test("pickImages keeps to the limit when the picker ignores it", async () => {
  mockSelection({ uri: "file:///a.jpg" }, { uri: "file:///b.jpg" }, { uri: "file:///c.jpg" });

  expect(await deviceGallery.pickImages(2)).toEqual(["file:///a.jpg", "file:///b.jpg"]);
});

test("pickImages returns nothing when the user cancels", async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceGallery.pickImages(2)).toEqual([]);
});

test("pickVideo asks for the most compatible encoding", async () => {
  mockSelection();

  await deviceGallery.pickVideo();

  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible" })
  );
});

test("pickVideo returns the file with its size", async () => {
  mockSelection({
    uri: "file:///a.mov",
    fileName: "Seals.mov",
    fileSize: 2048,
    mimeType: "video/quicktime",
  });

  expect(await deviceGallery.pickVideo()).toEqual({
    uri: "file:///a.mov",
    name: "Seals.mov",
    byteSize: 2048,
    mimeType: "video/quicktime",
  });
});
