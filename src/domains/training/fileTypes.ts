export const BYTES_PER_MEGABYTE = 1024 * 1024;

const DOCUMENT_EXTENSIONS = {
  "application/pdf": "pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document": "docx",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": "xlsx",
  "application/vnd.openxmlformats-officedocument.presentationml.presentation": "pptx",
};

const EXTENSIONS: Record<string, string> = {
  ...DOCUMENT_EXTENSIONS,
  "image/jpeg": "jpg",
  "image/png": "png",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
};

export const DOCUMENT_MIME_TYPES = Object.keys(DOCUMENT_EXTENSIONS);

export function getExtension(mimeType: string): string {
  return EXTENSIONS[mimeType] ?? "bin";
}

export function getMimeType(fileName: string): string {
  const entry = Object.entries(EXTENSIONS).find(([, extension]) =>
    fileName.endsWith(`.${extension}`)
  );
  return entry?.[0] ?? "application/octet-stream";
}
