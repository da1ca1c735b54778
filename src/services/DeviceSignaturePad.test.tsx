import { mockImageManipulator } from "@dev/testing/imageManipulator";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { DeviceSignaturePad, type SignaturePadHandle } from "./DeviceSignaturePad";

const DATA_URI = "data:image/png;base64,iVBORw0KGgo=";
const mockInjectJavaScript = jest.fn();

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function WebView({ ref, onMessage }: { ref: unknown; onMessage: unknown }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="webView" onMessage={onMessage} />;
  }
  return { WebView };
});
jest.useFakeTimers();

function renderPad(onStrokeStart = jest.fn()) {
  const ref = createRef<SignaturePadHandle>();
  render(
    <DeviceSignaturePad
      ref={ref}
      penColor="black"
      backgroundColor="white"
      onStrokeStart={onStrokeStart}
    />
  );
  return ref.current as SignaturePadHandle;
}

function postCanvasMessage(data: string) {
  fireEvent(screen.getByTestId("webView"), "message", { nativeEvent: { data } });
}

test("readImage saves the canvas's drawing as a PNG file", async () => {
  const log = mockImageManipulator({ width: 1074, height: 780 });
  const image = renderPad().readImage();

  postCanvasMessage(DATA_URI);

  expect(await image).toEqual({ uri: "file:///cache/image.png", width: 1074, height: 780 });
  expect(log.sourceUri).toBe(DATA_URI);
});

test("readImage returns undefined when nothing is drawn", async () => {
  const image = renderPad().readImage();

  postCanvasMessage("EMPTY");

  expect(await image).toBeUndefined();
});

test("readImage rejects when the canvas does not reply", async () => {
  const image = renderPad().readImage();

  jest.runOnlyPendingTimers();

  await expect(image).rejects.toThrow("no reply");
});

test("clearDrawing clears the canvas", () => {
  renderPad().clearDrawing();

  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining("clearSignature"));
});

test("reports the start of a stroke", () => {
  const onStrokeStart = jest.fn();
  renderPad(onStrokeStart);

  postCanvasMessage("BEGIN");

  expect(onStrokeStart).toHaveBeenCalledTimes(1);
});
