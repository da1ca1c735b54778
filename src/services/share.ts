import { shareAsync } from "expo-sharing";

import type { FileReference } from "./files";

export interface ShareService {
  /** Opens the share sheet. The recipient sees the file name in `uri`, which should equal `name`. */
  shareFile: (file: FileReference) => Promise<void>;
}

export const deviceShare: ShareService = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
