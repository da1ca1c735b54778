import {
  ImageManipulator,
  type ImageManipulatorContext,
  type SaveOptions,
} from "expo-image-manipulator";

import type { ImageSize } from "@/services/images";

interface ManipulatorLog {
  sourceUri?: string;
  saveOptions?: SaveOptions;
  /** The native objects that were created and not released. */
  liveObjectCount: number;
}

/** Replaces the native image manipulator with one whose source image has `decodedSize`. */
export function mockImageManipulator(decodedSize: ImageSize, saveError?: Error): ManipulatorLog {
  const log: ManipulatorLog = { liveObjectCount: 0 };
  let size = decodedSize;

  function createNativeObject<Fields>(fields: Fields): Fields & { release: () => void } {
    log.liveObjectCount++;
    return { ...fields, release: () => log.liveObjectCount-- };
  }

  async function saveAsync(options: SaveOptions): Promise<ImageSize & { uri: string }> {
    if (saveError) throw saveError;
    log.saveOptions = options;
    return { uri: `file:///cache/image.${options.format}`, ...size };
  }

  jest.spyOn(ImageManipulator, "manipulate").mockImplementation((source) => {
    log.sourceUri = String(source);
    const context: object = createNativeObject({
      renderAsync: async () => createNativeObject({ ...size, saveAsync }),
      resize: (newSize: ImageSize) => {
        size = newSize;
        return context;
      },
    });
    return context as ImageManipulatorContext;
  });
  return log;
}
