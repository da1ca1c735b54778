import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from "expo-image-manipulator";

export interface ImageSize {
  width: number;
  height: number;
}

/** An image in a temporary file. */
export interface ImageFile extends ImageSize {
  uri: string;
  base64?: string;
}

export interface ResizeOptions {
  /** In pixels. A smaller image keeps its size. */
  longEdge: number;
  /** From 0 to 1. */
  quality: number;
  includeBase64?: boolean;
}

export interface ImageService {
  /** Returns an upright JPEG copy of the image at `uri`. */
  resizeImage: (uri: string, options: ResizeOptions) => Promise<ImageFile>;
}

export const deviceImages: ImageService = {
  resizeImage: (uri, { longEdge, quality, includeBase64 = false }) =>
    saveImage(uri, longEdge, { format: SaveFormat.JPEG, compress: quality, base64: includeBase64 }),
};

/** Writes the image at `uri`, a file or data URI, to a temporary file that fits `longEdge`. */
export async function saveImage(
  uri: string,
  longEdge: number,
  options: SaveOptions
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // Decoding applies the EXIF rotation, so only the decoded size tells which edge is longer.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > longEdge) {
      const original = image;
      image = await context.resize(scaleToLongEdge(original, longEdge)).renderAsync();
      original.release();
    }
    return await image.saveAsync(options);
  } finally {
    // A decoded photo holds about 50 MB, which the garbage collector would free too late.
    image?.release();
    context.release();
  }
}

function scaleToLongEdge({ width, height }: ImageSize, longEdge: number): ImageSize {
  const scale = longEdge / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
