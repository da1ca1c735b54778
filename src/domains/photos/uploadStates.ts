import type { ChipProps } from "@/components";
import type { PhotoView } from "@/sync";

export const UPLOAD_STATE_CHIPS: Record<PhotoView["uploadState"], Required<ChipProps>> = {
  pending: { label: "Waiting to upload", tone: "warning", icon: "cloud-upload" },
  uploaded: { label: "Uploaded", tone: "success", icon: "cloud-done" },
  failed: { label: "Upload failed", tone: "danger", icon: "alert-circle" },
  missing: { label: "Not uploaded", tone: "warning", icon: "cloud-offline" },
};
