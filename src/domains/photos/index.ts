export { PhotoStrip } from "./components/PhotoStrip";
export { PhotoThumbnail } from "./components/PhotoThumbnail";
export { SignatureImage } from "./components/SignatureImage";
export { SignatureSheet } from "./components/SignatureSheet";
export { useLocalFile } from "./hooks/useLocalFile";
export { usePhotoCapture } from "./hooks/usePhotoCapture";
export { MAX_ISSUE_PHOTO_COUNT, MAX_STEP_PHOTO_COUNT, PHOTO_RESIZE_OPTIONS } from "./limits";
export { resolvePhotoUri } from "./photoFiles";
