import { type PointerEvent, type ReactNode, useImperativeHandle, useRef } from "react";

import type { SignaturePadProps } from "@/services/DeviceSignaturePad";

export function BrowserSignaturePad({ ref, ...props }: SignaturePadProps): ReactNode {
  /** Undefined until the first stroke. */
  const drawing = useRef<CanvasRenderingContext2D>(undefined);

  useImperativeHandle(ref, () => ({
    clearDrawing: () => {
      drawing.current?.reset();
      drawing.current = undefined;
    },
    readImage: async () => {
      const canvas = drawing.current?.canvas;
      return canvas && { uri: canvas.toDataURL(), width: canvas.width, height: canvas.height };
    },
  }));

  function startStroke({ currentTarget }: PointerEvent<HTMLCanvasElement>): void {
    drawing.current ??= createDrawing(currentTarget, props);
    drawing.current.beginPath();
    props.onStrokeStart();
  }

  function extendStroke({ buttons, nativeEvent }: PointerEvent): void {
    if (buttons === 0) return;
    drawing.current?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    drawing.current?.stroke();
  }

  return (
    <canvas
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      style={{ position: "absolute", width: "100%", height: "100%", touchAction: "none" }}
    />
  );
}

function createDrawing(
  canvas: HTMLCanvasElement,
  { penColor, backgroundColor }: Omit<SignaturePadProps, "ref">
): CanvasRenderingContext2D {
  Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("canvas has no 2d context");
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return Object.assign(context, { strokeStyle: penColor, lineWidth: 2.5, lineJoin: "round" });
}
