import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called with 1 for the next image or -1 for the previous one, unless the image is zoomed. */
  onSwipe?: (indexOffset: number) => void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactNode {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { width, height } = frameSize.get();
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    offsetX.set(calculateZoomOffset(offsetX.get(), focalX, width, scale.get(), nextScale));
    offsetY.set(calculateZoomOffset(offsetY.get(), focalY, height, scale.get(), nextScale));
    scale.set(nextScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(({ x, y }) => {
      const { width, height } = frameSize.get();
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming(calculateZoomOffset(offsetX.get(), x, width, scale.get(), nextScale)));
      offsetY.set(
        withTiming(calculateZoomOffset(offsetY.get(), y, height, scale.get(), nextScale))
      );
      scale.set(withTiming(nextScale));
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = frameSize.get();
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isSuccess) => {
      const isSwipe = isSuccess && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={({ nativeEvent: { layout } }) =>
          frameSize.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[{ flex: 1, pointerEvents: "none" }, transformStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Limits `offset` along one axis so that the scaled image still covers its frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  "worklet";
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset along one axis that keeps the point at `focalPosition` under the finger. */
function calculateZoomOffset(
  offset: number,
  focalPosition: number,
  frameLength: number,
  scale: number,
  nextScale: number
): number {
  "worklet";
  const focalOffset = focalPosition - frameLength / 2;
  return clampOffset(
    focalOffset - ((focalOffset - offset) * nextScale) / scale,
    frameLength,
    nextScale
  );
}
