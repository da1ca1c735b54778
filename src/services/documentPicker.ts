import { getDocumentAsync } from "expo-document-picker";

import type { FileReference } from "./files";

export interface PickedDocument extends FileReference {
  byteSize: number | undefined;
}

export interface DocumentPickerService {
  /** Returns undefined when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | undefined>;
}

export const deviceDocumentPicker: DocumentPickerService = {
  pickDocument: async (mimeTypes) => {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return undefined;
    const { uri, name, size, mimeType = "application/octet-stream" } = asset;
    return { uri, name, mimeType, byteSize: size };
  },
};
