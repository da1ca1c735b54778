import type { ExportTask } from "@/domains/sharing";
import type { ImageService } from "@/services/images";
import type { PhotoView } from "@/sync";

import type { Report } from "../report";

const MAX_LONG_EDGE = 1000;
const JPEG_QUALITY = 0.6;
/** How many photos are downloaded and decoded at once. */
const BATCH_SIZE = 4;
/** Shared by all images, so that the HTML stays near 10 MB however many photos a report has. */
const MAX_TOTAL_PIXEL_COUNT = 40_000_000;

/** A data URI by photo ID, or undefined for a photo whose file the phone could not get. */
export type PhotoUris = ReadonlyMap<string, string | undefined>;

interface InlineOptions extends Pick<ExportTask, "reportProgress"> {
  images: ImageService;
  resolveUri: (photo: PhotoView) => Promise<string | undefined>;
}

/** Downscales and encodes the report's images, because the iOS printer cannot load local files. */
export async function inlinePhotos(report: Report, options: InlineOptions): Promise<PhotoUris> {
  const photos = report.steps.flatMap((step) =>
    step.signature ? [step.signature, ...step.photos] : step.photos
  );
  const longEdge = Math.min(
    MAX_LONG_EDGE,
    Math.floor(Math.sqrt(MAX_TOTAL_PIXEL_COUNT / photos.length))
  );
  const photoUris = new Map<string, string | undefined>();

  async function addPhoto(photo: PhotoView): Promise<void> {
    // The export must work offline, so the document marks a photo that cannot be loaded.
    photoUris.set(photo.id, await encodePhoto(photo, longEdge, options).catch(() => undefined));
    options.reportProgress({
      label: `Photo ${photoUris.size} of ${photos.length}`,
      fraction: photoUris.size / photos.length,
    });
  }

  for (let index = 0; index < photos.length; index += BATCH_SIZE) {
    await Promise.all(photos.slice(index, index + BATCH_SIZE).map(addPhoto));
  }
  return photoUris;
}

async function encodePhoto(
  photo: PhotoView,
  longEdge: number,
  { images, resolveUri }: InlineOptions
): Promise<string | undefined> {
  const uri = await resolveUri(photo);
  if (!uri) return undefined;
  const { base64 } = await images.resizeImage(uri, {
    longEdge,
    quality: JPEG_QUALITY,
    includeBase64: true,
  });
  return base64 && `data:image/jpeg;base64,${base64}`;
}
