import { SaveFormat } from "expo-image-manipulator";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";

import { type ImageFile, saveImage } from "./images";

const SIGNATURE_LONG_EDGE = 1200;
const READ_TIMEOUT_MS = 5000;

/** Removes the library's own frame and buttons. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export interface SignaturePadHandle {
  /** Returns the drawing as a PNG, or undefined when nothing is drawn. */
  readImage: () => Promise<ImageFile | undefined>;
  clearDrawing: () => void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  penColor: string;
  backgroundColor: string;
  onStrokeStart: () => void;
}

interface PendingRead {
  resolve: (dataUri: string | undefined) => void;
  reject: (error: Error) => void;
}

/** A drawing surface that fills its parent. */
export function DeviceSignaturePad({ ref, ...props }: SignaturePadProps): ReactNode {
  const canvas = useRef<SignatureViewRef>(null);
  const pendingRead = useRef<PendingRead>(undefined);

  useImperativeHandle(ref, () => ({
    clearDrawing: () => canvas.current?.clearSignature(),
    readImage: async () => {
      // The canvas is in a web view, which replies through onOK or onEmpty, and not at all while
      // it is loading.
      let timer: ReturnType<typeof setTimeout>;
      const dataUri = await new Promise<string | undefined>((resolve, reject) => {
        pendingRead.current = { resolve, reject };
        timer = setTimeout(
          () => reject(new Error(`signature canvas sent no reply in ${READ_TIMEOUT_MS} ms`)),
          READ_TIMEOUT_MS
        );
        canvas.current?.readSignature();
      }).finally(() => clearTimeout(timer));
      if (!dataUri) return undefined;
      return saveImage(dataUri, SIGNATURE_LONG_EDGE, { format: SaveFormat.PNG });
    },
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      penColor={props.penColor}
      backgroundColor={props.backgroundColor}
      minWidth={1.5}
      maxWidth={3.5}
      webStyle={WEB_STYLE}
      onBegin={props.onStrokeStart}
      onOK={(dataUri) => pendingRead.current?.resolve(dataUri)}
      onEmpty={() => pendingRead.current?.resolve(undefined)}
      onError={(error) => pendingRead.current?.reject(error)}
    />
  );
}
