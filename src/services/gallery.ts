import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { PickedDocument } from "./documentPicker";

/** The system's picker, which needs no permission. */
export interface GalleryService {
  /** Returns the URIs of at most `maxCount` images; none when the user cancels. */
  pickImages: (maxCount: number) => Promise<string[]>;
  /** Returns undefined when the user cancels. */
  pickVideo: () => Promise<PickedDocument | undefined>;
}

export const deviceGallery: GalleryService = {
  pickImages: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  pickVideo: async () => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "videos",
      // An iPhone records HEVC, which many Android phones cannot play. This asks for H.264.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const { uri, fileName, fileSize, mimeType = "video/mp4" } = asset;
    return { uri, name: fileName ?? "video", mimeType, byteSize: fileSize };
  },
};
