import type { AxiosProgressEvent } from "axios";

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

interface MultipartOptions {
  timeout: number;
  bodySerializer: (body: unknown) => FormData;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Returns the options for a generated multipart call. The generated serialiser would encode
 * React Native's file part, which is not a Blob, as JSON. Fields are sent in the body's order.
 */
export function buildMultipartOptions(onProgress?: (fraction: number) => void): MultipartOptions {
  return {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    bodySerializer: (body) => {
      const formData = new FormData();
      for (const [name, value] of Object.entries(body as Record<string, Blob | string | number>)) {
        if (value === undefined) continue;
        formData.append(name, typeof value === "object" ? value : String(value));
      }
      return formData;
    },
  };
}
