import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { CameraModal } from "../components/CameraModal";
import type { CaptureOptions } from "./useCaptureSession";

interface PhotoCapture {
  openCamera: () => void;
  /** The camera. Render it inside the sheet, if any, that calls `openCamera`. */
  element: ReactNode;
}

export function usePhotoCapture(options: CaptureOptions): PhotoCapture {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openCamera: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    element: isOpen && <CameraModal {...options} onClose={() => setIsOpen(false)} />,
  };
}
