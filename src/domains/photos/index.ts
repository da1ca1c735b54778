export { deletePhotoFile } from "@/sync";

export { FullScreenModal } from "./components/FullScreenModal";
export { PhotoStrip } from "./components/PhotoStrip";
export { PhotoThumbnail } from "./components/PhotoThumbnail";
export { SignatureImage } from "./components/SignatureImage";
export { type Signature, SignatureSheet } from "./components/SignatureSheet";
export { ZoomableImage } from "./components/ZoomableImage";
export { useLocalFile } from "./hooks/useLocalFile";
export { usePhotoCapture } from "./hooks/usePhotoCapture";
export { MAX_ISSUE_PHOTO_COUNT, MAX_STEP_PHOTO_COUNT, PHOTO_RESIZE_OPTIONS } from "./limits";
export { resolvePhotoUri } from "./photoFiles";
