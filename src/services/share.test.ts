import { shareAsync } from "expo-sharing";

import { deviceShare } from "./share";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("opens the share sheet with the file and its type", async () => {
  await deviceShare.shareFile({
    uri: "file:///Report.pdf",
    name: "Report.pdf",
    mimeType: "application/pdf",
  });

  expect(shareAsync).toHaveBeenCalledWith("file:///Report.pdf", {
    mimeType: "application/pdf",
    dialogTitle: "Report.pdf",
  });
});
